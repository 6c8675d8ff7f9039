import { inject, Injectable } from '@angular/core';
import { KeepAwake } from '@capacitor-community/keep-awake';
import { App } from '@capacitor/app';
import { BehaviorSubject, combineLatest, concatMap, distinctUntilChanged, skipWhile } from 'rxjs';
import { Failure } from '../../shared/model/failure';
import { isPending } from '../../shared/model/records';
import { Library } from '../library/library';

/** How it shows when the system takes files, codecs or workers from an app in the background. */
const SIGNS_OF_SLEEP: readonly Failure['code'][] = ['engine', 'stalled', 'source-gone', 'device'];

/** What leaving the app, and leaving it alone, mean for a job. Both plugins also work in browsers. */
@Injectable({ providedIn: 'root' })
export class Lifecycle {
  private readonly jobs = inject(Library).jobs;
  private readonly active$ = new BehaviorSubject(true);
  /** The jobs whose present run has been in the background. */
  private slept = new Set<string>();

  start(): void {
    void App.addListener('appStateChange', ({ isActive }) => this.active$.next(isActive));
    combineLatest([this.jobs.all$, this.active$]).subscribe(([jobs, active]) => {
      const running = jobs.filter((job) => job.status === 'running').map((job) => job.id);
      this.slept = new Set(running.filter((id) => !active || this.slept.has(id)));
    });
    // A browser drops the hold when the page is hidden, and refuses it on low battery.
    combineLatest([this.jobs.all$, this.active$], (jobs, active) => active && jobs.some(isPending))
      .pipe(
        distinctUntilChanged(),
        skipWhile((hold) => !hold),
        concatMap((hold) => (hold ? KeepAwake.keepAwake() : KeepAwake.allowSleep()).catch(() => undefined)),
      )
      .subscribe();
  }

  /** Why a running job failed. If the background was not to blame, a retry shows the true cause. */
  explain(jobId: string, failure: Failure): Failure {
    return this.slept.has(jobId) && SIGNS_OF_SLEEP.includes(failure.code) ? { code: 'interrupted' } : failure;
  }
}
