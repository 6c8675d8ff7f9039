import { inject, provideAppInitializer } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { first } from 'rxjs';
import { Workspace } from '../../files/workspace';
import { RecordStore } from '../../library/record-store';
import { DeviceProviders } from '../device-providers';
import { Picker } from '../picker';
import { PhonePicker } from './phone-picker';
import { PhoneRecordStore } from './phone-record-store';
import { PhoneWorkspace } from './phone-workspace';
import { matchStatusBarToTheme } from './status-bar';

/** What Android and iOS share. */
export const PHONE_PROVIDERS: DeviceProviders = [
  PhonePicker,
  PhoneWorkspace,
  { provide: Picker, useExisting: PhonePicker },
  { provide: Workspace, useExisting: PhoneWorkspace },
  { provide: RecordStore, useClass: PhoneRecordStore },
  provideAppInitializer(() => {
    matchStatusBarToTheme();
    const picker = inject(PhonePicker);
    inject(Router)
      .events.pipe(first((event) => event instanceof NavigationEnd))
      .subscribe(() => picker.listenForOpenWith());
  }),
];
