import { inject, Injectable } from '@angular/core';
import { inQueueOrder } from '../../shared/model/queue-rules';
import { isPending } from '../../shared/model/records';
import { ifUnused, whenUnused } from '../files/locks';
import { sweepScratch } from '../files/scratch';
import { Sources } from '../files/sources';
import { Library } from '../library/library';
import { ExportQueue } from './export-queue';
import { Outputs } from './outputs';

/** Settles whatever a closed or killed app left half done. Another tab's live work is left alone until that tab goes. */
@Injectable({ providedIn: 'root' })
export class Recovery {
  private readonly library = inject(Library);
  private readonly outputs = inject(Outputs);
  private readonly queue = inject(ExportQueue);
  private readonly sources = inject(Sources);
  private readonly watched = new Set<string>();

  async run(): Promise<void> {
    const { jobs, outputs } = this.library;
    await Promise.allSettled([this.outputs.emptyTrash(), this.sweep()]);
    const unsettled = jobs
      .all()
      .filter((job) => isPending(job) || (job.status === 'succeeded') !== !!outputs.get(job.id));
    const waiting: string[] = [];
    for (const { id } of inQueueOrder(unsettled)) {
      await ifUnused(id, async () => {
        if ((await this.settle(id)) === 'queued') waiting.push(id);
      });
    }
    await this.queue.retry(...waiting);

    jobs.all$.subscribe((all) => {
      const foreign = all.filter((job) => isPending(job) && !this.queue.has(job.id) && !this.watched.has(job.id));
      for (const { id } of inQueueOrder(foreign)) this.watch(id).catch(console.warn);
    });
  }

  /** Takes over another tab's job if that tab goes before the job has ended. */
  private async watch(id: string): Promise<void> {
    this.watched.add(id);
    const state = await whenUnused(id, () => this.settle(id));
    if (state === 'queued') await this.queue.retry(id);
    this.watched.delete(id);
    await this.sweep();
  }

  private async sweep(): Promise<void> {
    await Promise.all([sweepScratch(), this.sources.sweep()]);
  }

  private async settle(id: string): Promise<'queued' | 'settled'> {
    const { jobs, outputs } = this.library;
    const [job, output] = await Promise.all([jobs.reload(id), outputs.reload(id)]);
    if (!job) return 'settled';
    if (output) {
      if (job.status === 'succeeded') return 'settled';
      await jobs.put({ ...job, status: 'succeeded', progress: 1, failure: null, finishedAt: output.createdAt });
      return 'settled';
    }
    await this.outputs.removeUnlisted(id);
    if (job.status === 'succeeded') await jobs.remove(id);
    if (job.status === 'running') {
      await jobs.put({
        ...job,
        status: 'failed',
        failure: { code: 'interrupted' },
        finishedAt: new Date().toISOString(),
      });
    }
    return job.status === 'queued' ? 'queued' : 'settled';
  }
}
