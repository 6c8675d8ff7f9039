import { pMapIterable } from 'p-map';
import { freeBytes } from '../../../../files/worker/free-bytes';
import { concatBytes } from '../../io/concat-bytes';
import { findSeam, Frame, Splicer } from './splicer';
import { cutStretches, Stretch, StretchSizing } from './stretches';

/** Must give the same frames whenever it is given the same samples. */
export type EncodeStretch = (stretch: Stretch) => Promise<Frame[]>;

/** Encodes a sound on several encoders at once, and yields frames that decode as if one had made them all. */
export async function* spliceStretches(
  blocks: AsyncIterable<Uint8Array<ArrayBuffer>>,
  splicer: Splicer,
  sizing: StretchSizing,
  encodeStretch: EncodeStretch,
): AsyncGenerator<Frame[]> {
  const { sampleBytes, workers } = sizing;
  const encode = async (stretch: Stretch) => ({ ...stretch, frames: await encodeStretch(stretch) });
  const stretches = pMapIterable(cutStretches(blocks, splicer, sizing), encode, {
    concurrency: workers,
    backpressure: workers + 1,
  });

  let earlier: Awaited<ReturnType<typeof encode>> | undefined;
  let firstUnsent = 0;
  for await (const next of stretches) {
    if (!earlier) {
      earlier = next;
      continue;
    }
    let later = next;
    let seam = findSeam(splicer, earlier.frames, later.frames, next.firstSample);
    const shift = seam ? 0 : splicer.realign?.(earlier.frames, later.frames);
    if (shift) {
      later = await encode({ firstSample: next.firstSample + shift, pcm: next.pcm.subarray(shift * sampleBytes) });
      seam = findSeam(splicer, earlier.frames, later.frames, next.firstSample);
    }
    if (seam) {
      yield earlier.frames.slice(firstUnsent, seam.earlierIndex);
      freeBytes(earlier.pcm);
      [earlier, firstUnsent] = [later, seam.laterIndex];
    } else {
      // With no seam, one encoder takes both stretches.
      const own = earlier.pcm.subarray(0, (next.firstSample - earlier.firstSample) * sampleBytes);
      earlier = await encode({ firstSample: earlier.firstSample, pcm: concatBytes([own, next.pcm]) });
    }
  }
  if (!earlier) return;

  const endSample = earlier.firstSample + earlier.pcm.length / sampleBytes;
  yield earlier.frames
    .slice(firstUnsent)
    .filter((frame) => frame.start < endSample)
    .map((frame) => ({ ...frame, length: Math.min(frame.length, endSample - frame.start) }));
}
