import type { Credentials, SessionReply } from '@expat/core';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { startSession } from './sessions';
import { deletedLogins, logins } from './tables';
import { keyedHash } from './tokens';
import { createUser } from './users';

/** Keyboards differ in how they encode an accented letter. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}

function openAccount(services: Services, email: string, passwordHash: string): Promise<SessionReply> {
  return services.database.asServer(async (tx) => {
    const user = await createUser(tx, { email, passwordHash });
    if (!user)
      throw new ApiError('email_taken', 'This email already has an account. Sign in instead.', {
        field: 'email',
      });
    await tx.delete(deletedLogins).where(eq(deletedLogins.emailHash, keyedHash(services, 'email', email)));
    return startSession(services, tx, user);
  });
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export async function signUp(services: Services, { email, password }: Credentials): Promise<SessionReply> {
  return openAccount(services, email, await hash(canonical(password)));
}

/** The credentials of an account deleted in the last 30 days start a new, empty one. */
export async function signIn(services: Services, { email, password }: Credentials): Promise<SessionReply> {
  const { database } = services;
  const [[login], [deleted]] = await database.asServer(async (tx) => {
    const isRecent = gt(deletedLogins.expiresAt, new Date(services.nowMs()));
    const live = await tx.select().from(logins).where(eq(logins.email, email));
    return [
      live,
      await tx
        .select()
        .from(deletedLogins)
        .where(and(eq(deletedLogins.emailHash, keyedHash(services, 'email', email)), isRecent)),
    ];
  });

  const passwordHash = login?.passwordHash ?? deleted?.passwordHash;
  // Hashing takes as long as verifying, so the time doesn't tell whether an email is known.
  if (!passwordHash) await hash(canonical(password));
  if (!passwordHash || !(await verify(passwordHash, canonical(password)))) {
    throw new ApiError('invalid_credentials', "That email and password don't match an account.");
  }
  if (!login) return openAccount(services, email, passwordHash);
  return database.asServer((tx) => startSession(services, tx, { id: login.userId, email }));
}
