import { codecName } from '../formats/codec-names';
import { formatBytes } from '../formats/file-size';
import { AudioFilePlan, Plan } from './plan';
import { VideoPlan } from './video-plan';

function describeAudio({ fileType, sound, lossless }: AudioFilePlan): string {
  const type = fileType.extension.toUpperCase();
  if (sound.action === 'copy') return `Copied without quality loss to ${type}`;
  return lossless ? `${type} without quality loss` : `${type} at ${sound.bitrateKbps} kbps`;
}

function describeVideo({ picture, sounds }: VideoPlan): string {
  if (picture.action === 'encode')
    return `Encoded as ${codecName(picture.codec)}, ${picture.size.width} × ${picture.size.height}`;
  const encoded = sounds.find((sound) => sound.action === 'encode');
  if (!encoded) return 'Copied without quality loss';
  const silent = encoded.pieces.every((piece) => piece.trackIndex === null);
  return `Picture copied without quality loss, ${silent ? 'with a silent track' : `sound converted to ${codecName(encoded.codec)}`}`;
}

/** One line on what a job will do. */
export function describePlan(plan: Plan): string {
  const size = `about ${formatBytes(plan.expected.sizeBytes)}`;
  if (plan.kind === 'gif') return `Looping GIF, ${plan.size.width} × ${plan.size.height}, ${size}`;
  return `${plan.kind === 'audio' ? describeAudio(plan) : describeVideo(plan)}, ${size}`;
}
