import { BEEPS, bytesFixture, fixture, from, H264, sound, tone } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';
import { beepsIn, expectPlayable } from '../support/judge-video.ts';
import { listen, peak, RATE, secondsOf } from '../support/listen.ts';
import { marked, markedClip, numbersIn, range, shownMarks, sizeOf, UPRIGHT, watch } from '../support/marks.ts';
import { decodingErrors } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const numbered = (name, seconds, first, codecs) => markedClip(name, seconds, codecs, { first });
const abc = () => [numbered('A.mp4', 1, 0), numbered('B.mp4', 2, 100), numbered('C.mp4', 1, 200)];
const expectOrder = (app, names) => expect(app.get('clip').locator('.file-name')).toHaveText(names);

async function slide(app, { x, y, width, height }, dx, dy) {
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 15 });
  await app.page.mouse.up();
}

test('three clips dragged into the order C, A, B are previewed and joined so, by copying', async ({ app }) => {
  await app.open('merge', abc());
  await expect(app.get('clip').locator('img')).toHaveCount(3);
  await slide(app, await app.get('clip').last().locator('ion-reorder').boundingBox(), 0, -125);
  await expectOrder(app, ['C.mp4', 'A.mp4', 'B.mp4']);

  await expect.poll(async () => (await shownMarks(app)).number).toBe(200);
  await app.tap('play');
  const clips = [];
  await expect.poll(async () => clips[clips.push((await shownMarks(app)).number) - 1], { intervals: [30] }).toBe(159);
  expect([...new Set(clips.map((number) => Math.floor(number / 100)))]).toEqual([2, 0, 1]);

  await app.tap('start');
  await expect(app.get('summary')).toContainText('Copied without quality loss');
  for (const target of ['mp4', 'mkv']) {
    const output = await app.exportAndReturn(`format-${target}`);
    expect(Number(expectPlayable(output, target).format.duration)).toBeCloseTo(4, 1);
    expect(numbersIn(output)).toEqual([...range(200, 230), ...range(0, 30), ...range(100, 160)]);
    beepsIn(output).forEach((time, beep) =>
      expect(Math.abs(time - beep - 0.5)).toBeLessThan(target === 'mp4' ? 1 / 60 : 1 / 30),
    );
  }
});

