import { SourcesById } from '../engine-api';

/** What every step of an export needs. */
export interface Job {
  readonly sources: SourcesById;
  /** How much of the step's output is done. Repeating a time tells the watchdog that work goes on. */
  readonly onTime: (us: number) => void;
}
