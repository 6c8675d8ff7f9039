import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTimecode, parseTimecode } from './timecode';

test.each([
  [0, '0:00', '0:00.000'],
  [65_250_000, '1:05', '1:05.250'],
  [59_999_600, '1:00', '1:00.000'],
  [3_665_000_000, '1:01:05', '1:01:05.000'],
  [-5, '0:00', '0:00.000'],
])('%i µs reads %s, or %s', (us, short, exact) => {
  expect([formatTimecode(us), formatTimecode(us, 'milliseconds')]).toEqual([short, exact]);
});

test.each([
  ['65', 65],
  [' 1:05 ', 65],
  ['1:01:05.5', 3665.5],
  ['2,75', 2.75],
  ['.5', 0.5],
  ['１：０５', 65],
  ['١:٠٥٫٥', 65.5],
  ['۱:۰۵', 65],
])('"%s" is %f s', (text, seconds) => expect(parseTimecode(text)).toBe(seconds * 1e6));

test.each(['', 'soon', '-1', '1e3', '1:', '1:2:3:4', '1.2.3'])('"%s" is no time', (text) => {
  expect(parseTimecode(text)).toBeNull();
});

test('what is shown can be typed back, to the millisecond', async () => {
  await fc.assert(
    fc.property(fc.nat(86_400_000), (ms) => {
      expect(parseTimecode(formatTimecode(ms * 1000, 'milliseconds'))).toBe(ms * 1000);
    }),
  );
});
