import { ExportRequest } from '../model/export-request';
import { FailureError } from '../model/failure';
import { LIMITS, SPACE_MARGIN } from '../model/limits';
import { durationOf, timelineOf } from '../time/timeline';
import { bySourceId, Capabilities, MediaById, Plan } from './plan';
import { planAudioFile } from './plan-audio-file';
import { planGif } from './plan-gif';
import { planVideo } from './plan-video';

/** Decides how a request is carried out. Throws a `FailureError` when it can't be. */
export function planExport({ composition, output }: ExportRequest, media: MediaById, device: Capabilities): Plan {
  const [clip] = composition.clips;
  if (output.kind === 'audio') return planAudioFile(clip, output, bySourceId(media, clip.sourceId), device);
  const timeline = timelineOf(composition, (id) => bySourceId(media, id));
  if (durationOf(timeline) > LIMITS.durationUs) throw new FailureError({ code: 'limit', limit: 'durationUs' });
  return output.kind === 'gif'
    ? planGif(timeline[0], output, device)
    : planVideo(composition, timeline, output, device);
}

/** The spec's margin over the estimate, or the job's true peak if that is more. */
export const spaceNeeded = (plan: Plan): number =>
  Math.ceil(Math.max(plan.expected.sizeBytes * SPACE_MARGIN, plan.peakBytes));
