import { MediaInfo } from '../../../../shared/model/media-info';
import { toSeconds } from '../../../../shared/time/time-range';
import { inputPath } from './protocol';

export const seconds = (us: number): string => toSeconds(us).toFixed(6);

/**
 * Opens a source so that ffmpeg's time zero is the app's time `fromUs`, seeking there if need be.
 * Left alone, ffmpeg takes as zero the start of any stream or, in TS and MPG, of the streams in use.
 */
export function sourceArgs(media: MediaInfo, fromUs = 0): string[] {
  return [...(fromUs > 0 ? seekArgs(media, fromUs) : zeroArgs(media, 0)), '-i', inputPath(0)];
}

const ffmpegTimeUs = (media: MediaInfo, us: number) => media.originUs - media.containerStartUs + us;

export const seekArgs = (media: MediaInfo, us: number): string[] => ['-ss', seconds(ffmpegTimeUs(media, us))];

/** Makes `us` the zero without seeking. An offset of exactly zero would count as none. */
export const zeroArgs = (media: MediaInfo, us: number): string[] => [
  '-itsoffset',
  seconds(-ffmpegTimeUs(media, us) || 1),
];

/** Nothing of the source's metadata is carried over but its date: it can hold a place or a device's identity. */
export function metadataArgs(recordedAt: string | null): string[] {
  const date = recordedAt ? ['-metadata', `creation_time=${recordedAt}`] : [];
  return ['-map_metadata', '-1', '-map_chapters', '-1', ...date];
}

/** Opening a file otherwise decodes its first pictures, which takes longer than a short job's own work. */
export const NO_PICTURES = ['-skip_frame:v', 'all'];
