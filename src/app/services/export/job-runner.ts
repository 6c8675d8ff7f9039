import { inject, Injectable } from '@angular/core';
import { sourceIdsOf } from '../../shared/model/composition';
import { Failure, FailureError, failureOf } from '../../shared/model/failure';
import { MediaInfo } from '../../shared/model/media-info';
import { ExportJob } from '../../shared/model/records';
import { findMismatch } from '../../shared/planning/check-output';
import { Plan } from '../../shared/planning/plan';
import { withCorrectedSize, withoutFailedRoutes } from '../../shared/planning/replan';
import { Engine } from '../engine/engine';
import { SourcesById } from '../engine/engine-api';
import { clearScratch, scratchFolder } from '../files/scratch';
import { Sources } from '../files/sources';
import { Outputs } from './outputs';
import { Planner } from './planner';
import { startWatchdog } from './watchdog';

/** Failures that another route might not have. */
const ROUTE_FAULTS: readonly Failure['code'][] = ['engine', 'wrong-output', 'stalled'];
const MOST_ATTEMPTS = 16;

/** Takes one job from its request to a checked, listed output, and leaves nothing else behind. */
@Injectable({ providedIn: 'root' })
export class JobRunner {
  private readonly engine = inject(Engine);
  private readonly outputs = inject(Outputs);
  private readonly planner = inject(Planner);
  private readonly sources = inject(Sources);

  async run(job: ExportJob, onProgress: (done: number) => void, signal: AbortSignal): Promise<void> {
    const sources = await this.sources.openAll(sourceIdsOf(job.request.composition));
    let device = await this.planner.capabilities();
    let shown = 0;
    for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
      const plan = this.planner.plan(job.request, device);
      const path = `${scratchFolder(job.id)}/output`;
      // A further attempt fills what is left of the bar. One that may have to be repeated leaves some.
      const [from, to] = [shown, plan.kind === 'video' && plan.maxBytes !== null ? (shown + 4) / 5 : 1];
      try {
        const media = await this.make(
          plan,
          sources,
          path,
          (done) => onProgress((shown = from + Math.min(done, 1) * (to - from))),
          signal,
        );
        const corrected = withCorrectedSize(plan, media.sizeBytes, device);
        if (!corrected) return await this.commit(job, plan, path, media, sources, signal);
        device = corrected;
      } catch (error) {
        const fallback = withoutFailedRoutes(plan, device);
        if (signal.aborted || !fallback || !ROUTE_FAULTS.includes(failureOf(error).code)) throw error;
        console.warn(`A fast route failed, so the job is planned again. ${JSON.stringify(failureOf(error))}`);
        device = fallback;
      } finally {
        await clearScratch(job.id).catch(() => undefined); // What stays is swept at the next launch.
      }
    }
    throw new FailureError({ code: 'wrong-output', detail: 'It stayed over the size limit.' });
  }

  /** Writes the plan's output to `path`, and returns what it is, if it is what was planned. */
  private async make(
    plan: Plan,
    sources: SourcesById,
    path: string,
    onProgress: (done: number) => void,
    signal: AbortSignal,
  ): Promise<MediaInfo> {
    await this.planner.requireSpace(plan);
    signal.throwIfAborted();
    const stop = new AbortController();
    const cancel = () => stop.abort(signal.reason);
    const watchdog = startWatchdog(() => stop.abort(new FailureError({ code: 'stalled' })));
    const report = (done: number) => {
      watchdog.feed();
      onProgress(done);
    };
    signal.addEventListener('abort', cancel);
    try {
      const media = await this.engine.run(plan, sources, path, report, stop.signal);
      const detail = findMismatch(plan.expected, media);
      if (detail) throw new FailureError({ code: 'wrong-output', detail });
      return media;
    } finally {
      watchdog.stop();
      signal.removeEventListener('abort', cancel);
    }
  }

  private commit(
    { id, name }: ExportJob,
    { kind, fileType }: Plan,
    path: string,
    media: MediaInfo,
    sources: SourcesById,
    signal: AbortSignal,
  ): Promise<void> {
    const sourceCutShort = Object.values(sources).some((source) => source.media.cutShort);
    return this.outputs.add(
      path,
      {
        id,
        stem: name,
        kind,
        format: fileType.extension,
        mimeType: fileType.mimeType,
        media,
        sourceCutShort,
      },
      signal,
    );
  }
}
