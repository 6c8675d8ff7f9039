import { inject, Injectable } from '@angular/core';
import { SourceMedia } from '../../shared/model/records';
import { Engine } from '../engine/engine';
import { PickedFile, Sources } from './sources';

@Injectable({ providedIn: 'root' })
export class Importer {
  private readonly engine = inject(Engine);
  private readonly sources = inject(Sources);

  /** Probes a picked file and takes it in. Throws a `FailureError`, and keeps nothing, if it can't be used. */
  async import(file: PickedFile): Promise<SourceMedia> {
    return this.sources.add(file, await this.engine.probe(file.bytes));
  }
}
