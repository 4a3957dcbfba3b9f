import type { BudgetView } from '@expat/client';
import { daysOf, type Month } from '@expat/core';
import { useLedger } from '@/data/ledger-context';
import { useQuery } from '@/data/use-query';
import { useIsLoadingHistory } from '../sync/sync-status';

/** Nothing while they, or the transactions that they depend on, are loading. */
export function useBudgets(month: Month): BudgetView[] | undefined {
  const { today } = useLedger();
  const budgets = useQuery(['budgets', month, today], (queries) => queries.budgets(month));
  const earliest =
    [month, ...(budgets ?? []).flatMap(({ budget }) => budget.rolloverFrom ?? [])].sort()[0] ?? month;
  return useIsLoadingHistory(daysOf(earliest).from) ? undefined : budgets;
}
