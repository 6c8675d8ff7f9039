import { AudioCodec } from 'mediabunny';
import { AudioCodecId } from '../../../../shared/formats/audio-codecs';
import { SoundEncoding } from '../../../../shared/planning/plan';
import { pcmCodecArgs } from './decode-sound';
import { aacSplicer } from './splicing/aac-splicer';
import { FLAC_BLOCK_SAMPLES, flacSplicer } from './splicing/flac-splicer';
import { mp3Splicer } from './splicing/mp3-splicer';
import { Splicer } from './splicing/splicer';
import { vorbisSplicer } from './splicing/vorbis-splicer';

interface Encoder {
  readonly args: (encoding: SoundEncoding) => string[];
  /** With this, the codec is encoded on all cores. */
  readonly spliced?: { readonly splicer: Splicer; readonly packetCodec: AudioCodec };
}

const lossy =
  (...args: string[]): Encoder['args'] =>
  ({ bitrateKbps }) => ['-c:a', ...args, '-b:a', `${bitrateKbps}k`];

/**
 * Without `bitexact`, each encoder would put its name into one of its first frames. With a bitrate, `global_quality`
 * is only where the rate control starts: from its default, 120, it takes longer to settle than a stretch's run-up.
 */
const AAC = ['aac', '-flags:a', '+bitexact', '-global_quality:a', '60'];

export const ENCODERS: Record<AudioCodecId, Encoder> = {
  mp3: { args: lossy('libmp3lame'), spliced: { splicer: mp3Splicer, packetCodec: 'mp3' } },
  aac: { args: lossy(...AAC), spliced: { splicer: aacSplicer, packetCodec: 'aac' } },
  vorbis: { args: lossy('libvorbis'), spliced: { splicer: vorbisSplicer, packetCodec: 'vorbis' } },
  mp2: { args: lossy('mp2') },
  flac: {
    args: () => ['-c:a', 'flac', '-frame_size', String(FLAC_BLOCK_SAMPLES)],
    spliced: { splicer: flacSplicer, packetCodec: 'flac' },
  },
  pcm: { args: ({ pcm }) => pcmCodecArgs(pcm) },
};
