import { inject } from '@angular/core';
import { CanActivateFn, Router } from '@angular/router';
import { Library } from '../services/library/library';

/** Lets a page open only while the record of its `id` exists. Otherwise leads to `list`. */
export const recordExists =
  (table: 'jobs' | 'outputs', list: string): CanActivateFn =>
  (route) =>
    inject(Library)[table].get(route.paramMap.get('id') ?? '') !== undefined || inject(Router).parseUrl(list);
