import { nextDueDate, nthDueDate, type BillLedger, type Schedule } from '../bills/due-dates';
import { isDay, type Day } from '../calendar/day';
import { daysOf, monthOf } from '../calendar/month';
import type { Currency } from '../money/currency';
import { amountText } from '../money/format-money';
import { parseAmount } from '../money/parse-amount';
import { enteredAmount } from '../rates/pricing';
import { BillNameSchema, DueDateSchema, RemindDaysSchema, type Repeat } from '../records/bill';
import { fail, ok, type Result } from '../result';
import { createChange, editChanges, type Change } from '../sync/change';
import { tidyLine } from '../text/user-text';
import { hasErrors, messageFor, wholeNumberIn, type FormErrors } from './form-errors';

export interface BillDraft {
  name: string;
  amount: string;
  currency: Currency;
  categoryId: string | null;
  nextDue: string;
  /** Matters only when `mayMeanMonthEnd`. */
  isMonthEnd: boolean;
  repeat: Repeat;
  remindDays: string;
}

export function blankBillDraft(currency: Currency, today: Day): BillDraft {
  return {
    name: '',
    amount: '',
    currency,
    categoryId: null,
    nextDue: today,
    isMonthEnd: false,
    repeat: 'monthly',
    remindDays: '3',
  };
}

export function draftOfBill(ledger: BillLedger): BillDraft {
  const { name, currency, categoryId, repeat, remindDays, anchorDay, firstDue } = ledger.bill;
  const amount = amountText(enteredAmount(ledger.bill));
  return {
    name,
    amount,
    currency,
    categoryId,
    nextDue: nextDueDate(ledger) ?? firstDue,
    isMonthEnd: anchorDay === 31,
    repeat,
    remindDays: String(remindDays),
  };
}

/** A monthly bill due on 30 April may be due on the 30th, or on every month's last day. */
export function mayMeanMonthEnd({ nextDue, repeat }: BillDraft): boolean {
  return (
    repeat === 'monthly' &&
    isDay(nextDue) &&
    nextDue === daysOf(monthOf(nextDue)).to &&
    !nextDue.endsWith('31')
  );
}

/** A schedule that the user left alone is kept whole, with its missed dates and its anchor day. */
function scheduleOf(draft: BillDraft, nextDue: Day, original: BillLedger | undefined): Schedule {
  const before = original && draftOfBill(original);
  if (
    original &&
    before?.nextDue === nextDue &&
    before.repeat === draft.repeat &&
    before.isMonthEnd === draft.isMonthEnd
  ) {
    const { firstDue, anchorDay, repeat } = original.bill;
    return { firstDue, anchorDay, repeat };
  }
  const anchorDay = draft.isMonthEnd && mayMeanMonthEnd(draft) ? 31 : Number(nextDue.slice(8));
  return { firstDue: nextDue, anchorDay, repeat: draft.repeat };
}

/** The dates that the draft would be due on, from its next. */
export function previewDueDates(draft: BillDraft, count: number, original?: BillLedger): Day[] {
  const { nextDue } = draft;
  if (!isDay(nextDue) || messageFor(DueDateSchema, nextDue)) return [];
  const schedule = { ...scheduleOf(draft, nextDue, original), firstDue: nextDue };
  return Array.from({ length: count }, (_, index) => nthDueDate(schedule, index) ?? []).flat();
}

export function billChanges(
  draft: BillDraft,
  original: BillLedger | undefined,
  fresh: { id: string; nowMs: number },
): Result<Change[], FormErrors<BillDraft>> {
  const { currency, categoryId, nextDue } = draft;
  const name = tidyLine(draft.name);
  const amount = parseAmount(draft.amount, currency);
  const remindDays = wholeNumberIn(draft.remindDays);
  const errors = {
    name: messageFor(BillNameSchema, name),
    amount: amount.ok ? undefined : amount.error,
    categoryId: categoryId ? undefined : 'Choose a category.',
    nextDue: messageFor(DueDateSchema, nextDue),
    remindDays: messageFor(RemindDaysSchema, remindDays),
  };
  if (!amount.ok || !categoryId || !isDay(nextDue) || hasErrors(errors)) return fail(errors);

  const fields = {
    name,
    amountMinor: amount.value.minor,
    currency,
    categoryId,
    remindDays,
    ...scheduleOf(draft, nextDue, original),
  };
  return ok(
    original
      ? editChanges('bill', original.bill, fields)
      : [createChange('bill', fresh.id, { ...fields, createdAtMs: fresh.nowMs })],
  );
}
