import { Size } from '../../../../shared/geometry/rect';

/** The weights of the lines under one row add up to this, so a weighted sum of bytes fits in 16 bits. */
const WHOLE = 256;
const EVERY_SECOND_BYTE = 0x00ff00ff;

/** Scales one plane by averaging areas. It sums four values at a time, two in each half of a pair of words. */
export function shrinkPlane(source: DataView, from: Size, target: Uint8Array, to: Size): void {
  const { width, height } = from;
  const [across, down] = [width / to.width, height / to.height];
  const words = width >> 2;
  const sums = new Int32Array(2 * words);
  /** The row's sum up to each column. */
  const upTo = new Int32Array(width + 2);
  const rest = new Int32Array(4);
  const edges = Float64Array.from({ length: to.width }, (_, x) => Math.min(width, (x + 1) * across));
  const scale = 1 / (WHOLE * across);

  for (let y = 0; y < to.height; y++) {
    sums.fill(0);
    rest.fill(0);
    const top = y * down;
    for (let line = Math.floor(top), given = 0; given < WHOLE; line++) {
      const weight = Math.min(WHOLE, Math.round((WHOLE * (line + 1 - top)) / down)) - given;
      given += weight;
      let at = Math.min(line, height - 1) * width;
      for (let i = 0; i < 2 * words; i += 2, at += 4) {
        const word = source.getInt32(at, true);
        sums[i] = ((sums[i] as number) + Math.imul(word & EVERY_SECOND_BYTE, weight)) | 0;
        sums[i + 1] = ((sums[i + 1] as number) + Math.imul((word >> 8) & EVERY_SECOND_BYTE, weight)) | 0;
      }
      for (let i = 0; i < width % 4; i++) (rest[i] as number) += weight * source.getUint8(at + i);
    }

    let total = 0;
    for (let i = 0, x = 1; i < 2 * words; i += 2, x += 4) {
      const even = sums[i] as number;
      const odd = sums[i + 1] as number;
      upTo[x] = total = (total + (even & 0xffff)) | 0;
      upTo[x + 1] = total = (total + (odd & 0xffff)) | 0;
      upTo[x + 2] = total = (total + (even >>> 16)) | 0;
      upTo[x + 3] = total = (total + (odd >>> 16)) | 0;
    }
    for (let i = 0; i < width % 4; i++) upTo[4 * words + i + 1] = total += rest[i] as number;

    for (let x = 0, at = y * to.width, before = 0; x < to.width; x++, at++) {
      const edge = edges[x] as number;
      const column = edge | 0;
      const whole = upTo[column] as number;
      const sum = whole + (edge - column) * ((upTo[column + 1] as number) - whole);
      target[at] = (sum - before) * scale + 0.5;
      before = sum;
    }
  }
}
