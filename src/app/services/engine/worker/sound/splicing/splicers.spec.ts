import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aacSplicer } from './aac-splicer';
import { crcFunction } from './crc';
import { FLAC_BLOCK_SAMPLES, flacSplicer } from './flac-splicer';
import { mp3Splicer } from './mp3-splicer';
import { vorbisSplicer } from './vorbis-splicer';

/** A frame of `size` bytes with `[offset, width, value]` bit fields set. */
function frame(size, ...fields) {
  const data = new Uint8Array(size);
  for (const [offset, width, value] of fields) {
    for (let bit = 0; bit < width; bit++) {
      data[(offset + bit) >> 3] |= ((value >> (width - 1 - bit)) & 1) << (7 - ((offset + bit) & 7));
    }
  }
  return { data };
}

const atLast = (earlier, later) => ({ earlier, earlierIndex: earlier.length - 1, later, laterIndex: later.length - 1 });

test('the CRCs give their published check values', () => {
  const digits = new TextEncoder().encode('123456789');
  expect(crcFunction(8, 0x07)(digits)).toBe(0xf4);
  expect(crcFunction(16, 0x8005)(digits)).toBe(0xfee8);
  expect(crcFunction(32, 0x04c11db7)(digits)).toBe(0x89a1897f);
});

describe('MP3', () => {
  const SIDE_BYTES = 36;
  const stream = (fill, reachBack, ...closing) => {
    const frames = [frame(300), frame(300, ...closing), frame(300, [32, 9, reachBack])];
    frames.forEach(({ data }, i) => data.fill(fill + i, SIDE_BYTES));
    return frames;
  };
  const reservoir = (frames) => frames.slice(0, -1).flatMap(({ data }) => [...data.subarray(SIDE_BYTES)]);

  test('joins where the borrowed bytes fit, and copies just those, across frames', async () => {
    await fc.assert(
      fc.property(fc.nat(511), fc.nat(511), (free, needed) => {
        const [earlier, later] = [stream(10, free), stream(20, needed)];
        const before = reservoir(earlier);
        expect(mp3Splicer.join(atLast(earlier, later))).toBe(needed <= free);
        const kept = before.length - (needed <= free ? needed : 0);
        expect(reservoir(earlier)).toEqual([...before.slice(0, kept), ...reservoir(later).slice(kept)]);
      }),
    );
  });

  test('does not join after different windows', () => {
    const shortBlocks = [32 + 20 + 2 * 59 + 33, 3, 0b110];
    expect(mp3Splicer.join(atLast(stream(10, 0), stream(20, 0, shortBlocks)))).toBe(false);
  });
});

test('AAC joins only after the same window, shared by both channels', () => {
  const pair = (window, shared = 1) => [frame(8, [0, 3, 1], [7, 1, shared], [9, 3, window]), frame(8)];
  const mono = (window) => [frame(8, [16, 3, window]), frame(8)];
  expect(aacSplicer.join(atLast(pair(1), pair(1)))).toBe(true);
  expect(aacSplicer.join(atLast(pair(1), pair(3)))).toBe(false);
  expect(aacSplicer.join(atLast(pair(1, 0), pair(1, 0)))).toBe(false);
  expect(aacSplicer.join(atLast(mono(4), mono(4)))).toBe(true);
  expect(aacSplicer.join(atLast(mono(4), mono(0)))).toBe(false);
});

describe('Vorbis', () => {
  const [SHORT, LONG] = [Uint8Array.of(0), Uint8Array.of(2)];
  const setup = Uint8Array.of(2, 30, 0, 1, ...new TextEncoder().encode('vorbis'), ...Array(21).fill(0), 0xb8);
  const place = (packets, firstSample = 0) => vorbisSplicer.place(packets, firstSample, setup);

  test('a packet spans from the centre of the block before it to its own', () => {
    const starts = place([SHORT, LONG, LONG, SHORT, SHORT, SHORT]).map(({ start }) => start);
    expect(starts).toEqual([-128, 0, 576, 1600, 2176, 2304]);
  });

  test('joins only between the same block sizes', () => {
    expect(vorbisSplicer.join(atLast(place([LONG, LONG]), place([LONG, LONG])))).toBe(true);
    expect(vorbisSplicer.join(atLast(place([SHORT, LONG]), place([LONG, LONG])))).toBe(false);
  });

  test('finds the shift that brings two encoders into step', () => {
    const longs = Array(200).fill(LONG);
    const earlier = place([SHORT, SHORT, SHORT, ...longs]);
    const shift = vorbisSplicer.realign(earlier, place(longs, 10_240));
    expect(earlier.map(({ start }) => start)).toContain(place(longs, 10_240 + shift)[50].start);
  });
});

test('a FLAC frame gets its number in the whole stream, under good checksums', async () => {
  const packet = Uint8Array.of(0xff, 0xf8, 0x7d, 0x18, 0xc2, 0x80, 1, 2, 3, 4, 0, 9, 8, 7, 0, 0);
  const notSurrogate = fc.nat(0x10ffff).filter((number) => number >> 11 !== 0x1b);
  await fc.assert(
    fc.property(fc.oneof(fc.nat(3000), notSurrogate), (number) => {
      const [{ data }] = flacSplicer.place([packet], number * FLAC_BLOCK_SAMPLES);
      const header = [0xff, 0xf8, 0x7d, 0x18, ...new TextEncoder().encode(String.fromCodePoint(number)), 1, 2, 3, 4];
      expect([...data.subarray(0, header.length)]).toEqual(header);
      expect([...data.subarray(header.length + 1, -2)]).toEqual([9, 8, 7]);
      expect(crcFunction(8, 0x07)(data.subarray(0, header.length + 1))).toBe(0);
      expect(crcFunction(16, 0x8005)(data)).toBe(0);
    }),
  );
});
