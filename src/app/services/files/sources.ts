import { inject, Injectable } from '@angular/core';
import pLimit from 'p-limit';
import { filter, firstValueFrom } from 'rxjs';
import { sourceIdsOf } from '../../shared/model/composition';
import { FailureError } from '../../shared/model/failure';
import { MediaInfo } from '../../shared/model/media-info';
import { ExportJob, SourceMedia } from '../../shared/model/records';
import { Source, SourcesById } from '../engine/engine-api';
import { Library } from '../library/library';
import { ByteSource } from './byte-source';
import { ifUnused, markInUse } from './locks';
import { Workspace } from './workspace';

export interface PickedFile {
  readonly name: string;
  readonly origin: SourceMedia['origin'];
  readonly bytes: ByteSource;
}

const SPACE_MARGIN = 1.5;
const copyUri = (id: string) => `sources/${id}`;

/** The files that the user has picked. Work starts from the picked file at once; its workspace copy is made behind. */
@Injectable({ providedIn: 'root' })
export class Sources {
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);
  /** Picked files that have no copy yet. */
  private readonly uncopied = new Map<string, ByteSource>();
  private readonly copies = new Map<string, Promise<void>>();
  private readonly oneAtATime = pLimit(1);

  async add(file: PickedFile, media: MediaInfo): Promise<SourceMedia> {
    const id = crypto.randomUUID();
    const source = {
      id,
      origin: file.origin,
      fileName: file.name,
      media,
      uri: null,
      importedAt: new Date().toISOString(),
    };
    const release = await markInUse(id);
    await this.library.sources.put(source);
    this.uncopied.set(id, file.bytes);
    // If there can be no copy, the picked file serves for as long as this tab lives.
    this.startCopy(source, file.bytes).then(release, () => undefined);
    return source;
  }

  async open(id: string): Promise<Source> {
    const source = this.library.sources.get(id);
    const bytes = source?.uri ? await this.workspace.open(source.uri).catch(() => null) : this.uncopied.get(id);
    if (!source || !bytes) throw new FailureError({ code: 'source-gone' });
    return { bytes, media: source.media };
  }

  async openAll(ids: readonly string[]): Promise<SourcesById> {
    return Object.fromEntries(await Promise.all(ids.map(async (id) => [id, await this.open(id)] as const)));
  }

  /** Resolves once the source has its workspace copy. If there was no room for one, tries again. */
  async whenCopied(id: string): Promise<void> {
    const [source, bytes] = [this.library.sources.get(id), this.uncopied.get(id)];
    if (source?.uri) return;
    if (!source || !bytes) throw new FailureError({ code: 'source-gone' });
    await (this.copies.get(id) ?? this.startCopy(source, bytes));
  }

  /** Removes a source, unless a screen, a job or its own copying is using it, or `isNeeded` says so then. */
  removeIfUnused(id: string, isNeeded: () => boolean): Promise<void> {
    return ifUnused(id, async () => (isNeeded() ? undefined : this.remove(id)));
  }

  /** Forgets the sources whose copy was never finished, and whose picked file went with its tab. */
  async sweep(): Promise<void> {
    for (const { id } of this.library.sources.all().filter((source) => !source.uri)) {
      await ifUnused(id, async () => {
        if ((await this.library.sources.reload(id))?.uri === null) await this.remove(id);
      });
    }
  }

  private async remove(id: string): Promise<void> {
    await this.workspace.remove(copyUri(id));
    await this.library.sources.remove(id);
  }

  private startCopy(source: SourceMedia, bytes: ByteSource): Promise<void> {
    const copying = this.oneAtATime(() => this.copy(source, bytes)).finally(() => this.copies.delete(source.id));
    this.copies.set(source.id, copying);
    return copying;
  }

  private async copy(source: SourceMedia, bytes: ByteSource): Promise<void> {
    const neededBytes = bytes.size * SPACE_MARGIN;
    if (neededBytes > (await this.workspace.freeBytes())) throw new FailureError({ code: 'no-space', neededBytes });
    const uri = copyUri(source.id);
    try {
      await this.workspace.copyIn(bytes, uri, () => this.whenCopyingMayGoOn());
      await this.library.sources.put({ ...source, uri });
      this.uncopied.delete(source.id);
    } catch (error) {
      await this.workspace.remove(uri);
      throw error;
    }
  }

  /** Copying gives way to a running job, unless a waiting one needs a copy to outlive the app. */
  private async whenCopyingMayGoOn(): Promise<void> {
    const needsCopy = (job: ExportJob) =>
      job.status === 'queued' && sourceIdsOf(job.request.composition).some((id) => this.uncopied.has(id));
    const mayGoOn = (jobs: ExportJob[]) => jobs.every((job) => job.status !== 'running') || jobs.some(needsCopy);
    await firstValueFrom(this.library.jobs.all$.pipe(filter(mayGoOn)));
  }
}
