import { inject, Injectable } from '@angular/core';
import { freeName } from '../../shared/formats/file-names';
import { OutputFile } from '../../shared/model/records';
import { Source } from '../engine/engine-api';
import { Workspace } from '../files/workspace';
import { Library } from '../library/library';

const outputUri = (id: string) => `outputs/${id}`;

export type NewOutput = Omit<OutputFile, 'name' | 'uri' | 'createdAt' | 'savedToPhotos'> & { readonly stem: string };

/**
 * The finished files. A file is listed only while it is whole: it is in place before its record is written, and goes
 * after its record. Its job's record outlives both, so that a file left over by a crash can be found.
 */
@Injectable({ providedIn: 'root' })
export class Outputs {
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);

  async add(scratchPath: string, { stem, ...output }: NewOutput, signal: AbortSignal): Promise<void> {
    const uri = outputUri(output.id);
    const name = freeName(
      stem,
      output.format,
      this.library.outputs.all().map((other) => other.name),
    );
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

  async delete(id: string): Promise<void> {
    await this.library.outputs.remove(id);
    await this.removeUnlisted(id);
    await this.library.jobs.remove(id);
  }

  removeUnlisted(id: string): Promise<void> {
    return this.workspace.remove(outputUri(id));
  }
}
