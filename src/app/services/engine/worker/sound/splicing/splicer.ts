/** An encoded frame, placed among the samples that the encoders were given. */
export interface Frame {
  readonly data: Uint8Array;
  readonly start: number;
  readonly length: number;
}

/** A place where one encoder's frames can give way to the next one's: `later[laterIndex]` replaces `earlier[earlierIndex]`. */
export interface Seam {
  readonly earlier: readonly Frame[];
  readonly earlierIndex: number;
  readonly later: readonly Frame[];
  readonly laterIndex: number;
}

/** What it takes to cut one codec's stream from several encoders, each of which ran over a stretch of the sound. */
export interface Splicer {
  /** Stretches start on multiples of this, so that all encoders cut their frames at the same samples. */
  readonly gridSamples: number;
  /** How many grid steps of sound neighbouring encoders both get. */
  readonly overlapSteps: number;
  /** Places the packets of an encoder whose first sample was `firstSample`. `setup` is the codec's header. */
  place(packets: readonly Uint8Array[], firstSample: number, setup: Uint8Array): Frame[];
  /** Whether a decoder can pass this seam as if it weren't there. If so, readies the frames before it. */
  join(seam: Seam): boolean;
  /** For an encoder that drifts off the grid: how much later to start the next one, so that the two agree. */
  realign?(earlier: readonly Frame[], later: readonly Frame[]): number;
}

export const placeEvenly =
  (length: number, delaySamples: number): Splicer['place'] =>
  (packets, firstSample) =>
    packets.map((data, index) => ({ data, start: firstSample - delaySamples + index * length, length }));

/** An unsigned number of up to 24 bits, most significant first. */
export function readBits(data: Uint8Array | undefined, offset: number, count: number): number {
  let value = 0;
  for (let bit = offset; bit < offset + count; bit++)
    value = (value << 1) | (((data?.[bit >> 3] ?? 0) >> (7 - (bit & 7))) & 1);
  return value;
}

/** Grid steps at the ends of an overlap in which one of the encoders is still settling, or running out of sound. */
const UNSETTLED_STEPS = 4;

/** Joins two encoders' frames as late in their overlap as they allow. Null when they allow it nowhere. */
export function findSeam(
  splicer: Splicer,
  earlier: readonly Frame[],
  later: readonly Frame[],
  laterFirstSample: number,
): Seam | null {
  if (splicer.overlapSteps === 0) return { earlier, earlierIndex: earlier.length, later, laterIndex: 0 };
  const from = laterFirstSample + UNSETTLED_STEPS * splicer.gridSamples;
  const to = laterFirstSample + (splicer.overlapSteps - UNSETTLED_STEPS) * splicer.gridSamples;
  for (let laterIndex = later.findLastIndex((frame) => frame.start <= to); laterIndex > 0; laterIndex--) {
    const start = later[laterIndex]?.start ?? 0;
    if (start < from) break;
    const seam = { earlier, earlierIndex: earlier.findLastIndex((frame) => frame.start === start), later, laterIndex };
    if (seam.earlierIndex > 0 && splicer.join(seam)) return seam;
  }
  return null;
}
