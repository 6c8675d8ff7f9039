import { inject, Injectable } from '@angular/core';
import { sourceIdsOf } from '../../shared/model/composition';
import { Failure, FailureError, failureOf } from '../../shared/model/failure';
import { ExportJob } from '../../shared/model/records';
import { findMismatch } from '../../shared/planning/check-output';
import { Plan } from '../../shared/planning/plan';
import { withoutFastRoutes } from '../../shared/planning/plan-export';
import { Engine } from '../engine/engine';
import { clearScratch, scratchFolder } from '../files/scratch';
import { Sources } from '../files/sources';
import { Outputs } from './outputs';
import { Planner } from './planner';
import { startWatchdog } from './watchdog';

/** Failures that another engine might not have. */
const ENGINE_FAULTS: readonly Failure['code'][] = ['engine', 'wrong-output', 'stalled'];

/** Takes one job from its request to a checked, listed output, and leaves nothing else behind. */
@Injectable({ providedIn: 'root' })
export class JobRunner {
  private readonly engine = inject(Engine);
  private readonly outputs = inject(Outputs);
  private readonly planner = inject(Planner);
  private readonly sources = inject(Sources);

  async run(job: ExportJob, onProgress: (done: number) => void, signal: AbortSignal): Promise<void> {
    const device = await this.planner.capabilities();
    const plan = this.planner.plan(job.request, device);
    try {
      await this.attempt(job, plan, onProgress, signal);
    } catch (error) {
      const fallback = withoutFastRoutes(plan, device);
      if (signal.aborted || !fallback || !ENGINE_FAULTS.includes(failureOf(error).code)) throw error;
      console.warn('A fast route failed, so the job runs again on ffmpeg.wasm.', failureOf(error));
      await this.attempt(job, this.planner.plan(job.request, fallback), onProgress, signal);
    }
  }

  private async attempt(
    job: ExportJob,
    plan: Plan,
    onProgress: (done: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    await this.planner.requireSpace(plan);
    const sources = await this.sources.openAll(sourceIdsOf(job.request.composition));
    const path = `${scratchFolder(job.id)}/output`;
    const stop = new AbortController();
    const cancel = () => stop.abort(signal.reason);
    const watchdog = startWatchdog(() => stop.abort(new FailureError({ code: 'stalled' })));
    signal.addEventListener('abort', cancel);
    try {
      signal.throwIfAborted();
      const report = (done: number) => {
        watchdog.feed();
        onProgress(done);
      };
      const media = await this.engine.run(plan, sources, path, report, stop.signal);
      const detail = findMismatch(plan.expected, media);
      if (detail) throw new FailureError({ code: 'wrong-output', detail });
      await this.outputs.add(
        path,
        {
          id: job.id,
          stem: job.name,
          kind: plan.kind,
          format: plan.fileType.extension,
          mimeType: plan.fileType.mimeType,
          media,
          sourceCutShort: Object.values(sources).some((source) => source.media.cutShort),
        },
        signal,
      );
    } finally {
      watchdog.stop();
      signal.removeEventListener('abort', cancel);
      await clearScratch(job.id).catch(() => undefined); // What stays is swept at the next launch.
    }
  }
}
