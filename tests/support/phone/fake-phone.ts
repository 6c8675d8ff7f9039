import { randomUUID } from 'node:crypto';
import { mkdirSync, promises as fs, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { bridgeScript, RELAY_SCRIPT } from './bridge.ts';
import { serveFile } from './file-server.ts';
import { refusal, Storage } from './storage.ts';

async function copyInto(folder, file) {
  mkdirSync(folder, { recursive: true });
  await fs.copyFile(file, join(folder, basename(file)));
  return join(folder, basename(file));
}

/** The native side of the app, modelled on the sources of Capacitor and its plugins. */
export class FakePhone {
  /** What the user does in the next picker: some paths, or an error. Without it, they cancel. */
  nextPick = null;
  /** What the user chooses on the share sheet. Null closes it. */
  shareChoice = 'com.apple.DocumentManagerUICore.SaveToFiles';
  mayAddToPhotos = true;
  freeBytes = 100e9;
  /** Functions that run before a call such as `Filesystem.copy`, or before `file` is served, to hold or fail it. */
  before = {};

  /** The files that have gone to other apps. */
  shared = [];
  awake = false;
  minimized = false;
  settingsOpened = false;
  statusBarStyle = null;
  /** What the app did that a phone would not have survived. */
  faults = [];

  listeners = new Map();
  retained = new Map();

  constructor(platform, root) {
    Object.assign(this, { platform, root, storage: new Storage(platform, root) });
    this.plugins = {
      App: {
        addListener: ({ eventName }, id) => void this.listeners.set(eventName, [...this.listening(eventName), id]),
        minimizeApp: () => void (this.minimized = true),
      },
      CommunityDevice: { getInfo: () => ({ realDiskFree: this.freeBytes }) },
      FilePicker: { pickFiles: (options) => this.pick(options), pickVideos: (options) => this.pick(options) },
      Filesystem: this.storage.plugin,
      KeepAwake: { keepAwake: () => void (this.awake = true), allowSleep: () => void (this.awake = false) },
      Share: { share: (options) => this.share(options) },
      StatusBar: { setStyle: ({ style }) => void (this.statusBarStyle = style) },
      ...(platform === 'android'
        ? { NativeSettings: { openAndroid: ({ option }) => this.openSettings(option === 'application_details') } }
        : {
            Console: { log: () => {} },
            Media: {
              saveVideo: ({ path }) => this.addToPhotos(path, /\.(mp4|mov|m4v|3gp)$/),
              savePhoto: ({ path }) => this.addToPhotos(path, /\.gif$/),
            },
            UIApplication: { open: ({ url }) => this.openSettings(url === 'app-settings:') },
          }),
    };
  }

  /** Makes a browser context into this phone's web view, as at a launch. */
  async attach(context) {
    [this.page] = context.pages();
    this.page.on('request', (request) => request.isNavigationRequest() && this.listeners.clear());
    this.awake = false;
    const methods = Object.entries(this.plugins).map(([name, plugin]) => [name, Object.keys(plugin)]);
    await context.addInitScript(bridgeScript(this.platform, methods));
  }

  /** Returns whether the request was one for the phone. */
  answer(request, response) {
    const [, kind, rest] = /^\/_capacitor_(file|content)_(.*)/.exec(request.url) ?? [];
    if (kind) {
      const path = kind === 'file' ? decodeURIComponent(rest) : this.storage.content.get(`content:/${rest}`);
      const serve = () => serveFile(this.platform, path, request, response, (fault) => this.faults.push(fault));
      Promise.resolve(this.before.file?.()).then(serve);
    } else if (request.url === '/_native_.js') {
      response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(RELAY_SCRIPT);
    } else if (request.url === '/_native_') {
      json(request).then(
        async (call) => response.end(JSON.stringify(await this.call(call))),
        () => {}, // The app was killed.
      );
    }
    return !!kind || request.url.startsWith('/_native_');
  }

  async call({ callbackId, pluginId, methodName, options }) {
    try {
      await this.before[`${pluginId}.${methodName}`]?.(options);
      const data = await this.plugins[pluginId][methodName](options, callbackId);
      if (methodName !== 'addListener') return [{ callbackId, success: true, data }];
      const waiting = this.retained.get(options.eventName);
      this.retained.delete(options.eventName);
      return waiting ? [{ callbackId, success: true, save: true, data: waiting }] : [];
    } catch ({ message, code }) {
      return [{ callbackId, success: false, error: { message, code } }];
    }
  }

  listening(eventName) {
    return this.listeners.get(eventName) ?? [];
  }

  async emit(eventName, data) {
    for (const callbackId of this.listening(eventName)) {
      await this.page.evaluate((result) => window.Capacitor.fromNative(result), {
        callbackId,
        success: true,
        save: true,
        data,
      });
    }
  }

  setActive(isActive) {
    return this.emit('appStateChange', { isActive });
  }

  /** Without a listener, Android goes back in the web view's history. */
  async pressBack() {
    if (this.listening('backButton').length === 0) return this.page.goBack();
    await this.page.evaluate(() => window.Capacitor.triggerEvent('backbutton', 'document'));
  }

  /** With `atLaunch`, the URL waits for the app's next start. */
  async openWith(file, { atLaunch = false } = {}) {
    const url = await this.handOver(file, () => join(this.storage.folder('DOCUMENTS'), 'Inbox'));
    if (atLaunch) this.retained.set('appUrlOpen', { url });
    else await this.emit('appUrlOpen', { url });
  }

  /** Android gives a content URI, and iOS a copy. */
  async handOver(file, folderOnIos) {
    if (this.platform === 'ios') return pathToFileURL(await copyInto(folderOnIos(), file)).href;
    const uri = `content://com.android.providers.media.documents/document/video%3A${this.storage.content.size}`;
    this.storage.content.set(uri, file);
    return uri;
  }

  async pick({ limit = 0, types, readData }) {
    const chosen = this.nextPick ?? refusal('pickFiles canceled.');
    this.nextPick = null;
    if (chosen instanceof Error) throw chosen;
    if (readData) this.faults.push('The picker was asked to load whole files');
    // A system that has no type for a file greys it out in a picker that is limited by type.
    const offered = chosen.filter((file) => !types || !/\.(mkv|flv|avi)$/.test(file));
    const newFolder = () => join(this.storage.folder('CACHE'), randomUUID().toUpperCase());
    const files = [];
    for (const file of limit === 0 ? offered : offered.slice(0, 1)) {
      files.push({ name: basename(file), size: statSync(file).size, path: await this.handOver(file, newFolder) });
    }
    return { files };
  }

  async share({ files }) {
    const paths = files.map((url) => fileURLToPath(url));
    if (
      this.platform === 'android' &&
      !paths.every((path) => path.startsWith(join(this.storage.folder('CACHE'), 'outbox/')))
    ) {
      throw refusal('Failed to find configured root');
    }
    if (this.shareChoice === null) throw refusal('Share canceled');
    for (const path of paths) this.shared.push(await copyInto(join(this.root, 'other-apps', randomUUID()), path));
    return { activityType: this.shareChoice };
  }

  async addToPhotos(url, accepted) {
    if (!this.mayAddToPhotos) throw refusal('Access to photos not allowed by user', 'accessDenied');
    if (!accepted.test(url)) throw refusal('Unable to save to album', 'filesystemError');
    await copyInto(join(this.root, 'photos', randomUUID()), fileURLToPath(url));
  }

  openSettings(ofThisApp) {
    this.settingsOpened = ofThisApp;
  }

  /** The files in folders of `root` that uninstalling leaves alone. */
  filesOutside(...folders) {
    return folders.flatMap((name) =>
      this.storage.filesIn(join(this.root, name)).map((file) => join(this.root, name, file)),
    );
  }

  /** What the gallery shows. Android's shows only the files that it was told of. */
  inPhotos() {
    if (this.platform === 'ios') return this.filesOutside('photos');
    return this.filesOutside('shared/Movies', 'shared/Pictures').filter((path) => this.storage.scanned.includes(path));
  }

  inFiles() {
    if (this.platform === 'ios') return this.shared;
    return this.storage.scanned.filter((path) => path.includes('/Documents/'));
  }

  /** The files in the app's own folders, but for its records. */
  appFiles() {
    return this.storage.filesIn(join(this.root, this.storage.container)).filter((path) => !path.includes('records/'));
  }

  /** As iOS does at an update. */
  async moveAppFolder() {
    await fs.rename(join(this.root, this.storage.container), join(this.root, 'app-2'));
    this.storage.container = 'app-2';
  }

  /** Holds a call back until the returned `release` is called. `reached` settles when the app makes the call. */
  hold(name) {
    const [reached, released] = [Promise.withResolvers(), Promise.withResolvers()];
    this.before[name] = () => (reached.resolve(), released.promise);
    const release = (error) => {
      delete this.before[name];
      if (error) released.reject(error);
      else released.resolve();
    };
    return { reached: reached.promise, release };
  }
}

/** Has a driver of the app pick and save by way of the phone. */
export function driveThrough(phone, app) {
  app.choose = async (files, button = 'pick-files') => {
    phone.nextPick = [files].flat();
    await app.tap(button);
  };
  app.save = async () => {
    const saved = phone.inFiles().length;
    await app.tap('save-to-files');
    while (phone.inFiles().length === saved) await app.page.waitForTimeout(20);
    return phone.inFiles().at(-1);
  };
}
