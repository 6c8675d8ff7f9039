import { Chunk } from '../../../files/worker/disk-file';
import { RunSetup } from './protocol';
import { createSignal, hasFired, sleep } from './signals';

const LONGEST_NAP_MS = 40;

/** Gathers what ffmpeg writes into chunks and sends them on, holding ffmpeg back when the reader falls behind. */
export class OutputSender {
  private buffer: Uint8Array<ArrayBuffer> | null = null;
  private start = 0;
  private filled = 0;
  private bytesSinceReceipt = 0;
  private awaitedReceipt: string | null = null;

  constructor(
    private readonly setup: Pick<RunSetup, 'chunkBytes' | 'windowBytes'>,
    private readonly send: (chunk: Chunk, receipt: string | null) => void,
    private readonly stopIfAsked: () => void,
  ) {}

  write(position: number, bytes: Uint8Array): void {
    if (position !== this.start + this.filled) this.flush();
    for (let done = 0; done < bytes.length;) {
      if (!this.buffer) this.start = position + done;
      this.buffer ??= new Uint8Array(this.setup.chunkBytes);
      const part = bytes.subarray(done, done + this.buffer.length - this.filled);
      this.buffer.set(part, this.filled);
      this.filled += part.length;
      done += part.length;
      if (this.filled === this.buffer.length) this.flush();
    }
  }

  flush(): void {
    if (!this.buffer) return;
    const data = this.filled === this.buffer.length ? this.buffer : this.buffer.slice(0, this.filled);
    this.buffer = null;
    this.filled = 0;
    this.bytesSinceReceipt += data.length;
    const receipt = this.bytesSinceReceipt >= this.setup.windowBytes ? createSignal() : null;
    this.send({ position: this.start, data }, receipt);
    if (!receipt) return;
    for (let nap = 2; this.awaitedReceipt && !hasFired(this.awaitedReceipt); nap = Math.min(2 * nap, LONGEST_NAP_MS)) {
      this.stopIfAsked();
      sleep(nap);
    }
    this.awaitedReceipt = receipt;
    this.bytesSinceReceipt = 0;
  }
}
