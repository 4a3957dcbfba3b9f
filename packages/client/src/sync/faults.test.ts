import bundle from '@expat/core/rates.json';
import { expect, test } from 'vitest';
import {
  DAY_MS,
  firstPhone,
  NETWORKS,
  newLogin,
  openPhone,
  secondPhone,
  SERVER_URL,
  world,
} from '../../test/world';

/** Runs `meanwhile` once, after the server has handled a request to `path` and before the device hears of it. */
function interrupt(phone, path, meanwhile) {
  phone.network = async (request, deliver) => {
    const response = await deliver();
    if (request.url.includes(path)) {
      phone.network = NETWORKS.working;
      await meanwhile();
    }
    return response;
  };
}

test('an edit made while its row is being pushed is sent too', async () => {
  const phone = await firstPhone();
  const id = await phone.add({});
  interrupt(phone, '/push', () => phone.edit(id, { note: 'Meanwhile' }));
  await phone.sync();
  expect((await (await secondPhone(phone)).row(id)).note).toBe('Meanwhile');
});

test('a fix queued behind a create that will be refused gets the row to the server', async () => {
  const phone = await firstPhone();
  phone.clockErrorMs = 5 * DAY_MS;
  const id = await phone.add({ merchant: 'Too early' });
  phone.clockErrorMs = 0;
  await phone.edit(id, { date: '2027-03-09' });
  await phone.sync();
  expect(phone.state()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
  expect(await (await secondPhone(phone)).row(id)).toMatchObject({
    merchant: 'Too early',
    date: '2027-03-09',
  });
});

test('missing secrets ask for a new sign-in, and keep the data', async () => {
  const before = await firstPhone();
  await before.add({});
  const phone = await openPhone({ database: before.device.database });
  await phone.sync();
  expect(phone.state()).toMatchObject({ blocked: 'signed-out', pendingCount: 1 });
  expect(await phone.spent()).toEqual([3000, 2000]);
});

test('a failed load of the bundled rates is tried again', async () => {
  let loads = 0;
  const phone = await openPhone({
    async loadRateBundle() {
      if (++loads === 1) throw new Error('The chunk did not load');
      return { snapshots: bundle.snapshots.slice(-2) };
    },
  });
  await expect(phone.queries.rateBook()).rejects.toThrow('Rates unavailable');
  expect((await phone.queries.latestSnapshot('JPY', phone.today())).source).toBe('bundle');
});

test('a server that fails to give rates still gets what was saved', async () => {
  const phone = await firstPhone();
  await phone.add({});
  world.server.clock.nowMs += DAY_MS;
  phone.network = async (request, deliver) =>
    request.url.includes('/rates')
      ? Response.json({ error: { code: 'internal', message: 'Rates are down.' } }, { status: 500 })
      : deliver();
  await phone.sync();
  expect(phone.state()).toMatchObject({ pendingCount: 0, failure: 'Rates are down.' });
  expect(await (await secondPhone(phone)).spent()).toEqual([3000, 2000]);
});

test('a slow reply to deleting one account never wipes the next', async () => {
  const phone = await firstPhone();
  const next = newLogin();
  interrupt(phone, '/account', async () => {
    await phone.signOut();
    await phone.signIn(SERVER_URL, { type: 'sign-up', ...next });
  });
  await phone.deleteAccount();
  expect(phone.state().account?.email).toBe(next.email);
});

test('a deletion whose reply was lost wipes the device with no second try', async () => {
  const phone = await firstPhone();
  await phone.add({});
  phone.network = NETWORKS.losingRepliesTo('/account');
  await expect(phone.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
  await phone.sync();
  expect([phone.state().account, await phone.queries.dateSpan()]).toEqual([null, null]);
});
