import { clamp } from '../model/clamp';
import { lengthUs, TimeRange } from './time-range';

export type Handle = 'startUs' | 'endUs';

export interface TrimRules {
  readonly bounds: TimeRange;
  readonly shortestUs: number;
  /** With a longest length, the start handle takes the end along instead of stopping at it. */
  readonly longestUs?: number;
  readonly snap?: (us: number) => number;
}

/** The range after one handle is moved as near to `us` as the rules allow. */
export function moveHandle(range: TimeRange, handle: Handle, us: number, rules: TrimRules): TimeRange {
  const { bounds, longestUs, snap = Math.round } = rules;
  const shortestUs = Math.min(rules.shortestUs, lengthUs(bounds));
  // The clip's own ends always count as places to snap to.
  const place = (time: number, min: number, max: number) => {
    const wanted = clamp(time, min, max);
    return wanted <= bounds.startUs || wanted >= bounds.endUs
      ? Math.round(wanted)
      : clamp(snap(wanted), bounds.startUs, bounds.endUs);
  };
  const latestEnd = (startUs: number) => Math.min(bounds.endUs, startUs + (longestUs ?? Infinity));

  if (handle === 'endUs') return { ...range, endUs: place(us, range.startUs + shortestUs, latestEnd(range.startUs)) };
  if (longestUs === undefined) return { ...range, startUs: place(us, bounds.startUs, range.endUs - shortestUs) };
  const startUs = place(us, bounds.startUs, bounds.endUs - shortestUs);
  const endUs = startUs + shortestUs > range.endUs ? startUs + lengthUs(range) : range.endUs;
  return { startUs, endUs: place(endUs, startUs + shortestUs, latestEnd(startUs)) };
}

/** Null for a range that keeps everything. */
export const asTrim = (range: TimeRange, whole: TimeRange): TimeRange | null =>
  range.startUs > whole.startUs || range.endUs < whole.endUs ? range : null;
