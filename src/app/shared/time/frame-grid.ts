import { clamp } from '../model/clamp';
import { VideoTrack } from '../model/media-info';
import { frameUs, ROUNDING_US, Sampling } from './sampling';
import { lengthUs } from './time-range';

/** Where a picture's frames start: at its frame rate, or at the real timestamps of one whose rate varies. */
export class FrameGrid {
  readonly count: number;

  constructor(
    private readonly video: Pick<VideoTrack, 'frameRate' | 'startUs' | 'endUs'>,
    private readonly timesUs: readonly number[] | null = null,
  ) {
    this.count = timesUs?.length ?? Math.max(1, Math.round(lengthUs(video) / frameUs(video)));
  }

  /** For `count`, where the last frame ends. */
  timeOf(frame: number): number {
    if (frame >= this.count) return this.video.endUs;
    const index = Math.max(0, frame);
    return this.timesUs?.[index] ?? this.video.startUs + Math.round(index * frameUs(this.video));
  }

  /** The frame on show at a time. */
  frameAt(us: number): number {
    let [low, high] = [0, this.count - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.timeOf(middle) <= us + ROUNDING_US) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** The nearest edge between frames. */
  snap(us: number): number {
    return this.timeOf(this.edgeNear(us));
  }

  /** The edge that is `frames` on from the one nearest to `us`. */
  step(us: number, frames: number): number {
    return this.timeOf(clamp(this.edgeNear(us) + frames, 0, this.count));
  }

  /** Takes exactly the frames from `first` up to `end`. */
  sampling(first: number, end: number): Sampling {
    if (this.timesUs) return { startUs: this.timeOf(first), endUs: this.timeOf(end) };
    const stepUs = frameUs(this.video);
    return { firstUs: this.timeOf(first) + stepUs / 2, stepUs, count: end - first };
  }

  private edgeNear(us: number): number {
    const frame = this.frameAt(us);
    return us - this.timeOf(frame) < this.timeOf(frame + 1) - us ? frame : frame + 1;
  }
}
