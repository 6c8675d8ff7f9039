import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { proxy } from 'comlink';
import { WorkerLink } from '../../../engine/worker-link';
import { CopyApi } from '../../../files/copy-api';
import { fileAt } from '../../../files/opfs';
import { removeWhenFree } from '../../../files/scratch';
import { Preparation } from '../../picker';
import { Prompts } from '../../prompts';
import { requireDiskSpace } from '../free-space';
import { describe } from '../native-files';
import { NativeFile, NativeReader, Reading } from '../native-reader';

const STAGED = 'staged';

/**
 * Android's web view ignores the end of a range and can't seek past 2 GiB, so the engine can't read by address.
 * A file is streamed once into OPFS, and read there until the next launch.
 */
@Injectable()
export class AndroidReader implements NativeReader {
  private readonly prompts = inject(Prompts);

  read(file: NativeFile): Promise<Reading> {
    return this.prompts.showWhile('Preparing…', this.stage(file));
  }

  readHanded(file: NativeFile, preparation: Preparation): Promise<Reading> {
    return this.stage(file, preparation);
  }

  /** A `file://` URL from another app could name this app's private files. */
  async receive(url: string): Promise<NativeFile | null> {
    return url.startsWith('content://') ? { ...(await describe({ path: url })), uri: url } : null;
  }

  sweep(): Promise<void> {
    return removeWhenFree(STAGED);
  }

  private async stage(file: NativeFile, preparation?: Preparation): Promise<Reading> {
    preparation?.onProgress(0);
    await requireDiskSpace(file.size);
    const path = `${STAGED}/${crypto.randomUUID()}`;
    const release = () => removeWhenFree(path);
    const source = { url: Capacitor.convertFileSrc(file.uri), size: file.size };
    const report = (copiedBytes: number) => preparation?.onProgress(Math.min(1, copiedBytes / file.size));
    const worker = new WorkerLink<CopyApi>('copy');
    const stop = () => worker.end();
    preparation?.signal.addEventListener('abort', stop);
    try {
      await worker.call((api) => api.stream(source, path, proxy(report))).finally(stop);
      return { bytes: await fileAt(path), release };
    } catch (error) {
      await release();
      throw error;
    }
  }
}
