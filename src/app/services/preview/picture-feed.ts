import { inject, Injectable } from '@angular/core';
import { decoderFor, videoOf } from '../../shared/planning/picture-pieces';
import { Sampling } from '../../shared/time/sampling';
import { Engine } from '../engine/engine';
import { Source } from '../engine/engine-api';

export interface PictureOrder {
  readonly sourceId: string;
  readonly source: Source;
  readonly sampling: Sampling;
  readonly longSide: number;
  readonly haste?: number;
}

/** ffmpeg.wasm has to scale and convert each frame itself, so in motion its pictures are smaller. */
const HASTY_LONG_SIDE = 640;

/** A source's frames for showing: whole, scaled down, and from the best decoder that works. */
@Injectable({ providedIn: 'root' })
export class PictureFeed {
  private readonly engine = inject(Engine);
  /** The sources on which the device's decoder has failed. */
  private readonly struck = new Set<string>();

  async *open(order: PictureOrder, signal: AbortSignal): AsyncGenerator<ImageBitmap> {
    const { sourceId, haste = 0 } = order;
    const video = videoOf(order.source);
    const decoder = this.struck.has(sourceId) ? 'ffmpeg' : decoderFor(video, await this.engine.capabilities([video]));
    const longSide = decoder === 'ffmpeg' && haste > 0 ? Math.min(order.longSide, HASTY_LONG_SIDE) : order.longSide;
    let given = 0;
    try {
      for await (const picture of this.engine.pictures({ ...order, video, decoder, longSide, haste }, signal)) {
        given++;
        yield picture;
      }
    } catch (error) {
      if (decoder === 'ffmpeg' || !video.decodes) throw error;
      this.struck.add(sourceId);
      for await (const picture of this.open(order, signal)) {
        if (given-- > 0) picture.close();
        else yield picture;
      }
    }
  }
}
