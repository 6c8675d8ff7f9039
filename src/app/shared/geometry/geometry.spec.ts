import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { shownCrop, turnClockwise, withShownCrop } from '../editing/edits';
import { NO_EDITS } from '../model/composition';
import { editOrientation, geometryOf } from './geometry';
import { compose, invert, orientationOfMatrix, UPRIGHT } from './orientation';
import { orientRect, orientSize } from './rect';

const rotation = fc.constantFrom(0, 90, 180, 270);
const orientation = fc.record({ rotation, mirrored: fc.boolean() });
const share = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000);
const rect = fc.tuple(share, share, share, share).map(([a, b, c, d]) => {
  const [width, height] = [0.08 + 0.92 * c, 0.08 + 0.92 * d];
  return { x: a * (1 - width), y: b * (1 - height), width, height };
});
const side = fc.integer({ min: 64, max: 4096 });
const pixelAspect = fc.constantFrom({ num: 1, den: 1 }, { num: 4, den: 3 }, { num: 10, den: 11 });
const picture = fc.record({ width: side, height: side, pixelAspect, orientation });
const edits = fc
  .record({ crop: fc.option(rect), rotation, flipH: fc.boolean(), flipV: fc.boolean() })
  .map((e) => ({ ...NO_EDITS, ...e }));
const size = fc.record({ width: side.map((n) => n & ~1), height: side.map((n) => n & ~1) });
const framing = fc.oneof(
  fc.record({ shortSideAtMost: fc.constantFrom(720, 1080, Infinity) }),
  fc.record({ width: fc.constantFrom(240, 480) }),
  fc.record({ size, fit: fc.constantFrom('letterbox', 'fill') }),
);
const near = (a, b) => Object.keys(a).forEach((key) => expect(a[key]).toBeCloseTo(b[key], 9));
const PLAIN = { width: 1920, height: 1080, pixelAspect: { num: 1, den: 1 }, orientation: UPRIGHT };

test('composing two orientations is doing one after the other, and each can be undone', async () => {
  await fc.assert(
    fc.property(orientation, orientation, rect, (a, b, r) => {
      near(orientRect(r, compose(a, b)), orientRect(orientRect(r, a), b));
      near(orientRect(orientRect(r, a), invert(a)), r);
    }),
  );
});

test('Rotate looks clockwise however the picture is flipped', async () => {
  await fc.assert(
    fc.property(edits, (before) => {
      const after = { ...before, ...turnClockwise(before) };
      expect(editOrientation(after)).toEqual(compose(editOrientation(before), { rotation: 90, mirrored: false }));
    }),
  );
});

test('a crop drawn on a turned preview lies there again', async () => {
  const part = rect.filter((r) => r.width < 0.99);
  await fc.assert(fc.property(edits, part, (e, drawn) => near(shownCrop({ ...e, ...withShownCrop(e, drawn) }), drawn)));
});

test('every rectangle is even, and inside what holds it', async () => {
  await fc.assert(
    fc.property(picture, edits, framing, (p, e, f) => {
      const { crop, place, output } = geometryOf(p, e, f);
      for (const [part, whole] of [
        [crop, p],
        [place, output],
      ]) {
        for (const value of Object.values(part)) expect(value % 2).toBe(0);
        expect(Math.min(part.width, part.height)).toBeGreaterThan(0);
        expect(part.x + part.width).toBeLessThanOrEqual(whole.width);
        expect(part.y + part.height).toBeLessThanOrEqual(whole.height);
      }
    }),
  );
});

test('what is kept keeps its shape, to the rounding', async () => {
  await fc.assert(
    fc.property(picture, edits, framing, (p, e, f) => {
      const { crop, place, orientation } = geometryOf(p, e, f);
      const shown = orientSize(
        { width: (crop.width * p.pixelAspect.num) / p.pixelAspect.den, height: crop.height },
        orientation,
      );
      const rounding = [crop, place].reduce((sum, { width, height }) => sum + 2 / width + 2 / height, 0);
      expect(Math.abs(Math.log(shown.width / shown.height / (place.width / place.height)))).toBeLessThan(rounding);
    }),
  );
});

test('a crop rounds down, and comes before the turn', () => {
  const { crop, output } = geometryOf(PLAIN, {
    ...NO_EDITS,
    crop: { x: 0.1, y: 0, width: 0.2505, height: 0.5 },
    rotation: 90,
  });
  expect([crop, output]).toEqual([
    { x: 192, y: 0, width: 480, height: 540 },
    { width: 540, height: 480 },
  ]);
  expect(geometryOf(PLAIN, NO_EDITS, { shortSideAtMost: 720 }).output).toEqual({ width: 1280, height: 720 });
});

test('display matrices are read as players read them', () => {
  expect(orientationOfMatrix(0, 1, -1, 0)).toEqual({ rotation: 90, mirrored: false });
  expect(orientationOfMatrix(-1, 0, 0, 1)).toEqual({ rotation: 0, mirrored: true });
  expect(orientationOfMatrix(0, 1, 1, 0)).toEqual({ rotation: 90, mirrored: true });
  expect(orientationOfMatrix(0, 0, 0, 0)).toEqual(UPRIGHT);
});
