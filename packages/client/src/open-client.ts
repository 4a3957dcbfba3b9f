import { AuthMethodsReplySchema, todayIn } from '@expat/core';
import { keepAccount } from './account';
import type { Client } from './client-api';
import { holdState } from './client-state';
import type { Device } from './ports';
import { queriesOver } from './queries/queries';
import { request } from './remote/request';
import { openStore, type Writer } from './store/store';
import { commitChanges } from './sync/commit';
import { bundleLoader, fetchRates } from './sync/rates';
import { discard, resend } from './sync/refusals';
import { syncRound } from './sync/round';
import { schedule } from './sync/schedule';

/** Opens the device's database. It waits for nothing else: no network, no secrets and no rates. */
export async function openClient(device: Device): Promise<Client> {
  const state = holdState();
  const store = await openStore(device.database, state.setMeta);
  const account = keepAccount(device, store, state);
  const ratesLoaded = bundleLoader(device, store);
  const today = () => todayIn(device.timeZone(), device.nowMs());
  const syncing = schedule(syncRound({ account, state, today, ratesLoaded }));

  async function writeAndSync(work: (writer: Writer) => Promise<void>): Promise<void> {
    await ratesLoaded();
    await store.write(work);
    syncing.nudge();
  }

  return {
    state: state.current,
    subscribe: state.subscribe,
    queries: queriesOver(store, ratesLoaded),
    today,

    commit: (changes) => writeAndSync((writer) => commitChanges(writer, changes, today(), device.newId)),
    resendRefused: (record) => writeAndSync((writer) => resend(writer, record, device.newId)),
    discardRefused: (record) => writeAndSync((writer) => discard(writer, record)),
    declineRepricing: () =>
      store.write((writer) => {
        writer.meta.isRepricingDeclined = true;
        writer.topics.add('rates');
        return Promise.resolve();
      }),

    sync: syncing.runNow,
    refreshRates: () => ratesLoaded().then(() => fetchRates(account.requireLink(), today())),
    startSyncing() {
      // Gets the rates in while the user signs in. If it fails, whatever needs them tries again and says so.
      ratesLoaded().catch(() => undefined);
      return syncing.start();
    },
    networkChanged(isConnected) {
      if (isConnected) syncing.nudge();
      else state.setConnection({ online: false });
    },

    authMethods: (serverUrl) =>
      request(device, serverUrl, { path: '/api/auth/methods', reply: AuthMethodsReplySchema }),
    async signIn(serverUrl, method) {
      await account.signIn(serverUrl, method);
      syncing.nudge(0);
    },
    signOut: account.signOut,
    deleteAccount: account.deleteAccount,
  };
}
