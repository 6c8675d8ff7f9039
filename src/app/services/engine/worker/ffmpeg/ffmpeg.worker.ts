/**
 * The worker of one ffmpeg.wasm instance. It runs the stock wrapper's worker, and is also the module from which that
 * worker loads its core, so that we can give the core files that stream instead of sitting in memory.
 */
import createCore, { Core, FileNode } from '@ffmpeg/core';
import '@ffmpeg/ffmpeg/worker';
import { freeBytes } from '../../../files/worker/free-bytes';
import { InputReader } from './input-reader';
import { OutputSender } from './output-sender';
import { FfmpegInput, inputPath, OUTPUT_PATH, RUN_FILE_SYSTEM, RUN_FOLDER, RunEvent, RunSetup } from './protocol';
import { hasFired } from './signals';

const LEASH_CHECK_MS = 200;
const REGULAR_FILE = 0o100666;

/** The stock worker ignores the compiled core that we add to its load message. */
const compiledCore = new Promise<WebAssembly.Module>((resolve) =>
  addEventListener(
    'message',
    (event: MessageEvent<{ data: { core: WebAssembly.Module } }>) => resolve(event.data.data.core),
    { once: true },
  ),
);

const emit = (data: RunEvent, transfer: Transferable[] = []) => postMessage({ type: 'LOG', data }, transfer);

let run: { setup: RunSetup; checkedAt: number; output: OutputSender } | undefined;

/** `terminate()` lets a busy worker run on for two seconds, so it also has to notice for itself. */
function stopIfAsked(): void {
  if (!run || performance.now() - run.checkedAt < LEASH_CHECK_MS) return;
  if (hasFired(run.setup.leash)) throw new Error('Stopped');
  run.checkedAt = performance.now();
}

export default async function createStreamingCore(): Promise<Core> {
  const compiled = await compiledCore;
  const core = await new Promise<Core>((resolve, reject) => {
    createCore({
      instantiateWasm: (imports, done) => WebAssembly.instantiate(compiled, imports).then(done, reject),
    }).then(resolve, reject);
  });
  core.FS.mkdir(RUN_FOLDER);
  core.FS.filesystems[RUN_FILE_SYSTEM] = { mount: (mount) => mountRun(core, mount.opts as RunSetup) };

  const receiveProgress = core.receiveProgress.bind(core);
  core.receiveProgress = (progress, time) => {
    stopIfAsked();
    receiveProgress(progress, time);
  };
  for (const command of ['exec', 'ffprobe'] as const) {
    const execute = core[command].bind(core);
    core[command] = (...args) => {
      const exitCode = execute(...args);
      run?.output.flush();
      for (const input of run?.setup.inputs ?? []) if (input instanceof Uint8Array) freeBytes(input);
      return exitCode;
    };
  }
  return core;
}

function mountRun(core: Core, setup: RunSetup): FileNode {
  const { MEMFS } = core.FS.filesystems;
  const folder = MEMFS.mount({ opts: {} });
  const createFile = (path: string) => {
    const node = MEMFS.createNode(folder, path.slice(RUN_FOLDER.length + 1), REGULAR_FILE, 0);
    node.stream_ops = { ...node.stream_ops };
    return node;
  };
  const output = new OutputSender(
    setup,
    (chunk, receipt) => emit({ type: 'output', chunk, receipt }, [chunk.data.buffer]),
    stopIfAsked,
  );
  run = { setup, checkedAt: performance.now(), output };
  setup.inputs.forEach((input, position) => attachInput(createFile(inputPath(position)), input));
  attachOutput(createFile(OUTPUT_PATH), output);
  return folder;
}

function attachInput(node: FileNode, input: FfmpegInput): void {
  const inMemory = input instanceof Uint8Array;
  const reader = inMemory
    ? { read: (position: number, length: number) => input.subarray(position, position + length) }
    : new InputReader(input, () => emit({ type: 'reading' }));
  node.usedBytes = inMemory ? input.length : input.size;
  node.stream_ops.read = (_stream, heap, offset, length, position) => {
    stopIfAsked();
    const bytes = reader.read(position, length);
    heap.set(bytes, offset);
    return bytes.length;
  };
}

function attachOutput(node: FileNode, output: OutputSender): void {
  node.stream_ops.write = (_stream, heap, offset, length, position) => {
    output.write(position, new Uint8Array(heap.buffer, offset, length));
    node.usedBytes = Math.max(node.usedBytes, position + length);
    return length;
  };
}
