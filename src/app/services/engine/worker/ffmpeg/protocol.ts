import { ByteSource } from '../../../files/byte-source';
import { Chunk } from '../../../files/worker/disk-file';

export type FfmpegInput = ByteSource | Uint8Array<ArrayBuffer>;

/** ffmpeg sees only these paths, so no file name can steer it. */
export const inputPath = (position: number): string => `/in${position}`;
export const OUTPUT_PATH = '/out';

/** What an instance needs beyond the stock wrapper's load message. */
export interface RunSetup {
  readonly core: WebAssembly.Module;
  readonly inputs: readonly FfmpegInput[];
  /** Output that is written in order arrives in chunks of exactly this size, but for the last. */
  readonly chunkBytes: number;
  /** The instance sleeps when it is twice this far ahead of its reader. */
  readonly windowBytes: number;
  /** A signal (see `signals.ts`) that stops the instance. */
  readonly leash: string;
}

/** Sent among the wrapper's log events, the only ones that it passes on while a command runs. */
export type RunEvent =
  | { readonly type: 'stdout' | 'stderr'; readonly message: string }
  | { readonly type: 'reading' }
  | {
      readonly type: 'output';
      readonly chunk: Chunk;
      /** A signal that the reader fires once it has dealt with this chunk. */
      readonly receipt: string | null;
    };
