import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { orientRect, orientSize, planeBytes } from '../../../../shared/geometry/rect';
import { orientInto, planeViews, rgbaToPlanes } from './planes';

const even = fc.integer({ min: 1, max: 20 }).map((n) => 2 * n);
const orientation = fc.record({ rotation: fc.constantFrom(0, 90, 180, 270), mirrored: fc.boolean() });

test('each value lands where the geometry puts its pixel, from I420 and from NV12', async () => {
  await fc.assert(
    fc.property(
      fc.record({ width: even, height: even }),
      orientation,
      fc.constantFrom('I420', 'NV12'),
      (size, o, format) => {
        const source = Uint8Array.from({ length: planeBytes(size) }, (_, i) => (i * 31 + (i >> 8)) % 251);
        const place = { x: 2, y: 4, ...orientSize(size, o) };
        const canvas = { width: place.width + 4, height: place.height + 6 };
        const target = { ...canvas, data: new Uint8Array(planeBytes(canvas)) };
        orientInto(target, place, source, planeViews(size, format), o);
        planeViews(size, format).forEach((from, plane) => {
          const [to, part] = [planeViews(canvas)[plane], plane ? 2 : 1];
          const [width, height] = [size.width / part, size.height / part];
          const wrong = Array.from({ length: width * height }, (_, i) => [i % width, Math.floor(i / width)]).filter(
            ([x, y]) => {
              const moved = orientRect({ x: x / width, y: y / height, width: 1 / width, height: 1 / height }, o);
              const [column, row] = [
                Math.round((place.x + moved.x * place.width) / part),
                Math.round((place.y + moved.y * place.height) / part),
              ];
              return (
                target.data[to.offset + row * to.stride + column] !==
                source[from.offset + y * from.stride + x * from.step]
              );
            },
          );
          expect(wrong).toEqual([]);
        });
      },
    ),
  );
});

test.each([
  ['bt709', [63, 102, 240]],
  ['smpte170m', [81, 90, 240]],
])('red in %s has its standard values', (matrix, values) => {
  const target = { width: 2, height: 2, data: new Uint8Array(6) };
  rgbaToPlanes(Uint8ClampedArray.from(Array(4).fill([255, 0, 0, 255]).flat()), target, { matrix, fullRange: false });
  expect([...target.data.subarray(3)]).toEqual(values);
});
