import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildApp } from './lib/build-app.ts';
import { run } from './lib/run.ts';
import { ensureSystemTools } from './lib/system-tools.ts';

const [name, ...playwrightArgs] = process.argv.slice(2);
const folder = name && resolve(process.env['INIT_CWD'] ?? '.', name);
if (!folder || !existsSync(folder)) {
  console.error('Usage: npm run corpus -- FOLDER');
  process.exit(1);
}

ensureSystemTools();
await buildApp();
run('playwright', ['test', '--project=corpus', ...playwrightArgs], { CORPUS: folder });
