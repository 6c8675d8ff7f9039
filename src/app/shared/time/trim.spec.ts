import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { asTrim, moveHandle } from './trim';

const bounds = { startUs: 0, endUs: 60_000 };
const rules = { bounds, shortestUs: 100 };
const moves = fc.array(fc.tuple(fc.constantFrom('startUs', 'endUs'), fc.integer({ min: -9000, max: 90_000 })));

test('a handle stops at the other one, and at the ends of the clip', () => {
  const range = { startUs: 1000, endUs: 2000 };
  expect(moveHandle(range, 'startUs', 5000, rules)).toEqual({ startUs: 1900, endUs: 2000 });
  expect(moveHandle(range, 'endUs', 0, rules)).toEqual({ startUs: 1000, endUs: 1100 });
  expect(moveHandle(range, 'endUs', 99_000, rules)).toEqual({ startUs: 1000, endUs: 60_000 });
});

test('with a longest length, the end stops there and the start takes it along', () => {
  const limited = { ...rules, longestUs: 15_000 };
  const range = { startUs: 0, endUs: 5000 };
  expect(moveHandle(range, 'endUs', 20_000, limited)).toEqual({ startUs: 0, endUs: 15_000 });
  expect(moveHandle(range, 'startUs', 30_000, limited)).toEqual({ startUs: 30_000, endUs: 35_000 });
});

test('no run of moves breaks the rules', async () => {
  await fc.assert(
    fc.property(moves, fc.constantFrom(undefined, 15_000), fc.boolean(), (steps, longestUs, snaps) => {
      const snap = snaps ? (us) => Math.round(us / 100) * 100 : undefined;
      let range = { startUs: 0, endUs: 10_000 };
      for (const [handle, us] of steps) {
        range = moveHandle(range, handle, us, { ...rules, longestUs, snap });
        expect(range.startUs).toBeGreaterThanOrEqual(0);
        expect(range.endUs).toBeLessThanOrEqual(bounds.endUs);
        expect(range.endUs - range.startUs).toBeGreaterThanOrEqual(100);
        expect(range.endUs - range.startUs).toBeLessThanOrEqual(longestUs ?? Infinity);
        if (snaps) expect([range.startUs % 100, range.endUs % 100]).toEqual([0, 0]);
      }
    }),
  );
});

test('a clip shorter than the shortest trim stays whole', () => {
  const tiny = { startUs: 0, endUs: 40 };
  expect(moveHandle(tiny, 'startUs', 30, { bounds: tiny, shortestUs: 100 })).toEqual(tiny);
});

test('a range that keeps everything is no trim', () => {
  expect(asTrim(bounds, bounds)).toBeNull();
  expect(asTrim({ ...bounds, startUs: 1 }, bounds)).toEqual({ startUs: 1, endUs: 60_000 });
});
