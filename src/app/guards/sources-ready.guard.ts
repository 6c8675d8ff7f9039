import { inject } from '@angular/core';
import { CanActivateFn, Router } from '@angular/router';
import { Sources } from '../services/files/sources';

/** Lets a tool open only with sources that can be read. Otherwise leads to that tool's picker. */
export const sourcesReady: CanActivateFn = async (route) => {
  const picker = inject(Router).createUrlTree(['/pick', route.url[0]?.path]);
  const opening = inject(Sources).openAll(route.paramMap.get('ids')?.split(',') ?? []);
  return opening.then(
    () => true,
    () => picker,
  );
};
