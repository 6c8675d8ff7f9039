import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory } from '@capacitor/filesystem';
import { cached, describe, list, move, Place, remove } from '../native-files';
import { NativeFile, NativeReader, Reading } from '../native-reader';

/** The picker plugin leaves each pick in a cache folder named by a UUID, and iOS its own copy in an inbox. */
const HANDED_OVER = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$|-Inbox$/i;
const TEMPORARY_FOLDERS: Place[] = [cached(''), { path: '', directory: Directory.Temporary }];

const addressOf = ({ uri, size }: NativeFile) => ({ url: Capacitor.convertFileSrc(uri), size });

/** iOS serves bounded ranges of any file, so the engine reads by address. Its copies are clones, which take no room. */
@Injectable()
export class IosReader implements NativeReader {
  read(file: NativeFile): Promise<Reading> {
    return Promise.resolve({ bytes: addressOf(file), release: () => Promise.resolve() });
  }

  /** What iOS hands over is already a copy, which is ours to remove. */
  readHanded(file: NativeFile): Promise<Reading> {
    return Promise.resolve({ bytes: addressOf(file), release: () => remove({ path: file.uri }) });
  }

  /** The copy arrives in Documents, which is backed up, so it is moved out at once. */
  async receive(url: string): Promise<NativeFile | null> {
    if (!/^file:.*Inbox\//.test(url)) return null;
    const { name } = await describe({ path: url });
    const place = cached(`${crypto.randomUUID()}/${name}`);
    await move({ path: url }, place);
    return describe(place);
  }

  async sweep(): Promise<void> {
    for (const folder of TEMPORARY_FOLDERS) {
      const leftovers = (await list(folder)).filter(({ name }) => HANDED_OVER.test(name));
      await Promise.all(leftovers.map(({ name }) => remove({ ...folder, path: name })));
    }
  }
}
