/** Long enough for the first screen to be drawn before the whole app is fetched into the cache. */
const DELAY_MS = 500;

/** Lets the app open with no server, and asks the browser not to clear its data when space runs low. */
export function registerOfflineShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    Promise.all([navigator.serviceWorker.register('/sw.js'), navigator.storage.persist()]).catch(
      console.warn,
    );
  }, DELAY_MS);
}
