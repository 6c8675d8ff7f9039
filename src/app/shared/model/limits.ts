import { SECOND_US } from '../time/time-range';

export const LIMITS = {
  sidePx: 8192,
  durationUs: 24 * 3600 * SECOND_US,
} as const;
