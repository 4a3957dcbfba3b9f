import * as v from 'valibot';
import { DaySchema, utcDay, type Day } from '../calendar/day';
import { RATE_DECIMALS, USD_RATE_E8 } from '../money/convert';
import { CURRENCY_CODES, CurrencySchema, type Currency } from '../money/currency';
import { fromDecimal } from '../money/decimal';

// The bounds keep the largest amount, converted between any two rates, a safe integer.
const MIN_RATE = 0.1;
const MAX_RATE = 10_000;
const RATE_OUT_OF_RANGE = `A rate must be between ${MIN_RATE} and ${MAX_RATE} units per US dollar.`;

export const RateE8Schema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_RATE * USD_RATE_E8, RATE_OUT_OF_RANGE),
  v.maxValue(MAX_RATE * USD_RATE_E8, RATE_OUT_OF_RANGE),
);

/** Weakest first: for one day, a later source beats an earlier one. */
export const RATE_SOURCES = ['bundle', 'feed', 'file'] as const;
export type RateSource = (typeof RATE_SOURCES)[number];

/** Bundled snapshots are the same everywhere. The server numbers all others upward from 1, across days. */
export const BUNDLE_REVISION = 0;

export const RevisionSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));

/** One revision of one day's rates. It never changes, and it may lack some currencies. */
export const SnapshotSchema = v.object({
  date: DaySchema,
  revision: RevisionSchema,
  source: v.picklist(RATE_SOURCES),
  quotesE8: v.record(CurrencySchema, RateE8Schema),
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;
export type Quotes = Snapshot['quotesE8'];

export function rateIn(snapshot: Snapshot, currency: Currency): number | undefined {
  return currency === 'USD' ? USD_RATE_E8 : snapshot.quotesE8[currency];
}

const FOREIGN_CURRENCIES = CURRENCY_CODES.filter((currency) => currency !== 'USD');
const PublishedRateSchema = v.optional(
  v.pipe(v.number(), v.minValue(MIN_RATE, RATE_OUT_OF_RANGE), v.maxValue(MAX_RATE, RATE_OUT_OF_RANGE)),
);
const LAST_SECOND_OF_9999 = 253_402_300_799;

/** The format of the bundle, the operator's file and the public API. Unsupported currencies are dropped. */
export const RateRecordSchema = v.object({
  source: v.literal('USD'),
  timestamp: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(LAST_SECOND_OF_9999, 'A timestamp counts seconds, not milliseconds.'),
  ),
  quotes: v.object(Object.fromEntries(FOREIGN_CURRENCIES.map((code) => [`USD${code}`, PublishedRateSchema]))),
});
export type RateRecord = v.InferOutput<typeof RateRecordSchema>;

export function readRateRecord(record: RateRecord): { date: Day; quotesE8: Quotes } {
  const quotesE8: Quotes = {};
  for (const currency of FOREIGN_CURRENCIES) {
    const rate = record.quotes[`USD${currency}`];
    if (rate !== undefined) quotesE8[currency] = fromDecimal(rate.toFixed(RATE_DECIMALS), RATE_DECIMALS);
  }
  return { date: utcDay(record.timestamp * 1000), quotesE8 };
}

export function toRateRecord({ date, quotesE8 }: { date: Day; quotesE8: Quotes }): RateRecord {
  const quotes = Object.entries(quotesE8).map(
    ([code, rateE8]) => [`USD${code}`, rateE8 / USD_RATE_E8] as const,
  );
  return { source: 'USD', timestamp: Date.parse(date) / 1000, quotes: Object.fromEntries(quotes) };
}

/** The snapshots in `@expat/core/rates.json`, given that file's content. */
export function bundledSnapshots(bundle: { snapshots: unknown }): Snapshot[] {
  return v
    .parse(v.array(RateRecordSchema), bundle.snapshots)
    .map((record) => ({ ...readRateRecord(record), revision: BUNDLE_REVISION, source: 'bundle' }));
}
