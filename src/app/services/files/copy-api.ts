import { ByteSource, UrlSource } from './byte-source';

export interface CopyApi {
  /** Copies a file to a path in OPFS. `beforeBlock` is awaited before each block, so it can hold the copy back. */
  copy(source: ByteSource, path: string, beforeBlock: (copiedBytes: number) => Promise<void>): Promise<void>;
  /** As `copy`, in one request, for a server that can't be asked for ranges. */
  stream(source: UrlSource, path: string, onProgress: (copiedBytes: number) => void): Promise<void>;
}
