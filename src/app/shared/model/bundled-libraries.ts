export interface BundledLibrary {
  readonly name: string;
  readonly use: string;
  readonly licence: string;
  /** The npm packages whose licence texts the build gathers for it. */
  readonly packages: readonly string[];
}

const library = (name: string, use: string, licence: string, packages: string): BundledLibrary => ({
  name,
  use,
  licence,
  packages: packages.split(' '),
});

/** All that others made and the app contains. */
export const BUNDLED_LIBRARIES: readonly BundledLibrary[] = [
  library(
    'FFmpeg, as the ffmpeg.wasm core',
    'Reads and converts media. Holds x264, x265, libvpx, LAME, Theora, Vorbis, Opus, zlib, libwebp, FreeType, FriBidi, HarfBuzz, libass and zimg',
    'GPL-2.0-or-later',
    '@ffmpeg/core',
  ),
  library('ffmpeg.wasm', 'Runs that core in workers', 'MIT', '@ffmpeg/ffmpeg'),
  library('Mediabunny', "Copies tracks, and drives the device's codecs", 'MPL-2.0', 'mediabunny'),
  library(
    'Angular',
    'Screens and forms',
    'MIT',
    '@angular/core @angular/common @angular/forms @angular/platform-browser @angular/router',
  ),
  library(
    'Ionic, Ionic Storage and Ionicons',
    'Controls, records and icons',
    'MIT',
    '@ionic/core @ionic/angular @ionic/storage @ionic/storage-angular ionicons',
  ),
  library(
    'Capacitor and its plugins',
    'The phone app',
    'MIT, ISC',
    '@capacitor/core @capacitor/android @capacitor/ios @capacitor/app @capacitor/filesystem @capacitor/share ' +
      '@capacitor/status-bar @capacitor/synapse @capacitor-community/device @capacitor-community/keep-awake ' +
      '@capacitor-community/media @capawesome/capacitor-file-picker capacitor-native-settings',
  ),
  library('RxJS, Comlink and localForage', 'Events, threads and storage', 'Apache-2.0', 'rxjs comlink localforage'),
  library(
    'Workbox',
    'Keeps the app for use offline',
    'MIT',
    'workbox-core workbox-precaching workbox-routing workbox-strategies',
  ),
  library(
    'p-limit, p-map, p-retry and tslib',
    'Small helpers',
    'MIT, 0BSD',
    'p-limit p-map p-retry yocto-queue is-network-error tslib',
  ),
  library(
    'Barlow, Barlow Condensed and DM Mono',
    'Typefaces',
    'OFL-1.1',
    '@fontsource/barlow @fontsource/barlow-condensed @fontsource/dm-mono',
  ),
];

/** Beside `index.html`: the licence texts, by library name. */
export const LICENCE_TEXTS = 'licences.json';
