import { ByteSource, readBytes, readBytesInto } from '../../../files/byte-source';
import { freeBytes } from '../../../files/worker/free-bytes';

const BLOCKS_AHEAD = 3;
/** Enough for picture and sound to be read at two distant places. */
const BLOCKS_KEPT = 2 * (BLOCKS_AHEAD + 1) + 1;

interface Block {
  bytes: Uint8Array<ArrayBuffer> | null;
  readonly loaded: Promise<unknown>;
}

/**
 * Reads a file in blocks, and keeps several reads in flight while the reader moves forward, since one at a time is
 * slow. The blocks' memory is used again and again, so the reader gets copies.
 */
export class ReadAhead {
  /** From least to most recently used. */
  private readonly blocks = new Map<number, Block>();
  private current = -1;

  constructor(
    private readonly source: ByteSource,
    private readonly blockBytes: number,
  ) {}

  read(start: number, end: number): Uint8Array | Promise<Uint8Array> {
    const first = Math.floor(start / this.blockBytes);
    const last = Math.floor((end - 1) / this.blockBytes);
    // A lone look at a header isn't worth a whole block.
    const near = this.blocks.has(first) || this.blocks.has(first - 1) || first === this.current;
    if (!near || last - first > 1) {
      this.current = first;
      return readBytes(this.source, start, end);
    }
    if (last !== this.current || !this.blocks.has(first) || !this.blocks.has(last)) this.moveTo(first, last);

    const [head, tail] = [this.blocks.get(first), this.blocks.get(last)];
    if (!head?.bytes || !tail?.bytes)
      return Promise.all([head?.loaded, tail?.loaded]).then(() => this.read(start, end));
    const offset = start - first * this.blockBytes;
    if (first === last) return head.bytes.slice(offset, offset + end - start);
    const bytes = new Uint8Array(end - start);
    bytes.set(head.bytes.subarray(offset));
    bytes.set(tail.bytes.subarray(0, end - last * this.blockBytes), this.blockBytes - offset);
    return bytes;
  }

  close(): void {
    for (const { bytes } of this.blocks.values()) if (bytes) freeBytes(bytes);
    this.blocks.clear();
  }

  private moveTo(first: number, last: number): void {
    const ahead = this.blocks.has(last - 1) ? BLOCKS_AHEAD : 0;
    for (let index = first; index <= last + ahead && index * this.blockBytes < this.source.size; index++) {
      const block = this.blocks.get(index) ?? this.load(index);
      this.blocks.delete(index);
      this.blocks.set(index, block);
    }
    this.current = last;
  }

  private load(index: number): Block {
    const reading = readBytesInto(
      this.source,
      index * this.blockBytes,
      this.takeOldest() ?? new ArrayBuffer(this.blockBytes),
    );
    const block: Block = { bytes: null, loaded: reading.then((bytes) => (block.bytes = bytes)) };
    block.loaded.catch(() => undefined); // Whoever needs this block gets its error.
    return block;
  }

  private takeOldest(): ArrayBuffer | null {
    const [oldest] = this.blocks;
    if (!oldest || this.blocks.size < BLOCKS_KEPT) return null;
    const [index, { bytes }] = oldest;
    this.blocks.delete(index);
    return bytes?.buffer.byteLength === this.blockBytes ? bytes.buffer : null;
  }
}
