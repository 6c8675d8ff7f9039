import { computed, linkedSignal, Signal, signal } from '@angular/core';
import { clamp } from '../../shared/model/clamp';
import { lengthUs, TimeRange } from '../../shared/time/time-range';

const FACTOR = 4;
/** Zoomed in fully, a frame is a thumb's width. */
const FEWEST_FRAMES = 8;

/** The stretch of a clip that the filmstrip spans. It turns the page when the playhead leaves it. */
export class Zoom {
  private readonly level = signal(0);
  private readonly shortestUs = computed(() => Math.min(lengthUs(this.whole()), FEWEST_FRAMES * this.frameUs()));
  private readonly lengthUs = computed(() =>
    Math.round(Math.max(this.shortestUs(), lengthUs(this.whole()) / FACTOR ** this.level())),
  );

  readonly canZoomIn = computed(() => this.lengthUs() > this.shortestUs() + 1);
  readonly canZoomOut = computed(() => this.level() > 0);
  readonly view = linkedSignal<{ us: number; length: number; whole: TimeRange }, TimeRange>({
    source: () => ({ us: this.playheadUs(), length: this.lengthUs(), whole: this.whole() }),
    computation: ({ us, length, whole }, previous) => {
      const view = previous?.value;
      if (view && lengthUs(view) === length && us >= view.startUs - this.frameUs() && us <= view.endUs) return view;
      const startUs = Math.round(clamp(us - length / 2, whole.startUs, whole.endUs - length));
      return { startUs, endUs: startUs + length };
    },
  });

  constructor(
    private readonly whole: Signal<TimeRange>,
    private readonly frameUs: Signal<number>,
    private readonly playheadUs: Signal<number>,
  ) {}

  by(steps: 1 | -1): void {
    this.level.update((level) => level + steps);
  }
}
