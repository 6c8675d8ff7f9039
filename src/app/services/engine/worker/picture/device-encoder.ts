import { EncodedPacket } from 'mediabunny';
import { h264CodecString } from '../../../../shared/formats/h264';
import { PictureEncoding } from '../../../../shared/planning/video-plan';
import { valueOf } from '../../../../shared/time/rational';
import { SECOND_US } from '../../../../shared/time/time-range';

export interface EncodedRun {
  readonly packets: EncodedPacket[];
  readonly config: VideoDecoderConfig;
}

const KEY_FRAME_US = 4 * SECOND_US;
const MOST_QUEUED = 2;

/** Encodes frames as H.264 with the device's encoder, starting on a key frame, and closes them. */
export async function encodeFrames(
  frames: AsyncIterable<VideoFrame>,
  encoding: PictureEncoding,
): Promise<EncodedRun | null> {
  const packets: EncodedPacket[] = [];
  let config: VideoDecoderConfig | undefined;
  let wake: (() => void) | undefined;
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      packets.push(EncodedPacket.fromEncodedChunk(chunk));
      config ??= metadata?.decoderConfig;
    },
    // A failed encoder closes itself, so the next call to it throws.
    error: () => wake?.(),
  });
  encoder.ondequeue = () => wake?.();

  try {
    const framerate = valueOf(encoding.frameRate);
    encoder.configure({
      ...encoding.size,
      codec: await bestCodec(encoding),
      bitrate: encoding.bitsPerSecond,
      framerate,
    });
    let count = 0;
    let keyUs = -Infinity;
    for await (const frame of frames) {
      const keyFrame = frame.timestamp - keyUs >= KEY_FRAME_US;
      if (keyFrame) keyUs = frame.timestamp;
      try {
        encoder.encode(frame, { keyFrame });
      } finally {
        frame.close();
      }
      count++;
      while (encoder.encodeQueueSize > MOST_QUEUED) await new Promise<void>((resolve) => (wake = resolve));
    }
    await encoder.flush();
    if (packets.length !== count) throw new Error('The encoder dropped frames.');
    return config ? { packets, config } : null;
  } finally {
    if (encoder.state !== 'closed') encoder.close();
  }
}

async function bestCodec({ size, frameRate }: PictureEncoding): Promise<string> {
  const high = h264CodecString('high', size, valueOf(frameRate));
  const { supported } = await VideoEncoder.isConfigSupported({ ...size, codec: high });
  return supported ? high : h264CodecString('baseline', size, valueOf(frameRate));
}
