/** Facts that ffprobe doesn't state outright, read from the first packets and from its log. */
import { SECOND_US } from '../../../../shared/time/time-range';
import { tagOf } from './describe-streams';
import { packetTimeUs, ProbedHead, ProbedPacket, ProbedStream, timeUs } from './ffprobe';

export const packetsOf = (stream: ProbedStream, head: ProbedHead): ProbedPacket[] =>
  head.packets.filter((packet) => packet.stream_index === stream.index);

/** When the stream is first seen or heard. A recording that starts between key frames shows nothing until the next. */
export function startOf(stream: ProbedStream, head: ProbedHead): number {
  const packets = packetsOf(stream, head);
  const declaredUs = timeUs(stream.start_time);
  const firstKey = packets.find((packet) => packet.flags.includes('K'));
  const keyUs = firstKey ? packetTimeUs(firstKey) : null;
  if (declaredUs !== null && (firstKey === packets[0] || stream.codec_type !== 'video')) return declaredUs;
  return keyUs ?? declaredUs ?? 0;
}

/** Where the header says that the file ends, in its own timestamps. */
export function declaredEnd({ format }: ProbedHead, demuxer: string): number {
  const countsFromZero = /^(matroska|flv|mov)$/.test(demuxer);
  return (countsFromZero ? 0 : (timeUs(format?.start_time) ?? 0)) + (timeUs(format?.duration) ?? 0);
}

export const isEstimate = (head: ProbedHead): boolean =>
  head.log.some((line) => line.includes('Estimating duration from bitrate'));

/** The entries of the stream's MP4 edit list that play something. */
export function editCount(stream: ProbedStream, head: ProbedHead): number {
  const entry = new RegExp(`Processing st: ${stream.index}, edit list \\d+ - media time: \\d`);
  return head.log.filter((line) => entry.test(line)).length;
}

function isSupported(stream: ProbedStream, head: ProbedHead): boolean {
  const unsupported = new RegExp(`Unsupported codec with id \\d+ for input stream ${stream.index}$`);
  // The core's AV1 decoder only drives hardware, of which it has none.
  return stream.codec_name !== 'av1' && !head.log.some((line) => unsupported.test(line));
}

/** A picture that has a decoder, which found no frame in it. */
export const isGarbled = (stream: ProbedStream | undefined, head: ProbedHead): boolean =>
  stream !== undefined && isSupported(stream, head) && !hasDecoder(stream, head);

export function hasDecoder(stream: ProbedStream, head: ProbedHead): boolean {
  const understood =
    stream.codec_type === 'video' ? stream.pix_fmt && stream.width : Number(stream.sample_rate) && stream.channels;
  return isSupported(stream, head) && Boolean(understood);
}

export function isEncrypted({ streams, packets }: ProbedHead): boolean {
  return (
    streams.some((s) => /^(enc[av]|drm[si]|aavd)$/.test(s.codec_tag_string ?? '') || tagOf(s.tags, 'enc_key_id')) ||
    [...streams, ...packets].some((item) =>
      item.side_data_list?.some((data) => data.side_data_type?.startsWith('Encryption')),
    )
  );
}

export function sampledBitrate(stream: ProbedStream, head: ProbedHead): number {
  const packets = packetsOf(stream, head);
  const times = packets.flatMap((packet) => packetTimeUs(packet) ?? []);
  const spanUs = Math.max(...times) - Math.min(...times);
  const bytes = packets.slice(1).reduce((sum, packet) => sum + Number(packet.size), 0);
  return spanUs > 0 ? Math.round((bytes * 8 * SECOND_US) / spanUs) : 0;
}

export function recordingDate(tags: Record<string, string>): string | null {
  const time = Date.parse(tagOf(tags, 'com.apple.quicktime.creationdate') ?? tagOf(tags, 'creation_time') ?? '');
  return time > 0 ? new Date(time).toISOString() : null;
}
