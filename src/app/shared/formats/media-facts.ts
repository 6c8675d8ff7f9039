import { MediaInfo } from '../model/media-info';
import { SECOND_US } from '../time/time-range';
import { formatTimecode } from '../time/timecode';
import { formatBytes } from './file-size';

/** `MKV · 1:05 · 12 MB` */
export function mediaFacts(media: MediaInfo, type = media.container): string {
  const length = formatTimecode(media.durationUs, media.durationUs < SECOND_US ? 'milliseconds' : 'seconds');
  return [type.toUpperCase(), length, formatBytes(media.sizeBytes)].join(' · ');
}
