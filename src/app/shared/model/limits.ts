import { LONGEST_GIF_US } from '../formats/gif';
import { SECOND_US } from '../time/time-range';

export const LIMITS = {
  mergeClips: 20,
  batchFiles: 200,
  gifUs: LONGEST_GIF_US,
  sidePx: 8192,
  durationUs: 24 * 3600 * SECOND_US,
} as const;

/** How many times its size a new file must find free. */
export const SPACE_MARGIN = 1.5;
