import { eq } from 'drizzle-orm';
import { createMiddleware } from 'hono/factory';
import type { Tx } from '../db/database';
import { users } from '../db/tables';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { isSession, type SessionKey } from './sessions';
import { sessions } from './tables';
import { readToken } from './tokens';

function unauthorized(): ApiError {
  return new ApiError('unauthorized', 'Send a current access token as "Authorization: Bearer".');
}

/** Checks the access token's signature and age. `liveUserVersion` then checks that its session still exists. */
export function signedIn(services: Services) {
  return createMiddleware<{ Variables: { session: SessionKey } }>(async (context, next) => {
    const token = /^Bearer (.+)$/i.exec(context.req.header('authorization') ?? '')?.[1];
    const claims = token && (await readToken(services, 'access', token));
    if (!claims) throw unauthorized();
    context.set('session', claims as SessionKey);
    await next();
  });
}

/** The user's version, unless they have signed out or deleted the account. A writer locks the user until it commits. */
export async function liveUserVersion(
  tx: Tx,
  session: SessionKey,
  intent: 'read' | 'write',
): Promise<number> {
  const query = tx
    .select({ version: users.version })
    .from(users)
    .innerJoin(sessions, isSession(session))
    .where(eq(users.userId, session.userId));
  const [user] = await (intent === 'write' ? query.for('no key update', { of: users }) : query);
  if (!user) throw unauthorized();
  return user.version;
}
