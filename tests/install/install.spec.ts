import { expect, test } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { App } from '../support/app.ts';
import { launch } from '../support/browser.ts';
import { video } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';

// A user's shell has none of the settings that npm gives to the script that runs this test.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(?!config_(reg|cache))/.test(name)),
);
const run = (cwd, command, ...args) => execFileSync(command, args, { cwd, env, encoding: 'utf8' });

/** A new repository with the project's files as they are now. */
function checkOut(folder) {
  const made = /^(\.git|\.angular|\.toolchain|node_modules|build|www|test-results|.*\.tgz)$/;
  for (const name of readdirSync('.').filter((name) => !made.test(name)))
    cpSync(name, join(folder, name), { recursive: true });
  run(folder, 'git', 'init', '--quiet');
  run(folder, 'git', 'add', '.');
  run(folder, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@localhost', 'commit', '--quiet', '-m', 'Test');
}

const PACKAGES = {
  'a tarball': (checkout) => {
    run(checkout, 'npm', 'pack', '--silent');
    return join(
      checkout,
      readdirSync(checkout).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': (checkout) => `git+file://${checkout}`,
};

for (const [kind, packageOf] of Object.entries(PACKAGES)) {
  test(`installed from ${kind}, video-to-audio serves an app that extracts audio`, async () => {
    const folder = mkdtempSync(join(tmpdir(), 'install-'));
    const [checkout, home] = [join(folder, 'checkout'), join(folder, 'home')];
    checkOut(checkout);
    mkdirSync(home);
    writeFileSync(join(home, 'package.json'), '{}');
    run(home, 'npm', 'install', packageOf(checkout));
    rmSync(checkout, { recursive: true });

    const server = spawn(join(home, 'node_modules/.bin/video-to-audio'), ['--port', '0'], { cwd: folder });
    const context = await launch(join(folder, 'profile'));
    try {
      const [url] = /http:\S+/.exec(await once(server.stdout, 'data'));
      expect(new URL(url).hostname).toBe('127.0.0.1');
      const app = new App(context.pages()[0], url, folder);
      await app.home();
      await app.open('extract-audio', video('short.mp4', 2));
      expectBeeps(await app.export(), [0.5, 1.5]);
    } finally {
      await context.close();
      server.kill();
      rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }
  });
}
