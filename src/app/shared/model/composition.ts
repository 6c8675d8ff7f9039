import { TimeRange } from '../time/time-range';

export interface Edits {
  /** Null keeps the whole clip. */
  readonly trim: TimeRange | null;
}

export const NO_EDITS: Edits = { trim: null };

export interface Clip {
  readonly sourceId: string;
  /** A stream index, or null for the source's default track. */
  readonly audioTrack: number | null;
  readonly edits: Edits;
}

/** What is to be played or exported. Preview and export read the same one. */
export interface Composition {
  readonly clips: readonly [Clip, ...Clip[]];
}

export function singleClip(
  sourceId: string,
  edits: Partial<Edits> = {},
  audioTrack: number | null = null,
): Composition {
  return { clips: [{ sourceId, audioTrack, edits: { ...NO_EDITS, ...edits } }] };
}

export const sourceIdsOf = ({ clips }: Composition): string[] => [...new Set(clips.map((clip) => clip.sourceId))];
