import { compareCategories, type Kind, type Stored } from '@expat/core';
import type { CategoryView, Refusal, SyncMark } from '../client-api';
import type { SqlValue } from '../ports';
import type { Reader } from '../store/store';
import { columnsOf, decodeRecord, TABLES } from '../store/tables';

/** A column that is null for a synced row, empty for a pending one, and otherwise the reason for its refusal. */
export function syncMarkColumn(kind: Kind): string {
  return `(select max(coalesce(refusal, '')) from outbox
    where outbox.id = ${TABLES[kind].name}.id and outbox.kind = '${kind}' and acceptedVersion is null)`;
}

export function syncMarkOf(value: SqlValue | undefined): SyncMark {
  if (typeof value !== 'string') return { status: 'synced' };
  return value === '' ? { status: 'pending' } : { status: 'refused', reason: value };
}

/** Every record of a kind that users have few of. */
export async function readAll<K extends Kind>(
  reader: Reader,
  kind: K,
): Promise<(Stored<K> & { sync: SyncMark })[]> {
  const rows = await reader.all<SqlValue[]>(
    `select ${columnsOf(kind)}, ${syncMarkColumn(kind)} from ${TABLES[kind].name}`,
  );
  return rows.map((values) => ({ ...decodeRecord(kind, values), sync: syncMarkOf(values.at(-1)) }));
}

export async function readProfile(reader: Reader): Promise<Stored<'profile'> | null> {
  const [values] = await reader.all<SqlValue[]>(`select ${columnsOf('profile')} from profiles`);
  return values ? decodeRecord('profile', values) : null;
}

export async function readCategories(reader: Reader): Promise<CategoryView[]> {
  return (await readAll(reader, 'category')).sort(compareCategories);
}

export async function readRefusals(reader: Reader): Promise<Refusal[]> {
  const rows = await reader.all<[Kind, string, string]>(
    'select kind, id, max(refusal) from outbox where refusal is not null group by kind, id order by min(seq)',
  );
  return rows.map(([kind, id, reason]) => ({ kind, id, reason }));
}
