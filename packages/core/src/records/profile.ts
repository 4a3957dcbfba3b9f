import * as v from 'valibot';
import { TimeZoneSchema } from '../calendar/today';
import { CountrySchema } from '../money/country';
import { CurrencySchema } from '../money/currency';
import { AMOUNT_TOO_LARGE, isWithinCap, money } from '../money/money';
import { EpochMsSchema, PositiveMinorSchema } from './fields';
import { MonthlyTargetSchema } from './monthly-target';
import type { RecordType } from './record-type';

/** A profile's id is its user's id. The home currency is always USD. */
export const ProfileSchema = v.strictObject({
  countryCode: CountrySchema,
  localCurrency: CurrencySchema,
  monthlyIncomeUsdMinor: v.nullable(
    v.pipe(
      PositiveMinorSchema,
      v.check((minor) => isWithinCap(money(minor, 'USD')), AMOUNT_TOO_LARGE),
    ),
  ),
  savingsGoal: MonthlyTargetSchema,
  timeZone: TimeZoneSchema,
  wantsBudgetAlerts: v.boolean(),
  wantsBillReminders: v.boolean(),
  hidesAlertAmounts: v.boolean(),
  createdAtMs: EpochMsSchema,
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

export const profileType: RecordType<Profile> = {
  schema: ProfileSchema,
  fieldNames: Object.keys(ProfileSchema.entries),
  groups: [['countryCode', 'localCurrency']],
  fixed: ['createdAtMs'],
  check: (id, _profile, _changed, { userId }) =>
    id === userId ? undefined : { message: "A profile's id must be its user's id." },
  whyUndeletable: () => 'A profile goes only with its account.',
};
