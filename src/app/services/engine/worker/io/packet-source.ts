import { Source } from 'mediabunny';
import { ByteSource } from '../../../files/byte-source';
import { ReadAhead } from './read-ahead';

interface Window {
  readonly bytes: Uint8Array;
  readonly view: DataView;
  readonly offset: number;
}

/** A run of small reads, as of a transport stream's packets, is served from one copy of this size. */
const RUN_BYTES = 2 ** 16;
const RUN_AFTER_READS = 8;

/**
 * Gives Mediabunny just the bytes that it asks for. Its `CustomSource` also fetches and keeps whatever lies between
 * them, which doubles the time of an audio copy. These are the hooks of its own sources, so its version is pinned.
 */
export class PacketSource extends Source {
  private readonly reader: ReadAhead;
  private last: Window | null = null;
  private lastEnd = 0;
  private adjoiningReads = 0;

  constructor(
    private readonly file: ByteSource,
    blockBytes: number,
  ) {
    super();
    this.reader = new ReadAhead(file, blockBytes);
  }

  _getFileSize(): number {
    return this.file.size;
  }

  _read(start: number, end: number): Window | Promise<Window> {
    this.adjoiningReads = Math.abs(start - this.lastEnd) < 256 ? this.adjoiningReads + 1 : 0;
    this.lastEnd = end;
    if (this.last && start >= this.last.offset && end <= this.last.offset + this.last.bytes.length) return this.last;
    const inRun = this.adjoiningReads >= RUN_AFTER_READS && end - start < RUN_BYTES / 16;
    const read = this.reader.read(start, inRun ? Math.min(start + RUN_BYTES, this.file.size) : end);
    const keep = (bytes: Uint8Array) =>
      (this.last = { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length), offset: start });
    return read instanceof Uint8Array ? keep(read) : read.then(keep);
  }

  _dispose(): void {
    this.reader.close();
  }
}
