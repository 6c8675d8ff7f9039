import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AIM, FIRST_FITTING, nextFitting } from './size-fitting';

const LIMIT = 1e6;
const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

/** The sizes of the attempts, for an encoder that is off by `bias`, answers its bitrate by `power`, and has a floor. */
function attempts({ bias, power, floor }) {
  const sizes = [];
  for (let fitting = FIRST_FITTING; fitting && sizes.length < 50;) {
    sizes.push(LIMIT * Math.max(AIM * bias * fitting.scale ** power, floor / 1.8 ** fitting.stepsDown));
    fitting = nextFitting(fitting, sizes.at(-1), 0, LIMIT);
  }
  return sizes;
}

test('whatever the encoder does with its bitrate, the last attempt fits', () =>
  fc.assert(
    fc.property(fc.record({ bias: between(0.2, 1.3), power: between(0.5, 3), floor: between(0, 6) }), (encoder) => {
      const sizes = attempts(encoder);
      expect(sizes.length).toBeLessThanOrEqual(12);
      expect(sizes.at(-1)).toBeLessThanOrEqual(LIMIT);
    }),
  ));

test('an encoder that overreacts to its bitrate is narrowed down on', () => {
  expect(attempts({ bias: 1.3, power: 2, floor: 0 }).at(-1) / LIMIT).toBeGreaterThan(0.8);
});
