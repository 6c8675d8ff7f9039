import { ByteSource, readBytes } from '../../../files/byte-source';
import { concatBytes } from './concat-bytes';

const BLOCK_BYTES = 2 * 2 ** 20;
const BLOCKS_AHEAD = 4;
/** Enough for picture and sound to be read at two distant places. */
const BLOCKS_KEPT = 2 * BLOCKS_AHEAD + 4;

/** Reads a file in blocks, and keeps several reads in flight while the reader moves forward: one at a time is slow. */
export class ReadAhead {
  private readonly blocks = new Map<number, Promise<Uint8Array<ArrayBuffer>>>();

  constructor(private readonly source: ByteSource) {}

  async read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const first = Math.floor(start / BLOCK_BYTES);
    const last = Math.floor((end - 1) / BLOCK_BYTES);
    if (last - first > BLOCKS_AHEAD) return readBytes(this.source, start, end);

    const parts = [];
    const movingForward = this.blocks.has(first - 1);
    for (let index = first; index <= last; index++) parts.push(this.block(index));
    for (let index = last + 1; movingForward && index <= last + BLOCKS_AHEAD; index++) {
      if (index * BLOCK_BYTES < this.source.size) void this.block(index);
    }

    const pieces = (await Promise.all(parts)).map((block, offset) => {
      const blockStart = (first + offset) * BLOCK_BYTES;
      return block.subarray(Math.max(0, start - blockStart), end - blockStart);
    });
    return concatBytes(pieces);
  }

  private block(index: number): Promise<Uint8Array<ArrayBuffer>> {
    let block = this.blocks.get(index);
    if (!block) {
      block = readBytes(this.source, index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES);
      block.catch(() => undefined); // Whoever needs this block gets its error.
    }
    this.blocks.delete(index);
    this.blocks.set(index, block);
    const [oldest] = this.blocks.keys();
    if (oldest !== undefined && this.blocks.size > BLOCKS_KEPT) this.blocks.delete(oldest);
    return block;
  }
}
