import { bySourceId, bytesPerSample, PcmFormat, SoundPiece } from '../../../../shared/planning/plan';
import { SECOND_US } from '../../../../shared/time/time-range';
import { SourcesById } from '../../engine-api';
import { seconds, sourceArgs } from '../ffmpeg/arguments';
import { ffmpegChunks, FfmpegRun } from '../ffmpeg/run-ffmpeg';

/** Decoders need a run-up, and a seek can land a little late. */
const RUN_UP_US = 2 * SECOND_US;

/**
 * Fills gaps in the timestamps, and the time before a late start, with silence; smaller jitter is left alone.
 * Unlike an `aresample` filter of our own, this doesn't pad again from zero when a broadcast changes its channels.
 */
const FOLLOW_TIMESTAMPS = ['-async', '1', '-adrift_threshold', '0.03'];

export const pcmCodecArgs = (pcm: PcmFormat): string[] => ['-c:a', `pcm_${pcm.sampleFormat}le`];
export const rawPcmArgs = (pcm: PcmFormat): string[] => ['-f', `${pcm.sampleFormat}le`];

/** A run that turns a piece into `pcm`, lacking only its codec and format arguments. */
export function pieceRun(piece: SoundPiece, pcm: PcmFormat, sources: SourcesById): Pick<FfmpegRun, 'args' | 'inputs'> {
  const { bytes, media } = bySourceId(sources, piece.sourceId);
  const seekUs = Math.max(0, piece.range.startUs - RUN_UP_US);
  const startUs = piece.range.startUs - seekUs;
  const end = piece.samples === null ? '' : `:end=${seconds(piece.range.endUs - seekUs)}`;
  const filters = [
    `atrim=start=${seconds(startUs)}${end}`,
    `asetpts=PTS-${seconds(startUs)}/TB`,
    // Without the limit, a downmix to floating point is not scaled, and clips.
    `aresample=${pcm.sampleRate}:ochl=${pcm.layout}:rematrix_maxval=1`,
  ];
  return {
    inputs: [bytes],
    args: [
      ...FOLLOW_TIMESTAMPS,
      ...sourceArgs(media, seekUs),
      '-map',
      `0:${piece.trackIndex}`,
      '-af',
      filters.join(','),
    ],
  };
}

export interface DecodeOptions extends Pick<FfmpegRun, 'signal' | 'onTime' | 'windowBytes'> {
  readonly blockSamples: number;
}

/** The pieces one after another, as blocks of interleaved samples. */
export async function* decodeSound(
  pieces: readonly SoundPiece[],
  pcm: PcmFormat,
  sources: SourcesById,
  { blockSamples, ...options }: DecodeOptions,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const chunkBytes = blockSamples * bytesPerSample(pcm);
  for (const piece of pieces) {
    const { args, inputs } = pieceRun(piece, pcm, sources);
    const run = { ...options, inputs, chunkBytes, args: [...args, ...pcmCodecArgs(pcm), ...rawPcmArgs(pcm)] };
    for await (const { data } of ffmpegChunks(run)) yield data;
  }
}
