import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1, the same for each `name` and `SEED`. */
export function seededRandom(name) {
  let count = 0;
  return () =>
    createHash('sha1')
      .update(`${process.env.SEED ?? 1} ${name} ${count++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
}
