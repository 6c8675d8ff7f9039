import { inject } from '@angular/core';
import { CanActivateFn, Router } from '@angular/router';
import { Picker } from '../services/device/picker';

/** Lets the choice of tool open only while another app's file waits for it. */
export const fileOffered: CanActivateFn = () =>
  inject(Picker).offered() !== null || inject(Router).parseUrl('/home/tools');
