import { Component, computed, input } from '@angular/core';
import { clamp } from '../model/clamp';
import { lengthUs, TimeRange } from '../time/time-range';

/** Pictures along `view`, dimmed outside `kept`. */
@Component({
  selector: 'app-filmstrip',
  host: { 'data-testid': 'filmstrip' },
  template: `
    @for (frame of frames(); track $index) {
      <span>
        @if (frame) {
          <img [src]="frame" alt="" draggable="false" />
        }
      </span>
    }
    <b [style.left.%]="edges().from" [style.right.%]="100 - edges().to"></b>
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      gap: 1px;
      overflow: hidden;
    }
    span {
      flex: 1;
      min-width: 0;
      background: var(--key);
    }
    img {
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
    b {
      position: absolute;
      inset-block: 0;
      border-block: 2px solid var(--signal);
      box-shadow: 0 0 0 100vw rgb(0 0 0 / 70%);
    }
  `,
})
export class FilmstripView {
  readonly frames = input.required<readonly string[]>();
  readonly view = input.required<TimeRange>();
  readonly kept = input.required<TimeRange>();
  protected readonly edges = computed(() => {
    const percent = (us: number) => clamp((100 * (us - this.view().startUs)) / lengthUs(this.view()), 0, 100);
    return { from: percent(this.kept().startUs), to: percent(this.kept().endUs) };
  });
}
