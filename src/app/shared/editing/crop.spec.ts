import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { WHOLE } from '../geometry/rect';
import { CROP_SHAPES, moveCrop, resizeCrop, scaleCrop, shapeCrop, shapeOf } from './crop';

const PICTURE = { width: 1920, height: 1080 };
const drag = fc.integer({ min: -150, max: 150 }).map((n) => n / 100);
const gesture = fc.oneof(
  fc.tuple(drag, drag).map(
    ([dx, dy]) =>
      (rect) =>
        moveCrop(rect, dx, dy),
  ),
  drag.map((amount) => (rect) => scaleCrop(rect, 4 ** amount)),
  fc.tuple(fc.record({ right: fc.boolean(), bottom: fc.boolean() }), drag, drag).map(
    ([corner, dx, dy]) =>
      (rect, locked) =>
        resizeCrop(rect, corner, dx, dy, locked),
  ),
);

test('no gestures take a crop outside the picture, or out of its chosen shape', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...Object.keys(CROP_SHAPES)), fc.array(gesture), (shape, gestures) => {
      const aspect = CROP_SHAPES[shape];
      const rect = gestures.reduce(
        (r, apply) => apply(r, !!aspect),
        aspect ? shapeCrop(WHOLE, aspect, PICTURE) : WHOLE,
      );
      expect(Math.min(rect.x, rect.y, 1 - rect.x - rect.width, 1 - rect.y - rect.height)).toBeGreaterThan(-1e-9);
      expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0.079);
      if (aspect) expect(shapeOf(rect, PICTURE)).toBe(shape);
    }),
  );
});
