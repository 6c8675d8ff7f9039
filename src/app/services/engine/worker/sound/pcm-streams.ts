import { PcmFormat, SoundPiece } from '../../../../shared/planning/plan';
import { SECOND_US } from '../../../../shared/time/time-range';
import { freeBytes } from '../../../files/worker/free-bytes';
import { concatBytes } from '../io/concat-bytes';

type Blocks = AsyncGenerator<Uint8Array<ArrayBuffer>>;

/** The first is short, so that a preview starts at once. */
const FIRST_STRETCH_S = 2;
const LONGEST_STRETCH_S = 20;
/** Seeking is not exact to the sample in every container, so stretches overlap by this many, and cross-fade. */
const OVERLAP_SAMPLES = 256;

/** The blocks, cut off or filled up with silence to exactly `bytes`. */
export async function* exactly(bytes: number, blocks: Blocks, blockBytes: number): Blocks {
  let left = bytes;
  for await (const block of blocks) {
    const kept = block.subarray(0, left);
    left -= kept.length;
    if (kept.length > 0) yield kept;
    if (left === 0) return;
  }
  for (; left > 0; left -= blockBytes) yield new Uint8Array(Math.min(left, blockBytes));
}

/** A piece of floating-point sound backwards, in bounded memory: stretches from its end on, each turned round. */
export async function* reversed(
  piece: SoundPiece,
  pcm: PcmFormat,
  blockSamples: number,
  forward: (piece: SoundPiece) => Blocks,
): Blocks {
  const { channels, sampleRate } = pcm;
  const total = piece.samples ?? 0;
  const timeAt = (sample: number) =>
    Math.max(0, Math.round(piece.range.endUs - (sample * (piece.speed ?? 1) * SECOND_US) / sampleRate));
  let overlap = new Float32Array();
  for (
    let done = 0, length = FIRST_STRETCH_S * sampleRate;
    done < total;
    length = Math.min(4 * length, LONGEST_STRETCH_S * sampleRate)
  ) {
    const own = Math.min(length, total - done);
    const samples = Math.min(own + OVERLAP_SAMPLES, total - done);
    const parts = [];
    for await (const block of forward({
      ...piece,
      samples,
      range: { startUs: timeAt(done + samples), endUs: timeAt(done) },
    }))
      parts.push(block);
    const bytes = concatBytes(parts);
    const values = new Float32Array(bytes.buffer, 0, samples * channels).reverse();
    // That also turned round the channels of each sample.
    for (let at = 0; channels === 2 && at < values.length; at += 2)
      [values[at], values[at + 1]] = [values[at + 1] ?? 0, values[at] ?? 0];
    overlap.forEach((earlier, at) => (values[at] = earlier + ((values[at] ?? 0) - earlier) * (at / overlap.length)));
    overlap = values.slice(own * channels);
    for (let at = 0; at < own; at += blockSamples) {
      yield new Uint8Array(values.slice(at * channels, Math.min(own, at + blockSamples) * channels).buffer);
    }
    [...parts, bytes].forEach(freeBytes);
    done += own;
  }
}
