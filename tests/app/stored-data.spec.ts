import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { markedClip, numbersIn, range, shownMarks } from '../support/marks.ts';
import { expect, test } from '../support/test.ts';

/** Stores `bytes` as each file that the records name. */
const storeFiles = (page, all, bytes) =>
  page.evaluate(
    async ([all, base64]) => {
      for (const [folder, name] of all.flatMap(({ record }) => (record.uri ? [record.uri.split('/')] : []))) {
        const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
        const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
        await file.write(Uint8Array.fromBase64(base64));
        await file.close();
      }
    },
    [all, bytes.toString('base64')],
  );

// Each file holds what a release stored after the same steps, and is never edited.
for (const path of globSync('tests/support/stored/*.json')) {
  test(`the settings, project and export of ${basename(path, '.json')} open whole`, async ({ app }) => {
    const clip = readFileSync(markedClip('kept.mp4'));
    const records = JSON.parse(readFileSync(path, 'utf8'));
    await storeFiles(app.page, records, clip);
    await app.storeRecords(records);
    await app.restart();
    await app.tap('settings');
    await expect(app.get('format-flac').getByRole('radio')).toBeChecked();

    await app.home();
    await app.tap('tab-exports', 'export');
    await expect(app.get('file-name')).toHaveText('kept.mp4');
    await expect.poll(() => shownMarks(app)).toMatchObject({ number: 0 });
    expect(readFileSync(await app.save()).equals(clip)).toBe(true);

    await app.home();
    await app.tap('tab-projects', 'project', 'redo');
    await expect.poll(() => shownMarks(app)).toMatchObject({ number: 15, corners: 'YGBR' });
    expect(numbersIn(await app.exportEdit())).toEqual(range(15, 45));
  });
}
