/**
 * Vorbis mixes long and short blocks as the sound asks, so two encoders share block edges only if they started in
 * step or have since met the same attack. A packet yields the samples between the centre of the block before it
 * and its own.
 */
import { Frame, Splicer } from './splicer';

const LONG_STEP = 1024;

/** libvorbis has two modes, and the second is the long block. */
const isLong = (data: Uint8Array | undefined) => ((data?.[0] ?? 0) & 2) !== 0;

function blockSizes(setup: Uint8Array): [short: number, long: number] {
  const identification = setup.findIndex((byte, at) => byte === 1 && setup[at + 1] === 'v'.charCodeAt(0));
  const exponents = setup[identification + 28] ?? 0;
  return [1 << (exponents & 15), 1 << (exponents >> 4)];
}

export const vorbisSplicer: Splicer = {
  gridSamples: LONG_STEP,
  overlapSteps: 80,
  place(packets, firstSample, setup) {
    const [short, long] = blockSizes(setup);
    const quarter = (data: Uint8Array | undefined) => (isLong(data) ? long : short) / 4;
    // The first packet yields nothing. Muxers expect it to end where the sound starts, as if after a short block.
    let start = firstSample - short / 4 - quarter(packets[0]);
    return packets.map((data, index) => {
      const frame = { data, start, length: quarter(packets[index - 1]) + quarter(data) };
      start += frame.length;
      return frame;
    });
  },
  join({ earlier, earlierIndex, later, laterIndex }) {
    return [-1, 0].every(
      (step) => isLong(earlier[earlierIndex + step]?.data) === isLong(later[laterIndex + step]?.data),
    );
  },
  realign(earlier, later) {
    const middle = (later[0]?.start ?? 0) + (this.overlapSteps / 2) * LONG_STEP;
    const edge = (frames: readonly Frame[]) =>
      frames.find((f) => f.start >= middle && f.length === LONG_STEP)?.start ?? 0;
    return (((edge(earlier) - edge(later)) % LONG_STEP) + LONG_STEP) % LONG_STEP;
  },
};
