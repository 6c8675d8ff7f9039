import { Size } from '../geometry/rect';
import { SECOND_US, toSeconds } from '../time/time-range';
import { AudioFileType } from './audio-formats';

export const GIF_FILE: AudioFileType = { extension: 'gif', muxer: 'gif', mimeType: 'image/gif' };
export const GIF_WIDTHS = [240, 360, 480] as const;
export const GIF_RATES = [10, 15, 20] as const;
export const LONGEST_GIF_US = 15 * SECOND_US;

export const estimateGifBytes = ({ width, height }: Size, fps: number, durationUs: number): number =>
  Math.round(width * height * 0.75 * fps * toSeconds(durationUs) * 0.1);

/** Each frame's delay in hundredths of a second. They add up to the duration, though 1/15 s is no whole number of them. */
export function gifDelays(count: number, fps: number, durationUs: number): number[] {
  const edge = (frame: number) => Math.round(frame === count ? durationUs / 10_000 : (frame * 100) / fps);
  // Players take a delay below 2 for 10.
  return Array.from({ length: count }, (_, frame) => Math.max(2, edge(frame + 1) - edge(frame)));
}
