import { orientationOfMatrix, UPRIGHT } from '../../../../shared/geometry/orientation';
import { AudioTrack, Track, VideoTrack } from '../../../../shared/model/media-info';
import { Rational, valueOf } from '../../../../shared/time/rational';
import { frameUs } from '../../../../shared/time/sampling';
import { SECOND_US } from '../../../../shared/time/time-range';
import { packetTimeUs, ProbedPacket, ProbedStream, timeUs } from './ffprobe';

const LOSSLESS = /^(pcm_[suf]\d|pcm_dvd|pcm_bluray|flac|alac|truehd|mlp|wavpack|tta|ape|wmalossless)/;

/** Tag names differ in case between containers. */
export function tagOf(tags: Record<string, string> | undefined, name: string): string | null {
  return Object.entries(tags ?? {}).find(([key]) => key.toLowerCase() === name)?.[1] ?? null;
}

export function languageOf(stream: ProbedStream): string | null {
  const language = tagOf(stream.tags, 'language');
  return language && /^(?!und)[a-z]{3}$/.test(language) ? language : null;
}

const known = (value: string | undefined) => (value && !/^(unknown|reserved)/.test(value) ? value : null);

function parseRational(text: string | undefined): Rational | null {
  const [num = 0, den = 0] = (text ?? '').split(/[:/]/).map(Number);
  return num > 0 && den > 0 ? { num, den } : null;
}

export function describeAudio(stream: ProbedStream, track: Track): AudioTrack {
  return {
    ...track,
    sampleRate: Number(stream.sample_rate ?? 0),
    channels: stream.channels ?? 0,
    channelLayout: known(stream.channel_layout),
    depth: depthOf(stream),
    language: languageOf(stream),
    title: tagOf(stream.tags, 'title'),
    isDefault: stream.disposition?.default === 1,
    setupHash: stream.extradata_hash ?? null,
  };
}

function depthOf(stream: ProbedStream): AudioTrack['depth'] {
  if (!LOSSLESS.test(stream.codec_name ?? '') && stream.profile !== 'DTS-HD MA') return null;
  if (/^(flt|dbl)/.test(stream.sample_fmt ?? '')) return 'float';
  const bits = Number(stream.bits_per_raw_sample) || stream.bits_per_sample || 16;
  return bits <= 16 ? 16 : bits <= 24 ? 24 : 32;
}

export function describeVideo(stream: ProbedStream, track: Track, packets: readonly ProbedPacket[]): VideoTrack {
  const matrix = stream.side_data_list?.find((data) => data.displaymatrix)?.displaymatrix;
  const [a = 0, b = 0, , c = 0, d = 0] = matrix?.replace(/\d+:/g, '').trim().split(/\s+/).map(Number) ?? [];
  const timing = frameTiming(stream, packets);
  return {
    ...track,
    width: stream.width ?? 0,
    height: stream.height ?? 0,
    pixelAspect: parseRational(stream.sample_aspect_ratio) ?? { num: 1, den: 1 },
    orientation: matrix ? orientationOfMatrix(a, b, c, d) : UPRIGHT,
    ...timing,
    hidesFrames: packets[0]?.flags.includes('D') ?? false,
    lateByUs: packets[0]?.pts_time === undefined ? Math.round((stream.has_b_frames ?? 0) * frameUs(timing)) : 0,
    pixelFormat: known(stream.pix_fmt),
    colour: {
      matrix: known(stream.color_space),
      primaries: known(stream.color_primaries),
      transfer: known(stream.color_transfer),
      fullRange: stream.color_range === 'pc',
    },
    interlaced: /^[tb][tb]$/.test(stream.field_order ?? ''),
    setupHash: stream.extradata_hash ?? null,
  };
}

/** A header gives two rates, and either can be wrong (fields, empty frames, a time base). The packets settle it. */
function frameTiming(
  stream: ProbedStream,
  packets: readonly ProbedPacket[],
): Pick<VideoTrack, 'frameRate' | 'variableRate'> {
  // An MPG stamps only some of its frames, and keeps a steady rate.
  const partlyStamped =
    new Set(packets.map((packet) => packet.pts_time === undefined)).size > 1 && packets[0]?.pts_time !== undefined;
  const times = packets
    .flatMap((packet) => (partlyStamped ? timeUs(packet.dts_time) : packetTimeUs(packet)) ?? [])
    .sort((x, y) => x - y);
  // Frames are stored out of order, so the last few may have neighbours that weren't read.
  const gaps = times.slice(1, times.length > 24 ? -8 : undefined).map((time, i) => time - (times[i] ?? 0));
  const usualGapUs = gaps.toSorted((x, y) => x - y)[gaps.length >> 1];
  const [base, average] = [parseRational(stream.r_frame_rate), parseRational(stream.avg_frame_rate)];
  if (!usualGapUs) return { frameRate: base ?? average ?? { num: 25, den: 1 }, variableRate: false };

  // Matroska rounds timestamps to milliseconds.
  const isUsual = (gapUs: number) => Math.abs(gapUs - usualGapUs) <= 1100;
  const frameRate = [base, average].find((rate) => rate && isUsual(SECOND_US / valueOf(rate))) ?? {
    num: SECOND_US,
    den: usualGapUs,
  };
  const slowsLater = average !== null && valueOf(average) < valueOf(frameRate) * 0.995;
  return { frameRate, variableRate: !partlyStamped && (slowsLater || !gaps.every(isUsual)) };
}
