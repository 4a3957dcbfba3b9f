import type { Queries } from '@expat/client';
import { useId } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useClient } from './client-context';

/**
 * A record as it is when its editor opens. It is never read from a cache or again, because saving sends only what
 * differs from it: another device's edit that arrives meanwhile must not look like one of ours.
 */
export function useOpenedRecord<Data>(
  id: string,
  read: (queries: Queries) => Promise<Data>,
): Data | undefined {
  const client = useClient();
  const { data, error } = useSWRImmutable<Data, Error>(['opened', useId(), id], () => read(client.queries));
  if (error) throw error;
  return data;
}
