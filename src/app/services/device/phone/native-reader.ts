import { FileInfo } from '@capacitor/filesystem';
import { ByteSource } from '../../files/byte-source';
import { Preparation } from '../picker';

export type NativeFile = Pick<FileInfo, 'uri' | 'name' | 'size'>;

/** A file of the phone in a form that the engine can read, and the way to free whatever that took. */
export interface Reading {
  readonly bytes: ByteSource;
  release(): Promise<void>;
}

/** Android and iOS serve files to the web view by opposite rules. */
export abstract class NativeReader {
  /** Reads a file of the workspace. */
  abstract read(file: NativeFile): Promise<Reading>;
  /** Reads a file that a picker or another app has handed over. */
  abstract readHanded(file: NativeFile, preparation: Preparation): Promise<Reading>;
  /** The file behind the URL of "Open with", or null if the URL is not one that the system hands over. */
  abstract receive(url: string): Promise<NativeFile | null>;
  /** Removes what reading and handing over left behind in earlier runs. */
  abstract sweep(): Promise<void>;
}
