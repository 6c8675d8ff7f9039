import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startWatchdog } from './watchdog';

const onStall = vi.fn();
beforeEach(() => {
  vi.useFakeTimers();
  onStall.mockClear();
});
afterEach(() => vi.useRealTimers());

test('barks once, a minute after it was last fed', () => {
  const watchdog = startWatchdog(onStall);
  vi.advanceTimersByTime(59_000);
  watchdog.feed();
  vi.advanceTimersByTime(59_000);
  expect(onStall).not.toHaveBeenCalled();
  vi.advanceTimersByTime(200_000);
  expect(onStall).toHaveBeenCalledOnce();
});

test('takes an hour of sleep for no stall', () => {
  startWatchdog(onStall);
  vi.setSystemTime(Date.now() + 3_600_000);
  vi.advanceTimersByTime(1000);
  expect(onStall).not.toHaveBeenCalled();
});

test('is silent once stopped', () => {
  startWatchdog(onStall).stop();
  vi.advanceTimersByTime(200_000);
  expect(onStall).not.toHaveBeenCalled();
});
