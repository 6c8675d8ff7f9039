import { PercentPipe } from '@angular/common';
import { Component, computed, inject, input, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonContent, NavController } from '@ionic/angular';
import { interval, map } from 'rxjs';
import { JobStatusPipe } from '../../pipes/job-status.pipe';
import { TimecodePipe } from '../../pipes/timecode.pipe';
import { Prompts } from '../../services/device/prompts';
import { ExportQueue } from '../../services/export/export-queue';
import { Library } from '../../services/library/library';
import { whileOnScreen } from '../../services/preview/on-screen';
import { canRetry } from '../../shared/model/queue-rules';
import { TOOLS } from '../../shared/model/tools';
import { ActionBar } from '../../shared/ui/action-bar';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { Reels } from './reels';

/** Earlier than this, a guess at the time left is mostly start-up time. */
const FIRST_GUESS_AT = 0.03;

@Component({
  selector: 'app-progress-page',
  imports: [ActionBar, IonContent, JobStatusPipe, Notice, PageHeader, PercentPipe, Reels, TimecodePipe],
  templateUrl: './progress-page.html',
  styleUrl: './progress-page.css',
})
export class ProgressPage {
  private readonly jobs = inject(Library).jobs;
  private readonly navigation = inject(NavController);
  private readonly prompts = inject(Prompts);
  protected readonly queue = inject(ExportQueue);
  private readonly now = toSignal(interval(500).pipe(map(() => Date.now())), { initialValue: Date.now() });

  readonly id = input.required<string>();
  protected readonly job = computed(() => this.jobs.get(this.id()));
  protected readonly tools = TOOLS;
  protected readonly canRetry = canRetry;

  protected readonly elapsedUs = computed(() => {
    const { startedAt, finishedAt } = this.job() ?? {};
    return startedAt
      ? Math.max(0, (finishedAt ? Date.parse(finishedAt) : this.now()) - Date.parse(startedAt)) * 1000
      : 0;
  });
  protected readonly leftUs = computed(() => {
    const elapsedUs = this.elapsedUs();
    const job = untracked(this.job);
    return job?.status === 'running' && job.progress > FIRST_GUESS_AT
      ? (elapsedUs * (1 - job.progress)) / job.progress
      : null;
  });
  private readonly succeeded = computed(() => this.job()?.status === 'succeeded');

  constructor() {
    whileOnScreen(() => {
      if (!this.succeeded()) return;
      const result = ['/result', this.id()];
      void untracked(() => this.navigation.navigateForward(result, { replaceUrl: true, animated: false }));
    });
  }

  protected retry(): void {
    void this.prompts.attempt(() => this.queue.retry(this.id()));
  }

  protected async dismiss(): Promise<void> {
    const id = this.id();
    if (!(await this.navigation.pop())) await this.navigation.navigateBack('/home/tools');
    await this.prompts.attempt(() => this.jobs.remove(id));
  }
}
