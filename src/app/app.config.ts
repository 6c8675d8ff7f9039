import {
  ApplicationConfig,
  importProvidersFrom,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
} from '@angular/core';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding, withHashLocation } from '@angular/router';
import { IonicRouteStrategy, provideIonicAngular } from '@ionic/angular';
import { Drivers } from '@ionic/storage';
import { IonicStorageModule } from '@ionic/storage-angular';
import { routes } from './app.routes';
import { Lifecycle } from './services/device/lifecycle';
import { Recovery } from './services/export/recovery';
import { Library } from './services/library/library';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ useSetInputAPI: true, animated: !matchMedia('(prefers-reduced-motion: reduce)').matches }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    // With routes in the hash, any static server can serve the app.
    provideRouter(routes, withHashLocation(), withComponentInputBinding()),
    importProvidersFrom(IonicStorageModule.forRoot({ name: 'library', driverOrder: [Drivers.IndexedDB] })),
    provideAppInitializer(async () => {
      inject(Lifecycle).start();
      const recovery = inject(Recovery);
      await inject(Library).load();
      recovery.run().catch(console.error);
    }),
  ],
};
