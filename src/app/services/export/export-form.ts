import { computed, inject, linkedSignal, resource, Signal, signal, untracked } from '@angular/core';
import { NavController } from '@ionic/angular';
import { singleClip } from '../../shared/model/composition';
import { Failure, failureOf } from '../../shared/model/failure';
import { Tool, TOOLS } from '../../shared/model/tools';
import { Batch } from '../../shared/planning/batch';
import { Plan } from '../../shared/planning/plan';
import { Importer } from '../files/importer';
import { Library } from '../library/library';
import { BatchJob, ExportQueue, NewJob } from './export-queue';
import { Planner } from './planner';

interface Outcome {
  readonly job: BatchJob;
  readonly plan?: Plan;
}

/** A file that couldn't be read was never taken in. */
const NO_SOURCE = singleClip('none');

/**
 * What every tool's screen does with its choices: plans them as they change, and starts the job, or one for each
 * file of a batch. Must be made in an injection context.
 */
export class ExportForm {
  private readonly navigation = inject(NavController);
  private readonly planner = inject(Planner);
  private readonly queue = inject(ExportQueue);
  private readonly sources = inject(Library).sources;
  private readonly refused = inject(Importer).refused();
  private readonly device = resource({ loader: () => this.planner.capabilities() });

  private readonly outcomes = computed<Outcome[]>(() => {
    const [device, jobs] = [this.device.value(), this.jobs()];
    if (!device) return [];
    const planned = jobs.map((job) => {
      try {
        return { job, plan: this.planner.plan(job.request, device) };
      } catch (error) {
        return { job: { ...job, name: this.fileNameOf(job), failure: failureOf(error) } };
      }
    });
    return [...planned, ...this.unread().map((job) => ({ job }))];
  });
  readonly plans = computed(() => this.outcomes().flatMap(({ plan }) => plan ?? []));

  /** For a batch, the plan of its first good file. */
  readonly plan = computed(() => this.plans()[0] ?? null);
  /** Null for a single file. */
  readonly batch = computed<Batch | null>(() => {
    const skipped = this.outcomes().flatMap(({ job: { name, failure } }) => (failure ? { name, failure } : []));
    return this.outcomes().length > 1 ? { plans: this.plans(), skipped } : null;
  });
  /** Why nothing can start, until the choices change. */
  readonly failure = linkedSignal<Outcome[], Failure | null>({
    source: this.outcomes,
    computation: ([first]) => (this.plan() ? null : (first?.job.failure ?? null)),
  });
  readonly starting = signal(false);

  constructor(private readonly jobs: Signal<readonly NewJob[]>) {}

  async start(): Promise<void> {
    const [plan, [job]] = [this.plan(), this.jobs()];
    if (!plan || !job || this.starting()) return;
    this.starting.set(true);
    this.failure.set(null);
    try {
      // Each later file of a batch is checked when its turn comes.
      await this.planner.requireSpace(plan);
      if (this.batch()) {
        await this.queue.addBatch(this.outcomes().map((outcome) => outcome.job));
        await this.navigation.navigateForward('/queue', { replaceUrl: true, animated: false });
      } else await this.navigation.navigateForward(['/progress', await this.queue.add(job)], { animated: false });
    } catch (error) {
      this.failure.set(failureOf(error));
    } finally {
      this.starting.set(false);
    }
  }

  /** The files that were picked with these, and refused, as jobs that have already failed. */
  private unread(): BatchJob[] {
    const [job] = this.jobs();
    const tool: Tool | undefined = job && TOOLS[job.tool];
    if (!job || tool?.takes !== 'batch') return [];
    return this.refused.map((refusal) => ({ ...job, ...refusal, request: { ...job.request, composition: NO_SOURCE } }));
  }

  private fileNameOf({ name, request }: NewJob): string {
    return untracked(() => this.sources.get(request.composition.clips[0].sourceId))?.fileName ?? name;
  }
}
