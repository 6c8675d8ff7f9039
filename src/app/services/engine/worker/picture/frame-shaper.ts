import { drawPicture } from '../../../../shared/geometry/draw-picture';
import { Geometry } from '../../../../shared/geometry/geometry';
import { isUpright } from '../../../../shared/geometry/orientation';
import { orientSize, planeBytes, Rect, sameSize, Size } from '../../../../shared/geometry/rect';
import { Colour, VideoTrack } from '../../../../shared/model/media-info';
import { sharesColour } from '../../../../shared/planning/colour';
import { freeBytes } from '../../../files/worker/free-bytes';
import { fillBlack, orientInto, Planes, planeViews, rgbaToPlanes } from './planes';

const even = (value: number) => 2 * Math.round(value / 2);

/** Applies a geometry to the frames of a device's decoder, in the cheapest way that is right. Encoders do the scaling. */
export class FrameShaper {
  private readonly keepsColour: boolean;
  private cropped: Uint8Array | undefined;
  private canvas: OffscreenCanvasRenderingContext2D | null = null;
  private readonly spent: Planes[] = [];

  constructor(
    video: VideoTrack,
    private readonly geometry: Geometry,
    private readonly colour: Colour,
  ) {
    this.keepsColour = sharesColour(video, colour, geometry.output);
  }

  /** The part of the frame to show, if nothing else has to be done to it. */
  visibleRect(frame: VideoFrame): Rect | null {
    const { orientation, place, output } = this.geometry;
    // A decoder's frame always states a colour, and an encoder would pass that on where the source stated none.
    const asItIs = isUpright(orientation) && sameSize(place, output) && this.colour.matrix !== null;
    return asItIs && this.readable(frame) ? this.cropOf(frame) : null;
  }

  /** The frame with the output's shape and colour, though perhaps not its size. Hand it back with `recycle`. */
  async planes(frame: VideoFrame): Promise<Planes> {
    const format = this.readable(frame);
    if (!format) return this.throughCanvas(frame);
    const { crop, orientation, place, output } = this.geometry;
    const content = orientSize(crop, orientation);
    const [across, down] = [content.width / place.width, content.height / place.height];
    const planes = this.take({ width: even(output.width * across), height: even(output.height * down) });
    const rect = this.cropOf(frame);
    if (format === 'I420' && isUpright(orientation) && sameSize(place, output)) {
      await frame.copyTo(planes.data, { rect });
    } else {
      await frame.copyTo((this.cropped ??= new Uint8Array(planeBytes(crop))), { rect });
      const [x, y] = [
        Math.min(even(place.x * across), planes.width - content.width),
        Math.min(even(place.y * down), planes.height - content.height),
      ];
      orientInto(planes, { ...content, x, y }, this.cropped, planeViews(crop, format), orientation);
    }
    return planes;
  }

  recycle(planes: Planes): void {
    this.spent.push(planes);
  }

  free(): void {
    for (const { data } of this.spent.splice(0)) freeBytes(data);
  }

  /** Phones also give frames that live on the GPU, and HDR ones, which only the browser can convert. */
  private readable(frame: VideoFrame): 'I420' | 'NV12' | null {
    const usual = this.keepsColour && frame.visibleRect && sameSize(frame.visibleRect, this.geometry.stored);
    return usual && (frame.format === 'I420' || frame.format === 'NV12') ? frame.format : null;
  }

  private cropOf({ visibleRect }: VideoFrame): Rect {
    const { crop } = this.geometry;
    return { ...crop, x: crop.x + (visibleRect?.x ?? 0), y: crop.y + (visibleRect?.y ?? 0) };
  }

  private throughCanvas(frame: VideoFrame): Planes {
    const { width, height } = this.geometry.output;
    this.canvas ??= new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
    if (!this.canvas) throw new Error('No canvas could be made.');
    drawPicture(this.canvas, frame, { width: frame.displayWidth, height: frame.displayHeight }, this.geometry);
    const planes = this.take({ width, height });
    rgbaToPlanes(this.canvas.getImageData(0, 0, width, height).data, planes, this.colour);
    return planes;
  }

  private take(size: Size): Planes {
    const spent = this.spent.pop();
    if (spent && sameSize(spent, size)) return spent;
    const planes = { ...size, data: new Uint8Array(planeBytes(size)) };
    fillBlack(planes, this.colour);
    return planes;
  }
}
