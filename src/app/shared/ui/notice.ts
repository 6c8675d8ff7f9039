import { Component, computed, input } from '@angular/core';
import { Failure } from '../model/failure';
import { describeFailure } from '../model/failure-message';

/** A banner: a failure, with the name of what failed, or whatever is put inside it. */
@Component({
  selector: 'app-notice',
  host: {
    '[class.failure]': 'failure()',
    '[attr.role]': "failure() ? 'alert' : 'status'",
    '[attr.data-testid]': "testId() ?? (failure() ? 'failure' : 'notice')",
  },
  template: `
    @if (message(); as message) {
      <strong>{{ message.title }}</strong>
      @if (subject()) {
        <bdi>{{ subject() }}</bdi>
      }
      <span class="soft">{{ message.advice }}</span>
    }
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 2px;
      padding: 10px 12px;
      border-inline-start: 4px solid var(--signal);
      border-radius: var(--corner);
      background: var(--key);
      overflow-wrap: anywhere;
    }
    :host(.failure) {
      border-color: var(--alarm);
    }
  `,
})
export class Notice {
  readonly failure = input<Failure>();
  readonly subject = input<string>();
  /** For a failure that doesn't stop the screen's job. */
  readonly testId = input<string>();
  protected readonly message = computed(() => {
    const failure = this.failure();
    return failure && describeFailure(failure);
  });
}
