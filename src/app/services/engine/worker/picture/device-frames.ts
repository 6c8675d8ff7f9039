import { Input, VideoSample, VideoSampleSink } from 'mediabunny';
import { MediaInfo, VideoTrack } from '../../../../shared/model/media-info';
import { isHdr, matrixOf, statedMatrix } from '../../../../shared/planning/colour';
import { ascending, isEven, ROUNDING_US, Sampling } from '../../../../shared/time/sampling';
import { toMicroseconds, toSeconds } from '../../../../shared/time/time-range';
import { findTrack } from '../io/packet-io';
import { colorSpaceOf } from './color-space';

/** A decoded frame, good until the next is asked for. */
export interface LentFrame {
  readonly frame: VideoFrame;
  /** When it starts, from the start of a sampled range. */
  readonly offsetUs: number;
}

/** The sampled frames in their stored order, from the device's decoder. */
export async function* deviceFrames(
  input: Input,
  media: MediaInfo,
  video: VideoTrack,
  sampling: Sampling,
): AsyncGenerator<LentFrame> {
  const track = await findTrack(input, video);
  if (!track.isVideoTrack()) throw new Error('The track is not a picture.');
  // Where a stream doesn't state its colour, a decoder takes it for BT.709 whatever its size.
  const config = await track.getDecoderConfig();
  const colorSpace = colorSpaceOf({ ...video.colour, matrix: statedMatrix(matrixOf(video.colour, video)) });
  if (config && !video.colour.matrix && !isHdr(video))
    track.getDecoderConfig = () =>
      Promise.resolve({ ...config, colorSpace: { ...colorSpace, primaries: 'bt709', transfer: 'bt709' } });
  const sink = new VideoSampleSink(track);
  const fileTime = (us: number) => toSeconds(media.originUs + us);

  let samples: AsyncIterable<VideoSample | null>;
  if (isEven(sampling)) {
    const { firstUs, stepUs, count } = ascending(sampling);
    // Before the picture starts, its first frame is shown.
    const time = (_: unknown, index: number) =>
      fileTime(Math.max(firstUs + index * stepUs, video.startUs + ROUNDING_US));
    samples = sink.samplesAtTimestamps(Array.from({ length: count }, time));
  } else {
    samples = sink.samples(fileTime(sampling.startUs), fileTime(sampling.endUs - ROUNDING_US));
  }

  let lent: LentFrame | undefined;
  try {
    for await (using sample of samples) {
      if (sample) {
        lent?.frame.close();
        const offsetUs = isEven(sampling) ? 0 : toMicroseconds(sample.timestamp) - media.originUs - sampling.startUs;
        lent = { frame: sample.toVideoFrame(), offsetUs };
      }
      // A file that is cut short can list frames of which it has only a part. The last whole one stands for them.
      if (!lent || !(sample || media.cutShort)) throw new Error('The decoder left out a frame.');
      if (lent.offsetUs >= -ROUNDING_US) yield lent;
    }
  } finally {
    lent?.frame.close();
  }
}
