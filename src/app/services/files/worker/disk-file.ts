import { fileAt, fileHandleAt } from '../opfs';

/** A run of bytes at a position in a file. */
export interface Chunk {
  readonly position: number;
  readonly data: Uint8Array<ArrayBuffer>;
}

export type ChunkWriter = (chunk: Chunk) => void;

export interface DiskFile {
  readonly write: ChunkWriter;
  /** Fills the chunk's data. */
  read(chunk: Chunk): void;
  close(): void;
}

export interface DiskOptions {
  /** For a file that is to be kept. Flushing as it goes leaves little to wait for at the end. */
  readonly lasting?: boolean;
}

const FLUSH_BYTES = 2 ** 25;

/** A new, empty file. */
export async function openDiskFile(path: string, { lasting }: DiskOptions = {}): Promise<DiskFile> {
  const access = await (await fileHandleAt(path, { create: true })).createSyncAccessHandle();
  access.truncate(0);
  let unflushed = 0;
  return {
    write({ data, position }) {
      // A full disk can show as a short write, with no error.
      if (access.write(data, { at: position }) !== data.length) throw new DOMException('', 'QuotaExceededError');
      unflushed += data.length;
      if (lasting && unflushed >= FLUSH_BYTES) access.flush();
      unflushed %= FLUSH_BYTES;
    },
    read({ data, position }) {
      if (access.read(data, { at: position }) !== data.length) throw new Error('A temporary file was cut short.');
    },
    close: () => access.close(),
  };
}

/** Makes a new file from the chunks that `fill` writes, in any order. */
export async function writeFile(
  path: string,
  fill: (write: ChunkWriter) => Promise<void>,
  options?: DiskOptions,
): Promise<File> {
  const file = await openDiskFile(path, options);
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
