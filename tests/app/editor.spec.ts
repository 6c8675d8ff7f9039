import { fixture, from, H264, sound, tone } from '../support/fixtures.ts';
import { beepsIn, expectPlayable } from '../support/judge-video.ts';
import { levelAt, listen, peak, RATE, secondsOf, snr } from '../support/listen.ts';
import { marked, markedClip, numbersIn, range, shownMarks, sizeOf, watch } from '../support/marks.ts';
import { ffprobe } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const expectShown = (app, marks) => expect.poll(() => shownMarks(app), { intervals: [50] }).toMatchObject(marks);
const turned = ([a, b, c, d]) => c + a + d + b;
const flipped = ([a, b, c, d]) => b + a + d + c;

async function drag(app, from, by) {
  await app.page.mouse.move(from.x, from.y);
  await app.page.mouse.down();
  await app.page.mouse.move(from.x + by.x, from.y + by.y, { steps: 6 });
  await app.page.mouse.up();
}

test('three steps of a frame put the start at 100 ms, and show that frame', async ({ app }) => {
  await app.open('edit', markedClip('steps.mkv'));
  await app.tap('start-here', 'start-forward', 'start-forward', 'start-forward');
  await expect(app.get('trim-start')).toHaveValue('0:00.100');
  await expectShown(app, { number: 3 });
  await app.trim(undefined, 1.01);
  await expect(app.get('trim-end')).toHaveValue('0:01.000');
  await expectShown(app, { number: 29 });
  await app.tap('frame-back', 'frame-back');
  await expectShown(app, { number: 27 });
  await app.tap('end-here');
  expect(numbersIn(await app.exportEdit())).toEqual(range(3, 28));
});

test('rotate, flip and double speed give a turned, mirrored clip of half the length', async ({ app }) => {
  await app.open('edit', markedClip('ten.mp4', 10));
  await app.tap('edit-rotate', 'edit-flip-h');
  await app.setRange('speed', 2);
  const output = await app.exportEdit();
  expect(Number(expectPlayable(output, 'mp4').format.duration)).toBeCloseTo(5, 1);
  const marks = watch(output).marks();
  expect(marks.map(({ number }) => number)).toEqual(range(0, 300, 2));
  expect([sizeOf(output), marks[0].corners]).toEqual(['240x320', flipped(turned('RGBY'))]);
  beepsIn(output).forEach((time, beep) => expect(Math.abs(time - (beep + 0.5) / 2)).toBeLessThan(1 / 30));
});

