import { EncodedAudioPacketSource, EncodedPacketSink, Mp4OutputFormat, Output } from 'mediabunny';
import { bySourceId, SoundCopy } from '../../../../shared/planning/plan';
import { lengthUs, SECOND_US, toSeconds } from '../../../../shared/time/time-range';
import { seconds, sourceArgs } from '../ffmpeg/arguments';
import { inputPath } from '../ffmpeg/protocol';
import { ffmpegToFile } from '../ffmpeg/run-ffmpeg';
import { writeFile } from '../../../files/worker/disk-file';
import { diskTarget, findTrack, openInput } from '../io/packet-io';
import { Job } from '../job';
import { SoundFile } from './encode-sound';
import { oggCoverArgs, packetLabels, tagArgs } from './sound-labels';

export const copySound = (copy: SoundCopy, file: SoundFile, job: Job): Promise<File> =>
  copy.engine === 'packets' ? copyPackets(copy, file, job) : copyWithFfmpeg(copy, file, job);

async function copyPackets({ sourceId, track, range }: SoundCopy, file: SoundFile, job: Job): Promise<File> {
  const { bytes, media } = bySourceId(job.sources, sourceId);
  using input = openInput(bytes, 'copying');
  const source = await findTrack(input, track);
  const codec = source.isAudioTrack() && (await source.getCodec());
  const decoderConfig = source.isAudioTrack() && (await source.getDecoderConfig());
  if (!codec || !decoderConfig) throw new Error('The track has no codec.');

  return await writeFile(file.path, async (write) => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: diskTarget(write) });
    const sink = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(sink, { languageCode: track.language ?? undefined });
    output.setMetadataTags(packetLabels(file));
    await output.start();
    const zero = toSeconds(media.originUs + range.startUs);
    const end = toSeconds(lengthUs(range));
    for await (const packet of new EncodedPacketSink(source).packets()) {
      const timestamp = packet.timestamp - zero;
      if (timestamp >= end) break;
      await sink.add(packet.clone({ timestamp, duration: Math.min(packet.duration, end - timestamp) }), {
        decoderConfig,
      });
      job.onTime(timestamp * SECOND_US);
    }
    await output.finalize();
  });
}

function copyWithFfmpeg({ sourceId, track, range }: SoundCopy, file: SoundFile, job: Job): Promise<File> {
  const { bytes, media } = bySourceId(job.sources, sourceId);
  const cutsStart = range.startUs > track.startUs;
  const seekUs = cutsStart ? Math.max(0, range.startUs - 2 * SECOND_US) : 0;
  // As an output option, `-ss` leaves the packets before the cut out of the file instead of hiding them.
  const start = cutsStart ? ['-ss', seconds(range.startUs - seekUs)] : ['-output_ts_offset', seconds(-range.startUs)];
  const end = range.endUs < track.endUs ? ['-to', seconds(range.endUs - seekUs)] : [];
  const output = ['-map', `0:${track.index}`, '-c', 'copy', ...start, ...end, ...tagArgs(file)];
  const cover = coverParts(file, range.startUs - seekUs);
  const args = [...sourceArgs(media, seekUs), ...cover.input, ...output, ...cover.output, '-f', file.muxer];
  return ffmpegToFile({ args, inputs: [bytes, ...cover.files], onTime: job.onTime }, file.path);
}

/** As a track, the cover has to fall within the part that is kept, which starts at `startUs`. */
function coverParts({ cover, muxer }: SoundFile, startUs: number) {
  if (!cover || /^(ogg|opus)$/.test(muxer)) return { files: [], input: [], output: cover ? oggCoverArgs(cover) : [] };
  return {
    files: [cover],
    input: ['-itsoffset', seconds(startUs), '-f', 'jpeg_pipe', '-framerate', '1000', '-i', inputPath(1)],
    output: ['-map', '1', '-disposition:v', 'attached_pic', '-metadata:s:v', 'comment=Cover (front)'],
  };
}
