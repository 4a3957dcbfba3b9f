import * as v from 'valibot';
import { MonthSchema } from '../calendar/month';
import { IdSchema } from './fields';
import { MonthlyTargetSchema } from './monthly-target';
import type { RecordType } from './record-type';

const NOT_A_THRESHOLD = 'Enter a whole number from 50 to 100.';

export const AlertPctSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(50), v.maxValue(100)),
  NOT_A_THRESHOLD,
);

/** A budget's id is its category's, so two devices that both add it make the same one. */
export const BudgetSchema = v.strictObject({
  categoryId: IdSchema,
  limits: v.pipe(
    MonthlyTargetSchema,
    v.check((steps) => steps.some(({ amount }) => amount !== null), 'Enter a monthly limit.'),
  ),
  alertPct: AlertPctSchema,
  /** The first month whose surplus or overspend is carried into the next. */
  rolloverFrom: v.nullable(MonthSchema),
});
export type Budget = v.InferOutput<typeof BudgetSchema>;

export const ONE_BUDGET_EACH = 'A category can have only one budget.';

export const budgetType: RecordType<Budget> = {
  schema: BudgetSchema,
  fieldNames: Object.keys(BudgetSchema.entries),
  groups: [],
  fixed: ['categoryId'],
  filing: { categoryKind: () => 'expense', goesWithCategory: true },
  check: (id, { categoryId }) =>
    id === categoryId
      ? undefined
      : { field: 'categoryId', message: `${ONE_BUDGET_EACH} Its id is the category's.` },
};
