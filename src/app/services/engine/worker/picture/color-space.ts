import { Colour } from '../../../../shared/model/media-info';

/** FFmpeg and WebCodecs share these names. One that WebCodecs doesn't know is left unsaid. */
export function colorSpaceOf({ matrix, primaries, transfer, fullRange }: Colour): VideoColorSpaceInit {
  const among = <T extends string>(value: string | null, ...known: T[]) => known.find((name) => name === value);
  return {
    matrix: among(matrix, 'bt709', 'bt470bg', 'smpte170m'),
    primaries: among(primaries, 'bt709', 'bt470bg', 'smpte170m'),
    transfer: among(transfer, 'bt709', 'smpte170m', 'iec61966-2-1'),
    fullRange,
  };
}
