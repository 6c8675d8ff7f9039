import { run } from './lib/run.ts';
import { ensureSystemTools } from './lib/system-tools.ts';

ensureSystemTools();
run('playwright', ['test', '--project=install']);
