import { randomBytes, randomUUID } from 'node:crypto';
import type { Database } from './database';
import { serverIdentity } from './tables';

/** Made on the first start and kept in the database, so that every process shares it. */
export interface Identity {
  epoch: string;
  secret: string;
}

export function loadIdentity(database: Database): Promise<Identity> {
  return database.asServer(async (tx) => {
    await tx
      .insert(serverIdentity)
      .values({ epoch: randomUUID(), secret: randomBytes(32).toString('hex') })
      .onConflictDoNothing();
    const [identity] = await tx.select().from(serverIdentity);
    return identity as Identity;
  });
}
