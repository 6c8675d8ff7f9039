import { formatBytes } from '../formats/file-size';
import { Failure } from '../model/failure';
import { Plan } from './plan';

/** One set of choices, for several files. */
export interface Batch {
  readonly plans: readonly Plan[];
  /** The files that can't be done, which don't stop the others. */
  readonly skipped: readonly { readonly name: string; readonly failure: Failure }[];
}

export const countFiles = (count: number): string => `${count} ${count === 1 ? 'file' : 'files'}`;

/** One line on what a batch will make. */
export function describeBatch({ plans }: Batch): string {
  const types = new Set(plans.map((plan) => plan.fileType.extension.toUpperCase()));
  const size = formatBytes(plans.reduce((sum, plan) => sum + plan.expected.sizeBytes, 0));
  return `${countFiles(plans.length)} to ${new Intl.ListFormat('en').format(types)}, about ${size} in all`;
}

/** Each note once, saying how many files it concerns where that is not all. */
export function batchNotes({ plans }: Batch): string[] {
  return [...new Set(plans.flatMap((plan) => plan.notes))].map((note) => {
    const count = plans.filter((plan) => plan.notes.includes(note)).length;
    return count === plans.length ? note : `${countFiles(count)}: ${note}`;
  });
}
