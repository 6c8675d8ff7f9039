import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { Orientation, UPRIGHT } from '../../../../shared/geometry/orientation';
import { VideoTrack } from '../../../../shared/model/media-info';
import { bySourceId } from '../../../../shared/planning/plan';
import { toMicroseconds, toSeconds } from '../../../../shared/time/time-range';
import { findTrack, packetTags } from '../io/packet-io';
import { writeAside } from '../io/write-aside';
import { Job } from '../job';
import { OpenInputs } from './open-inputs';
import { OpenPart, picturePackets, soundPackets } from './packet-streams';
import { MuxTrack } from './staged-track';

export interface PacketTrack {
  readonly from: MuxTrack;
  /** For a picture. */
  readonly orientation?: Orientation;
  readonly language?: string | null;
  readonly title?: string | null;
}

interface Lane {
  readonly packets: AsyncGenerator<EncodedPacket>;
  readonly add: (packet: EncodedPacket) => Promise<void>;
  next?: EncodedPacket;
}

/** Writes an MP4 or MOV with Mediabunny. It gets no metadata but the date. */
export async function muxPackets(
  tracks: readonly PacketTrack[],
  file: { path: string; muxer: string; recordedAt: string | null },
  job: Job,
): Promise<File> {
  using inputs = new OpenInputs();
  return await writeAside(file.path, async (target) => {
    const format = new (file.muxer === 'mov' ? MovOutputFormat : Mp4OutputFormat)({ fastStart: false });
    const output = new Output({ format, target });
    const lanes: Lane[] = [];
    for (const track of tracks) lanes.push(await addTrack(output, track, inputs, job));
    output.setMetadataTags(packetTags(file.recordedAt));
    await output.start();

    // Always the earliest packet next, so that each source is read once, from start to end.
    const advance = async (lane: Lane) => (lane.next = (await lane.packets.next()).value as EncodedPacket | undefined);
    for (const lane of lanes) await advance(lane);
    for (;;) {
      const lane = lanes.reduce((a, b) => ((b.next?.timestamp ?? Infinity) < (a.next?.timestamp ?? Infinity) ? b : a));
      if (!lane.next) break;
      job.onTime(toMicroseconds(lane.next.timestamp));
      await lane.add(lane.next);
      await advance(lane);
    }
    await output.finalize();
  });
}

async function* openParts(from: MuxTrack, inputs: OpenInputs, job: Job): AsyncGenerator<OpenPart> {
  if ('file' in from) {
    const [track] = await inputs.take(from.file).getTracks();
    if (track) yield { track, start: 0, end: Infinity, at: 0 };
    return;
  }
  for (const { sourceId, track, range, atUs } of from.parts) {
    const { bytes, media } = bySourceId(job.sources, sourceId);
    // Only an MP4's edit list, or the next clip, ends a track before its packets do.
    const joined = from.parts.length > 1;
    const endUs = joined ? range.endUs : /^(mkv|webm|ts)$/.test(media.container) ? Infinity : track.endUs;
    const [start, end] = [toSeconds(media.originUs + range.startUs), toSeconds(media.originUs + endUs)];
    yield { track: await findTrack(inputs.take(bytes), track), start, end, at: toSeconds(atUs) };
    inputs.release(bytes);
  }
}

async function addTrack(
  output: Output,
  { from, orientation = UPRIGHT, language, title }: PacketTrack,
  inputs: OpenInputs,
  job: Job,
): Promise<Lane> {
  const rest = openParts(from, inputs, job);
  const first = await rest.next();
  const track = first.done ? undefined : first.value.track;
  const parts = (async function* () {
    if (!first.done) yield first.value;
    yield* rest;
  })();
  if (track?.isVideoTrack()) {
    const [codec, decoderConfig] = await Promise.all([track.getCodec(), track.getDecoderConfig()]);
    if (!codec || !decoderConfig) throw new Error('The picture has no codec.');
    const sink = new EncodedVideoPacketSource(codec);
    output.addVideoTrack(sink, { rotation: orientation.rotation, flip: orientation.mirrored });
    const video = 'parts' in from ? (from.parts[0].track as VideoTrack) : undefined;
    return { packets: picturePackets(parts, video), add: (packet) => sink.add(packet, { decoderConfig }) };
  }
  const [codec, decoderConfig] = track?.isAudioTrack()
    ? await Promise.all([track.getCodec(), track.getDecoderConfig()])
    : [];
  if (!codec || !decoderConfig) throw new Error('The sound has no codec.');
  const sink = new EncodedAudioPacketSource(codec);
  const disposition = { default: !output.tracks.some((other) => other.isAudioTrack()) };
  output.addAudioTrack(sink, { languageCode: language ?? undefined, name: title ?? undefined, disposition });
  return {
    packets: soundPackets(parts, decoderConfig),
    add: (packet) => sink.add(packet, { decoderConfig }),
  };
}
