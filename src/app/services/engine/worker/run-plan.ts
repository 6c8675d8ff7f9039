import { bySourceId, Plan } from '../../../shared/planning/plan';
import { SourcesById } from '../engine-api';
import { makeGif } from './gif/make-gif';
import { makeVideo } from './make-video';
import { copySound } from './sound/copy-sound';
import { coverPicture } from './sound/cover-picture';
import { encodeSound } from './sound/encode-sound';

/** Carries out a plan, and writes its result to `path`. Progress runs from 0 to 1. */
export async function runPlan(
  plan: Plan,
  sources: SourcesById,
  path: string,
  onProgress: (done: number) => void,
): Promise<File> {
  const job = {
    sources,
    scratchPath: path,
    onTime: (us: number) => onProgress(us / plan.expected.durationUs),
    stillWorking: () => onProgress(0),
  };
  if (plan.kind === 'video') return makeVideo(plan, path, job);
  if (plan.kind === 'gif') return makeGif(plan, path, job);
  const { tags, cover } = plan.labels;
  const picture = cover && (await coverPicture(bySourceId(sources, cover.sourceId), cover.atUs));
  const file = { path, muxer: plan.fileType.muxer, recordedAt: plan.recordedAt, tags, cover: picture };
  return plan.sound.action === 'copy' ? copySound(plan.sound, file, job) : encodeSound(plan.sound, file, job);
}
