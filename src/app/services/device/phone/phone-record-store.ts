import { inject, Injectable } from '@angular/core';
import { Encoding, Filesystem } from '@capacitor/filesystem';
import pLimit from 'p-limit';
import { RecordStore, StoredRecord, stamp } from '../../library/record-store';
import { LAUNCH_SWEEP } from './launch-sweep';
import { inside, kept, list, remove, writeWhole } from './native-files';

const FOLDER = kept('records');
const fileName = (kind: string, id: string) => `${kind}.${id}.json`;

/** Also keeps each record as a file of the phone, and takes it from there when the system has evicted IndexedDB. */
@Injectable()
export class PhoneRecordStore extends RecordStore {
  private readonly swept = inject(LAUNCH_SWEEP);
  private readonly inOrder = pLimit(1);

  override async readAll(): Promise<StoredRecord[]> {
    const [stored, files] = await Promise.all([super.readAll(), list(FOLDER)]);
    const unfiled = new Map(stored.map((one) => [fileName(one.kind, one.record.id), one]));
    const evicted = files.filter(({ name }) => !unfiled.delete(name));
    for (const one of unfiled.values()) this.inOrder(() => this.file(one)).catch(console.warn);
    if (evicted.length === 0) return stored;
    // One file that can't be read must not keep the app from opening.
    await Promise.all(evicted.map(({ name }) => this.restore(name).catch(console.warn)));
    return super.readAll();
  }

  override write(kind: string, record: StoredRecord['record']): Promise<void> {
    return this.inOrder(async () => {
      await this.file(stamp(kind, record));
      await super.write(kind, record);
    });
  }

  override remove(kind: string, id: string): Promise<void> {
    return this.inOrder(async () => {
      await remove(inside(FOLDER, fileName(kind, id)));
      await super.remove(kind, id);
    });
  }

  private async file(stored: StoredRecord): Promise<void> {
    await this.swept;
    await writeWhole(inside(FOLDER, fileName(stored.kind, stored.record.id)), (part) =>
      Filesystem.writeFile({ ...part, data: JSON.stringify(stored), encoding: Encoding.UTF8, recursive: true }),
    );
  }

  private async restore(name: string): Promise<void> {
    const { data } = await Filesystem.readFile({ ...inside(FOLDER, name), encoding: Encoding.UTF8 });
    await this.keep(JSON.parse(data as string) as StoredRecord);
  }
}
