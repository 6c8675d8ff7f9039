import { Pipe, PipeTransform } from '@angular/core';
import { codecName } from '../shared/formats/codec-names';
import { AudioTrack } from '../shared/model/media-info';
import { Choice } from '../shared/ui/choice';

const LANGUAGES = new Intl.DisplayNames('en', { type: 'language' });
const LAYOUTS: Record<number, string> = { 1: 'mono', 2: 'stereo', 6: '5.1', 8: '7.1' };

/** Audio tracks as keys to choose from. */
@Pipe({ name: 'trackChoices' })
export class TrackChoicesPipe implements PipeTransform {
  transform(tracks: readonly AudioTrack[]): Choice<number>[] {
    return tracks.map((track, position) => ({
      value: track.index,
      label: track.title ?? (track.language && LANGUAGES.of(track.language)) ?? `Track ${position + 1}`,
      detail: `${codecName(track.codec)} ${LAYOUTS[track.channels] ?? `${track.channels} channels`}`,
      testId: `track-${position + 1}`,
    }));
  }
}
