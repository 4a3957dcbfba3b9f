import type { Day } from '@expat/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useClient } from './client-context';

const CHECK_EVERY_MS = 30_000;

/** Follows midnight and a change of time zone. */
export function useToday(): Day {
  const client = useClient();
  const [today, setToday] = useState(() => client.today());
  useEffect(() => {
    const check = () => setToday(client.today());
    const timer = setInterval(check, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [client]);
  return today;
}
