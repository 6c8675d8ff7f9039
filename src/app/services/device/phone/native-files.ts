import { Directory, FileInfo, Filesystem } from '@capacitor/filesystem';
import { FailureError } from '../../../shared/model/failure';
import { splitPath } from '../../files/opfs';

/** A file or folder of the phone. Without a directory, `path` is a `file://` or `content://` URI. */
export interface Place {
  readonly path: string;
  readonly directory?: Directory;
}

/** The app's own files, out of cloud backups. iOS moves this folder at each update, so only `path` may be stored. */
export const kept = (path: string): Place => ({ path, directory: Directory.LibraryNoCloud });
export const cached = (path: string): Place => ({ path, directory: Directory.Cache });
export const inside = (folder: Place, name: string): Place => ({ ...folder, path: `${folder.path}/${name}` });

const NOT_FOUND = 'OS-PLUG-FILE-0008';
const FOLDER_EXISTS = 'OS-PLUG-FILE-0010';
const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Throws a plugin's refusal as a failure that the app can explain. */
export function refused(error: unknown): never {
  if (error instanceof FailureError) throw error;
  const detail = error instanceof Error ? error.message : String(error);
  if (/ENOSPC|No space left|enough space/i.test(detail)) throw new FailureError({ code: 'no-space' });
  throw new FailureError(codeOf(error) === NOT_FOUND ? { code: 'source-gone' } : { code: 'device', detail });
}

export const describe = (place: Place): Promise<FileInfo> => Filesystem.stat(place).catch(refused);

/** The two systems report a missing file in different ways, so any refusal counts as one. */
export const find = (place: Place): Promise<FileInfo | null> => Filesystem.stat(place).catch(() => null);

export async function list(folder: Place): Promise<FileInfo[]> {
  return (await find(folder)) ? (await Filesystem.readdir(folder).catch(refused)).files : [];
}

/** Removes a file or a whole folder. One that isn't there counts as removed. */
export async function remove(place: Place): Promise<void> {
  const found = await find(place);
  if (found?.type === 'directory') await Filesystem.rmdir({ ...place, recursive: true }).catch(refused);
  else if (found) await Filesystem.deleteFile(place).catch(refused);
}

const fromTo = (from: Place, to: Place) => ({
  from: from.path,
  directory: from.directory,
  to: to.path,
  toDirectory: to.directory,
});

async function makeFolderOf(file: Place): Promise<void> {
  await Filesystem.mkdir({ ...file, path: splitPath(file.path)[0], recursive: true }).catch(
    (error: unknown) => codeOf(error) === FOLDER_EXISTS || refused(error),
  );
}

/** The system does the copying, so no byte crosses the bridge. Replaces what is at `to`, and returns its URI. */
export async function copy(from: Place, to: Place): Promise<string> {
  await makeFolderOf(to);
  return (await Filesystem.copy(fromTo(from, to)).catch(refused)).uri;
}

export async function move(from: Place, to: Place): Promise<void> {
  await makeFolderOf(to);
  await Filesystem.rename(fromTo(from, to)).catch(refused);
}

/** Files in the making. Beside the finished ones, since the system may empty its cache folder at any time. */
export const UNFINISHED = kept('unfinished');

/** Has `write` make a file elsewhere, so that it appears at `place` whole or not at all. */
export async function writeWhole(place: Place, write: (part: Place) => Promise<unknown>): Promise<void> {
  const part = inside(UNFINISHED, crypto.randomUUID());
  try {
    await write(part).catch(refused);
    await move(part, place);
  } catch (error) {
    await remove(part);
    throw error;
  }
}
