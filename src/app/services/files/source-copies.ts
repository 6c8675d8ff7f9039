import { inject, Injectable } from '@angular/core';
import pLimit from 'p-limit';
import { BehaviorSubject, combineLatest, filter, firstValueFrom } from 'rxjs';
import { sourceIdsOf } from '../../shared/model/composition';
import { FailureError } from '../../shared/model/failure';
import { SPACE_MARGIN } from '../../shared/model/limits';
import { mayCopy } from '../../shared/model/queue-rules';
import { ExportJob, SourceMedia } from '../../shared/model/records';
import { Library } from '../library/library';
import { ByteSource } from './byte-source';
import { Workspace } from './workspace';

export const copyUri = (id: string): string => `sources/${id}`;

/** Copies picked files into the workspace, one at a time and behind other work. */
@Injectable({ providedIn: 'root' })
export class SourceCopies {
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);
  private readonly uncopied = new Map<string, ByteSource>();
  private readonly underWay = new Map<string, Promise<void>>();
  private readonly oneAtATime = pLimit(1);
  /** How many copies the user is waiting for. */
  private readonly awaited$ = new BehaviorSubject(0);

  /** The picked file of a source that has no copy yet. */
  pickedFile(id: string): ByteSource | undefined {
    return this.uncopied.get(id);
  }

  start(source: SourceMedia, bytes: ByteSource): Promise<void> {
    this.uncopied.set(source.id, bytes);
    const copying = this.oneAtATime(() => this.copy(source, bytes)).finally(() => this.underWay.delete(source.id));
    this.underWay.set(source.id, copying);
    return copying;
  }

  /** Resolves once the source has its copy. If there was no room for one, tries again. */
  async finish(id: string): Promise<void> {
    const [source, bytes] = [this.library.sources.get(id), this.uncopied.get(id)];
    if (source?.uri) return;
    if (!source || !bytes) throw new FailureError({ code: 'source-gone' });
    this.awaited$.next(this.awaited$.value + 1);
    await (this.underWay.get(id) ?? this.start(source, bytes)).finally(() =>
      this.awaited$.next(this.awaited$.value - 1),
    );
  }

  private async copy(source: SourceMedia, bytes: ByteSource): Promise<void> {
    await this.workspace.requireSpace(bytes.size * SPACE_MARGIN);
    const uri = copyUri(source.id);
    try {
      await this.workspace.copyIn(bytes, uri, () => this.whenAllowed(bytes));
      await this.library.sources.put({ ...source, uri });
      this.uncopied.delete(source.id);
    } catch (error) {
      await this.workspace.remove(uri);
      throw error;
    }
  }

  private async whenAllowed({ size }: ByteSource): Promise<void> {
    const lacksCopy = (job: ExportJob) => sourceIdsOf(job.request.composition).some((id) => this.uncopied.has(id));
    await firstValueFrom(
      combineLatest([this.library.jobs.all$, this.awaited$]).pipe(
        filter(([jobs, awaited]) => awaited > 0 || mayCopy(jobs, lacksCopy, size, Date.now())),
      ),
    );
  }
}
