import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  DAY_MS,
  firstPhone,
  NETWORKS,
  newLogin,
  openPhone,
  scratchFolder,
  secondPhone,
  SERVER_URL,
  world,
} from '../test/world';
import { openNodeDatabase } from './node/device';

test('a 401 refreshes the session, even if the first refresh loses its reply', async () => {
  const phone = await firstPhone();
  world.server.clock.nowMs += DAY_MS;
  await phone.add({});
  phone.network = NETWORKS.losingRepliesTo('/refresh');
  await phone.sync();
  phone.network = NETWORKS.working;
  await phone.sync();
  expect(phone.state()).toMatchObject({ pendingCount: 0, blocked: null, online: true });
});

test('an expired sign-in keeps the data, for the same user only', async () => {
  const phone = await firstPhone();
  await phone.add({});
  world.server.clock.nowMs += 200 * DAY_MS;
  await phone.sync();
  expect(phone.state()).toMatchObject({ blocked: 'signed-out', pendingCount: 1 });

  await expect(phone.signIn(SERVER_URL, { type: 'sign-up', ...newLogin() })).rejects.toMatchObject({
    code: 'other_account',
  });
  await phone.signIn(SERVER_URL, { type: 'sign-in', ...phone.login });
  await phone.sync();
  expect(phone.state()).toMatchObject({ blocked: null, pendingCount: 0 });
  expect(await phone.spent()).toEqual([3000, 2000]);
});

test("with no server, signing in says the spec's words", async () => {
  const phone = await openPhone();
  phone.network = NETWORKS.down;
  await expect(phone.signIn(SERVER_URL, { type: 'sign-in', ...newLogin() })).rejects.toThrow(
    "Can't sign in, retry",
  );
});

test("signing out, even offline, leaves nothing of the user in the device's file or its secrets", async () => {
  const path = join(scratchFolder(), 'phone.db');
  const phone = await firstPhone({ database: openNodeDatabase(path) });
  const onDisk = () => [path, `${path}-wal`].map((file) => readFileSync(file, 'latin1')).join();
  await phone.add({ merchant: 'Private Clinic' });
  expect(onDisk()).toContain('Private Clinic');
  phone.network = NETWORKS.down;
  await phone.signOut();
  expect(onDisk()).not.toMatch(new RegExp(`private clinic|${phone.login.email}`, 'i'));
  expect([phone.state().account, await phone.device.secrets.read()]).toEqual([null, null]);
});

test('a pull that is under way at sign-out writes nothing afterwards', async () => {
  const phone = await openPhone();
  await phone.signIn(SERVER_URL, { type: 'sign-in', ...(await firstPhone()).login });
  phone.network = async (request, deliver) => {
    const response = await deliver();
    if (request.url.includes('/pull')) await phone.signOut();
    return response;
  };
  await phone.sync();
  expect([await phone.queries.profile(), phone.state().blocked]).toEqual([null, null]);
});

test('deleting the account wipes this device though the reply is lost, and the others when they next call', async () => {
  const phone = await firstPhone();
  const second = await secondPhone(phone);
  await second.add({});
  phone.network = NETWORKS.losingRepliesTo('/account');
  await expect(phone.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
  phone.network = NETWORKS.working;
  await phone.deleteAccount();
  await second.sync();
  for (const each of [phone, second])
    expect([each.state().account, await each.queries.dateSpan(), await each.queries.profile()]).toEqual([
      null,
      null,
      null,
    ]);
});

test('a database from a newer app is refused', async () => {
  const database = openNodeDatabase();
  await database.exec('pragma user_version = 999');
  await expect(openPhone({ database })).rejects.toThrow('newer version of the app');
});

test('a full disk fails the save with a clear message, and loses nothing', async () => {
  const phone = await firstPhone();
  await phone.add({});
  const changes = [];
  for (let count = 0; count < 200; count++) changes.push(...(await phone.changesFor({})));
  await phone.device.database.exec('pragma max_page_count = 1');
  await expect(phone.commit(changes)).rejects.toThrow('free space');
  expect([await phone.spent(), phone.state().pendingCount]).toEqual([[3000, 2000], 1]);
});
