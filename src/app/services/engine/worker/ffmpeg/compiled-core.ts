import { freeBytes } from '../../../files/worker/free-bytes';

let core: Promise<WebAssembly.Module> | undefined;

/** Compiled once and shared by all instances, which then start in milliseconds and share their optimised code. */
export function compiledCore(): Promise<WebAssembly.Module> {
  core ??= fetch(new URL('ffmpeg-core.wasm', location.href))
    .then(async (response) => {
      // Unlike `compileStreaming`, this doesn't depend on the type that a server gives the file.
      const bytes = new Uint8Array(await response.arrayBuffer());
      return WebAssembly.compile(bytes).finally(() => freeBytes(bytes));
    })
    .catch((error: unknown) => {
      core = undefined;
      throw error;
    });
  return core;
}

export function adoptCore(compiled: WebAssembly.Module): void {
  core = Promise.resolve(compiled);
}
