import { inject, Injectable } from '@angular/core';
import { sourceIdsOf } from '../../shared/model/composition';
import { ExportRequest } from '../../shared/model/export-request';
import { Capabilities, MediaById, Plan } from '../../shared/planning/plan';
import { planExport, spaceNeeded } from '../../shared/planning/plan-export';
import { Engine } from '../engine/engine';
import { Workspace } from '../files/workspace';
import { Library } from '../library/library';

/** Gives the pure planner what it needs to know about the sources and this device. */
@Injectable({ providedIn: 'root' })
export class Planner {
  private readonly engine = inject(Engine);
  private readonly library = inject(Library);
  private readonly workspace = inject(Workspace);

  capabilities(): Promise<Capabilities> {
    return this.engine.capabilities(this.library.sources.all().flatMap((source) => source.media.video ?? []));
  }

  plan(request: ExportRequest, device: Capabilities): Plan {
    return planExport(request, this.mediaOf(request), device);
  }

  mediaOf({ composition }: ExportRequest): MediaById {
    const sources = sourceIdsOf(composition).flatMap((id) => this.library.sources.get(id) ?? []);
    return Object.fromEntries(sources.map((source) => [source.id, source.media]));
  }

  requireSpace(plan: Plan): Promise<void> {
    const whileCommitted = this.workspace.copiesOnCommit ? 2 * plan.expected.sizeBytes : 0;
    return this.workspace.requireSpace(Math.max(spaceNeeded(plan), whileCommitted));
  }
}
