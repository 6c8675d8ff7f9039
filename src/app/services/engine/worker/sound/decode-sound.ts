import { clamp } from '../../../../shared/model/clamp';
import { bySourceId, bytesPerSample, PcmFormat, SoundPiece } from '../../../../shared/planning/plan';
import { SECOND_US, TimeRange } from '../../../../shared/time/time-range';
import { SourcesById } from '../../engine-api';
import { NO_PICTURES, seconds, sourceArgs } from '../ffmpeg/arguments';
import { ffmpegChunks, FfmpegRun } from '../ffmpeg/run-ffmpeg';
import { exactly, reversed } from './pcm-streams';

/** Decoders need a run-up, and a seek can land a little late. */
const RUN_UP_US = 2 * SECOND_US;
const FADE_US = 4000;

/**
 * Fills gaps in the timestamps, and the time before a late start, with silence; smaller jitter is left alone.
 * Unlike an `aresample` filter of our own, this doesn't pad again from zero when a broadcast changes its channels.
 */
const FOLLOW_TIMESTAMPS = ['-async', '1', '-adrift_threshold', '0.03'];

export const pcmCodecArgs = (pcm: PcmFormat): string[] => ['-c:a', `pcm_${pcm.sampleFormat}le`];
export const rawPcmArgs = (pcm: PcmFormat): string[] => ['-f', `${pcm.sampleFormat}le`];

function fadeFilters({ startUs, endUs }: TimeRange, zeroUs: number): string[] {
  const fade = (type: string, atUs: number) =>
    `afade=t=${type}:st=${seconds(Math.max(0, atUs - zeroUs))}:d=${seconds(FADE_US)}`;
  return [...(startUs >= zeroUs ? [fade('in', startUs)] : []), fade('out', endUs - FADE_US)];
}

/** Changes the speed and keeps the pitch. One `atempo` does that well only between half and double. */
function tempoFilters(speed: number): string[] {
  const step = clamp(speed, 0.5, 2);
  return speed === 1 ? [] : [`atempo=${step}`, ...tempoFilters(speed / step)];
}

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
    ...(piece.fadesAtUs ? fadeFilters(piece.fadesAtUs, piece.range.startUs) : []),
    ...tempoFilters(piece.speed ?? 1),
  ];
  // Otherwise ffmpeg's zero is the picture's start, which it finds only by decoding.
  const startsTheFile = media.audio.some(
    (track) => track.index === piece.trackIndex && media.originUs + track.startUs === media.containerStartUs,
  );
  return {
    inputs: [bytes],
    args: [
      ...FOLLOW_TIMESTAMPS,

      ...(startsTheFile ? NO_PICTURES : []),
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
  const sampleBytes = bytesPerSample(pcm);
  const chunkBytes = blockSamples * sampleBytes;
  async function* decoded(piece: SoundPiece): AsyncGenerator<Uint8Array<ArrayBuffer>> {
    if (piece.trackIndex === null) return;
    const { args, inputs } = pieceRun(piece, pcm, sources);
    const run = { ...options, inputs, chunkBytes, args: [...args, ...pcmCodecArgs(pcm), ...rawPcmArgs(pcm)] };
    for await (const { data } of ffmpegChunks(run)) yield data;
  }
  const forward = (piece: SoundPiece) =>
    piece.samples === null ? decoded(piece) : exactly(piece.samples * sampleBytes, decoded(piece), chunkBytes);

  for (const piece of pieces) {
    yield* piece.reverse && piece.trackIndex !== null ? reversed(piece, pcm, blockSamples, forward) : forward(piece);
  }
}
