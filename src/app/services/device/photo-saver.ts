import { inject, Injectable } from '@angular/core';
import { failureOf } from '../../shared/model/failure';
import { describeFailure } from '../../shared/model/failure-message';
import { OutputFile } from '../../shared/model/records';
import { Library } from '../library/library';
import { PHOTOS } from './photos';
import { Prompts } from './prompts';

const FORMATS_OF_PHOTOS = ['mp4', 'mov', 'm4v', '3gp', 'gif'];

/** Save to Photos, with the messages that go with it. */
@Injectable({ providedIn: 'root' })
export class PhotoSaver {
  private readonly outputs = inject(Library).outputs;
  private readonly photos = inject(PHOTOS);
  private readonly prompts = inject(Prompts);

  takes(output: OutputFile): boolean {
    return this.photos !== null && FORMATS_OF_PHOTOS.includes(output.format);
  }

  async save(output: OutputFile): Promise<void> {
    await this.prompts.attempt(async () => {
      try {
        await this.photos?.save(output);
      } catch (error) {
        const failure = failureOf(error);
        if (failure.code !== 'denied') throw error;
        const { title, advice } = describeFailure(failure);
        if (await this.prompts.confirm(title, advice, 'Open Settings', 'Not now', 'confirm'))
          await this.photos?.openSettings();
        return null;
      }
      const listed = this.outputs.get(output.id);
      if (listed) await this.outputs.put({ ...listed, savedToPhotos: true });
      return 'Saved to Photos';
    });
  }
}
