import { AudioFileType } from '../formats/audio-formats';
import { Container, VideoCodecId } from '../formats/containers';
import { Geometry } from '../geometry/geometry';
import { Orientation } from '../geometry/orientation';
import { Size } from '../geometry/rect';
import { AudioTrack, Colour, Track, VideoTrack } from '../model/media-info';
import { Rational } from '../time/rational';
import { EvenSampling, Sampling } from '../time/sampling';
import { TimeRange } from '../time/time-range';
import { PlanSummary, SoundEncoding } from './plan';

/** Frames to take from one source. */
export interface PicturePiece<S extends Sampling = Sampling> {
  readonly sourceId: string;
  readonly video: VideoTrack;
  readonly decoder: 'device' | 'ffmpeg';
  readonly sampling: S;
  readonly geometry: Geometry;
  /** Where in the output its first frame, or the start of its range, goes. */
  readonly atUs: number;
}

export interface PictureEncoding {
  readonly action: 'encode';
  readonly encoder: 'device' | 'ffmpeg';
  readonly codec: VideoCodecId;
  readonly size: Size;
  /** For pieces that keep their own timestamps, the usual rate. */
  readonly frameRate: Rational;
  readonly bitsPerSecond: number;
  /** Whether the bitrate is a guess at what has no visible loss, the most that may be spent, or a budget to use. */
  readonly bitrateIs: 'guess' | 'ceiling' | 'budget';
  readonly colour: Colour;
  /** Each is encoded on its own, `lanes` at a time, and they are joined in order. */
  readonly pieces: readonly PicturePiece[];
  readonly lanes: number;
  readonly range: TimeRange;
}

/** Packets from `range` of a source's track, placed at `atUs`. */
export interface CopyPart<T extends Track = Track> {
  readonly sourceId: string;
  readonly track: T;
  readonly range: TimeRange;
  readonly atUs: number;
}

export interface TrackCopy<T extends Track = Track> {
  readonly action: 'copy';
  readonly parts: readonly [CopyPart<T>, ...CopyPart<T>[]];
}

export interface PictureCopy extends TrackCopy<VideoTrack> {
  readonly orientation: Orientation;
}

export type SoundTrackPlan = (TrackCopy<AudioTrack> | SoundEncoding) & {
  readonly language: string | null;
  readonly title: string | null;
};

export interface SubtitlePlan {
  readonly sourceId: string;
  readonly index: number;
  readonly language: string | null;
  /** FFmpeg's encoder, or `copy`. */
  readonly codec: string;
}

export interface VideoPlan extends PlanSummary {
  readonly kind: 'video';
  readonly fileType: Container;
  readonly muxer: 'packets' | 'ffmpeg';
  readonly picture: PictureCopy | PictureEncoding;
  /** The default track comes first. */
  readonly sounds: readonly SoundTrackPlan[];
  /** Whether they are made while the picture is, rather than before it. */
  readonly soundsBeside: boolean;
  readonly subtitles: readonly SubtitlePlan[];
  /** The source time of the output's start, for subtitles. */
  readonly zeroUs: number;
  readonly recordedAt: string | null;
  /** The size that the file must not pass. */
  readonly maxBytes: number | null;
}

export interface GifPlan extends PlanSummary {
  readonly kind: 'gif';
  readonly fileType: AudioFileType;
  readonly size: Size;
  readonly pieces: readonly PicturePiece<EvenSampling>[];
  readonly delays: readonly number[];
  readonly decodingLanes: number;
}
