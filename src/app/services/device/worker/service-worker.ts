import { clientsClaim } from 'workbox-core';
import { addPlugins, PrecacheEntry, precacheAndRoute } from 'workbox-precaching';

/** Every file of the build, with its hash. */
declare const APP_FILES: PrecacheEntry[];

/** A worker takes its policy from its own response, not from the page, and a static host sends none. */
const WORKER_POLICY = "default-src 'self' blob: data: 'wasm-unsafe-eval'";

addPlugins([
  {
    handlerWillRespond({ request, response }) {
      if (!request.url.endsWith('.worker.js')) return Promise.resolve(response);
      const headers = { 'Content-Type': 'text/javascript', 'Content-Security-Policy': WORKER_POLICY };
      return Promise.resolve(new Response(response.body, { headers }));
    },
  },
]);
// A new release takes over only when every tab has closed, so a page never meets another release's workers.
precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/./] });
clientsClaim();
