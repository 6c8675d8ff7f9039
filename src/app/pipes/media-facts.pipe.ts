import { Pipe, PipeTransform } from '@angular/core';
import { formatBytes } from '../shared/formats/file-size';
import { MediaInfo } from '../shared/model/media-info';
import { SECOND_US } from '../shared/time/time-range';
import { formatTimecode } from '../shared/time/timecode';

/** `MKV · 1:05 · 12 MB` */
@Pipe({ name: 'mediaFacts' })
export class MediaFactsPipe implements PipeTransform {
  transform(media: MediaInfo, type = media.container): string {
    const length = formatTimecode(media.durationUs, media.durationUs < SECOND_US ? 'milliseconds' : 'seconds');
    return [type.toUpperCase(), length, formatBytes(media.sizeBytes)].join(' · ');
  }
}
