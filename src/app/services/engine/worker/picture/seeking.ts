import { VideoTrack } from '../../../../shared/model/media-info';
import { SECOND_US } from '../../../../shared/time/time-range';
import { Source } from '../../engine-api';
import { seconds } from '../ffmpeg/arguments';
import { packetTimeUs, probePackets } from '../probe/ffprobe';

/** In these, a seek lands on any frame, and the decoder shows nothing until the next key frame. */
const UNINDEXED = /^(ts|mpg)$/;
/** These can only be decoded from their start. */
const UNSEEKABLE = /^(gif|apng|h264|hevc)$/;
/** Frames just before a key frame may be stored after it, and need the key frame before. H.264 rarely does so. */
const OPEN_GROUP_US = 200_000;
/** A seek to before the first key frame fails, and in an FLV leaves the reader past it. */
const NEAR_START_US = SECOND_US;
const DECODE_AHEAD_US = 500_000;

/** A time to seek to, from which ffmpeg will decode the frame at `us`. */
export async function seekTimeFor(us: number, { bytes, media }: Source, video: VideoTrack): Promise<number> {
  if (UNSEEKABLE.test(media.container) || us < NEAR_START_US) return 0;
  const wantedUs = Math.floor(us - (video.codec === 'h264' ? 0 : OPEN_GROUP_US));
  if (!UNINDEXED.test(media.container)) return Math.max(0, wantedUs);

  for (let backUs = 2 * SECOND_US; wantedUs > backUs; backUs *= 4) {
    let keyUs = -1;
    const interval = `${seconds(media.originUs + wantedUs - backUs)}%${seconds(media.originUs + wantedUs + DECODE_AHEAD_US)}`;
    for await (const packets of probePackets(bytes, interval)) {
      for (const packet of packets) {
        const atUs = (packetTimeUs(packet) ?? Infinity) - media.originUs;
        if (packet.stream_index === video.index && packet.flags.includes('K') && atUs <= wantedUs) keyUs = atUs;
      }
    }
    // The seek goes by the time of decoding, which is earlier.
    if (keyUs >= 0) return Math.max(0, keyUs - DECODE_AHEAD_US);
  }
  return 0;
}
