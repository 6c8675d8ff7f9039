import { bySourceId } from '../../../../shared/planning/plan';
import { decodedSize } from '../../../../shared/planning/plan-picture-encoding';
import { PictureEncoding, PicturePiece } from '../../../../shared/planning/video-plan';
import { EvenSampling, frameUs, isEven, Sampling } from '../../../../shared/time/sampling';
import { freeBytes } from '../../../files/worker/free-bytes';
import { openInput } from '../io/packet-io';
import { Job } from '../job';
import { colorSpaceOf } from './color-space';
import { deviceFrames } from './device-frames';
import { ffmpegFrames } from './ffmpeg-frames';
import { FrameShaper } from './frame-shaper';
import { Planes } from './planes';
import { planesBackwards } from './planes-on-disk';

/** A piece's frames as planes, in the order of the output. Each is good until the next is asked for. */
export async function* piecePlanes(
  piece: PicturePiece<EvenSampling>,
  encoding: PictureEncoding,
  job: Job,
): AsyncGenerator<Planes> {
  const source = bySourceId(job.sources, piece.sourceId);
  const shaper = new FrameShaper(piece.video, piece.geometry, encoding.colour);
  using input = piece.decoder === 'device' ? openInput(source.bytes) : null;

  async function* forwards(sampling: Sampling): AsyncGenerator<Planes> {
    if (input) {
      for await (const { frame } of deviceFrames(input, source.media, piece.video, sampling)) {
        const planes = await shaper.planes(frame);
        job.stillWorking();
        yield planes;
        shaper.recycle(planes);
      }
    } else {
      const frames = ffmpegFrames(source, { ...piece, sampling }, encoding.colour, { onTime: job.stillWorking });
      for await (const data of frames) {
        yield { ...piece.geometry.output, data };
        freeBytes(data);
      }
    }
  }

  yield* piece.sampling.stepUs < 0
    ? planesBackwards(piece.sampling, decodedSize(piece), `${job.scratchPath}.reversed${piece.atUs}`, forwards)
    : forwards(piece.sampling);
  shaper.free();
}

/** A piece's frames for the device's encoder, with their times in the output. */
export async function* pieceFrames(
  piece: PicturePiece,
  encoding: PictureEncoding,
  job: Job,
): AsyncGenerator<VideoFrame> {
  const { sampling } = piece;
  const colorSpace = colorSpaceOf(encoding.colour);
  const duration = Math.round(frameUs(encoding));
  let index = 0;
  const timing = (offsetUs = 0) => {
    const intoUs = isEven(sampling) ? index++ * frameUs(encoding) : offsetUs;
    job.onTime(intoUs);
    return { timestamp: Math.round(piece.atUs + intoUs), duration };
  };
  const fromPlanes = ({ data, width, height }: Planes, offsetUs?: number) =>
    new VideoFrame(data, { format: 'I420', codedWidth: width, codedHeight: height, colorSpace, ...timing(offsetUs) });

  if (isEven(sampling) && (piece.decoder === 'ffmpeg' || sampling.stepUs < 0)) {
    for await (const planes of piecePlanes({ ...piece, sampling }, encoding, job)) yield fromPlanes(planes);
    return;
  }
  const source = bySourceId(job.sources, piece.sourceId);
  using input = openInput(source.bytes);
  // A decoder's frames bring their own colour tags, and encoders that are given different ones can't be joined.
  const oneSource = encoding.pieces.every(({ sourceId }) => sourceId === piece.sourceId);
  const shaper = new FrameShaper(piece.video, piece.geometry, encoding.colour);
  for await (const { frame, offsetUs } of deviceFrames(input, source.media, piece.video, sampling)) {
    const visibleRect = oneSource && shaper.visibleRect(frame);
    if (visibleRect) {
      yield new VideoFrame(frame, { visibleRect, ...timing(offsetUs) });
    } else {
      const planes = await shaper.planes(frame);
      yield fromPlanes(planes, offsetUs);
      shaper.recycle(planes);
    }
  }
  shaper.free();
}
