import type { Change } from '@expat/core';
import { useCallback } from 'react';
import { useToast } from '@/ui/toast';
import { useClient } from './client-context';
import { failureMessage } from './use-action';

/** Gives a function that commits changes, says so, and offers to take them back. */
export function useUndoableCommit(): (
  changes: Change[],
  message: string,
  undoChanges: Change[],
) => Promise<void> {
  const client = useClient();
  const toast = useToast();
  return useCallback(
    async (changes, message, undoChanges) => {
      await client.commit(changes);
      const undo = () =>
        void client.commit(undoChanges).catch((error: unknown) => toast({ message: failureMessage(error) }));
      toast({ message, action: { label: 'Undo', onPress: undo } });
    },
    [client, toast],
  );
}
