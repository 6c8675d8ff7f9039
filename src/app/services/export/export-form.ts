import { computed, inject, linkedSignal, resource, Signal, signal } from '@angular/core';
import { NavController } from '@ionic/angular';
import { Failure, failureOf } from '../../shared/model/failure';
import { Plan } from '../../shared/planning/plan';
import { ExportQueue, NewJob } from './export-queue';
import { Planner } from './planner';

/**
 * What every tool's screen does with its choices: plans them as they change, and starts the job.
 * Must be made in an injection context.
 */
export class ExportForm {
  private readonly navigation = inject(NavController);
  private readonly planner = inject(Planner);
  private readonly queue = inject(ExportQueue);
  private readonly device = resource({ loader: () => this.planner.capabilities() });

  private readonly outcome = computed<{ plan?: Plan; failure?: Failure }>(() => {
    const [device, [job]] = [this.device.value(), this.jobs()];
    try {
      return device && job ? { plan: this.planner.plan(job.request, device) } : {};
    } catch (error) {
      return { failure: failureOf(error) };
    }
  });

  readonly plan = computed(() => this.outcome().plan ?? null);
  /** Why the job can't start, until the choices change. */
  readonly failure = linkedSignal(() => this.outcome().failure ?? null);
  readonly starting = signal(false);

  constructor(private readonly jobs: Signal<readonly NewJob[]>) {}

  async start(): Promise<void> {
    const [plan, [job]] = [this.plan(), this.jobs()];
    if (!plan || !job || this.starting()) return;
    this.starting.set(true);
    this.failure.set(null);
    try {
      await this.planner.requireSpace(plan);
      await this.navigation.navigateForward(['/progress', await this.queue.add(job)], { animated: false });
    } catch (error) {
      this.failure.set(failureOf(error));
    } finally {
      this.starting.set(false);
    }
  }
}
