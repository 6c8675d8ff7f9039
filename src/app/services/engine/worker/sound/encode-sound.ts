import {
  BufferSource,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  Input,
  MATROSKA,
  Output,
} from 'mediabunny';
import { FailureError } from '../../../../shared/model/failure';
import { bytesPerSample, SoundEncoding } from '../../../../shared/planning/plan';
import { toSamples } from '../../../../shared/time/time-range';
import { endKeptInstances } from '../ffmpeg/instances';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToBytes, ffmpegToFile } from '../ffmpeg/run-ffmpeg';
import { writeFile } from '../../../files/worker/disk-file';
import { diskTarget } from '../io/packet-io';
import { Job, sharedProgress } from '../job';
import { AUDIO_MUXERS } from './audio-muxers';
import { decodeSound, pieceRun, rawPcmArgs } from './decode-sound';
import { ENCODERS } from './encoders';
import { packetLabels, SoundLabels, tagArgs } from './sound-labels';
import { spliceStretches } from './splicing/splice-stretches';
import { Stretch } from './splicing/stretches';

export interface SoundFile extends SoundLabels {
  readonly path: string;
  readonly muxer: string;
}

/** Decodes the sound once, so that all encoders get the very same samples, and encodes it on all cores. */
export function encodeSound(encoding: SoundEncoding, file: SoundFile, job: Job): Promise<File> {
  const { spliced } = ENCODERS[encoding.codec];
  const muxer = AUDIO_MUXERS[file.muxer]?.();
  if (!spliced || !muxer) return encodeInOneRun(encoding, file, job);

  const { pcm, workers } = encoding;
  const newPart = sharedProgress(job.onTime);
  let decoderConfig: AudioDecoderConfig | undefined;
  const blocks = decodeSound(encoding.pieces, pcm, job.sources, { blockSamples: 2 ** 16, onTime: newPart(0) });
  const sizing = {
    sampleBytes: bytesPerSample(pcm),
    expectedSamples: toSamples(encoding.durationUs, pcm.sampleRate),
    workers,
  };
  const batches = spliceStretches(blocks, spliced.splicer, sizing, async (stretch) => {
    const { packets, config } = await encodeStretch(stretch, encoding, newPart());
    decoderConfig ??= config;
    return spliced.splicer.place(packets, stretch.firstSample, config.description as Uint8Array);
  });

  return writeFile(file.path, async (write) => {
    const output = new Output({ format: muxer.format, target: diskTarget(write) });
    const track = new EncodedAudioPacketSource(spliced.packetCodec);
    output.addAudioTrack(track);
    output.setMetadataTags(packetLabels(file));
    await output.start();
    let endSample = 0;
    for await (const frames of batches) {
      for (const { data, start, length } of frames) {
        await track.add(new EncodedPacket(data, 'key', start / pcm.sampleRate, length / pcm.sampleRate), {
          decoderConfig,
        });
        endSample = start + length;
      }
    }
    endKeptInstances();
    if (endSample <= 0) throw new FailureError({ code: 'unreadable', cause: 'damaged' });
    await output.finalize();
    const correction = muxer.trimEnd?.(endSample);
    if (correction) write(correction);
  });
}

async function encodeStretch(stretch: Stretch, encoding: SoundEncoding, onTime: Job['onTime']) {
  const { pcm } = encoding;
  const source = [...rawPcmArgs(pcm), '-ar', String(pcm.sampleRate), '-ch_layout', pcm.layout, '-i', inputPath(0)];
  const args = [...source, ...ENCODERS[encoding.codec].args(encoding), '-f', 'matroska'];
  const bytes = await ffmpegToBytes({ args, inputs: [stretch.pcm], repeated: true, onTime });

  using input = new Input({ formats: [MATROSKA], source: new BufferSource(bytes) });
  const [track] = await input.getAudioTracks();
  const config = await track?.getDecoderConfig();
  if (!track || !config) throw new Error('The encoder wrote no sound.');
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet.data);
  return { packets, config };
}

function encodeInOneRun(encoding: SoundEncoding, file: SoundFile, job: Job): Promise<File> {
  const { args, inputs } = pieceRun(encoding.pieces[0], encoding.pcm, job.sources);
  // A WAV's sizes have 32 bits; RF64 is its form for more.
  const format = ['-f', file.muxer, ...(file.muxer === 'wav' ? ['-rf64', 'auto'] : [])];
  const output = [...ENCODERS[encoding.codec].args(encoding), ...tagArgs(file), ...format];
  return ffmpegToFile({ inputs, args: [...args, ...output], onTime: job.onTime }, file.path);
}
