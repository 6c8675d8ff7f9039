import { ByteSource } from '../../../files/byte-source';
import { Chunk } from '../../../files/worker/disk-file';

export type FfmpegInput = ByteSource | Uint8Array<ArrayBuffer>;

/** The file system type that our worker adds to the core. Mounted with a `RunSetup`, it holds a run's files. */
export const RUN_FILE_SYSTEM = 'RUNFS';
export const RUN_FOLDER = '/run';

/** ffmpeg sees only these paths, so no file name can steer it. */
export const inputPath = (position: number): string => `${RUN_FOLDER}/in${position}`;
export const OUTPUT_PATH = `${RUN_FOLDER}/out`;

export interface RunSetup {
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
