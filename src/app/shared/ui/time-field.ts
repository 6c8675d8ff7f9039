import { Component, computed, effect, ElementRef, input, output, untracked, viewChild } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { AbstractControl, FormControl, ReactiveFormsModule, ValidationErrors } from '@angular/forms';
import { map } from 'rxjs';
import { TimeRange } from '../time/time-range';
import { formatTimecode, parseTimecode } from '../time/timecode';
import { Handle, TrimRules } from '../time/trim';

let fields = 0;

/** One end of a trim, typed. Times count from the start of the rules' bounds. */
@Component({
  selector: 'app-time-field',
  imports: [ReactiveFormsModule],
  host: { class: 'group' },
  template: `
    <label class="label" [for]="id">{{ handle() === 'startUs' ? 'Start' : 'End' }}</label>

    <input
      #field
      class="field counter"
      autocomplete="off"
      enterkeyhint="done"
      [id]="id"
      [formControl]="control"
      [attr.data-testid]="handle() === 'startUs' ? 'trim-start' : 'trim-end'"
      [attr.aria-invalid]="!!problem()"
      [attr.aria-describedby]="id + '-problem'"
      (input)="send()"
      (blur)="settle()"
      (keydown.enter)="field.blur()"
    />

    @if (problem()) {
      <p class="error" role="alert" [id]="id + '-problem'">{{ problem() }}</p>
    }
  `,
  styles: `
    :host {
      gap: 4px;
    }
    input {
      font-size: 1rem;
    }
  `,
})
export class TimeField {
  readonly handle = input.required<Handle>();
  readonly range = input.required<TimeRange>();
  readonly rules = input.required<TrimRules>();
  readonly typed = output<number>();
  readonly settled = output();

  protected readonly id = `time-${++fields}`;
  private readonly field = viewChild.required<ElementRef<HTMLInputElement>>('field');
  protected readonly control = new FormControl('', {
    nonNullable: true,
    validators: (control: AbstractControl<string>) => this.validate(control),
  });
  readonly problem = toSignal(
    this.control.statusChanges.pipe(map(() => this.control.getError('problem') as string | null)),
  );

  constructor() {
    const ownUs = computed(() => this.range()[this.handle()] - this.rules().bounds.startUs);
    effect(() => {
      ownUs();
      if (document.activeElement !== this.field().nativeElement) untracked(() => this.showRange());
    });
    // A refused time stays as typed, and counts as soon as the other end makes room for it.
    effect(() => {
      this.range();
      untracked(() => this.reconsider());
    });
  }

  protected send(): void {
    const us = parseTimecode(this.control.value);
    if (this.control.valid && us !== null) this.typed.emit(this.rules().bounds.startUs + us);
  }

  protected settle(): void {
    if (this.control.valid) this.showRange();
    this.settled.emit();
  }

  private reconsider(): void {
    if (this.control.valid) return;
    this.control.updateValueAndValidity();
    this.send();
  }

  private showRange(): void {
    this.control.reset(formatTimecode(this.range()[this.handle()] - this.rules().bounds.startUs, 'milliseconds'));
  }

  private validate({ value, dirty }: AbstractControl<string>): ValidationErrors | null {
    if (!dirty) return null;
    const typedUs = parseTimecode(value);
    if (typedUs === null) return { problem: 'Type a time, such as 1:05 or 65.5' };
    const { bounds, longestUs } = this.rules();
    const us = bounds.startUs + typedUs;
    if (this.handle() === 'endUs') return us > this.range().startUs ? null : { problem: 'Must be after the start' };
    const latestUs = longestUs === undefined ? this.range().endUs : bounds.endUs;
    return us < latestUs ? null : { problem: 'Must be before the end' };
  }
}
