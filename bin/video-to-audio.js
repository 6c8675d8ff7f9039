#!/usr/bin/env node
// Serves the built app on loopback. Plain JavaScript, because it runs on whatever Node the machine has.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const USAGE = `Usage: video-to-audio [--port NUMBER]

Serves Video To Audio Converter to this machine's browser, on port 4280 unless another is given.
The browser keeps projects and exports for each port apart. Port 0 takes any that is free.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

let options;
try {
  options = parseArgs({
    options: { port: { type: 'string', short: 'p', default: '4280' }, help: { type: 'boolean', short: 'h' } },
  }).values;
} catch (error) {
  fail(`${error.message}\n\n${USAGE}`);
}

if (options.help) console.log(USAGE);
else if (!/^\d+$/.test(options.port) || options.port > 65535) fail('The port must be a number from 0 to 65535.');
else {
  const server = createServer(sirv(fileURLToPath(new URL('../www', import.meta.url)), { etag: true, maxAge: 0 }));
  server.on('error', ({ code, message }) =>
    fail(code === 'EADDRINUSE' ? `Port ${options.port} is in use. Choose another with --port.` : message),
  );
  server.listen(Number(options.port), '127.0.0.1', () =>
    console.log(`Open http://127.0.0.1:${server.address().port}/ in a browser. Ctrl+C stops the server.`),
  );
}
