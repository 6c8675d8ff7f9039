import { toMicroseconds } from '../../shared/time/time-range';

/** What playback keeps time by. */
export interface Clock {
  readonly playedUs: number;
  /** Starts it. Resolves when all has been played, or playback is stopped. */
  run(): Promise<void>;
}

/** For what has no sound. Unlike Web Audio, it may start without a tap. */
export class SilentClock implements Clock {
  private startedAt: number | null = null;

  constructor(
    private readonly durationUs: number,
    private readonly signal: AbortSignal,
  ) {}

  get playedUs(): number {
    return this.startedAt === null
      ? 0
      : Math.min(this.durationUs, toMicroseconds((performance.now() - this.startedAt) / 1000));
  }

  run(): Promise<void> {
    this.startedAt = performance.now();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.durationUs / 1000);
      this.signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
    });
  }
}