for (const [route, webCodecs] of ROUTES) {
  test.describe(`The Editor ${route}`, () => {
    test.use({ webCodecs });

    test('exports what it previews, in all eight orientations, with crop, trim, speed and reverse', async ({ app }) => {
      const stored = markedClip('stored.mp4', 2, `${H264} -g 20 -crf 18 -c:a aac`, { then: 'transpose=cclock' });
      await app.open('edit', fixture('portrait.mp4', from(stored), '-c copy -metadata:s:v rotate=270'));
      await app.trim(0.3, 1.3);
      await app.tap('edit-crop', 'crop-1:1');
      for (const nudge of ['Smaller', 'Move left', 'Move left'])
        await app.page.getByRole('button', { name: nudge }).click();
      await app.tap('edit-crop');

      let corners = 'RGBY';
      const speeds = [1, 1.5, 0.5, 2];
      for (let step = 0; step < 8; step++) {
        // The turns after the flip must still look clockwise.
        await app.tap(step === 4 ? 'edit-flip-h' : 'edit-rotate', 'edit-reverse');
        corners = step === 4 ? flipped(corners) : turned(corners);
        const [speed, reverse] = [speeds[step >> 1], step % 2 === 0];
        await app.setRange('speed', speed);
        const frames = range(0, 30, Math.max(1, speed)).map((frame) =>
          reverse ? 38 - Math.floor(frame) : 9 + Math.floor(frame),
        );
        await expectShown(app, { number: frames[0], corners });
        const previewed = await shownMarks(app);

        const output = await app.exportEdit();
        const { width, height, marks } = watch(output);
        expect(marks().map(({ number }) => number)).toEqual(frames);
        expect([width, height, marks()[0].corners]).toEqual([previewed.width, previewed.height, corners]);
        for (const side of ['left', 'top', 'across'])
          expect(Math.abs(marks()[0].square[side] - previewed.square[side])).toBeLessThanOrEqual(1);
        expect(Number(ffprobe(output).video[0].duration)).toBeCloseTo(1 / speed, 1);
        await app.back();
        await app.back();
      }
    });

    test('trims exactly between key frames, in any container', async ({ app }) => {
      const sources = {
        mp4: `${H264} -bf 3 -g 40 -c:a aac`,
        ts: `${H264} -bf 3 -g 100 -c:a aac`,
        avi: '-c:v mpeg4 -q:v 2 -bf 2 -c:a libmp3lame',
        mpg: '-c:v mpeg2video -q:v 2 -bf 2',
      };
      for (const [extension, codecs] of Object.entries(sources)) {
        await app.home();
        await app.open('edit', markedClip(`cut.${extension}`, 7, codecs));
        await app.trim(5.1, 6.7);
        await expectShown(app, { number: 200 });
        const output = await app.exportEdit();
        expect(numbersIn(output, { inputArgs: '-ignore_editlist 1' }), extension).toEqual(range(153, 201));
        if (extension !== 'avi') expect(beepsIn(output)[0], extension).toBeCloseTo(0.4, 1);
      }
    });

    test('steps a variable-rate clip by its real frames', async ({ app }) => {
      await app.open(
        'edit',
        markedClip('variable.mp4', 3, `${H264} -vsync vfr -c:a aac`, { then: "select='lt(n,3)+gte(n,20)'" }),
      );
      await expectShown(app, { number: 0 });
      await app.tap('start-forward', 'start-forward', 'start-forward');
      await expect(app.get('trim-start')).toHaveValue('0:00.667');
      await expectShown(app, { number: 20 });
      await app.tap('start-back');
      await expectShown(app, { number: 2 });
      expect(numbersIn(await app.exportEdit())).toEqual([2, ...range(20, 90)]);
    });

    test('plays forwards and backwards', async ({ app }) => {
      await app.open('edit', markedClip('play.flv', 3, webCodecs ? '-c:v flv1 -q:v 2 -ar 44100' : `${H264} -c:a aac`));
      for (const [direction, last] of [
        [1, 89],
        [-1, 0],
      ]) {
        await app.tap('play');
        const seen = [];
        await expect
          .poll(async () => seen[seen.push((await shownMarks(app)).number) - 1], { intervals: [40] })
          .toBe(last);
        expect(new Set(seen).size).toBeGreaterThan(3);
        expect(seen).toEqual(seen.toSorted((a, b) => direction * (a - b)));
        await expect(app.get('play')).toHaveAccessibleName('Play');
        await app.tap('edit-reverse');
        if (direction === 1) await expectShown(app, { number: 89 });
      }
    });
  });
}

test('a tone keeps its pitch at a quarter of the speed and at four times', async ({ app }) => {
  await app.open('edit', fixture('tone.mp4', marked(2), sound(2, [tone(440)]), `${H264} -c:a aac`));
  for (const speed of [0.25, 4]) {
    await app.setRange('speed', speed);
    const heard = listen(await app.exportEdit());
    expect(secondsOf(heard)).toBeCloseTo(2 / speed, 1);
    expect(levelAt(heard.subarray(0.1 * RATE, 0.3 * RATE), 440)).toBeGreaterThan(0.45);
    await app.back();
    await app.back();
  }
});

test('reverse turns the sound round too, across its stretches, and warns past a minute', async ({ app }) => {
  const sweeps = ['0.4*sin(2*PI*(200+3*t)*t)', '0.2*sin(2*PI*(900-2*t)*t)'];
  const source = fixture('sweep.mp4', marked(62, { rate: 2 }), sound(62, sweeps), `${H264} -c:a aac`);
  await app.open('edit', source);
  await app.tap('edit-reverse');
  await expect(app.get('notice')).toContainText('Reversing more than a minute');
  await app.trim(2, 22);
  await expect(app.get('notice')).toHaveCount(0);
  const output = await app.exportEdit();
  expect(numbersIn(output)).toEqual(range(43, 3, -1));
  const reference = listen(source, { filters: 'atrim=2:22,areverse', channels: 2 });
  const heard = listen(output, { channels: 2 });
  for (let start = 0; start < 40 * RATE; start += RATE / 2)
    expect(snr(reference, heard, start, start + RATE / 2)).toBeGreaterThan(20);
});

