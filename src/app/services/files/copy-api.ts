import { ByteSource } from './byte-source';

export interface CopyApi {
  /** Copies a file to a path in OPFS. `beforeBlock` is awaited before each block, so it can hold the copy back. */
  copy(source: ByteSource, path: string, beforeBlock: (copiedBytes: number) => Promise<void>): Promise<void>;
}
