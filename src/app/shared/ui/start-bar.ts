import { Component, computed, input, Signal } from '@angular/core';
import { Failure } from '../model/failure';
import { describeFailure } from '../model/failure-message';
import { Batch, batchNotes, describeBatch } from '../planning/batch';
import { describePlan } from '../planning/describe-plan';
import { Plan } from '../planning/plan';
import { ActionBar } from './action-bar';
import { Notice } from './notice';

export interface Startable {
  readonly plan: Signal<Plan | null>;
  readonly batch: Signal<Batch | null>;
  readonly failure: Signal<Failure | null>;
  readonly starting: Signal<boolean>;
  start(): Promise<void>;
}

/** The main key of a tool, under a line that says what it will do, or why it can't. */
@Component({
  selector: 'app-start-bar',
  imports: [ActionBar, Notice],
  template: `
    <app-action-bar>
      @if (failure(); as failure) {
        <app-notice [failure]="failure" />
      }
      @if (batch() || (plan() && !failure())) {
        <div class="forecast" tabindex="0" role="status">
          @if (!failure()) {
            <p class="soft" data-testid="summary">
              <b>{{ summary() }}.</b>
              @for (note of notes(); track note) {
                {{ note }}
              }
            </p>
          }
          @for (file of batch()?.skipped; track $index) {
            <p class="error" data-testid="skipped">
              Skips <bdi>{{ file.name }}</bdi>: {{ describe(file.failure).title }}.
            </p>
          }
        </div>
      }
      <button
        class="key main"
        data-testid="start"
        [disabled]="!plan() || disabled() || job().starting()"
        (click)="job().start()"
      >
        {{ action() }}
      </button>
    </app-action-bar>
  `,
  styles: `
    :host {
      display: contents;
    }
    .forecast {
      max-height: 24vh;
      overflow-y: auto;
    }
    p {
      font-size: 0.95rem;
      text-align: center;
      overflow-wrap: anywhere;
    }
    b {
      color: var(--ink);
      font-weight: 400;
    }
  `,
})
export class StartBar {
  readonly action = input.required<string>();
  readonly job = input.required<Startable>();
  /** For a form that holds a mistake. */
  readonly disabled = input(false);
  protected readonly plan = computed(() => this.job().plan());
  protected readonly batch = computed(() => this.job().batch());
  protected readonly failure = computed(() => this.job().failure());
  protected readonly describe = describeFailure;
  protected readonly summary = computed(() => {
    const [plan, batch] = [this.plan(), this.batch()];
    return batch ? describeBatch(batch) : plan && describePlan(plan);
  });
  protected readonly notes = computed(() => {
    const batch = this.batch();
    return batch ? batchNotes(batch) : this.plan()?.notes;
  });
}
