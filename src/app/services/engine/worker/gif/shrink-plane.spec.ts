import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { shrinkPlane } from './shrink-plane';

const side = fc.integer({ min: 1, max: 40 });
const size = fc.record({ width: side, height: side });
const overlap = (index, step, unit) =>
  Math.max(0, Math.min((index + 1) * step, unit + 1) - Math.max(index * step, unit));

test('each value is the mean of the area that it covers', () =>
  fc.assert(
    fc.property(size, size, fc.uint8Array({ minLength: 1600, maxLength: 1600 }), (from, to, values) => {
      const source = values.slice(0, from.width * from.height);
      const target = new Uint8Array(to.width * to.height);
      shrinkPlane(new DataView(source.buffer), from, target, to);
      const [across, down] = [from.width / to.width, from.height / to.height];
      for (const at of [0, target.length >> 1, target.length - 1]) {
        const share = (i) =>
          overlap(at % to.width, across, i % from.width) *
          overlap(Math.floor(at / to.width), down, Math.floor(i / from.width));
        const mean = source.reduce((sum, value, i) => sum + value * share(i), 0) / (across * down);
        expect(Math.abs(target[at] - mean)).toBeLessThan(2.5);
      }
    }),
  ));
