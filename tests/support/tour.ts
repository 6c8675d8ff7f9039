import { bytesFixture } from './fixtures.ts';

/** Visits every screen, and its main states, as a new user might. `look` is called on each, with a name for it. */
export async function tour(app, [clip, otherClip], look) {
  const see = async (name) => {
    await app.settled();
    await look(name);
  };
  await see('tools');
  await app.tap('tab-projects');
  await see('no-projects');

  await app.tap('tab-tools', 'tool-extract-audio');
  await app.choose(bytesFixture('notes.mp4', Buffer.from('Buy milk.')));
  await app.get('failure').waitFor();
  await see('picker');
  await app.choose(clip);
  await app.page.locator('[data-testid=waveform][aria-busy=false]').waitFor();
  await see('extract-audio');
  await app.tap('tags', 'cover-frame');
  await app.get('cover').waitFor();
  await see('tags');
  await app.tap('start');
  await app.finished();
  await see('audio-result');

  for (const tool of ['convert', 'mute', 'gif']) {
    await app.home();
    await app.open(tool, clip);
    await see(tool);
  }
  await app.home();
  await app.open('merge', [clip, otherClip]);
  await app.get('clip').first().click();
  await see('merge');

  await app.home();
  await app.open('edit', clip);
  await app.trim(0.2, 1.2);
  await see('editor');
  await app.tap('edit-crop', 'crop-1:1');
  await see('crop');
  await app.tap('save-project');
  await app.get('name').waitFor();
  await see('project-name');
  await app.tap('name-save');
  await app.page.getByText('Project saved').waitFor();
  await app.page.locator('ion-toast').evaluate((toast) => toast.dismiss());
  await app.tap('start', 'size-other');
  await see('export-settings');
  await app.tap('size-none');

  // While another holds the turn, the job stays on its screen.
  await app.page.evaluate(
    () => void navigator.locks.request('export', () => new Promise((end) => (window.endTurn = end))),
  );
  await app.tap('start');
  await app.get('cancel').waitFor();
  await see('progress');
  await app.page.evaluate(() => window.endTurn());
  await app.finished();
  await see('video-result');

  await app.tap('done');
  await app.openSeveral('mute', [clip, otherClip, bytesFixture('notes.mp4', Buffer.from('Buy milk.'))]);
  await see('batch');
  await app.tap('start');
  await app.page.locator('[data-state=Finished]').waitFor();
  await see('queue');
  await app.tap('done', 'tab-projects');
  await see('projects');
  await app.tap('tab-exports');
  await app.get('export').locator('img').first().waitFor();
  await see('exports');
  await app.tap('settings');
  await app.get('licences').waitFor();
  await see('settings');
  await app.tap('licences');
  await app.get('library').first().waitFor();
  await see('licences');
}
