import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { mockExpoPush, PUSH_TOKEN, pushError } from '../../test/expo-push-mock';
import { newBudget } from '../../test/planning';
import { newExpense, openTestServer, TODAY } from '../../test/test-server';

const BUDGET = newBudget();
const KEY = `budget/${BUDGET.id}/2027-03/threshold`;
let server, expo, user;

beforeAll(async () => {
  expo = await mockExpoPush();
  server = await openTestServer({
    PUSH_SERVICE: 'expo',
    EXPO_PUSH_URL: expo.url,
    EXPO_ACCESS_TOKEN: 'secret',
  });
});
afterAll(async () => {
  expo.close();
  await server.close();
});
beforeEach(async () => {
  await server.sql('delete from users');
  server.clock.nowMs = Date.parse(`${TODAY}T03:00Z`);
  server.services.settings.PUSH_SERVICE = 'expo';
  Object.assign(expo, { sent: [], receipts: {}, nextReplies: [] });
  user = await server.newUser();
  await exchange({ knownKeys: [], pushToken: PUSH_TOKEN });
  await user.push(BUDGET, newExpense({ amount: '8500' }));
});

const exchange = (body) => server.call('POST', '/api/alerts/exchange', { token: user.accessToken, body });
const storedToken = async () => (await server.sql('select push_token from sessions'))[0].push_token;
const queue = async () =>
  (await server.sql('select was_pushed from queued_notifications')).map((row) =>
    row.was_pushed ? 'pushed' : 'to collect',
  );

async function runAfter(minutes, job = 'alerts') {
  server.clock.nowMs += minutes * 60_000;
  await server.runJob(job);
}

test('an alert is pushed once, even by two runs at once, and the queue notes that it was', async () => {
  await Promise.all([runAfter(0), runAfter(0)]);
  await runAfter(5);
  expect(expo.sent).toEqual([
    expect.objectContaining({
      to: PUSH_TOKEN,
      title: 'Groceries budget at 85%',
      body: '¥1,500 left this month',
      data: { key: KEY, budgetId: BUDGET.id },
    }),
  ]);
  expect([expo.authorization, await queue()]).toEqual(['Bearer secret', ['pushed']]);
});

test('nothing goes to Expo unless the operator turns it on', async () => {
  server.services.settings.PUSH_SERVICE = 'local';
  await runAfter(0);
  expect([expo.sent, await queue()]).toEqual([[], ['to collect']]);
});

test('a key that the device has shown or scheduled is not pushed', async () => {
  await exchange({ knownKeys: [KEY] });
  await runAfter(0);
  expect([expo.sent, await queue(), await storedToken()]).toEqual([[], [], PUSH_TOKEN]);
});

test.each([429, 503, 'hang up', pushError('MessageRateExceeded')])(
  'after %j the push is tried again later',
  async (failure) => {
    expo.nextReplies.push(failure);
    await runAfter(0);
    await runAfter(0.25);
    expect(expo.sent).toEqual([]);
    await runAfter(1);
    expect(expo.sent).toHaveLength(1);
  },
);

test.each([[[400]], [[pushError('InvalidCredentials')]], [Array(6).fill(503)]])(
  'after %j the alert falls back on the local queue',
  async (failures) => {
    expo.nextReplies.push(...failures);
    for (let run = 0; run < 8; run++) await runAfter(20);
    expect([expo.sent, await queue(), await storedToken()]).toEqual([[], ['to collect'], PUSH_TOKEN]);
  },
);

test('a token that its ticket calls invalid is cleared', async () => {
  expo.nextReplies.push(pushError('DeviceNotRegistered'));
  await runAfter(0);
  expect([await storedToken(), await queue()]).toEqual([null, ['to collect']]);
});

test('a token that its receipt calls invalid is cleared, once the receipt is there', async () => {
  await runAfter(0);
  await runAfter(16, 'pushReceipts');
  expect(await storedToken()).toBe(PUSH_TOKEN);
  expo.receipts['ticket-1'] = pushError('DeviceNotRegistered');
  await runAfter(5, 'pushReceipts');
  expect([await storedToken(), await server.sql('select * from push_tickets')]).toEqual([null, []]);
});
