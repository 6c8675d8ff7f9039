import { Rotation } from '../geometry/orientation';
import { Rect } from '../geometry/rect';
import { TimeRange } from '../time/time-range';

export type AudioMode = 'keep' | 'mute' | 'remove';
export type Fit = 'letterbox' | 'fill';

/** Applied in the order in which they stand here. */
export interface Edits {
  /** In the source's time. Null keeps the whole clip. */
  readonly trim: TimeRange | null;
  readonly reverse: boolean;
  readonly speed: number;
  /** In fractions of the source as a player shows it. */
  readonly crop: Rect | null;
  readonly rotation: Rotation;
  readonly flipH: boolean;
  readonly flipV: boolean;
  readonly audio: AudioMode;
}

export const NO_EDITS: Edits = {
  trim: null,
  reverse: false,
  speed: 1,
  crop: null,
  rotation: 0,
  flipH: false,
  flipV: false,
  audio: 'keep',
};

export interface Clip {
  readonly sourceId: string;
  /** A stream index, or null for the source's default track. */
  readonly audioTrack: number | null;
  readonly edits: Edits;
}

/** The frame that the clips of a merge share. */
export interface Canvas {
  /** The first clip's size, or this many pixels on the short side of a 16:9 frame that is turned as the first clip is. */
  readonly resolution: 'first' | 720 | 1080;
  readonly fit: Fit;
}

/** What is to be played or exported. Preview and export read the same one. */
export interface Composition {
  readonly clips: readonly [Clip, ...Clip[]];
  readonly canvas: Canvas | null;
}

const clipOf = (sourceId: string, edits: Partial<Edits> = {}, audioTrack: number | null = null): Clip => ({
  sourceId,
  audioTrack,
  edits: { ...NO_EDITS, ...edits },
});

export const singleClip = (...clip: Parameters<typeof clipOf>): Composition => ({
  clips: [clipOf(...clip)],
  canvas: null,
});

export function mergeOf([first = '', ...rest]: readonly string[], canvas: Canvas): Composition {
  return { clips: [clipOf(first), ...rest.map((id) => clipOf(id))], canvas };
}

export const sourceIdsOf = ({ clips }: Composition): string[] => [...new Set(clips.map((clip) => clip.sourceId))];
export const keepsTiming = ({ trim, reverse, speed }: Edits): boolean => !trim && !reverse && speed === 1;
