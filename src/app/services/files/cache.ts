import { computed, inject, Injectable } from '@angular/core';
import { sourceIdsOf } from '../../shared/model/composition';
import { isPending } from '../../shared/model/records';
import { Library } from '../library/library';
import { sweepScratch } from './scratch';
import { Sources } from './sources';

const total = (records: readonly { media: { sizeBytes: number } }[]) =>
  records.reduce((sum, { media }) => sum + media.sizeBytes, 0);

/** What the workspace holds, and the clearing of what nothing needs. */
@Injectable({ providedIn: 'root' })
export class Cache {
  private readonly library = inject(Library);
  private readonly sources = inject(Sources);

  private readonly needed = computed(() => {
    const { projects, jobs } = this.library;
    const compositions = [
      ...projects.all().flatMap(({ history }) => [...history.past, history.present, ...history.future]),
      ...jobs
        .all()
        .filter(isPending)
        .map((job) => job.request.composition),
    ];
    return new Set(compositions.flatMap(sourceIdsOf));
  });

  readonly usage = computed(() => {
    const copies = this.library.sources.all().filter((source) => source.uri);
    return {
      exportsBytes: total(this.library.outputs.all()),
      projectsBytes: total(copies.filter(({ id }) => this.needed().has(id))),
      cacheBytes: total(copies.filter(({ id }) => !this.needed().has(id))),
    };
  });

  async clear(): Promise<void> {
    for (const { id } of this.library.sources.all()) await this.sources.removeIfUnused(id, () => this.needed().has(id));
    await sweepScratch();
  }
}
