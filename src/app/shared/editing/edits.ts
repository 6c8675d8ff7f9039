import { editOrientation } from '../geometry/geometry';
import { invert, toRotation } from '../geometry/orientation';
import { orientRect, Rect, WHOLE } from '../geometry/rect';
import { clamp } from '../model/clamp';
import { Edits } from '../model/composition';

export const SPEEDS = { min: 0.25, max: 4, step: 0.25 } as const;

/** A quarter turn clockwise as the user sees it. Flips come after the turn, so they trade places. */
export const turnClockwise = ({ rotation, flipH, flipV }: Edits): Partial<Edits> => ({
  rotation: toRotation(rotation + 90),
  flipH: flipV,
  flipV: flipH,
});

export const withSpeed = (factor: number): Partial<Edits> => ({
  speed: clamp(Math.round(factor / SPEEDS.step) * SPEEDS.step, SPEEDS.min, SPEEDS.max),
});

/** The crop as it lies on the turned and flipped picture. */
export const shownCrop = (edits: Edits): Rect => orientRect(edits.crop ?? WHOLE, editOrientation(edits));

export function withShownCrop(edits: Edits, shown: Rect): Partial<Edits> {
  const isWhole = shown.width > 0.9999 && shown.height > 0.9999;
  return { crop: isWhole ? null : orientRect(shown, invert(editOrientation(edits))) };
}
