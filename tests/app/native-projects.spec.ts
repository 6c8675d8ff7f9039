import { expect, test } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'plist';

// `npm test` runs `cap sync` before these.
const read = (path) => readFileSync(path, 'utf8');
const tags = (xml, name) => xml.match(new RegExp(`<${name}\\s[^>]*>`, 'g')) ?? [];

test('Android has no permission, no backup and no Google services', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(tags(manifest, 'uses-permission')).toEqual([
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
  ]);
  const [application] = tags(manifest, 'application');
  expect(application).toContain('android:allowBackup="false"');
  expect(application).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(manifest).toContain('"android.webkit.WebView.MetricsOptOut" android:value="true"');

  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of rules.split('</cloud-backup>')) {
    for (const domain of ['root', 'file']) expect(section).toContain(`<exclude domain="${domain}" path="." />`);
  }
  expect(read('android/build.gradle') + read('android/app/build.gradle')).not.toContain('google-services');
  expect(tags(read('android/app/src/main/res/xml/file_paths.xml'), '[a-z-]+-path')).toEqual([
    '<cache-path name="outbox" path="outbox/" />',
  ]);
  expect(read('android/variables.gradle')).toContain('minSdkVersion = 30');

  const plugins = [...read('android/capacitor.settings.gradle').matchAll(/new File\('\.\.\/(.*)'\)/g)];
  expect(plugins.length).toBeGreaterThan(8);
  for (const [, folder] of plugins) {
    expect(tags(read(`${folder}/src/main/AndroidManifest.xml`), 'uses-permission'), folder).toEqual([]);
  }
});

test('iOS explains its use of Photos, collects nothing and backs up no media', () => {
  const info = parse(read('ios/App/App/Info.plist'));
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of ['NSAppTransportSecurity', 'UIFileSharingEnabled', 'UIBackgroundModes']) {
    expect(info).not.toHaveProperty(key);
  }
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  const declared = info.UTImportedTypeDeclarations.map((type) => type.UTTypeIdentifier);
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
    expect.arrayContaining(['public.movie', 'public.avi', ...declared]),
  );

  const privacy = parse(read('ios/App/App/PrivacyInfo.xcprivacy'));
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
  expect(privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType)).toEqual([
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategoryDiskSpace',
  ]);
  const project = read('ios/App/App.xcodeproj/project.pbxproj');
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(new Set(['17.0']));
  expect(read('ios/App/App/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  expect(read('ios/App/CapApp-SPM/Package.swift')).not.toContain('NativeSettings');
});

test('both projects hold the whole app, and load it from nowhere else', () => {
  for (const folder of ['android/app/src/main/assets', 'ios/App/App']) {
    const config = JSON.parse(read(`${folder}/capacitor.config.json`));
    expect(config).not.toHaveProperty('server');
    expect(config.loggingBehavior).toBe('none');
    expect(read(`${folder}/public/index.html`)).toContain("default-src 'none'");
    expect(existsSync(`${folder}/public/workers/ffmpeg-core.wasm`)).toBe(true);
  }
});

test("the picker plugin is patched not to read videos' metadata", () => {
  const plugin = 'node_modules/@capawesome/capacitor-file-picker';
  const java = 'android/src/main/java/io/capawesome/capacitorjs/plugins/filepicker/FilePickerPlugin.java';
  for (const source of [java, 'ios/Plugin/FilePickerPlugin.swift']) {
    expect(read(`${plugin}/${source}`)).not.toMatch(/getDurationFrom|getHeightAndWidthFrom/);
  }
});
