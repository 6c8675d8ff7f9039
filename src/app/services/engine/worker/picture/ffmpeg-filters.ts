import { Geometry } from '../../../../shared/geometry/geometry';
import { orientSize, sameSize } from '../../../../shared/geometry/rect';
import { Colour, VideoTrack } from '../../../../shared/model/media-info';
import { hasAlpha, isHdr, isYuv, matrixOf } from '../../../../shared/planning/colour';
import { ascending, isEven, ROUNDING_US, Sampling } from '../../../../shared/time/sampling';
import { SECOND_US } from '../../../../shared/time/time-range';
import { Source } from '../../engine-api';
import { seconds, seekArgs } from '../ffmpeg/arguments';
import { inputPath } from '../ffmpeg/protocol';
import { seekTimeFor } from './seeking';

/** The pixels wanted: 8-bit 4:2:0 in some colour, or RGBA. */
export type PixelTarget = Colour | 'rgba';

/** What transparent parts of a picture are laid on. */
const BACKGROUND = 'white';
const TURNS = { 0: [], 90: ['transpose=clock'], 180: ['hflip', 'vflip'], 270: ['transpose=cclock'] };

/** Opens a source, and picks out the sampled frames in their stored order. Even samples get the times 0, 1, 2… */
export async function samplingArgs(
  source: Source,
  video: VideoTrack,
  sampling: Sampling,
): Promise<{ input: string[]; filters: string[] }> {
  const fromUs = isEven(sampling) ? ascending(sampling).firstUs : sampling.startUs;
  const seekUs = await seekTimeFor(fromUs, source, video);
  const { originUs } = source.media;
  const seek = seekUs > 0 ? ['-noaccurate_seek', ...seekArgs(source.media, seekUs)] : [];
  // The file's own timestamps are kept: ffmpeg would shift them by a whole number of ticks, which in AVI are frames.
  const input = [
    '-copyts',
    '-noautorotate',
    ...seek,
    '-i',
    inputPath(0),
    '-map',
    `0:${video.index}`,
    '-vsync',
    'passthrough',
  ];
  const fromStart = [
    ...(video.interlaced ? ['yadif'] : []),
    'settb=AVTB',
    `setpts=PTS-(${Math.round(originUs + fromUs + video.lateByUs)})`,
  ];
  if (!isEven(sampling)) {
    const within = `trim=start=${seconds(-ROUNDING_US)}:end=${seconds(sampling.endUs - sampling.startUs - ROUNDING_US)}`;
    return { input, filters: [...fromStart, within] };
  }
  // With a second a step, and rounding up, `fps` gives at each step the last frame that has started.
  const { stepUs, count } = ascending(sampling);
  const steps = [
    `setpts=PTS*${SECOND_US / stepUs}`,
    'tpad=stop=1:stop_mode=clone',
    'fps=1:round=up:start_time=0:eof_action=pass',
  ];
  return { input, filters: [...fromStart, ...steps, 'tpad=stop=-1:stop_mode=clone', `trim=end_frame=${count}`] };
}

/** Turns stored frames into output frames, as `geometry` says. Scaling comes first, so that the rest has less to do. */
export function shapingFilters(
  video: VideoTrack,
  geometry: Geometry,
  target: PixelTarget,
  quality: 'bicubic' | 'fast_bilinear' = 'bicubic',
): string[] {
  const { stored, crop, orientation, place, output } = geometry;
  const { width, height } = orientSize(place, orientation);
  const scale = `scale=${width}:${height}:flags=${quality}`;
  const format = target === 'rgba' ? 'format=rgba' : 'format=yuv420p';
  const coding = (side: 'in' | 'out', colour: Colour, size: typeof stored) =>
    `${side}_color_matrix=${matrixOf(colour, size)}:${side}_range=${colour.fullRange ? 'pc' : 'tv'}`;
  const into = target === 'rgba' ? '' : `:${coding('out', target, output)}`;

  let conversion;
  if (isHdr(video)) conversion = [scale, ...toneMapping(video), `scale=flags=${quality}${into}`];
  else if (hasAlpha(video))
    conversion = [
      `format=rgba,split[top][under];[under]drawbox=c=${BACKGROUND}:t=fill:replace=1[plain];[plain][top]overlay=format=rgb`,
      scale + into,
    ];
  else if (!isYuv(video)) conversion = [scale + into];
  else conversion = [`${scale}:${coding('in', video.colour, video)}${into}`];

  return [
    // A stream's size can change midway, and the crop is meant for the size that it starts with.
    ...(sameSize(crop, stored)
      ? []
      : [`scale=${stored.width}:${stored.height}`, `crop=${crop.width}:${crop.height}:${crop.x}:${crop.y}`]),
    ...conversion,
    format,
    ...TURNS[orientation.rotation],
    ...(orientation.mirrored ? ['hflip'] : []),
    ...(sameSize(place, output) ? [] : [`pad=${output.width}:${output.height}:${place.x}:${place.y}`]),
    'setsar=1',
  ];
}

/** To linear light with diffuse white at 1, into BT.709's primaries, with the highlights rolled off. */
function toneMapping({ colour }: VideoTrack): string[] {
  const source = `tin=${colour.transfer}:min=${colour.matrix ?? 'bt2020nc'}:pin=${colour.primaries ?? 'bt2020'}`;
  return [
    `zscale=${source}:t=linear:npl=203:p=bt709:m=gbr`,
    'format=gbrpf32le',
    'tonemap=mobius:param=0.6:desat=0:peak=5',
    'zscale=t=bt709:r=pc',
    'format=gbrp',
  ];
}
