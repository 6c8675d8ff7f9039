import { InjectionToken } from '@angular/core';
import { OutputFile } from '../../shared/model/records';

/** The device's photo library. */
export interface Photos {
  /** Fails with `denied` if the user has refused access. */
  save(output: OutputFile): Promise<void>;
  /** Opens the page of the system's settings where access is given. */
  openSettings(): Promise<unknown>;
}

/** Null in a browser, which can't add to the photo library. */
export const PHOTOS = new InjectionToken<Photos | null>('Photos', { factory: () => null });
