import { inject, Injectable } from '@angular/core';
import { Storage } from '@ionic/storage-angular';
import { fromEvent, map } from 'rxjs';
import { FORMAT_VERSION } from '../../shared/model/records';

export interface StoredRecord {
  readonly version: number;
  readonly kind: string;
  readonly record: { readonly id: string };
}

const keyOf = (kind: string, id: string) => `${kind}/${id}`;

export const stamp = (kind: string, record: StoredRecord['record']): StoredRecord => ({
  version: FORMAT_VERSION,
  kind,
  record,
});

/** A record of a later release is left as it is, for that release to find again. */
const isReadable = (stored: StoredRecord | null): stored is StoredRecord => stored?.version === FORMAT_VERSION;

/** Keeps versioned records in Ionic Storage, and tells other tabs which ones change. */
@Injectable({ providedIn: 'root' })
export class RecordStore {
  private readonly storage = inject(Storage).create();
  private readonly tabs = new BroadcastChannel('records');

  readonly changedElsewhere$ = fromEvent<MessageEvent<{ kind: string; id: string }>>(this.tabs, 'message').pipe(
    map((event) => event.data),
  );

  async readAll(): Promise<StoredRecord[]> {
    const all: StoredRecord[] = [];
    await (await this.storage).forEach((stored: StoredRecord) => void all.push(stored));
    return all.filter(isReadable);
  }

  async read(kind: string, id: string): Promise<StoredRecord['record'] | undefined> {
    const stored = (await (await this.storage).get(keyOf(kind, id))) as StoredRecord | null;
    return isReadable(stored) ? stored.record : undefined;
  }

  async write(kind: string, record: StoredRecord['record']): Promise<void> {
    await this.keep(stamp(kind, record));
    this.tabs.postMessage({ kind, id: record.id });
  }

  async remove(kind: string, id: string): Promise<void> {
    await (await this.storage).remove(keyOf(kind, id));
    this.tabs.postMessage({ kind, id });
  }

  protected async keep(stored: StoredRecord): Promise<void> {
    await (await this.storage).set(keyOf(stored.kind, stored.record.id), stored);
  }
}
