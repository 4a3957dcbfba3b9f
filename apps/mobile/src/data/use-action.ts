import { ClientError } from '@expat/client';
import { useCallback, useRef, useState } from 'react';

export function failureMessage(error: unknown): string {
  if (error instanceof ClientError) return error.message;
  console.error(error);
  return 'Something went wrong. Please try again.';
}

export interface Action {
  /** Ignored while an earlier run is under way, so a double tap does the work once. */
  run: (work: () => Promise<void>) => void;
  busy: boolean;
  /** Why the last run failed. */
  failure: string | undefined;
}

/** Work that ends sooner shows no spinner, which would only flicker and delay it. */
const BUSY_AFTER_MS = 150;

export function useAction(): Action {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const run = useCallback((work: () => Promise<void>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    void work()
      .catch((error: unknown) => setFailure(failureMessage(error)))
      .finally(() => {
        clearTimeout(timer);
        isRunning.current = false;
        setBusy(false);
      });
  }, []);
  return { run, busy, failure };
}
