import { AAC_FRAME_SAMPLES } from '../formats/audio-codecs';
import { toSeconds } from '../time/time-range';

/** Mediabunny keeps about 500 bytes for each packet of an MP4 until it has written the index. FFmpeg keeps far fewer. */
const MOST_PACKETS = 300_000;
const SOUND_PACKETS_A_SECOND = 48_000 / AAC_FRAME_SAMPLES;

/** Whether Mediabunny can write such a file within the limit of memory. */
export const hasFewPackets = (durationUs: number, fps: number, sounds: number): boolean =>
  toSeconds(durationUs) * (fps + sounds * SOUND_PACKETS_A_SECOND) <= MOST_PACKETS;
