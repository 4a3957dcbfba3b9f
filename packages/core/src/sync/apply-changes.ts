import * as v from 'valibot';
import { IdSchema } from '../records/fields';
import { recordType, type Fields } from '../records/kinds';
import type { Problem, RuleContext } from '../records/record-type';
import { fail, ok, type Result } from '../result';
import type { Change } from './change';
import {
  categoryKeyOf,
  dependentsOf,
  mergeChange,
  movesOnDelete,
  refileOrphan,
  rowKeyText,
  type CategoryMove,
  type Row,
  type RowKey,
  type RowReader,
} from './row';

/** What to store: first the rows, each listed once, then the moves. */
export interface Effects {
  rows: Row[];
  moves: CategoryMove[];
}

/** The rows that `applyChanges` may read, so that a caller can load them in one query per kind. */
export function rowsNeeded(changes: readonly Change[]): RowKey[] {
  const keys = new Map<string, RowKey>();
  const need = ({ kind, id }: RowKey) => keys.set(rowKeyText({ kind, id }), { kind, id });
  for (const change of changes) {
    need(change);
    if (change.op === 'delete') dependentsOf(change).forEach(need);
    const categoryKey = change.op === 'delete' ? undefined : categoryKeyOf(change.fields);
    if (categoryKey && v.is(IdSchema, categoryKey.id)) need(categoryKey);
  }
  return [...keys.values()];
}

function schemaProblem(issue: v.BaseIssue<unknown>): Problem {
  const field = String(issue.path?.[0]?.key).slice(0, 40);
  if (issue.type !== 'strict_object' || issue.path?.length !== 1)
    return { field, message: issue.message.slice(0, 200) };
  return {
    field,
    message: issue.expected === 'never' ? `There is no field "${field}".` : `"${field}" is missing.`,
  };
}

function patchProblem({ kind }: Row, patch: Fields): Problem | undefined {
  const { fixed, groups } = recordType(kind);
  const isNamed = (name: string) => name in patch;
  const field = fixed.find(isNamed);
  if (field) return { field, message: `"${field}" can't be changed.` };
  const broken = groups.find((group) => group.some(isNamed) && !group.every(isNamed));
  return (
    broken && { field: broken.find(isNamed), message: `These fields change together: ${broken.join(', ')}.` }
  );
}

function filingProblem({ kind }: Row, fields: Fields, read: RowReader): Problem | undefined {
  const categoryKey = categoryKeyOf(fields);
  const wantedKind = recordType(kind).filing?.categoryKind(fields);
  if (!categoryKey || !wantedKind) return undefined;
  const category = read(categoryKey);
  if (!category) return { field: 'categoryId', message: "That category doesn't exist. Choose another." };
  const fits = category.fields === null || category.fields.kind === wantedKind;
  return fits ? undefined : { field: 'categoryId', message: `Choose an ${wantedKind} category.` };
}

function writeProblem(row: Row, changed: Fields, read: RowReader, context: RuleContext): Problem | undefined {
  const type = recordType(row.kind);
  const parsed = v.safeParse(type.schema, row.fields, { abortEarly: true });
  if (!parsed.success) return schemaProblem(parsed.issues[0]);
  return (
    type.check?.(row.id, parsed.output, changed, context) ??
    ('categoryId' in changed ? filingProblem(row, parsed.output, read) : undefined)
  );
}

function changeProblem(
  change: Change,
  merged: Row,
  read: RowReader,
  context: RuleContext,
): Problem | undefined {
  if (change.op === 'delete') {
    const message = recordType(change.kind).whyUndeletable?.(change.id);
    return message === undefined ? undefined : { message };
  }
  const problem = change.op === 'patch' ? patchProblem(merged, change.fields) : undefined;
  return problem ?? writeProblem(merged, change.fields, read, context);
}

/**
 * Checks and applies one mutation, all or nothing. The device runs it before queueing a write, and the
 * server runs it again on what it holds by then.
 */
export function applyChanges(
  changes: readonly Change[],
  stored: RowReader,
  context: RuleContext,
): Result<Effects, Problem> {
  const written = new Map<string, Row>();
  const moves: CategoryMove[] = [];
  const read: RowReader = (key) => written.get(rowKeyText(key)) ?? stored(key);

  for (const change of changes) {
    const before = read(change);
    if (!before && change.op === 'patch') return fail({ message: `That ${change.kind} doesn't exist.` });
    const merged = mergeChange(before, change);
    if (!merged || merged === before) continue;

    const problem = changeProblem(change, merged, read, context);
    if (problem) return fail(problem);
    written.set(rowKeyText(change), refileOrphan(merged, read));
    if (!before || change.op !== 'delete') continue;
    moves.push(...movesOnDelete(before));
    for (const dependent of dependentsOf(change).map(read)) {
      if (dependent?.fields) written.set(rowKeyText(dependent), { ...dependent, fields: null });
    }
  }
  return ok({ rows: [...written.values()], moves });
}
