import { formatMonth } from '../calendar/format-date';
import { daysOf, type DayRange, type Month } from '../calendar/month';
import type { Totals } from '../ledger/totals';
import { dualAmount, type DualAmount } from '../money/money';

/** The month, or the calendar year that it is in. */
export interface Period {
  length: 'month' | 'year';
  month: Month;
}

export function periodDays({ length, month }: Period): DayRange {
  if (length === 'month') return daysOf(month);
  const year = month.slice(0, 4);
  return { from: daysOf(`${year}-01` as Month).from, to: daysOf(`${year}-12` as Month).to };
}

export function periodName({ length, month }: Period): string {
  return length === 'month' ? formatMonth(month) : month.slice(0, 4);
}

export interface CategoryAmount {
  categoryId: string;
  name: string;
  amount: DualAmount;
}

export interface MonthTotals {
  month: Month;
  totals: Totals;
}

export interface Report {
  period: Period;
  count: number;
  totals: Totals;
  /** Largest first. A category with more refunds than expenses is negative. */
  spending: CategoryAmount[];
  income: CategoryAmount[];
  /** For a year: its months up to this one, or up to the last with a transaction. */
  months: MonthTotals[];
}

export function addAmounts(a: DualAmount, b: DualAmount, sign: 1 | -1 = 1): DualAmount {
  return dualAmount(a.local.minor + sign * b.local.minor, a.local.currency, a.usd.minor + sign * b.usd.minor);
}

/** How each category's spending differs from before, largest difference first. */
export function categoryChangesBetween(
  before: readonly CategoryAmount[],
  after: readonly CategoryAmount[],
): CategoryAmount[] {
  const changes = new Map(after.map((line) => [line.categoryId, line]));
  for (const line of before) {
    const later = changes.get(line.categoryId)?.amount ?? dualAmount(0, line.amount.local.currency, 0);
    changes.set(line.categoryId, { ...line, amount: addAmounts(later, line.amount, -1) });
  }
  const size = ({ amount }: CategoryAmount) => Math.abs(amount.local.minor);
  return [...changes.values()].filter((line) => size(line) > 0).sort((a, b) => size(b) - size(a));
}
