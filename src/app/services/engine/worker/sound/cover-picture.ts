import { geometryOf } from '../../../../shared/geometry/geometry';
import { shrinkTo } from '../../../../shared/geometry/rect';
import { NO_EDITS } from '../../../../shared/model/composition';
import { videoOf } from '../../../../shared/planning/picture-pieces';
import { frameUs } from '../../../../shared/time/sampling';
import { Source } from '../../engine-api';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToBytes } from '../ffmpeg/run-ffmpeg';
import { ffmpegFrames } from '../picture/ffmpeg-frames';

const LONG_SIDE = 1400;
const FRAME_SHORT_SIDE = 720;

/**
 * The frame at `atUs`, or else the source's own cover, as a JPEG. Null for a cover that is no picture.
 * It is always drawn anew, since a photo that serves as a cover can say where it was taken.
 */
export async function coverPicture(source: Source, atUs: number | null): Promise<Uint8Array<ArrayBuffer> | null> {
  const picture = await (atUs === null ? ownCover(source) : frameAt(source, atUs));
  if (!picture) return null;
  const { width, height } = shrinkTo(picture, LONG_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 })).arrayBuffer());
}

async function ownCover({ bytes, media }: Source): Promise<ImageBitmap | null> {
  const args = ['-i', inputPath(0), '-map', `0:${media.coverIndex}`, '-frames:v', '1', '-c', 'copy', '-f', 'data'];
  return ffmpegToBytes({ args, inputs: [bytes] })
    .then((file) => createImageBitmap(new Blob([file])))
    .catch(() => null);
}

async function frameAt(source: Source, atUs: number): Promise<ImageBitmap> {
  const video = videoOf(source);
  const geometry = geometryOf(video, NO_EDITS, { shortSideAtMost: FRAME_SHORT_SIDE });
  const sampling = { firstUs: atUs, stepUs: frameUs(video), count: 1 };
  for await (const pixels of ffmpegFrames(source, { video, geometry, sampling }, 'rgba', {})) {
    return createImageBitmap(new ImageData(new Uint8ClampedArray(pixels.buffer), geometry.output.width));
  }
  throw new Error('The frame for the cover could not be decoded.');
}
