/** Resolves on Ctrl-C or a request to end. Later signals are ignored, so that the stop can finish. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
