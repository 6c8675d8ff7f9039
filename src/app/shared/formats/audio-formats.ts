import { AudioCodecId } from './audio-codecs';

export interface AudioFileType {
  readonly extension: string;
  /** FFmpeg's name for the muxer. */
  readonly muxer: string;
  readonly mimeType: string;
}

export interface AudioFormat extends AudioFileType {
  readonly codec: AudioCodecId;
  readonly hint: string;
}

/** The formats that Extract Audio offers, in the order it shows them. */
export const AUDIO_FORMATS = {
  mp3: { extension: 'mp3', muxer: 'mp3', mimeType: 'audio/mpeg', codec: 'mp3', hint: 'Plays everywhere' },
  aac: { extension: 'aac', muxer: 'adts', mimeType: 'audio/aac', codec: 'aac', hint: 'A bare AAC stream' },
  m4a: { extension: 'm4a', muxer: 'mp4', mimeType: 'audio/mp4', codec: 'aac', hint: 'AAC for music and podcast apps' },
  wav: { extension: 'wav', muxer: 'wav', mimeType: 'audio/wav', codec: 'pcm', hint: 'Uncompressed, for editing' },
  flac: { extension: 'flac', muxer: 'flac', mimeType: 'audio/flac', codec: 'flac', hint: 'Lossless, smaller than WAV' },
  ogg: { extension: 'ogg', muxer: 'ogg', mimeType: 'audio/ogg', codec: 'vorbis', hint: 'Vorbis, an open format' },
} as const satisfies Record<string, AudioFormat>;

export type AudioFormatId = keyof typeof AUDIO_FORMATS;
export const AUDIO_FORMAT_IDS = Object.keys(AUDIO_FORMATS) as AudioFormatId[];

export const BITRATES_KBPS = [128, 192, 256, 320] as const;
export const DEFAULT_BITRATE_KBPS = 192;
export const SPEECH_KBPS = 64;

const bare = (extension: string, mimeType: string, muxer = extension): AudioFileType => ({
  extension,
  muxer,
  mimeType,
});

const NATURAL_TYPES: Record<string, AudioFileType> = {
  aac: AUDIO_FORMATS.m4a,
  alac: { ...AUDIO_FORMATS.m4a, muxer: 'ipod' },
  mp3: AUDIO_FORMATS.mp3,
  vorbis: AUDIO_FORMATS.ogg,
  opus: bare('opus', 'audio/ogg'),
  mp2: bare('mp2', 'audio/mpeg'),
  ac3: bare('ac3', 'audio/ac3'),
  eac3: bare('eac3', 'audio/eac3'),
  dts: bare('dts', 'audio/vnd.dts'),
  amr_nb: bare('amr', 'audio/amr'),
  amr_wb: bare('awb', 'audio/amr-wb', 'amr'),
  wmav1: bare('wma', 'audio/x-ms-wma', 'asf'),
  wmav2: bare('wma', 'audio/x-ms-wma', 'asf'),
};

/** The file type in which a track of this codec is usually kept, if it has one. */
export const naturalFileType = (codec: string): AudioFileType | undefined => NATURAL_TYPES[codec];
