import { estimateGifBytes, GIF_FILE, gifDelays, LONGEST_GIF_US } from '../formats/gif';
import { pixelsOf } from '../geometry/rect';
import { GifOutput } from '../model/export-request';
import { FailureError } from '../model/failure';
import { lengthUs, SECOND_US } from '../time/time-range';
import { Span } from '../time/timeline';
import { evenPiece, splitEvenPiece } from './picture-pieces';
import { Capabilities } from './plan';
import { lanesFor } from './plan-picture-encoding';
import { GifPlan } from './video-plan';

export function planGif(span: Span, { width, fps }: GifOutput, device: Capabilities): GifPlan {
  const durationUs = lengthUs(span.output);
  if (durationUs > LONGEST_GIF_US) throw new FailureError({ code: 'limit', limit: 'gifUs' });
  const piece = evenPiece(span, fps, { width }, device);
  // ffmpeg.wasm scales up more smoothly, and a picture that small is quick to decode.
  const enlarged = pixelsOf(piece.geometry.crop) < pixelsOf(piece.geometry.output) && piece.video.decodes;
  const whole = enlarged ? { ...piece, decoder: 'ffmpeg' as const } : piece;
  const { count } = whole.sampling;
  const size = whole.geometry.output;
  const sizeBytes = estimateGifBytes(size, fps, durationUs);
  const length = { durationUs, shorterByUs: SECOND_US / fps, longerByUs: SECOND_US / fps };
  return {
    kind: 'gif',
    fileType: GIF_FILE,
    size,
    pieces: splitEvenPiece(whole, Math.max(2 * fps, Math.ceil(count / device.cores)), fps),
    delays: gifDelays(count, fps, durationUs),
    decodingLanes: lanesFor([whole], whole.decoder === 'device', device.cores),
    expected: { ...length, sizeBytes, sound: [], picture: { ...length, codec: 'gif', size, rotation: 0 } },
    // The frames wait on disk, four bytes a pixel, until the palette is known; the GIF itself can take one more.
    peakBytes: pixelsOf(size) * count * 5,
    notes: [],
  };
}
