import {
  amountIn,
  hasStaleRate,
  searchKey,
  storedAmountIn,
  type Currency,
  type Day,
  type Priced,
  type Transaction,
} from '@expat/core';
import { ClientError } from '../client-error';
import type { SqlValue } from '../ports';
import { loadRateBook } from './snapshots';
import type { Reader, Writer } from './store';
import { columnsOf, decodeRecord } from './tables';

const RESHOW_PAGE_ROWS = 5000;

export const DERIVED_COLUMNS = 'shownMinor, merchantKey, noteKey, hasStaleRate';

/** USD until there is a profile. */
export async function shownCurrency(reader: Reader): Promise<Currency> {
  reader.cache.shownCurrency ??= (await reader.all<[Currency]>('select localCurrency from profiles'))[0]?.[0];
  return reader.cache.shownCurrency ?? 'USD';
}

async function shownMinor(reader: Reader, row: Priced, currency: Currency): Promise<number> {
  const amount = storedAmountIn(row, currency) ?? amountIn(await loadRateBook(reader), row, currency);
  if (!amount) throw new ClientError('storage', `This device has no rates for ${currency}.`);
  return amount.minor;
}

/** The values of `DERIVED_COLUMNS`. */
export async function derivedValues(
  reader: Reader,
  row: Transaction,
  currency: Currency,
): Promise<SqlValue[]> {
  const { merchant, note } = row;
  return [
    await shownMinor(reader, row, currency),
    merchant && searchKey(merchant),
    note && searchKey(note),
    Number(hasStaleRate(row)),
  ];
}

/** Works out `shownMinor` again: for all rows after a change of local currency, or from a day on when its rates arrive. */
export async function reshow(writer: Writer, from?: Day): Promise<void> {
  const currency = await shownCurrency(writer);
  const scope = from ? 'and date >= ? and ? not in (currency, localCurrency)' : '';
  for (let after = 0; ;) {
    const page = await writer.all<SqlValue[]>(
      `select ${columnsOf('transaction')}, shownMinor, rowid from transactions ${from ? 'indexed by transactions_by_date' : ''}
       where rowid > ? ${scope} order by rowid limit ${RESHOW_PAGE_ROWS}`,
      from ? [after, from, currency] : [after],
    );
    const updates: [number, number][] = [];
    for (const values of page) {
      after = values.at(-1) as number;
      const minor = await shownMinor(writer, decodeRecord('transaction', values), currency);
      if (minor !== values.at(-2)) updates.push([after, minor]);
    }
    if (updates.length > 0) {
      await writer.run(
        'update transactions set shownMinor = value ->> 1 from json_each(?) where transactions.rowid = value ->> 0',
        [JSON.stringify(updates)],
      );
      writer.topics.add('records');
    }
    if (page.length < RESHOW_PAGE_ROWS) return;
  }
}
