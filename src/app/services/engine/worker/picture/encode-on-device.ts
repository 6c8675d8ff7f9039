import { EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import { pMapIterable } from 'p-map';
import { PictureEncoding, PicturePiece } from '../../../../shared/planning/video-plan';
import { toSeconds } from '../../../../shared/time/time-range';
import { writeFile } from '../../../files/worker/disk-file';
import { diskTarget } from '../io/packet-io';
import { Job, partsOf } from '../job';
import { colorSpaceOf } from './color-space';
import { encodeFrames } from './device-encoder';
import { pieceFrames } from './piece-frames';

const setupOf = ({ description }: VideoDecoderConfig) => new Uint8Array(description as ArrayBuffer).join();

/** Encodes the pieces side by side with WebCodecs, into an MP4 that holds only the picture. */
export function encodeOnDevice(encoding: PictureEncoding, path: string, job: Job): Promise<File> {
  const newPart = partsOf(job);
  const encode = (piece: PicturePiece) => encodeFrames(pieceFrames(piece, encoding, newPart()), encoding);

  return writeFile(path, async (write) => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: diskTarget(write) });
    const track = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(track);
    await output.start();
    let decoderConfig: VideoDecoderConfig | undefined;
    let last;
    for await (const run of pMapIterable(encoding.pieces, encode, {
      concurrency: encoding.lanes,
      backpressure: encoding.lanes + 1,
    })) {
      if (!run) continue;
      decoderConfig ??= { ...run.config, colorSpace: colorSpaceOf(encoding.colour) };
      if (setupOf(run.config) !== setupOf(decoderConfig)) throw new Error("The encoders' streams can't be joined.");
      for (const packet of run.packets) {
        if (last) await track.add(last, { decoderConfig });
        last = packet;
      }
    }
    // When the rate varies, the last frame can be on show for long.
    const duration = Math.max(last?.duration ?? 0, toSeconds(encoding.range.endUs) - (last?.timestamp ?? 0));
    if (last) await track.add(last.clone({ duration }), { decoderConfig });
    await output.finalize();
  });
}
