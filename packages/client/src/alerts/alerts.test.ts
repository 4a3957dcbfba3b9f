import {
  billChanges,
  deleteChange,
  draftOfBill,
  newPayment,
  nextDueDate,
  paymentDraft,
  planRelocation,
  transactionChanges,
} from '@expat/core';
import { expect, onTestFinished, test } from 'vitest';
import { mockExpoPush, PUSH_TOKEN } from '../../../../apps/server/test/expo-push-mock';
import { newBill, newBudget } from '../../../../apps/server/test/planning';
import {
  firstPhone,
  NETWORKS,
  openPhone,
  publishRates,
  secondPhone,
  syncInTurn,
  world,
} from '../../test/world';

const WARNING = 'Groceries budget at 85%';

/** Moves the clock, lets each phone's system show what it had scheduled, and runs the job and the apps. */
async function everyoneAt(time, ...phones) {
  if (time) world.server.clock.nowMs = Date.parse(time);
  for (const phone of phones) phone.tray.fireDue();
  await syncInTurn(...phones);
  await world.server.runJob('alerts');
  world.server.clock.nowMs += 6 * 60_000;
  await syncInTurn(...phones);
}

async function phoneWith(...changes) {
  const phone = await firstPhone();
  await phone.commit(changes);
  await phone.sync();
  return phone;
}

const onlyBill = async (phone) => (await phone.queries.bills())[0];

async function payNext(phone) {
  const view = await onlyBill(phone);
  const context = { book: await phone.queries.rateBook(), localCurrency: 'JPY', today: phone.today() };
  await phone.commit(
    transactionChanges(
      paymentDraft(view.bill, phone.today()),
      context,
      newPayment(view.bill.id, nextDueDate(view), 1, 0),
    ).value,
  );
}

test('a warning is shown once, through edits down and up again', async () => {
  const phone = await phoneWith(newBudget());
  const id = await phone.add({ amount: '8500' });
  for (const amount of ['8500', '100', '9900', '10500', '100', '20000']) {
    await phone.edit(id, { amount });
    await everyoneAt(null, phone);
  }
  expect(phone.tray.shown).toEqual([WARNING, 'Groceries budget is over']);
});

test('a warning shows at once offline, and not again after lost replies, the job and a restart', async () => {
  const phone = await phoneWith(newBudget());
  phone.network = NETWORKS.down;
  await phone.add({ amount: '8500' });
  await phone.checkAlerts();
  expect(phone.tray.shown).toEqual([WARNING]);
  for (const path of ['/exchange', '/push', '/pull', '/nothing']) {
    phone.network = NETWORKS.losingRepliesTo(path);
    await everyoneAt(null, phone);
  }
  const { database, secrets, notifier } = phone.device;
  await everyoneAt(null, await openPhone({ database, secrets, notifier }));
  expect(phone.tray.shown).toEqual([WARNING]);
  expect((await phone.queries.recentAlerts()).map(({ title }) => title)).toEqual([WARNING]);
});

test('two devices each show it once, and a new device is not told old news', async () => {
  const a = await phoneWith(newBudget());
  const b = await secondPhone(a);
  await a.add({ amount: '4000' });
  await b.add({ amount: '4500' });
  await everyoneAt(null, a, b);
  const late = await secondPhone(a);
  await everyoneAt(null, a, b, late);
  expect([a, b, late].map(({ tray }) => tray.shown)).toEqual([[WARNING], [WARNING], []]);
});

test("a device that never saw the budget high gets the warning from the server's queue", async () => {
  const a = await phoneWith(newBudget());
  const b = await secondPhone(a);
  const id = await a.add({ amount: '8500' });
  await everyoneAt(null, a);
  await a.edit(id, { amount: '1' });
  await everyoneAt(null, a, b);
  expect(b.tray.shown).toEqual([WARNING]);
});

test('with remote push on, it reaches only the closed app, which does not show it again when opened', async () => {
  const expo = await mockExpoPush();
  const { settings } = world.server.services;
  Object.assign(settings, { PUSH_SERVICE: 'expo', EXPO_PUSH_URL: expo.url });
  onTestFinished(() => void expo.close((settings.PUSH_SERVICE = 'local')));
  const open = await phoneWith(newBudget());
  const closed = await secondPhone(open);
  [open.tray.token, closed.tray.token] = ['ExponentPushToken[open]', PUSH_TOKEN];
  await syncInTurn(open, closed);

  await open.add({ amount: '8500' });
  await everyoneAt(null, open);
  await closed.sync();
  expect([open.tray.shown, closed.tray.shown, expo.sent.map(({ to }) => to)]).toEqual([
    [WARNING],
    [],
    [PUSH_TOKEN],
  ]);
  expect(await closed.queries.recentAlerts()).toMatchObject([{ title: WARNING }]);
  expect(await open.acceptPush(expo.sent[0])).toBe(false);
});

test('reminders are scheduled ahead for a closed app, and nothing repeats them', async () => {
  const phone = await phoneWith(newBill());
  expect(phone.tray.scheduledTimes().slice(0, 3)).toEqual([
    '2027-03-17T00:00',
    '2027-03-20T00:00',
    '2027-04-17T00:00',
  ]);
  await everyoneAt('2027-03-17T00:00Z', phone);
  await everyoneAt('2027-03-20T01:00Z', phone);
  expect(phone.tray.shown).toEqual(['Rent is due in 3 days', 'Rent is due today']);
});

