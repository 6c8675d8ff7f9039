import { formatBytes } from '../formats/file-size';
import { Plan } from './plan';

/** One line on what a job will do. */
export function describePlan(plan: Plan): string {
  const type = plan.fileType.extension.toUpperCase();
  const size = `about ${formatBytes(plan.expected.sizeBytes)}`;
  if (plan.sound.action === 'copy') return `Copied without quality loss to ${type}, ${size}`;
  return plan.lossless ? `${type} without quality loss, ${size}` : `${type} at ${plan.sound.bitrateKbps} kbps, ${size}`;
}
