import { randomUUID } from 'node:crypto';
import type { Tx } from '../db/database';
import { users } from '../db/tables';
import type { User } from './sessions';
import { logins } from './tables';

/** Gives nothing if the email or Apple subject is taken. The caller must then throw, which undoes the rest. */
export async function createUser(
  tx: Tx,
  login: Omit<typeof logins.$inferInsert, 'userId'>,
): Promise<User | undefined> {
  const userId = randomUUID();
  await tx.insert(users).values({ userId });
  const [user] = await tx
    .insert(logins)
    .values({ userId, ...login })
    .onConflictDoNothing()
    .returning({ id: logins.userId, email: logins.email });
  return user;
}
