import type { App } from './app';

/** Sets the browser's clock to a time in Tokyo. It runs on from there. */
export function setClock({ page }: App, day: string, time: string): Promise<void> {
  return page.clock.install({ time: `${day}T${time}:00+09:00` });
}

/** Allows notifications, and notes each one on its way to the browser, where a repeat would replace the first. */
export async function allowNotifications({ page }: App) {
  const sent: string[] = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('noteNotification', (text) => sent.push(text));
  await page.addInitScript(() => {
    const show = ServiceWorkerRegistration.prototype.showNotification;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await show.call(this, title, options);
      await window.noteNotification(`${title} | ${options.body}`);
    };
  });
  return {
    sent: async () => [...sent],
    /** No test can reach the system's tray, so this hands the worker the event that a tap would. */
    tapLatest: () =>
      page
        .context()
        .serviceWorkers()[0]
        .evaluate(async () => {
          const notification = (await self.registration.getNotifications()).at(-1);
          self.dispatchEvent(
            Object.assign(new Event('notificationclick'), {
              notification,
              waitUntil: (work) => work.catch(() => {}),
            }),
          );
        }),
  };
}
