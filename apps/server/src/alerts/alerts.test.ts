import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { newBill, newBudget } from '../../test/planning';
import { newExpense, openTestServer, TODAY } from '../../test/test-server';
import { openServer } from '../server';

let server, user;
beforeAll(async () => (server = await openTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.sql('delete from users');
  setClock(`${TODAY}T03:00Z`);
  user = await server.newUser();
});

const setClock = (time) => (server.clock.nowMs = Date.parse(time));
const queuedTitles = async () =>
  (
    await server.sql("select message ->> 'title' as title from queued_notifications order by created_at, key")
  ).map(({ title }) => title);

async function titlesAfterJobAt(time) {
  if (time) setClock(time);
  await server.runJob('alerts');
  return queuedTitles();
}

test('a budget warns once and goes over once, whatever is edited in between', async () => {
  const expense = newExpense({ amount: '8500' });
  await user.push(newBudget(), expense);
  await server.runJob('alerts');
  await user.push({ ...expense, op: 'delete' });
  await server.runJob('alerts');
  await user.push(newExpense({ amount: '9000' }));
  await server.runJob('alerts');
  await user.push(newExpense({ amount: '1500' }));
  expect(await titlesAfterJobAt(`${TODAY}T03:01Z`)).toEqual([
    'Groceries budget at 85%',
    'Groceries budget is over',
  ]);
});

test('a jump past both levels sends only "over" and logs both', async () => {
  await user.push(newBudget(), newExpense({ amount: '12000' }));
  expect(await titlesAfterJobAt()).toEqual(['Groceries budget is over']);
  expect(await server.sql('select month, level from budget_alert_logs order by level')).toEqual([
    { month: '2027-03', level: 'threshold' },
    { month: '2027-03', level: 'over' },
  ]);
});

test('only the current month alerts, but its overspending rolls over', async () => {
  await user.push(newBudget({}, '2027-02-01'), newExpense({ amount: '15000', date: '2027-02-28' }));
  expect(await titlesAfterJobAt()).toEqual([]);
  await user.push(
    { ...newBudget(), op: 'patch', fields: { rolloverFrom: '2027-02' } },
    newExpense({ amount: '4000' }),
  );
  expect(await titlesAfterJobAt()).toEqual(['Groceries budget at 80%']);
});

test('a row from before a move counts toward a budget in the new currency', async () => {
  await server.sql(
    `insert into rate_snapshots values ('2020-01-01', 'file', '{"JPY":"150","EUR":"0.9"}', 0, 'USD', now())`,
  );
  await user.push(newBudget({ limit: '20', currency: 'EUR' }), newExpense({ amount: '3000' }));
  expect(await titlesAfterJobAt()).toEqual(['Groceries budget at 90%']);
});

test("a bill reminds at 09:00 in its user's zone, ahead of time and on the day", async () => {
  await user.push(newBill());
  expect(await titlesAfterJobAt('2027-03-16T23:59Z')).toEqual([]);
  expect(await titlesAfterJobAt('2027-03-17T00:00Z')).toEqual(['Rent is due in 3 days']);
  expect(await titlesAfterJobAt('2027-03-19T23:59Z')).toHaveLength(1);
  expect(await titlesAfterJobAt('2027-03-20T00:00Z')).toEqual(['Rent is due in 3 days', 'Rent is due today']);
});

test('after a move to another zone, it reminds at 09:00 there', async () => {
  await user.push(newBill());
  await server.runJob('alerts');
  await user.push({ op: 'patch', kind: 'profile', id: user.id, fields: { timeZone: 'America/Mexico_City' } });
  expect(await titlesAfterJobAt('2027-03-17T14:59Z')).toEqual([]);
  expect(await titlesAfterJobAt('2027-03-17T15:00Z')).toHaveLength(1);
});

test('after downtime over both reminders, one is sent', async () => {
  await user.push(newBill());
  await server.runJob('alerts');
  expect(await titlesAfterJobAt('2027-03-21T05:00Z')).toEqual(['Rent is 1 day overdue']);
});

test('runs at once, in two servers where there is a Postgres, send each device one copy', async () => {
  const { settings, nowMs, log } = server.services;
  const other = settings.DATABASE_URL ? await openServer(settings, { nowMs, log }) : server;
  await server.call('POST', '/api/auth/sign-in', { body: user.login });
  await user.push(newBudget(), newExpense({ amount: '8500' }), newBill({ nextDue: TODAY }));
  await Promise.all([server, other, server, other].map((each) => each.runJob('alerts')));
  if (other !== server) await other.close();
  expect(await queuedTitles()).toEqual([
    'Rent is due today',
    'Rent is due today',
    'Groceries budget at 85%',
    'Groceries budget at 85%',
  ]);
  expect(server.logged.join()).not.toContain('failed');
});

test('a kind that is switched off is logged and not sent, and amounts can be hidden', async () => {
  const settings = {
    op: 'patch',
    kind: 'profile',
    id: user.id,
    fields: { wantsBudgetAlerts: false, hidesAlertAmounts: true },
  };
  await user.push(settings, newBudget(), newExpense({ amount: '8500' }), newBill({ nextDue: TODAY }));
  await server.runJob('alerts');
  await user.push({ ...settings, fields: { wantsBudgetAlerts: true } });
  await server.runJob('alerts');
  expect(
    (await server.sql('select message from queued_notifications')).map(({ message }) => message.body),
  ).toEqual(['Due Mar 10']);
});

test('an alert stays queued until its device says that it has it', async () => {
  await user.push(newBill({ nextDue: TODAY }));
  await server.runJob('alerts');
  const exchange = async (knownKeys) =>
    (await server.call('POST', '/api/alerts/exchange', { token: user.accessToken, body: { knownKeys } }))
      .body;
  const { queued, wantsPushToken } = await exchange([]);
  expect([queued.length, wantsPushToken, (await exchange([])).queued]).toEqual([1, false, queued]);
  expect((await exchange([queued[0].message.data.key])).queued).toEqual([]);
});

test.each([
  [
    'a limit of 0',
    () => newBudget(),
    { limits: [{ from: '2027-03', amount: { minor: 0, currency: 'JPY' } }] },
    'above zero',
  ],
  ['a threshold of 120', () => newBudget(), { alertPct: 120 }, '50 to 100'],
  [
    'a second budget for a category',
    () => ({ ...newBudget(), id: crypto.randomUUID() }),
    {},
    'only one budget',
  ],
  ['15 reminder days', () => newBill(), { remindDays: 15 }, '0 to 14'],
])('the server refuses %s', async (_name, make, fields, cause) => {
  const change = make();
  const reply = await user.push({ ...change, fields: { ...change.fields, ...fields } });
  expect([reply.status, reply.body.error.message]).toEqual([422, expect.stringContaining(cause)]);
});
