import { readFileSync } from 'node:fs';
import { edited, withEditList } from '../support/audio-inputs.ts';
import { BEEPS, bytesFixture, fixture, H264, MUSIC, pattern, sound, tone, video } from '../support/fixtures.ts';
import { AUDIO_FORMATS, expectBeeps, expectLength } from '../support/judge-audio.ts';
import { levelAt, listen, peak, RATE, rms } from '../support/listen.ts';
import { ffmpeg, ffprobe, words } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const samplesOf = (path) => ffmpeg('-i', path, words('-map 0:a -f s32le -')).stdout;

for (const [route, webCodecs] of ROUTES) {
  test.describe(route, () => {
    test.use({ webCodecs });

    test('follows an edit list, also of several entries', async ({ app }) => {
      const plain = fixture('plain.m4a', sound(6, [BEEPS]), '-c:a aac');
      const delay = 1024;
      const cases = [
        ['one.m4a', [[delay + 1.2 * RATE, 2000]], [0.3, 1.3]],
        [
          'two.m4a',
          [
            [delay, 1000],
            [delay + 3.3 * RATE, 1000],
          ],
          [0.5, 1.2],
        ],
      ];
      for (const [name, stretches, beeps] of cases) {
        await app.home();
        await app.open(
          'extract-audio',
          edited(name, plain, (bytes) => withEditList(bytes, stretches)),
        );
        for (const format of ['mp3', 'original']) {
          const output = await app.exportAndReturn(`format-${format}`);
          expectBeeps(output, beeps);
          expectLength(output, 2);
        }
      }
    });

    test('fills gaps in the timestamps, and the time before a late start', async ({ app }) => {
      const holes = `-af aselect=gte(t\\,1)*not(between(t\\,2\\,3)) -c:a flac`;
      await app.open('extract-audio', video('gaps.mkv', 5, `${H264} ${holes}`));
      for (const format of ['mp3', 'wav']) expectBeeps(await app.exportAndReturn(`format-${format}`), [1.5, 3.5, 4.5]);
    });
  });
}

test('5.1 is mixed down with its centre and without clipping, and kept whole in WAV and FLAC', async ({ app }) => {
  const loud = tone(300, 0.9);
  for (const codec of ['aac', 'ac3', 'eac3', 'dca', 'libopus']) {
    await test.step(codec, async () => {
      const channels = sound(1, [loud, loud, tone(1000, 0.9), tone(60), loud, loud]);
      await app.open('extract-audio', fixture(`${codec}.mkv`, pattern(1), channels, H264, `-c:a ${codec} -strict -2`));
      await expect(app.get('summary')).toContainText('6 channels are mixed down');
      const stereo = await app.exportAndReturn('format-mp3');
      expect(ffprobe(stereo).audio[0].channels).toBe(2);
      expect(levelAt(listen(stereo), 1000)).toBeGreaterThan(0.15);
      expect(peak(listen(stereo, { channels: 2 }))).toBeLessThan(1);

      const whole = await app.export(codec.includes('ac3') ? 'format-wav' : 'format-flac');
      expect(ffprobe(whole).audio[0].channels).toBe(6);
      expect(levelAt(listen(whole, { filters: 'pan=mono|c0=FC' }), 1000)).toBeGreaterThan(0.7);
      await app.tap('done');
    });
  }
});

test('8 kHz AMR and 96 kHz are resampled through a proper filter', async ({ app }) => {
  // Native FFmpeg has no AMR encoder, but any bits make a frame: these decode to a buzz below 4 kHz.
  const frame = Buffer.from([0x3c, ...Array.from({ length: 31 }, (_, i) => (i * 73 + 41) % 256)]);
  const amr = bytesFixture('call.amr', Buffer.concat([Buffer.from('#!AMR\n'), ...Array(100).fill(frame)]));
  await app.open('extract-audio', amr);
  await app.setRange('bitrate', 320);
  const call = await app.exportAndReturn();
  expect(ffprobe(call).audio[0]).toMatchObject({ sample_rate: '48000', channels: 1, bit_rate: '320000' });
  expectLength(call, 2);
  const above5kHz = listen(call, { filters: Array(8).fill('highpass=5500').join() });
  expect(rms(above5kHz)).toBeLessThan(rms(listen(call)) / 300);
  await app.tap('format-ogg');
  await expect(app.get('summary')).toContainText('240 kbps is the most');
  expectLength(await app.export(), 2);

  await app.tap('done');
  await app.open('extract-audio', fixture('96k.flac', sound(1, [`${tone(1000, 0.4)}+${tone(40000, 0.4)}`], 96000)));
  const heard = listen(await app.export());
  expect(levelAt(heard, 1000)).toBeGreaterThan(0.35);
  expect(levelAt(heard, 48000 - 40000)).toBeLessThan(0.001);
});

