import { OTHER_CATEGORY_ID, type Category } from '../records/category';
import { KINDS, recordType, type Fields, type Kind, type Stored } from '../records/kinds';
import { editChanges, type Change } from './change';

export interface RowKey {
  kind: Kind;
  id: string;
}

/** A record as sync sees it. A deleted one is a tombstone, whose `fields` are null. */
export interface Row extends RowKey {
  generation: number;
  fields: Fields | null;
}

/** Gives nothing for an id that never existed. */
export type RowReader = (key: RowKey) => Row | undefined;

/** Refiles every record of one kind. Each side runs it as a single SQL statement. */
export interface CategoryMove {
  kind: Kind;
  fromCategoryId: string;
  toCategoryId: string;
}

export function rowKeyText({ kind, id }: RowKey): string {
  return `${kind}/${id}`;
}

/** What a change makes of a row, unchecked. A change that does nothing returns the very same row. */
export function mergeChange(row: Row | undefined, change: Change): Row | undefined {
  const { kind, id } = change;
  switch (change.op) {
    case 'create': {
      const isFree = !row || (row.fields === null && change.generation > row.generation);
      return isFree ? { kind, id, generation: change.generation, fields: change.fields } : row;
    }
    case 'patch':
      return row?.fields
        ? { kind, id, generation: row.generation, fields: { ...row.fields, ...change.fields } }
        : row;
    case 'delete': {
      // A delete from before an undo is stale, like an edit from before a delete.
      const isCurrent = row?.fields && change.generation >= row.generation;
      return isCurrent ? { kind, id, generation: change.generation, fields: null } : row;
    }
  }
}

/** The changes that turn one state of a row into another. */
export function changesBetween(from: Row | undefined, to: Row | undefined): Change[] {
  if (!to) return [];
  const { kind, id, generation, fields } = to;
  if (!fields) return from?.fields ? [{ op: 'delete', kind, id, generation }] : [];
  if (!from?.fields) return [{ op: 'create', kind, id, generation, fields }];
  return editChanges(kind, { ...from.fields, id } as Stored<Kind>, fields);
}

export function categoryKeyOf(fields: Fields | null): RowKey | undefined {
  return typeof fields?.categoryId === 'string' ? { kind: 'category', id: fields.categoryId } : undefined;
}

/** Deals with a row whose category has been deleted: it is filed under Other, or deleted too. */
export function refileOrphan(row: Row, read: RowReader): Row {
  const categoryKey = categoryKeyOf(row.fields);
  if (!row.fields || !categoryKey || read(categoryKey)?.fields !== null) return row;
  const { filing } = recordType(row.kind);
  if (filing?.goesWithCategory) return { ...row, fields: null };
  const categoryKind = filing?.categoryKind(row.fields);
  return categoryKind
    ? { ...row, fields: { ...row.fields, categoryId: OTHER_CATEGORY_ID[categoryKind] } }
    : row;
}

/** The rows that are deleted with this one. */
export function dependentsOf({ kind, id }: RowKey): RowKey[] {
  return kind === 'category'
    ? KINDS.filter((other) => recordType(other).filing?.goesWithCategory).map((other) => ({
        kind: other,
        id,
      }))
    : [];
}

/** What has to be refiled when this live row is deleted. */
export function movesOnDelete(row: Row): CategoryMove[] {
  if (row.kind !== 'category' || !row.fields) return [];
  const toCategoryId = OTHER_CATEGORY_ID[(row.fields as Category).kind];
  return KINDS.filter((kind) => {
    const { filing } = recordType(kind);
    return filing && !filing.goesWithCategory;
  }).map((kind) => ({ kind, fromCategoryId: row.id, toCategoryId }));
}