test('clips are removed by a swipe and moved by keys, and a bad one is named', async ({ app }) => {
  await app.open('merge', [...abc(), bytesFixture('broken.mp4', Buffer.from('not a video'))]);
  await expect(app.get('refused')).toContainText(/can't be read\s*broken.mp4/);
  await slide(app, await app.get('clip').first().boundingBox(), -90, 0);
  await app.get('clip').first().getByRole('button', { name: 'Remove' }).click();
  await expectOrder(app, ['B.mp4', 'C.mp4']);
  await app.get('clip').first().click();
  await app.tap('clip-later', 'clip-remove');
  await expect(app.page.getByText('A merge needs at least two clips')).toBeVisible();
  await expectOrder(app, ['C.mp4', 'B.mp4']);
});

test('a merge takes 2 to 20 clips', async ({ app }) => {
  const [a, b] = abc();
  await app.open('merge', Array(21).fill(a));
  await expect(app.get('failure')).toContainText('Choose 2 to 20 clips');
  await app.choose(a);
  await expect(app.get('notice')).toContainText('Choose at least one more clip');
  await app.choose(b);
  await expectOrder(app, ['A.mp4', 'B.mp4']);
});

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Merge ${route}`, () => {
    test.use({ webCodecs });

    test('twenty mixed clips are each upright and at true speed, and end in sync', async ({ app }) => {
      const sideways = markedClip('side.mp4', 1, `${H264} -c:a aac -ar 44100`, { then: 'transpose=cclock' });
      const kinds = [
        [markedClip('a.mp4', 1), 30],
        [fixture('b.mov', from(sideways), '-c copy -metadata:s:v rotate=270'), 30],
        [
          markedClip('c.webm', 1, '-c:v libvpx -b:v 1M -pix_fmt yuv420p -s 640x480 -c:a libopus -ac 1', { rate: 25 }),
          25,
        ],
        [fixture('d.avi', marked(1, { rate: 15 }), '-c:v mjpeg -q:v 2'), 15, 'silent'],
        [markedClip('e.ts', 1, `${H264} -s 240x240 -aspect 4:3 -c:a ac3 -ac 6`, { rate: 24 }), 24],
      ];
      const clips = range(0, 20).map((index) => kinds[index % kinds.length]);
      await app.open(
        'merge',
        clips.map(([path]) => path),
      );
      const output = await app.exportEdit();
      expectPlayable(output, 'mp4');

      const marks = watch(output).marks();
      expect(marks).toHaveLength(600);
      marks.forEach(({ number, corners, shape }, frame) => {
        expect(Math.abs(number - ((frame % 30) * clips[Math.floor(frame / 30)][1]) / 30)).toBeLessThan(1);
        expect([corners, Math.abs(shape - 1) < 0.05]).toEqual([UPRIGHT, true]);
      });
      const beeps = clips.flatMap(([, , silent], second) => (silent ? [] : [second + 0.5]));
      const heard = beepsIn(output, 0.05);
      expect(heard).toHaveLength(beeps.length);
      heard.forEach((time, index) => expect(Math.abs(time - beeps[index])).toBeLessThan(1 / 30));
      expect(secondsOf(listen(output))).toBeCloseTo(20, 1);
    });

    test('clips are letterboxed or fill the frame, as previewed, and joins make no click', async ({ app }) => {
      const clip = (name, hertz, then) =>
        fixture(name, marked(0.7, { then }), sound(0.7, [tone(hertz)]), `${H264} -c:a aac`);
      await app.open('merge', [clip('tall.mp4', 151, 'crop=200:240'), clip('wide.mp4', 203, 'null')]);
      await app.tap('resolution-720');
      await app.get('clip').last().click();
      for (const [fit, across] of [
        ['letterbox', (140 / 320) * 360],
        ['fill', (140 / 240) * 640],
      ]) {
        await app.tap(`fit-${fit}`);
        await expect.poll(async () => ((await shownMarks(app)).square.down * 360) / 540).toBeCloseTo(across, -0.8);
        const output = await app.exportEdit();
        expect(sizeOf(output)).toBe('720x1280');
        const { frames, marks } = watch(output);
        const last = marks().at(-1);
        expect(last.square.down).toBeCloseTo(across, -0.8);
        expect(Math.max(...frames.at(-1).pixels.subarray(0, 3)) < 20).toBe(fit === 'letterbox');
        const join = listen(output).subarray(0.65 * RATE, 0.75 * RATE);
        expect(peak(join.map((sample, i) => (i ? sample - join[i - 1] : 0)))).toBeLessThan(0.03);
        await app.back();
        await app.back();
      }
    });
  });
}

test('progress rises to the end and never goes back, through trim, speed and merge', async ({ app }) => {
  const long = markedClip('long.avi', 16, '-c:v mpeg4 -q:v 2 -s 640x480 -c:a libmp3lame');
  const jobs = {
    edit: [long, () => app.trim(2, 15).then(() => app.setRange('speed', 1.25))],
    merge: [[long, markedClip('A.mp4', 1)], () => {}],
  };
  for (const [tool, [files, choose]] of Object.entries(jobs)) {
    await app.home();
    await app.open(tool, files);
    await choose();
    await app.page.evaluate(() => {
      window.percents = [];
      const note = () =>
        window.percents.push(Number(document.querySelector('[data-testid=percent]')?.ariaValueNow ?? NaN));
      new MutationObserver(note).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    });
    await app.exportEdit('format-avi');
    const shown = await app.page.evaluate(() => window.percents.filter(Number.isFinite));
    expect(shown).toEqual(shown.toSorted((a, b) => a - b));
    expect(shown.filter((percent) => percent > 0 && percent < 90).length).toBeGreaterThan(0);
    expect((await app.storedRecords('job')).every(({ progress }) => progress === 1)).toBe(true);
  }
});

for (const channels of [1, 2]) {
  test(`clips whose sound ends early are joined by copying, with silence between (${channels} ch)`, async ({ app }) => {
    const clip = fixture('short-sound.mp4', marked(2), sound(1.7, Array(channels).fill(BEEPS)), `${H264} -c:a aac`);
    await app.open('merge', [clip, clip, clip]);
    await app.tap('start', 'quality-original');
    await expect(app.get('summary')).toContainText('Copied without quality loss');
    const output = await app.export();
    expect(decodingErrors(output)).toBe('');
    expectBeeps(output, [0.5, 1.5, 2.5, 3.5, 4.5, 5.5]);
  });
}
