import { Remote, wrap } from 'comlink';
import { FailureError } from '../../shared/model/failure';
import { transferFailures } from './failure-transfer';

transferFailures();

/** One of the bundled workers, and calls to it that end when it does. */
export class WorkerLink<Api> {
  private readonly worker: Worker;
  private readonly remote: Remote<Api>;
  private readonly waiting = new Set<(reason: Error) => void>();
  private endedBy: Error | null = null;

  constructor(name: string) {
    this.worker = new Worker(new URL(`workers/${name}.worker.js`, document.baseURI), { type: 'module' });
    this.worker.onerror = (event) =>
      this.end(new FailureError({ code: 'engine', detail: event.message || 'A worker failed' }));
    this.remote = wrap<Api>(this.worker);
  }

  get ended(): boolean {
    return this.endedBy !== null;
  }

  get idle(): boolean {
    return this.waiting.size === 0;
  }

  call<T>(use: (remote: Remote<Api>) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      if (this.endedBy) return reject(this.endedBy);
      this.waiting.add(reject);
      use(this.remote)
        .then(resolve, reject)
        .finally(() => this.waiting.delete(reject));
    });
  }

  /** Stops the worker and all that it started. Calls under way fail with `reason`. */
  end(reason = new Error('The worker was stopped.')): void {
    this.endedBy ??= reason;
    this.worker.terminate();
    for (const reject of this.waiting) reject(reason);
  }
}
