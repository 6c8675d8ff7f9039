import { Delivery } from '../../delivery';
import { DeviceProviders } from '../../device-providers';
import { PHOTOS } from '../../photos';
import { NativeReader } from '../native-reader';
import { PHONE_PROVIDERS } from '../providers';
import { IosDelivery } from './ios-delivery';
import { IosReader } from './ios-reader';

export const IOS_PROVIDERS: DeviceProviders = [
  ...PHONE_PROVIDERS,
  { provide: NativeReader, useClass: IosReader },
  { provide: Delivery, useClass: IosDelivery },
  { provide: PHOTOS, useExisting: Delivery },
];