test('Mute keeps a silent track, Remove none, and a plain turn is a copy', async ({ app }) => {
  await app.open('edit', markedClip('modes.mov'));
  await app.tap('audio-mute', 'edit-rotate', 'start');
  await expect(app.get('summary')).toContainText('Picture copied without quality loss, with a silent track');
  const muted = await app.export();
  expect([muted.endsWith('.mov'), peak(listen(muted)), watch(muted).marks()[0].corners]).toEqual([
    true,
    0,
    turned('RGBY'),
  ]);
  await app.tap('open-in-editor');
  await app.get('result').waitFor({ state: 'hidden' });
  await expectShown(app, { corners: turned('RGBY') });
  await app.tap('audio-remove');
  expect(ffprobe(await app.exportEdit()).audio).toEqual([]);
});

test('a crop is dragged and pinched, and each gesture is one step to undo', async ({ app }) => {
  await app.open('edit', markedClip('crop.mp4'));
  await app.tap('edit-crop');
  const box = () => app.get('crop-rect').boundingBox();
  await expectShown(app, { number: 0 });
  const whole = await box();
  await drag(app, { x: whole.x + 2, y: whole.y + 2 }, { x: whole.width / 4, y: whole.height / 10 });
  await expect.poll(async () => (await box()).width / whole.width).toBeCloseTo(0.75, 1);
  const cropped = await box();
  const centre = { x: cropped.x + cropped.width / 2, y: cropped.y + cropped.height / 2 };
  await drag(app, centre, { x: -400, y: 0 });
  await expect.poll(async () => (await box()).x).toBeCloseTo(whole.x, 0);

  const touch = await app.page.context().newCDPSession(app.page);
  const fingers = (type, apart) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side, id) => ({ id, x: centre.x + side * apart, y: centre.y })) : [],
    });
  await fingers('touchStart', 60);
  for (const apart of [50, 40, 30]) await fingers('touchMove', apart);
  await fingers('touchEnd');
  await expect.poll(async () => (await box()).width / cropped.width).toBeCloseTo(0.5, 1);

  await app.tap('undo', 'undo');
  await expect.poll(box).toEqual(cropped);
  await app.tap('undo');
  await expect(app.get('undo').getByRole('button')).toBeDisabled();
  await app.tap('redo');
  expect(sizeOf(await app.exportEdit())).toMatch(/^2(38|40)x21[46]$/);
});

test('one frame of an hour can be reached on the filmstrip', async ({ app }) => {
  const loop = fixture('loop.mp4', marked(10, { rate: 10 }), `${H264} -g 20`);
  await app.open(
    'edit',
    fixture('hour.avi', '-stream_loop 359', from(fixture('loop.avi', from(loop), '-c:v mpeg4 -q:v 8')), '-c copy'),
  );
  const { x, y, width } = await app.get('scrubber').boundingBox();
  await app.page.mouse.click(x + width * 0.7, y + 20);
  // Each step shows a quarter as much, down to 8 of the 36,000 frames.
  await app.tap(...Array(7).fill('zoom-in'));
  await expect(app.get('zoom-in')).toBeDisabled();
  const frameAt = async (share) => {
    await app.page.mouse.click(x + width * share, y + 20);
    await app.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
    const [minutes, seconds] = (await app.get('position').innerText()).split(':').map(Number);
    return Math.round((minutes * 60 + seconds) * 10);
  };
  const frame = await frameAt(0.3);
  expect(frame / 36000).toBeCloseTo(0.7, 2);
  expect(await frameAt(0.3 + 1 / 8)).toBe(frame + 1);
  await expectShown(app, { number: (frame + 1) % 100 });
  await expect(app.get('filmstrip').locator('img')).toHaveCount(8);
});
