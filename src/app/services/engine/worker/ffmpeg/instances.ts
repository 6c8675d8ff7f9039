import { FFmpeg } from '@ffmpeg/ffmpeg';
import { compiledCore } from './compiled-core';

export interface Instance {
  readonly ffmpeg: FFmpeg;
  readonly runs: number;
}

/** An instance takes some 30 ms to start, which a short job would spend several times over. */
const SPARES = 1;
/** Each command leaks a little of the core's stack. */
const MOST_RUNS = 16;

const spares: Promise<FFmpeg>[] = [];
let windingDown = false;
const used = new Map<string, Instance[]>();

async function load(): Promise<FFmpeg> {
  const url = new URL('ffmpeg.worker.js', location.href).href;
  const config = { classWorkerURL: url, coreURL: url, core: await compiledCore() };
  const ffmpeg = new FFmpeg();
  await ffmpeg.load(config);
  return ffmpeg;
}

export async function startSpares(): Promise<void> {
  await compiledCore();
  while (!windingDown && spares.length < SPARES) spares.push(load());
}

/** Runs a worker's last step without starting more spares, and then ends the instances that are left. */
export async function windDown<T>(lastStep: () => Promise<T>): Promise<T> {
  windingDown = true;
  try {
    return await lastStep();
  } finally {
    endKeptInstances();
    await Promise.allSettled(spares.map(async (spare) => (await spare).terminate()));
  }
}

/** The core keeps options from one command to the next, so a used instance is only good for the same `command`. */
export async function takeInstance(command: string): Promise<Instance> {
  const instance = used.get(command)?.pop();
  if (instance) return instance;
  const ffmpeg = await (spares.shift() ?? load());
  void startSpares();
  return { ffmpeg, runs: 0 };
}

export function keepInstance(command: string, { ffmpeg, runs }: Instance): void {
  if (runs + 1 < MOST_RUNS) used.set(command, [...(used.get(command) ?? []), { ffmpeg, runs: runs + 1 }]);
  else ffmpeg.terminate();
}

export function endKeptInstances(): void {
  for (const { ffmpeg } of [...used.values()].flat()) ffmpeg.terminate();
  used.clear();
}
