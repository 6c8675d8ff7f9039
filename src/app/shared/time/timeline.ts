import { clamp } from '../model/clamp';
import { Clip, Composition } from '../model/composition';
import { MediaInfo } from '../model/media-info';
import { lengthUs, TimeRange } from './time-range';

/** A clip's stretch of the output, and the stretch of its source that plays there. */
export interface Span {
  readonly clip: Clip;
  readonly media: MediaInfo;
  readonly source: TimeRange;
  readonly output: TimeRange;
}

export type Timeline = readonly [Span, ...Span[]];

/** Encoders pad sound a little past the picture. Up to this much of it is not part of the clip. */
const SLIVER_US = 250_000;

/** What plays of an untrimmed clip. */
export function wholeRange({ video, durationUs }: MediaInfo): TimeRange {
  return {
    startUs: video && video.startUs <= SLIVER_US ? video.startUs : 0,
    endUs: video && durationUs - video.endUs <= SLIVER_US ? video.endUs : durationUs,
  };
}

export function timelineOf(
  { clips: [first, ...rest] }: Composition,
  mediaOf: (sourceId: string) => MediaInfo,
): Timeline {
  let endUs = 0;
  const spanOf = (clip: Clip): Span => {
    const media = mediaOf(clip.sourceId);
    const source = clip.edits.trim ?? wholeRange(media);
    const startUs = endUs;
    endUs += Math.round(lengthUs(source) / clip.edits.speed);
    return { clip, media, source, output: { startUs, endUs } };
  };
  return [spanOf(first), ...rest.map(spanOf)];
}

export const durationOf = (timeline: readonly Span[]): number => timeline.at(-1)?.output.endUs ?? 0;

export const spanAt = (timeline: Timeline, outputUs: number): Span =>
  timeline.findLast((span) => span.output.startUs <= outputUs) ?? timeline[0];

export function sourceTimeAt({ clip, source, output }: Span, outputUs: number): number {
  const intoUs = (outputUs - output.startUs) * clip.edits.speed;
  return clip.edits.reverse ? source.endUs - intoUs : source.startUs + intoUs;
}

/** The nearest output time, for a source time that is trimmed away. */
export function outputTimeAt({ clip, source, output }: Span, sourceUs: number): number {
  const intoUs = clip.edits.reverse ? source.endUs - sourceUs : sourceUs - source.startUs;
  return clamp(output.startUs + Math.round(intoUs / clip.edits.speed), output.startUs, output.endUs);
}

/** What is still to play from `outputUs` on. */
export function spansFrom(timeline: readonly Span[], outputUs: number): Span[] {
  return timeline
    .filter((span) => span.output.endUs > outputUs)
    .map((span) => {
      if (span.output.startUs >= outputUs) return span;
      const cut = { [span.clip.edits.reverse ? 'endUs' : 'startUs']: Math.round(sourceTimeAt(span, outputUs)) };
      return { ...span, source: { ...span.source, ...cut }, output: { ...span.output, startUs: outputUs } };
    });
}
