import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import type { Currency } from '../money/currency';
import { amountText } from '../money/format-money';
import { parseAmount } from '../money/parse-amount';
import { AlertPctSchema, ONE_BUDGET_EACH } from '../records/budget';
import type { Stored } from '../records/kinds';
import { targetIn, withTargetFrom } from '../records/monthly-target';
import { fail, ok, type Result } from '../result';
import { createChange, deleteChange, editChanges, type Change } from '../sync/change';
import { hasErrors, messageFor, wholeNumberIn, type FormErrors } from './form-errors';

export interface BudgetDraft {
  categoryId: string | null;
  limit: string;
  alertPct: string;
  rollsOver: boolean;
}

export const BLANK_BUDGET_DRAFT: BudgetDraft = {
  categoryId: null,
  limit: '',
  alertPct: '80',
  rollsOver: false,
};

export function draftOfBudget(
  { categoryId, limits, alertPct, rolloverFrom }: Stored<'budget'>,
  today: Day,
): BudgetDraft {
  const limit = targetIn(limits, monthOf(today));
  return {
    categoryId,
    limit: limit ? amountText(limit) : '',
    alertPct: String(alertPct),
    rollsOver: rolloverFrom !== null,
  };
}

export interface BudgetFormContext {
  /** The category's budget, even one that has ended. */
  existing: Stored<'budget'> | undefined;
  isNew: boolean;
  currency: Currency;
  today: Day;
  /** For a category that has no budget record. */
  freeGeneration: number;
}

/** Sets the limit from this month on. Earlier months keep theirs. */
export function budgetChanges(
  draft: BudgetDraft,
  context: BudgetFormContext,
): Result<Change[], FormErrors<BudgetDraft>> {
  const { existing, isNew, currency, today, freeGeneration } = context;
  const { categoryId } = draft;
  const month = monthOf(today);
  const limit = parseAmount(draft.limit, currency);
  const alertPct = wholeNumberIn(draft.alertPct.replace(/[%％]/, ''));
  const isSecond = isNew && existing !== undefined && targetIn(existing.limits, month) !== null;
  const errors = {
    categoryId: isSecond ? ONE_BUDGET_EACH : categoryId ? undefined : 'Choose a category.',
    limit: limit.ok ? undefined : limit.error,
    alertPct: messageFor(AlertPctSchema, alertPct),
  };
  if (!categoryId || !limit.ok || hasErrors(errors)) return fail(errors);

  const limits = withTargetFrom(existing?.limits ?? [], month, limit.value);
  const fields = {
    categoryId,
    limits,
    alertPct,
    rolloverFrom: draft.rollsOver ? (existing?.rolloverFrom ?? month) : null,
  };
  return ok(
    existing
      ? editChanges('budget', existing, fields)
      : [createChange('budget', categoryId, fields, freeGeneration)],
  );
}

/** Ends a budget from this month on. One with no earlier months is deleted. */
export function endBudgetChanges(budget: Stored<'budget'>, today: Day): Change[] {
  const limits = withTargetFrom(budget.limits, monthOf(today), null);
  return limits.length > 0 ? editChanges('budget', budget, { limits }) : [deleteChange('budget', budget)];
}
