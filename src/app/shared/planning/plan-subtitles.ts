import { Container } from '../formats/containers';
import { Span } from '../time/timeline';
import { SubtitlePlan } from './video-plan';

const TEXT = /^(subrip|srt|ass|ssa|webvtt|mov_text|text)$/;
const PICTURES_IN_MATROSKA = /^(dvd_subtitle|dvb_subtitle|hdmv_pgs_subtitle)$/;

function codecFor(codec: string, { subtitles }: Container): string | null {
  if (subtitles === 'text') return TEXT.test(codec) ? 'mov_text' : null;
  if (subtitles === 'none') return null;
  return /^(mov_text|text)$/.test(codec)
    ? 'subrip'
    : TEXT.test(codec) || PICTURES_IN_MATROSKA.test(codec)
      ? 'copy'
      : null;
}

/** The subtitles of a clip that the container can hold. */
export function planSubtitles({ clip, media }: Span, container: Container): SubtitlePlan[] {
  return media.subtitles.flatMap(({ index, language, codec: stored }) => {
    const codec = codecFor(stored, container);
    return codec ? [{ sourceId: clip.sourceId, index, language, codec }] : [];
  });
}
