import { PercentPipe } from '@angular/common';
import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular';
import { chevronForwardSharp } from 'ionicons/icons';
import { QueueTallyPipe } from '../../pipes/queue-tally.pipe';
import { ExportQueue } from '../../services/export/export-queue';
import { Library } from '../../services/library/library';
import { describeFailure } from '../../shared/model/failure-message';
import { isPending } from '../../shared/model/records';

/** Shows on Home that a job is under way or has failed, or that there is a batch, and leads there. */
@Component({
  selector: 'app-job-strip',
  imports: [IonIcon, PercentPipe, QueueTallyPipe, RouterLink],
  template: `
    @if (shown()[0]; as job) {
      @let several = job.inBatch || shown().length > 1;
      <a class="window" data-testid="job-strip" [routerLink]="several ? ['/queue'] : ['/progress', job.id]">
        @if (several) {
          <span class="label">{{ paused() ? 'Paused' : 'Queue' }}</span>
          <span class="grow">{{ jobs() | queueTally }}</span>
        } @else if (job.failure; as failure) {
          <span class="grow">{{ describe(failure).title }}</span>
        } @else {
          <span class="grow">Exporting {{ job.name }}</span>
          <span class="counter">{{ job.progress | percent }}</span>
        }
        <ion-icon [icon]="chevron" aria-hidden="true" />
      </a>
    }
  `,
  styles: `
    a {
      flex-direction: row;
      align-items: center;
      min-height: 48px;
      padding: 0 var(--gutter);
      border-top: 2px solid var(--signal);
      border-radius: 0;
      text-decoration: none;
    }
    .grow {
      flex: 1;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  `,
})
export class JobStrip {
  protected readonly jobs = inject(Library).jobs.all;
  protected readonly paused = inject(ExportQueue).pausedBy;
  protected readonly shown = computed(() => this.jobs().filter((job) => job.inBatch || job.failure || isPending(job)));
  protected readonly chevron = chevronForwardSharp;
  protected readonly describe = describeFailure;
}
