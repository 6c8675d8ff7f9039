import type { CapacitorConfig } from '@capacitor/cli';

const ON_BOTH = [
  '@capacitor/app',
  '@capacitor/filesystem',
  '@capacitor/share',
  '@capacitor/status-bar',
  '@capacitor-community/device',
  '@capacitor-community/keep-awake',
  '@capawesome/capacitor-file-picker',
];

export default {
  appId: 'app.videotoaudio.converter',
  appName: 'Video To Audio',
  webDir: 'www',
  // The bridge's log would hold the names and bytes of users' files.
  loggingBehavior: 'none',
  android: { minWebViewVersion: 119, includePlugins: [...ON_BOTH, 'capacitor-native-settings'] },
  // The settings plugin holds private URL schemes that App Store review refuses.
  ios: { includePlugins: [...ON_BOTH, '@capacitor-community/media'] },
  plugins: { SystemBars: { initialViewportFitValueHint: 'cover' } },
} satisfies CapacitorConfig;
