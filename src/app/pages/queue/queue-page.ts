import { PercentPipe } from '@angular/common';
import { Component, computed, inject } from '@angular/core';
import { IonButton, IonContent, IonIcon, NavController } from '@ionic/angular';
import { downloadSharp, listSharp, shareSocialSharp } from 'ionicons/icons';
import { QueueTallyPipe } from '../../pipes/queue-tally.pipe';
import { Prompts } from '../../services/device/prompts';
import { ExportQueue } from '../../services/export/export-queue';
import { OutputActions } from '../../services/export/output-actions';
import { Library } from '../../services/library/library';
import { canRetry, inQueueOrder } from '../../shared/model/queue-rules';
import { ExportJob, isPending } from '../../shared/model/records';
import { ActionBar } from '../../shared/ui/action-bar';
import { EmptyState } from '../../shared/ui/empty-state';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { JobRow } from './job-row';

const idsOf = (jobs: readonly ExportJob[]) => jobs.map(({ id }) => id);

@Component({
  selector: 'app-queue-page',
  imports: [
    ActionBar,
    EmptyState,
    IonButton,
    IonContent,
    IonIcon,
    JobRow,
    Notice,
    PageHeader,
    PercentPipe,
    QueueTallyPipe,
  ],
  templateUrl: './queue-page.html',
  styleUrl: './queue-page.css',
})
export class QueuePage {
  protected readonly actions = inject(OutputActions);
  protected readonly library = inject(Library);
  protected readonly navigation = inject(NavController);
  private readonly prompts = inject(Prompts);
  protected readonly queue = inject(ExportQueue);

  /** Failures come first, where they are seen however long the list is. */
  protected readonly jobs = computed(() =>
    inQueueOrder(this.library.jobs.all()).sort((a, b) => Number(!a.failure) - Number(!b.failure)),
  );
  protected readonly pending = computed(() => this.jobs().filter(isPending));
  protected readonly retriable = computed(() => this.jobs().filter(canRetry));
  protected readonly outputs = computed(() => this.jobs().flatMap(({ id }) => this.library.outputs.get(id) ?? []));
  protected readonly done = computed(
    () => 1 - this.pending().reduce((left, job) => left + 1 - job.progress, 0) / this.jobs().length,
  );
  protected readonly icons = { downloadSharp, listSharp, shareSocialSharp };

  protected cancel(jobs: readonly ExportJob[]): void {
    void this.queue.cancel(...idsOf(jobs));
  }

  protected retry(jobs: readonly ExportJob[]): void {
    void this.prompts.attempt(() => this.queue.retry(...idsOf(jobs)));
  }

  protected clear(): void {
    void this.prompts.attempt(() => this.queue.clear(this.jobs()));
  }
}
