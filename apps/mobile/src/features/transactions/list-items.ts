import type { TransactionView } from '@expat/client';
import type { Day, Totals } from '@expat/core';

export type ListItem =
  | { kind: 'day'; key: string; date: Day; totals: Totals | undefined }
  | { kind: 'row'; key: string; transaction: TransactionView; isFirst: boolean; isLast: boolean };

/** Rows in date order, with a heading before each day's. */
export function groupByDay(
  rows: readonly TransactionView[],
  days: readonly { date: Day; totals: Totals }[],
): ListItem[] {
  const totalsByDay = new Map(days.map(({ date, totals }) => [date, totals]));
  return rows.flatMap((transaction, index): ListItem[] => {
    const { id, date } = transaction;
    const isFirst = rows[index - 1]?.date !== date;
    const row = {
      kind: 'row',
      key: id,
      transaction,
      isFirst,
      isLast: rows[index + 1]?.date !== date,
    } as const;
    return isFirst ? [{ kind: 'day', key: date, date, totals: totalsByDay.get(date) }, row] : [row];
  });
}

/** Every read gives new objects, and only the rows that really differ should be drawn again. */
export function isSameItem(a: ListItem, b: ListItem): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
