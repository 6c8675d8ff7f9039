import { inject, Injectable, signal } from '@angular/core';
import { concatMap, Subject } from 'rxjs';
import { sourceIdsOf } from '../../shared/model/composition';
import { Failure, failureOf } from '../../shared/model/failure';
import { canRetry, replacedJobs } from '../../shared/model/queue-rules';
import { ExportJob, isPending } from '../../shared/model/records';
import { Lifecycle } from '../device/lifecycle';
import { markAllInUse, Release } from '../files/locks';
import { Sources } from '../files/sources';
import { Library } from '../library/library';
import { JobRunner } from './job-runner';

export type NewJob = Pick<ExportJob, 'tool' | 'name' | 'request' | 'projectId'>;

/** One file of a batch. With a failure, it is only listed. */
export type BatchJob = NewJob & { readonly failure?: Failure };

interface Entry {
  readonly id: string;
  readonly cancellation: AbortController;
  readonly release: Release;
}

/** Held by the tab whose job runs. */
const TURN_LOCK = 'export';
/** The bar reaches its end only when the output has been checked. */
const MOST_UNFINISHED = 0.99;
const WAITING = { status: 'queued', progress: 0, failure: null, startedAt: null, finishedAt: null } as const;
const now = () => new Date().toISOString();

/** Runs jobs one at a time, in the order given, and keeps their records. */
@Injectable({ providedIn: 'root' })
export class ExportQueue {
  private readonly library = inject(Library);
  private readonly jobs = this.library.jobs;
  private readonly lifecycle = inject(Lifecycle);
  private readonly runner = inject(JobRunner);
  private readonly sources = inject(Sources);
  private readonly entries = new Map<string, Entry>();
  private readonly waiting$ = new Subject<Entry>();
  /** The jobs whose turn came while their batch was paused. */
  private readonly held: Entry[] = [];
  private readonly cancellations = new BroadcastChannel('cancellations');
  private lastQueuedMs = 0;

  /** The lack of space that holds the batch back. Single jobs still run. */
  readonly pausedBy = signal<Failure | null>(null);

  constructor() {
    this.waiting$.pipe(concatMap((entry) => navigator.locks.request(TURN_LOCK, () => this.run(entry)))).subscribe();
    this.cancellations.onmessage = ({ data }: MessageEvent<string[]>) => void this.cancelOwn(data);
  }

  /** Whether this tab runs the job, or will. */
  has(id: string): boolean {
    return this.entries.has(id);
  }

  /** Returns the job's id, once it is stored. */
  async add(job: NewJob): Promise<string> {
    this.makeWay(false);
    const record = this.newRecord(job, false);
    await this.enqueue([record]);
    return record.id;
  }

  async addBatch(jobs: readonly BatchJob[]): Promise<void> {
    this.makeWay(true);
    this.resume();
    await this.enqueue(jobs.map((job) => this.newRecord(job, true)));
  }

  /** Queues jobs that failed, were cancelled, or were left waiting by a tab that is gone. */
  async retry(...ids: string[]): Promise<void> {
    const jobs = ids.flatMap((id) => (this.entries.has(id) ? [] : (this.jobs.get(id) ?? [])));
    await this.enqueue(
      jobs.filter((job) => job.status === 'queued' || canRetry(job)).map((job) => ({ ...job, ...WAITING })),
    );
  }

  /** Also reaches the jobs of other tabs. */
  cancel(...ids: string[]): Promise<void> {
    this.cancellations.postMessage(ids);
    return this.cancelOwn(ids);
  }

  private async cancelOwn(ids: readonly string[]): Promise<void> {
    const entries = ids.flatMap((id) => this.entries.get(id) ?? []);
    for (const entry of entries) entry.cancellation.abort();
    const waiting = entries.filter(({ id }) => this.jobs.get(id)?.status === 'queued');
    await Promise.all(waiting.map((entry) => this.finish(entry, { status: 'cancelled' })));
    // The job that lacked the space is the first that is held.
    if (this.held[0]?.cancellation.signal.aborted) this.resume();
  }

