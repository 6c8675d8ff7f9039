import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { bytesFixture, INPUT_FORMATS, video } from '../support/fixtures.ts';
import { decodingErrors, ffmpeg, ffprobe, words } from '../support/native.ts';
import { refusal } from '../support/phone/storage.ts';
import { expect, test } from '../support/phone/test.ts';

const samples = (path) => ffmpeg('-i', path, words('-vn -f s16le -')).stdout;
const ownFiles = (device, folder) => device.appFiles().filter((path) => path.includes(`${folder}/`));
const temporaryFiles = (device) => device.appFiles().filter((path) => !/(sources|outputs)\//.test(path));

function expectSound(path, codec, seconds = 4) {
  const { audio, format } = ffprobe(path);
  expect(audio.map((track) => track.codec_name)).toEqual([codec]);
  expect(Math.abs(format.duration - seconds)).toBeLessThan(0.15);
  expect(decodingErrors(path)).toBe('');
}

/** Starts an export, and returns once its output is on its way to the phone's storage. */
async function startAndHold(app, device) {
  await app.open('extract-audio', video('clip.mp4'));
  const held = device.hold('Filesystem.appendFile');
  await app.tap('format-mp3', 'start');
  await held.reached;
  return held;
}

for (const platform of ['android', 'ios']) {
  test.describe(platform, () => {
    test.use({ platform });

    test('a file goes from Files to Files and Share bit for bit, and is deleted', async ({ app, device }) => {
      // Its sound fills several messages of the bridge.
      const source = video('Ünï 50% #1?.mov', 30, INPUT_FORMATS.mov);
      await app.open('extract-audio', source);
      const saved = await app.export('format-wav');
      expect(basename(saved)).toBe('Ünï 50% #1_.wav');
      expect(samples(saved).equals(samples(source))).toBe(true);
      await expect(app.page.getByText(/Saved to (Files|Documents)/)).toBeVisible();
      await expect(app.get('save-to-photos')).toHaveCount(0);

      device.shared = [];
      await app.tap('share');
      await expect.poll(() => device.shared.length).toBe(1);
      expect(readFileSync(device.shared[0]).equals(readFileSync(saved))).toBe(true);

      expect(ownFiles(device, 'outputs')).toHaveLength(1);
      await app.tap('delete');
      await app.answer('Delete');
      await expect.poll(() => ownFiles(device, 'outputs')).toEqual([]);
      expectSound(saved, 'pcm_s16le', 30);
    });

    test('a video and a GIF go to Photos, and a format that it refuses is not offered', async ({ app, device }) => {
      await app.open('convert', video('clip.mkv', 4, INPUT_FORMATS.mkv));
      await app.export('format-flv');
      await expect(app.get('save-to-photos')).toHaveCount(0);
      await app.back();
      const saved = await app.export('format-mp4');
      for (const count of [1, 2]) {
        await app.tap('save-to-photos');
        await expect.poll(() => device.inPhotos().length).toBe(count);
        await expect(app.get('save-to-photos')).toContainText('again');
      }
      for (const path of device.inPhotos()) expect(readFileSync(path).equals(readFileSync(saved))).toBe(true);
      expect(decodingErrors(saved)).toBe('');

      await app.home();
      await app.open('gif', video('short.mp4', 1));
      await app.export();
      await app.tap('save-to-photos');
      await expect(app.get('save-to-photos')).toContainText('again');
      const gif = device.inPhotos().find((path) => path.endsWith('short.gif'));
      expect(ffprobe(gif).video[0].codec_name).toBe('gif');
    });

    test('AVI, FLV and MKV are picked together, and their results saved together', async ({ app, device }) => {
      const formats = ['avi', 'flv', 'mkv'];
      await app.openSeveral(
        'extract-audio',
        formats.map((format) => video(`from ${format}.${format}`, 4, INPUT_FORMATS[format])),
      );
      await app.tap('format-flac', 'start');
      await expect(app.get('tally')).toContainText('3 of 3 done');
      await app.tap('save-all');
      await expect
        .poll(() =>
          device
            .inFiles()
            .map((path) => basename(path))
            .sort(),
        )
        .toEqual(formats.map((format) => `from ${format}.flac`));
      for (const path of device.inFiles()) expectSound(path, 'flac');
    });

    test('a merge opens in the Editor, and its project outlives the export and a restart', async ({ app, device }) => {
      await app.open('merge', [video('one.mp4', 1), video('two.mp4', 2)]);
      await app.tap('start');
      await app.get('quality-original').waitFor();
      await app.settled();
      await app.export();
      await app.tap('open-in-editor', 'edit-rotate', 'save-project', 'name-save');
      await app.page.getByText('Project saved').waitFor();
      const [output] = await app.storedRecords('output');
      await app.restart();
      await app.page.goto(`${app.url}#/result/${output.id}`);
      await app.tap('delete');
      await app.answer('Delete');
      await expect.poll(() => ownFiles(device, 'outputs')).toEqual([]);

      await app.home();
      await app.tap('tab-projects', 'project');
      await app.get('edit-rotate').waitFor();
      await app.tap('start');
      await app.get('quality-original').waitFor();
      await app.settled();
      const saved = await app.export();
      expectSound(saved, 'aac', 3);
      expect(ffmpeg('-i', saved, words('-frames:v 1 -f image2 -c:v pgm -')).stdout.toString()).toMatch(/^P5\s120 160/);
    });

    test('cancelling, denial and an unreadable file stay on the picker, and Files works', async ({ app, device }) => {
      await app.tap('tool-extract-audio');
      for (const [button, method] of [
        ['pick-photos', 'pickVideos'],
        ['pick-files', 'pickFiles'],
      ]) {
        const picking = device.hold(`FilePicker.${method}`);
        await app.tap(button);
        await picking.reached;
        picking.release(refusal('pickFiles canceled.'));
      }
      await app.page.evaluate(() => window.Capacitor.nativePromise('CommunityDevice', 'getInfo')); // A later answer.
      await expect(app.get('pick-photos')).toBeEnabled();
      await expect(app.get('failure')).toHaveCount(0);

      await app.choose(bytesFixture('notes.mp4', 'Not a video. '.repeat(99)));
      await expect(app.get('failure')).toContainText("This file can't be read");
      await expect.poll(async () => [...device.appFiles(), ...(await app.storedFiles())]).toEqual([]);

      device.nextPick = refusal('Permission Denial: reading media');
      await app.tap('pick-photos');
      await expect(app.get('failure')).toContainText('No access to Photos');
      await app.tap('open-settings');
      await expect.poll(() => device.settingsOpened).toBe(true);

      await app.choose(video('clip.mp4'));
      expectSound(await app.export('format-mp3'), 'mp3');
    });

    test('records and files outlive an eviction of web storage and an update', async ({ app, device }) => {
      await app.tap('tool-extract-audio');
      await app.choose(video('clip.mp4'), 'pick-photos');
      const before = readFileSync(await app.export('format-mp3'));
      const origin = new URL(app.url).origin;
      await app.page.goto('about:blank');
      const session = await app.page.context().newCDPSession(app.page);
      await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
      expect((await session.send('Storage.getUsageAndQuota', { origin })).usage).toBe(0);
      await device.moveAppFolder();
      writeFileSync(join(device.storage.folder('LIBRARY_NO_CLOUD'), 'records/output.damaged.json'), '{"vers');

      await app.restart();
      const [source] = await app.storedRecords('source');
      expect(source.origin).toBe('photos');
      await app.tap('tab-exports');
      await app.page.getByText('clip.mp3').click();
      expect(readFileSync(await app.save()).equals(before)).toBe(true);
      await app.page.goto(`${app.url}#/extract-audio/${source.id}`);
      expectSound(await app.export('format-flac'), 'flac');
    });

    test("the storage check goes by the phone's free space, and so does a disk that fills", async ({ app, device }) => {
      await app.open('extract-audio', video('clip.mp4'));
      // 768 KB of sound, which the phone holds twice while it is committed.
      device.freeBytes = 1_400_000;
      await app.tap('format-wav', 'start');
      await expect(app.get('failure')).toContainText('Not enough space');

      device.freeBytes = 1e9;
      const held = device.hold('Filesystem.appendFile');
      await app.tap('start');
      await held.reached;
      held.release(refusal('write failed: ENOSPC (No space left on device)', 'OS-PLUG-FILE-0013'));
      await expect(app.get('status')).toHaveText('Failed');
      await expect(app.get('failure').last()).toContainText('Not enough space');
      await expect.poll(() => [...ownFiles(device, 'outputs'), ...ownFiles(device, 'unfinished')]).toEqual([]);
    });

    test('a job holds the screen on, and goes on after the background', async ({ app, device }) => {
      expect(device.awake).toBe(false);
      const held = await startAndHold(app, device);
      await expect.poll(() => device.awake).toBe(true);
      await device.setActive(false);
      await device.setActive(true);
      held.release();
      await app.finished();
      await expect.poll(() => device.awake).toBe(false);
    });

    test('a job that the background broke is interrupted, and Retry works', async ({ app, device }) => {
      const held = await startAndHold(app, device);
      await device.setActive(false);
      await device.setActive(true);
      held.release(refusal('Bad file descriptor', 'OS-PLUG-FILE-0013'));
      await expect(app.get('failure')).toContainText('Export interrupted — retry');
      await app.tap('retry');
      await app.get('result').waitFor();
      expectSound(await app.save(), 'mp3');
    });

    test('after a kill, leftovers are swept and Retry works', async ({ app, device }) => {
      await startAndHold(app, device);
      await app.copiesMade(1);
      const [job] = await app.storedRecords('job');
      for (const [directory, path] of [
        ['LIBRARY_NO_CLOUD', 'unfinished/half'],
        ['CACHE', 'outbox/1/shared.mp3'],
      ]) {
        writeFileSync(device.storage.writable({ directory, path }, true), 'left over');
      }
      expect(await app.storedFiles('scratch')).not.toEqual([]);
      device.before = {};

      await app.restart();
      await expect.poll(async () => [...temporaryFiles(device), ...(await app.storedFiles())]).toEqual([]);
      await app.page.goto(`${app.url}#/progress/${job.id}`);
      await expect(app.get('failure')).toContainText('Export interrupted — retry');
      await app.tap('retry');
      await app.get('result').waitFor();
      expectSound(await app.save(), 'mp3');
    });

    test('"Open with" leads to a choice of tool, at launch and while running', async ({ app, device }) => {
      await device.openWith(video('first one.mkv', 4, INPUT_FORMATS.mkv), { atLaunch: true });
      await app.page.reload();
      await expect(app.get('file-name')).toHaveText('first one.mkv');
      await device.openWith(video('second one.mp4'));
      await expect(app.get('file-name')).toHaveText('second one.mp4');
      expect(ownFiles(device, 'Documents')).toEqual([]);
      await app.tap('open-with-extract-audio');
      const saved = await app.export('format-mp3');
      expect(basename(saved)).toBe('second one.mp3');
      expectSound(saved, 'mp3');
    });

    test('the status bar follows the theme, and content keeps clear of the bars', async ({ app, device }) => {
      await expect.poll(() => device.statusBarStyle).toBe('LIGHT');
      await app.page.emulateMedia({ colorScheme: 'dark' });
      await expect.poll(() => device.statusBarStyle).toBe('DARK');

      const session = await app.page.context().newCDPSession(app.page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
      await app.open('extract-audio', video('clip.mp4'));
      const back = await app.page.locator('ion-back-button').filter({ visible: true }).boundingBox();
      const start = await app.get('start').boundingBox();
      expect(back.y).toBeGreaterThanOrEqual(59);
      expect(start.y + start.height).toBeLessThanOrEqual(app.page.viewportSize().height - 34);
    });
  });
}

test.describe('ios', () => {
  test.use({ platform: 'ios' });

  test('records that are only in web storage get their files', async ({ app, device }) => {
    await app.open('extract-audio', video('clip.mp4'));
    await app.export();
    const folder = join(device.storage.folder('LIBRARY_NO_CLOUD'), 'records');
    const records = device.storage.filesIn(folder);
    expect(records).toHaveLength(3);
    rmSync(folder, { recursive: true });
    await app.home();
    await expect.poll(() => device.storage.filesIn(folder)).toEqual(records);
  });
  test('if adding to Photos is denied, Settings is offered and Save to Files works', async ({ app, device }) => {
    device.mayAddToPhotos = false;
    await app.open('mute', video('clip.mp4'));
    await app.tap('audio-remove', 'start');
    await app.finished();
    await app.tap('save-to-photos');
    await expect(app.page.getByRole('alertdialog')).toContainText('No access to Photos');
    await app.answer('Open Settings');
    await expect.poll(() => device.settingsOpened).toBe(true);
    expect(device.inPhotos()).toEqual([]);
    expect(ffprobe(await app.save()).video).toHaveLength(1);
    await expect.poll(() => ownFiles(device, 'outbox')).toEqual([]);
  });
});

test.describe('android', () => {
  test('Cancel stops an output on its way to the phone', async ({ app, device }) => {
    await app.open('extract-audio', video('long.mov', 30, INPUT_FORMATS.mov));
    const held = device.hold('Filesystem.appendFile');
    await app.tap('format-wav', 'start');
    await held.reached;
    await app.tap('cancel');
    held.release();
    await expect(app.get('status')).toHaveText('Cancelled');
    await expect.poll(() => [...ownFiles(device, 'outputs'), ...ownFiles(device, 'unfinished')]).toEqual([]);
  });
  test('saving never replaces a file, even one that the app cannot see', async ({ app, device }) => {
    const earlier = join(device.storage.folder('EXTERNAL_STORAGE'), 'Documents/Video To Audio/clip.mp3');
    const bytes = randomBytes(99);
    mkdirSync(dirname(earlier), { recursive: true });
    writeFileSync(earlier, bytes);
    device.storage.foreign.add(earlier);

    await app.open('extract-audio', video('clip.mp4'));
    const saved = [await app.export('format-mp3'), await app.save()];
    expect(saved).toEqual(['clip (2).mp3', 'clip (3).mp3'].map((name) => join(dirname(earlier), name)));
    expect(readFileSync(earlier).equals(bytes)).toBe(true);
  });

  test('preparing a file can be cancelled, and needs space', async ({ app, device }) => {
    const held = device.hold('file');
    await app.tap('tool-extract-audio');
    await app.choose(video('clip.mp4'));
    await held.reached;
    await expect(app.page.getByText('Preparing…')).toBeVisible();
    await app.tap('cancel');
    await expect(app.get('pick-files')).toBeEnabled();
    await expect(app.get('failure')).toHaveCount(0);
    expect(await app.storedFiles()).toEqual([]);

    device.freeBytes = 1000;
    await app.choose(video('clip.mp4'));
    await expect(app.get('failure')).toContainText('Not enough space');
  });

  test('Back closes a question, then leads to Tools, then leaves the app', async ({ app, device }) => {
    await app.open('extract-audio', video('clip.mp4'));
    await app.tap('start');
    await app.finished();
    await app.tap('delete');
    await app.page.getByRole('alertdialog').waitFor();
    await device.pressBack();
    await app.page.getByRole('alertdialog').waitFor({ state: 'detached' });
    await expect(app.get('result')).toBeVisible();

    for (const testId of ['start', 'pick-files', 'tool-extract-audio']) {
      await device.pressBack();
      await app.get(testId).waitFor();
      await app.settled();
    }
    await app.tap('tab-exports');
    await app.page.waitForURL(/exports/);
    await device.pressBack();
    await app.page.waitForURL(/tools/);
    expect(device.minimized).toBe(false);
    await expect.poll(async () => (await device.pressBack(), device.minimized)).toBe(true);
  });
});
