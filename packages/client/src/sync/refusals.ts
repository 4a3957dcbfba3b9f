import { changesBetween, type RowKey } from '@expat/core';
import type { Writer } from '../store/store';
import { enqueue, IS_PENDING, outboxChanged, rowKeysWhere } from './outbox';
import { rebuild, replayed } from './replay';

/**
 * A refused change, and all of its row's changes after it. None of them has been applied: a push is all or nothing,
 * and goes in order.
 */
async function dropFromRefusalOn(writer: Writer, { kind, id }: RowKey): Promise<void> {
  await writer.run(
    `delete from outbox where kind = ?1 and id = ?2
     and seq >= (select min(seq) from outbox where kind = ?1 and id = ?2 and refusal is not null)`,
    [kind, id],
  );
}

/** Replaces a row's refused changes with whatever makes the server's row equal the one that the user sees. */
export async function resend(writer: Writer, key: RowKey, newId: () => string): Promise<void> {
  const [wanted] = await replayed(writer, [key]);
  await dropFromRefusalOn(writer, key);
  const [expected] = await replayed(writer, [key]);
  await enqueue(writer, changesBetween(expected?.row, wanted?.row), newId);
  await rebuild(writer, [key]);
  await outboxChanged(writer);
}

export async function discard(writer: Writer, key: RowKey): Promise<void> {
  await dropFromRefusalOn(writer, key);
  await rebuild(writer, [key]);
  await outboxChanged(writer);
}

/** A change to a refused row counts as its fix, whether it was made before the refusal arrived or after. */
export async function resendChanged(writer: Writer, newId: () => string): Promise<void> {
  const isBehindRefusal = `${IS_PENDING} and seq > (select min(seq) from outbox as other where other.id = outbox.id and other.kind = outbox.kind and other.refusal is not null)`;
  for (const key of await rowKeysWhere(writer, isBehindRefusal)) await resend(writer, key, newId);
}

export async function markRefused(
  writer: Writer,
  mutationId: string,
  reason: string,
  newId: () => string,
): Promise<void> {
  await writer.run('update outbox set refusal = ? where mutationId = ?', [reason, mutationId]);
  await resendChanged(writer, newId);
  await outboxChanged(writer);
}
