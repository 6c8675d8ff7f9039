import { Injectable } from '@angular/core';
import { proxy } from 'comlink';
import { WorkerLink } from '../engine/worker-link';
import { ByteSource } from './byte-source';
import { CopyApi } from './copy-api';
import { fileAt, fileHandleAt, folderAt, removeAt, splitPath } from './opfs';

/** In every browser that we support, but not yet in TypeScript's library. */
interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const CHROMIUM_REPORTED_ROOM = 10 * 2 ** 30;

/** Where the app keeps files: the copies of sources, and the outputs. A `uri` is a relative path in it. */
@Injectable({ providedIn: 'root' })
export class Workspace {
  /** Whether an output takes its room twice while it is committed. */
  readonly copiesOnCommit: boolean = false;

  open(uri: string): Promise<ByteSource> {
    return fileAt(uri);
  }

  /** `beforeBlock` is awaited between blocks, so it can hold the copy back, or stop it by throwing. */
  async copyIn(source: ByteSource, uri: string, beforeBlock: (copiedBytes: number) => Promise<void>): Promise<void> {
    const worker = new WorkerLink<CopyApi>('copy');
    try {
      await worker.call((api) => api.copy(source, uri, proxy(beforeBlock)));
    } finally {
      worker.end();
    }
  }

  /** Takes over a finished file from scratch space. It appears at `uri` whole, or not at all. */
  commit(scratchPath: string, uri: string, signal?: AbortSignal): Promise<void>;
  async commit(scratchPath: string, uri: string): Promise<void> {
    const [folder, name] = splitPath(uri);
    await ((await fileHandleAt(scratchPath)) as MovableHandle).move(await folderAt(folder), name);
  }

  remove(uri: string): Promise<void> {
    return removeAt(uri);
  }

  async freeBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    // Chromium hides the true quota, and reports this much room whenever it has more.
    return quota - usage >= CHROMIUM_REPORTED_ROOM ? Infinity : quota - usage;
  }
}
