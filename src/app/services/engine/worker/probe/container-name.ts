import { ProbedHead } from './ffprobe';

const BY_DEMUXER: Record<string, string> = { mpegts: 'ts', mpeg: 'mpg', mpegvideo: 'mpg', asf: 'wmv' };
const BY_BRAND: [RegExp, string][] = [
  [/^qt/, 'mov'],
  [/^M4V/, 'm4v'],
  [/^M4[AB]/, 'm4a'],
  [/^3g2/, '3g2'],
  [/^3g/, '3gp'],
];
const WEBM_CODECS = /^(vp8|vp9|av1|opus|vorbis|webvtt)$/;

/** The usual extension for what the file is. FFmpeg has one name for all of MP4's relatives, and for Matroska's. */
export function containerName(demuxer: string, { format, streams }: ProbedHead): string {
  if (demuxer === 'matroska') return streams.every((s) => WEBM_CODECS.test(s.codec_name ?? '')) ? 'webm' : 'mkv';
  if (demuxer !== 'mov') return BY_DEMUXER[demuxer] ?? demuxer;
  const brand = format?.tags?.['major_brand'] ?? 'qt';
  return BY_BRAND.find(([pattern]) => pattern.test(brand))?.[1] ?? 'mp4';
}
