import { pMapIterable } from 'p-map';
import { pixelsOf } from '../../shared/geometry/rect';
import { shownFps, videoOf } from '../../shared/planning/picture-pieces';
import { bySourceId } from '../../shared/planning/plan';
import { sampleSpan } from '../../shared/time/sampling';
import { SECOND_US } from '../../shared/time/time-range';
import { Span, spansFrom } from '../../shared/time/timeline';
import { MOST_HASTE, SourcesById } from '../engine/engine-api';
import { PictureFeed } from './picture-feed';

export interface Projection {
  readonly sources: SourcesById;
  readonly mostFps: number;
  /** The output time that is being heard. */
  readonly clockUs: () => number;
  readonly onPicture: (picture: ImageBitmap, span: Span) => void;
}

const LONG_SIDE = { forward: 960, reverse: 560 };
/** Reversed frames come in bursts. */
const BUFFERED = { forward: 6, reverse: 90 };
/** When the picture is this late, decoding starts again further on, and more hastily. */
const LATE_US = 0.4 * SECOND_US;
const LEAP_US = 0.5 * SECOND_US;
const SMALL_PIXELS = 720 * 576;

/** Shows the frames of spans in time with a clock. Resolves `ready` with the first, so that the clock can start. */
export async function project(
  feed: PictureFeed,
  spans: readonly Span[],
  projection: Projection,
  ready: () => void,
  signal: AbortSignal,
): Promise<void> {
  const open = (span: Span, haste = pixelsOf(videoOf(span)) > SMALL_PIXELS ? 1 : 0) => {
    const fps = Math.min(shownFps(span), projection.mostFps);
    const { sampling } = sampleSpan(span, videoOf(span), fps);
    const way = span.clip.edits.reverse ? 'reverse' : 'forward';
    const { sourceId } = span.clip;
    const stop = new AbortController();
    signal.addEventListener('abort', () => stop.abort(), { signal: stop.signal });
    const order = {
      sourceId,
      source: bySourceId(projection.sources, sourceId),
      sampling,
      longSide: LONG_SIDE[way],
      haste,
    };
    const pictures = pMapIterable(feed.open(order, stop.signal), (picture) => picture, {
      concurrency: 1,
      backpressure: BUFFERED[way],
    })[Symbol.asyncIterator]();
    const first = pictures.next();
    first.catch(() => undefined); // It is awaited when its span's turn comes.
    return { span, fps, haste, stop, pictures, first };
  };

  let upcoming = spans[0] && open(spans[0]);
  for (let index = 0; upcoming && !signal.aborted; index++) {
    let stream = upcoming;
    const following = spans[index + 1];
    upcoming = following && open(following);
    for (let frame = 0, next = await stream.first; !next.done;) {
      ready();
      const { span, fps, haste } = stream;
      const dueUs = span.output.startUs + (frame * SECOND_US) / fps;
      while (!signal.aborted && projection.clockUs() < dueUs) await new Promise((resolve) => setTimeout(resolve, 8));
      if (signal.aborted) return next.value.close();
      projection.onPicture(next.value, span);

      if (projection.clockUs() - dueUs < LATE_US) {
        [frame, next] = [frame + 1, await stream.pictures.next()];
        continue;
      }
      stream.stop.abort();
      // Each leap is longer, for a file whose key frames are far apart.
      const [rest] = spansFrom([span], projection.clockUs() + LEAP_US * (1 + haste / 2));
      if (!rest) break;
      stream = open(rest, Math.min(MOST_HASTE, haste + 1));
      [frame, next] = [0, await stream.first];
    }
  }
  ready();
}
