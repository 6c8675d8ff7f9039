import { Track } from '../../../../shared/model/media-info';
import { ByteSource } from '../../../files/byte-source';
import { openInput } from '../io/packet-io';
import { ProbedStream } from './ffprobe';

export interface PacketTrack {
  readonly type: string;
  readonly codec: string | null;
  readonly packets: Track['packets'];
}

const FFMPEG_NAMES: Record<string, string> = { avc: 'h264' };

/** The tracks as Mediabunny sees them: none, for a file that it can't read. */
export async function listPacketTracks(source: ByteSource): Promise<PacketTrack[]> {
  using input = openInput(source);
  try {
    const tracks = (await input.getTracks()).map(async (track) => {
      const [codec, codecString] = await Promise.all([track.getCodec(), track.getCodecParameterString()]);
      return {
        type: track.type,
        codec: codec && (FFMPEG_NAMES[codec] ?? codec),
        packets: codecString ? { trackId: track.id, codecString } : null,
      };
    });
    return await Promise.all(tracks);
  } catch {
    return [];
  }
}

/** The two libraries share no track ids, so tracks are matched by order, and only when both see the same list. */
export function matchPacketTrack(
  stream: ProbedStream,
  streams: readonly ProbedStream[],
  tracks: readonly PacketTrack[],
): Track['packets'] {
  const ours = streams.filter((s) => s.codec_type === stream.codec_type);
  const theirs = tracks.filter((t) => t.type === stream.codec_type);
  const match = theirs[ours.indexOf(stream)];
  return ours.length === theirs.length && match && match.codec === stream.codec_name ? match.packets : null;
}
