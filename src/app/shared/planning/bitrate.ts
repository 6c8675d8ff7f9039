import { VideoCodecId } from '../formats/containers';
import { FULL_HD_PIXELS, pixelsOf, Size } from '../geometry/rect';
import { Quality } from '../model/export-request';
import { VideoTrack } from '../model/media-info';
import { valueOf } from '../time/rational';

/** The bits that a codec takes for a picture for which H.264 takes one. */
const COST: Record<string, number> = {
  h264: 1,
  hevc: 0.65,
  av1: 0.55,
  vp9: 0.7,
  vp8: 1.1,
  mpeg4: 1.5,
  h263: 1.8,
  flv1: 1.8,
  mpeg2video: 1.8,
  mpeg1video: 2,
};
/** Codecs that store each frame whole, or without loss. */
const INTRA_COST = 4;
/** Fast encoders need more than the source's did, and must not add loss of their own. */
const SECOND_GENERATION = 2;

export const codecCost = (codec: string): number => COST[codec] ?? INTRA_COST;

export const QUALITIES: Record<Quality, { shortSide: number; mostBitsPerPixel: number; soundKbps: number }> = {
  original: { shortSide: Infinity, mostBitsPerPixel: 0.6, soundKbps: 192 },
  high: { shortSide: 1080, mostBitsPerPixel: 0.1, soundKbps: 160 },
  medium: { shortSide: 720, mostBitsPerPixel: 0.07, soundKbps: 128 },
};

/** Below this at 1080p, fast encoders fall apart whatever the picture. Smaller pictures need more for each pixel. */
const FEWEST_BITS_PER_PIXEL = 0.015;
const FEWEST_BITS_PER_SECOND = 160_000;

/** What the hungriest source needs, up to what the quality allows. */
export function pictureBitrate(
  videos: readonly VideoTrack[],
  quality: Quality,
  codec: VideoCodecId,
  size: Size,
  fps: number,
): number {
  const needs = videos.map((video) => {
    const bitsPerPixel = video.bitsPerSecond / codecCost(video.codec) / (pixelsOf(video) * valueOf(video.frameRate));
    // A smaller picture, or fewer frames of it, holds more detail and more motion in each pixel; a larger one, less.
    const denser = ((pixelsOf(video) * valueOf(video.frameRate)) / (pixelsOf(size) * fps)) ** 0.25;
    return bitsPerPixel * denser;
  });
  const need = Math.max(...needs, FEWEST_BITS_PER_PIXEL * Math.sqrt(FULL_HD_PIXELS / pixelsOf(size)));
  const bitsPerPixel = Math.min(
    need * (quality === 'original' ? SECOND_GENERATION : 1),
    QUALITIES[quality].mostBitsPerPixel,
  );
  return Math.round(Math.max(FEWEST_BITS_PER_SECOND, bitsPerPixel * pixelsOf(size) * fps * codecCost(codec)));
}
