import { toSignal } from '@angular/core/rxjs-interop';
import { BehaviorSubject, distinctUntilChanged, map, Observable, shareReplay } from 'rxjs';
import { FailureError } from '../../shared/model/failure';
import { RecordStore } from './record-store';

/** The records of one kind: all in memory, and each stored under its id. Must be made in an injection context. */
export class RecordTable<T extends { readonly id: string }> {
  private readonly records$ = new BehaviorSubject<ReadonlyMap<string, T>>(new Map());
  private readonly records = toSignal(this.records$, { requireSync: true });
  readonly all$ = this.records$.pipe(
    map((records) => [...records.values()]),
    shareReplay(1),
  );
  readonly all = toSignal(this.all$, { requireSync: true });

  constructor(
    readonly kind: string,
    private readonly store: RecordStore,
  ) {}

  get(id: string): T | undefined {
    return this.records().get(id);
  }

  watch(id: string): Observable<T | undefined> {
    return this.records$.pipe(
      map((records) => records.get(id)),
      distinctUntilChanged(),
    );
  }

  /** Shows the record once it is stored. */
  async put(record: T): Promise<void> {
    await this.store.write(this.kind, record).catch(notSaved);
    this.show([record]);
  }

  async remove(id: string): Promise<void> {
    await this.store.remove(this.kind, id).catch(notSaved);
    this.hide(id);
  }

  /** Reads a record again, since another tab may have changed it. */
  async reload(id: string): Promise<T | undefined> {
    const record = (await this.store.read(this.kind, id)) as T | undefined;
    if (record) this.show([record]);
    else this.hide(id);
    return record;
  }

  /** Changes what the screens see, without storing it. */
  show(records: readonly T[]): void {
    const next = new Map(this.records$.value);
    for (const record of records) next.set(record.id, record);
    this.records$.next(next);
  }

  private hide(id: string): void {
    const next = new Map(this.records$.value);
    next.delete(id);
    this.records$.next(next);
  }
}

function notSaved(error: unknown): never {
  const full = error instanceof DOMException && error.name === 'QuotaExceededError';
  throw new FailureError({ code: full ? 'no-space' : 'not-saved' });
}
