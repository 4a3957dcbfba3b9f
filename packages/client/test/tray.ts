/** A phone's notification system, which shows whatever it is given, repeats included. */
export function notificationTray(nowMs, { canSchedule = true } = {}) {
  const scheduled = new Map();
  const tray = {
    shown: [],
    token: null,
    scheduledTimes: () =>
      [...scheduled.values()].map(({ atMs }) => new Date(atMs).toISOString().slice(0, 16)).sort(),
    fireDue() {
      for (const [key, { title, atMs }] of scheduled) {
        if (atMs <= nowMs() && scheduled.delete(key)) tray.shown.push(title);
      }
    },
    notifier: {
      canSchedule,
      show: async ({ title }) => void tray.shown.push(title),
      schedule: async ({ title, data }, atMs) => void scheduled.set(data.key, { title, atMs }),
      cancel: async (key) => void scheduled.delete(key),
      clear: async () => scheduled.clear(),
      pushToken: async () => tray.token,
    },
  };
  return tray;
}
