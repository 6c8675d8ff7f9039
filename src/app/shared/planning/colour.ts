import { Size } from '../geometry/rect';
import { Colour, VideoTrack } from '../model/media-info';

export type Matrix = 'bt601' | 'bt709' | 'bt2020';

export const BT709: Colour = { matrix: 'bt709', primaries: 'bt709', transfer: 'bt709', fullRange: false };

export const isHdr = ({ colour }: VideoTrack): boolean => /^(arib-std-b67|smpte2084)$/.test(colour.transfer ?? '');
export const isYuv = (video: VideoTrack): boolean => !/rgb|bgr|gbr|pal|gray/.test(video.pixelFormat ?? '');
export const hasAlpha = (video: VideoTrack): boolean =>
  /rgba|bgra|argb|abgr|yuva|gbrap|pal8/.test(video.pixelFormat ?? '');
/** 8-bit 4:2:0, the only kind that every player takes. */
export const isPlain = (video: VideoTrack): boolean => /^yuvj?420p$/.test(video.pixelFormat ?? '');

/** For a picture that doesn't say, players go by its size. */
export function matrixOf({ matrix }: Colour, { width, height }: Size): Matrix {
  if (matrix === null) return Math.min(width, height) > 576 ? 'bt709' : 'bt601';
  return matrix.startsWith('bt2020') ? 'bt2020' : matrix === 'bt709' ? 'bt709' : 'bt601';
}

export const statedMatrix = (matrix: Matrix): string =>
  ({ bt601: 'smpte170m', bt709: 'bt709', bt2020: 'bt2020nc' })[matrix];

/** Whether a source's values already mean in the output what they meant in the source. */
export function sharesColour(video: VideoTrack, colour: Colour, size: Size): boolean {
  const sameCoding =
    matrixOf(video.colour, video) === matrixOf(colour, size) && video.colour.fullRange === colour.fullRange;
  return sameCoding && isYuv(video) && !isHdr(video);
}

/** The sources' own colour where they agree, so that no value has to change. Otherwise BT.709. */
export function outputColour(videos: readonly [VideoTrack, ...VideoTrack[]], size: Size): Colour {
  const [first] = videos;
  const matrix = matrixOf(first.colour, first);
  // A picture scaled across the line that players go by has to say what it is.
  const stated = first.colour.matrix ?? (matrixOf(first.colour, size) === matrix ? null : statedMatrix(matrix));
  const colour = { ...first.colour, matrix: stated };
  return videos.every((video) => sharesColour(video, colour, size)) ? colour : BT709;
}
