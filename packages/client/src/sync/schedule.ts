const POLL_MS = 15_000;
/** Lets the screen read and draw a save before the sync of it competes for the database. */
const NUDGE_MS = 150;
const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 60_000;

function delayAfter(failures: number): number {
  if (failures === 0) return POLL_MS;
  // Jitter keeps the devices of a server that comes back from all calling at once.
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), MAX_RETRY_MS) * (0.75 + Math.random() / 4);
}

export interface Schedule {
  /** Resolves after a whole round that began no earlier than this call. */
  runNow: () => Promise<void>;
  /** Runs a round soon, if the schedule is started. */
  nudge(delayMs?: number): void;
  start(): () => void;
}

/** Runs rounds one at a time: on demand, now and then, and with backoff after a failure. A round never throws. */
export function schedule(round: () => Promise<boolean>): Schedule {
  let isStarted = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = Promise.resolve();
  let isWaiting = false;

  function runAfter(delayMs: number): void {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(() => void runNow(), delayMs);
  }

  function runNow(): Promise<void> {
    if (isWaiting) return latest;
    isWaiting = true;
    latest = latest.then(async () => {
      isWaiting = false;
      clearTimeout(timer);
      timer = undefined;
      failures = (await round()) ? 0 : failures + 1;
      // A nudge during the round has set its own timer, which must stand.
      if (timer === undefined) runAfter(delayAfter(failures));
    });
    return latest;
  }

  return {
    runNow,
    nudge: (delayMs = NUDGE_MS) => runAfter(delayMs),
    start() {
      isStarted = true;
      runAfter(0);
      return () => {
        isStarted = false;
        clearTimeout(timer);
      };
    },
  };
}
