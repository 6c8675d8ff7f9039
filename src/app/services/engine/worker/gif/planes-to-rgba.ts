import { pixelsOf, Size } from '../../../../shared/geometry/rect';
import { Colour } from '../../../../shared/model/media-info';
import { matrixOf } from '../../../../shared/planning/colour';
import { Planes, planeViews, RED_BLUE_WEIGHTS } from '../picture/planes';
import { shrinkPlane } from './shrink-plane';

/** Scales pictures down by averaging areas, and then makes RGBA of them: a canvas converts every pixel first. */
export class RgbaShrinker {
  private readonly shrunk: Uint8Array[];

  constructor(
    private readonly size: Size,
    private readonly colour: Colour,
  ) {
    this.shrunk = [0, 1, 2].map(() => new Uint8Array(pixelsOf(size)));
  }

  convert(planes: Planes): Uint8Array<ArrayBuffer> {
    planeViews(planes).forEach(({ offset, stride }, plane) => {
      const from = { width: stride, height: planes.height / (plane === 0 ? 1 : 2) };
      shrinkPlane(
        new DataView(planes.data.buffer, planes.data.byteOffset + offset),
        from,
        this.shrunk[plane] as Uint8Array,
        this.size,
      );
    });
    const [luma, blueness, redness] = this.shrunk as [Uint8Array, Uint8Array, Uint8Array];
    const [red, blue] = RED_BLUE_WEIGHTS[matrixOf(this.colour, this.size)];
    const [black, lumaScale, chromaScale] = this.colour.fullRange ? [0, 1, 1] : [16, 255 / 219, 255 / 224];
    const [toRed, toBlue] = [chromaScale * 2 * (1 - red), chromaScale * 2 * (1 - blue)];
    const [redInGreen, blueInGreen] = [red / (1 - red - blue), blue / (1 - red - blue)];
    const rgba = new Uint8ClampedArray(luma.length * 4).fill(255);
    for (let i = 0; i < luma.length; i++) {
      const y = ((luma[i] as number) - black) * lumaScale;
      const r = ((redness[i] as number) - 128) * toRed;
      const b = ((blueness[i] as number) - 128) * toBlue;
      rgba[4 * i] = y + r;
      rgba[4 * i + 1] = y - redInGreen * r - blueInGreen * b;
      rgba[4 * i + 2] = y + b;
    }
    return new Uint8Array(rgba.buffer);
  }
}
