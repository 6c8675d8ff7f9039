import { Component, computed, input, output, viewChild } from '@angular/core';
import { IonRange, RangeCustomEvent } from '@ionic/angular';
import { clamp } from '../model/clamp';
import { lengthUs, TimeRange } from '../time/time-range';
import { Handle, moveHandle, TrimRules } from '../time/trim';

const STEPS = 1000;

/** The two handles of a trim. */
@Component({
  selector: 'app-trim-slider',
  imports: [IonRange],
  template: `<ion-range
    aria-label="Trim"
    data-testid="trim-handles"
    [dualKnobs]="true"
    [max]="steps"
    [value]="knobs()"
    (ionInput)="move($event)"
    (ionChange)="finish()"
  />`,
  styles: `
    ion-range {
      padding: 0;
    }
    ion-range::part(knob) {
      width: 14px;
      height: 30px;
      margin: -4px 4px;
    }
  `,
})
export class TrimSlider {
  readonly range = input.required<TimeRange>();
  readonly rules = input.required<TrimRules>();
  /** The stretch of the clip that the slider spans, when it is not all of it. */
  readonly view = input<TimeRange>();
  readonly moved = output<{ range: TimeRange; handle: Handle }>();
  readonly released = output();

  protected readonly steps = STEPS;
  private readonly slider = viewChild.required(IonRange);
  private readonly span = computed(() => this.view() ?? this.rules().bounds);
  protected readonly knobs = computed(() => {
    const knob = (us: number) => Math.round(clamp((us - this.span().startUs) / lengthUs(this.span()), 0, 1) * STEPS);
    return { lower: knob(this.range().startUs), upper: knob(this.range().endUs) };
  });

  protected move(event: RangeCustomEvent): void {
    const { lower, upper } = event.detail.value as { lower: number; upper: number };
    const known = this.knobs();
    if (lower === known.lower && upper === known.upper) return;
    // The slider is coarser than the range, so only the handle that moved takes its value.
    const [handle, knob] = lower === known.lower ? (['endUs', upper] as const) : (['startUs', lower] as const);
    const us = this.span().startUs + (knob / STEPS) * lengthUs(this.span());
    this.moved.emit({ range: moveHandle(this.range(), handle, us, this.rules()), handle });
    this.stopAtRules();
  }

  protected finish(): void {
    this.stopAtRules();
    this.released.emit();
  }

  /** A handle held back by the rules leaves the range as it was, so no binding would bring its knob back. */
  private stopAtRules(): void {
    requestAnimationFrame(() => (this.slider().value = { ...this.knobs() }));
  }
}
