import { EncodedPacket, EncodedPacketSink, InputTrack } from 'mediabunny';
import { AAC_FRAME_SAMPLES, hasSilentFrame } from '../../../../shared/formats/audio-codecs';
import { VideoTrack } from '../../../../shared/model/media-info';
import { frameUs, ROUNDING_US } from '../../../../shared/time/sampling';
import { toSeconds } from '../../../../shared/time/time-range';
import { silentFrame } from '../sound/silence';

/** A track of an open file, the stretch of it to take, and where that goes: all in seconds. */
export interface OpenPart {
  readonly track: InputTrack;
  readonly start: number;
  readonly end: number;
  readonly at: number;
}

const ROUNDING = toSeconds(ROUNDING_US);
const MOST_REORDERED = 16;

/** The packets of parts of a picture, one part after another. `video` is given to undo a container's rounding of its times. */
export async function* picturePackets(
  parts: AsyncIterable<OpenPart>,
  video?: VideoTrack,
): AsyncGenerator<EncodedPacket> {
  const frame = video && !video.variableRate ? toSeconds(frameUs(video)) : null;
  for await (const { track, start, end, at } of parts) {
    const sink = new EncodedPacketSink(track);
    const first = await sink.getFirstKeyPacket({ verifyKeyPackets: true });
    if (!first) throw new Error('The picture has no key frame.');
    const pastEnd: EncodedPacket[] = [];
    for await (const packet of sink.packets(first, undefined, { verifyKeyPackets: true })) {
      // What is shown before the first key frame needs frames that the file doesn't have.
      if (packet.timestamp < first.timestamp) continue;
      const exact = frame
        ? first.timestamp + Math.round((packet.timestamp - first.timestamp) / frame) * frame
        : Infinity;
      const onGrid = frame !== null && Math.abs(exact - packet.timestamp) <= ROUNDING;
      const timestamp = (onGrid ? exact : packet.timestamp) - start + at;
      const placed = packet.clone({
        timestamp,
        duration: onGrid && packet.duration < frame * 1.5 ? frame : packet.duration,
      });
      if (packet.timestamp >= end - ROUNDING) {
        if (pastEnd.push(placed) > MOST_REORDERED) break;
        continue;
      }
      // This frame may be built on later ones that an edit list hid. They stay, in an instant at the very end.
      for (const hidden of pastEnd.splice(0)) {
        const last = end - start + at;
        yield hidden.clone({ timestamp: last - ROUNDING + (hidden.timestamp - last) * ROUNDING, duration: 0 });
      }
      yield placed;
    }
  }
}

/**
 * The packets of parts of an AAC track. Each starts where the one before ends, unless the file has a real gap there.
 * At a join, packets are left out, or silence is put in, so that the sound stays within a packet of its picture.
 */
export async function* soundPackets(
  parts: AsyncIterable<OpenPart>,
  { codec, sampleRate, numberOfChannels }: AudioDecoderConfig,
): AsyncGenerator<EncodedPacket> {
  let cursor: number | null = null;
  let joining = false;
  const fills = hasSilentFrame(codec, numberOfChannels);
  for await (const { track, start, end, at } of parts) {
    const length = await aacFrameSeconds(track, sampleRate);
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const wanted = packet.timestamp - start + at;
      if (packet.timestamp >= end) break;
      if (joining && cursor !== null && wanted < cursor - length / 2) continue;
      for (; joining && fills && cursor !== null && wanted >= cursor + length * 0.75; cursor += length)
        yield new EncodedPacket(silentFrame(numberOfChannels), 'key', cursor, length);
      joining = false;
      const timestamp: number =
        cursor === null || wanted > cursor + length * 0.75 ? wanted : Math.min(cursor, wanted + length * 0.75);
      yield packet.clone({ timestamp, duration: Math.min(length, end - packet.timestamp) });
      cursor = timestamp + length;
    }
    joining = true;
  }
}

/** HE-AAC's frames are twice as long, and only the packets' times say for sure which kind a track is. */
async function aacFrameSeconds(track: InputTrack, sampleRate: number): Promise<number> {
  const { averagePacketRate } = await track.computePacketStats(16);
  return ((sampleRate / averagePacketRate > 1.5 * AAC_FRAME_SAMPLES ? 2 : 1) * AAC_FRAME_SAMPLES) / sampleRate;
}
