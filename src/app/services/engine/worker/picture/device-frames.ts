import { Input, VideoSample, VideoSampleSink } from 'mediabunny';
import { MediaInfo, VideoTrack } from '../../../../shared/model/media-info';
import { ascending, isEven, ROUNDING_US, Sampling } from '../../../../shared/time/sampling';
import { toMicroseconds, toSeconds } from '../../../../shared/time/time-range';
import { findTrack } from '../io/packet-io';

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

  for await (using sample of samples) {
    if (!sample) throw new Error('The decoder left out a frame.');
    const offsetUs = isEven(sampling) ? 0 : toMicroseconds(sample.timestamp) - media.originUs - sampling.startUs;
    if (offsetUs < -ROUNDING_US) continue;
    const frame = sample.toVideoFrame();
    try {
      yield { frame, offsetUs };
    } finally {
      frame.close();
    }
  }
}
