import { bySourceId } from '../../../../shared/planning/plan';
import { PictureCopy, VideoPlan } from '../../../../shared/planning/video-plan';
import { valueOf } from '../../../../shared/time/rational';
import { ByteSource } from '../../../files/byte-source';
import { metadataArgs, zeroArgs } from '../ffmpeg/arguments';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToFile } from '../ffmpeg/run-ffmpeg';
import { Job } from '../job';
import { MuxTrack } from './staged-track';

const MUXER_ARGS: Record<string, string[]> = {
  // AVI has no timestamps: moving every track for the sound's early start would put a gap after the first frame.
  avi: ['-avoid_negative_ts', 'disabled'],
  matroska: ['-default_mode', 'passthrough'],
};

/** Writes any of the containers with ffmpeg.wasm. It gets no metadata but the date, and its tracks' languages and titles. */
export function muxWithFfmpeg(
  plan: VideoPlan,
  picture: MuxTrack,
  sounds: readonly MuxTrack[],
  path: string,
  job: Job,
): Promise<File> {
  const inputs: ByteSource[] = [];
  const inputArgs: string[] = [];
  const open = (bytes: ByteSource, options: readonly string[]) => {
    if (!inputs.includes(bytes)) inputArgs.push(...options, '-i', inputPath(inputs.push(bytes) - 1));
    return inputs.indexOf(bytes);
  };
  const fromSource = (sourceId: string, index: number) => {
    const { bytes, media } = bySourceId(job.sources, sourceId);

    return `${open(bytes, ['-fflags', '+genpts', ...zeroArgs(media, plan.zeroUs)])}:${index}`;
  };
  const map = (track: MuxTrack, stream: string) =>
    'file' in track
      ? [
          '-map',
          `${open(track.file, track.inputArgs ?? [])}:0`,
          ...(track.codecArgs ?? []).map((arg) => arg.replace(/^(-\w+):a$/, `$1:${stream}`)),
        ]
      : ['-map', fromSource(track.parts[0].sourceId, track.parts[0].track.index)];
  const tag = (stream: string, name: string, value: string | null | undefined) =>
    value ? [`-metadata:s:${stream}`, `${name}=${value}`] : [];

  const tracks = [
    ...map(picture, 'v'),
    ...pictureArgs(plan),
    ...sounds.flatMap((sound, index) => [
      ...map(sound, `a:${index}`),
      ...[`-disposition:a:${index}`, index === 0 ? 'default' : '0'],
      ...tag(`a:${index}`, 'language', plan.sounds[index]?.language),
      ...tag(`a:${index}`, 'title', plan.sounds[index]?.title),
    ]),
    ...plan.subtitles.flatMap(({ sourceId, index, codec, language }, position) => [
      ...['-map', fromSource(sourceId, index), `-c:s:${position}`, codec],
      ...tag(`s:${position}`, 'language', language),
    ]),
  ];
  const { muxer } = plan.fileType;
  const args = [
    ...inputArgs,
    '-c',
    'copy',
    ...metadataArgs(plan.recordedAt),
    ...tracks,
    ...(MUXER_ARGS[muxer] ?? []),
    '-f',
    muxer,
  ];
  return ffmpegToFile({ args, inputs, onTime: job.onTime, chunkBytes: 2 ** 22 }, path);
}

function pictureArgs({ picture, fileType, expected }: VideoPlan): string[] {
  const { frameRate } = picture.action === 'copy' ? picture.parts[0].track : picture;
  // Otherwise AVI takes the time base for the frame rate, and fills the file with empty frames.
  const rate = fileType.muxer === 'avi' ? ['-r', `${frameRate.num}/${frameRate.den}`] : [];
  const isMp4 = fileType.rotates && expected.picture?.codec === 'hevc';
  return [
    ...rate,
    ...(isMp4 ? ['-tag:v', 'hvc1'] : []),
    ...(picture.action === 'copy' ? headerArgs(picture, fileType.muxer) : []),
  ];
}

function headerArgs({ parts: [{ track }], orientation }: PictureCopy, muxer: string): string[] {
  // FFmpeg counts this anticlockwise. It also replaces a matrix of zeros. A mirrored one is copied as it is.
  const turn = orientation.mirrored ? [] : ['-metadata:s:v', `rotate=${(360 - orientation.rotation) % 360}`];
  // These containers have no place for the pixels' shape, so it goes into the stream.
  const shapeless =
    /^(flv|mpegts)$/.test(muxer) && /^(h264|hevc)$/.test(track.codec) && valueOf(track.pixelAspect) !== 1;
  const { num, den } = track.pixelAspect;
  return [...turn, ...(shapeless ? ['-bsf:v', `${track.codec}_metadata=sample_aspect_ratio=${num}/${den}`] : [])];
}
