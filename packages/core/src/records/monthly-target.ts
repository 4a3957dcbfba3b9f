import * as v from 'valibot';
import { MonthSchema, type Month } from '../calendar/month';
import { CurrencySchema } from '../money/currency';
import { AMOUNT_TOO_LARGE, isWithinCap, type Money } from '../money/money';
import { PositiveMinorSchema } from './fields';

/** Fifty years of monthly edits. */
const MAX_STEPS = 600;

const AmountSchema = v.pipe(
  v.strictObject({ minor: PositiveMinorSchema, currency: CurrencySchema }),
  v.check((amount) => isWithinCap(amount), AMOUNT_TOO_LARGE),
);

/** A per-month amount with its history, so that an edit or a move leaves earlier months as they were judged. */
export const MonthlyTargetSchema = v.pipe(
  v.array(v.strictObject({ from: MonthSchema, amount: v.nullable(AmountSchema) })),
  v.maxLength(MAX_STEPS),
  v.check(
    (steps) => steps.every((step, index) => step.from > (steps[index - 1]?.from ?? '')),
    'Months must be in order, each at most once.',
  ),
);
export type MonthlyTarget = v.InferOutput<typeof MonthlyTargetSchema>;

export function targetIn(target: MonthlyTarget, month: Month): Money | null {
  return target.filter((step) => step.from <= month).pop()?.amount ?? null;
}

/** Sets the amount from a month on. Null means no target. */
export function withTargetFrom(target: MonthlyTarget, month: Month, amount: Money | null): MonthlyTarget {
  const earlier = target.filter((step) => step.from < month);
  const before = targetIn(earlier, month);
  const isUnchanged = before?.minor === amount?.minor && before?.currency === amount?.currency;
  return isUnchanged ? earlier : [...earlier, { from: month, amount }];
}
