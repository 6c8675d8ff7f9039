import { Container } from '../formats/containers';
import { editOrientation, Framing, geometryOf } from '../geometry/geometry';
import { compose, isUpright } from '../geometry/orientation';
import { sameSize } from '../geometry/rect';
import { keepsTiming } from '../model/composition';
import { MediaInfo, Track, VideoTrack } from '../model/media-info';
import { Span, Timeline } from '../time/timeline';
import { isPlain } from './colour';
import { videoOf } from './picture-pieces';
import { Capabilities } from './plan';
import { CopyPart, PictureCopy } from './video-plan';

/** These don't store when H.264's and HEVC's reordered frames are shown, which every other container must be told. */
const UNTIMED_CONTAINERS = /^(avi|mpg|h264|hevc)$/;
/** Matroska takes these too, but no player expects them there. */
const NEVER_COPIED = /^(gif|apng|rawvideo)$/;

export const copyPart = <T extends Track>(span: Span, track: T): CopyPart<T> => ({
  sourceId: span.clip.sourceId,
  track,
  range: span.source,
  atUs: span.output.startUs,
});

function fits(video: VideoTrack, media: MediaInfo, container: Container): boolean {
  if (NEVER_COPIED.test(video.codec) || (/^(h264|hevc)$/.test(video.codec) && UNTIMED_CONTAINERS.test(media.container)))
    return false;
  if (!container.pictures) return true;
  const playable = isPlain(video) || (video.codec === 'hevc' && video.pixelFormat === 'yuv420p10le');
  return container.pictures.includes(video.codec) && playable && video.width % 2 === 0 && video.height % 2 === 0;
}

/** Whether the packets of one can follow the other's into the same decoder, and be shown the same way. */
function match(a: VideoTrack, b: VideoTrack): boolean {
  const traits = (v: VideoTrack) =>
    JSON.stringify([v.codec, v.setupHash, v.width, v.height, v.pixelAspect, v.orientation, v.pixelFormat, v.colour]);
  return traits(a) === traits(b) && /^(h264|hevc)$/.test(a.codec) && b.packets !== null && !b.interlaced;
}

/** The picture as a copy, if that gives just what was asked. `asItIs` keeps a codec that the container doesn't usually have. */
export function planPictureCopy(
  timeline: Timeline,
  container: Container,
  framing: Framing,
  asItIs: boolean,
  device: Capabilities,
): PictureCopy | null {
  const [first, ...rest] = timeline;
  const video = videoOf(first);
  const untouched = timeline.every((span) => {
    const { edits } = span.clip;
    return keepsTiming(edits) && !edits.crop && !edits.flipH && !edits.flipV && !videoOf(span).spliced;
  });
  // Only MP4's relatives, which also rotate, can hide frames, and only at the start of the file.
  const showsHidden = timeline.some((span, index) => videoOf(span).hidesFrames && (index > 0 || !container.rotates));
  if (showsHidden || !device.streamCopy || !untouched || !(asItIs || fits(video, first.media, container))) return null;
  if (!sameSize(geometryOf(video, first.clip.edits, framing).output, geometryOf(video, first.clip.edits).output))
    return null;

  const orientation = compose(video.orientation, editOrientation(first.clip.edits));
  const turnsMirror = orientation.mirrored && first.clip.edits.rotation !== 0;
  if (!isUpright(orientation) && (!container.rotates || turnsMirror)) return null;
  if (rest.length > 0 && !(device.packetCopy && timeline.every((span) => match(video, videoOf(span))))) return null;
  return {
    action: 'copy',
    orientation,
    parts: [copyPart(first, video), ...rest.map((span) => copyPart(span, videoOf(span)))],
  };
}
