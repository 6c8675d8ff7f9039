import { inject, InjectionToken } from '@angular/core';
import { remove, UNFINISHED } from './native-files';
import { NativeReader } from './native-reader';
import { OUTBOX } from './outbox';

/** Settles once the temporary files of earlier runs are gone. Whatever makes new ones waits for it. */
export const LAUNCH_SWEEP = new InjectionToken<Promise<unknown>>('Launch sweep', {
  factory: () => Promise.allSettled([remove(UNFINISHED), remove(OUTBOX), inject(NativeReader).sweep()]),
});
