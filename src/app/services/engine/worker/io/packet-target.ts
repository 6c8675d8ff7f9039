import { Target } from 'mediabunny';
import { ChunkWriter } from '../../../files/worker/disk-file';

const BUFFER_BYTES = 2 ** 20;

/**
 * Takes Mediabunny's output through one buffer to a file. Its `StreamTarget` copies each byte three times into new
 * memory, which takes longer than the disk does. These are the hooks of its own targets, so its version is pinned.
 */
export class PacketTarget extends Target {
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private position = 0;
  private filled = 0;

  constructor(private readonly write: ChunkWriter) {
    super();
  }

  _write(data: Uint8Array<ArrayBuffer>, position: number): void {
    if (position !== this.position + this.filled || this.filled + data.length > BUFFER_BYTES) {
      this.empty();
      this.position = position;
    }
    if (data.length > BUFFER_BYTES) return this.write({ data, position });
    this.buffer.set(data, this.filled);
    this.filled += data.length;
  }

  _finalize(): Promise<void> {
    this.empty();
    return Promise.resolve();
  }

  readonly _start = () => undefined;
  readonly _flush = () => Promise.resolve();
  readonly _release = () => Promise.resolve();

  private empty(): void {
    if (this.filled > 0) this.write({ data: this.buffer.subarray(0, this.filled), position: this.position });
    this.filled = 0;
  }
}
