import { inject, Injectable } from '@angular/core';
import { freeName } from '../../shared/formats/file-names';
import { failureOf } from '../../shared/model/failure';
import { OutputFile } from '../../shared/model/records';
import { Source } from '../engine/engine-api';
import { ifUnused, whileInUse } from '../files/locks';
import { Workspace } from '../files/workspace';
import { Library } from '../library/library';

const TRASH = 'trash';
const outputUri = (id: string) => `outputs/${id}`;
const trashUri = (id: string) => `${TRASH}/${id}`;

export type NewOutput = Omit<OutputFile, 'name' | 'uri' | 'createdAt' | 'savedToPhotos'> & { readonly stem: string };

/**
 * The finished files. A file is in place before its record is written, and until then its job's record leads to it.
 * While its record is being removed it waits in the trash, from where a deletion can be finished or taken back.
 */
@Injectable({ providedIn: 'root' })
export class Outputs {
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);

  async add(scratchPath: string, { stem, ...output }: NewOutput, signal: AbortSignal): Promise<void> {
    const uri = outputUri(output.id);
    const name = this.freeName(stem, output);
    try {
      await this.workspace.commit(scratchPath, uri, signal);
      await this.library.outputs.put({
        ...output,
        name,
        uri,
        createdAt: new Date().toISOString(),
        savedToPhotos: false,
      });
    } catch (error) {
      await this.removeUnlisted(output.id);
      throw error;
    }
  }

  async open(output: OutputFile): Promise<Source> {
    return { bytes: await this.workspace.open(output.uri), media: output.media };
  }

  async rename(id: string, stem: string): Promise<void> {
    const output = this.library.outputs.get(id);
    if (output) await this.library.outputs.put({ ...output, name: this.freeName(stem, output) });
  }

  delete(id: string): Promise<void> {
    return whileInUse(id, async () => {
      await this.workspace.move(outputUri(id), trashUri(id)).catch((error: unknown) => {
        if (failureOf(error).code !== 'source-gone') throw error;
      });
      try {
        await this.library.outputs.remove(id);
      } catch (error) {
        await this.workspace.move(trashUri(id), outputUri(id));
        throw error;
      }
      await this.workspace.remove(trashUri(id));
      await this.library.jobs.remove(id).catch(() => undefined); // The next launch removes it.
    });
  }

  /** Finishes the deletions that a closed app had begun. */
  async emptyTrash(): Promise<void> {
    for (const id of await this.workspace.list(TRASH)) {
      await ifUnused(id, async () => {
        await this.library.outputs.remove(id);
        await this.workspace.remove(trashUri(id));
      });
    }
  }

  removeUnlisted(id: string): Promise<void> {
    return this.workspace.remove(outputUri(id));
  }

  private freeName(stem: string, { id, format }: Pick<OutputFile, 'id' | 'format'>): string {
    const taken = this.library.outputs.all().flatMap((other) => (other.id === id ? [] : other.name));
    return freeName(stem, format, taken);
  }
}
