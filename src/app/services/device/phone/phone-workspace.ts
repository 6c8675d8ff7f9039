import { inject, Injectable } from '@angular/core';
import { ByteSource } from '../../files/byte-source';
import { fileAt } from '../../files/opfs';
import { Workspace } from '../../files/workspace';
import { Preparation } from '../picker';
import { appendBlob } from './append-blob';
import { freeDiskBytes } from './free-space';
import { LAUNCH_SWEEP } from './launch-sweep';
import { copy, describe, kept, list, move, remove, writeWhole } from './native-files';
import { NativeFile, NativeReader, Reading } from './native-reader';

/** Keeps sources and outputs as files of the phone, since the system may evict the web view's own storage. */
@Injectable()
export class PhoneWorkspace extends Workspace {
  private readonly reader = inject(NativeReader);
  private readonly swept = inject(LAUNCH_SWEEP);
  /** The workspace's files that were opened in this run. */
  private readonly readings = new Map<string, Promise<Reading>>();
  /** The URI behind each source that came from the phone's storage, from which the system can copy it. */
  private readonly origins = new WeakMap<ByteSource, string>();
  /** Handed files that have no workspace copy yet. */
  private readonly handed = new WeakMap<ByteSource, Reading>();

  override readonly copiesOnCommit = true;

  override async open(uri: string): Promise<ByteSource> {
    await this.swept;
    const file = await describe(kept(uri));
    const reading = this.readings.get(uri) ?? this.reader.read(file);
    this.readings.set(uri, reading);
    reading.catch(() => this.readings.delete(uri));
    const { bytes } = await reading;
    this.origins.set(bytes, file.uri);
    return bytes;
  }

  /** Opens a file that a picker or another app has handed over. */
  async openHanded(file: NativeFile, preparation: Preparation): Promise<ByteSource> {
    await this.swept;
    const reading = await this.reader.readHanded(file, preparation);
    this.origins.set(reading.bytes, file.uri);
    this.handed.set(reading.bytes, reading);
    return reading.bytes;
  }

  async releaseHanded(bytes: ByteSource): Promise<void> {
    await this.handed.get(bytes)?.release();
  }

  /** The system's own copy is not held back for a job, which can then be retried even if the app is killed. */
  override async copyIn(
    source: ByteSource,
    uri: string,
    beforeBlock: (copiedBytes: number) => Promise<void>,
  ): Promise<void> {
    await this.swept;
    const origin = this.origins.get(source);
    // Only a dropped file has no origin.
    await writeWhole(kept(uri), (part) =>
      origin ? copy({ path: origin }, part) : appendBlob(source as Blob, part, beforeBlock),
    );
    const reading = this.handed.get(source);
    if (reading) this.readings.set(uri, Promise.resolve(reading));
    this.handed.delete(source);
  }

  override async commit(scratchPath: string, uri: string, signal?: AbortSignal): Promise<void> {
    await this.swept;
    const file = await fileAt(scratchPath);
    await writeWhole(kept(uri), (part) => appendBlob(file, part, () => signal?.throwIfAborted()));
  }

  override async move(from: string, to: string): Promise<void> {
    await Promise.all([this.close(from), move(kept(from), kept(to))]);
  }

  override async list(folder: string): Promise<string[]> {
    return (await list(kept(folder))).map(({ name }) => name);
  }

  override async remove(uri: string): Promise<void> {
    await Promise.all([this.close(uri), remove(kept(uri))]);
  }

  /** Jobs write to the web view's storage first, so its quota counts too. */
  protected override async freeBytes(): Promise<number> {
    return Math.min(...(await Promise.all([freeDiskBytes(), super.freeBytes()])));
  }

  private async close(uri: string): Promise<void> {
    const reading = await this.readings.get(uri)?.catch(() => undefined);
    this.readings.delete(uri);
    await reading?.release();
  }
}
