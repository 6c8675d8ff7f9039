import { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } from 'mediabunny';
import { AAC_FRAME_SAMPLES } from '../../../../shared/formats/audio-codecs';
import { bytesPerSample, SoundEncoding } from '../../../../shared/planning/plan';
import { toSeconds } from '../../../../shared/time/time-range';
import { writeFile } from '../../../files/worker/disk-file';
import { diskTarget } from '../io/packet-io';
import { encodeStretch } from './encode-sound';

/** A silent AAC track in an MP4. Every frame of silence is the same, so one is encoded, and repeated. */
export async function writeSilence(encoding: SoundEncoding, path: string): Promise<File> {
  const pcm = new Uint8Array(4 * AAC_FRAME_SAMPLES * bytesPerSample(encoding.pcm));
  const { packets, config } = await encodeStretch({ firstSample: 0, pcm }, encoding, () => undefined);
  const data = packets[2];
  if (!data) throw new Error('The encoder wrote no sound.');
  return writeFile(path, async (write) => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: diskTarget(write) });
    const track = new EncodedAudioPacketSource('aac');
    output.addAudioTrack(track);
    await output.start();
    const [length, end] = [AAC_FRAME_SAMPLES / encoding.pcm.sampleRate, toSeconds(encoding.durationUs)];
    for (let frame = 0; frame * length < end; frame++) {
      await track.add(new EncodedPacket(data, 'key', frame * length, Math.min(length, end - frame * length)), {
        decoderConfig: config,
      });
    }
    await output.finalize();
  });
}
