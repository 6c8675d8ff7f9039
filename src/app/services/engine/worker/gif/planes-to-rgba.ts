import { Size } from '../../../../shared/geometry/rect';
import { Colour } from '../../../../shared/model/media-info';
import { matrixOf } from '../../../../shared/planning/colour';
import { Planes, planeViews, RED_BLUE_WEIGHTS } from '../picture/planes';

/** Scales pictures down by averaging areas, and then makes RGBA of them: a canvas converts every pixel first. */
export class RgbaShrinker {
  private readonly shrunk: Float32Array[];

  constructor(
    private readonly size: Size,
    private readonly colour: Colour,
  ) {
    this.shrunk = [0, 1, 2].map(() => new Float32Array(size.width * size.height));
  }

  convert(planes: Planes): Uint8Array<ArrayBuffer> {
    planeViews(planes).forEach(({ offset, stride }, plane) => {
      const from = { width: stride, height: planes.height / (plane === 0 ? 1 : 2) };
      shrink(planes.data.subarray(offset), from, this.shrunk[plane] as Float32Array, this.size);
    });
    const [luma, blueness, redness] = this.shrunk as [Float32Array, Float32Array, Float32Array];
    const [red, blue] = RED_BLUE_WEIGHTS[matrixOf(this.colour, this.size)];
    const [black, lumaScale, chromaScale] = this.colour.fullRange ? [0, 1, 1] : [16, 255 / 219, 255 / 224];
    const rgba = new Uint8ClampedArray(luma.length * 4).fill(255);
    for (let i = 0; i < luma.length; i++) {
      const y = ((luma[i] as number) - black) * lumaScale;
      const r = ((redness[i] as number) - 128) * chromaScale * 2 * (1 - red);
      const b = ((blueness[i] as number) - 128) * chromaScale * 2 * (1 - blue);
      rgba[4 * i] = y + r;
      rgba[4 * i + 1] = y - (red * r + blue * b) / (1 - red - blue);
      rgba[4 * i + 2] = y + b;
    }
    return new Uint8Array(rgba.buffer);
  }
}

function shrink(source: Uint8Array, from: Size, target: Float32Array, to: Size): void {
  const { width, height } = from;
  const [across, down] = [width / to.width, height / to.height];
  const row = new Float32Array(width + 1);
  for (let y = 0; y < to.height; y++) {
    row.fill(0);
    const [top, bottom] = [y * down, Math.min(height, (y + 1) * down)];
    for (let line = Math.floor(top); line < bottom; line++) {
      const weight = (Math.min(line + 1, bottom) - Math.max(line, top)) / (across * down);
      for (let x = 0, at = line * width; x < width; x++, at++) (row[x] as number) += weight * (source[at] as number);
    }
    // Each value is the difference between the row's sums up to its two edges.
    for (let x = 0, column = 0, whole = 0, before = 0; x < to.width; x++) {
      const edge = Math.min(width, (x + 1) * across);
      for (; column + 1 <= edge; column++) whole += row[column] as number;
      const upTo = whole + (edge - column) * (row[column] as number);
      target[y * to.width + x] = upTo - before;
      before = upTo;
    }
  }
}
