import { Injectable } from '@angular/core';
import { safeFileName } from '../../shared/formats/file-names';
import { OutputFile } from '../../shared/model/records';
import { fileAt } from '../files/opfs';

/** Where the files went, in the user's words. Null when there is nothing to tell. */
export type Receipt = string | null;

/** Chrome drops, without a word, all downloads past the tenth in a second. */
const DOWNLOAD_GAP_MS = 200;

/** The ways in which outputs leave the app. */
@Injectable({ providedIn: 'root' })
export class Delivery {
  async saveToFiles(outputs: readonly OutputFile[]): Promise<Receipt> {
    for (const [index, file] of (await Promise.all(outputs.map(namedFile))).entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
      const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    }
    return 'Saved to your downloads';
  }

  async share(outputs: readonly OutputFile[]): Promise<Receipt> {
    try {
      await navigator.share({ files: await Promise.all(outputs.map(namedFile)) });
      return null;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return null;
      // Browsers share only some types of file, and some have no share sheet at all.
      await this.saveToFiles(outputs);
      return "This browser can't share that, so it was saved to your downloads";
    }
  }
}

async function namedFile(output: OutputFile): Promise<File> {
  return new File([await fileAt(output.uri)], safeFileName(output.name), { type: output.mimeType });
}
