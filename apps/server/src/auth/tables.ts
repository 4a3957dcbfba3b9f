import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownRowsOnly } from '../db/row-security';
import { instant, owner } from '../db/tables';

/** Finds a user before anyone is signed in, so it stands apart from the user's own tables. */
export const logins = pgTable('logins', {
  userId: owner().primaryKey(),
  email: text().unique(),
  passwordHash: text(),
  appleSubject: text().unique(),
}).enableRLS();

/** One for each signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    userId: owner(),
    id: uuid().notNull(),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    pushToken: text(),
    /** The alerts that the device has shown or scheduled by itself. */
    knownAlertKeys: jsonb().$type<string[]>().notNull().default([]),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), ownRowsOnly()],
);

/** All that outlives an account, and for at most 30 days. */
export const deletedLogins = pgTable('deleted_logins', {
  emailHash: text().primaryKey(),
  passwordHash: text().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

export const usedAppleNonces = pgTable('used_apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
}).enableRLS();
