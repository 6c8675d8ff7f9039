/** Work on the bytes of 8-bit 4:2:0 pictures (I420), which is several times faster than going through a canvas. */
import { Orientation } from '../../../../shared/geometry/orientation';
import { orientSize, pixelsOf, Rect, Size } from '../../../../shared/geometry/rect';
import { Colour } from '../../../../shared/model/media-info';
import { matrixOf } from '../../../../shared/planning/colour';

export interface Planes extends Size {
  readonly data: Uint8Array<ArrayBuffer>;
}

/** One plane among some bytes: where it starts, and how far apart its rows and its values are. */
export interface PlaneView {
  readonly offset: number;
  readonly stride: number;
  readonly step: number;
}

export function planeViews(size: Size, format: 'I420' | 'NV12' = 'I420'): PlaneView[] {
  const luma = { offset: 0, stride: size.width, step: 1 };
  const pixels = pixelsOf(size);
  return format === 'NV12'
    ? [luma, ...[0, 1].map((second) => ({ offset: pixels + second, stride: size.width, step: 2 }))]
    : [luma, ...[1, 1.25].map((start) => ({ offset: pixels * start, stride: size.width / 2, step: 1 }))];
}

export function fillBlack({ data, ...size }: Planes, { fullRange }: Colour): void {
  data.fill(fullRange ? 0 : 16, 0, pixelsOf(size)).fill(128, pixelsOf(size));
}

/** Rows are read in bands of this many, so that a turned picture is read from the cache. */
const BAND = 16;

/** Lays the picture in `source` down as `orientation`, into `place` of `target`. */
export function orientInto(
  target: Planes,
  place: Rect,
  source: Uint8Array,
  views: readonly PlaneView[],
  orientation: Orientation,
): void {
  const size = orientSize(place, orientation);
  planeViews(target).forEach((to, plane) => {
    const { offset = 0, stride = 0, step = 1 } = views[plane] ?? {};
    const part = plane === 0 ? 1 : 2;
    const [right, bottom] = [(size.width / part - 1) * step, (size.height / part - 1) * stride];
    // Where the result's first value is found, and the way to its neighbours to the right and below.
    const [corner, across, down] = (
      {
        0: [0, step, stride],
        90: [bottom, -stride, step],
        180: [bottom + right, -step, -stride],
        270: [right, stride, -step],
      } as const
    )[orientation.rotation];
    const [width, height] = [place.width / part, place.height / part];
    const first = offset + corner + (orientation.mirrored ? (width - 1) * across : 0);
    const start = to.offset + (place.y / part) * to.stride + place.x / part;
    copyPlane(
      source,
      first,
      orientation.mirrored ? -across : across,
      down,
      target.data,
      start,
      to.stride,
      width,
      height,
    );
  });
}

function copyPlane(
  source: Uint8Array,
  first: number,
  across: number,
  down: number,
  target: Uint8Array,
  start: number,
  stride: number,
  width: number,
  height: number,
): void {
  if (Math.abs(across) === 1) {
    for (let y = 0; y < height; y++) {
      const from = first + y * down - (across < 0 ? width - 1 : 0);
      const to = start + y * stride;
      target.set(source.subarray(from, from + width), to);
      if (across < 0) target.subarray(to, to + width).reverse();
    }
    return;
  }
  for (let band = 0; band < width; band += BAND) {
    const count = Math.min(BAND, width - band);
    for (let y = 0; y < height; y++) {
      let from = first + y * down + band * across;
      for (let to = start + y * stride + band, end = to + count; to < end; to++, from += across)
        target[to] = source[from] as number;
    }
  }
}

export const RED_BLUE_WEIGHTS = { bt601: [0.299, 0.114], bt709: [0.2126, 0.0722], bt2020: [0.2627, 0.0593] } as const;

export function rgbaToPlanes(rgba: Uint8ClampedArray, target: Planes, colour: Colour): void {
  const { width, height, data } = target;
  const [red, blue] = RED_BLUE_WEIGHTS[matrixOf(colour, target)];
  const [black, lumaScale, chromaScale] = colour.fullRange ? [0, 1, 254 / 255] : [16, 219 / 255, 224 / 255];
  const pixels = width * height;
  for (let y = 0, chroma = pixels; y < height; y += 2) {
    for (let x = 0; x < width; x += 2, chroma++) {
      let [redness, blueness] = [0, 0];
      for (let corner = 0; corner < 4; corner++) {
        const at = (y + (corner >> 1)) * width + x + (corner & 1);
        const [r, g, b] = [rgba[4 * at] as number, rgba[4 * at + 1] as number, rgba[4 * at + 2] as number];
        const luma = red * r + (1 - red - blue) * g + blue * b;
        data[at] = black + luma * lumaScale + 0.5;
        redness += r - luma;
        blueness += b - luma;
      }
      data[chroma] = 128.5 + (blueness * chromaScale) / (8 * (1 - blue));
      data[chroma + pixels / 4] = 128.5 + (redness * chromaScale) / (8 * (1 - red));
    }
  }
}
