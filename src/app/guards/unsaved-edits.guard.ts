import { inject } from '@angular/core';
import { CanDeactivateFn } from '@angular/router';
import { Prompts } from '../services/device/prompts';
import { EXPORT_SETTINGS_URL } from '../services/export/draft';
import { ProjectSession } from '../services/library/project-session';

/** Asks before edits are lost. Ionic also calls this on going forward, which keeps the page and its edits. */
export const unsavedEdits: CanDeactivateFn<{ readonly session: ProjectSession }> = ({ session }, _route, _from, to) =>
  to.url.startsWith(EXPORT_SETTINGS_URL) ||
  !session.hasUnsavedEdits() ||
  inject(Prompts).confirm('Leave without saving?', 'Your changes will be lost.', 'Leave', 'Stay');
