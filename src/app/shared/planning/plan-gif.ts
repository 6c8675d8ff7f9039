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
  const whole = evenPiece(span, fps, { width }, device);
  const { count } = whole.sampling;
  const size = whole.geometry.output;
  const lanes = lanesFor([whole], false, device.cores);
  const sizeBytes = estimateGifBytes(size, fps, durationUs);
  const length = { durationUs, shorterByUs: SECOND_US / fps, longerByUs: SECOND_US / fps };
  return {
    kind: 'gif',
    fileType: GIF_FILE,
    size,
    pieces: splitEvenPiece(whole, Math.max(2 * fps, Math.ceil(count / lanes)), fps),
    delays: gifDelays(count, fps, durationUs),
    lanes,
    expected: { ...length, sizeBytes, sound: [], picture: { ...length, codec: 'gif', size, rotation: 0 } },
    // The frames wait on disk, four bytes a pixel, until the palette is known; the GIF itself can take one more.
    peakBytes: pixelsOf(size) * count * 5,
    notes: [],
  };
}
