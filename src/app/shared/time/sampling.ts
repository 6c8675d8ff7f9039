import { VideoTrack } from '../model/media-info';
import { valueOf } from './rational';
import { SECOND_US, TimeRange } from './time-range';
import { sourceTimeAt, Span } from './timeline';

/** The frames on show at `count` evenly spaced source times. The step is negative for reverse. */
export interface EvenSampling {
  readonly firstUs: number;
  readonly stepUs: number;
  readonly count: number;
}

/** Which frames of a source to take: at even steps, or each one that starts in a range. */
export type Sampling = EvenSampling | TimeRange;

export const isEven = (sampling: Sampling): sampling is EvenSampling => 'count' in sampling;
export const isReversed = (sampling: Sampling): sampling is EvenSampling => isEven(sampling) && sampling.stepUs < 0;

export const frameUs = (video: Pick<VideoTrack, 'frameRate'>): number => SECOND_US / valueOf(video.frameRate);

/** Timestamps are rounded, in some containers to milliseconds. A frame counts as starting this much early. */
export const ROUNDING_US = 1000;

/**
 * How far into a frame it is sampled. Speeds come in quarters, so at 3/8 no sample falls near the edge between two
 * frames, where two engines could round differently.
 */
const INSET = 3 / 8;

/** The output frames, at `fps`, that a span fills, and the source frames that they show. */
export function sampleSpan(span: Span, video: VideoTrack, fps: number): { firstFrame: number; sampling: EvenSampling } {
  const { reverse, speed } = span.clip.edits;
  const frameAt = (us: number) => Math.round((us * fps) / SECOND_US);
  const firstFrame = frameAt(span.output.startUs);
  const direction = reverse ? -1 : 1;
  const sampling = {
    firstUs: sourceTimeAt(span, span.output.startUs) + direction * frameUs(video) * INSET,
    stepUs: (direction * speed * SECOND_US) / fps,
    count: Math.max(span.output.startUs === 0 ? 1 : 0, frameAt(span.output.endUs) - firstFrame),
  };
  return { firstFrame, sampling };
}

export const slice = ({ firstUs, stepUs }: EvenSampling, from: number, count: number): EvenSampling => ({
  firstUs: firstUs + from * stepUs,
  stepUs,
  count,
});

/** The same frames in runs of at most `most`, as equal as can be. */
export function split(sampling: EvenSampling, most: number): EvenSampling[] {
  const runs = Math.ceil(sampling.count / Math.max(1, Math.floor(most)));
  const edge = (run: number) => Math.round((run * sampling.count) / runs);
  return Array.from({ length: runs }, (_, run) => slice(sampling, edge(run), edge(run + 1) - edge(run)));
}

/** The same frames in the order in which they are stored. */
export function ascending(sampling: EvenSampling): EvenSampling {
  const { firstUs, stepUs, count } = sampling;
  return stepUs >= 0 ? sampling : { firstUs: firstUs + (count - 1) * stepUs, stepUs: -stepUs, count };
}
