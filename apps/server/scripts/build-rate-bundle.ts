import { isDay, toRateRecord, type Day, type Quotes } from '@expat/core';
import { readFileSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { rebaseToUsd } from '../src/rates/rebase';

const FIRST_DAY = '2015-01-01';
const CREDIT =
  'Source: European Central Bank, euro foreign exchange reference rates. Rebased from the euro to the US dollar and rounded to six significant digits.';

const paths = process.argv.slice(2);
if (paths.length === 0)
  throw new Error("Name one or more of the ECB's CSV files, such as eurofxref-hist.csv.");

const days = new Map<Day, Quotes>();
for (const path of paths) {
  const { data } = Papa.parse<Record<string, string>>(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  for (const row of data) {
    if (!isDay(row.Date))
      throw new Error(`${path}: "${row.Date}" in the Date column is not a YYYY-MM-DD day.`);
    if (row.Date >= FIRST_DAY) days.set(row.Date, rebaseToUsd(row));
  }
}

const lines = [...days]
  .sort(([a], [b]) => a.localeCompare(b))
  .map(([date, quotesE8]) => JSON.stringify(toRateRecord({ date, quotesE8 })));
writeFileSync(
  new URL('../../../packages/core/data/rates.json', import.meta.url),
  `{"credit":${JSON.stringify(CREDIT)},"snapshots":[\n${lines.join(',\n')}\n]}\n`,
);
console.error(`Wrote ${lines.length} days.`);
