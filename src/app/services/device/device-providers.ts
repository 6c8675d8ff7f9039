import { EnvironmentProviders, Provider } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { provideOffline } from './offline';

export type DeviceProviders = (Provider | EnvironmentProviders)[];

/** Each device service is written for browsers. A phone loads its own versions, and puts them in their place. */
export async function deviceProviders(): Promise<DeviceProviders> {
  switch (Capacitor.getPlatform()) {
    case 'android':
      return (await import('./phone/android/providers')).ANDROID_PROVIDERS;
    case 'ios':
      return (await import('./phone/ios/providers')).IOS_PROVIDERS;
    default:
      return [provideOffline()];
  }
}
