import { Pipe, PipeTransform } from '@angular/core';
import { formatBytes } from '../shared/formats/file-size';
import { SourceMedia } from '../shared/model/records';
import { formatTimecode } from '../shared/time/timecode';
import { MediaFactsPipe } from './media-facts.pipe';

/** A source's name and facts, or those of several together. */
@Pipe({ name: 'sourcesHeading' })
export class SourcesHeadingPipe implements PipeTransform {
  transform(sources: readonly SourceMedia[]): { name: string; facts: string } {
    const [first] = sources;
    if (first && sources.length === 1)
      return { name: first.fileName, facts: new MediaFactsPipe().transform(first.media) };
    const total = (fact: 'durationUs' | 'sizeBytes') => sources.reduce((sum, { media }) => sum + media[fact], 0);
    return {
      name: `${sources.length} files`,
      facts: `${formatTimecode(total('durationUs'))} · ${formatBytes(total('sizeBytes'))}`,
    };
  }
}
