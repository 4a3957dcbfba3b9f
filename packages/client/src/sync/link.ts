import { keepAlerts, type AlertKeeper } from '../alerts/alert-keeper';
import type { Account } from '../client-api';
import { ClientError } from '../client-error';
import type { Device } from '../ports';
import { openSession, type Session } from '../remote/session';
import type { Store } from '../store/store';

/** One sign-in's use of the device. Once it is cut, a sync that is still under way can write nothing. */
export interface Link {
  device: Device;
  account: Account;
  store: Store;
  session: Session;
  alerts: AlertKeeper;
  isCut(): boolean;
  cut(): void;
}

export function openLink(device: Device, store: Store, account: Account): Link {
  let isCut = false;
  function checkLive(): void {
    if (isCut) throw new ClientError('session_expired', 'You have signed out.');
  }
  const link: Omit<Link, 'alerts'> = {
    device,
    account,
    store: {
      ...store,
      read: (work) =>
        store.read((reader) => {
          checkLive();
          return work(reader);
        }),
      write: (work) =>
        store.write((writer) => {
          checkLive();
          return work(writer);
        }),
    },
    session: openSession(device, account, checkLive),
    isCut: () => isCut,
    cut: () => (isCut = true),
  };
  return { ...link, alerts: keepAlerts(link) };
}
