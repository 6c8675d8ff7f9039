import { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } from 'mediabunny';
import { AAC_FRAME_SAMPLES, AAC_LC } from '../../../../shared/formats/audio-codecs';
import { PcmFormat, SoundEncoding } from '../../../../shared/planning/plan';
import { toSeconds } from '../../../../shared/time/time-range';
import { writeFile } from '../../../files/worker/disk-file';
import { diskTarget } from '../io/packet-io';

/** An AAC-LC frame of one or two channels that codes no band, and so is silent at any sample rate. */
export const silentFrame = (channels: number): Uint8Array =>
  channels === 1 ? Uint8Array.of(0x01, 0x40, 0x00, 0x07) : Uint8Array.of(0x21, 0x00, 0x05, 0x00, 0xa0, 0x1c);

/** Its header has five bits for the profile, four for the rate's place in a table, and four for the channels. */
function decoderConfigOf({ sampleRate, channels }: PcmFormat): AudioDecoderConfig {
  const header = (2 << 11) | ((sampleRate === 48_000 ? 3 : 4) << 7) | (channels << 3);
  return { codec: AAC_LC, sampleRate, numberOfChannels: channels, description: Uint8Array.of(header >> 8, header) };
}

/** A silent AAC track in an MP4. */
export function writeSilence({ pcm, durationUs }: SoundEncoding, path: string): Promise<File> {
  const [data, decoderConfig] = [silentFrame(pcm.channels), decoderConfigOf(pcm)];
  return writeFile(path, async (write) => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: diskTarget(write) });
    const track = new EncodedAudioPacketSource('aac');
    output.addAudioTrack(track);
    await output.start();
    const [length, end] = [AAC_FRAME_SAMPLES / pcm.sampleRate, toSeconds(durationUs)];
    for (let frame = 0; frame * length < end; frame++) {
      const packet = new EncodedPacket(data, 'key', frame * length, Math.min(length, end - frame * length));
      await track.add(packet, { decoderConfig });
    }
    await output.finalize();
  });
}
