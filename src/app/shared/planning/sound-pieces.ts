import { AudioTrack, soundTrack } from '../model/media-info';
import { intersect, lengthUs, toSamples } from '../time/time-range';
import { Span } from '../time/timeline';
import { SoundPiece } from './plan';

/** The track that is heard in a span, if any. */
export function heardTrack({ clip, media, source }: Span): AudioTrack | null {
  const track = clip.edits.audio === 'keep' ? soundTrack(media, clip.audioTrack) : null;
  return track && lengthUs(intersect(track, source)) > 0 ? track : null;
}

/** A span's sound, to the sample, so that any number of spans stay in step with the picture. Silent without a track. */
export function soundPiece(span: Span, track: AudioTrack | null, sampleRate: number, joined: boolean): SoundPiece {
  const { speed, reverse } = span.clip.edits;
  return {
    sourceId: span.clip.sourceId,
    trackIndex: track?.index ?? null,
    range: span.source,
    samples: toSamples(span.output.endUs, sampleRate) - toSamples(span.output.startUs, sampleRate),
    speed,
    reverse,
    fadesAtUs: joined && track ? intersect(span.source, track) : undefined,
  };
}
