import { EncodedPacketSink, Input } from 'mediabunny';
import { UPRIGHT } from '../../../../shared/geometry/orientation';
import { pixelsOf, shrinkTo } from '../../../../shared/geometry/rect';
import { VideoTrack } from '../../../../shared/model/media-info';
import { isReversed, ROUNDING_US, Sampling } from '../../../../shared/time/sampling';
import { toMicroseconds } from '../../../../shared/time/time-range';
import { freeBytes } from '../../../files/worker/free-bytes';
import { PictureRequest, Source } from '../../engine-api';
import { findTrack, openInput } from '../io/packet-io';
import { backwards } from '../picture/backwards';
import { deviceFrames } from '../picture/device-frames';
import { ffmpegFrames } from '../picture/ffmpeg-frames';
import { packetTimeUs, probePackets } from '../probe/ffprobe';
import { FrameScaler } from './frame-scaler';

const REVERSE_BYTES = 64e6;
const KEPT_OPEN_MS = 10_000;

/** Opening a long file takes a moment, and scrubbing asks for it again and again, so it stays open for a while. */
const inputs = new Map<string, { input: Input; users: number; closing?: ReturnType<typeof setTimeout> }>();

function borrowInput({ sourceId, source }: PictureRequest): Disposable & { input: Input } {
  // A source's bytes change from the picked file to its copy, which has its id for a name.
  const key = `${sourceId} ${source.bytes instanceof File ? source.bytes.name : ''}`;
  const entry = inputs.get(key) ?? { input: openInput(source.bytes), users: 0 };
  inputs.set(key, entry);
  entry.users++;
  clearTimeout(entry.closing);
  const close = () => {
    inputs.delete(key);
    entry.input.dispose();
  };
  return {
    input: entry.input,
    [Symbol.dispose]() {
      if (--entry.users === 0) entry.closing = setTimeout(close, inputs.size > 1 ? 0 : KEPT_OPEN_MS);
    },
  };
}

/** Whole stored frames, scaled down, in the sampling's order. */
export function previewPictures(request: PictureRequest, signal: AbortSignal): AsyncGenerator<ImageBitmap> {
  const { source, video, sampling, haste } = request;
  const stored = { width: video.width, height: video.height };
  const size = shrinkTo(stored, request.longSide);
  const geometry = {
    stored,
    crop: { x: 0, y: 0, ...stored },
    orientation: UPRIGHT,
    place: { x: 0, y: 0, ...size },
    output: size,
  };

  async function* forwards(run: Sampling): AsyncGenerator<ImageBitmap> {
    if (request.decoder === 'device') {
      using scaler = new FrameScaler(size);
      using borrowed = borrowInput(request);
      for await (const { frame } of deviceFrames(borrowed.input, source.media, video, run)) {
        signal.throwIfAborted();
        yield await scaler.scale(frame);
      }
      return;
    }
    for await (const data of ffmpegFrames(source, { video, geometry, sampling: run }, 'rgba', { signal, haste })) {
      const picture = await createImageBitmap(new ImageData(new Uint8ClampedArray(data.buffer), size.width));
      freeBytes(data);
      yield picture;
    }
  }
  return isReversed(sampling)
    ? backwards(sampling, REVERSE_BYTES / (4 * pixelsOf(size)), forwards)
    : forwards(sampling);
}

/** When each frame of a picture starts, in order. */
export async function frameTimes({ bytes, media }: Source, video: VideoTrack): Promise<number[]> {
  const times: number[] = [];
  if (video.packets && !video.spliced) {
    using input = openInput(bytes);
    const sink = new EncodedPacketSink(await findTrack(input, video));
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true }))
      times.push(toMicroseconds(packet.timestamp));
  } else {
    for await (const packets of probePackets(bytes, '%')) {
      const shown = packets.filter((packet) => packet.stream_index === video.index && !packet.flags.includes('D'));
      times.push(...shown.flatMap((packet) => packetTimeUs(packet) ?? []));
    }
  }
  const within = [...new Set(times)]
    .map((us) => us - media.originUs)
    .filter((us) => us >= video.startUs - ROUNDING_US && us < video.endUs - ROUNDING_US);
  return within.length > 0 ? within.sort((a, b) => a - b) : [video.startUs];
}
