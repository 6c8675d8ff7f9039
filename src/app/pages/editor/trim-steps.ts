import { Component, output } from '@angular/core';
import { Handle } from '../../shared/time/trim';

/** Under each end of the trim: a frame earlier, to the playhead, a frame later. */
@Component({
  selector: 'app-trim-steps',
  host: { class: 'keys' },
  template: `
    @for (end of ends; track end.name) {
      <div class="row">
        <button
          class="key"
          [attr.data-testid]="end.name + '-back'"
          [attr.aria-label]="end.name + ' −1 frame'"
          (click)="stepped.emit({ handle: end.handle, frames: -1 })"
        >
          −1
        </button>
        <button
          class="key grow"
          [attr.data-testid]="end.name + '-here'"
          [attr.aria-label]="end.name + ' here, at the playhead'"
          (click)="placed.emit(end.handle)"
        >
          Here
        </button>
        <button
          class="key"
          [attr.data-testid]="end.name + '-forward'"
          [attr.aria-label]="end.name + ' +1 frame'"
          (click)="stepped.emit({ handle: end.handle, frames: 1 })"
        >
          +1
        </button>
      </div>
    }
  `,
  styles: '.row { gap: 4px; } .key { padding-inline: 0; }',
})
export class TrimSteps {
  readonly stepped = output<{ handle: Handle; frames: number }>();
  readonly placed = output<Handle>();
  protected readonly ends = [
    { name: 'start', handle: 'startUs' },
    { name: 'end', handle: 'endUs' },
  ] as const;
}
