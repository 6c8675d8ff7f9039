import { markedClip, numbersIn, range, shownMarks } from '../support/marks.ts';
import { ffprobe } from '../support/native.ts';
import { expect, test } from '../support/test.ts';

async function save(app, name) {
  await app.tap('save-project');
  await app.get('name').fill(name);
  await app.tap('name-save');
  await app.get('name').waitFor({ state: 'hidden' });
}

async function saveAndWait(app, name) {
  await save(app, name);
  await expect(app.page.getByText('Project saved')).toBeVisible();
}

test('a project opens after Clear cache and a restart, with its edits and its undo history', async ({ app }) => {
  await app.open('convert', markedClip('unused.mkv'));
  await expect.poll(() => app.storedFiles('sources/')).toHaveLength(1);
  await app.home();
  await app.open('edit', markedClip('kept.mp4'));
  await app.trim(0.5, 1.5);
  await app.tap('edit-rotate', 'edit-flip-v', 'undo');
  await saveAndWait(app, '<b>Best</b> 夏 🎬');
  await app.home();
  await app.tap('settings');
  await expect(app.get('cache-size')).not.toHaveText('0 B');
  await app.tap('clear-cache');
  await expect(app.get('cache-size')).toHaveText('0 B');
  expect(await app.storedFiles('sources/')).toHaveLength(1);

  await app.restart();
  await app.tap('tab-projects');
  await expect(app.get('project')).toContainText(/<b>Best<\/b> 夏 🎬.*\d{4}, \d\d:\d\d/s);
  await expect(app.get('project').locator('img')).toBeVisible();
  await app.tap('project');
  await expect(app.get('trim-end')).toHaveValue('0:01.500');
  await expect.poll(() => shownMarks(app)).toMatchObject({ number: 15, corners: 'BRYG' });
  await app.tap('redo');
  await expect.poll(() => shownMarks(app)).toMatchObject({ corners: 'YGBR' });
  await app.tap('undo', 'undo', 'undo');
  await expect(app.get('trim-end')).toHaveValue('0:02.000');
  expect(numbersIn(await app.exportEdit())).toEqual(range(15, 60));
});

test('a merge is saved with its order, and deleting it keeps its export', async ({ app }) => {
  await app.open('merge', [markedClip('A.mp4', 1), markedClip('B.mp4', 1, undefined, { first: 100 })]);
  await app.get('clip').first().click();
  await app.tap('clip-later', 'fit-fill');
  await saveAndWait(app, 'Both');
  await app.restart();
  await app.tap('tab-projects', 'project');
  await expect(app.get('fit-fill').getByRole('radio')).toBeChecked();
  expect(numbersIn(await app.exportEdit())[0]).toBe(100);

  await app.tap('done', 'tab-projects');
  await app.tap('more');
  await app.get('project').getByRole('button', { name: 'Delete' }).click();
  await app.answer('Delete');
  await expect(app.page.getByText('No projects yet — start from Tools')).toBeVisible();
  await app.tap('tab-exports');
  await expect(app.get('export')).toContainText(/Both.mp4\s*MP4 · 0:02/);
  await expect(app.get('export').locator('img')).toBeVisible();
});

test('a name has 1 to 60 characters, a failed save is shown, and leaving unsaved edits asks first', async ({ app }) => {
  await app.open('edit', markedClip('kept.mp4'));
  await app.tap('edit-rotate', 'save-project');
  for (const [name, allowed] of [
    [' ', false],
    ['x'.repeat(61), false],
    ['🎬'.repeat(60), true],
  ]) {
    await app.get('name').fill(name);
    await expect(app.get('name-save')).toBeEnabled({ enabled: allowed });
  }
  await app.tap('name-cancel');
  await app.get('name').waitFor({ state: 'hidden' });
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.startsWith('project')) throw new DOMException('No', 'UnknownError');
      return put.call(this, value, key);
    };
  });
  await save(app, 'Doomed');
  await expect(app.page.getByText("Couldn't save")).toBeVisible();
  await app.page.locator('ion-toast').evaluate((toast) => toast.dismiss());

  const back = () => app.page.locator('ion-back-button').filter({ visible: true }).click();
  await back();
  await app.answer('Stay');
  await expect.poll(() => shownMarks(app)).toMatchObject({ corners: 'BRYG' });
  await back();
  await app.answer('Leave');
  await expect(app.get('pick-files')).toBeVisible();
});

test('a project whose source is gone says so, and stays', async ({ app }) => {
  await app.open('edit', markedClip('kept.mp4'));
  await saveAndWait(app, 'Orphan');
  await app.home();
  await app.page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('sources', { recursive: true }),
  );
  await app.tap('tab-projects', 'project');
  await expect(app.page.getByText('The source file is gone')).toBeVisible();
  await app.restart();
  await app.tap('tab-projects');
  await expect(app.get('project')).toContainText('Orphan');
});

test('settings are kept, and are the first choices of the tools', async ({ app }) => {
  await app.tap('settings', 'format-flac', 'format-mov', 'keep-fps');
  await expect.poll(() => app.storedRecords('settings')).toMatchObject([{ keepFps: false }]);
  await app.restart();
  const source = markedClip('sixty.mp4', 1, undefined, { rate: 60 });
  await app.open('extract-audio', source);
  await expect(app.get('summary')).toContainText('FLAC');
  await app.home();
  await app.open('convert', source);
  const output = await app.export();
  expect([output.endsWith('.mov'), ffprobe(output).video[0].avg_frame_rate]).toEqual([true, '30/1']);
  expect(numbersIn(output)).toEqual(range(0, 60, 2));
});
