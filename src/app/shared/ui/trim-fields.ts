import { Component, computed, input, model, viewChildren } from '@angular/core';
import { TimeRange } from '../time/time-range';
import { Handle, moveHandle, TrimRules } from '../time/trim';
import { TimeField } from './time-field';

/** A trim's start and end, typed. */
@Component({
  selector: 'app-trim-fields',
  imports: [TimeField],
  host: { class: 'keys' },
  template: `
    @for (handle of handles; track handle) {
      <app-time-field [handle]="handle" [range]="range()" [rules]="rules()" (typed)="move(handle, $event)" />
    }
  `,
})
export class TrimFields {
  readonly range = model.required<TimeRange>();
  readonly rules = input.required<TrimRules>();
  private readonly fields = viewChildren(TimeField);
  readonly invalid = computed(() => this.fields().some((field) => field.problem()));
  protected readonly handles: Handle[] = ['startUs', 'endUs'];

  protected move(handle: Handle, us: number): void {
    this.range.set(moveHandle(this.range(), handle, us, this.rules()));
  }
}
