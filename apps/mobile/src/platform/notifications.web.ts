import type { AlertMessage } from '@expat/core';
import { alertHref } from './alert-link';
import type { NotificationSystem, Permission } from './notifications';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

/** An iPhone's browser has notifications only once the app is on the home screen. */
const isSupported = () => 'Notification' in window && 'serviceWorker' in navigator;
const nothing = () => Promise.resolve();

/** A browser can't schedule, so alerts are shown while the app is open, and when it next opens. */
export const notifications: NotificationSystem = {
  canSchedule: false,
  schedule: nothing,
  cancel: nothing,
  pushToken: () => Promise.resolve(null),

  show({ title, body, data }) {
    if (!isSupported() || Notification.permission !== 'granted') return nothing();
    const options = { body, tag: data.key, icon: '/icon-192.png', data: { data, href: alertHref(data) } };
    // Not awaited, since the worker may still be installing.
    navigator.serviceWorker.ready
      .then((worker) => worker.showNotification(title, options))
      .catch(console.warn);
    return nothing();
  },

  async clear() {
    const worker = isSupported() ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
  },

  permission: () => Promise.resolve(isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),
  askPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  openSettings: undefined,

  listen({ onTap }) {
    const listening = new AbortController();
    const onMessage = ({ data }: MessageEvent<{ tappedAlert?: AlertMessage['data'] }>) =>
      data.tappedAlert && onTap(data.tappedAlert);
    if (isSupported())
      navigator.serviceWorker.addEventListener('message', onMessage, { signal: listening.signal });
    return () => listening.abort();
  },
};