test('no more are scheduled than iOS keeps, the soonest first', async () => {
  const phone = await phoneWith(...Array.from({ length: 20 }, () => newBill()));
  expect([phone.tray.scheduledTimes().length, phone.tray.scheduledTimes().at(-1)]).toEqual([
    60,
    '2027-04-17T00:00',
  ]);
});

test('a clock that is set forward and back again repeats no reminder', async () => {
  const phone = await phoneWith(newBill());
  for (const days of [7, 0, 7, 0]) {
    phone.clockErrorMs = days * 86_400_000;
    await everyoneAt(null, phone);
  }
  await everyoneAt('2027-03-17T01:00Z', phone);
  expect(phone.tray.shown).toEqual(['Rent is due in 3 days']);
});

test('after a flight, reminders come at 09:00 there, and one that came before it does not come again', async () => {
  const phone = await phoneWith(newBill());
  await everyoneAt('2027-03-17T01:00Z', phone);
  phone.zone = 'America/Mexico_City';
  await everyoneAt('2027-03-17T12:00Z', phone);
  await everyoneAt('2027-03-17T16:00Z', phone);
  expect([phone.tray.shown.length, phone.tray.scheduledTimes()[0]]).toEqual([1, '2027-03-20T15:00']);
});

test('a flight east, past 09:00, brings the reminder now and cancels the scheduled one', async () => {
  const phone = await phoneWith(newBill());
  phone.zone = 'America/Mexico_City';
  await everyoneAt(null, phone);
  phone.zone = 'Europe/Lisbon';
  await everyoneAt('2027-03-17T10:00Z', phone);
  await everyoneAt('2027-03-17T16:00Z', phone);
  expect(phone.tray.shown).toEqual(['Rent is due in 3 days']);
});

test('paying, editing or deleting a bill cancels its reminders, on the other device too', async () => {
  const a = await phoneWith(newBill());
  const b = await secondPhone(a);
  const firstTimes = async () => {
    await syncInTurn(a, b);
    return [a, b].map(({ tray }) => tray.scheduledTimes()[0]);
  };
  await payNext(a);
  expect(await firstTimes()).toEqual(['2027-04-17T00:00', '2027-04-17T00:00']);
  const view = await onlyBill(a);
  await a.commit(billChanges({ ...draftOfBill(view), nextDue: '2027-04-25' }, view, {}).value);
  expect(await firstTimes()).toEqual(['2027-04-22T00:00', '2027-04-22T00:00']);
  await a.commit([deleteChange('bill', view.bill)]);
  expect(await firstTimes()).toEqual([undefined, undefined]);
});

test('a reminder that the server queued is dropped by a browser that has paid the bill meanwhile', async () => {
  const browser = await firstPhone({}, { canSchedule: false });
  await browser.commit([newBill()]);
  await browser.sync();
  await payNext(browser);
  await everyoneAt('2027-03-17T01:00Z');
  await everyoneAt(null, browser);
  expect(browser.tray.shown).toEqual([]);
});

test('signing out cancels everything', async () => {
  const phone = await phoneWith(newBill());
  await phone.signOut();
  expect(phone.tray.scheduledTimes()).toEqual([]);
});

test('a bill due on 20 June and paid on the 16th on two phones is one expense, and next due on 20 July', async () => {
  world.server.clock.nowMs = Date.parse('2027-06-16T03:00Z');
  const a = await phoneWith(newBill({ nextDue: '2027-06-20' }));
  const b = await secondPhone(a);
  await payNext(a);
  await payNext(b);
  await syncInTurn(a, b, a);
  for (const phone of [a, b])
    expect([await phone.spent(), nextDueDate(await onlyBill(phone))]).toEqual([
      [150_000, 100_000],
      '2027-07-20',
    ]);
});

test("¥12,000 at 150 stays $80.00 in its budget, and 23:50 on 31 May is in May's", async () => {
  world.server.clock.nowMs = Date.parse('2027-05-31T23:50+09:00');
  const phone = await phoneWith(newBudget({ limit: '20000' }));
  const id = await phone.add({ amount: '12000' });
  await publishRates('2027-05-31', { JPY: 160, EUR: 0.8 });
  await everyoneAt('2027-06-01T00:10+09:00', phone);
  await phone.edit(id, { note: 'Party' });
  const context = {
    profile: await phone.queries.profile(),
    budgets: await phone.queries.budgetRecords(),
    book: await phone.queries.rateBook(),
    today: phone.today(),
  };
  await phone.commit(planRelocation({ countryCode: 'PT', localCurrency: 'EUR' }, context).value.changes);

  const [[may], [june]] = [await phone.queries.budgets('2027-05'), await phone.queries.budgets('2027-06')];
  expect(may.spent).toEqual({
    local: { minor: 12000, currency: 'JPY' },
    usd: { minor: 8000, currency: 'USD' },
  });
  expect(june.remaining.local).toEqual({ minor: 10000, currency: 'EUR' });
});
