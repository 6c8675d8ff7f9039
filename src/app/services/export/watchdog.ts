const TICK_MS = 1000;
const SILENT_TICKS = 60;

/** Calls `onStall` after a minute without `feed`. It counts ticks, not time, so a sleeping app is not a stalled one. */
export function startWatchdog(onStall: () => void): { feed: () => void; stop: () => void } {
  let silentTicks = 0;
  const timer = setInterval(() => {
    if (++silentTicks === SILENT_TICKS) onStall();
  }, TICK_MS);
  return { feed: () => (silentTicks = 0), stop: () => clearInterval(timer) };
}