  resume(): void {
    this.pausedBy.set(null);
    for (const entry of this.held.splice(0)) this.waiting$.next(entry);
  }

  /** Forgets those of the jobs that have ended. Their outputs stay. */
  async clear(jobs: readonly ExportJob[]): Promise<void> {
    await Promise.all(jobs.filter((job) => !isPending(job)).map(({ id }) => this.jobs.remove(id)));
  }

  private makeWay(forBatch: boolean): void {
    this.clear(replacedJobs(this.jobs.all(), forBatch, Date.now())).catch(() => undefined); // The next job tries again.
  }

  private newRecord({ failure, ...job }: BatchJob, inBatch: boolean): ExportJob {
    // The times give the order after a restart, so no two may be equal.
    this.lastQueuedMs = Math.max(Date.now(), this.lastQueuedMs + 1);
    const queuedAt = new Date(this.lastQueuedMs).toISOString();
    const record = { ...job, ...WAITING, id: crypto.randomUUID(), inBatch, queuedAt };
    return failure ? { ...record, status: 'failed', failure, finishedAt: queuedAt } : record;
  }

  /** Stores the jobs, and lines up those that wait. Throws if one can't be stored; the others still run. */
  private async enqueue(jobs: readonly ExportJob[]): Promise<void> {
    const results = await Promise.allSettled(jobs.map((job) => this.store(job)));
    for (const result of results) if (result.status === 'fulfilled' && result.value) this.waiting$.next(result.value);
    const refused = results.find((result) => result.status === 'rejected');
    if (refused) throw refused.reason;
  }

  private async store(job: ExportJob): Promise<Entry | void> {
    if (!isPending(job)) return this.jobs.put(job);
    const { id } = job;
    const marked = markAllInUse([id, ...sourceIdsOf(job.request.composition)]);
    const entry = { id, cancellation: new AbortController(), release: () => void marked.then((release) => release()) };
    this.entries.set(id, entry);
    try {
      await marked;
      await this.jobs.put(job);
      return entry;
    } catch (error) {
      this.forget(entry);
      throw error;
    }
  }

  private async run(entry: Entry): Promise<void> {
    const { id, cancellation } = entry;
    const job = this.jobs.get(id);
    if (!job || cancellation.signal.aborted) return;
    if (job.inBatch && this.pausedBy()) return void this.held.push(entry);
    // Two tabs can both have taken up a job.
    const made = await this.library.outputs.reload(id).catch(() => undefined);
    if (cancellation.signal.aborted) return;
    if (made) return this.finish(entry, { status: 'succeeded', progress: 1 });
    try {
      await this.update(id, { status: 'running', startedAt: now() });
      if (job.inBatch) await this.dropSpentSources();
      await this.runner.run(job, (done) => this.showProgress(id, done), cancellation.signal);
      await this.finish(entry, { status: 'succeeded', progress: 1 });
    } catch (error) {
      const failure = this.lifecycle.explain(id, failureOf(error));
      if (cancellation.signal.aborted) await this.finish(entry, { status: 'cancelled' });
      else if (job.inBatch && failure.code === 'no-space') await this.pauseAt(entry, failure);
      else await this.finish(entry, { status: 'failed', failure });
    }
  }

  /** The workspace copies of a long batch would otherwise take the space that its outputs need. */
  private async dropSpentSources(): Promise<void> {
    const done = this.jobs.all().filter((job) => job.inBatch && job.status === 'succeeded');
    const spent = done
      .flatMap((job) => sourceIdsOf(job.request.composition))
      .filter((id) => this.library.sources.get(id));
    await Promise.allSettled(spent.map((id) => this.sources.removeIfUnused(id, () => false)));
  }

  private async pauseAt(entry: Entry, failure: Failure): Promise<void> {
    this.pausedBy.set(failure);
    this.held.push(entry);
    await this.update(entry.id, WAITING);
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
