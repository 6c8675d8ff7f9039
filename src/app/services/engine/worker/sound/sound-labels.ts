/** An audio file's tags and cover, as each engine takes them. */
import { MetadataTags } from 'mediabunny';
import { Tags } from '../../../../shared/model/media-info';
import { metadataArgs } from '../ffmpeg/arguments';
import { packetTags } from '../io/packet-io';

export interface SoundLabels {
  readonly recordedAt: string | null;
  readonly tags?: Partial<Tags>;
  /** A JPEG. */
  readonly cover?: Uint8Array<ArrayBuffer> | null;
}

const COVER_TYPE = 'image/jpeg';
const FRONT_COVER = 3;

export function packetLabels({ recordedAt, tags, cover }: SoundLabels): MetadataTags {
  const images = cover && { images: [{ data: cover, mimeType: COVER_TYPE, kind: 'coverFront' as const }] };
  return { ...packetTags(recordedAt), ...tags, ...images };
}

/** Each tag is one argument, in which only the first `=` means anything. */
export function tagArgs({ recordedAt, tags }: SoundLabels): string[] {
  const all = Object.entries({ ...tags, date: recordedAt?.slice(0, 10) }).filter(([, text]) => text);
  return [...metadataArgs(recordedAt), ...all.flatMap(([name, text]) => ['-metadata', `${name}=${text}`])];
}

/** Ogg has no picture track: its cover is a comment that holds a FLAC picture block. */
export function oggCoverArgs(cover: Uint8Array): string[] {
  const word = (value: number) => String.fromCharCode(...[24, 16, 8, 0].map((shift) => (value >>> shift) & 255));
  // The description is empty, and the size and colours, which are optional, are left at zero.
  const header = word(FRONT_COVER) + word(COVER_TYPE.length) + COVER_TYPE + word(0).repeat(5) + word(cover.length);
  const block = header + Array.from(cover, (byte) => String.fromCharCode(byte)).join('');
  return ['-metadata:s:a', `METADATA_BLOCK_PICTURE=${btoa(block)}`];
}
