import { buildApp } from './lib/build-app.ts';
import { run } from './lib/run.ts';

await buildApp();
run('cap', ['sync']);
