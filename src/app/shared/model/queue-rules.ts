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
