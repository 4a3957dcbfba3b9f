import { searchKey, type DayRange } from '@expat/core';
import type { TransactionFilter } from '../client-api';
import type { SqlValue } from '../ports';

export interface Condition {
  where: string;
  params: SqlValue[];
}

/** For `transactions` and `ledger_lines` alike. `instr` has no wildcards, so `%` is only a character. */
export function conditionOf({ days, type, categoryId, search }: TransactionFilter): Condition {
  const key = search && searchKey(search);
  const terms: [string, ...SqlValue[]][] = [];
  if (days) terms.push(['date between ? and ?', days.from, days.to]);
  if (type) terms.push(['type = ?', type]);
  if (categoryId) terms.push(['categoryId = ?', categoryId]);
  if (key) terms.push(['(instr(merchantKey, ?) or instr(noteKey, ?))', key, key]);
  return {
    where: terms.map(([text]) => text).join(' and ') || 'true',
    params: terms.flatMap(([, ...params]) => params),
  };
}

export function paymentsIn(scope: { billId: string } | DayRange): Condition {
  if ('billId' in scope) return { where: 'billId = ?', params: [scope.billId] };
  return { where: 'date between ? and ? and billId is not null', params: [scope.from, scope.to] };
}
