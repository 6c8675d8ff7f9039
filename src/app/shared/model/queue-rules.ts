import { Failure } from './failure';
import { ExportJob, isPending } from './records';

/** Failures that lie in the file or the choices, and so would only happen again. */
const LASTING: readonly Failure['code'][] = [
  'unreadable',
  'limit',
  'no-audio',
  'no-picture',
  'no-decoder',
  'empty-range',
];
const RETRY_KEPT_MS = 7 * 24 * 3600 * 1000;

export const inQueueOrder = (jobs: readonly ExportJob[]): ExportJob[] =>
  jobs.toSorted((a, b) => a.queuedAt.localeCompare(b.queuedAt));

export const canRetry = ({ status, failure }: ExportJob): boolean =>
  status === 'cancelled' || (status === 'failed' && !LASTING.some((code) => code === failure?.code));

/**
 * The ended jobs that new work takes the place of. A batch stays until the next one, so that it can still be saved
 * as a whole, and a failure that a retry may mend stays for a week.
 */
export function replacedJobs(jobs: readonly ExportJob[], byBatch: boolean, nowMs: number): ExportJob[] {
  const batchIsOver = byBatch && !jobs.some((job) => job.inBatch && isPending(job));
  const awaitsRetry = (job: ExportJob) =>
    job.status === 'failed' && canRetry(job) && nowMs - Date.parse(job.finishedAt ?? job.queuedAt) < RETRY_KEPT_MS;
  return jobs.filter((job) => !isPending(job) && !awaitsRetry(job) && (!job.inBatch || batchIsOver));
}

/** A slow phone's. */
const COPIED_BYTES_PER_MS = 100_000;
/** A job can spare a tenth of its time for a copy. Its first seconds say little of how long it will take. */
const [SPARE_SHARE, FIRST_GUESS_MS] = [0.1, 5000];

/**
 * Whether picked files may be copied now. Copying gives way to a running job, unless a waiting one needs its copy to
 * outlive the app, or the running one is so long that it won't notice, and could then be retried after a kill.
 */
export function mayCopy(
  jobs: readonly ExportJob[],
  lacksCopy: (job: ExportJob) => boolean,
  bytes: number,
  nowMs: number,
): boolean {
  const running = jobs.find((job) => job.status === 'running');
  if (!running || jobs.some((job) => job.status === 'queued' && lacksCopy(job))) return true;
  const elapsedMs = nowMs - Date.parse(running.startedAt ?? running.queuedAt);
  return elapsedMs > FIRST_GUESS_MS && bytes / COPIED_BYTES_PER_MS < (SPARE_SHARE * elapsedMs) / running.progress;
}
