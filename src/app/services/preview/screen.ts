import { inject, signal } from '@angular/core';
import { videoOf } from '../../shared/planning/picture-pieces';
import { FrameGrid } from '../../shared/time/frame-grid';
import { Span } from '../../shared/time/timeline';
import { Engine } from '../engine/engine';
import { Source } from '../engine/engine-api';
import { PictureFeed } from './picture-feed';
import { project, Projection } from './projector';
import { Stills } from './stills';

/** The picture side of a player: the frame on show, moving or still. Must be made in an injection context. */
export class Screen {
  private readonly engine = inject(Engine);
  private readonly feed = inject(PictureFeed);
  private readonly grids = new Map<string, Promise<FrameGrid>>();
  private stills: Stills | null = null;
  /** The frame on show, when no `Stills` will close it. */
  private owned: ImageBitmap | undefined;
  private requests = 0;

  readonly picture = signal<{ image: ImageBitmap; sourceId: string } | null>(null);

  constructor(private readonly onError: (error: unknown) => void) {}

  gridOf(sourceId: string, source: Source): Promise<FrameGrid> {
    const video = videoOf(source);
    const grid =
      this.grids.get(sourceId) ??
      (video.variableRate ? this.engine.frameTimes(source, video) : Promise.resolve(null)).then(
        (times) => new FrameGrid(video, times),
        () => new FrameGrid(video),
      );
    this.grids.set(sourceId, grid);
    return grid;
  }

  async showStill(sourceId: string, source: Source, us: number, expectsSteps: boolean): Promise<void> {
    const request = ++this.requests;
    const video = videoOf(source);
    // Listing a variable-rate file's frames can take a while, and its first frame needn't wait for that.
    const atStart = video.variableRate && us <= video.startUs && !this.picture();
    const grid = atStart ? new FrameGrid(video) : await this.gridOf(sourceId, source);
    if (request !== this.requests) return;
    if (this.stills?.grid !== grid) {
      this.release();
      this.stills = new Stills(
        this.feed,
        { sourceId, source },
        grid,
        expectsSteps,
        (image) => this.show(image, sourceId),
        this.onError,
      );
    }
    this.stills.show(us);
  }

  /** Resolves when the first frame is there, and goes on until `signal` is aborted. */
  start(spans: readonly Span[], projection: Omit<Projection, 'onPicture'>, signal: AbortSignal): Promise<void> {
    this.release();
    const onPicture = (image: ImageBitmap, span: Span) => {
      this.show(image, span.clip.sourceId);
      this.owned = image;
    };
    return new Promise((ready) => {
      project(this.feed, spans, { ...projection, onPicture }, ready, signal)
        .catch(this.onError)
        .finally(ready);
    });
  }

  /** Stops decoding stills, and keeps only the frame on show. */
  release(): void {
    this.requests++;
    this.owned = this.picture()?.image;
    this.stills?.release(this.owned);
    this.stills = null;
  }

  private show(image: ImageBitmap, sourceId: string): void {
    this.picture.set({ image, sourceId });
    this.owned?.close();
    this.owned = undefined;
  }
}
