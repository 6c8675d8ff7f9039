import { Capabilities, Plan } from './plan';
import { soundBytes } from './plan-video';
import { FIRST_FITTING, nextFitting } from './size-fitting';

/** What is left of `device` after `plan` failed, or null when the plan used no route that could be to blame. */
export function withoutFailedRoutes(plan: Plan, device: Capabilities): Capabilities | null {
  if (plan.kind === 'audio') {
    return plan.sound.action === 'copy' && plan.sound.engine === 'packets' ? { ...device, packetCopy: false } : null;
  }
  const pieces = plan.kind === 'gif' ? plan.pieces : plan.picture.action === 'encode' ? plan.picture.pieces : [];
  // A decoder stays if ffmpeg.wasm has none for its codec.
  const irreplaceable = pieces.flatMap(({ video }) => (video.decodes ? [] : (video.packets?.codecString ?? [])));
  const decoders = device.decoders.filter((codec) => irreplaceable.includes(codec));
  const encodedByDevice =
    plan.kind === 'video' && plan.picture.action === 'encode' && plan.picture.encoder === 'device';
  if (encodedByDevice || pieces.some((piece) => piece.decoder === 'device' && piece.video.decodes)) {
    return { ...device, decoders, encodesH264: false };
  }
  if (plan.kind === 'gif') return null;
  const copies = [plan.picture, ...plan.sounds].filter((track) => track.action === 'copy');
  if (plan.muxer === 'packets' || copies.some((copy) => copy.parts.length > 1)) return { ...device, packetCopy: false };
  return copies.length > 0 ? { ...device, streamCopy: false } : null;
}

/** What to plan with next, after an output of `sizeBytes` passed its size limit or used too little of it. Null when it will do. */
export function withCorrectedSize(plan: Plan, sizeBytes: number, device: Capabilities): Capabilities | null {
  if (plan.kind !== 'video' || plan.maxBytes === null) return null;
  const budgeted = plan.picture.action === 'encode' && plan.picture.bitrateIs === 'budget';
  if (!budgeted) return sizeBytes > plan.maxBytes ? { ...device, fitting: FIRST_FITTING } : null;
  const fitting = nextFitting(device.fitting ?? FIRST_FITTING, sizeBytes, soundBytes(plan.sounds), plan.maxBytes);
  return fitting && { ...device, fitting };
}
