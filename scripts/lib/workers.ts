import { copyFileSync, mkdirSync } from 'node:fs';
import { type BuildOptions } from 'esbuild';

const OUT_DIR = 'build/workers';

/** The workers are bundled apart from the app, because Angular's builder can't bundle a worker that starts workers. */
export function workerBundle(): BuildOptions {
  mkdirSync(OUT_DIR, { recursive: true });
  copyFileSync('node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.wasm', `${OUT_DIR}/ffmpeg-core.wasm`);
  return {
    entryPoints: ['src/app/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: OUT_DIR,
    tsconfig: 'tsconfig.worker.json',
    bundle: true,
    format: 'esm',
    target: ['chrome119', 'safari17'],
    logLevel: 'warning',
  };
}
