import { pixelsOf, planeBytes } from '../../../../shared/geometry/rect';
import { PicturePiece } from '../../../../shared/planning/video-plan';
import { Source } from '../../engine-api';
import { ffmpegChunks, FfmpegRun } from '../ffmpeg/run-ffmpeg';
import { PixelTarget, samplingArgs, shapingFilters } from './ffmpeg-filters';

/** What the decoder may skip to keep up with playback, from nothing to all but key frames. */
export const HASTE_LEVELS = [
  [],
  ['-skip_loop_filter', 'all', '-flags2', '+fast'],
  ['-skip_loop_filter', 'all', '-flags2', '+fast', '-skip_frame', 'noref'],
  ['-skip_loop_filter', 'all', '-skip_frame', 'nokey'],
];

export interface FrameOptions extends Pick<FfmpegRun, 'signal' | 'onTime'> {
  /** An index of `HASTE_LEVELS`. */
  readonly haste?: number;
}

/** A piece's frames in their stored order, decoded and shaped by ffmpeg.wasm. */
export async function* ffmpegFrames(
  source: Source,
  { video, sampling, geometry }: Pick<PicturePiece, 'video' | 'sampling' | 'geometry'>,
  target: PixelTarget,
  { haste = 0, ...options }: FrameOptions,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const { input, filters } = await samplingArgs(source, video, sampling);
  const shaping = shapingFilters(video, geometry, target, haste > 0 ? 'fast_bilinear' : 'bicubic');
  const chunkBytes = target === 'rgba' ? 4 * pixelsOf(geometry.output) : planeBytes(geometry.output);
  const args = [
    ...(HASTE_LEVELS[haste] ?? []),
    ...input,
    '-vf',
    [...filters, ...shaping].join(),
    '-flush_packets',
    '1',
    '-f',
    'rawvideo',
  ];
  const windowBytes = Math.max(3 * chunkBytes, 2 ** 22);
  for await (const { data } of ffmpegChunks({ ...options, args, inputs: [source.bytes], chunkBytes, windowBytes }))
    yield data;
}
