import { context } from 'esbuild';
import { writeLicences } from './lib/licences.ts';
import { run } from './lib/run.ts';
import { workerBundle } from './lib/workers.ts';

const workers = await context({ ...workerBundle(), sourcemap: 'inline' });
await workers.rebuild();
await workers.watch();
writeLicences();
run('ng', ['serve', ...process.argv.slice(2)]);
await workers.dispose();
