import type { Month } from '../calendar/month';
import { totalsOf, type LedgerSum } from '../ledger/totals';
import type { SpendingByMonth } from './budget-status';

export type MonthlyLine = Pick<LedgerSum, 'type' | 'localMinor'> & { month: Month };

/** Adds up one category's lines, or sums of them, that are all in one currency. */
export function spendingByMonth(lines: readonly MonthlyLine[]): SpendingByMonth {
  const spending = new Map<Month, number>();
  for (const { month, ...line } of lines) {
    const { spent } = totalsOf([{ ...line, savingsSource: null, usdMinor: 0 }], 'USD');
    spending.set(month, (spending.get(month) ?? 0) + spent.local.minor);
  }
  return spending;
}
