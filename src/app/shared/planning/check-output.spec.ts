import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMismatch } from './check-output';

const stereo = { codec: 'mp3', channels: 2 };
const expected = { durationUs: 10e6, shorterByUs: 100_000, longerByUs: 300_000, video: null, sound: [stereo] };
const output = (change) => ({ durationUs: 10e6, video: null, audio: [stereo], ...change });

test('names a lost or changed sound track', () => {
  expect(findMismatch(expected, output({ audio: [] }))).toBe('Its sound was none instead of mp3 × 2.');
  expect(findMismatch(expected, output({ audio: [{ ...stereo, channels: 1 }] }))).toContain('mp3 × 1');
  expect(findMismatch(expected, output({ audio: [stereo, stereo] }))).not.toBeNull();
});

test('names a wrong length', () => {
  expect(findMismatch(expected, output({ durationUs: 4e6 }))).toBe('It lasted 0:04.000 instead of 0:10.000.');
});

test('passes exactly the lengths that the plan allows', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 9.5e6, max: 10.5e6 }), (durationUs) => {
      expect(findMismatch(expected, output({ durationUs })) === null).toBe(durationUs >= 9.9e6 && durationUs <= 10.3e6);
    }),
    { examples: [[9.9e6], [9.9e6 - 1], [10.3e6], [10.3e6 + 1]] },
  );
});
