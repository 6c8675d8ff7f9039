import pMap from 'p-map';
import { pixelsOf } from '../../../../shared/geometry/rect';
import { outputColour } from '../../../../shared/planning/colour';
import { bySourceId } from '../../../../shared/planning/plan';
import { GifPlan } from '../../../../shared/planning/video-plan';
import { writeFile } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToBytes } from '../ffmpeg/run-ffmpeg';
import { openInput } from '../io/packet-io';
import { Job, partsOf } from '../job';
import { deviceFrames } from '../picture/device-frames';
import { ffmpegFrames } from '../picture/ffmpeg-frames';
import { FrameShaper } from '../picture/frame-shaper';
import { GIF_END, setDelay, splitGif } from './gif-frames';
import { RgbaShrinker } from './planes-to-rgba';

/** The palette is made from a square of pixels of this side, drawn evenly from all frames. */
const SAMPLE_SIDE = 1024;
/** A fine ordered pattern: it hides banding, and unlike diffused error it stays still and packs well. */
const DITHER = 'paletteuse=dither=bayer:bayer_scale=5:diff_mode=rectangle';

/** Decodes the frames once, to disk; makes a palette for the clip; then encodes the pieces side by side. */
export async function makeGif(plan: GifPlan, path: string, job: Job): Promise<File> {
  const newPart = partsOf(job);
  const frameUs = plan.expected.durationUs / plan.delays.length;
  const sample = new Uint32Array(SAMPLE_SIDE ** 2);
  const perFrame = Math.floor(sample.length / plan.delays.length);
  const pixels = pixelsOf(plan.size);
  let sampled = 0;

  const stage = (piece: GifPlan['pieces'][number], index: number) =>
    writeFile(`${path}.frames${index}`, async (write) => {
      const part = newPart(0.6);
      let count = 0;
      for await (const data of rgbaFrames(piece, part)) {
        write({ data, position: count * data.length });
        const values = new Uint32Array(data.buffer);
        // Steps of the golden ratio spread evenly over the frame, and never repeat from frame to frame.
        for (const end = sampled + perFrame; sampled < end; sampled++)
          sample[sampled] = values[Math.floor(((sampled * 0.6180339887498949) % 1) * pixels)] ?? 0;
        freeBytes(data);
        part.onTime(++count * frameUs);
      }
    });
  const staged = await pMap(plan.pieces, stage, { concurrency: plan.decodingLanes });

  const raw = (side: string, position: number) => [
    '-f',
    'rawvideo',
    '-pix_fmt',
    'rgba',
    '-s',
    side,
    '-i',
    inputPath(position),
  ];
  const palette = await ffmpegToBytes({
    inputs: [new Uint8Array(sample.copyWithin(sampled, 0).buffer)],
    args: [...raw(`${SAMPLE_SIDE}x${SAMPLE_SIDE}`, 0), '-vf', 'palettegen', '-pix_fmt', 'rgba', '-f', 'rawvideo'],
  });

  const args = [
    '-r',
    String(1e6 / frameUs),
    ...raw(`${plan.size.width}x${plan.size.height}`, 0),
    ...raw('16x16', 1),
    '-lavfi',
    DITHER,
    '-vsync',
    'passthrough',
    '-f',
    'gif',
  ];
  const encode = async (file: File) =>
    splitGif(await ffmpegToBytes({ args, inputs: [file, palette], onTime: newPart(0.4).onTime }));
  const gifs = await pMap(staged, encode, { concurrency: staged.length });
  const frames = gifs.flatMap((gif) => gif.frames);
  if (frames.length !== plan.delays.length)
    throw new Error(`The GIF got ${frames.length} of its ${plan.delays.length} frames.`);
  frames.forEach((frame, index) => setDelay(frame, plan.delays[index] ?? 0));

  return writeFile(path, (write) => {
    let position = 0;
    for (const data of [...gifs.slice(0, 1).map((gif) => gif.opening), ...frames, GIF_END]) {
      write({ data, position });
      position += data.length;
    }
    return Promise.resolve();
  });
}

async function* rgbaFrames(piece: GifPlan['pieces'][number], job: Job): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const source = bySourceId(job.sources, piece.sourceId);
  const { video, geometry } = piece;
  if (piece.decoder === 'ffmpeg') {
    yield* ffmpegFrames(source, piece, 'rgba', { onTime: job.stillWorking });
    return;
  }
  const colour = outputColour([video], geometry.output);
  const [shaper, shrinker] = [new FrameShaper(video, geometry, colour), new RgbaShrinker(geometry.output, colour)];
  using input = openInput(source.bytes);
  for await (const { frame } of deviceFrames(input, source.media, video, piece.sampling)) {
    const planes = await shaper.planes(frame);
    yield shrinker.convert(planes);
    shaper.recycle(planes);
  }
  shaper.free();
}
