import { hasSilentFrame } from '../formats/audio-codecs';
import { codecName } from '../formats/codec-names';
import { Container } from '../formats/containers';
import { keepsTiming } from '../model/composition';
import { FailureError } from '../model/failure';
import { AudioTrack, playableTracks } from '../model/media-info';
import { durationOf, Span, Timeline } from '../time/timeline';
import { Capabilities, SoundEncoding } from './plan';
import { copyPart } from './plan-picture-copy';
import { lossyPcm, reachableKbps } from './plan-sound';
import { heardTrack, soundPiece } from './sound-pieces';
import { SoundTrackPlan } from './video-plan';

export interface SoundWish {
  readonly container: Container;
  /** Every track that the container can hold, rather than the one that plays. */
  readonly allTracks: boolean;
  /** For stereo. A track that fits is copied if it takes no more than `copyUpToKbps`. */
  readonly kbps: number;
  readonly copyUpToKbps: number;
}

/** Matroska can't hold these, or its players don't expect them. */
const NEVER_COPIED = /^(pcm_dvd|pcm_bluray|aac_latm|amr_|adpcm_|nellymoser|qcelp)/;
/** A track that can't be filled up with silent frames must cover its clip this closely to be joined by copying. */
const JOIN_SLACK_US = 12_000;
const SILENCE_KBPS = 64;

export function planVideoSounds(
  timeline: Timeline,
  wish: SoundWish,
  device: Capabilities,
): { sounds: SoundTrackPlan[]; notes: string[] } {
  const [first] = timeline;
  const { audio } = first.clip.edits;
  if (audio === 'remove') return { sounds: [], notes: [] };
  if (audio === 'mute')
    return { sounds: [encoded(timeline, [null], { ...wish, kbps: SILENCE_KBPS }, device)], notes: [] };

  const undecodable = timeline.find(({ media }) => media.audio.length > 0 && playableTracks(media).length === 0)?.media
    .audio[0];
  if (undecodable) throw new FailureError({ code: 'no-decoder', track: 'sound', codec: undecodable.codec });
  const heard = timeline.map(heardTrack);
  const [main] = heard;
  if (heard.every((track) => !track)) return { sounds: [], notes: [] };

  const others = timeline.length === 1 ? first.media.audio.filter((track) => track !== main) : [];
  const kept = wish.allTracks && wish.container.holdsSeveralSounds ? others.filter((track) => track.decodes) : [];
  const sounds = [heard, ...kept.map((track) => [track])].map(
    (tracks) => copied(timeline, tracks, wish, device) ?? encoded(timeline, tracks, wish, device),
  );

  const leftOut = others.filter((track) => !kept.includes(track));
  const notes = [];
  if (leftOut.length > 0)
    notes.push(`Left out: the other sound (${leftOut.map((track) => codecName(track.codec)).join(', ')}).`);
  const surround = [heard, ...kept.map((track) => [track])].some(
    (tracks, i) => sounds[i]?.action === 'encode' && tracks.some((t) => t && t.channels > 2),
  );
  if (surround) notes.push('Surround sound is mixed down to stereo.');
  return { sounds, notes };
}

function copied(
  timeline: Timeline,
  tracks: readonly (AudioTrack | null)[],
  wish: SoundWish,
  device: Capabilities,
): SoundTrackPlan | null {
  const [first] = tracks;
  if (!first || !device.streamCopy || first.bitsPerSecond > wish.copyUpToKbps * 1100 || NEVER_COPIED.test(first.codec))
    return null;
  if (wish.container.sounds && !wish.container.sounds.includes(first.codec)) return null;

  const joins = (span: Span, track: AudioTrack) =>
    device.packetCopy &&
    track.packets !== null &&
    track.codec === 'aac' &&
    track.setupHash !== null &&
    track.setupHash === first.setupHash &&
    (hasSilentFrame(track.packets.codecString, track.channels) ||
      (track.startUs <= span.source.startUs + JOIN_SLACK_US && track.endUs >= span.source.endUs - JOIN_SLACK_US));
  const [part, ...rest] = timeline.flatMap((span, index) => {
    const track = tracks[index];
    const copies =
      track && !track.spliced && keepsTiming(span.clip.edits) && (timeline.length === 1 || joins(span, track));
    return copies ? [copyPart(span, track)] : [];
  });
  if (!part || rest.length + 1 < timeline.length) return null;
  return { action: 'copy', parts: [part, ...rest], language: first.language, title: first.title };
}

function encoded(
  timeline: Timeline,
  tracks: readonly (AudioTrack | null)[],
  wish: SoundWish,
  device: Capabilities,
): SoundTrackPlan {
  const present = tracks.filter((track) => track !== null);
  const [lead] = present;
  const codec = wish.container.soundCodec;
  const pcm = lossyPcm(lead?.sampleRate ?? 48_000, lead ? Math.max(...present.map((track) => track.channels)) : 2);
  const [first, ...rest] = timeline;
  const piece = (span: Span, index: number) => soundPiece(span, tracks[index] ?? null, pcm.sampleRate, rest.length > 0);
  const whole = lead && rest.length === 0 && keepsTiming(first.clip.edits);
  const encoding: SoundEncoding = {
    action: 'encode',
    codec,
    bitrateKbps: reachableKbps(codec, pcm, usualKbps(wish.kbps, pcm.channels, codec)),
    pcm,
    // An unedited clip's sound runs to its own end.
    pieces: [
      whole ? { ...piece(first, 0), samples: null } : piece(first, 0),
      ...rest.map((span, index) => piece(span, index + 1)),
    ],
    durationUs: whole ? lead.endUs - first.source.startUs : durationOf(timeline),
    workers: device.cores,
  };
  return { ...encoding, language: lead?.language ?? null, title: rest.length === 0 ? (lead?.title ?? null) : null };
}

/** Mono needs less. MP2 has few rates, and for stereo none below 64. */
function usualKbps(stereoKbps: number, channels: number, codec: string): number {
  const kbps = channels === 1 ? Math.min(stereoKbps, 96) : stereoKbps;
  return codec === 'mp2' ? Math.max(64, kbps) : kbps;
}
