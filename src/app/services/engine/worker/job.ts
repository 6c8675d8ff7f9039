import { SourcesById } from '../engine-api';

/** What every step of an export needs. */
export interface Job {
  readonly sources: SourcesById;
  /** Temporary files get this path, with an ending of their own. */
  readonly scratchPath: string;
  /** How much of the step's output is done. */
  readonly onTime: (us: number) => void;
  /** Tells the watchdog that work goes on, though it has nothing to show yet. */
  readonly stillWorking: () => void;
}

/** For work done in parts at once: gives each part its own `onTime`, and reports their weighted sum. */
export function sharedProgress(onTime: Job['onTime']): (weight?: number) => Job['onTime'] {
  let totalUs = 0;
  return (weight = 1) => {
    let partUs = 0;
    return (us) => {
      totalUs += (us - partUs) * weight;
      partUs = us;
      onTime(totalUs);
    };
  };
}

/** `sharedProgress`, as a job for each part. */
export function partsOf(job: Job): (weight?: number) => Job {
  const newPart = sharedProgress(job.onTime);
  return (weight) => ({ ...job, onTime: newPart(weight) });
}
