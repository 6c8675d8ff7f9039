import { Container } from '../formats/containers';
import { pixelsOf, Size } from '../geometry/rect';
import { FailureError } from '../model/failure';
import { toSeconds } from '../time/time-range';
import { codecCost } from './bitrate';
import { AIM, FIRST_FITTING, Fitting } from './size-fitting';

export interface Budget {
  readonly shortSide: number;
  readonly mostFps: number;
  readonly pictureBitsPerSecond: number;
  readonly soundKbps: number;
}

export interface Content {
  readonly durationUs: number;
  readonly size: Size;
  readonly fps: number;
  readonly hasSound: boolean;
  readonly container: Container;
}

const SHORT_SIDES = [2160, 1440, 1080, 720, 540, 480, 360, 240, 144];
const SOUND_KBPS = [128, 96, 64, 48];
/** In H.264: below this, a smaller picture looks better than a starved one. */
const GOOD_BITS_PER_PIXEL = 0.05;
const FEWEST_BITS_PER_SECOND = 40_000;

/** The bytes that a container adds: a share of the streams, and some for each second and for the file. */
export function withOverhead(streamBytes: number, durationUs: number, { muxer }: Container): number {
  const [share, perSecond] = muxer === 'mpegts' ? [1.03, 8000] : muxer === 'vob' ? [1.02, 1500] : [1, 1200];
  return Math.round(streamBytes * share + perSecond * toSeconds(durationUs) + 8000);
}

/**
 * How to spend `maxBytes`. Throws, with the smallest limit that
 * can be met, when this one can't.
 */
export function sizeBudget(maxBytes: number, content: Content, { scale, stepsDown }: Fitting = FIRST_FITTING): Budget {
  const { durationUs, container } = content;
  const seconds = toSeconds(durationUs);
  const cost = codecCost(container.pictureCodec);
  const soundBits = (kbps: number) => (content.hasSound ? kbps * 1000 : 0);
  const leanestKbps = Math.min(...SOUND_KBPS);
  const fewestBits = FEWEST_BITS_PER_SECOND * cost + soundBits(leanestKbps);
  const smallestBytes = Math.ceil(withOverhead((fewestBits * seconds) / 8, durationUs, container) / AIM);
  if (maxBytes < smallestBytes) throw new FailureError({ code: 'too-small', smallestBytes });

  const fixedBytes = withOverhead(0, durationUs, container);
  const perStreamByte = (withOverhead(1e6, durationUs, container) - fixedBytes) / 1e6;
  const bits = (((maxBytes * AIM - fixedBytes) / perStreamByte) * 8) / seconds;
  const soundKbps = SOUND_KBPS.find((kbps) => kbps * 1000 <= bits / 5) ?? leanestKbps;
  const pictureBits = bits - soundBits(soundKbps);

  const ownSide = Math.min(content.size.width, content.size.height);
  const suits = (side: number, fps: number) =>
    pictureBits >= GOOD_BITS_PER_PIXEL * cost * pixelsOf(content.size) * (side / ownSide) ** 2 * fps;
  const mostFps = suits(ownSide, content.fps) ? Infinity : 30;
  const sides = [ownSide, ...SHORT_SIDES.filter((side) => side < ownSide)];
  const suiting = sides.findIndex((side) => suits(side, Math.min(content.fps, mostFps)));
  const step = (suiting < 0 ? sides.length - 1 : suiting) + stepsDown;
  const shortSide = sides[Math.max(0, step)] ?? Math.min(...sides) / 2;
  return { shortSide, mostFps, pictureBitsPerSecond: Math.floor(pictureBits * scale), soundKbps };
}
