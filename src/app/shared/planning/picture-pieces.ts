import { Framing, geometryOf } from '../geometry/geometry';
import { Canvas } from '../model/composition';
import { FailureError } from '../model/failure';
import { VideoTrack } from '../model/media-info';
import { valueOf } from '../time/rational';
import { EvenSampling, isEven, sampleSpan, split } from '../time/sampling';
import { lengthUs, SECOND_US } from '../time/time-range';
import { Span, Timeline } from '../time/timeline';
import { Capabilities } from './plan';
import { PicturePiece } from './video-plan';

export function videoOf({ media }: Pick<Span, 'media'>): VideoTrack {
  if (!media.video) throw new FailureError({ code: 'no-picture' });
  return media.video;
}

/** The device's decoder where it has one. It doesn't deinterlace, nor follow an edit list of several entries. */
export function decoderFor(video: VideoTrack, device: Capabilities): PicturePiece['decoder'] {
  const able = video.packets !== null && device.decoders.includes(video.packets.codecString);
  if (able && (!video.decodes || (!video.interlaced && !video.spliced))) return 'device';
  if (video.decodes) return 'ffmpeg';
  throw new FailureError({ code: 'no-decoder', track: 'picture', codec: video.codec });
}

/** The frame of the output, with its short side held to `shortSide`. */
export function framingOf([first]: Timeline, canvas: Canvas | null, shortSide = Infinity): Framing {
  if (!canvas) return { shortSideAtMost: shortSide };
  const own = geometryOf(videoOf(first), first.clip.edits, { shortSideAtMost: shortSide }).output;
  if (canvas.resolution === 'first') return { size: own, fit: canvas.fit };
  const short = Math.min(canvas.resolution, shortSide);
  const long = 2 * Math.round((short * 8) / 9);
  return {
    size: own.width >= own.height ? { width: long, height: short } : { width: short, height: long },
    fit: canvas.fit,
  };
}

/** The frames that a span shows. Slowed down, it needs no more than its source has. */
export const shownFps = (span: Span): number => valueOf(videoOf(span).frameRate) * Math.min(1, span.clip.edits.speed);

export function evenPiece(span: Span, fps: number, framing: Framing, device: Capabilities): PicturePiece<EvenSampling> {
  const video = videoOf(span);
  const { firstFrame, sampling } = sampleSpan(span, video, fps);
  return {
    sourceId: span.clip.sourceId,
    video,
    decoder: decoderFor(video, device),
    sampling,
    geometry: geometryOf(video, span.clip.edits, framing),
    atUs: (firstFrame * SECOND_US) / fps,
  };
}

export function splitEvenPiece(
  piece: PicturePiece<EvenSampling>,
  mostFrames: number,
  fps: number,
): PicturePiece<EvenSampling>[] {
  let done = 0;
  return split(piece.sampling, mostFrames).map((sampling) => {
    const atUs = piece.atUs + (done * SECOND_US) / fps;
    done += sampling.count;
    return { ...piece, sampling, atUs };
  });
}

/** Cuts a piece into equal ones of at most about `mostFrames`. */
export function splitPiece(piece: PicturePiece, mostFrames: number, fps: number): PicturePiece[] {
  const { sampling } = piece;
  if (isEven(sampling)) return splitEvenPiece({ ...piece, sampling }, mostFrames, fps);
  const count = Math.ceil((lengthUs(sampling) * fps) / SECOND_US / mostFrames - 0.01);
  const edge = (index: number) => Math.round((index * lengthUs(sampling)) / count);
  return Array.from({ length: count }, (_, index) => ({
    ...piece,
    sampling: { startUs: sampling.startUs + edge(index), endUs: sampling.startUs + edge(index + 1) },
    atUs: piece.atUs + edge(index),
  }));
}
