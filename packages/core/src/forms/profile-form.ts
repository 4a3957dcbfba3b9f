import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { CountrySchema, type Country } from '../money/country';
import type { Currency } from '../money/currency';
import { amountText } from '../money/format-money';
import { money, type Money } from '../money/money';
import { parseAmount } from '../money/parse-amount';
import { SEEDED_CATEGORIES } from '../records/category';
import type { Stored } from '../records/kinds';
import { targetIn, withTargetFrom } from '../records/monthly-target';
import { fail, ok, type Result } from '../result';
import { createChange, editChanges, type Change } from '../sync/change';
import { messageFor, type FormErrors } from './form-errors';

/** The optional monthly targets, as typed: income in USD, and the goal in local currency. */
export interface TargetsDraft {
  monthlyIncome: string;
  savingsGoal: string;
}

export interface OnboardingDraft extends TargetsDraft {
  countryCode: Country | null;
  localCurrency: Currency;
}

function parseOptional(text: string, currency: Currency): Result<Money | null, string> {
  return text.trim() === '' ? ok(null) : parseAmount(text, currency);
}

function readTargets(draft: TargetsDraft, goalCurrency: Currency) {
  const income = parseOptional(draft.monthlyIncome, 'USD');
  const goal = parseOptional(draft.savingsGoal, goalCurrency);
  if (income.ok && goal.ok)
    return ok({ monthlyIncomeUsdMinor: income.value?.minor ?? null, goal: goal.value });
  return fail({
    monthlyIncome: income.ok ? undefined : income.error,
    savingsGoal: goal.ok ? undefined : goal.error,
  });
}

/** The profile and the first categories. */
export function onboardingChanges(
  draft: OnboardingDraft,
  context: { userId: string; today: Day; timeZone: string; nowMs: number },
): Result<Change[], FormErrors<OnboardingDraft>> {
  const { countryCode, localCurrency } = draft;
  const targets = readTargets(draft, localCurrency);
  if (!countryCode || !targets.ok) {
    return fail({
      countryCode: messageFor(CountrySchema, countryCode),
      ...(targets.ok ? {} : targets.error),
    });
  }
  return ok([
    createChange('profile', context.userId, {
      countryCode,
      localCurrency,
      monthlyIncomeUsdMinor: targets.value.monthlyIncomeUsdMinor,
      savingsGoal: withTargetFrom([], monthOf(context.today), targets.value.goal),
      timeZone: context.timeZone,
      wantsBudgetAlerts: true,
      wantsBillReminders: true,
      hidesAlertAmounts: false,
      createdAtMs: context.nowMs,
    }),
    ...Object.values(SEEDED_CATEGORIES).map(({ id, fields }) => createChange('category', id, fields)),
  ]);
}

/** The goal's own currency, which differs from the local one only if two devices changed them at once. */
export function goalCurrency(profile: Stored<'profile'>, today: Day): Currency {
  return targetIn(profile.savingsGoal, monthOf(today))?.currency ?? profile.localCurrency;
}

export function draftOfTargets(profile: Stored<'profile'>, today: Day): TargetsDraft {
  const goal = targetIn(profile.savingsGoal, monthOf(today));
  const incomeMinor = profile.monthlyIncomeUsdMinor;
  return {
    monthlyIncome: incomeMinor === null ? '' : amountText(money(incomeMinor, 'USD')),
    savingsGoal: goal ? amountText(goal) : '',
  };
}

export function targetChanges(
  draft: TargetsDraft,
  profile: Stored<'profile'>,
  today: Day,
): Result<Change[], FormErrors<TargetsDraft>> {
  const targets = readTargets(draft, goalCurrency(profile, today));
  if (!targets.ok) return targets;
  const { monthlyIncomeUsdMinor, goal } = targets.value;
  const savingsGoal = withTargetFrom(profile.savingsGoal, monthOf(today), goal);
  return ok(editChanges('profile', profile, { monthlyIncomeUsdMinor, savingsGoal }));
}
