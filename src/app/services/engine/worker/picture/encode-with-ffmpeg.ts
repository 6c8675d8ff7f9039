import { pMapIterable } from 'p-map';
import { VideoCodecId } from '../../../../shared/formats/containers';
import { bySourceId } from '../../../../shared/planning/plan';
import { PictureEncoding, PicturePiece } from '../../../../shared/planning/video-plan';
import { valueOf } from '../../../../shared/time/rational';
import { EvenSampling, isEven, isReversed } from '../../../../shared/time/sampling';
import { SECOND_US } from '../../../../shared/time/time-range';
import { writeFile } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';
import { seconds } from '../ffmpeg/arguments';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToBytes, FfmpegRun } from '../ffmpeg/run-ffmpeg';
import { concatBytes } from '../io/concat-bytes';
import { Job, partsOf } from '../job';
import { samplingArgs, shapingFilters } from './ffmpeg-filters';
import { piecePlanes } from './piece-frames';

/** The pieces' timestamps start here, so that none is negative. */
const STAGED_ZERO_US = 10 * SECOND_US;

type PieceInput = Pick<FfmpegRun, 'inputs'> & { input: string[]; filters: string[] };

function x264Rate({ bitsPerSecond, bitrateIs }: PictureEncoding): string[] {
  const most = Math.round(bitsPerSecond * { guess: 2, ceiling: 1, budget: 1.3 }[bitrateIs]);
  return [
    ...(bitrateIs === 'budget' ? ['-b:v', `${bitsPerSecond}`] : ['-crf', '18']),
    '-maxrate',
    `${most}`,
    '-bufsize',
    `${most}`,
  ];
}

const mpegRate = ({ bitsPerSecond, bitrateIs }: PictureEncoding) => [
  ...['-b:v', `${bitsPerSecond}`, '-bt', `${bitsPerSecond}`, '-qmin', '2'],
  ...(bitrateIs === 'guess' ? ['-qmax', '4'] : []),
];

const ENCODER_ARGS: Record<VideoCodecId, (encoding: PictureEncoding) => string[]> = {
  // The fastest preset, with the two tools that save most. `stitchable` gives every piece the same headers.
  // Each piece may overspend by the buffer that it starts with, so that is only half full.
  h264: (encoding) => [
    '-c:v',
    'libx264',
    '-preset',
    'ultrafast',
    '-x264-params',
    'cabac=1:deblock=0,0:stitchable=1:vbv-init=0.5',
    ...x264Rate(encoding),
  ],
  mpeg4: (encoding) => ['-c:v', 'mpeg4', ...mpegRate(encoding)],
  mpeg2video: (encoding) => ['-c:v', 'mpeg2video', ...mpegRate(encoding)],
};

/** Encodes the pieces side by side with ffmpeg.wasm, into a transport stream: its pieces join by being put end to end. */
export function encodeWithFfmpeg(encoding: PictureEncoding, path: string, job: Job): Promise<File> {
  const newPart = partsOf(job);
  const encode = (piece: PicturePiece) => encodePiece(piece, encoding, newPart());
  return writeFile(path, async (write) => {
    let position = 0;
    for await (const data of pMapIterable(encoding.pieces, encode, {
      concurrency: encoding.lanes,
      backpressure: encoding.lanes + 2,
    })) {
      write({ data, position });
      position += data.length;
      freeBytes(data);
    }
  });
}

async function encodePiece(piece: PicturePiece, encoding: PictureEncoding, job: Job): Promise<Uint8Array<ArrayBuffer>> {
  const { sampling } = piece;
  const { frameRate, colour } = encoding;
  const rate = `${frameRate.num}/${frameRate.den}`;
  const { inputs, input, filters } =
    piece.decoder === 'device' && isEven(sampling)
      ? await decodedInput({ ...piece, sampling }, encoding, job)
      : await storedInput(piece, encoding, job);
  const timing = isEven(sampling) ? ['-r', rate] : ['-r', rate, '-enc_time_base', '1/90000'];
  const tags = {
    '-colorspace': colour.matrix,
    '-color_primaries': colour.primaries,
    '-color_trc': colour.transfer,
    '-color_range': colour.fullRange ? 'pc' : 'tv',
  };
  const args = [
    ...input,
    ...[
      '-vf',
      [...filters, ...(isEven(sampling) ? [`settb=${frameRate.den}/${frameRate.num}`, 'setpts=N'] : [])].join(),
    ],
    ...timing,
    ...ENCODER_ARGS[encoding.codec](encoding),
    ...['-bf', '0', '-g', String(Math.ceil(valueOf(frameRate) * (encoding.codec === 'h264' ? 4 : 0.5)))],
    ...Object.entries(tags).flatMap(([option, value]) => (value ? [option, value] : [])),
    ...[
      '-output_ts_offset',
      seconds(STAGED_ZERO_US + piece.atUs),
      '-mpegts_copyts',
      '1',
      '-mpegts_flags',
      'initial_discontinuity',
      '-f',
      'mpegts',
    ],
  ];
  return ffmpegToBytes({ args, inputs, onTime: job.onTime });
}

async function storedInput(
  { sourceId, video, sampling, geometry }: PicturePiece,
  { colour }: PictureEncoding,
  job: Job,
): Promise<PieceInput> {
  const source = bySourceId(job.sources, sourceId);
  const { input, filters } = await samplingArgs(source, video, sampling);
  const reversing = isReversed(sampling) ? ['reverse'] : [];
  return {
    inputs: [source.bytes],
    input,
    filters: [...filters, ...shapingFilters(video, geometry, colour), ...reversing],
  };
}

/** For a codec that only the device decodes. */
async function decodedInput(
  piece: PicturePiece<EvenSampling>,
  encoding: PictureEncoding,
  job: Job,
): Promise<PieceInput> {
  const frames = [];
  let size = '';
  for await (const { data, width, height } of piecePlanes(piece, encoding, job)) {
    frames.push(data.slice());
    size = `${width}x${height}`;
  }
  const input = ['-f', 'rawvideo', '-s', size, '-i', inputPath(0), '-vsync', 'passthrough'];
  return {
    inputs: [concatBytes(frames)],
    input,
    filters: [`scale=${encoding.size.width}:${encoding.size.height}`, 'setsar=1'],
  };
}
