/** Under the ten seconds after which Docker kills a process. */
const DRAIN_LIMIT_MS = 9000;

/** Drains once, however many signals come: a terminal and npm both pass on Ctrl-C. */
export function stopOnSignal(close: () => Promise<void>): void {
  let stopping = false;
  const stop = async () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => {
      console.error('Stopped before all the work in hand was finished.');
      process.exit(1);
    }, DRAIN_LIMIT_MS);
    await close();
    process.exit(0);
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}
