import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeName, safeFileName, stemOf } from './file-names';

const anyText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.constantFrom('.', '/', ' ')),
  size: 'large',
});

test.each([
  ['talk.MP4', 'talk'],
  ['a.b.3gp', 'a.b'],
  ['Vol. 2', 'Vol. 2'],
  ['talk 10.30', 'talk 10.30'],
  ['.mp4', '.mp4'],
])('the stem of %s is %s', (name, stem) => expect(stemOf(name)).toBe(stem));

test('a taken name gets the first free number, whatever its case', () => {
  expect(freeName('Talk', 'mp3', ['talk.m4a'])).toBe('Talk.mp3');
  expect(freeName('Talk', 'mp3', ['talk.MP3', 'Talk (2).mp3', 'Talk (4).mp3'])).toBe('Talk (3).mp3');
});

test.each([
  ['讲座 🎧.mp3', '讲座 🎧.mp3'],
  ['../../a.mp3', '_.._a.mp3'],
  ['a\u202egpj.mp3', 'a_gpj.mp3'],
  ['CON.mp3', '_CON.mp3'],
  ['....mp3', 'export.mp3'],
])('%s leaves as %s', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('any name leaves as one visible, whole segment of at most 255 bytes, with its number and extension', async () => {
  await fc.assert(
    fc.property(anyText, (stem) => {
      const safe = safeFileName(`${stem} (2).flac`);
      expect(safe).toMatch(/^[^.\s/\\][^/\\\0]* \(2\)\.flac$/);
      expect(safe.isWellFormed()).toBe(true);
      expect(new TextEncoder().encode(safe).length).toBeLessThanOrEqual(255);
    }),
  );
});
