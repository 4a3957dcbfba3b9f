import * as v from 'valibot';
import { DaySchema, type Day } from '../calendar/day';
import { dayIn, monthOf } from '../calendar/month';
import { CurrencySchema } from '../money/currency';
import { AMOUNT_TOO_LARGE, isWithinCap } from '../money/money';
import { enteredAmount } from '../rates/pricing';
import { userText } from '../text/user-text';
import { EpochMsSchema, IdSchema, PositiveMinorSchema } from './fields';
import type { RecordType } from './record-type';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const BillNameSchema = userText('Name', 60);

export const RemindDaysSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(14)),
  'Enter a whole number from 0 to 14.',
);

/** The bounds keep the list of missed dates short. */
export const DueDateSchema = v.pipe(
  DaySchema,
  v.check((day) => day >= '2015' && day < '2100', 'Choose a date from 2015 to 2099.'),
);

/** When it is next due, and its status, follow from this schedule and from the dates that are paid or skipped. */
export const BillSchema = v.strictObject({
  name: BillNameSchema,
  amountMinor: PositiveMinorSchema,
  currency: CurrencySchema,
  categoryId: IdSchema,
  firstDue: DueDateSchema,
  /** The day of the month that it returns to after a shorter month. */
  anchorDay: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(31)),
  repeat: v.picklist(REPEATS, 'A bill repeats monthly, yearly or not at all.'),
  remindDays: RemindDaysSchema,
  createdAtMs: EpochMsSchema,
});
export type Bill = v.InferOutput<typeof BillSchema>;

export const billType: RecordType<Bill> = {
  schema: BillSchema,
  fieldNames: Object.keys(BillSchema.entries),
  groups: [
    ['amountMinor', 'currency'],
    ['firstDue', 'anchorDay', 'repeat'],
  ],
  fixed: ['createdAtMs'],
  filing: { categoryKind: () => 'expense' },
  check(_id, bill) {
    if (!isWithinCap(enteredAmount(bill))) return { field: 'amountMinor', message: AMOUNT_TOO_LARGE };
    const isOnAnchor = dayIn(monthOf(bill.firstDue), bill.anchorDay) === bill.firstDue;
    return isOnAnchor
      ? undefined
      : { field: 'anchorDay', message: 'The first due date must fall on the anchor day.' };
  },
};

/** The id of a due date's payment, and of its skip. It is the same on every device, so neither can happen twice. */
export function occurrenceId(billId: string, due: Day): string {
  return billId.slice(0, -8) + due.replace(/-/g, '');
}

export const WRONG_OCCURRENCE_ID = "The id must be the bill's, with the due date as its last eight digits.";

/** A due date that the user has let pass without paying. */
export const SkipSchema = v.strictObject({ billId: IdSchema, due: DaySchema });
export type Skip = v.InferOutput<typeof SkipSchema>;

export const skipType: RecordType<Skip> = {
  schema: SkipSchema,
  fieldNames: Object.keys(SkipSchema.entries),
  groups: [],
  fixed: ['billId', 'due'],
  check: (id, { billId, due }) =>
    id === occurrenceId(billId, due) ? undefined : { message: WRONG_OCCURRENCE_ID },
};
