import { afterAll, beforeAll, expect, test } from 'vitest';
import { newExpense, openTestServer } from '../../test/test-server';

let server, first, second;
beforeAll(async () => {
  server = await openTestServer();
  [first, second] = [await server.newUser(), await server.newUser()];
  for (const user of [first, second]) await user.push(newExpense());
});
afterAll(() => server.close());

const asFirst = (text) => server.services.database.asUser(first.id, (tx) => tx.execute(text));

test('every table with a user_id has row security', async () => {
  const tables = await server.sql(
    "select relname, relrowsecurity from pg_class join pg_attribute on attrelid = pg_class.oid where attname = 'user_id' and relkind = 'r'",
  );
  expect(tables.map(({ relname }) => relname)).toContain('transactions');
  expect(tables.filter(({ relrowsecurity }) => !relrowsecurity)).toEqual([]);
});

test("a query that forgets its filter still sees only the user's rows", async () => {
  for (const table of ['users', 'sessions', 'profiles', 'categories', 'transactions', 'applied_mutations']) {
    expect((await asFirst(`select distinct user_id from ${table}`)).rows).toEqual([{ user_id: first.id }]);
  }
});

test("a user can't hand a row to another, or read sign-ins and secrets", async () => {
  for (const text of [
    `update transactions set user_id = '${second.id}'`,
    'select * from logins',
    'select * from server_identity',
  ]) {
    await expect(asFirst(text)).rejects.toMatchObject({ cause: { code: '42501' } });
  }
});
