import { Target } from 'mediabunny';
import { Chunk } from '../../../files/worker/disk-file';

/** Writes a chunk at once, or takes it to another thread and later gives its memory back. */
type LendingWriter = (chunk: Chunk) => void | Promise<ArrayBuffer>;

const BUFFER_BYTES = 2 ** 21;
const MOST_LENT = 10;

/**
 * Takes Mediabunny's output to a file through buffers that are used again. Its `StreamTarget` copies each byte three
 * times into new memory, which takes longer than the disk does. These are the hooks of its own targets, so its version
 * is pinned.
 */
export class PacketTarget extends Target {
  private buffer = new Uint8Array(BUFFER_BYTES);
  private position = 0;
  private filled = 0;
  private readonly returned: ArrayBuffer[] = [];
  private readonly lent: Promise<unknown>[] = [];

  constructor(private readonly write: LendingWriter) {
    super();
  }

  _write(data: Uint8Array, position: number): void {
    if (position !== this.position + this.filled) this.moveTo(position);
    for (let done = 0; done < data.length;) {
      const part = data.subarray(done, done + BUFFER_BYTES - this.filled);
      this.buffer.set(part, this.filled);
      this.filled += part.length;
      done += part.length;
      if (this.filled === BUFFER_BYTES) this.moveTo(position + done);
    }
  }

  async _flush(): Promise<void> {
    while (this.lent.length > MOST_LENT) await this.lent.shift();
  }

  async _finalize(): Promise<void> {
    this.moveTo(0);
    await Promise.all(this.lent);
  }

  readonly _start = () => undefined;
  readonly _release = () => Promise.resolve();

  private moveTo(position: number): void {
    if (this.filled > 0) {
      const back = this.write({ data: this.buffer.subarray(0, this.filled), position: this.position });
      if (back instanceof Promise) {
        const lending = back.then((buffer) => this.returned.push(buffer));
        lending.catch(() => undefined); // It is awaited in its turn.
        this.lent.push(lending);
        this.buffer = new Uint8Array(this.returned.pop() ?? new ArrayBuffer(BUFFER_BYTES));
      }
    }
    [this.position, this.filled] = [position, 0];
  }
}
