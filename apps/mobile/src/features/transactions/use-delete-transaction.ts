import type { TransactionView } from '@expat/client';
import { deleteChange, restoreChange } from '@expat/core';
import { useCallback } from 'react';
import { useClient } from '@/data/client-context';
import { failureMessage } from '@/data/use-action';
import type { Confirm } from '@/ui/confirm';
import { formatDual } from '@/ui/dual-amount';
import { useToast } from '@/ui/toast';

/** Asks, deletes and offers to undo. The result says whether the user went ahead. */
export function useDeleteTransaction(confirm: Confirm): (transaction: TransactionView) => Promise<boolean> {
  const client = useClient();
  const toast = useToast();
  return useCallback(
    async ({ id, merchant, shown }) => {
      const message = `${formatDual(shown)}${merchant ? ` at ${merchant}` : ''} will be removed from all your devices.`;
      if (!(await confirm({ title: 'Delete this transaction?', message, confirmLabel: 'Delete' })))
        return false;

      // Read again, so that undo brings back any edit that synced in while the question was open.
      const current = await client.queries.transaction(id);
      if (!current) return true;
      await client.commit([deleteChange('transaction', current)]);
      const undo = () =>
        void client
          .commit([restoreChange('transaction', current)])
          .catch((error: unknown) => toast({ message: failureMessage(error) }));
      toast({ message: 'Transaction deleted.', action: { label: 'Undo', onPress: undo } });
      return true;
    },
    [client, confirm, toast],
  );
}
