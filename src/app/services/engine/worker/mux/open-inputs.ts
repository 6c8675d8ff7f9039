import { Input } from 'mediabunny';
import { ByteSource } from '../../../files/byte-source';
import { openInput } from '../io/packet-io';

/** Lets the tracks of one file share its reads, and closes it when the last of them is done. */
export class OpenInputs implements Disposable {
  private readonly open = new Map<ByteSource, { input: Input; users: number }>();

  take(bytes: ByteSource): Input {
    const entry = this.open.get(bytes) ?? { input: openInput(bytes, 'copying'), users: 0 };
    this.open.set(bytes, entry);
    entry.users++;
    return entry.input;
  }

  release(bytes: ByteSource): void {
    const entry = this.open.get(bytes);
    if (!entry || --entry.users > 0) return;
    entry.input.dispose();
    this.open.delete(bytes);
  }

  [Symbol.dispose](): void {
    for (const { input } of this.open.values()) input.dispose();
  }
}
