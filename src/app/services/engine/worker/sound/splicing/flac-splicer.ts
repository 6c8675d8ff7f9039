import { crcFunction } from './crc';
import { Splicer } from './splicer';

export const FLAC_BLOCK_SAMPLES = 4096;

const crc8 = crcFunction(8, 0x07);
const crc16 = crcFunction(16, 0x8005);

/** FLAC writes frame numbers as UTF-8 writes characters, without Unicode's gaps and upper limit. */
function codedNumber(value: number): number[] {
  if (value < 0x80) return [value];
  const bytes = [];
  let rest = value;
  for (; rest >= 0x40 >> bytes.length; rest >>= 6) bytes.unshift(0x80 | (rest & 0x3f));
  return [((0xff80 >> bytes.length) & 0xff) | rest, ...bytes];
}

function renumber(frame: Uint8Array, number: number): Uint8Array {
  const [, , codes = 0, , lead = 0] = frame;
  const numberEnd = 4 + Math.max(1, Math.clz32(~lead << 24));
  // An unusual block size or sample rate is spelled out after the number.
  const spelledOut = ({ 6: 1, 7: 2 }[codes >> 4] ?? 0) + ({ 12: 1, 13: 2, 14: 2 }[codes & 15] ?? 0);
  const header = Uint8Array.of(
    ...frame.subarray(0, 4),
    ...codedNumber(number),
    ...frame.subarray(numberEnd, numberEnd + spelledOut),
  );
  const body = frame.subarray(numberEnd + spelledOut + 1);
  const result = new Uint8Array(header.length + 1 + body.length);
  result.set(header);
  result[header.length] = crc8(header);
  result.set(body, header.length + 1);
  new DataView(result.buffer).setUint16(result.length - 2, crc16(result.subarray(0, -2)));
  return result;
}

/** FLAC frames stand alone, but each carries its number in the stream. */
export const flacSplicer: Splicer = {
  gridSamples: FLAC_BLOCK_SAMPLES,
  overlapSteps: 0,
  place: (packets, firstSample) =>
    packets.map((packet, index) => ({
      data: renumber(packet, firstSample / FLAC_BLOCK_SAMPLES + index),
      start: firstSample + index * FLAC_BLOCK_SAMPLES,
      length: FLAC_BLOCK_SAMPLES,
    })),
  join: () => true,
};
