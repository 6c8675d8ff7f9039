import { Component, computed, input } from '@angular/core';

/** Loudness as bars. Positions are fractions of the width. */
@Component({
  selector: 'app-waveform',
  host: {
    role: 'img',
    'aria-label': 'Waveform',
    'data-testid': 'waveform',
    '[attr.aria-busy]': 'levels().length < count()',
  },
  template: `
    <svg [attr.viewBox]="'0 0 ' + count() + ' 100'" preserveAspectRatio="none">
      @for (bar of bars(); track $index) {
        <rect
          [attr.x]="$index + 0.15"
          width="0.7"
          [attr.y]="50 - bar.height / 2"
          [attr.height]="bar.height"
          [class.kept]="bar.kept"
        />
      }
    </svg>
  `,
  styles: `
    svg {
      display: block;
      width: 100%;
      height: 100%;
    }
    rect {
      fill: var(--window-dim);
    }
    .kept {
      fill: var(--signal);
    }
  `,
})
export class WaveformView {
  readonly levels = input.required<readonly number[]>();
  readonly count = input.required<number>();
  readonly keptFrom = input(0);
  readonly keptTo = input(1);

  protected readonly bars = computed(() => {
    const levels = this.levels();
    const loudest = Math.max(0.01, ...levels);
    return Array.from({ length: this.count() }, (_, index) => ({
      height: Math.max(2, (100 * (levels[index] ?? 0)) / loudest),
      kept:
        index < levels.length && (index + 1) / this.count() > this.keptFrom() && index / this.count() < this.keptTo(),
    }));
  });
}
