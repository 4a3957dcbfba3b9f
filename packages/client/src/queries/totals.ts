import {
  totalsOf,
  type Day,
  type LedgerSum,
  type SavingsSource,
  type Totals,
  type TransactionType,
} from '@expat/core';
import type { Summary, TransactionFilter } from '../client-api';
import { shownCurrency } from '../store/derived';
import type { Reader } from '../store/store';
import { conditionOf } from './filter';

type SumRow = [
  group: string,
  TransactionType,
  SavingsSource | null,
  localMinor: number,
  usdMinor: number,
  count: number,
];

/** The one query behind every total. SQL only filters and sums; what the sums mean is up to `totalsOf`. */
async function summariesBy(
  reader: Reader,
  group: string,
  filter: TransactionFilter,
): Promise<Map<string, Summary>> {
  const { where, params } = conditionOf(filter);
  const currency = await shownCurrency(reader);
  const rows = await reader.all<SumRow>(
    `select ${group}, type, savingsSource, sum(localMinor), sum(usdMinor), count(*) from ledger_lines where ${where} group by 1, 2, 3`,
    params,
  );
  const groups = new Map<string, { count: number; sums: LedgerSum[] }>();
  for (const [key, type, savingsSource, localMinor, usdMinor, count] of rows) {
    const { count: countSoFar = 0, sums = [] } = groups.get(key) ?? {};
    groups.set(key, {
      count: countSoFar + count,
      sums: [...sums, { type, savingsSource, localMinor, usdMinor }],
    });
  }
  return new Map(
    [...groups].map(([key, { count, sums }]) => [key, { count, totals: totalsOf(sums, currency) }]),
  );
}

export async function readSummary(reader: Reader, filter: TransactionFilter): Promise<Summary> {
  return (
    (await summariesBy(reader, "''", filter)).get('') ?? {
      count: 0,
      totals: totalsOf([], await shownCurrency(reader)),
    }
  );
}

export async function readDailyTotals(
  reader: Reader,
  filter: TransactionFilter,
): Promise<{ date: Day; totals: Totals }[]> {
  return [...(await summariesBy(reader, 'date', filter))].map(([date, { totals }]) => ({
    date: date as Day,
    totals,
  }));
}
