import { lte } from 'drizzle-orm';
import type { Services } from '../services';
import { deletedLogins, sessions, usedAppleNonces } from './tables';

export function purgeExpired({ database, nowMs }: Services): Promise<void> {
  return database.asServer(async (tx) => {
    for (const table of [deletedLogins, sessions, usedAppleNonces]) {
      await tx.delete(table).where(lte(table.expiresAt, new Date(nowMs())));
    }
  });
}
