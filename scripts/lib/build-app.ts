import { build } from 'esbuild';
import { checkLicences, writeLicences } from './licences.ts';
import { run } from './run.ts';
import { buildServiceWorker } from './service-worker.ts';
import { workerBundle } from './workers.ts';

export async function buildApp(): Promise<void> {
  await build({ ...workerBundle(), minify: true });
  writeLicences();
  run('ng', ['build']);
  checkLicences('www');
  await buildServiceWorker('www');
}
