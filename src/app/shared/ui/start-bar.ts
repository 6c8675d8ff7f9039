import { Component, computed, input, output } from '@angular/core';
import { Failure } from '../model/failure';
import { describePlan } from '../planning/describe-plan';
import { Plan } from '../planning/plan';
import { ActionBar } from './action-bar';
import { Notice } from './notice';

/** The main key of a tool, under a line that says what it will do, or why it can't. */
@Component({
  selector: 'app-start-bar',
  imports: [ActionBar, Notice],
  template: `
    <app-action-bar>
      @if (failure(); as failure) {
        <app-notice [failure]="failure" />
      } @else if (plan(); as plan) {
        <p class="soft" data-testid="summary" aria-live="polite">
          <b>{{ summary() }}.</b>
          @for (note of plan.notes; track note) {
            {{ note }}
          }
        </p>
      }
      <button class="key main" data-testid="start" [disabled]="!plan() || disabled()" (click)="started.emit()">
        {{ action() }}
      </button>
    </app-action-bar>
  `,
  styles: `
    :host {
      display: contents;
    }
    p {
      font-size: 0.95rem;
      text-align: center;
    }
    b {
      color: var(--ink);
      font-weight: 400;
    }
  `,
})
export class StartBar {
  readonly action = input.required<string>();
  readonly plan = input.required<Plan | null>();
  readonly failure = input.required<Failure | null>();
  readonly disabled = input(false);
  readonly started = output();
  protected readonly summary = computed(() => {
    const plan = this.plan();
    return plan && describePlan(plan);
  });
}
