import { inject, Injectable } from '@angular/core';
import { NavController } from '@ionic/angular';
import { App } from '@capacitor/app';
import { FilePicker } from '@capawesome/capacitor-file-picker';
import { FailureError } from '../../../shared/model/failure';
import { PickedFile } from '../../files/sources';
import { Picker, PickOptions, Preparation } from '../picker';
import { Prompts } from '../prompts';
import { LAUNCH_SWEEP } from './launch-sweep';
import { refused } from './native-files';
import { NativeFile, NativeReader } from './native-reader';
import { PhoneWorkspace } from './phone-workspace';

/** The system's pickers, and "Open with". */
@Injectable()
export class PhonePicker extends Picker {
  private readonly navigation = inject(NavController);
  private readonly prompts = inject(Prompts);
  private readonly reader = inject(NativeReader);
  private readonly swept = inject(LAUNCH_SWEEP);
  private readonly workspace = inject(PhoneWorkspace);

  override async pick({ from, multiple }: PickOptions, preparation: Preparation): Promise<PickedFile[]> {
    await this.swept;
    // The plugin knows only "one" and "any number". No types are given, since both systems grey out what they have
    // no type for, which may be MKV or FLV. What a file really is, the probe decides.
    const limit = multiple ? 0 : 1;
    const picking =
      from === 'photos' ? FilePicker.pickVideos({ limit, ordered: true }) : FilePicker.pickFiles({ limit });
    const { files } = await picking.catch((error: Error) => {
      if (error.message === 'pickFiles canceled.') return { files: [] };
      const denied = from === 'photos' && /permission|denied/i.test(error.message);
      return refused(denied ? new FailureError({ code: 'denied', access: 'read' }) : error);
    });
    const handed = files.map(({ name, path = '', size }) => ({ name, size, uri: path }));
    return this.prepare(handed, from, preparation);
  }

  override async discard(files: readonly PickedFile[]): Promise<void> {
    await Promise.allSettled(files.map((file) => this.workspace.releaseHanded(file.bytes)));
  }

  /** The plugin keeps the URL that launched the app until it has a listener. */
  listenForOpenWith(): void {
    void App.addListener('appUrlOpen', ({ url }) => void this.prompts.attempt(() => this.offer(url)));
  }

  private async offer(url: string): Promise<void> {
    await this.swept;
    const file = await this.reader.receive(url);
    if (!file) return;
    this.offered.set({ ...file, take: (preparation) => this.prepare([file], 'files', preparation) });
    await this.navigation.navigateForward('/open-with');
  }

  private async prepare(
    files: readonly NativeFile[],
    origin: PickedFile['origin'],
    { signal, onProgress }: Preparation,
  ): Promise<PickedFile[]> {
    const picked: PickedFile[] = [];
    try {
      for (const file of files) {
        const report = (done: number) => onProgress((picked.length + done) / files.length);
        const bytes = await this.workspace.openHanded(file, { signal, onProgress: report });
        picked.push({ name: file.name, origin, bytes });
        signal.throwIfAborted();
      }
      return picked;
    } catch (error) {
      await this.discard(picked);
      if (signal.aborted) return [];
      throw error;
    }
  }
}
