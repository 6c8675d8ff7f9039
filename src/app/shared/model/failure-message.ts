import { codecName } from '../formats/codec-names';
import { formatBytes } from '../formats/file-size';
import { Failure } from './failure';
import { LIMITS } from './limits';

export interface FailureMessage {
  readonly title: string;
  readonly advice: string;
}

const UNREADABLE = {
  empty: 'It is empty.',
  'not-media': 'It is not a video or audio file, or its start is missing.',
  damaged: 'It is damaged: no picture or sound could be found in it.',
  encrypted: 'It is copy-protected.',
};

const LIMIT: Record<keyof typeof LIMITS, FailureMessage> = {
  mergeClips: {
    title: `Choose 2 to ${LIMITS.mergeClips} clips`,
    advice: `A merge needs two, and the limit is ${LIMITS.mergeClips}.`,
  },
  batchFiles: { title: 'Too many files', advice: `The limit is ${LIMITS.batchFiles} at a time.` },
  gifUs: { title: 'This is too long for a GIF', advice: 'The limit is 15 seconds.' },
  sidePx: { title: 'This picture is too large', advice: `The limit is ${LIMITS.sidePx} px a side.` },
  durationUs: { title: 'This is too long', advice: 'The limit is 24 hours.' },
};

/** What went wrong, and what to do about it. */
export function describeFailure(failure: Failure): FailureMessage {
  switch (failure.code) {
    case 'unreadable':
      return { title: "This file can't be read", advice: UNREADABLE[failure.cause] };
    case 'limit':
      return LIMIT[failure.limit];
    case 'no-audio':
      return { title: 'No audio in this video', advice: 'Go back and choose one that has sound.' };
    case 'no-picture':
      return { title: 'This file has no picture', advice: 'Extract Audio converts files that hold only sound.' };
    case 'no-decoder':
      return {
        title: `This device can't decode ${codecName(failure.codec)}`,
        advice: `The ${failure.track} of this file is stored in that format.`,
      };
    case 'empty-range':
      return { title: 'There is no sound in this range', advice: 'Move the start earlier.' };
    case 'no-space':
      return {
        title: 'Not enough space',
        advice: `${failure.neededBytes ? `This needs ${formatBytes(failure.neededBytes)} free. ` : ''}Delete some exports, or clear the cache in Settings.`,
      };
    case 'too-small':
      return {
        title: "It can't be made that small",
        advice: `The smallest limit that it fits is ${Math.ceil(failure.smallestBytes / 1e5) / 10} MB. Raise the limit, or trim it in the editor.`,
      };
    case 'source-gone':
      return { title: 'The source file is gone', advice: 'It was moved, changed or deleted. Choose it again.' };
    case 'interrupted':
      return { title: 'Export interrupted — retry', advice: 'The app was closed or put to sleep before it finished.' };
    case 'stalled':
      return { title: 'The export stopped making progress', advice: 'Close other apps to free memory, then retry.' };
    case 'not-saved':
      return {
        title: "Couldn't save",
        advice: "The device's storage refused the change. Free some space and try again.",
      };
    case 'denied':
      return {
        title: 'No access to Photos',
        advice: `Allow it in Settings, or ${failure.access === 'read' ? 'choose from Files' : 'use Save to Files'}.`,
      };
    case 'device':
      return { title: "The phone couldn't do that", advice: `Try again. (${failure.detail})` };
    case 'wrong-output':
      return {
        title: "The result wasn't right, so it was discarded",
        advice: `${failure.detail} The source may be damaged.`,
      };
    case 'engine':
      return { title: "This file couldn't be converted", advice: `It may be damaged. (${failure.detail})` };
  }
}
