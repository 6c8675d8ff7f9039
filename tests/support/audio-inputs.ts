import { readFileSync } from 'node:fs';
import { BEEPS, bytesFixture, fixture, from, H264, pattern, sound } from './fixtures.ts';

export const silentVideo = (name = 'silent.mp4') => fixture(name, pattern(2), H264);

/** Small on disk, but long enough that its export is still running when a test comes to stop it. */
export const longRecording = () =>
  fixture(
    'long.m4a',
    '-stream_loop -1',
    from(fixture('loop.m4a', sound(10, [BEEPS, BEEPS]), '-c:a aac -b:a 24k')),
    '-t 7200 -c copy',
  );

/** A file's bytes, changed by `edit`, under another name. */
export const edited = (name, path, edit = (bytes) => bytes) => bytesFixture(name, edit(readFileSync(path)));

/** A file as the chooser takes it, under a name that no disk need allow. */
export const named = (name, path) => ({ name, mimeType: 'application/octet-stream', buffer: readFileSync(path) });

/** An MP4, with its index last, whose last track plays `stretches` of `[startSample, lengthMs]`. */
export function withEditList(bytes, stretches) {
  const entries = stretches.flatMap(([startSample, lengthMs]) => [lengthMs, startSample, 0x10000]);
  const list = Buffer.alloc(16 + 4 * entries.length);
  [list.length, 0x656c7374, 0, stretches.length, ...entries].forEach((word, i) => list.writeUInt32BE(word, 4 * i));
  const start = bytes.lastIndexOf('elst') - 4;
  const oldSize = bytes.readUInt32BE(start);
  for (const parent of ['edts', 'trak', 'moov']) {
    const at = bytes.lastIndexOf(parent, start) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(at) + list.length - oldSize, at);
  }
  return Buffer.concat([bytes.subarray(0, start), list, bytes.subarray(start + oldSize)]);
}
