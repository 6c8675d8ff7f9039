import { PercentPipe } from '@angular/common';
import { Component, computed, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular';
import {
  alertSharp,
  checkmarkSharp,
  closeSharp,
  playSharp,
  refreshSharp,
  removeSharp,
  timeSharp,
} from 'ionicons/icons';
import { JobStatusPipe } from '../../pipes/job-status.pipe';
import { MediaFactsPipe } from '../../pipes/media-facts.pipe';
import { describeFailure } from '../../shared/model/failure-message';
import { canRetry } from '../../shared/model/queue-rules';
import { ExportJob, isPending, JobStatus, OutputFile } from '../../shared/model/records';

const LAMPS: Record<JobStatus, string> = {
  queued: timeSharp,
  running: playSharp,
  succeeded: checkmarkSharp,
  failed: alertSharp,
  cancelled: removeSharp,
};

/** One job of the queue: its state, and the key that fits it. A finished one leads to its Result. */
@Component({
  selector: 'app-job-row',
  imports: [IonIcon, JobStatusPipe, MediaFactsPipe, PercentPipe, RouterLink],
  host: { class: 'row', role: 'listitem', 'data-testid': 'job', '[attr.data-status]': 'job().status' },
  template: `
    @let file = made();
    <ion-icon class="lamp" [icon]="lamps[job().status]" aria-hidden="true" />
    <a class="grow" [routerLink]="file ? ['/result', file.id] : null">
      <span class="file-name">{{ file?.name ?? job().name }}</span>
      @if (file) {
        <span class="soft counter">{{ file.media | mediaFacts: file.format }}</span>
      } @else if (message(); as message) {
        <span class="error">{{ message.title }}</span>
        @if (job().failure?.code !== 'no-audio') {
          <span class="soft">{{ message.advice }}</span>
        }
      } @else {
        <span class="soft">
          {{ job().status | jobStatus }} {{ job().status === 'running' ? (job().progress | percent) : '' }}
        </span>
      }
    </a>
    @if (isPending(job())) {
      <button class="key" data-testid="cancel" [attr.aria-label]="'Cancel ' + job().name" (click)="cancelled.emit()">
        <ion-icon [icon]="icons.closeSharp" aria-hidden="true" />
      </button>
    } @else if (canRetry(job())) {
      <button class="key" data-testid="retry" [attr.aria-label]="'Retry ' + job().name" (click)="retried.emit()">
        <ion-icon [icon]="icons.refreshSharp" aria-hidden="true" />
      </button>
    }
  `,
  styles: `
    :host {
      gap: 12px;
      border-bottom: 1px solid var(--edge);
    }
    a {
      display: grid;
      padding: 10px 0;
      color: inherit;
      font-size: 0.875rem;
      text-decoration: none;
    }
    a[href]:active {
      opacity: 0.6;
    }
    .file-name {
      font-size: 1rem;
      justify-self: start;
    }
    .lamp {
      flex: none;
      color: var(--ink-soft);
      font-size: 1.25rem;
    }
    :host([data-status='running']) .lamp,
    :host([data-status='succeeded']) .lamp {
      color: var(--signal-ink);
    }
    :host([data-status='failed']) .lamp {
      color: var(--alarm);
    }
  `,
})
export class JobRow {
  readonly job = input.required<ExportJob>();
  readonly made = input<OutputFile>();
  readonly cancelled = output();
  readonly retried = output();

  protected readonly message = computed(() => {
    const { failure } = this.job();
    return failure && describeFailure(failure);
  });
  protected readonly isPending = isPending;
  protected readonly canRetry = canRetry;
  protected readonly lamps = LAMPS;
  protected readonly icons = { closeSharp, refreshSharp };
}
