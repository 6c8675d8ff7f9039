import { clamp } from '../../../../../shared/model/clamp';
import { freeBytes } from '../../../../files/worker/free-bytes';
import { concatBytes } from '../../io/concat-bytes';
import { Splicer } from './splicer';

/** Interleaved samples for one encoder. All but the last run on into the next stretch by the splicer's overlap. */
export interface Stretch {
  readonly firstSample: number;
  readonly pcm: Uint8Array<ArrayBuffer>;
}

export interface StretchSizing {
  readonly sampleBytes: number;
  readonly expectedSamples: number;
  readonly workers: number;
}

/** Each stretch costs an instance and an overlap, and each in flight costs memory. */
const FEWEST_SAMPLES = 2 ** 18;
const MOST_BYTES = 6 * 2 ** 20;

/** Stretches start short, so that every core soon has work, and end short, so that all finish together. */
function ownSamples(
  index: number,
  firstSample: number,
  overlapSamples: number,
  { sampleBytes, expectedSamples, workers }: StretchSizing,
): number {
  const fewest = Math.max(FEWEST_SAMPLES, 2 * overlapSamples);
  const share = Math.min((expectedSamples - firstSample) / (workers + 1), fewest * (index + 2));
  return clamp(share, fewest, Math.max(MOST_BYTES / sampleBytes, 6 * overlapSamples));
}

export async function* cutStretches(
  blocks: AsyncIterable<Uint8Array<ArrayBuffer>>,
  { gridSamples, overlapSteps }: Splicer,
  sizing: StretchSizing,
): AsyncGenerator<Stretch> {
  const overlapSamples = overlapSteps * gridSamples;
  let held: Uint8Array<ArrayBuffer>[] = [];
  let heldBytes = 0;
  let firstSample = 0;
  let index = 0;
  for await (const block of blocks) {
    held.push(block);
    heldBytes += block.length;
    const own = Math.ceil(ownSamples(index, firstSample, overlapSamples, sizing) / gridSamples) * gridSamples;
    const stretchBytes = (own + overlapSamples) * sizing.sampleBytes;
    if (heldBytes <= stretchBytes) continue;
    const all = concatBytes(held);
    if (held.length > 1) held.forEach(freeBytes);
    held = [all.slice(own * sizing.sampleBytes)];
    yield { firstSample, pcm: all.subarray(0, stretchBytes) };
    heldBytes -= own * sizing.sampleBytes;
    firstSample += own;
    index++;
  }
  if (heldBytes > 0) yield { firstSample, pcm: concatBytes(held) };
}
