import { build } from 'esbuild';
import { run } from './run.ts';
import { buildServiceWorker } from './service-worker.ts';
import { workerBundle } from './workers.ts';

export async function buildApp(): Promise<void> {
  await build({ ...workerBundle(), minify: true });
  run('ng', ['build']);
  await buildServiceWorker('www');
}
