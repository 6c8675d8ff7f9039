import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';

/** Adds the service worker to a finished build. Every browser that we support takes the WOFF2 fonts. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const files = globSync('**/*.{html,js,json,css,wasm,woff2,svg,png,webmanifest}', { cwd: folder }).map((path) => ({
    url: path.replaceAll('\\', '/'),
    revision: createHash('sha256')
      .update(readFileSync(`${folder}/${path}`))
      .digest('hex')
      .slice(0, 16),
  }));
  await build({
    entryPoints: ['src/app/services/device/worker/service-worker.ts'],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
