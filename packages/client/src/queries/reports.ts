import {
  monthOf,
  periodDays,
  type CategoryAmount,
  type Day,
  type DayRange,
  type Period,
  type Report,
} from '@expat/core';
import type { Reader } from '../store/store';
import { readCategories } from './records';
import { readMonthlyTotals, readSummary, summariesBy } from './totals';
import { readDateSpan } from './transactions';

export async function readByCategory(
  reader: Reader,
  days: DayRange,
): Promise<Pick<Report, 'spending' | 'income'>> {
  const summaries = await summariesBy(reader, 'category', { days });
  const names = new Map((await readCategories(reader)).map(({ id, name }) => [id, name]));
  const lines = (total: 'spent' | 'income'): CategoryAmount[] =>
    [...summaries]
      .map(([categoryId, { totals }]) => ({
        categoryId,
        name: names.get(categoryId) ?? 'Other',
        amount: totals[total],
      }))
      .filter(({ amount }) => amount.local.minor !== 0 || amount.usd.minor !== 0)
      .sort((a, b) => b.amount.local.minor - a.amount.local.minor);
  return { spending: lines('spent'), income: lines('income') };
}

export async function readReport(reader: Reader, period: Period, today: Day): Promise<Report> {
  const days = periodDays(period);
  const latest = [today, (await readDateSpan(reader))?.to ?? today].sort()[1] as Day;
  const months =
    period.length === 'year'
      ? await readMonthlyTotals(reader, monthOf(days.from), monthOf(latest < days.to ? latest : days.to))
      : [];
  return {
    period,
    months,
    ...(await readSummary(reader, { days })),
    ...(await readByCategory(reader, days)),
  };
}
