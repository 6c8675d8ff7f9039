import { Injectable, signal } from '@angular/core';
import { Composition } from '../../shared/model/composition';
import { NewJob } from './export-queue';

export const EXPORT_SETTINGS_URL = '/export-settings';

/** What the Editor or Merge hands to Export Settings. */
@Injectable({ providedIn: 'root' })
export class Draft {
  readonly current = signal<(Omit<NewJob, 'request'> & { readonly composition: Composition }) | null>(null);
}
