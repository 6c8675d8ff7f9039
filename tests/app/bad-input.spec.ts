import { readFileSync } from 'node:fs';
import { bytesFixture, fixture, H264, INPUT_FORMATS, pattern, video } from '../support/fixtures.ts';
import { ffprobe } from '../support/native.ts';
import { seededRandom } from '../support/random.ts';
import { expect, test } from '../support/test.ts';

/** `FAULTS=200 npm test -- bad-input` damages about that many files. */
const ROUNDS = Math.ceil(Number(process.env.FAULTS ?? 8) / 4);
const KINDS = ['mp4', 'mkv', 'avi', 'ts', 'flv', 'mpg', 'mov'];
const JOBS = [
  ['convert', 'format-mp4'],
  ['extract-audio', 'format-mp3'],
  ['convert', 'quality-medium'],
  ['gif', 'width-240'],
];

const scramble = (bytes, from, to, random) => bytes.map((byte, at) => (at >= from && at < to ? random() * 256 : byte));
const DAMAGES = {
  'cut short': (bytes, random) => bytes.subarray(0, bytes.length * random() ** 2),
  'with a hole': (bytes, random, at = bytes.length * random() * 0.8) =>
    bytes.fill(0, at | 0, (at + bytes.length / 5) | 0),
  'with a garbled end': (bytes, random) =>
    random() < 0.5 ? scramble(bytes, 40, 600, random) : scramble(bytes, bytes.length - 1500, bytes.length, random),
  'with flipped bytes': (bytes, random) => {
    for (let count = 0; count < 60; count++) bytes[Math.floor(random() * bytes.length)] ^= 0xff;
    return bytes;
  },
};

test.describe('damaged files', () => {
  test.use({ expectFallback: true });

  for (const [damage, spoil] of Object.entries(DAMAGES)) {
    test(`a file ${damage} ends in a result that plays, or in a clear message`, async ({ app }) => {
      test.setTimeout(60_000 * (ROUNDS + 1));
      const random = seededRandom(damage);
      for (let round = 0; round < ROUNDS; round++) {
        const kind = KINDS[Math.floor(random() * KINDS.length)];
        const whole = video(`whole.${kind}`, 4, `${INPUT_FORMATS[kind]} -g 30`);
        const [tool, choice] = JOBS[Math.floor(random() * JOBS.length)];
        const source = bytesFixture(`damaged.${kind}`, spoil(readFileSync(whole), random));
        await app.open(tool, source);
        if (await app.get('start').count()) await app.tap(choice);
        if (!(await app.get('failure').count())) await app.tap('start');
        // Sooner than the watchdog.
        await app.get('result').or(app.get('failure')).first().waitFor({ timeout: 45_000 });

        if (await app.get('result').count()) {
          const { streams } = ffprobe(await app.save(), '-show_streams -count_frames');
          for (const stream of streams) expect(Number(stream.nb_read_frames), source).toBeGreaterThan(0);
        } else {
          await expect(app.get('failure'), source).toContainText(/can't be read|damaged|No audio|no picture/);
          await expect(app.get('failure'), source).not.toContainText(/Error|undefined|0x|\/run\//);
        }
        expect(await app.storedFiles('scratch')).toEqual([]);
        await app.home();
      }
    });
  }
});

test('each limit refuses on the picker, and names itself', async ({ app }) => {
  const clip = video('short.mp4', 2);
  const wide = fixture('wide.mkv', pattern(0.1, '8194x16'), H264);
  const long = fixture('long.mp4', '-f lavfi -i color=s=16x16:r=1/600:d=87000', H264);
  for (const [taps, files, limit] of [
    [['tool-merge'], Array(21).fill(clip), 'the limit is 20'],
    [['tool-convert', 'select-several'], Array(201).fill(clip), 'The limit is 200'],
    [['tool-convert'], wide, 'The limit is 8192 px a side'],
    [['tool-convert'], long, 'The limit is 24 hours'],
  ]) {
    await app.tap(...taps);
    await app.choose(files);
    await expect(app.get('failure')).toContainText(limit);
    await expect(app.get('pick-files')).toBeEnabled();
    await app.back();
  }
  expect(await app.storedRecords('source')).toEqual([]);
});
