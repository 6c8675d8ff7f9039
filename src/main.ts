import { bootstrapApplication } from '@angular/platform-browser';
import { App } from './app/app';
import { appConfig } from './app/app.config';
import { deviceProviders } from './app/services/device/device-providers';

deviceProviders()
  .then((providers) => bootstrapApplication(App, { providers: [...appConfig.providers, ...providers] }))
  .catch((error: unknown) => {
    console.error(error);
    document.body.textContent = "The app couldn't open its storage. Allow this site to store data, then reload.";
  });
