export const SECOND_US = 1_000_000;

/** Half-open: the start belongs to the range, the end does not. */
export interface TimeRange {
  readonly startUs: number;
  readonly endUs: number;
}

export const lengthUs = (range: TimeRange): number => range.endUs - range.startUs;
export const toSeconds = (us: number): number => us / SECOND_US;
export const toMicroseconds = (seconds: number): number => Math.round(seconds * SECOND_US);
export const toSamples = (us: number, sampleRate: number): number => Math.round((us * sampleRate) / SECOND_US);

/** The common part, which is empty when the two don't meet. */
export function intersect(a: TimeRange, b: TimeRange): TimeRange {
  const startUs = Math.max(a.startUs, b.startUs);
  return { startUs, endUs: Math.max(startUs, Math.min(a.endUs, b.endUs)) };
}
