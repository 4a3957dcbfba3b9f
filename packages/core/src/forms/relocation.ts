import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { minorPerUnit, type Currency } from '../money/currency';
import { MAX_AMOUNT_UNITS, money, type Money } from '../money/money';
import { RATES_UNAVAILABLE } from '../rates/pricing';
import { convertOn, type RateBook } from '../rates/rate-book';
import type { Stored } from '../records/kinds';
import { targetIn, withTargetFrom } from '../records/monthly-target';
import type { Profile } from '../records/profile';
import { fail, ok, type Result } from '../result';
import { editChanges, type Change } from '../sync/change';

export interface Relocation {
  /** The monthly amounts that change currency from this month on, for the user to preview. */
  conversions: { label: string; before: Money; after: Money }[];
  changes: Change[];
}

/** A converted target has to remain an amount that could have been typed. */
function withinBounds(minor: number, currency: Currency): Money {
  return money(Math.min(Math.max(minor, 1), MAX_AMOUNT_UNITS * minorPerUnit(currency)), currency);
}

/** Changes country or local currency. No transaction is touched. */
export function planRelocation(
  destination: Pick<Profile, 'countryCode' | 'localCurrency'>,
  { profile, book, today }: { profile: Stored<'profile'>; book: RateBook; today: Day },
): Result<Relocation, string> {
  const month = monthOf(today);
  const { localCurrency } = destination;
  const before = targetIn(profile.savingsGoal, month);
  if (!before || before.currency === localCurrency) {
    return ok({ conversions: [], changes: editChanges('profile', profile, destination) });
  }
  const converted = convertOn(book, today, before, localCurrency);
  if (!converted) return fail(RATES_UNAVAILABLE);
  const after = withinBounds(converted.minor, localCurrency);
  const savingsGoal = withTargetFrom(profile.savingsGoal, month, after);
  return ok({
    conversions: [{ label: 'Savings goal', before, after }],
    changes: editChanges('profile', profile, { ...destination, savingsGoal }),
  });
}
