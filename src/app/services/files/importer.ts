import { inject, Injectable, signal } from '@angular/core';
import pMap from 'p-map';
import { Failure, FailureError, failureOf } from '../../shared/model/failure';
import { MediaInfo } from '../../shared/model/media-info';
import { SourceMedia } from '../../shared/model/records';
import { Tool } from '../../shared/model/tools';
import { Engine } from '../engine/engine';
import { PickedFile, Sources } from './sources';

export interface Refusal {
  readonly name: string;
  readonly failure: Failure;
}

@Injectable({ providedIn: 'root' })
export class Importer {
  private readonly engine = inject(Engine);
  private readonly sources = inject(Sources);

  /** The files of the latest import that couldn't be used, for the next screen to name. */
  readonly refused = signal<readonly Refusal[]>([]);

  /** Probes the files, and takes in those that the tool can use, in order. Nothing is kept of the others. */
  async import(files: readonly PickedFile[], tool: Tool, onFile: (name: string) => void): Promise<SourceMedia[]> {
    this.refused.set([]);
    const forTool = (media: MediaInfo) => {
      if (!media.video && !tool.takesAudioFiles) throw new FailureError({ code: 'no-picture' });
      return media;
    };
    const importOne = async (file: PickedFile): Promise<SourceMedia | Refusal> => {
      onFile(file.name);
      try {
        const media = await this.engine.probe(file.bytes);
        if (media) return await this.sources.add(file, forTool(media));
        return await this.sources.addRemade(file, async (path) =>
          forTool(await this.engine.mendClock(file.bytes, path)),
        );
      } catch (error) {
        return { name: file.name, failure: failureOf(error) };
      }
    };
    const results = await pMap(files, importOne, { concurrency: 2 });
    this.refused.set(results.filter((result) => 'failure' in result));
    return results.filter((result) => 'media' in result);
  }
}
