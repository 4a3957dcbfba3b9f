import { sql } from 'drizzle-orm';
import { pgPolicy } from 'drizzle-orm/pg-core';

/** Table owners and superusers pass row security, so requests run as this role, which is neither. */
export const USER_ROLE = 'expat_money_user';

/** For a table with a `user_id`. The migration that adds the table must also grant it to `USER_ROLE`. */
export function ownRowsOnly() {
  const isOwn = sql`user_id = nullif(current_setting('app.user_id', true), '')::uuid`;
  return pgPolicy('own_rows', { using: isOwn, withCheck: isOwn });
}
