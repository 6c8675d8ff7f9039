import { AudioTrack, MediaInfo, VideoTrack } from '../../shared/model/media-info';
import { PcmFormat, Plan, SoundPiece } from '../../shared/planning/plan';
import { PicturePiece } from '../../shared/planning/video-plan';
import { ByteSource } from '../files/byte-source';

export interface Source {
  readonly bytes: ByteSource;
  readonly media: MediaInfo;
}

export type SourcesById = Readonly<Record<string, Source>>;

/** Only key frames are decoded. */
export const MOST_HASTE = 3;

export interface PictureRequest extends Pick<PicturePiece, 'sourceId' | 'video' | 'decoder' | 'sampling'> {
  readonly source: Source;
  readonly longSide: number;
  /** From 0 to `MOST_HASTE`: how much ffmpeg.wasm may skip in order to keep up. */
  readonly haste: number;
}

/** A stream across threads, which makes an item only when asked for one. `next` gives null at the end. */
export interface Feed<T> {
  next(): Promise<T | null>;
  close(): void;
}

/** What an engine worker does for the UI thread. */
export interface EngineApi {
  /** Readies ffmpeg.wasm, and returns its compiled core. Given another worker's, it needn't compile its own. */
  load(core?: WebAssembly.Module): Promise<WebAssembly.Module>;
  /** Null for a file whose clock restarts midway. */
  probe(bytes: ByteSource): Promise<MediaInfo | null>;
  /** Copies such a file to `path` with a clock that runs on, and returns what the copy is. */
  mendClock(bytes: ByteSource, path: string): Promise<MediaInfo>;
  /** Writes the plan's output to `path`, and returns what that file turned out to be. */
  run(plan: Plan, sources: SourcesById, path: string, onProgress: (done: number) => void): Promise<MediaInfo>;
  frameTimes(source: Source, video: VideoTrack): Promise<number[]>;
  pictures(request: PictureRequest): Feed<ImageBitmap>;
  cover(source: Source, atUs: number | null): Promise<Uint8Array<ArrayBuffer> | null>;
  peaks(source: Source, track: AudioTrack, count: number): Feed<number[]>;
  sound(pieces: readonly SoundPiece[], pcm: PcmFormat, sources: SourcesById): Feed<Uint8Array<ArrayBuffer>>;
}
