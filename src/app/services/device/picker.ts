import { Injectable } from '@angular/core';
import { SourceMedia } from '../../shared/model/records';
import { PickedFile } from '../files/sources';

export interface PickOptions {
  readonly from: SourceMedia['origin'];
  readonly multiple: boolean;
  readonly audioToo: boolean;
}

/** Systems leave these out of `video/*` and `audio/*`. What a file really is, the probe decides. */
const VIDEO_TYPES = 'video/*,.mp4,.mov,.m4v,.mkv,.avi,.flv,.ts,.mts,.m2ts,.mpg,.mpeg,.vob,.3gp,.3g2,.webm,.wmv,.gif';
const AUDIO_TYPES = 'audio/*,.m4a,.m4b,.aac,.flac,.ogg,.opus,.amr,.ac3,.mka';

@Injectable({ providedIn: 'root' })
export class Picker {
  /** No files when the user cancels. */
  pick({ from, multiple, audioToo }: PickOptions): Promise<PickedFile[]> {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = multiple;
    input.accept = from === 'photos' ? 'video/*' : audioToo ? `${VIDEO_TYPES},${AUDIO_TYPES}` : VIDEO_TYPES;
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => resolve(asPicked(input.files ?? [], from));
      input.click();
    });
  }
}

export const asPicked = (files: Iterable<File>, origin: SourceMedia['origin']): PickedFile[] =>
  Array.from(files, (file) => ({ name: file.name, origin, bytes: file }));
