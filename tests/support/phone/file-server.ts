import { createReadStream, existsSync, statSync } from 'node:fs';
import { pipeline } from 'node:stream';

const LARGEST_INT = 2 ** 31 - 1;
const MOST_IN_MEMORY = 32 * 2 ** 20;

/**
 * Answers a request for a phone's file as Capacitor's `WebViewLocalServer.java` and `WebViewAssetHandler.swift` do.
 * `fault` hears of a request that would crash a phone or fill its memory.
 */
export function serveFile(platform, path, request, response, fault) {
  if (!path || !existsSync(path)) return platform === 'ios' ? response.destroy() : response.writeHead(404).end();
  const { size } = statSync(path);
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '') ?? [];
  const start = Number(from ?? 0);
  let end = to ? Number(to) : size - 1;

  if (platform === 'android') {
    if (from && Math.max(start, Number(to)) > LARGEST_INT) fault(`Android can't parse the range ${from}-${to}`);
    end = size - 1; // It honours only the start.
  } else {
    if (from && end < start) fault(`iOS was asked for the backward range ${from}-${to}`);
    if (!to || end - start >= MOST_IN_MEMORY) fault(`iOS would load ${end - start + 1} bytes of ${path} at once`);
  }

  response.writeHead(from ? 206 : 200, {
    'Cache-Control': 'no-store',
    ...(from && { 'Content-Range': `bytes ${start}-${end}/${size}` }),
  });
  if (end < start) response.end();
  else pipeline(createReadStream(path, { start, end, highWaterMark: 2 ** 20 }), response, () => {});
}
