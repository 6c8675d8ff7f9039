import { EnvironmentProviders, isDevMode, provideEnvironmentInitializer } from '@angular/core';

/** Has the browser keep the whole app, engines included. The development server builds no service worker. */
export const provideOffline = (): EnvironmentProviders =>
  provideEnvironmentInitializer(() => {
    if (!isDevMode()) navigator.serviceWorker?.register('service-worker.js').catch(console.warn);
  });
