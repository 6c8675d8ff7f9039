import { AudioCodecId } from '../formats/audio-codecs';
import { AudioFileType } from '../formats/audio-formats';
import { Rotation } from '../geometry/orientation';
import { Size } from '../geometry/rect';
import { FailureError } from '../model/failure';
import { AudioTrack, MediaInfo } from '../model/media-info';
import { TimeRange } from '../time/time-range';
import type { Labels } from './plan-labels';
import { Fitting } from './size-fitting';
import type { GifPlan, VideoPlan } from './video-plan';

/** What a plan may use. A route that fails is struck from here, and the job is planned again. */
export interface Capabilities {
  readonly cores: number;
  /** Mediabunny's reading and writing of packets. */
  readonly packetCopy: boolean;
  /** Copying a video's tracks at all. */
  readonly streamCopy: boolean;
  /** The codec strings that WebCodecs decodes here. */
  readonly decoders: readonly string[];
  readonly encodesH264: boolean;
  /** Set once an output has missed its size limit. */
  readonly fitting: Fitting | null;
}

export type MediaById = Readonly<Record<string, MediaInfo>>;

export function bySourceId<T>(table: Readonly<Record<string, T>>, sourceId: string): T {
  const entry = table[sourceId];
  if (!entry) throw new FailureError({ code: 'source-gone' });
  return entry;
}

export interface PcmFormat {
  readonly sampleRate: number;
  readonly channels: number;
  /** FFmpeg's name for the layout. */
  readonly layout: string;
  readonly sampleFormat: 's16' | 's24' | 's32' | 'f32';
}

export const bytesPerSample = ({ channels, sampleFormat }: PcmFormat): number =>
  (channels * Number(sampleFormat.slice(1))) / 8;

/** One clip's sound. */
export interface SoundPiece {
  readonly sourceId: string;
  /** Null for silence. */
  readonly trackIndex: number | null;
  readonly range: TimeRange;
  /** Its exact length in the output. Null takes the track to its natural end. */
  readonly samples: number | null;
  readonly speed?: number;
  readonly reverse?: boolean;
  /** Where it meets other sound, and so fades for a moment to avoid a click. */
  readonly fadesAtUs?: TimeRange;
}

export interface SoundEncoding {
  readonly action: 'encode';
  readonly codec: AudioCodecId;
  readonly bitrateKbps: number | null;
  readonly pcm: PcmFormat;
  readonly pieces: readonly [SoundPiece, ...SoundPiece[]];
  readonly durationUs: number;
  readonly workers: number;
}

export interface SoundCopy {
  readonly action: 'copy';
  readonly engine: 'packets' | 'ffmpeg';
  readonly sourceId: string;
  readonly track: AudioTrack;
  readonly range: TimeRange;
}

export interface ExpectedLength {
  readonly durationUs: number;
  /** How far it may fall short of, or pass, `durationUs`. */
  readonly shorterByUs: number;
  readonly longerByUs: number;
}

/** What the finished file must be. */
export interface Expected extends ExpectedLength {
  readonly sizeBytes: number;
  readonly sound: readonly { readonly codec: string; readonly channels: number; readonly reachesUs?: number }[];
  readonly picture?: ExpectedLength & { readonly codec: string; readonly size: Size; readonly rotation: Rotation };
}

export interface PlanSummary {
  readonly expected: Expected;
  /** The most disk that the job uses at once. */
  readonly peakBytes: number;
  /** What the user should know before starting. */
  readonly notes: readonly string[];
}

export interface AudioFilePlan extends PlanSummary {
  readonly kind: 'audio';
  readonly fileType: AudioFileType;
  readonly sound: SoundEncoding | SoundCopy;
  readonly recordedAt: string | null;
  readonly labels: Labels;
  readonly lossless: boolean;
}

export type Plan = AudioFilePlan | VideoPlan | GifPlan;
