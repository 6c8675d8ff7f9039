import { AUDIO_CODECS, AudioCodecId, LOSSY_SAMPLE_RATES } from '../formats/audio-codecs';
import { AudioTrack } from '../model/media-info';
import { toSeconds } from '../time/time-range';
import { bytesPerSample, PcmFormat, SoundEncoding } from './plan';

/** The samples that `codec` is given for this track. */
export function pcmFormatFor(codec: AudioCodecId, track: AudioTrack): PcmFormat {
  const traits = AUDIO_CODECS[codec];
  if (!traits.lossless) return lossyPcm(track.sampleRate, track.channels);
  const { sampleRate, channels, channelLayout } = track;
  const depth = track.depth ?? 16;
  const sampleFormat =
    depth === 16 ? 's16' : depth === 24 || traits.maxDepth === 24 ? 's24' : depth === 32 ? 's32' : 'f32';
  return { sampleRate, channels, layout: channelLayout ?? `${channels}c`, sampleFormat };
}

export function lossyPcm(sourceRate: number, sourceChannels: number): PcmFormat {
  const [cdRate, videoRate] = LOSSY_SAMPLE_RATES;
  const mono = sourceChannels === 1;
  return {
    sampleRate: sourceRate % 11_025 === 0 ? cdRate : videoRate,
    channels: mono ? 1 : 2,
    layout: mono ? 'mono' : 'stereo',
    sampleFormat: 'f32',
  };
}

/** The wanted bitrate, or the highest below it that the codec reaches. Null for a lossless codec. */
export function reachableKbps(codec: AudioCodecId, pcm: PcmFormat, wantedKbps: number): number | null {
  const traits = AUDIO_CODECS[codec];
  return traits.lossless ? null : Math.min(wantedKbps, traits.maxKbps(pcm.channels, pcm.sampleRate));
}

export function encodedSoundBytes({ codec, bitrateKbps, pcm, durationUs }: SoundEncoding): number {
  const traits = AUDIO_CODECS[codec];
  const bytesPerSecond = traits.lossless
    ? pcm.sampleRate * bytesPerSample(pcm) * traits.bytesPerPcmByte
    : (bitrateKbps ?? 0) * 125;
  return Math.round(bytesPerSecond * toSeconds(durationUs));
}

/** FFmpeg's name for the codec that this encoding gives. */
export const encodedCodec = ({ codec, pcm }: SoundEncoding): string =>
  codec === 'pcm' ? `pcm_${pcm.sampleFormat}le` : codec;
