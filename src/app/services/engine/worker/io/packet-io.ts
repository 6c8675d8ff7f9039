import { Input, InputTrack, MATROSKA, MetadataTags, MP4, MPEG_TS, QTFF, WEBM } from 'mediabunny';
import { Track } from '../../../../shared/model/media-info';
import { ByteSource } from '../../../files/byte-source';
import { ChunkWriter } from '../../../files/worker/disk-file';
import { PacketSource } from './packet-source';
import { PacketTarget } from './packet-target';

/** Only formats with a sure signature: given all of them, Mediabunny can take an MPG for an MP3. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, MPEG_TS];

/** A copy is as fast as its reads. A decoder is slower than any, and needs the memory. */
const BLOCK_BYTES = { copying: 4 * 2 ** 20, decoding: 2 ** 20 };

export const openInput = (source: ByteSource, use: keyof typeof BLOCK_BYTES = 'decoding'): Input =>
  new Input({ formats: FORMATS, source: new PacketSource(source, BLOCK_BYTES[use]) });

export async function findTrack(input: Input, track: Track): Promise<InputTrack> {
  const found = (await input.getTracks()).find(({ id }) => id === track.packets?.trackId);
  if (!found) throw new Error(`Track ${track.index} was not found.`);
  return found;
}

export const diskTarget = (write: ChunkWriter): PacketTarget => new PacketTarget(write);

/** Only the recording date is carried over. */
export function packetTags(recordedAt: string | null): MetadataTags {
  return recordedAt ? { date: new Date(recordedAt), creationTime: new Date(recordedAt) } : { creationTime: null };
}
