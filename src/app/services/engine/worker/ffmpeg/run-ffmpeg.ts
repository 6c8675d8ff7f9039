import { FFmpeg } from '@ffmpeg/ffmpeg';
import { FailureError } from '../../../../shared/model/failure';
import { Chunk, writeFile } from '../../../files/worker/disk-file';
import { compiledCore } from './compiled-core';
import { FfmpegInput, OUTPUT_PATH, RunEvent, RunSetup } from './protocol';
import { createSignal, fireSignal } from './signals';

export interface FfmpegRun {
  readonly tool?: 'ffmpeg' | 'ffprobe';
  /** All but the output's path. Inputs are named by `inputPath`. */
  readonly args: readonly string[];
  readonly inputs: readonly FfmpegInput[];
  readonly chunkBytes?: number;
  readonly windowBytes?: number;
  readonly signal?: AbortSignal;
  /** How much output time has been written. Also called, with the same time, while it is only reading. */
  readonly onTime?: (us: number) => void;
  readonly onLog?: (line: string) => void;
}

/** Errors only; a progress report five times a second; no giving up on a file for its share of bad packets. */
const COMMON_ARGS = '-v error -nostats -progress /dev/null -stats_period 0.2 -max_error_rate 1'.split(' ');

/**
 * Runs one command in a new instance, and yields its output as it is written. The instance waits for a slow reader,
 * and ends when the reader leaves. None is reused: the core keeps state between commands, and never frees memory.
 */
export async function* ffmpegChunks(run: FfmpegRun): AsyncGenerator<Chunk> {
  const core = await compiledCore();
  run.signal?.throwIfAborted();
  const { inputs, chunkBytes = 2 ** 20, windowBytes = 2 ** 23 } = run;
  const setup: RunSetup = { core, inputs, chunkBytes, windowBytes, leash: createSignal() };
  const ffmpeg = new FFmpeg();
  const stop = () => {
    fireSignal(setup.leash);
    ffmpeg.terminate();
  };
  run.signal?.addEventListener('abort', stop);
  try {
    const output = start(ffmpeg, run, setup).getReader();
    for (let next = await output.read(); !next.done; next = await output.read()) {
      run.signal?.throwIfAborted();
      yield next.value.chunk;
      if (next.value.receipt) fireSignal(next.value.receipt);
    }
  } finally {
    run.signal?.removeEventListener('abort', stop);
    stop();
  }
}

function start(ffmpeg: FFmpeg, run: FfmpegRun, setup: RunSetup): ReadableStream<RunEvent & { type: 'output' }> {
  let timeUs = 0;
  let lastError = '';
  ffmpeg.on('progress', ({ time }) => {
    // Before its first packet, ffmpeg reports a time of centuries.
    if (Math.abs(Number(time)) < 2 ** 40) timeUs = Math.max(timeUs, Number(time));
    run.onTime?.(timeUs);
  });

  const execute = async () => {
    const url = new URL('ffmpeg.worker.js', location.href).href;
    await ffmpeg.load({ classWorkerURL: url, coreURL: url, ...setup });
    // This build's ffprobe gives no exit code; its callers judge what it printed.
    if (run.tool === 'ffprobe') await ffmpeg.ffprobe([...run.args, '-o', OUTPUT_PATH]);
    else if ((await ffmpeg.exec([...COMMON_ARGS, ...run.args, OUTPUT_PATH])) !== 0) {
      throw new FailureError({ code: 'engine', detail: lastError || 'ffmpeg failed' });
    }
  };

  return new ReadableStream({
    start(output) {
      ffmpeg.on('log', (log) => {
        const event = log as RunEvent;
        if (event.type === 'output') output.enqueue(event);
        else if (event.type === 'reading') run.onTime?.(timeUs);
        else if (!event.message.startsWith('Aborted(')) {
          lastError = event.message.replace(/^\[.*?\] |^\/\w+: /, '');
          run.onLog?.(event.message);
        }
      });
      execute().then(
        () => output.close(),
        (error: unknown) => output.error(error),
      );
    },
  });
}

export const ffmpegToFile = (run: FfmpegRun, path: string): Promise<File> =>
  writeFile(path, async (write) => {
    for await (const chunk of ffmpegChunks(run)) write(chunk);
  });

/** For small outputs only. */
export async function ffmpegToBytes(run: FfmpegRun): Promise<Uint8Array<ArrayBuffer>> {
  const chunks = [];
  for await (const chunk of ffmpegChunks(run)) chunks.push(chunk);
  const bytes = new Uint8Array(chunks.reduce((size, c) => Math.max(size, c.position + c.data.length), 0));
  for (const { data, position } of chunks) bytes.set(data, position);
  return bytes;
}
