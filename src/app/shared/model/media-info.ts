import { Orientation } from '../geometry/orientation';
import { Rational } from '../time/rational';
import { TimeRange } from '../time/time-range';

/** What every track has. Its times count from the file's zero, `MediaInfo.originUs`. */
export interface Track extends TimeRange {
  /** FFmpeg's stream index. */
  readonly index: number;
  /** FFmpeg's name for the codec. */
  readonly codec: string;
  readonly bitsPerSecond: number;
  /** Whether ffmpeg.wasm decodes it. */
  readonly decodes: boolean;
  /** Whether an edit list plays several stretches of it, which copying packets would not reproduce. */
  readonly spliced: boolean;
  /** How Mediabunny knows the track. Null when only ffmpeg.wasm reads it. */
  readonly packets: { readonly trackId: number; readonly codecString: string } | null;
}

export interface Colour {
  readonly matrix: string | null;
  readonly primaries: string | null;
  readonly transfer: string | null;
  readonly fullRange: boolean;
}

export interface VideoTrack extends Track {
  /** Stored pixels, before `pixelAspect` and `orientation`. */
  readonly width: number;
  readonly height: number;
  readonly pixelAspect: Rational;
  readonly orientation: Orientation;
  /** For a variable rate, the usual one. */
  readonly frameRate: Rational;
  readonly variableRate: boolean;
  readonly pixelFormat: string | null;
  readonly colour: Colour;
  readonly interlaced: boolean;
  /** Whether an edit list hides its first frames, which later ones are built on. */
  readonly hidesFrames: boolean;
  /** How late ffmpeg stamps its decoded frames, in a container that stores only the order of decoding. */
  readonly lateByUs: number;
  /** Equal for two tracks exactly when their packets can follow each other into one decoder. */
  readonly setupHash: string | null;
}

export interface AudioTrack extends Track {
  readonly sampleRate: number;
  readonly channels: number;
  readonly channelLayout: string | null;
  /** The sample format of a lossless track. Null for a lossy one. */
  readonly depth: 16 | 24 | 32 | 'float' | null;
  readonly language: string | null;
  readonly title: string | null;
  readonly isDefault: boolean;
  readonly setupHash: string | null;
}

export interface SubtitleTrack {
  readonly index: number;
  readonly codec: string;
  readonly language: string | null;
}

export interface Tags {
  readonly title: string;
  readonly artist: string;
  readonly album: string;
}

export interface MediaInfo {
  /** The usual extension for what the file really is, whatever its name says. */
  readonly container: string;
  readonly sizeBytes: number;
  /** The file's own timestamp for its first picture or sound. */
  readonly originUs: number;
  /** What ffmpeg subtracts from timestamps by default: it also counts subtitles and data. */
  readonly containerStartUs: number;
  /** As far as picture and sound really go. */
  readonly durationUs: number;
  /** Whether the file ends before its header says. */
  readonly cutShort: boolean;
  readonly video: VideoTrack | null;
  readonly otherVideoTracks: number;
  /** Tracks that hold sound, whether or not it can be decoded. */
  readonly audio: readonly AudioTrack[];
  readonly subtitles: readonly SubtitleTrack[];
  /** The stream index of the cover art. */
  readonly coverIndex: number | null;
  readonly tags: Tags;
  readonly recordedAt: string | null;
}

export const playableTracks = (media: MediaInfo): AudioTrack[] => media.audio.filter((track) => track.decodes);

/** The chosen track; failing that the one marked default, else the first that decodes. */
export function soundTrack(media: MediaInfo, chosenIndex: number | null = null): AudioTrack | null {
  const tracks = playableTracks(media);
  return tracks.find((t) => t.index === chosenIndex) ?? tracks.find((t) => t.isDefault) ?? tracks[0] ?? null;
}
