import { Size } from '../geometry/rect';

/** Each level, with the most 16 × 16 blocks that it allows a frame and a second. */
const LEVELS = [
  [31, 3600, 108_000],
  [40, 8192, 245_760],
  [42, 8704, 522_240],
  [51, 36_864, 983_040],
  [52, 36_864, 2_073_600],
] as const;
const HIGHEST_LEVEL = 62;
const PROFILES = { baseline: '42e0', high: '6400' };

/** The WebCodecs name for the lowest level of a profile that holds such a picture. */
export function h264CodecString(profile: keyof typeof PROFILES, { width, height }: Size, fps: number): string {
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  const level = LEVELS.find(([, frame, second]) => blocks <= frame && blocks * fps <= second)?.[0] ?? HIGHEST_LEVEL;
  return `avc1.${PROFILES[profile]}${level.toString(16)}`;
}
