import * as v from 'valibot';
import { AMOUNT_TOO_SMALL } from '../money/money';

/** Lower case only: ids are compared as text on devices, and Postgres would fold them. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'An id must be a lower-case UUID.'),
);

export const MinorSchema = v.pipe(
  v.number('An amount must be a number.'),
  v.safeInteger('An amount must be a whole number of cents, or of yen or won.'),
);

export const PositiveMinorSchema = v.pipe(MinorSchema, v.minValue(1, AMOUNT_TOO_SMALL));

const START_OF_YEAR_3000 = 32_503_680_000_000;

export const EpochMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(START_OF_YEAR_3000));
