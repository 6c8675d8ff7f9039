import { provideAppInitializer } from '@angular/core';
import { Delivery } from '../../delivery';
import { DeviceProviders } from '../../device-providers';
import { PHOTOS } from '../../photos';
import { NativeReader } from '../native-reader';
import { PHONE_PROVIDERS } from '../providers';
import { AndroidDelivery } from './android-delivery';
import { AndroidReader } from './android-reader';
import { handleBackButton } from './back-button';

export const ANDROID_PROVIDERS: DeviceProviders = [
  ...PHONE_PROVIDERS,
  { provide: NativeReader, useClass: AndroidReader },
  { provide: Delivery, useClass: AndroidDelivery },
  { provide: PHOTOS, useExisting: Delivery },
  provideAppInitializer(handleBackButton),
];
