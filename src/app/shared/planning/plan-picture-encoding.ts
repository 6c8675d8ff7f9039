import { VideoCodecId } from '../formats/containers';
import { Framing, geometryOf } from '../geometry/geometry';
import { FULL_HD_PIXELS, pixelsOf, planeBytes, Size } from '../geometry/rect';
import { clamp } from '../model/clamp';
import { keepsTiming } from '../model/composition';
import { Rational, valueOf } from '../time/rational';
import { isReversed } from '../time/sampling';
import { intersect, lengthUs, SECOND_US, toSeconds } from '../time/time-range';
import { durationOf, Span, Timeline } from '../time/timeline';
import { outputColour } from './colour';
import { decoderFor, evenPiece, shownFps, splitPiece, videoOf } from './picture-pieces';
import { Capabilities } from './plan';
import { PictureEncoding, PicturePiece } from './video-plan';

export interface PictureWish {
  readonly codec: VideoCodecId;
  readonly framing: Framing;
  readonly mostFps: number;
  readonly bitrate: (size: Size, fps: number) => number;
  readonly bitrateIs: PictureEncoding['bitrateIs'];
}

const rate = (num: number, den = 1): Rational => ({ num, den });
const MPEG2_RATES = [
  rate(24_000, 1001),
  rate(24),
  rate(25),
  rate(30_000, 1001),
  rate(30),
  rate(50),
  rate(60_000, 1001),
  rate(60),
];
/** The frames that ffmpeg.wasm may hold at once, over all lanes. */
const HELD_BYTES = 65e6;
/** The frames that one lane keeps on disk while it reverses them. */
export const REVERSE_DISK_BYTES = 300e6;
/** Each piece is held in memory until those before it are written. */
const MOST_PIECE_BYTES = 12e6;
const SHORTEST_PIECE_S = 1.5;
const LONGEST_PIECE_S = 20;
/** Device encoders refuse tiny pictures. */
const SMALLEST_DEVICE_SIDE = 32;

function frameRateFor(timeline: Timeline, { codec, mostFps }: PictureWish): Rational {
  const fastest = Math.max(...timeline.map(shownFps));
  const most = Math.min(mostFps, timeline.length > 1 || codec === 'mpeg2video' ? 60 : Infinity);
  // Dropping every second frame is smoother than dropping some.
  const divided = fastest / Math.ceil(fastest / most - 0.002 || 1);
  const fps = fastest <= most * 1.002 ? fastest : divided > most * 0.8 ? divided : most;
  if (codec === 'mpeg2video') {
    const repeats = (legal: Rational) => valueOf(legal) / fps;
    const even = MPEG2_RATES.find(
      (legal) =>
        valueOf(legal) <= 30.1 * Math.ceil(fps / 30.1) && Math.abs(repeats(legal) - Math.round(repeats(legal))) < 1e-4,
    );
    return even ?? MPEG2_RATES.find((legal) => valueOf(legal) >= fps) ?? rate(60);
  }
  // MPEG-4 counts time in 16 bits.
  const den = [1, 4, 1001].find((d) => Math.abs(fps * d - Math.round(fps * d)) < 1e-3 && fps * d < 2 ** 16) ?? 100;
  return rate(Math.max(1, Math.round(fps * den)), den);
}

/** An unedited clip's picture keeps its own start and end; otherwise its first and last frames fill the clip. */
function pictureSpans(timeline: Timeline): Timeline {
  const [span] = timeline;
  if (timeline.length > 1 || !keepsTiming(span.clip.edits)) return timeline;
  const source = intersect(span.source, videoOf(span));
  const startUs = source.startUs - span.source.startUs;
  return [{ ...span, source, output: { startUs, endUs: startUs + lengthUs(source) } }];
}

function keepsTimestamps([span, ...rest]: Timeline, { codec }: PictureWish, fps: number): boolean {
  const { speed, reverse } = span.clip.edits;
  const video = videoOf(span);
  return (
    video.variableRate &&
    rest.length === 0 &&
    speed === 1 &&
    !reverse &&
    codec === 'h264' &&
    fps > valueOf(video.frameRate) * 0.99
  );
}

