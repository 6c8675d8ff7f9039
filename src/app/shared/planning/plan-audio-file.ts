import { AUDIO_CODECS } from '../formats/audio-codecs';
import { AUDIO_FORMATS, AudioFileType, AudioFormat, naturalFileType, SPEECH_KBPS } from '../formats/audio-formats';
import { Clip } from '../model/composition';
import { AudioOutput } from '../model/export-request';
import { FailureError } from '../model/failure';
import { LIMITS } from '../model/limits';
import { AudioTrack, MediaInfo, soundTrack } from '../model/media-info';
import { intersect, lengthUs, TimeRange, toSamples, toSeconds } from '../time/time-range';
import { hasFewPackets } from './packet-count';
import { AudioFilePlan, Capabilities, SoundEncoding } from './plan';
import { planLabels } from './plan-labels';
import { encodedCodec, encodedSoundBytes, lossyPcm, pcmFormatFor, reachableKbps } from './plan-sound';

/** Codec delay and padding, at the lowest sample rates. */
const PADDING_US = 300_000;
const FLAC_MAX_CHANNELS = 8;
const COVER_BYTES = 120_000;

type Route = Pick<AudioFilePlan, 'fileType' | 'sound' | 'expected' | 'lossless' | 'notes'>;

export function planAudioFile(clip: Clip, output: AudioOutput, media: MediaInfo, device: Capabilities): AudioFilePlan {
  const track = requireSound(media, clip.audioTrack);
  // A track that starts late is led in with silence, so that times in the output are times in the video.
  const range = intersect(clip.edits.trim ?? { startUs: 0, endUs: Infinity }, { startUs: 0, endUs: track.endUs });
  if (lengthUs(intersect(range, track)) === 0) throw new FailureError({ code: 'empty-range' });

  const naturalType = output.format === 'original' && !track.spliced && naturalFileType(track.codec);
  const route = naturalType
    ? copyRoute(clip, track, intersect(range, track), naturalType, device)
    : encodeRoute(clip, track, range, output, device);
  const labels = planLabels(clip.sourceId, output, media, route.fileType);
  const expected = { ...route.expected, sizeBytes: route.expected.sizeBytes + (labels.cover ? COVER_BYTES : 0) };
  return { kind: 'audio', labels, recordedAt: media.recordedAt, peakBytes: expected.sizeBytes, ...route, expected };
}

function requireSound(media: MediaInfo, chosenIndex: number | null): AudioTrack {
  const track = soundTrack(media, chosenIndex);
  if (track) return track;
  const [unknown] = media.audio;
  throw new FailureError(unknown ? { code: 'no-decoder', track: 'sound', codec: unknown.codec } : { code: 'no-audio' });
}

function copyRoute(
  clip: Clip,
  track: AudioTrack,
  range: TimeRange,
  fileType: AudioFileType,
  device: Capabilities,
): Route {
  const durationUs = lengthUs(range);
  // Only MP4 can say where a gap in the sound was; the other types close it up.
  const keepsGaps = fileType.muxer === 'mp4';
  const byPackets =
    device.packetCopy && keepsGaps && track.packets !== null && !clip.edits.trim && hasFewPackets(durationUs, 0, 1);
  return {
    fileType,
    sound: { action: 'copy', engine: byPackets ? 'packets' : 'ffmpeg', sourceId: clip.sourceId, track, range },
    lossless: true,
    notes: [],
    expected: {
      durationUs,
      shorterByUs: keepsGaps ? PADDING_US : Math.max(PADDING_US, durationUs / 2),
      longerByUs: clip.edits.trim ? PADDING_US : LIMITS.durationUs,
      sizeBytes: Math.round((track.bitsPerSecond / 8) * toSeconds(durationUs)),
      sound: [{ codec: track.codec, channels: track.channels }],
    },
  };
}

/** "Original" for a track that can't be copied as it is: the same samples, in a lossless format. */
function losslessFormatFor(track: AudioTrack): AudioFormat {
  const needsWav = track.codec.includes('pcm_') || track.depth === 32 || track.channels > FLAC_MAX_CHANNELS;
  return needsWav ? AUDIO_FORMATS.wav : AUDIO_FORMATS.flac;
}

function encodeRoute(
  clip: Clip,
  track: AudioTrack,
  range: TimeRange,
  output: AudioOutput,
  device: Capabilities,
): Route {
  const format = output.format === 'original' ? losslessFormatFor(track) : AUDIO_FORMATS[output.format];
  const { lossless } = AUDIO_CODECS[format.codec];
  const speech = output.bitrateKbps === 'speech' && !lossless;
  const wantedKbps = output.bitrateKbps === 'speech' ? SPEECH_KBPS : output.bitrateKbps;
  const pcm = speech ? lossyPcm(track.sampleRate, 1) : pcmFormatFor(format.codec, track);
  const durationUs = lengthUs(range);
  const endsEarly = range.endUs < track.endUs;
  const samples = endsEarly ? toSamples(durationUs, pcm.sampleRate) : null;
  const sound: SoundEncoding = {
    action: 'encode',
    codec: format.codec,
    bitrateKbps: reachableKbps(format.codec, pcm, wantedKbps),
    pcm,
    pieces: [{ sourceId: clip.sourceId, trackIndex: track.index, range, samples }],
    durationUs,
    workers: device.cores,
  };
  const notes = [];
  if (speech) notes.push('Mono, for speech.');
  else if (pcm.channels < track.channels) notes.push(`Its ${track.channels} channels are mixed down.`);
  if (sound.bitrateKbps !== null && sound.bitrateKbps < wantedKbps) {
    notes.push(`${sound.bitrateKbps} kbps is the most that this format gives a mono track.`);
  }
  return {
    fileType: format,
    sound,
    lossless,
    notes,
    expected: {
      durationUs,
      shorterByUs: PADDING_US,
      // A recording whose clock restarts plays for longer than its last timestamp says.
      longerByUs: endsEarly ? PADDING_US : LIMITS.durationUs,
      sizeBytes: encodedSoundBytes(sound),
      sound: [{ codec: encodedCodec(sound), channels: pcm.channels }],
    },
  };
}
