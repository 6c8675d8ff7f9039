import { inject, Injectable } from '@angular/core';
import pLimit from 'p-limit';
import { drawPicture } from '../../shared/geometry/draw-picture';
import { geometryOf } from '../../shared/geometry/geometry';
import { shrinkTo } from '../../shared/geometry/rect';
import { Edits, NO_EDITS } from '../../shared/model/composition';
import { OutputFile } from '../../shared/model/records';
import { videoOf } from '../../shared/planning/picture-pieces';
import { frameUs, split } from '../../shared/time/sampling';
import { lengthUs, SECOND_US, TimeRange } from '../../shared/time/time-range';
import { MOST_HASTE, Source } from '../engine/engine-api';
import { Outputs } from '../export/outputs';
import { Library } from '../library/library';
import { PictureFeed } from './picture-feed';

const LONG_SIDE = 192;
/** Further apart than this, seeking to each frame is quicker than decoding up to it. */
const SEEK_BEYOND_US = 4 * SECOND_US;
/** Further apart than this, the key frame before is as good as the frame itself. */
const KEY_FRAMES_BEYOND_US = 30 * SECOND_US;
/** Videos often open on black, so a poster is the middle of up to this much of the first half. */
const POSTER_RANGE_US = 30 * SECOND_US;

/** Small pictures of sources and outputs, as data URLs. */
@Injectable({ providedIn: 'root' })
export class Thumbnails {
  private readonly feed = inject(PictureFeed);
  private readonly library = inject(Library);
  private readonly outputs = inject(Outputs);
  private readonly oneAtATime = pLimit(1);
  private readonly tried = new Set<string>();

  /** One from the middle of each of `count` equal parts of a range. */
  async *strip(
    sourceId: string,
    source: Source,
    range: TimeRange,
    count: number,
    signal: AbortSignal,
    edits = NO_EDITS,
  ): AsyncGenerator<string> {
    const stepUs = Math.max(lengthUs(range) / count, 1);
    const all = { firstUs: range.startUs + stepUs / 2, stepUs, count };
    const single = (run: typeof all) => (run.count === 1 ? { ...run, stepUs: frameUs(videoOf(source)) } : run);
    const geometry = geometryOf(videoOf(source), edits);
    const context = Object.assign(document.createElement('canvas'), shrinkTo(geometry.output, LONG_SIDE)).getContext(
      '2d',
    );
    const haste = stepUs > KEY_FRAMES_BEYOND_US ? MOST_HASTE : 1;
    for (const run of split(all, stepUs > SEEK_BEYOND_US ? 1 : count)) {
      const order = { sourceId, source, sampling: single(run), longSide: LONG_SIDE * (edits.crop ? 3 : 1), haste };
      for await (const picture of this.feed.open(order, signal)) {
        if (context) drawPicture(context, picture, picture, geometry);
        picture.close();
        if (context) yield context.canvas.toDataURL('image/jpeg', 0.7);
      }
    }
  }

  /** Null for a picture that can't be decoded. */
  poster(sourceId: string, source: Source, edits: Edits = NO_EDITS): Promise<string | null> {
    return this.oneAtATime(async () => {
      const whole = edits.trim ?? videoOf(source);
      const range = { startUs: whole.startUs, endUs: whole.startUs + Math.min(lengthUs(whole) / 2, POSTER_RANGE_US) };
      for await (const url of this.strip(sourceId, source, range, 1, new AbortController().signal, edits)) return url;
      return null;
    }).catch(() => null);
  }

  /** Gives the outputs that lack one their thumbnail. */
  fillIn(outputs: readonly OutputFile[]): void {
    for (const output of outputs.filter(
      ({ id, media, thumbnail }) => media.video && !thumbnail && !this.tried.has(id),
    )) {
      this.tried.add(output.id);
      this.store(output).catch(() => undefined); // Its row keeps the icon.
    }
  }

  private async store(output: OutputFile): Promise<void> {
    const thumbnail = await this.poster(output.id, await this.outputs.open(output));
    const latest = this.library.outputs.get(output.id);
    if (thumbnail && latest) await this.library.outputs.put({ ...latest, thumbnail });
  }
}
