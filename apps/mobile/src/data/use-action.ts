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

export function useAction(): Action {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, failure: undefined });
  const run = useCallback((work: () => Promise<void>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, failure: undefined });
    void work()
      .then(() => undefined, failureMessage)
      .then((failure) => {
        isRunning.current = false;
        setState({ busy: false, failure });
      });
  }, []);
  return { run, ...state };
}
