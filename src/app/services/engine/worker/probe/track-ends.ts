import { SECOND_US } from '../../../../shared/time/time-range';
import { ByteSource } from '../../../files/byte-source';
import { seconds } from '../ffmpeg/arguments';
import { packetTimeUs, probePackets, timeUs } from './ffprobe';

/** By stream index, in the file's own timestamps. */
export type TrackEnds = Map<number, number>;

/** Later than any timestamp, so that seeking there lands on the last key frame. */
const FAR_FUTURE_S = 1_000_000;
const LONGEST_PACKET_US = 3600 * SECOND_US;

async function scan(source: ByteSource, interval: string): Promise<TrackEnds> {
  const ends: TrackEnds = new Map();
  for await (const packets of probePackets(source, interval)) {
    for (const packet of packets) {
      const discarded = packet.flags.includes('D');
      const before = ends.get(packet.stream_index);
      // A packet with no timestamp follows the one before it.
      const startUs = packetTimeUs(packet) ?? before;
      // Some bare streams have no timestamps of their own, and count on from the time that was asked for.
      if (startUs === undefined || discarded || startUs > (FAR_FUTURE_S / 2) * SECOND_US) continue;
      // The last packet of an Ogg file can come out with a length that has wrapped around.
      const durationUs = timeUs(packet.duration_time) ?? 0;
      const endUs = startUs + (durationUs < LONGEST_PACKET_US ? durationUs : 0);
      ends.set(packet.stream_index, Math.max(before ?? -Infinity, endUs));
    }
  }
  return ends;
}

export const scanTail = (source: ByteSource): Promise<TrackEnds> => scan(source, `${FAR_FUTURE_S}%`);

/**
 * Where each wanted stream really ends. Headers can't be trusted for this: they may have no length, an estimate,
 * the length of the subtitles, or that of a file that has since been cut short. For streams that the tail didn't
 * show, this looks ever further back from `declaredEndUs`. A stream that is still missing then is empty.
 */
export async function findTrackEnds(
  source: ByteSource,
  wanted: readonly number[],
  tail: TrackEnds,
  { startUs, declaredEndUs }: { startUs: number; declaredEndUs: number },
): Promise<TrackEnds> {
  const ends = new Map(tail);
  let until = '';
  for (let backUs = 4 * SECOND_US; wanted.some((index) => !ends.has(index)); backUs *= 6) {
    const fromStart = declaredEndUs - backUs <= startUs;
    const from = fromStart ? '' : seconds(declaredEndUs - backUs);
    for (const [index, endUs] of await scan(source, `${from}%${until}`)) if (!ends.has(index)) ends.set(index, endUs);
    if (fromStart) break;
    // Streams are stored a little out of step with each other, so the stretches overlap.
    until = seconds(declaredEndUs - backUs + 2 * SECOND_US);
  }
  return ends;
}
