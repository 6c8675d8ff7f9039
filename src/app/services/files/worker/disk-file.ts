import { fileHandleAt } from '../opfs';

/** A run of bytes at a position in a file. */
export interface Chunk {
  readonly position: number;
  readonly data: Uint8Array<ArrayBuffer>;
}

export type ChunkWriter = (chunk: Chunk) => void;

/** Makes a new file from the chunks that `fill` writes, in any order. */
export async function writeFile(path: string, fill: (write: ChunkWriter) => Promise<void>): Promise<File> {
  const handle = await fileHandleAt(path, { create: true });
  const access = await handle.createSyncAccessHandle();
  try {
    access.truncate(0);
    await fill(({ data, position }) => {
      // A full disk can show as a short write, with no error.
      if (access.write(data, { at: position }) !== data.length) throw new DOMException('', 'QuotaExceededError');
    });
  } finally {
    access.close();
  }
  return handle.getFile();
}

/** Waits until a file is on the disk itself, as one that is to be kept must be before a record names it. */
export async function settleFile(path: string): Promise<void> {
  const access = await (await fileHandleAt(path)).createSyncAccessHandle();
  try {
    access.flush();
  } finally {
    access.close();
  }
}
