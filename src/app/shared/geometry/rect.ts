import { isSideways, Orientation } from './orientation';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

/** All of a picture, in fractions of its sides. */
export const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;
export const pixelsOf = ({ width, height }: Size): number => width * height;

export const orientSize = ({ width, height }: Size, orientation: Orientation): Size =>
  isSideways(orientation) ? { width: height, height: width } : { width, height };

/** Where a part of a picture, in fractions of its sides, lies once the picture is laid down that way. */
export function orientRect(rect: Rect, { rotation, mirrored }: Orientation): Rect {
  let r = rect;
  for (let turned = 0; turned < rotation; turned += 90)
    r = { x: 1 - r.y - r.height, y: r.x, width: r.height, height: r.width };
  return mirrored ? { ...r, x: 1 - r.x - r.width } : r;
}

/** No larger than `size`, with its shape, and at most `longSide` on its longer side. */
export function shrinkTo(size: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(size.width, size.height));
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

export const FULL_HD_PIXELS = 1920 * 1080;

/** The size of a picture in 8-bit 4:2:0. */
export const planeBytes = (size: Size): number => pixelsOf(size) * 1.5;
