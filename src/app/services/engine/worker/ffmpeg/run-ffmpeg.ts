import { FFFSMountOptions, FFFSType, FFmpeg, LogEvent, ProgressEvent } from '@ffmpeg/ffmpeg';
import { FailureError } from '../../../../shared/model/failure';
import { Chunk, writeFile } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';
import { keepInstance, takeInstance } from './instances';
import { FfmpegInput, OUTPUT_PATH, RUN_FILE_SYSTEM, RUN_FOLDER, RunEvent, RunSetup } from './protocol';
import { createSignal, fireSignal } from './signals';

export interface FfmpegRun {
  readonly tool?: 'ffmpeg' | 'ffprobe';
  /** All but the output's path. Inputs are named by `inputPath`. */
  readonly args: readonly string[];
  readonly inputs: readonly FfmpegInput[];
  readonly chunkBytes?: number;
  readonly windowBytes?: number;
  /** Whether the same arguments will be run again, so that the instance is worth keeping. */
  readonly repeated?: boolean;
  readonly signal?: AbortSignal;
  /** How much output time has been written. Also called, with the same time, while it is only reading. */
  readonly onTime?: (us: number) => void;
  readonly onLog?: (line: string) => void;
}

/** Errors only; a progress report five times a second; no giving up on a file for its share of bad packets. */
const COMMON_ARGS = '-v error -nostats -progress /dev/null -stats_period 0.2 -max_error_rate 1'.split(' ');

/**
 * Runs one command, and yields its output as it is written. The instance waits for a slow reader, and ends when the
 * reader leaves, which is the only way to get its memory back.
 */
export async function* ffmpegChunks(run: FfmpegRun): AsyncGenerator<Chunk> {
  const command = run.args.join(' ');
  const instance = await takeInstance(command);
  const { inputs, chunkBytes = 2 ** 20, windowBytes = 2 ** 23 } = run;
  const setup: RunSetup = { inputs, chunkBytes, windowBytes, leash: createSignal() };
  const stop = () => {
    fireSignal(setup.leash);
    instance.ffmpeg.terminate();
  };
  run.signal?.addEventListener('abort', stop);
  let keep = false;
  try {
    run.signal?.throwIfAborted();
    const output = start(instance.ffmpeg, run, setup).getReader();
    for (let next = await output.read(); !next.done; next = await output.read()) {
      run.signal?.throwIfAborted();
      yield next.value.chunk;
      if (next.value.receipt) fireSignal(next.value.receipt);
    }
    keep = run.repeated === true;
  } finally {
    run.signal?.removeEventListener('abort', stop);
    if (keep) keepInstance(command, instance);
    else stop();
  }
}

function start(ffmpeg: FFmpeg, run: FfmpegRun, setup: RunSetup): ReadableStream<RunEvent & { type: 'output' }> {
  let timeUs = 0;
  let lastError = '';
  const onProgress = ({ time }: ProgressEvent) => {
    // Before its first packet, ffmpeg reports a time of centuries.
    if (Math.abs(Number(time)) < 2 ** 40) timeUs = Math.max(timeUs, Number(time));
    run.onTime?.(timeUs);
  };

  const execute = async () => {
    await ffmpeg.mount(RUN_FILE_SYSTEM as FFFSType, setup as FFFSMountOptions, RUN_FOLDER);
    // This build's ffprobe gives no exit code; its callers judge what it printed.
    if (run.tool === 'ffprobe') await ffmpeg.ffprobe([...run.args, '-o', OUTPUT_PATH]);
    else if ((await ffmpeg.exec([...COMMON_ARGS, ...run.args, OUTPUT_PATH])) !== 0) {
      throw new FailureError({ code: 'engine', detail: lastError || 'ffmpeg failed' });
    }
    await ffmpeg.unmount(RUN_FOLDER);
  };

  return new ReadableStream({
    start(output) {
      const onLog = (log: LogEvent) => {
        const event = log as RunEvent;
        if (event.type === 'output') output.enqueue(event);
        else if (event.type === 'reading') run.onTime?.(timeUs);
        else if (!event.message.startsWith('Aborted(')) {
          lastError = event.message.replace(/^\[.*?\] |^\/run\/\w+: /, '');
          run.onLog?.(event.message);
        }
      };
      ffmpeg.on('progress', onProgress);
      ffmpeg.on('log', onLog);
      execute()
        .finally(() => {
          ffmpeg.off('progress', onProgress);
          ffmpeg.off('log', onLog);
        })
        .then(
          () => output.close(),
          (error: unknown) => output.error(error),
        );
    },
  });
}

export const ffmpegToFile = (run: FfmpegRun, path: string): Promise<File> =>
  writeFile(
    path,
    async (write) => {
      for await (const chunk of ffmpegChunks(run)) {
        write(chunk);
        freeBytes(chunk.data);
      }
    },
    { lasting: true },
  );

/** For small outputs only. */
export async function ffmpegToBytes(run: FfmpegRun): Promise<Uint8Array<ArrayBuffer>> {
  const chunks = [];
  for await (const chunk of ffmpegChunks(run)) chunks.push(chunk);
  const bytes = new Uint8Array(chunks.reduce((size, c) => Math.max(size, c.position + c.data.length), 0));
  for (const { data, position } of chunks) bytes.set(data, position);
  return bytes;
}
