import { AudioCodecId } from './audio-codecs';
import { AudioFileType } from './audio-formats';

export type VideoCodecId = 'h264' | 'mpeg4' | 'mpeg2video';

export interface Container extends AudioFileType {
  readonly hint: string;
  /** What its usual players play, and so what may be copied into it. Null for anything. */
  readonly pictures: readonly string[] | null;
  readonly sounds: readonly string[] | null;
  /** What is encoded for it. */
  readonly pictureCodec: VideoCodecId;
  readonly soundCodec: AudioCodecId;
  /** Whether players honour a rotation in its header. */
  readonly rotates: boolean;
  readonly holdsSeveralSounds: boolean;
  /** `text`: converted to its own text format. `any`: copied. */
  readonly subtitles: 'text' | 'any' | 'none';
  /** Whether Mediabunny writes it. */
  readonly byPackets: boolean;
}

const H264_AAC = {
  pictures: ['h264'],
  sounds: ['aac'],
  pictureCodec: 'h264',
  soundCodec: 'aac',
  rotates: false,
  holdsSeveralSounds: true,
  subtitles: 'none',
  byPackets: false,
} as const;
const THIRD_GENERATION = { ...H264_AAC, rotates: true, subtitles: 'text' } as const;
const MP4_FAMILY = { ...THIRD_GENERATION, pictures: ['h264', 'hevc'], byPackets: true } as const;
const MPEG = {
  ...H264_AAC,
  pictures: ['mpeg2video'],
  sounds: ['mp2'],
  pictureCodec: 'mpeg2video',
  soundCodec: 'mp2',
  // FFmpeg's `mpeg` muxer writes the MPEG-1 kind of program stream.
  muxer: 'vob',
  mimeType: 'video/mpeg',
  hint: 'MPEG-2, for DVD tools and old players',
} as const;

/** The containers that can be written, in the order in which they are offered. */
export const CONTAINERS = {
  mp4: { ...MP4_FAMILY, extension: 'mp4', muxer: 'mp4', mimeType: 'video/mp4', hint: 'Plays everywhere' },
  mov: {
    ...MP4_FAMILY,
    extension: 'mov',
    muxer: 'mov',
    mimeType: 'video/quicktime',
    hint: 'For Apple devices and editors',
  },
  m4v: {
    ...MP4_FAMILY,
    extension: 'm4v',
    muxer: 'mp4',
    mimeType: 'video/x-m4v',
    hint: 'MP4 as the Apple TV app names it',
  },
  mkv: {
    ...H264_AAC,
    pictures: null,
    sounds: null,
    subtitles: 'any',
    extension: 'mkv',
    muxer: 'matroska',
    mimeType: 'video/x-matroska',
    hint: 'Holds any picture, sound and subtitles',
  },
  avi: {
    ...H264_AAC,
    pictures: ['mpeg4'],
    sounds: ['mp3'],
    pictureCodec: 'mpeg4',
    soundCodec: 'mp3',
    extension: 'avi',
    muxer: 'avi',
    mimeType: 'video/x-msvideo',
    hint: 'For old TVs, car players and Windows',
  },
  flv: {
    ...H264_AAC,
    holdsSeveralSounds: false,
    extension: 'flv',
    muxer: 'flv',
    mimeType: 'video/x-flv',
    hint: 'For streaming servers',
  },
  ts: {
    ...H264_AAC,
    pictures: ['h264', 'hevc'],
    sounds: ['aac', 'ac3'],
    extension: 'ts',
    muxer: 'mpegts',
    mimeType: 'video/mp2t',
    hint: 'For TVs and broadcast tools',
  },
  mpg: { ...MPEG, extension: 'mpg' },
  mpeg: { ...MPEG, extension: 'mpeg' },
  '3gp': { ...THIRD_GENERATION, extension: '3gp', muxer: '3gp', mimeType: 'video/3gpp', hint: 'For simple phones' },
  '3g2': {
    ...THIRD_GENERATION,
    extension: '3g2',
    muxer: '3g2',
    mimeType: 'video/3gpp2',
    hint: 'For simple CDMA phones',
  },
} as const satisfies Record<string, Container>;

export type ContainerId = keyof typeof CONTAINERS;
export const CONTAINER_IDS = Object.keys(CONTAINERS) as ContainerId[];

/** Containers with the same content, which only a file's name tells apart. */
const TWINS: readonly (readonly ContainerId[])[] = [
  ['mpg', 'mpeg'],
  ['mp4', 'm4v'],
];

/** The container that a source is in, if it is one that can be written. */
export function containerOf({
  fileName,
  media,
}: {
  fileName: string;
  media: { container: string };
}): ContainerId | null {
  const own = CONTAINER_IDS.find((id) => id === media.container);
  if (!own) return null;
  return TWINS.find((twins) => twins.includes(own))?.find((id) => fileName.toLowerCase().endsWith(`.${id}`)) ?? own;
}

/** Export Settings' first choice: the source's container if phones play it, else MP4. */
export function playableContainerOf(source: Parameters<typeof containerOf>[0]): ContainerId {
  const own = containerOf(source);
  return own && CONTAINERS[own].rotates ? own : 'mp4';
}
