import { inject, Injectable } from '@angular/core';
import { FailureError } from '../../shared/model/failure';
import { SPACE_MARGIN } from '../../shared/model/limits';
import { MediaInfo } from '../../shared/model/media-info';
import { SourceMedia } from '../../shared/model/records';
import { Source, SourcesById } from '../engine/engine-api';
import { Library } from '../library/library';
import { ByteSource } from './byte-source';
import { ifUnused, markInUse, whileInUse } from './locks';
import { clearScratch, scratchFolder } from './scratch';
import { copyUri, SourceCopies } from './source-copies';
import { Workspace } from './workspace';

export interface PickedFile {
  readonly name: string;
  readonly origin: SourceMedia['origin'];
  readonly bytes: ByteSource;
}

/** The files that the user has picked. Work starts from the picked file at once; its workspace copy is made behind. */
@Injectable({ providedIn: 'root' })
export class Sources {
  private readonly copies = inject(SourceCopies);
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);

  add(file: PickedFile, media: MediaInfo): Promise<SourceMedia> {
    const id = crypto.randomUUID();
    return whileInUse(id, async () => {
      const source = await this.store(id, file, media);
      const release = await markInUse(id);
      // If there can be no copy, the picked file serves for as long as this tab lives.
      this.copies.start(source, file.bytes).then(release, () => undefined);
      return source;
    });
  }

  /** For a file that can't be used as it is. What `remake` writes to its path becomes the workspace copy. */
  addRemade(file: PickedFile, remake: (path: string) => Promise<MediaInfo>): Promise<SourceMedia> {
    const id = crypto.randomUUID();
    return whileInUse(id, async () => {
      await this.workspace.requireSpace(file.bytes.size * SPACE_MARGIN);
      const path = `${scratchFolder(id)}/source`;
      try {
        const source = { ...(await this.store(id, file, await remake(path))), uri: copyUri(id) };
        await this.workspace.commit(path, source.uri);
        await this.library.sources.put(source);
        return source;
      } finally {
        await clearScratch(id);
      }
    });
  }

  async open(id: string): Promise<Source> {
    const source = this.library.sources.get(id);
    const bytes = source?.uri ? await this.workspace.open(source.uri).catch(() => null) : this.copies.pickedFile(id);
    if (!source || !bytes) throw new FailureError({ code: 'source-gone' });
    return { bytes, media: source.media };
  }

  async openAll(ids: readonly string[]): Promise<SourcesById> {
    return Object.fromEntries(await Promise.all(ids.map(async (id) => [id, await this.open(id)] as const)));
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

  private async store(id: string, { name, origin }: PickedFile, media: MediaInfo): Promise<SourceMedia> {
    const source = { id, origin, fileName: name, media, uri: null, importedAt: new Date().toISOString() };
    await this.library.sources.put(source);
    return source;
  }

  private async remove(id: string): Promise<void> {
    await this.workspace.remove(copyUri(id));
    await this.library.sources.remove(id);
  }
}
