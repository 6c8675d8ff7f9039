import { inject, Injectable } from '@angular/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { AndroidSettings, NativeSettings } from 'capacitor-native-settings';
import pLimit from 'p-limit';
import { freeName, safeFileName, stemOf } from '../../../../shared/formats/file-names';
import { OutputFile } from '../../../../shared/model/records';
import { Delivery, Receipt } from '../../delivery';
import { Photos } from '../../photos';
import { Prompts } from '../../prompts';
import { requireDiskSpace } from '../free-space';
import { copy, describe, find, inside, kept, list, Place, remove } from '../native-files';
import { OUTBOX, putInOutbox, showShareSheet } from '../outbox';

const FOLDER = 'Video To Audio';
const MOST_HIDDEN_NAMESAKES = 100;

/**
 * Saves to shared storage, which needs no permission from Android 11 and outlives the app. The media plugin is no use
 * here: its albums are deleted with the app.
 */
@Injectable()
export class AndroidDelivery implements Delivery, Photos {
  private readonly prompts = inject(Prompts);
  /** Two saves at once could choose the same name. */
  private readonly oneAtATime = pLimit(1);

  async saveToFiles(outputs: readonly OutputFile[]): Promise<Receipt> {
    await this.saveTo('Documents', outputs);
    return `Saved to Documents › ${FOLDER}`;
  }

  save(output: OutputFile): Promise<void> {
    return this.saveTo(output.kind === 'gif' ? 'Pictures' : 'Movies', [output]);
  }

  /** The other app may read its copy long after the sheet has closed, so it stays until the next share or launch. */
  async share(outputs: readonly OutputFile[]): Promise<Receipt> {
    const fillOutbox = async () => {
      await remove(OUTBOX);
      await requireRoomFor(outputs);
      return Promise.all(outputs.map(putInOutbox));
    };
    await showShareSheet(await this.prompts.showWhile('Preparing…', this.oneAtATime(fillOutbox)));
    return null;
  }

  openSettings(): Promise<unknown> {
    return NativeSettings.openAndroid({ option: AndroidSettings.ApplicationDetails });
  }

  private saveTo(collection: string, outputs: readonly OutputFile[]): Promise<void> {
    const folder = { path: `${collection}/${FOLDER}`, directory: Directory.ExternalStorage };
    const saving = this.oneAtATime(async () => {
      await requireRoomFor(outputs);
      for (const output of outputs) await copyUnderFreeName(output, folder);
    });
    return this.prompts.showWhile('Saving…', saving);
  }
}

async function requireRoomFor(outputs: readonly OutputFile[]): Promise<void> {
  const files = await Promise.all(outputs.map((output) => describe(kept(output.uri))));
  await requireDiskSpace(files.reduce((sum, file) => sum + file.size, 0));
}

/** Android doesn't list the files of other apps or of an earlier install. It only refuses to write over them. */
async function copyUnderFreeName(output: OutputFile, folder: Place): Promise<void> {
  const taken = (await list(folder)).map(({ name }) => name);
  for (let refusals = 0; ; ) {
    const name = freeName(stemOf(safeFileName(output.name)), output.format, taken);
    const file = inside(folder, name);
    taken.push(name);
    if (await find(file)) continue;
    try {
      await copy(kept(output.uri), file);
    } catch (error) {
      const begun = await find(file);
      if (!begun && ++refusals < MOST_HIDDEN_NAMESAKES) continue;
      await remove(file);
      throw error;
    }
    // The plugin tells galleries and music apps of a file after a write, but not after a copy.
    return Filesystem.appendFile({ ...file, data: '' }).catch(console.warn);
  }
}
