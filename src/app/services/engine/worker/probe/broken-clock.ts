/**
 * A TS or MPG is often several recordings put end to end, each with its own clock. No seek in such a file can be
 * trusted, nor its length, so it is copied once with a clock that runs on.
 */
import { SECOND_US } from '../../../../shared/time/time-range';
import { ByteSource, readBytes } from '../../../files/byte-source';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToFile } from '../ffmpeg/run-ffmpeg';
import { concatBytes } from '../io/concat-bytes';
import { ProbedHead, probePackets, timeUs } from './ffprobe';

/** A whole number of packets, for both of the transport stream's packet sizes. */
const SAMPLE_BYTES = 4 * 188 * 192;
const EVEN_SAMPLES = 16;
/** FFmpeg, too, takes a longer gap for a new clock. */
const LONGEST_GAP_US = 10 * SECOND_US;
const JITTER_US = SECOND_US / 2;

/** Evenly spread, and closer near the start, where a clock has not yet run far enough for its restart to show. */
function samplePositions(size: number): number[] {
  const step = size / EVEN_SAMPLES;
  const positions = [0];
  for (let at = SAMPLE_BYTES; at < size; at += Math.max(SAMPLE_BYTES, Math.min(at, step))) positions.push(at);
  const aligned = [...positions, size - SAMPLE_BYTES, size].map((at) => Math.max(0, at - (at % SAMPLE_BYTES)));
  return [...new Set(aligned)].sort((a, b) => a - b);
}

export async function hasBrokenClock(source: ByteSource, { format }: ProbedHead): Promise<boolean> {
  if (!/^mpeg(ts)?$/.test(format?.format_name ?? '')) return false;
  const samples = await Promise.all(samplePositions(source.size).map((at) => readBytes(source, at, at + SAMPLE_BYTES)));
  const times = new Map<number, number[]>();
  for await (const packets of probePackets(concatBytes(samples), '%')) {
    for (const { stream_index, dts_time } of packets) {
      const us = timeUs(dts_time);
      if (!times.has(stream_index)) times.set(stream_index, []);
      if (us !== null) times.get(stream_index)?.push(us);
    }
  }
  // Subtitles come at any time, so the busiest stream is the one to go by.
  const [busiest = []] = [...times.values()].sort((a, b) => b.length - a.length);
  const gaps = busiest.map((us, index) => us - (busiest[index - 1] ?? us)).sort((a, b) => b - a);
  const betweenSamplesUs = gaps[EVEN_SAMPLES / 2] ?? 0;
  return (gaps.at(-1) ?? 0) < -JITTER_US || (gaps[0] ?? 0) > Math.max(LONGEST_GAP_US, 10 * betweenSamplesUs);
}

export function mendClock(source: ByteSource, { format }: ProbedHead, path: string): Promise<File> {
  const tracks = ['v', 'a', 's'].flatMap((type) => ['-map', `0:${type}:u?`]);
  const muxer = format?.format_name === 'mpeg' ? 'vob' : 'mpegts';
  const args = ['-fflags', '+genpts', '-i', inputPath(0), ...tracks, '-c', 'copy', '-f', muxer];
  return ffmpegToFile({ args, inputs: [source], chunkBytes: 2 ** 22 }, path);
}
