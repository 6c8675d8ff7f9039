import { computed, inject, Injectable } from '@angular/core';
import { DEFAULT_SETTINGS, ExportJob, OutputFile, Project, Settings, SourceMedia } from '../../shared/model/records';
import { RecordStore } from './record-store';
import { RecordTable } from './record-table';

/** All that the app remembers. */
@Injectable({ providedIn: 'root' })
export class Library {
  private readonly store = inject(RecordStore);
  readonly sources = new RecordTable<SourceMedia>('source', this.store);
  readonly projects = new RecordTable<Project>('project', this.store);
  readonly jobs = new RecordTable<ExportJob>('job', this.store);
  readonly outputs = new RecordTable<OutputFile>('output', this.store);
  private readonly storedSettings = new RecordTable<Settings>('settings', this.store);

  readonly settings = computed(() => ({ ...DEFAULT_SETTINGS, ...this.storedSettings.get(DEFAULT_SETTINGS.id) }));

  saveSettings(change: Partial<Settings>): Promise<void> {
    return this.storedSettings.put({ ...this.settings(), ...change });
  }

  async load(): Promise<void> {
    const tables: RecordTable<{ id: string }>[] = [
      this.sources,
      this.projects,
      this.jobs,
      this.outputs,
      this.storedSettings,
    ] as never;
    const stored = await this.store.readAll();
    for (const table of tables)
      table.show(stored.filter(({ kind }) => kind === table.kind).map(({ record }) => record));
    this.store.changedElsewhere$.subscribe(
      ({ kind, id }) => void tables.find((table) => table.kind === kind)?.reload(id),
    );
  }
}
