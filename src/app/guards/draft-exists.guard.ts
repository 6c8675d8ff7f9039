import { inject } from '@angular/core';
import { CanActivateFn, Router } from '@angular/router';
import { Draft } from '../services/export/draft';

/** Export Settings has nothing to export after a reload. */
export const draftExists: CanActivateFn = () =>
  inject(Draft).current() !== null || inject(Router).parseUrl('/home/tools');
