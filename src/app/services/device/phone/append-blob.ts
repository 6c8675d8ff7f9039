import { Filesystem } from '@capacitor/filesystem';
import { unreadable } from '../../files/byte-source';
import { Place } from './native-files';

/** The bridge holds several copies of each message, and a large one crashes Android. */
const BLOCK_BYTES = 2 * 2 ** 20;

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).slice((reader.result as string).indexOf(',') + 1));
    reader.onerror = () => reject(reader.error ?? unreadable());
    reader.readAsDataURL(blob);
  });
}

/** Sends a file of the web view to the phone's storage, a block at a time. `beforeBlock` can hold or stop it. */
export async function appendBlob(
  blob: Blob,
  place: Place,
  beforeBlock: (copiedBytes: number) => Promise<void> | void,
): Promise<void> {
  let appending: Promise<unknown> = Filesystem.writeFile({ ...place, data: '', recursive: true });
  for (let position = 0; position < blob.size; position += BLOCK_BYTES) {
    // Each block is read while the one before it is written.
    const [data] = await Promise.all([base64Of(blob.slice(position, position + BLOCK_BYTES)), appending]);
    await beforeBlock(position);
    appending = Filesystem.appendFile({ ...place, data });
  }
  await appending;
}
