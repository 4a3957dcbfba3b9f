import { useEffect } from 'react';

export function useBrowserLeaveGuard(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive) return;
    const guarding = new AbortController();
    const { signal } = guarding;
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

    // The router follows the browser's history without asking the screen, so the step itself has to be stopped.
    const stopBack = (event: NavigateEvent) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    };
    if ('navigation' in window) navigation.addEventListener('navigate', stopBack, { signal });
    return () => guarding.abort();
  }, [isActive, onBack]);
}
