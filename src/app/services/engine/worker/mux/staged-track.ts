import { CopyPart } from '../../../../shared/planning/video-plan';

/** A track that was encoded or joined into a temporary file of its own. */
export interface StagedTrack {
  readonly file: File;
  /** FFmpeg's options for reading it, and for putting it into the output. */
  readonly inputArgs?: readonly string[];
  readonly codecArgs?: readonly string[];
}

/** Where a muxer gets a track: straight from sources, or from a temporary file. */
export type MuxTrack = { readonly parts: readonly [CopyPart, ...CopyPart[]] } | StagedTrack;
