import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { spliceStretches } from './splice-stretches';
import { placeEvenly } from './splicer';

vi.mock('../../../../files/worker/free-bytes', () => ({ freeBytes: (bytes) => new Uint8Array(bytes.buffer).fill(0) }));

const FRAME = 1024;
const SOUND = Uint8Array.from({ length: 2 ** 21 }, (_, i) => 1 + ((i * 7 + (i >> 9)) % 255));

/** Splices with a codec whose frames are just their samples, one byte each. */
async function splice(samples, workers, splicerParts) {
  const splicer = { gridSamples: FRAME, overlapSteps: 16, place: placeEvenly(FRAME, 0), ...splicerParts };
  async function* blocks() {
    for (let at = 0; at < samples; at += 2 ** 16) yield SOUND.slice(at, Math.min(samples, at + 2 ** 16));
  }
  const starts = [];
  const encode = async ({ pcm, firstSample }) => {
    starts.push(firstSample);
    const count = Math.ceil(pcm.length / FRAME);
    const packets = Array.from({ length: count }, (_, i) => pcm.slice(i * FRAME, (i + 1) * FRAME));
    return splicer.place(packets, firstSample);
  };
  const sizing = { sampleBytes: 1, expectedSamples: samples, workers };
  const frames = (await Array.fromAsync(spliceStretches(blocks(), splicer, sizing, encode))).flat();
  expect(Buffer.concat(frames.map(({ data }) => data)).equals(SOUND.subarray(0, samples))).toBe(true);
  expect(frames.at(-1).start + frames.at(-1).length).toBe(samples);
  return starts;
}

test('every sample comes out once and in order, whichever seams are refused', async () => {
  const samples = fc.integer({ min: 1, max: SOUND.length });
  await fc.assert(
    fc.asyncProperty(samples, fc.integer({ min: 1, max: 6 }), fc.nat(255), async (samples, workers, refused) => {
      await splice(samples, workers, { join: ({ later }) => ((refused >> (later[0].start >> 18)) & 1) === 0 });
    }),
    { numRuns: 30 },
  );
});

test('frames that stand alone need no overlap', async () => {
  expect(await splice(2 ** 20, 4, { overlapSteps: 0 })).toEqual([0, 1, 2, 3].map((i) => i * 2 ** 18));
});

test('with no seam, one encoder takes both stretches', async () => {
  const starts = await splice(2 ** 19, 4, { join: () => false });
  expect(starts).toEqual([0, 2 ** 18, 0]);
});

test('an encoder that is out of step starts again where the splicer says', async () => {
  const join = ({ later }) => later[0].start !== 2 ** 18;
  expect(await splice(2 ** 19, 4, { join, realign: () => FRAME })).toEqual([0, 2 ** 18, 2 ** 18 + FRAME]);
});
