import { ByteSource, readUrlSync } from '../../../files/byte-source';
import { Chunk } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';

const FIRST_READ_BYTES = 2 ** 18;
const LARGEST_READ_BYTES = 2 ** 23;
/** Picture and sound may lie far apart in a file, each read in order. */
const PLACES_KEPT = 3;

/** Serves ffmpeg's 32 KB reads from blocks that grow while it reads in order, since each trip to the file is slow. */
export class InputReader {
  private blocks: Chunk[] = [];

  constructor(
    private readonly source: ByteSource,
    private readonly onTrip: () => void,
  ) {}

  /** Up to `length` bytes, and none only at the end of the file. */
  read(position: number, length: number): Uint8Array {
    if (position >= this.source.size) return new Uint8Array();
    const block =
      this.blocks.find((b) => position >= b.position && position < b.position + b.data.length) ?? this.load(position);
    return block.data.subarray(position - block.position, position - block.position + length);
  }

  private load(position: number): Chunk {
    this.onTrip();
    const previous = this.blocks.find((b) => position > b.position && position < b.position + 2 * b.data.length);
    const end = position + (previous ? Math.min(2 * previous.data.length, LARGEST_READ_BYTES) : FIRST_READ_BYTES);
    const data =
      this.source instanceof Blob
        ? new Uint8Array(new FileReaderSync().readAsArrayBuffer(this.source.slice(position, end)))
        : readUrlSync(this.source, position, end);
    const block = { position, data };
    const kept = [block, ...this.blocks.filter((b) => b !== previous)].slice(0, PLACES_KEPT);
    for (const old of this.blocks) if (!kept.includes(old)) freeBytes(old.data);
    this.blocks = kept;
    return block;
  }
}
