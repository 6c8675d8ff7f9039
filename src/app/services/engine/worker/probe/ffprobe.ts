import { toMicroseconds } from '../../../../shared/time/time-range';
import { ByteSource } from '../../../files/byte-source';
import { FfmpegInput, inputPath } from '../ffmpeg/protocol';
import { ffmpegChunks, ffmpegToBytes, FfmpegRun } from '../ffmpeg/run-ffmpeg';

export interface ProbedStream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  codec_tag_string?: string;
  profile?: string;
  start_time?: string;
  duration?: string;
  bit_rate?: string;
  nb_frames?: string;
  extradata_hash?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  r_frame_rate?: string;
  avg_frame_rate?: string;
  has_b_frames?: number;
  pix_fmt?: string;
  field_order?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  color_range?: string;
  sample_rate?: string;
  sample_fmt?: string;
  channels?: number;
  channel_layout?: string;
  bits_per_sample?: number;
  bits_per_raw_sample?: string;
  disposition?: { default: number; attached_pic: number };
  tags?: Record<string, string>;
  side_data_list?: { side_data_type?: string; displaymatrix?: string }[];
}

export interface ProbedPacket {
  stream_index: number;
  pts_time?: string;
  dts_time?: string;
  duration_time?: string;
  size: string;
  flags: string;
  side_data_list?: { side_data_type?: string }[];
}

export interface ProbedHead {
  format?: { format_name: string; start_time?: string; duration?: string; tags?: Record<string, string> };
  streams: ProbedStream[];
  /** The first few seconds. */
  packets: ProbedPacket[];
  /** Some facts show only in the debug log of the pinned core. */
  log: string[];
}

const HEAD_PACKETS = 240;

export function timeUs(text: string | undefined): number | null {
  return text === undefined || text === 'N/A' ? null : toMicroseconds(Number(text));
}

export const packetTimeUs = (packet: ProbedPacket): number | null => timeUs(packet.pts_time) ?? timeUs(packet.dts_time);

const ffprobe = (source: FfmpegInput, args: string[]): FfmpegRun => ({
  tool: 'ffprobe',
  inputs: [source],
  args: ['-protocol_whitelist', 'file', ...args, inputPath(0)],
});

async function report<T>(run: FfmpegRun): Promise<Partial<T>> {
  const text = new TextDecoder().decode(await ffmpegToBytes({ ...run, args: ['-of', 'json', ...run.args] }));
  return text ? (JSON.parse(text) as Partial<T>) : {};
}

export async function probeHead(source: ByteSource): Promise<ProbedHead> {
  const log: string[] = [];
  const sections = ['-show_format', '-show_streams', '-show_packets', '-show_data_hash', 'adler32'];
  const run = ffprobe(source, ['-v', 'level+debug', ...sections, '-read_intervals', `%+#${HEAD_PACKETS}`]);
  return { streams: [], packets: [], ...(await report<ProbedHead>({ ...run, onLog: (line) => log.push(line) })), log };
}

/** The audio streams from which a frame can be decoded among their first packets. */
export async function streamsThatDecode(source: ByteSource): Promise<Set<number>> {
  const args = ['-v', 'quiet', '-select_streams', 'a', '-show_entries', 'frame=stream_index'];
  const run = ffprobe(source, [...args, '-read_intervals', `%+#${HEAD_PACKETS}`]);
  const { frames = [] } = await report<{ frames: { stream_index: number }[] }>(run);
  return new Set(frames.map((frame) => frame.stream_index));
}

/** The packets of an interval in ffprobe's notation, however many there are. */
export async function* probePackets(source: FfmpegInput, interval: string): AsyncGenerator<ProbedPacket[]> {
  const entries = 'packet=stream_index,pts_time,dts_time,duration_time,size,flags';
  const args = ['-v', 'quiet', '-of', 'csv', '-show_entries', entries, '-read_intervals', interval];
  let rest = '';
  for await (const { data } of ffmpegChunks(ffprobe(source, args))) {
    const lines = (rest + new TextDecoder().decode(data)).split('\n');
    rest = lines.pop() ?? '';
    yield lines
      .filter((line) => line.startsWith('packet,'))
      .map((line) => {
        const [, index, pts_time, dts_time, duration_time, size = '0', flags = ''] = line.split(',');
        return { stream_index: Number(index), pts_time, dts_time, duration_time, size, flags };
      });
  }
}
