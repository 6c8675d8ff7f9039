import { AAC_FRAME_SAMPLES } from '../../../../../shared/formats/audio-codecs';
import { Frame, placeEvenly, readBits, Splicer } from './splicer';

const SINGLE_CHANNEL = 0;
const CHANNEL_PAIR = 1;

/** The frame's window sequence and shape. Null when its channels have their own, of which only one is in reach. */
function windowOf(frame: Frame | undefined): number | null {
  const element = readBits(frame?.data, 0, 3);
  if (element === SINGLE_CHANNEL) return readBits(frame?.data, 16, 3);
  const sharesWindow = element === CHANNEL_PAIR && readBits(frame?.data, 7, 1) === 1;
  return sharesWindow ? readBits(frame?.data, 9, 3) : null;
}

/** AAC frames stand alone, but each overlaps the next, so both encoders must have ended on the same window. */
export const aacSplicer: Splicer = {
  gridSamples: AAC_FRAME_SAMPLES,
  // The encoder's rate control takes five seconds to settle, and until then stereo sound is 2 to 3 dB noisier.
  overlapSteps: 240,
  place: placeEvenly(AAC_FRAME_SAMPLES, AAC_FRAME_SAMPLES),
  join({ earlier, earlierIndex, later, laterIndex }) {
    const window = windowOf(earlier[earlierIndex - 1]);
    return window !== null && window === windowOf(later[laterIndex - 1]);
  },
};
