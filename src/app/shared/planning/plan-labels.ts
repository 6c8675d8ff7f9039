import { AudioFileType } from '../formats/audio-formats';
import { AudioOutput } from '../model/export-request';
import { MediaInfo, Tags } from '../model/media-info';

export interface Cover {
  readonly sourceId: string;
  /** The time of a frame of the video, or null for the source's own cover. */
  readonly atUs: number | null;
}

/** What an audio file says about itself. */
export interface Labels {
  /** Only those that have text. */
  readonly tags: Partial<Tags>;
  readonly cover: Cover | null;
}

/** By FFmpeg's name for the muxer. The bare streams that are missing here have no place for either. */
const HOLDS_COVER = ['mp3', 'adts', 'mp4', 'ipod', 'flac', 'ogg', 'opus'];
const HOLDS_TAGS = [...HOLDS_COVER, 'wav', 'asf'];
export const LONGEST_TAG = 500;

export const holdsTags = ({ muxer }: AudioFileType): boolean => HOLDS_TAGS.includes(muxer);
export const holdsCover = ({ muxer }: AudioFileType): boolean => HOLDS_COVER.includes(muxer);

/** One line. In several formats, a zero byte would end the tag. */
const asTag = (text: string) => [...text.replace(/\p{Cc}+/gu, ' ').trim()].slice(0, LONGEST_TAG).join('');

export function planLabels(sourceId: string, output: AudioOutput, media: MediaInfo, fileType: AudioFileType): Labels {
  const wanted = holdsTags(fileType) ? Object.entries<string>({ ...media.tags, ...output.tags }) : [];
  return {
    tags: Object.fromEntries(wanted.map(([name, text]) => [name, asTag(text)] as const).filter(([, text]) => text)),
    cover: holdsCover(fileType) ? coverOf(sourceId, output.cover, media) : null,
  };
}

/** A frame is never the default: it would show a picture to someone who was only meant to hear. */
export function coverOf(sourceId: string, choice: AudioOutput['cover'] = 'own', media: MediaInfo): Cover | null {
  const { video, coverIndex } = media;
  if (choice === 'none') return null;
  if (choice === 'own' || !video?.decodes) return coverIndex === null ? null : { sourceId, atUs: null };
  return { sourceId, atUs: Math.round(video.startUs + choice.frameAt * (video.endUs - 1 - video.startUs)) };
}
