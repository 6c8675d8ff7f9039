import { Injectable } from '@angular/core';
import { Media } from '@capacitor-community/media';
import pLimit from 'p-limit';
import { FailureError } from '../../../../shared/model/failure';
import { OutputFile } from '../../../../shared/model/records';
import { Delivery, Receipt } from '../../delivery';
import { Photos } from '../../photos';
import { refused, remove } from '../native-files';
import { OUTBOX, putInOutbox, showShareSheet } from '../outbox';

@Injectable()
export class IosDelivery implements Delivery, Photos {
  private readonly oneAtATime = pLimit(1);

  /** "Save to Files" is a row of the share sheet. iOS asks there before it replaces a file. */
  saveToFiles(outputs: readonly OutputFile[]): Promise<Receipt> {
    return this.share(outputs);
  }

  async share(outputs: readonly OutputFile[]): Promise<Receipt> {
    const activity = await this.withNamedCopies(outputs, showShareSheet);
    return activity?.endsWith('SaveToFiles') ? 'Saved to Files' : null;
  }

  /** Without an album, iOS asks only for leave to add to the library. */
  async save(output: OutputFile): Promise<void> {
    await this.withNamedCopies([output], ([path = '']) =>
      output.kind === 'gif' ? Media.savePhoto({ path }) : Media.saveVideo({ path }),
    ).catch((error: { code?: string }) =>
      refused(error.code === 'accessDenied' ? new FailureError({ code: 'denied', access: 'add' }) : error),
    );
  }

  /** Capacitor passes a URL that is not the app's own to the system. */
  openSettings(): Promise<void> {
    return Promise.resolve(location.assign('app-settings:'));
  }

  private withNamedCopies<T>(outputs: readonly OutputFile[], use: (uris: string[]) => Promise<T>): Promise<T> {
    return this.oneAtATime(async () => {
      try {
        return await use(await Promise.all(outputs.map(putInOutbox)));
      } finally {
        await remove(OUTBOX);
      }
    });
  }
}
