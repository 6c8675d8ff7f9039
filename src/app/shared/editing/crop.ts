/** Changes to a crop rectangle, in fractions of the picture. It always stays inside. */
import { Rect, Size } from '../geometry/rect';
import { clamp } from '../model/clamp';

export const CROP_SHAPES = { free: null, '1:1': 1, '4:5': 4 / 5, '9:16': 9 / 16, '16:9': 16 / 9 } as const;
export type CropShape = keyof typeof CROP_SHAPES;

const SMALLEST = 0.08;

export const moveCrop = (rect: Rect, dx: number, dy: number): Rect => ({
  ...rect,
  x: clamp(rect.x + dx, 0, 1 - rect.width),
  y: clamp(rect.y + dy, 0, 1 - rect.height),
});

function around(rect: Rect, width: number, height: number): Rect {
  return moveCrop({ ...rect, width, height }, (rect.width - width) / 2, (rect.height - height) / 2);
}

/** The largest rectangle of a shape, about the same centre. */
export function shapeCrop(rect: Rect, aspect: number, picture: Size): Rect {
  const wider = aspect / (picture.width / picture.height);
  return around(rect, Math.min(1, wider), Math.min(1, 1 / wider));
}

/** The offered shape that a rectangle has. */
export function shapeOf(rect: Rect, picture: Size): CropShape {
  const aspect = (rect.width * picture.width) / (rect.height * picture.height);
  const shapes = Object.keys(CROP_SHAPES) as CropShape[];
  return shapes.find((shape) => Math.abs(aspect / (CROP_SHAPES[shape] ?? NaN) - 1) < 1e-4) ?? 'free';
}

const scaleWithin = (factor: number, rect: Rect, roomAcross: number, roomDown: number) =>
  Math.min(
    Math.max(factor, Math.min(1, SMALLEST / Math.min(rect.width, rect.height))),
    roomAcross / rect.width,
    roomDown / rect.height,
  );

export function scaleCrop(rect: Rect, factor: number): Rect {
  const scale = scaleWithin(factor, rect, 1, 1);
  return around(rect, Math.min(1, rect.width * scale), Math.min(1, rect.height * scale));
}

export interface Corner {
  readonly right: boolean;
  readonly bottom: boolean;
}

/** Drags a corner, while the opposite one stays. */
export function resizeCrop(rect: Rect, { right, bottom }: Corner, dx: number, dy: number, keepShape: boolean): Rect {
  const [roomAcross, roomDown] = [right ? 1 - rect.x : rect.x + rect.width, bottom ? 1 - rect.y : rect.y + rect.height];
  const wanted = [rect.width + (right ? dx : -dx), rect.height + (bottom ? dy : -dy)] as const;
  const scale = scaleWithin((wanted[0] / rect.width + wanted[1] / rect.height) / 2, rect, roomAcross, roomDown);
  const width = keepShape ? rect.width * scale : clamp(wanted[0], SMALLEST, roomAcross);
  const height = keepShape ? rect.height * scale : clamp(wanted[1], SMALLEST, roomDown);
  return moveCrop(
    { x: right ? rect.x : roomAcross - width, y: bottom ? rect.y : roomDown - height, width, height },
    0,
    0,
  );
}
