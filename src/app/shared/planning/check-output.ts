import { displaySize } from '../geometry/geometry';
import { MediaInfo } from '../model/media-info';
import { lengthUs } from '../time/time-range';
import { formatTimecode } from '../time/timecode';
import { Expected, ExpectedLength } from './plan';

const time = (us: number) => formatTimecode(us, 'milliseconds');

function lengthMismatch(what: string, expected: ExpectedLength, durationUs: number): string | null {
  const excessUs = durationUs - expected.durationUs;
  const fits = excessUs >= -expected.shorterByUs && excessUs <= expected.longerByUs;
  return fits ? null : `${what} lasted ${time(durationUs)} instead of ${time(expected.durationUs)}.`;
}

function soundMismatch(expected: Expected['sound'], { audio }: MediaInfo): string | null {
  const describe = (tracks: Expected['sound']) => tracks.map((t) => `${t.codec} × ${t.channels}`).join(', ') || 'none';
  if (describe(audio) !== describe(expected))
    return `Its sound was ${describe(audio)} instead of ${describe(expected)}.`;
  const short = audio.find((track, index) => track.endUs < (expected[index]?.reachesUs ?? 0));
  return short ? `Its sound stopped early, at ${time(short.endUs)}.` : null;
}

function pictureMismatch(expected: NonNullable<Expected['picture']>, { video }: MediaInfo): string | null {
  if (video?.codec !== expected.codec)
    return `Its picture was ${video?.codec ?? 'missing'} instead of ${expected.codec}.`;
  const size = displaySize(video);
  // Containers round a pixel's shape differently.
  const misshapen = (['width', 'height'] as const).some(
    (side) => Math.abs(size[side] / expected.size[side] - 1) > 0.02,
  );
  if (misshapen || video.orientation.rotation !== expected.rotation) return 'Its picture had the wrong shape or turn.';
  return lengthMismatch('Its picture', expected, lengthUs(video));
}

/** How the finished file differs from its plan, as a sentence. Null when it matches. */
export function findMismatch(expected: Expected, output: MediaInfo): string | null {
  return (
    soundMismatch(expected.sound, output) ??
    (expected.picture && pictureMismatch(expected.picture, output)) ??
    lengthMismatch('It', expected, output.durationUs)
  );
}
