/**
 * An MP3 frame may start its data up to 511 bytes back, in room that earlier frames left free (the bit reservoir).
 * A seam works where the later encoder reaches back no further than the earlier one left free: the bytes that it
 * reaches for are then copied into that room. We only make MPEG-1 frames without checksums.
 */
import { Frame, placeEvenly, readBits, Splicer } from './splicer';

const HEADER_BITS = 32;
const GRANULE_BITS = 59;
/** LAME's own delay and the decoder's. */
const DELAY_SAMPLES = 576 + 529;

const channelsOf = (data: Uint8Array) => (readBits(data, 24, 2) === 3 ? 1 : 2);
const reachBack = (frame: Frame | undefined) => readBits(frame?.data, HEADER_BITS, 9);
const mainData = ({ data }: Frame) => data.subarray(channelsOf(data) === 1 ? 21 : 36);

/** The block types of the frame's second granule, which the next frame's windows must fit. */
function closingWindows(frame: Frame | undefined): string {
  if (!frame) return '';
  const channels = channelsOf(frame.data);
  const secondGranule = HEADER_BITS + (channels === 1 ? 18 : 20) + channels * GRANULE_BITS;
  return Array.from({ length: channels }, (_, channel) => {
    const switchingFlag = secondGranule + channel * GRANULE_BITS + 33;
    return readBits(frame.data, switchingFlag, 1) && readBits(frame.data, switchingFlag + 1, 2);
  }).join();
}

/** The last `count` bytes of main data before frame `index`, as views in order. They can span frames. */
function mainDataBefore(frames: readonly Frame[], index: number, count: number): Uint8Array[] {
  const frame = frames[index - 1];
  if (count === 0 || !frame) return [];
  const tail = mainData(frame).subarray(-count);
  return [...mainDataBefore(frames, index - 1, count - tail.length), tail];
}

export const mp3Splicer: Splicer = {
  gridSamples: 1152,
  overlapSteps: 28,
  place: placeEvenly(1152, DELAY_SAMPLES),
  join({ earlier, earlierIndex, later, laterIndex }) {
    const needed = reachBack(later[laterIndex]);
    if (needed > reachBack(earlier[earlierIndex])) return false;
    if (closingWindows(earlier[earlierIndex - 1]) !== closingWindows(later[laterIndex - 1])) return false;
    const borrowed = mainDataBefore(later, laterIndex, needed).flatMap((view) => [...view]);
    for (const room of mainDataBefore(earlier, earlierIndex, needed)) room.set(borrowed.splice(0, room.length));
    return true;
  },
};
