import { expect, test } from 'vitest';
import { canRetry, mayCopy, replacedJobs } from './queue-rules';

const NOW = Date.parse('2026-03-20T00:00:00Z');
const job = (id, status, more) => ({ id, status, inBatch: false, finishedAt: '2026-03-19T00:00:00Z', ...more });
const failed = (id, code, more) => job(id, 'failed', { failure: { code }, ...more });
const replaced = (jobs, byBatch) => replacedJobs(jobs, byBatch, NOW).map(({ id }) => id);

test('only what may go better another time can be retried', () => {
  expect([job('a', 'cancelled'), failed('b', 'interrupted'), failed('c', 'no-space')].every(canRetry)).toBe(true);
  expect([job('a', 'succeeded'), job('b', 'queued'), failed('c', 'no-audio')].some(canRetry)).toBe(false);
});

test('new work replaces ended jobs, but for a recent failure that can be retried', () => {
  const jobs = [
    job('done', 'succeeded'),
    job('cancelled', 'cancelled'),
    job('running', 'running'),
    failed('recent', 'interrupted'),
    failed('old', 'interrupted', { finishedAt: '2026-03-01T00:00:00Z' }),
  ];
  expect(replaced(jobs, false)).toEqual(['done', 'cancelled', 'old']);
});

test('a batch is replaced only by the next batch, once it is over', () => {
  const batch = [job('done', 'succeeded', { inBatch: true }), failed('bad', 'unreadable', { inBatch: true })];
  expect(replaced(batch, false)).toEqual([]);
  expect(replaced(batch, true)).toEqual(['done', 'bad']);
  expect(replaced([...batch, job('waiting', 'queued', { inBatch: true })], true)).toEqual([]);
});

test('a copy gives way to a job, unless the job is long or a waiting one needs it', () => {
  const running = (progress) => ({ status: 'running', progress, startedAt: new Date(0).toISOString() });
  const may = (jobs, nowMs) => mayCopy(jobs, () => true, 600e6, nowMs);
  expect(may([], 0)).toBe(true);
  expect(may([running(0.001)], 1000)).toBe(false);
  expect(may([running(0.5)], 10_000)).toBe(false);
  expect(may([running(0.05)], 10_000)).toBe(true);
  expect(may([running(0.5), { status: 'queued' }], 1000)).toBe(true);
});