test('24-bit PCM is bit-exact in WAV and FLAC', async ({ app }) => {
  const source = fixture('deep.mov', pattern(7), sound(7, MUSIC, 96000), H264, '-c:a pcm_s24le');
  await app.open('extract-audio', source);
  for (const format of ['wav', 'flac']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expect(ffprobe(output).audio[0]).toMatchObject({ bits_per_raw_sample: '24', sample_rate: '96000' });
    expect(samplesOf(output).equals(samplesOf(source))).toBe(true);
  }
});

test('a track that nothing decodes is passed over, even as the default', async ({ app }) => {
  const both = fixture(
    'both.mov',
    pattern(2),
    sound(2, [tone(400)]),
    sound(2, [tone(900)]),
    `-map 0 -map 1 -map 2 ${H264} -c:a:0 alac -c:a:1 aac`,
  );
  const spatial = (bytes) => Buffer.from(bytes.toString('latin1').replaceAll('alac', 'apac'), 'latin1');
  await app.open('extract-audio', edited('spatial.mov', both, spatial));
  for (const format of ['mp3', 'original']) {
    expect(levelAt(listen(await app.exportAndReturn(`format-${format}`)), 900)).toBeGreaterThan(0.4);
  }
});

test('a declared but empty track is no audio', async ({ app }) => {
  for (const name of ['empty.mkv', 'empty.ts']) {
    await app.home();
    await app.open('extract-audio', video(name, 2, `${H264} -c:a aac -bsf:a noise=drop=1`));
    await expect(app.get('failure')).toContainText('No audio in this video');
  }
});

test('a broadcast that changes its channels midway keeps time', async ({ app }) => {
  const part = (channels, offset) =>
    fixture(
      'part.ts',
      pattern(3.2),
      sound(3.2, Array(channels).fill(BEEPS)),
      `${H264} -bf 0 -c:a ac3 -output_ts_offset ${10 + offset}`,
    );
  const parts = [part(2, 0), part(6, 3.2), part(2, 6.4)].map((path) => readFileSync(path));
  await app.open('extract-audio', bytesFixture('broadcast.ts', Buffer.concat(parts)));
  for (const format of ['mp3', 'flac']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expectBeeps(output, [0.5, 1.5, 2.5, 3.7, 4.7, 5.7, 6.9, 7.9, 8.9]);
    expectLength(output, 9.6);
  }
  await app.trim(2, 8);
  expectBeeps(await app.export('format-mp3'), [0.5, 1.7, 2.7, 3.7, 4.9, 5.9]);
});

test('no output holds the place or the device, and the recording date stays', async ({ app }) => {
  const tags = [
    'location=+48.8577+002.2950/',
    'com.apple.quicktime.location.ISO6709=+48.8577+002.2950/',
    'com.apple.quicktime.model=Handset9',
    'creation_time=2021-06-05T10:00:00Z',
  ].map((tag) => `-metadata ${tag}`);
  const source = video('placed.mov', 2, `${H264} -c:a aac -movflags use_metadata_tags ${tags.join(' ')}`);
  expect(readFileSync(source, 'latin1')).toContain('48.8577');
  await app.open('extract-audio', source);
  const expectPrivate = (output) => {
    expect(readFileSync(output, 'latin1')).not.toMatch(/48\.857|Handset9|location|loci|©xyz/i);
    if (!output.endsWith('.aac')) expect(JSON.stringify(ffprobe(output)), output).toContain('2021-06-05');
  };
  for (const format of [...Object.keys(AUDIO_FORMATS), 'original']) {
    expectPrivate(await app.exportAndReturn(`format-${format}`));
  }
  await app.trim(1);
  expectPrivate(await app.export());
});
