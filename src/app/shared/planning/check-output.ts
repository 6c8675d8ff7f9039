import { MediaInfo } from '../model/media-info';
import { formatTimecode } from '../time/timecode';
import { Expected } from './plan';

/** How the finished file differs from its plan, as a sentence. Null when it matches. */
export function findMismatch(expected: Expected, output: MediaInfo): string | null {
  const describe = (tracks: Expected['sound']) => tracks.map((t) => `${t.codec} × ${t.channels}`).join(', ') || 'none';
  if (describe(output.audio) !== describe(expected.sound)) {
    return `Its sound was ${describe(output.audio)} instead of ${describe(expected.sound)}.`;
  }
  const excessUs = output.durationUs - expected.durationUs;
  if (excessUs < -expected.shorterByUs || excessUs > expected.longerByUs) {
    const time = (us: number) => formatTimecode(us, 'milliseconds');
    return `It lasted ${time(output.durationUs)} instead of ${time(expected.durationUs)}.`;
  }
  return null;
}
