import { ExportRequest } from '../model/export-request';
import { bySourceId, Capabilities, MediaById, Plan } from './plan';
import { planAudioFile } from './plan-audio-file';

/** Decides how a request is carried out. Throws a `FailureError` when it can't be. */
export function planExport({ composition, output }: ExportRequest, media: MediaById, device: Capabilities): Plan {
  const [clip] = composition.clips;
  return planAudioFile(clip, output, bySourceId(media, clip.sourceId), device);
}

/** What is left of `device` after `plan` failed, or null when the plan used no fast route to blame. */
export function withoutFastRoutes(plan: Plan, device: Capabilities): Capabilities | null {
  return plan.sound.action === 'copy' && plan.sound.engine === 'packets' ? { ...device, packetCopy: false } : null;
}

/** The spec's margin over the estimate, or the job's true peak if that is more. */
export const spaceNeeded = (plan: Plan): number => Math.ceil(Math.max(plan.expected.sizeBytes * 1.5, plan.peakBytes));
