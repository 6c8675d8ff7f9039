import { AudioCodecId } from '../formats/audio-codecs';
import { AudioFileType } from '../formats/audio-formats';
import { FailureError } from '../model/failure';
import { AudioTrack, MediaInfo } from '../model/media-info';
import { TimeRange } from '../time/time-range';

/** The fast routes. When one fails, it is struck and the job is planned again on ffmpeg.wasm. */
export interface Capabilities {
  readonly cores: number;
  readonly packetCopy: boolean;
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
  readonly trackIndex: number;
  readonly range: TimeRange;
  /** Its exact length in the output. Null takes the track to its natural end. */
  readonly samples: number | null;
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

/** What the finished file must be. */
export interface Expected {
  readonly durationUs: number;
  /** How far its length may fall short of, or pass, `durationUs`. */
  readonly shorterByUs: number;
  readonly longerByUs: number;
  readonly sizeBytes: number;
  readonly sound: readonly { readonly codec: string; readonly channels: number }[];
}

export interface AudioFilePlan {
  readonly kind: 'audio';
  readonly fileType: AudioFileType;
  readonly sound: SoundEncoding | SoundCopy;
  readonly recordedAt: string | null;
  readonly expected: Expected;
  /** The most disk that the job uses at once. */
  readonly peakBytes: number;
  readonly lossless: boolean;
  /** What the user should know before starting. */
  readonly notes: readonly string[];
}

export type Plan = AudioFilePlan;
