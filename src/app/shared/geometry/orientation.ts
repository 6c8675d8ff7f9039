export type Rotation = 0 | 90 | 180 | 270;

/** One of the eight ways to lay a picture down: turn it clockwise, then mirror it left to right. */
export interface Orientation {
  readonly rotation: Rotation;
  readonly mirrored: boolean;
}

export const UPRIGHT: Orientation = { rotation: 0, mirrored: false };

/**
 * The nearest orientation to a file's display matrix, which maps (x, y) to (ax + cy, bx + dy).
 * Some apps write a matrix of zeros, which players show upright.
 */
export function orientationOfMatrix(a: number, b: number, c: number, d: number): Orientation {
  const determinant = a * d - b * c;
  if (determinant === 0) return UPRIGHT;
  const mirrored = determinant < 0;
  const quarters = Math.round(Math.atan2(b, mirrored ? -a : a) / (Math.PI / 2));
  return { rotation: toRotation(quarters * 90), mirrored };
}

export const toRotation = (degrees: number): Rotation => (((degrees % 360) + 360) % 360) as Rotation;

/** `first`, and then `second`. A turn after a mirror goes the other way round. */
export function compose(first: Orientation, second: Orientation): Orientation {
  const rotation = toRotation(first.rotation + (first.mirrored ? -second.rotation : second.rotation));
  return { rotation, mirrored: first.mirrored !== second.mirrored };
}

export const invert = (o: Orientation): Orientation => (o.mirrored ? o : { ...o, rotation: toRotation(-o.rotation) });
export const isSideways = ({ rotation }: Orientation): boolean => rotation % 180 !== 0;
export const isUpright = ({ rotation, mirrored }: Orientation): boolean => rotation === 0 && !mirrored;