export function planPictureEncoding(timeline: Timeline, wish: PictureWish, device: Capabilities): PictureEncoding {
  const spans = pictureSpans(timeline);
  const [first, ...rest] = spans;
  const frameRate = frameRateFor(spans, wish);
  const fps = valueOf(frameRate);
  const size = geometryOf(videoOf(first), first.clip.edits, wish.framing).output;
  const ownTimes = keepsTimestamps(spans, wish, fps);
  const decodedByDevice = spans.every((span) => decoderFor(videoOf(span), device) === 'device');
  const deviceEncodes =
    device.encodesH264 &&
    wish.codec === 'h264' &&
    Math.min(size.width, size.height) >= SMALLEST_DEVICE_SIDE &&
    (decodedByDevice || !ownTimes);

  const pieceOf = (span: Span): PicturePiece => {
    const piece = evenPiece(span, fps, wish.framing, device);
    // ffmpeg.wasm can't be fed frames as it runs, so where it encodes it also decodes, if it can.
    const decoder = !deviceEncodes && piece.video.decodes ? 'ffmpeg' : piece.decoder;
    return ownTimes && (deviceEncodes || decoder === 'ffmpeg')
      ? { ...piece, decoder, sampling: span.source, atUs: span.output.startUs }
      : { ...piece, decoder };
  };
  const whole = spans.map(pieceOf);
  const range = { startUs: first.output.startUs, endUs: durationOf(spans) };
  const bitsPerSecond = wish.bitrate(size, fps);
  const lanes = lanesFor(whole, deviceEncodes && decodedByDevice, device.cores);

  const frames = toSeconds(lengthUs(range)) * fps;
  const longest = fps * clamp((MOST_PIECE_BYTES * 8) / bitsPerSecond, SHORTEST_PIECE_S, LONGEST_PIECE_S);
  const perPiece = Math.ceil(Math.max(fps * SHORTEST_PIECE_S, frames / (lanes * Math.ceil(frames / lanes / longest))));
  const pieces = whole.flatMap((piece) => {
    // ffmpeg.wasm holds all the frames of a piece that it reverses, or that it is given decoded.
    const held = !deviceEncodes && (piece.decoder === 'device' || isReversed(piece.sampling));
    const frameBytes = planeBytes(decodedSize(piece));
    return splitPiece(piece, Math.min(perPiece, held ? HELD_BYTES / lanes / frameBytes : Infinity), fps);
  });

  const colour = outputColour([videoOf(first), ...rest.map(videoOf)], size);
  return {
    action: 'encode',
    encoder: deviceEncodes ? 'device' : 'ffmpeg',
    codec: wish.codec,
    size,
    frameRate,
    bitsPerSecond,
    bitrateIs: wish.bitrateIs,
    // The older codecs have no full range.
    colour: wish.codec === 'h264' ? colour : { ...colour, fullRange: false },
    pieces,
    lanes,
    range: ownTimes
      ? range
      : {
          startUs: whole[0]?.atUs ?? 0,
          endUs: Math.max(SECOND_US / fps, (Math.round(toSeconds(range.endUs) * fps) * SECOND_US) / fps),
        },
  };
}

/** As many as there are cores, while their decoders fit in memory. A device's codecs are threaded already. */
export function lanesFor(pieces: readonly PicturePiece[], allOnDevice: boolean, cores: number): number {
  const pixels = Math.max(...pieces.map((piece) => pixelsOf(piece.video)));
  const fitting = Math.floor((4.2 * FULL_HD_PIXELS) / pixels);
  return clamp(allOnDevice ? Math.min(2, fitting) : Math.max(2, fitting), 1, cores);
}

/** The device's frames are scaled only by the encoder. */
export const decodedSize = ({ decoder, geometry }: PicturePiece): Size =>
  decoder === 'device' ? geometry.crop : geometry.output;

/** The most disk that frames take while they wait to be reversed. */
export function reversalBytes({ pieces, lanes }: PictureEncoding): number {
  const bytesOf = (piece: PicturePiece) =>
    isReversed(piece.sampling) ? piece.sampling.count * planeBytes(decodedSize(piece)) : 0;
  const most = pieces.reduce((most, piece) => Math.max(most, bytesOf(piece)), 0);
  return Math.min(most, REVERSE_DISK_BYTES) * Math.min(lanes, pieces.length);
}
