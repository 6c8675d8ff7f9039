import { PercentPipe } from '@angular/common';
import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular';
import { chevronForwardSharp } from 'ionicons/icons';
import { Library } from '../../services/library/library';
import { describeFailure } from '../../shared/model/failure-message';
import { isPending } from '../../shared/model/records';

/** Shows on Home that a job is under way, or was interrupted. */
@Component({
  selector: 'app-job-strip',
  imports: [IonIcon, PercentPipe, RouterLink],
  template: `
    @if (job(); as job) {
      <a class="window" data-testid="job-strip" [routerLink]="['/progress', job.id]">
        <span class="grow">{{ job.failure ? describe(job.failure).title : 'Exporting ' + job.name }}</span>
        @if (!job.failure) {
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
  private readonly jobs = inject(Library).jobs.all;
  protected readonly job = computed(
    () => this.jobs().find(isPending) ?? this.jobs().find((job) => job.failure?.code === 'interrupted'),
  );
  protected readonly chevron = chevronForwardSharp;
  protected readonly describe = describeFailure;
}
