import { inject, Injectable } from '@angular/core';
import { concatMap, Subject } from 'rxjs';
import { sourceIdsOf } from '../../shared/model/composition';
import { failureOf } from '../../shared/model/failure';
import { ExportJob } from '../../shared/model/records';
import { Lifecycle } from '../device/lifecycle';
import { markAllInUse, Release } from '../files/locks';
import { Library } from '../library/library';
import { JobRunner } from './job-runner';

export type NewJob = Pick<ExportJob, 'tool' | 'name' | 'request' | 'projectId'>;

interface Entry {
  readonly id: string;
  readonly cancellation: AbortController;
  readonly release: Release;
}

/** Held by the tab whose job runs. */
const TURN_LOCK = 'export';
/** The bar reaches its end only when the output has been checked. */
const MOST_UNFINISHED = 0.99;
const now = () => new Date().toISOString();

/** Runs jobs one at a time, in the order given, and keeps their records. */
@Injectable({ providedIn: 'root' })
export class ExportQueue {
  private readonly jobs = inject(Library).jobs;
  private readonly lifecycle = inject(Lifecycle);
  private readonly runner = inject(JobRunner);
  private readonly entries = new Map<string, Entry>();
  private readonly waiting$ = new Subject<Entry>();

  constructor() {
    this.waiting$.pipe(concatMap((entry) => navigator.locks.request(TURN_LOCK, () => this.run(entry)))).subscribe();
  }

  /** Returns the job's id, once it is stored. */
  async add(job: NewJob): Promise<string> {
    const id = crypto.randomUUID();
    await this.enqueue({ ...job, id });
    return id;
  }

  /** Queues a job that failed, was cancelled, or was left waiting by a tab that is gone. */
  async retry(id: string): Promise<void> {
    const job = this.jobs.get(id);
    if (job && job.status !== 'succeeded' && !this.entries.has(id)) await this.enqueue(job);
  }

  async cancel(id: string): Promise<void> {
    const entry = this.entries.get(id);
    entry?.cancellation.abort();
    if (entry && this.jobs.get(id)?.status === 'queued') await this.finish(entry, { status: 'cancelled' });
  }

  private async enqueue(job: NewJob & { id: string }): Promise<void> {
    const { id } = job;
    const marked = markAllInUse([id, ...sourceIdsOf(job.request.composition)]);
    const entry = { id, cancellation: new AbortController(), release: () => void marked.then((release) => release()) };
    this.entries.set(id, entry);
    try {
      await marked;
      await this.jobs.put({
        ...job,
        status: 'queued',
        progress: 0,
        failure: null,
        queuedAt: now(),
        startedAt: null,
        finishedAt: null,
      });
    } catch (error) {
      this.forget(entry);
      throw error;
    }
    this.waiting$.next(entry);
  }

  private async run(entry: Entry): Promise<void> {
    const { id, cancellation } = entry;
    const job = this.jobs.get(id);
    if (!job || cancellation.signal.aborted) return;
    try {
      await this.update(id, { status: 'running', startedAt: now() });
      await this.runner.run(job, (done) => this.showProgress(id, done), cancellation.signal);
      await this.finish(entry, { status: 'succeeded', progress: 1 });
    } catch (error) {
      await this.finish(
        entry,
        cancellation.signal.aborted
          ? { status: 'cancelled' }
          : { status: 'failed', failure: this.lifecycle.explain(id, failureOf(error)) },
      );
    }
  }

  private showProgress(id: string, done: number): void {
    const job = this.jobs.get(id);
    const progress = Math.min(done, MOST_UNFINISHED);
    if (job?.status === 'running' && progress > job.progress) this.jobs.show([{ ...job, progress }]);
  }

  private async finish(entry: Entry, change: Partial<ExportJob>): Promise<void> {
    await this.update(entry.id, { ...change, finishedAt: now() });
    this.forget(entry);
  }

  private forget(entry: Entry): void {
    this.entries.delete(entry.id);
    entry.release();
  }

  /** A status that can't be stored still holds while the app is open, and is worked out again at the next launch. */
  private async update(id: string, change: Partial<ExportJob>): Promise<void> {
    const job = this.jobs.get(id);
    if (!job) return;
    const changed = { ...job, ...change };
    this.jobs.show([changed]);
    await this.jobs.put(changed).catch(() => undefined);
  }
}
