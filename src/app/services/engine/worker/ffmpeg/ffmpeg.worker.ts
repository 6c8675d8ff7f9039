/**
 * The worker of one ffmpeg.wasm instance. It runs the stock wrapper's worker, and is also the module from which that
 * worker loads its core, so that we can give the core files that stream instead of sitting in memory.
 */
import createCore, { Core, FileNode } from '@ffmpeg/core';
import '@ffmpeg/ffmpeg/worker';
import { InputReader } from './input-reader';
import { OutputSender } from './output-sender';
import { FfmpegInput, inputPath, OUTPUT_PATH, RunEvent, RunSetup } from './protocol';
import { hasFired } from './signals';

const LEASH_CHECK_MS = 150;

const loadMessage = new Promise<RunSetup>((resolve) =>
  addEventListener('message', (event: MessageEvent<{ data: RunSetup }>) => resolve(event.data.data), { once: true }),
);

const emit = (data: RunEvent, transfer: Transferable[] = []) => postMessage({ type: 'LOG', data }, transfer);

export default async function createStreamingCore(): Promise<Core> {
  const setup = await loadMessage;
  const core = await new Promise<Core>((resolve, reject) => {
    createCore({
      instantiateWasm: (imports, done) => WebAssembly.instantiate(setup.core, imports).then(done, reject),
    }).then(resolve, reject);
  });

  // `terminate()` lets a busy worker run on for two seconds, so it also has to notice for itself.
  let checkedAt = performance.now();
  const stopIfAsked = () => {
    if (performance.now() - checkedAt < LEASH_CHECK_MS) return;
    if (hasFired(setup.leash)) throw new Error('Stopped');
    checkedAt = performance.now();
  };
  const receiveProgress = core.receiveProgress.bind(core);
  core.receiveProgress = (progress, time) => {
    stopIfAsked();
    receiveProgress(progress, time);
  };

  setup.inputs.forEach((input, position) => attachInput(createNode(core, inputPath(position)), input, stopIfAsked));
  attachOutput(core, setup, stopIfAsked);
  return core;
}

function createNode(core: Core, path: string): FileNode {
  core.FS.writeFile(path, '');
  const { node } = core.FS.lookupPath(path);
  node.stream_ops = { ...node.stream_ops };
  return node;
}

function attachInput(node: FileNode, input: FfmpegInput, stopIfAsked: () => void): void {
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

function attachOutput(core: Core, setup: RunSetup, stopIfAsked: () => void): void {
  const node = createNode(core, OUTPUT_PATH);
  const sender = new OutputSender(
    setup,
    (chunk, receipt) => emit({ type: 'output', chunk, receipt }, [chunk.data.buffer]),
    stopIfAsked,
  );
  node.stream_ops.write = (_stream, heap, offset, length, position) => {
    sender.write(position, new Uint8Array(heap.buffer, offset, length));
    node.usedBytes = Math.max(node.usedBytes, position + length);
    return length;
  };
  for (const command of ['exec', 'ffprobe'] as const) {
    const run = core[command].bind(core);
    core[command] = (...args) => {
      const exitCode = run(...args);
      sender.flush();
      return exitCode;
    };
  }
}
