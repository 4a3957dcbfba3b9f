import type { TransactionView } from '@expat/client';
import { deleteChange, restoreChange } from '@expat/core';
import { useCallback } from 'react';
import { useClient } from '@/data/client-context';
import { useUndoableCommit } from '@/data/use-undoable';
import type { Confirm } from '@/ui/confirm';
import { formatDual } from '@/ui/dual-amount';

/** Asks, deletes and offers to undo. The result says whether the user went ahead. */
export function useDeleteTransaction(confirm: Confirm): (transaction: TransactionView) => Promise<boolean> {
  const client = useClient();
  const commit = useUndoableCommit();
  return useCallback(
    async ({ id, merchant, shown }) => {
      const message = `${formatDual(shown)}${merchant ? ` at ${merchant}` : ''} will be removed from all your devices.`;
      if (!(await confirm({ title: 'Delete this transaction?', message, confirmLabel: 'Delete' })))
        return false;

      // Read again, so that undo brings back any edit that synced in while the question was open.
      const current = await client.queries.transaction(id);
      if (!current) return true;
      await commit([deleteChange('transaction', current)], 'Transaction deleted.', [
        restoreChange('transaction', current),
      ]);
      return true;
    },
    [client, commit, confirm],
  );
}
