import { buildApp } from './lib/build-app.ts';
import { run } from './lib/run.ts';
import { ensureSystemTools } from './lib/system-tools.ts';

ensureSystemTools();
run('eslint', ['.', '--max-warnings', '0']);
run('tsc', ['-p', 'tsconfig.worker.json']);
run('tsc', ['-p', 'tsconfig.scripts.json']);
run('vitest', ['run']);
await buildApp(); // Type-checks the app and its templates.
run('cap', ['sync'], { CI: '1' }); // With CI set, it asks no question about telemetry.
run('playwright', ['test', '--project=app', ...process.argv.slice(2)]);
