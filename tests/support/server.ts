import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

export const REMOVE_WEBCODECS =
  "for (const kind of ['VideoDecoder', 'VideoEncoder', 'AudioDecoder', 'AudioEncoder', 'VideoFrame', 'AudioData']) delete self[kind];";

/**
 * Serves a folder on loopback. `workerPrelude()` gives code that each of the app's workers runs first.
 * `device` is a fake phone, which gets to answer each request first.
 */
export async function serve(folder, workerPrelude = () => '', device = null) {
  const files = sirv(folder, { dev: true, etag: true });
  const server = createServer((request, response) => {
    if (device?.answer(request, response)) return;
    const prelude = request.url.endsWith('.worker.js') && workerPrelude(request.url);
    if (!prelude) return files(request, response);
    response.writeHead(200, { 'Content-Type': 'text/javascript', 'Cache-Control': 'no-store' });
    response.end(prelude + readFileSync(folder + request.url, 'utf8'));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
