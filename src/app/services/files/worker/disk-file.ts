import { fileAt, fileHandleAt } from '../opfs';

/** A run of bytes at a position in a file. */
export interface Chunk {
  readonly position: number;
  readonly data: Uint8Array<ArrayBuffer>;
}

export type ChunkWriter = (chunk: Chunk) => void;

export interface DiskFile {
  readonly write: ChunkWriter;
  flush(): void;
  close(): void;
}

/** A new, empty file. */
export async function openDiskFile(path: string): Promise<DiskFile> {
  const access = await (await fileHandleAt(path, { create: true })).createSyncAccessHandle();
  access.truncate(0);
  return {
    write({ data, position }) {
      // A full disk can show as a short write, with no error.
      if (access.write(data, { at: position }) !== data.length) throw new DOMException('', 'QuotaExceededError');
    },
    flush: () => access.flush(),
    close: () => access.close(),
  };
}

/** Makes a new file from the chunks that `fill` writes, in any order. */
export async function writeFile(path: string, fill: (write: ChunkWriter) => Promise<void>): Promise<File> {
  const file = await openDiskFile(path);
  try {
    await fill(file.write);
  } finally {
    file.close();
  }
  return fileAt(path);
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
