import { Injectable } from '@angular/core';
import { proxy } from 'comlink';
import { FailureError } from '../../shared/model/failure';
import { WorkerLink } from '../engine/worker-link';
import { ByteSource } from './byte-source';
import { CopyApi } from './copy-api';
import { fileAt, moveFile, namesIn, removeAt } from './opfs';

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
  commit(scratchPath: string, uri: string): Promise<void> {
    return moveFile(scratchPath, uri);
  }

  /** Takes no room, so it also works on a full disk. */
  move(from: string, to: string): Promise<void> {
    return moveFile(from, to);
  }

  list(folder: string): Promise<string[]> {
    return namesIn(folder);
  }

  remove(uri: string): Promise<void> {
    return removeAt(uri);
  }

  async requireSpace(neededBytes: number): Promise<void> {
    if (neededBytes > (await this.freeBytes())) throw new FailureError({ code: 'no-space', neededBytes });
  }

  protected async freeBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    // Chromium hides the true quota, and reports this much room whenever it has more.
    return quota - usage >= CHROMIUM_REPORTED_ROOM ? Infinity : quota - usage;
  }
}
