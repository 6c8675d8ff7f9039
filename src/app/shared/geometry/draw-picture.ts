import { Geometry } from './geometry';
import { orientSize, Size } from './rect';

type Context = Pick<
  OffscreenCanvasRenderingContext2D,
  'drawImage' | 'fillRect' | 'fillStyle' | 'imageSmoothingQuality'
> &
  CanvasTransform & { readonly canvas: Size };

/** Draws a stored frame as `geometry` says, over the whole canvas. The image, of `size`, may be a scaled copy. */
export function drawPicture(context: Context, image: CanvasImageSource, size: Size, geometry: Geometry): void {
  const { stored, crop, orientation, place, output } = geometry;
  const [xScale, yScale] = [size.width / stored.width, size.height / stored.height];
  const { width, height } = orientSize(place, orientation);
  context.resetTransform();
  context.fillStyle = 'black';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.scale(context.canvas.width / output.width, context.canvas.height / output.height);
  context.translate(place.x + place.width / 2, place.y + place.height / 2);
  context.scale(orientation.mirrored ? -1 : 1, 1);
  context.rotate((orientation.rotation * Math.PI) / 180);
  context.imageSmoothingQuality = 'medium';
  const part = [crop.x * xScale, crop.y * yScale, crop.width * xScale, crop.height * yScale] as const;
  context.drawImage(image, ...part, -width / 2, -height / 2, width, height);
}
