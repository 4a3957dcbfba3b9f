import { router } from 'expo-router';
import { useEffect } from 'react';
import { useClient } from '@/data/client-context';
import { alertHref } from '@/platform/alert-link';
import { notifications } from '@/platform/notifications';

/** Opens what a tapped notification is about. It waits until those screens exist. */
export function useAlertListeners(isReady: boolean): void {
  const client = useClient();
  useEffect(() => {
    if (!isReady) return;
    return notifications.listen({
      onTap: (data) => router.push(alertHref(data)),
      acceptPush: (message) => client.acceptPush(message),
    });
  }, [client, isReady]);
}
