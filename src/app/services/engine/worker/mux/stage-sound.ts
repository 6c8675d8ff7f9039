import { bytesPerSample, SoundEncoding } from '../../../../shared/planning/plan';
import { toMicroseconds } from '../../../../shared/time/time-range';
import { writeFile } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';
import { Job } from '../job';
import { decodeSound, rawPcmArgs } from '../sound/decode-sound';
import { encodeSound } from '../sound/encode-sound';
import { ENCODERS } from '../sound/encoders';
import { writeSilence } from '../sound/silence';
import { StagedTrack } from './staged-track';

/** Makes a video's sound track in a temporary file. */
export async function stageSound(encoding: SoundEncoding, path: string, job: Job): Promise<StagedTrack> {
  const encoder = ENCODERS[encoding.codec];
  if (encoding.codec === 'aac' && encoding.pieces.every((piece) => piece.trackIndex === null)) {
    return { file: await writeSilence(encoding, path) };
  }
  if (encoder.spliced) return { file: await encodeSound(encoding, { path, muxer: 'mp4', recordedAt: null }, job) };

  // A codec that is quick on one core waits as samples, for the muxer's own run to encode.
  const { pcm } = encoding;
  const file = await writeFile(path, async (write) => {
    let position = 0;
    for await (const data of decodeSound(encoding.pieces, pcm, job.sources, {
      blockSamples: 2 ** 17,
      onTime: job.stillWorking,
    })) {
      write({ data, position });
      position += data.length;
      freeBytes(data);
      job.onTime(toMicroseconds(position / bytesPerSample(pcm) / pcm.sampleRate));
    }
  });
  return {
    file,
    inputArgs: [...rawPcmArgs(pcm), '-ar', String(pcm.sampleRate), '-ch_layout', pcm.layout],
    codecArgs: encoder.args(encoding),
  };
}
