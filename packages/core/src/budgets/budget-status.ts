import { daysBetween, type Day } from '../calendar/day';
import { addMonths, daysOf, monthOf, type DayRange, type Month } from '../calendar/month';
import type { Currency } from '../money/currency';
import { money, type Money } from '../money/money';
import type { Budget } from '../records/budget';
import { targetIn } from '../records/monthly-target';

export type BudgetState = 'ok' | 'warning' | 'over';

/** One budget in one month, in the currency that the month's limit was set in. */
export interface BudgetStatus {
  categoryId: string;
  month: Month;
  limit: Money;
  /** From earlier months. It is negative after overspending. */
  carried: Money;
  spent: Money;
  remaining: Money;
  /** Of the limit and what was carried, rounded down. */
  percent: number;
  state: BudgetState;
}

/** The spending that a status depends on: one category's, over these days, in this currency. */
export interface SpendingQuestion {
  categoryId: string;
  days: DayRange;
  currency: Currency;
}

/** Expenses less refunds for each month that has any. */
export type SpendingByMonth = ReadonlyMap<Month, number>;

/** Rollover starts afresh after a month with no limit, and after a change of currency. */
function firstCarryingMonth({ limits, rolloverFrom }: Budget, month: Month, currency: Currency): Month {
  if (rolloverFrom === null || rolloverFrom >= month) return month;
  let start = month;
  for (const { from, amount } of limits.filter((step) => step.from <= month).reverse()) {
    if (amount?.currency !== currency) break;
    start = from;
  }
  return start > rolloverFrom ? start : rolloverFrom;
}

/** Nothing if the budget has no limit in that month. */
export function spendingQuestion(budget: Budget, month: Month): SpendingQuestion | undefined {
  const limit = targetIn(budget.limits, month);
  if (!limit) return undefined;
  const { from } = daysOf(firstCarryingMonth(budget, month, limit.currency));
  return { categoryId: budget.categoryId, days: { from, to: daysOf(month).to }, currency: limit.currency };
}

function stateOf(spentMinor: number, availableMinor: number, alertPct: number): BudgetState {
  if (spentMinor >= availableMinor) return 'over';
  return 100 * spentMinor >= alertPct * availableMinor ? 'warning' : 'ok';
}

/** Takes the answer to `spendingQuestion`. */
export function budgetStatus(
  budget: Budget,
  { days, currency }: SpendingQuestion,
  spending: SpendingByMonth,
): BudgetStatus {
  const limitIn = (month: Month) => targetIn(budget.limits, month)?.minor ?? 0;
  const month = monthOf(days.to);
  let carried = 0;
  for (let earlier = monthOf(days.from); earlier < month; earlier = addMonths(earlier, 1)) {
    carried += limitIn(earlier) - (spending.get(earlier) ?? 0);
  }
  const spent = spending.get(month) ?? 0;
  const available = limitIn(month) + carried;
  return {
    categoryId: budget.categoryId,
    month,
    limit: money(limitIn(month), currency),
    carried: money(carried, currency),
    spent: money(spent, currency),
    remaining: money(available - spent, currency),
    percent: available > 0 ? Math.floor((100 * Math.max(spent, 0)) / available) : 100,
    state: stateOf(spent, available, budget.alertPct),
  };
}

/** Where the month stands, and what each of its days, today included, can still take. Only for the current month. */
export function budgetPace({ month, remaining }: BudgetStatus, today: Day) {
  if (month !== monthOf(today)) return undefined;
  const { from, to } = daysOf(month);
  const daysLeft = daysBetween(today, to) + 1;
  return {
    daysLeft,
    elapsed: (daysBetween(from, today) + 1) / (daysBetween(from, to) + 1),
    perDay: money(Math.floor(Math.max(remaining.minor, 0) / daysLeft), remaining.currency),
  };
}
