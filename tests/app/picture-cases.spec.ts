import { readFileSync } from 'node:fs';
import { BEEPS, bytesFixture, fixture, from, H264, sound } from '../support/fixtures.ts';
import { expectFaithful, expectPlayable, soundLags } from '../support/judge-video.ts';
import { COLOURS, colourGap, marked, markedClip, numbersIn, range, sizeOf, UPRIGHT, watch } from '../support/marks.ts';
import { ffmpeg, ffprobe, words } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

async function convert(app, source, ...choices) {
  await app.home();
  await app.open('convert', source);
  return app.export(...choices);
}

const firstMarks = (path) => watch(path).marks()[0];

/** Looks far from any edge, where compression rings. */
function expectColours(path, within) {
  const { width, height, frames } = watch(path);
  [...UPRIGHT].forEach((name, i) => {
    const at = 3 * (Math.round(height * (i >> 1 ? 0.9 : 0.1)) * width + Math.round(width * (i % 2 ? 0.9 : 0.1)));
    expect(colourGap([...frames[0].pixels.subarray(at, at + 3)], COLOURS[name]), path).toBeLessThan(within);
  });
}

const coded = (matrix, range) =>
  `-vf format=rgb24,scale=out_color_matrix=${matrix}:out_range=${range} -colorspace ${matrix} -color_primaries ${matrix} -color_trc ${matrix} -color_range ${range}`;

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Pictures ${route}`, () => {
    test.use({ webCodecs });

    test('a portrait phone clip is upright in every kind of container', async ({ app }) => {
      const stored = markedClip('stored.mp4', 1, `${H264} -c:a aac`, { then: 'transpose=cclock' });
      await app.open('convert', fixture('portrait.mov', from(stored), '-c copy -metadata:s:v rotate=270'));
      for (const target of ['mp4', '3gp', 'mkv', 'avi']) {
        expectFaithful(await app.exportAndReturn(`format-${target}`), target, { seconds: 1 });
      }
    });

    test('non-square pixels keep their shape', async ({ app }) => {
      await app.open('convert', markedClip('squeezed.mp4', 1, `${H264} -c:a aac -s 240x240 -aspect 4:3`));
      for (const choices of [['format-mp4'], ['format-flv'], ['format-mp4', 'quality-high']]) {
        expectFaithful(await app.exportAndReturn(...choices), choices[0].slice(7), { seconds: 1 });
      }
    });

    test('odd sizes, 4:4:4 and RGB become even 8-bit 4:2:0', async ({ app }) => {
      for (const codec of [
        'libx264 -pix_fmt yuv444p',
        'png -pix_fmt rgb24',
        'libvpx-vp9 -deadline realtime -pix_fmt yuv420p',
      ]) {
        const output = await convert(app, fixture('odd.mkv', marked(1, { then: 'crop=319:239:0:0' }), `-c:v ${codec}`));
        expectFaithful(output, 'mp4', { seconds: 1, hasSound: false });
        expect(sizeOf(output)).toBe('318x238');
        expectColours(output, 10);
      }
    });

    test('full range, BT.601 and BT.709 keep their colours', async ({ app }) => {
      for (const coding of [coded('bt709', 'tv'), coded('smpte170m', 'tv'), coded('bt709', 'pc')]) {
        const source = fixture('coded.mp4', marked(0.5), H264, coding);
        expectColours(source, 6);
        expectColours(await convert(app, source, 'quality-high'), 8);
        await app.back();
        expectColours(await app.export('format-mpg', 'quality-original'), 8);
      }
    });

    test('HLG and PQ are tone-mapped, and retagged', async ({ app }) => {
      for (const [transfer, codec] of [
        ['arib-std-b67', 'libvpx-vp9 -deadline realtime'],
        ['smpte2084', 'libx265 -preset ultrafast -x265-params log-level=none'],
      ]) {
        const toHdr = `-vf format=gbrp,zscale=tin=bt709:pin=bt709:rin=pc:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`;
        const source = fixture(
          'hdr.mp4',
          marked(0.5),
          toHdr,
          `-c:v ${codec} -colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer}`,
        );
        const output = await convert(app, source, 'quality-high');
        const [video] = expectPlayable(output, 'mp4').video;
        expect([video.color_space, video.color_primaries, video.color_transfer]).toEqual(['bt709', 'bt709', 'bt709']);
        // A device tone-maps what it decodes to its own taste in brightness, but never washes it out.
        const saturation = (colour) => 1 - Math.min(...colour) / Math.max(...colour);
        const palest = (path) => Math.min(...firstMarks(path).colours.map(saturation));
        expect([palest(source) < 0.56, palest(output) > 0.6]).toEqual([true, true]);
        if (!webCodecs) expectColours(output, 30);
      }
    });

    test('an interlaced picture is deinterlaced', async ({ app }) => {
      const moving =
        '-f lavfi -i color=s=320x240:r=50:d=1,format=gray,geq=255*between(X-5*N\\,0\\,40),interlace=lowpass=off';
      const source = fixture('fields.ts', moving, `${H264} -flags +ildct+ilme`);
      const combing = (path) => {
        const { pixels } = watch(path).frames[10];
        return range(0, 320).filter((x) => Math.abs(pixels[(120 * 320 + x) * 3] - pixels[(121 * 320 + x) * 3]) > 128)
          .length;
      };
      expect(combing(source)).toBeGreaterThan(5);
      expect(combing(await convert(app, source, 'quality-high'))).toBe(0);
    });

    test('a variable frame rate keeps every frame at its time', async ({ app }) => {
      const kept = "select='lt(n,20)+between(n,20,70)*not(mod(n,5))+gte(n,100)'";
      const source = markedClip('variable.mp4', 4, `${H264} -vsync vfr -c:a aac`, { then: kept });
      const [before, after] = [watch(source).marks(), watch(await convert(app, source, 'quality-high')).marks()];
      expect(after.map(({ number }) => number)).toEqual(before.map(({ number }) => number));
      after.forEach(({ time }, i) => expect(time).toBeCloseTo(before[i].time, 2));
    });

    test('a recording that starts late and between key frames stays in sync', async ({ app }) => {
      const whole = readFileSync(
        markedClip('late.ts', 4, `${H264} -g 30 -sc_threshold 0 -c:a aac -output_ts_offset 41747`),
      );
      const source = bytesFixture('joined-late.ts', whole.subarray(188 * Math.floor(whole.length / 188 / 10)));
      for (const quality of ['original', 'high']) {
        const output = await convert(app, source, `quality-${quality}`);
        const marks = watch(output, { inputArgs: '-copyts' }).marks();
        expect(marks.map(({ number }) => number)).toEqual(range(30, 120));
        const renumbered = marks.map((mark) => ({ ...mark, number: mark.number - 30 }));
        for (const lag of soundLags(output, renumbered, marks[0].time)) expect(Math.abs(lag)).toBeLessThan(1 / 60);
      }
    });

    test('frames that an edit list hides stay out of a container that has none', async ({ app }) => {
      const source = fixture('cut.mp4', '-ss 0.5', from(markedClip('uncut.mp4', 2)), '-c copy');
      expect(numbersIn(await convert(app, source))).toEqual(range(15, 60));
      await app.back();
      expect(numbersIn(await app.export('format-mkv'))).toEqual(range(15, 60));
    });

    test('no place or device is carried over, and the date is', async ({ app }) => {
      const tags =
        '-metadata location=+48.8577+002.2950/ -metadata com.apple.quicktime.location.ISO6709=+48.8577+002.2950/ -metadata com.apple.quicktime.model=PhoneModel9';
      const source = markedClip(
        'placed.mov',
        1,
        `${H264} -c:a aac ${tags} -metadata creation_time=2021-03-04T05:06:07Z -movflags use_metadata_tags`,
      );
      expect(readFileSync(source, 'latin1')).toContain('48.8577');
      await app.open('convert', source);
      for (const choices of [
        ['format-mp4'],
        ['format-mkv'],
        ['format-flv'],
        ['format-3gp'],
        ['format-mov', 'quality-medium'],
      ]) {
        const output = await app.exportAndReturn(...choices);
        expect(readFileSync(output, 'latin1')).not.toMatch(/48\.85|PhoneModel9|loci|\xa9xyz/);
        if (choices[0] !== 'format-flv')
          expect(ffprobe(output).format.tags.creation_time).toContain('2021-03-04T05:06:07');
      }
    });

    test('AV1 converts where the device decodes it, and is named where nothing does', async ({ app }) => {
      const source = fixture(
        'new.mp4',
        marked(1),
        sound(1, [BEEPS]),
        '-c:v libaom-av1 -usage realtime -cpu-used 8 -pix_fmt yuv420p -c:a aac',
      );
      await app.open('convert', source);
      if (webCodecs) {
        for (const target of ['mp4', 'avi'])
          expectFaithful(await app.exportAndReturn(`format-${target}`), target, { seconds: 1 });
      } else {
        await expect(app.get('failure')).toContainText("This device can't decode AV1");
        await expect(app.get('start')).toBeDisabled();
        expect(ffprobe(await app.export('format-mkv')).video[0].codec_name).toBe('av1');
      }
    });

    test('a GIF keeps its timing, and its transparency goes onto white', async ({ app }) => {
      const graph =
        "select='lt(n,5)+not(mod(n,5))',format=rgba,pad=400:240:40:0:black@0,split[a][b];[a]palettegen[p];[b][p]paletteuse";
      const source = fixture('sticker.gif', marked(2, { rate: 10 }), ['-vf', graph], '-vsync vfr');
      const { frames } = watch(await convert(app, source));
      expect(frames.map(({ time }) => Number(time.toFixed(2))).slice(0, 8)).toEqual([
        0, 0.1, 0.2, 0.3, 0.4, 0.5, 1, 1.5,
      ]);
      expect(Math.min(...frames[0].pixels.subarray(0, 3))).toBeGreaterThan(245);
      const still = await convert(app, fixture('still.gif', marked(1), '-frames 1'));
      expect(numbersIn(still)).toEqual([0]);
    });
  });
}

test('a file that is cut short is converted as far as it plays', async ({ app }) => {
  const whole = readFileSync(markedClip('whole.mp4', 8, `${H264} -g 30 -c:a aac -movflags +faststart`));
  const source = bytesFixture('partial.mp4', whole.subarray(0, whole.length * 0.6));
  const playable = ffmpeg('-i', source, words('-map 0:v -f framecrc -')).stdout.toString().match(/^0,/gm).length;
  for (const quality of ['original', 'high']) {
    const numbers = numbersIn(await convert(app, source, `quality-${quality}`));
    expect(numbers.slice(0, playable - 5)).toEqual(range(0, playable - 5));
    await expect(app.get('notice')).toContainText('The source was cut short');
  }
});

test.describe('when the device refuses to encode', () => {
  test.use({ expectFallback: true });
  test('ffmpeg.wasm does the job', async ({ app }) => {
    app.workerPrelude = () =>
      'VideoEncoder.prototype.configure = () => { throw new DOMException("No", "NotSupportedError"); };';
    expectFaithful(await convert(app, markedClip('refused.mp4'), 'quality-high'), 'mp4', { seconds: 2 });
  });
});
