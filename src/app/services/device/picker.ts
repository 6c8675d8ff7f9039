import { Injectable, signal } from '@angular/core';
import { SourceMedia } from '../../shared/model/records';
import { PickedFile } from '../files/sources';

export interface PickOptions {
  readonly from: SourceMedia['origin'];
  readonly multiple: boolean;
  readonly audioToo: boolean;
}

/** Follows and stops the copying that a phone may need before a file can be read. */
export interface Preparation {
  readonly signal: AbortSignal;
  readonly onProgress: (done: number) => void;
}

/** A file that another app has opened in this one. */
export interface OfferedFile {
  readonly name: string;
  readonly size: number;
  take(preparation: Preparation): Promise<PickedFile[]>;
}

/** Systems leave these out of `video/*` and `audio/*`. What a file really is, the probe decides. */
const VIDEO_TYPES = 'video/*,.mp4,.mov,.m4v,.mkv,.avi,.flv,.ts,.mts,.m2ts,.mpg,.mpeg,.vob,.3gp,.3g2,.webm,.wmv,.gif';
const AUDIO_TYPES = 'audio/*,.m4a,.m4b,.aac,.flac,.ogg,.opus,.amr,.ac3,.mka';

@Injectable({ providedIn: 'root' })
export class Picker {
  /** Waits here until a tool is chosen for it. */
  readonly offered = signal<OfferedFile | null>(null);

  /** Frees what was made for picked files that turned out to be of no use. */
  discard?(files: readonly PickedFile[]): Promise<void>;

  /** No files when the user cancels. */
  pick(options: PickOptions, preparation?: Preparation): Promise<PickedFile[]>;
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
