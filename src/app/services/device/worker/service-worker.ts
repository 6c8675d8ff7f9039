import { clientsClaim } from 'workbox-core';
import { PrecacheEntry, precacheAndRoute } from 'workbox-precaching';

/** Every file of the build, with its hash. */
declare const APP_FILES: PrecacheEntry[];

// A new release takes over only when every tab has closed, so a page never meets another release's workers.
precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/./] });
clientsClaim();
