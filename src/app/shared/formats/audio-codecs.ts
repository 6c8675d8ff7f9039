export type AudioCodecId = 'mp3' | 'aac' | 'vorbis' | 'mp2' | 'flac' | 'pcm';

/** A lossy codec gets mono or stereo at one of `LOSSY_SAMPLE_RATES`; a lossless one gets the source as it is. */
export type AudioCodec =
  | { readonly lossless: true; readonly maxDepth: 24 | 32; readonly bytesPerPcmByte: number }
  | { readonly lossless: false; readonly maxKbps: (channels: number, sampleRate: number) => number };

export const LOSSY_SAMPLE_RATES = [44_100, 48_000] as const;

export const AAC_FRAME_SAMPLES = 1024;
/** The codec string of plain AAC. */
export const AAC_LC = 'mp4a.40.2';
/** Whether a gap in such a track can be filled without encoding. */
export const hasSilentFrame = (codecString: string, channels: number): boolean =>
  codecString === AAC_LC && channels <= 2;

export const AUDIO_CODECS: Record<AudioCodecId, AudioCodec> = {
  mp3: { lossless: false, maxKbps: () => 320 },
  // An AAC frame holds at most 6144 bits a channel for its 1024 samples.
  aac: { lossless: false, maxKbps: (channels, sampleRate) => Math.floor((6 * channels * sampleRate) / 1000) },
  // libvorbis has no mode above these rates, and refuses to start.
  vorbis: { lossless: false, maxKbps: (channels) => (channels === 1 ? 240 : 500) },
  mp2: { lossless: false, maxKbps: (channels) => 192 * channels },
  flac: { lossless: true, maxDepth: 24, bytesPerPcmByte: 0.6 },
  pcm: { lossless: true, maxDepth: 32, bytesPerPcmByte: 1 },
};
