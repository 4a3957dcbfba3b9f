import type { Day } from '@expat/core';
import type { BillView } from '../client-api';
import type { Reader } from '../store/store';
import { readAll } from './records';

export async function readBills(reader: Reader): Promise<BillView[]> {
  const bills = await readAll(reader, 'bill');
  if (bills.length === 0) return [];
  const groups = await reader.all<[string, string, number]>(
    `select billId, group_concat(billDue), 0 as isSkip from transactions where billId is not null group by billId
     union all select billId, group_concat(due), 1 from skips group by billId`,
  );
  const datesOf = (billId: string, onlySkips: boolean) =>
    groups
      .filter(([id, , isSkip]) => id === billId && (isSkip || !onlySkips))
      .flatMap(([, dates]) => dates.split(',') as Day[]);
  return bills.map((bill) => ({ bill, settled: datesOf(bill.id, false), skipped: datesOf(bill.id, true) }));
}
