import { RATE_SOURCES, type Currency, type Day } from '@expat/core';
import { char, date, index, integer, jsonb, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../db/tables';

export const rateSource = pgEnum('rate_source', RATE_SOURCES);

/** Units per USD, as decimal text. */
export type DecimalQuotes = Partial<Record<Currency, string>>;

const dayOfQuotes = () => ({
  date: date().$type<Day>().notNull(),
  source: rateSource().notNull(),
  quotes: jsonb().$type<DecimalQuotes>().notNull(),
});

/** What devices get. A correction is a new revision, and no row ever changes. */
export const rateSnapshots = pgTable(
  'rate_snapshots',
  {
    ...dayOfQuotes(),
    revision: integer().notNull(),
    base: char({ length: 3 }).notNull().default('USD'),
    fetchedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.date, table.revision] }),
    index('rate_snapshots_by_revision').on(table.revision, table.date),
  ],
);

/** The last word of each source on each day, so that their order holds even while one of them is unreadable. */
export const rateReadings = pgTable('rate_readings', dayOfQuotes(), (table) => [
  primaryKey({ columns: [table.date, table.source] }),
]);
