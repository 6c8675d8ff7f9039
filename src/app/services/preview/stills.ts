import { FrameGrid } from '../../shared/time/frame-grid';
import { PictureFeed, PictureOrder } from './picture-feed';

const LONG_SIDE = 960;
/** A step back means decoding again from a key frame, so the frames around the one on show are fetched ahead. */
const RUN = 16;
const MARGIN = 8;
const MOST_KEPT = RUN + MARGIN + 2;
const SETTLE_MS = 120;

/** Exact frames of one source, for while the player stands still. */
export class Stills {
  private readonly frames = new Map<number, ImageBitmap>();
  private wanted = -1;
  private shown = -1;
  private fetching: { first: number; end: number; stop: AbortController } | null = null;
  private settling: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly feed: PictureFeed,
    private readonly origin: Pick<PictureOrder, 'sourceId' | 'source'>,
    readonly grid: FrameGrid,
    private readonly expectsSteps: boolean,
    private readonly onPicture: (picture: ImageBitmap) => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  show(us: number): void {
    const isStep = Math.abs(this.grid.frameAt(us) - this.wanted) === 1;
    this.wanted = this.grid.frameAt(us);
    this.shown = -1;
    this.advance(isStep ? 0 : SETTLE_MS);
  }

  /** Stops decoding, and lets go of every frame but `inUse`. */
  release(inUse?: ImageBitmap): void {
    clearTimeout(this.settling);
    this.fetching?.stop.abort();
    this.fetching = null;
    this.wanted = -1;
    for (const picture of this.frames.values()) if (picture !== inUse) picture.close();
    this.frames.clear();
  }

  private advance(settleMs = SETTLE_MS): void {
    clearTimeout(this.settling);
    const { wanted, fetching } = this;
    if (this.present()) {
      this.settling = setTimeout(() => this.fetchNeighbours(), settleMs);
    } else if (
      !fetching ||
      (fetching.end - fetching.first > 1 && (wanted < fetching.first || wanted >= fetching.end))
    ) {
      // A single frame under way is left to finish, so that scrubbing shows something.
      void this.fetch(wanted, wanted + 1);
    }
  }

  private present(): boolean {
    const picture = this.frames.get(this.wanted);
    if (picture && this.shown !== this.wanted) this.onPicture(picture);
    if (picture) this.shown = this.wanted;
    return picture !== undefined;
  }

  private fetchNeighbours(): void {
    if (this.fetching || !this.expectsSteps) return;
    for (let distance = 1; distance <= MARGIN; distance++) {
      const [before, after] = [this.wanted - distance, this.wanted + distance];
      if (before >= 0 && !this.frames.has(before)) return void this.fetch(Math.max(0, before - RUN + 1), before + 1);
      if (after < this.grid.count && !this.frames.has(after))
        return void this.fetch(after, Math.min(this.grid.count, after + RUN));
    }
  }

  private async fetch(first: number, end: number): Promise<void> {
    this.fetching?.stop.abort();
    const { signal } = (this.fetching = { first, end, stop: new AbortController() }).stop;
    let frame = first;
    try {
      const order = { ...this.origin, sampling: this.grid.sampling(first, end), longSide: LONG_SIDE };
      for await (const picture of this.feed.open(order, signal)) {
        if (signal.aborted || this.frames.has(frame)) picture.close();
        else this.keep(frame, picture, end - first === 1);
        frame++;
      }
    } catch (error) {
      this.onError(error);
    }
    if (signal.aborted) return;
    this.fetching = null;
    // Frames that didn't come won't come on asking again.
    if (frame >= end) this.advance(end - first > 1 ? 0 : SETTLE_MS);
  }

  private keep(frame: number, picture: ImageBitmap, alone: boolean): void {
    this.frames.set(frame, picture);
    if (!this.present() && alone) this.onPicture(picture);
    if (this.shown !== this.wanted && !alone) return;
    for (const [other, kept] of this.frames) {
      if (Math.abs(other - (alone ? frame : this.wanted)) <= MOST_KEPT || other === this.shown) continue;
      kept.close();
      this.frames.delete(other);
    }
  }
}
