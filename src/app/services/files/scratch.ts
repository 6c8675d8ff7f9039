import pRetry from 'p-retry';
import { ifUnused } from './locks';
import { namesIn, removeAt } from './opfs';

const ROOT = 'scratch';

/** The OPFS folder for a job's temporary files. */
export const scratchFolder = (jobId: string): string => `${ROOT}/${jobId}`;

/** A stopped worker takes a moment to let go of its files. */
export const removeWhenFree = (path: string): Promise<void> =>
  pRetry(() => removeAt(path), { retries: 100, factor: 1, minTimeout: 40 });

export const clearScratch = (jobId: string): Promise<void> => removeWhenFree(scratchFolder(jobId));

/** Removes what jobs that no longer run have left behind. */
export async function sweepScratch(): Promise<void> {
  await Promise.all((await namesIn(ROOT)).map((id) => ifUnused(id, () => clearScratch(id))));
}
