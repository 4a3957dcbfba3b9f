import type { BillView } from '@expat/client';
import { billAgenda, rateBook, type BillAgenda } from '@expat/core';
import { useLedger } from '@/data/ledger-context';
import { useQuery } from '@/data/use-query';
import { useIsLoadingHistory } from '../sync/sync-status';

/** Nothing until a new device has its whole history, since without its payments every bill would look overdue. */
export function useAgenda(): (BillAgenda & { bills: BillView[] }) | undefined {
  const {
    profile: { localCurrency },
    today,
  } = useLedger();
  const isLoading = useIsLoadingHistory();
  const agenda = useQuery(['bill-agenda', localCurrency, today, isLoading], async (queries) => {
    const bills = isLoading ? undefined : await queries.bills();
    if (!bills) return null;
    // Each currency's latest snapshot is all that today's rates need, and far less than the whole book.
    const currencies = new Set(bills.flatMap(({ bill }) => [bill.currency, localCurrency]));
    const snapshots = await Promise.all(
      [...currencies].map((currency) => queries.latestSnapshot(currency, today)),
    );
    const book = rateBook(snapshots.flatMap((snapshot) => snapshot ?? []));
    return { bills, ...billAgenda(bills, { book, localCurrency, today }) };
  });
  return agenda ?? undefined;
}
