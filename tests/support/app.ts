import { expect } from '@playwright/test';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

/** Drives the app's screens as a user would. */
export class App {
  constructor(page, url, downloads) {
    Object.assign(this, { page, url, downloads });
  }

  /** Ionic keeps covered screens in the page, hidden. */
  get(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.get(testId).click();
  }

  async home() {
    await this.page.goto('about:blank');
    await this.page.goto(this.url);
    await this.get('tool-extract-audio').waitFor();
  }

  async choose(files, button = 'pick-files') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  /** From Tools to a tool's screen, or to the picker's refusal. */
  async open(tool, files) {
    await this.tap(`tool-${tool}`);
    await this.choose(files);
    await this.get('start').or(this.get('failure')).first().waitFor();
    if (await this.get('start').count()) await this.get('pick-files').waitFor({ state: 'hidden' });
  }

  /** From Tools to a tool's screen, with a batch. */
  async openSeveral(tool, files) {
    await this.tap(`tool-${tool}`, 'select-several');
    await this.choose(files);
    await this.get('start').waitFor();
    await this.settled();
  }

  async back() {
    await this.settled();
    const button = await this.page.locator('ion-back-button').filter({ visible: true }).elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
    await this.settled();
  }

  /** Waits until one screen has taken over from the other. */
  async settled() {
    await this.page.waitForFunction(
      () => document.querySelectorAll('ion-app > ion-router-outlet > .ion-page:not(.ion-page-hidden)').length === 1,
    );
  }

  async setRange(testId, value) {
    const knob = this.get(testId).getByRole('slider');
    for (let now; (now = Number(await knob.getAttribute('aria-valuenow'))) !== value;) {
      await knob.press(now < value ? 'ArrowRight' : 'ArrowLeft');
      await this.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
    }
  }

  async trim(start, end) {
    for (const [testId, time] of [
      ['trim-start', start],
      ['trim-end', end],
    ]) {
      if (time === undefined) continue;
      await this.get(testId).fill(String(time));
      await this.get(testId).blur();
    }
  }

  /** Waits for Result, and throws what the app says if the job fails. */
  async finished(timeout = 1_500_000) {
    await this.get('result').or(this.get('failure')).first().waitFor({ timeout });
    if (!(await this.get('result').count())) throw new Error(await this.get('failure').innerText());
  }

  async save() {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap('save-to-files')]);
    return this.keep(download);
  }

  /** Taps the queue's Save all, and returns the paths of the `count` files that it gives. */
  async saveAll(count) {
    const downloads = [];
    const arrived = this.page.waitForEvent('download', (download) => downloads.push(download) === count);
    await Promise.all([arrived, this.tap('save-all')]);
    return Promise.all(downloads.map((download) => this.keep(download)));
  }

  async keep(download) {
    mkdirSync(this.downloads, { recursive: true });
    const path = join(mkdtempSync(join(this.downloads, 'saved-')), download.suggestedFilename());
    await download.saveAs(path);
    await download.delete();
    return path;
  }

  /** Taps the choices and the main button, and returns the saved result's path. */
  async export(...choices) {
    await this.tap(...choices, 'start');
    await this.finished();
    return this.save();
  }

  /** From the Editor or Merge, through Export Settings. */
  async exportEdit(...choices) {
    await this.tap('start');
    await this.get('quality-original').waitFor();
    await this.settled();
    return this.export(...choices);
  }

  /** As `export`, and then returns to the tool's screen. */
  async exportAndReturn(...choices) {
    const path = await this.export(...choices);
    await this.back();
    return path;
  }

  async answer(button) {
    await this.page.getByRole('alertdialog').getByRole('button', { name: button }).click();
    await this.page.getByRole('alertdialog').waitFor({ state: 'detached' });
  }

  /** The size of each file that the app keeps, by its path. */
  storedSizes() {
    return this.page.evaluate(async () => {
      const walk = async (directory, prefix) => {
        const found = [];
        // A file or folder can go while it is looked at.
        for await (const [name, entry] of directory) {
          const looking =
            entry.kind === 'file'
              ? entry.getFile().then(({ size }) => [[prefix + name, size]])
              : walk(entry, `${prefix}${name}/`);
          found.push(...(await looking.catch(() => [])));
        }
        return found;
      };
      return Object.fromEntries(await walk(await navigator.storage.getDirectory(), ''));
    });
  }

  /** The paths of all files that the app keeps, in a folder if one is given. */
  async storedFiles(folder = '') {
    return Object.keys(await this.storedSizes()).filter((path) => path.startsWith(folder));
  }

  async storedBytes(path) {
    const base64 = await this.page.evaluate(async ([folder, name]) => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
      return (await (await (await directory.getFileHandle(name)).getFile()).bytes()).toBase64();
    }, path.split('/'));
    return Buffer.from(base64, 'base64');
  }

  async storedRecords(kind) {
    const all = await this.page.evaluate(
      () =>
        new Promise((resolve) => {
          indexedDB.open('library').onsuccess = ({ target: { result: database } }) => {
            const [store] = [...database.objectStoreNames].filter((name) => name.includes('kv'));
            database.transaction(store).objectStore(store).getAll().onsuccess = ({ target }) => resolve(target.result);
            database.close();
          };
        }),
    );
    return all.filter((stored) => stored.kind === kind).map(({ version, record }) => ({ version, ...record }));
  }

  /** Puts records into storage behind the app's back, each as `{ version, kind, record }`. */
  storeRecords(all) {
    return this.page.evaluate(
      (all) =>
        new Promise((resolve) => {
          indexedDB.open('library').onsuccess = ({ target: { result: database } }) => {
            const store = database.transaction('_ionickv', 'readwrite').objectStore('_ionickv');
            for (const stored of all) store.put(stored, `${stored.kind}/${stored.record.id}`);
            store.transaction.oncomplete = () => resolve(database.close());
          };
        }),
      all,
    );
  }

  /** Waits until this many picked files have their workspace copy. */
  async copiesMade(count) {
    await expect.poll(async () => (await this.storedRecords('source')).filter(({ uri }) => uri).length).toBe(count);
  }

  /** Leaves the app this many bytes beyond what it uses now. */
  async limitSpace(freeBytes) {
    const session = await this.page.context().newCDPSession(this.page);
    const origin = new URL(this.url).origin;
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + freeBytes });
  }
}
