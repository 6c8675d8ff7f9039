import { Share } from '@capacitor/share';
import { safeFileName } from '../../../shared/formats/file-names';
import { OutputFile } from '../../../shared/model/records';
import { cached, copy, inside, kept, refused } from './native-files';

/** The only folder that Android's file provider gives other apps. */
export const OUTBOX = cached('outbox');

/** Outputs are kept by id, and other apps need a file with the right name. Returns the copy's URI. */
export const putInOutbox = (output: OutputFile): Promise<string> =>
  copy(kept(output.uri), inside(OUTBOX, `${output.id}/${safeFileName(output.name)}`));

/** Returns what the user chose on the sheet, or null if they closed it. */
export async function showShareSheet(files: string[]): Promise<string | null> {
  try {
    return (await Share.share({ files })).activityType ?? '';
  } catch (error) {
    return (error as Error).message === 'Share canceled' ? null : refused(error);
  }
}
