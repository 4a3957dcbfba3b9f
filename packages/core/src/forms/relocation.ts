import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { minorPerUnit } from '../money/currency';
import { MAX_AMOUNT_UNITS, money, type Money } from '../money/money';
import { RATES_UNAVAILABLE } from '../rates/pricing';
import { convertOn, ratesOn, type RateBook } from '../rates/rate-book';
import type { Stored } from '../records/kinds';
import { targetIn, withTargetFrom, type MonthlyTarget } from '../records/monthly-target';
import type { Profile } from '../records/profile';
import { fail, ok, type Result } from '../result';
import { editChanges, type Change } from '../sync/change';

export interface Relocation {
  /** The monthly amounts that change currency from this month on: a category's budget, or without one the goal. */
  conversions: { categoryId: string | undefined; before: Money; after: Money }[];
  changes: Change[];
}

interface RelocationContext {
  profile: Stored<'profile'>;
  budgets: readonly Stored<'budget'>[];
  book: RateBook;
  today: Day;
}

/** A converted target has to remain an amount that could have been typed. */
function withinBounds({ minor, currency }: Money): Money {
  return money(Math.min(Math.max(minor, 1), MAX_AMOUNT_UNITS * minorPerUnit(currency)), currency);
}

/** Changes country or local currency. No transaction or bill is touched. */
export function planRelocation(
  destination: Pick<Profile, 'countryCode' | 'localCurrency'>,
  { profile, budgets, book, today }: RelocationContext,
): Result<Relocation, string> {
  const month = monthOf(today);
  const currency = destination.localCurrency;
  if (!ratesOn(book, today, profile.localCurrency, currency)) return fail(RATES_UNAVAILABLE);
  const conversions: Relocation['conversions'] = [];

  function converted(target: MonthlyTarget, categoryId?: string): MonthlyTarget {
    const before = targetIn(target, month);
    const exact = before && before.currency !== currency && convertOn(book, today, before, currency);
    if (!exact) return target;
    conversions.push({ categoryId, before, after: withinBounds(exact) });
    return withTargetFrom(target, month, withinBounds(exact));
  }

  const changes = [
    ...editChanges('profile', profile, { ...destination, savingsGoal: converted(profile.savingsGoal) }),
    ...budgets.flatMap((budget) =>
      editChanges('budget', budget, { limits: converted(budget.limits, budget.categoryId) }),
    ),
  ];
  return ok({ conversions, changes });
}
