import pMap from 'p-map';
import { PictureEncoding, SoundTrackPlan, VideoPlan } from '../../../shared/planning/video-plan';
import { isEven } from '../../../shared/time/sampling';
import { seconds } from './ffmpeg/arguments';
import { Job, partsOf } from './job';
import { muxPackets } from './mux/mux-packets';
import { muxWithFfmpeg } from './mux/mux-with-ffmpeg';
import { stageSound } from './mux/stage-sound';
import { MuxTrack, StagedTrack } from './mux/staged-track';
import { encodeOnDevice } from './picture/encode-on-device';
import { encodeWithFfmpeg } from './picture/encode-with-ffmpeg';

/** How long each step takes, against the others, for a second of output. */
const WEIGHTS = { picture: 60, sound: 4, join: 1, mux: 1 };

/** Makes each track that can't be copied straight from its source in a temporary file, and then puts them all together. */
export async function makeVideo(plan: VideoPlan, path: string, job: Job): Promise<File> {
  const weightOf = (track: VideoPlan['picture'] | SoundTrackPlan) =>
    track.action === 'encode'
      ? WEIGHTS[track === plan.picture ? 'picture' : 'sound']
      : track.parts.length > 1 && plan.muxer === 'ffmpeg'
        ? WEIGHTS.join
        : 0;
  const total = [plan.picture, ...plan.sounds].reduce((sum, track) => sum + weightOf(track), WEIGHTS.mux);
  const newPart = partsOf(job);
  const orientation = plan.picture.action === 'copy' ? plan.picture.orientation : undefined;

  const prepare = async (track: VideoPlan['picture'] | SoundTrackPlan, name: string): Promise<MuxTrack> => {
    const [stagePath, part] = [`${path}.${name}`, newPart(weightOf(track) / total)];
    if (track.action === 'encode')
      return 'pcm' in track ? stageSound(track, stagePath, part) : stagePicture(track, stagePath, part);
    if (weightOf(track) === 0) return track;
    return {
      file: await muxPackets([{ from: track, orientation }], { path: stagePath, muxer: 'mp4', recordedAt: null }, part),
    };
  };
  const preparing = pMap(plan.sounds, (sound, index) => prepare(sound, `sound${index}`), { concurrency: 1 });
  if (!plan.soundsBeside) await preparing;
  const [sounds, picture] = await Promise.all([preparing, prepare(plan.picture, 'picture')]);

  const muxing = newPart(WEIGHTS.mux / total);
  if (plan.muxer === 'ffmpeg') return muxWithFfmpeg(plan, picture, sounds, path, muxing);
  const tracks = [
    { from: picture, orientation },
    ...sounds.map((from, index) => ({
      from,
      language: plan.sounds[index]?.language,
      title: plan.sounds[index]?.title,
    })),
  ];
  return muxPackets(tracks, { path, muxer: plan.fileType.muxer, recordedAt: plan.recordedAt }, muxing);
}

async function stagePicture(encoding: PictureEncoding, path: string, job: Job): Promise<StagedTrack> {
  // ffmpeg moves each input's start to zero, though the picture may start later than the sound.
  const inputArgs = ['-itsoffset', seconds(encoding.range.startUs)];
  if (encoding.encoder === 'device') return { file: await encodeOnDevice(encoding, path, job), inputArgs };
  // A long gap between frames is not a restart of the clock.
  const staged = {
    file: await encodeWithFfmpeg(encoding, path, job),
    inputArgs: [...inputArgs, '-dts_delta_threshold', '86400', '-f', 'mpegts'],
  };
  if (encoding.pieces.every((piece) => isEven(piece.sampling))) return staged;
  // A transport stream doesn't say how long its last frame lasts, and an MP4 hides a frame of no length.
  const duration = `if(eq(NEXT_PTS\\,NOPTS)\\,max(1\\,${seconds(encoding.range.endUs)}/TB-PTS)\\,NEXT_PTS-PTS)`;
  return { ...staged, codecArgs: ['-bsf:v', `setts=duration=${duration}`] };
}
