let core: Promise<WebAssembly.Module> | undefined;

/** Compiled once and shared by all instances, which then start in milliseconds and share their optimised code. */
export function compiledCore(): Promise<WebAssembly.Module> {
  core ??= fetch(new URL('ffmpeg-core.wasm', location.href))
    .then(async (response) => WebAssembly.compile(await response.arrayBuffer()))
    .catch((error: unknown) => {
      core = undefined;
      throw error;
    });
  return core;
}

export function adoptCore(compiled: WebAssembly.Module): void {
  core = Promise.resolve(compiled);
}
