import { FailureError } from '../../../../shared/model/failure';
import { LIMITS } from '../../../../shared/model/limits';
import { MediaInfo, Track } from '../../../../shared/model/media-info';
import { SECOND_US, toSeconds } from '../../../../shared/time/time-range';
import { ByteSource } from '../../../files/byte-source';
import { hasBrokenClock } from './broken-clock';
import { containerName } from './container-name';
import { describeAudio, describeVideo, languageOf, tagOf } from './describe-streams';
import { ProbedHead, ProbedStream, probeHead, streamsThatDecode, timeUs } from './ffprobe';
import {
  declaredEnd,
  editCount,
  hasDecoder,
  isEncrypted,
  isEstimate,
  isGarbled,
  packetsOf,
  recordingDate,
  sampledBitrate,
  startOf,
} from './head-facts';
import { listPacketTracks, matchPacketTrack } from './packet-tracks';
import { findTrackEnds, scanTail } from './track-ends';

/** FFmpeg also opens still images, text art and playlists. */
const NOT_MEDIA = /_pipe$|^(image2|tty|bin|xbin|adf|idf|ico|hls|dash|concat)$/;

const unreadable = (cause: 'empty' | 'not-media' | 'damaged' | 'encrypted') =>
  new FailureError({ code: 'unreadable', cause });

/** What a file holds, going by its content. Throws a `FailureError` for one that can't be used. */
export const probe = async (source: ByteSource): Promise<MediaInfo> => describe(source, await lookAt(source));

/** As `probe`, for a file from elsewhere. Null for one whose clock has to be mended first. */
export async function probePicked(source: ByteSource): Promise<MediaInfo | null> {
  const seen = await lookAt(source);
  return (await hasBrokenClock(source, seen[0])) ? null : describe(source, seen);
}

function lookAt(source: ByteSource) {
  if (source.size === 0) throw unreadable('empty');
  return Promise.all([probeHead(source), scanTail(source), listPacketTracks(source)]);
}

async function describe(
  source: ByteSource,
  [head, tail, packetTracks]: Awaited<ReturnType<typeof lookAt>>,
): Promise<MediaInfo> {
  const [demuxer] = head.format?.format_name.split(',') ?? [];
  if (!head.format || !demuxer || NOT_MEDIA.test(demuxer)) {
    throw unreadable(
      head.log.some((line) => /moov atom not found|error reading header/.test(line)) ? 'damaged' : 'not-media',
    );
  }
  if (isEncrypted(head)) throw unreadable('encrypted');

  const cover = head.streams.find((s) => s.disposition?.attached_pic);
  const streams = head.streams.filter(
    (s) => /^(video|audio)$/.test(s.codec_type ?? '') && !s.disposition?.attached_pic,
  );
  if (streams.length === 0) throw unreadable('not-media');
  const containerStartUs = timeUs(head.format.start_time) ?? 0;
  const declaredEndUs = declaredEnd(head, demuxer);
  // MP4's index is complete, so a track without a frame count or a length is empty, and needs no search.
  const wanted = streams.filter(
    (s) => demuxer !== 'mov' || s.nb_frames || head.packets.some((p) => p.stream_index === s.index),
  );
  const ends = await findTrackEnds(
    source,
    wanted.map((s) => s.index),
    tail,
    { startUs: containerStartUs, declaredEndUs },
  );
  const filled = streams.filter((s) => ends.has(s.index));
  const originUs = Math.min(...filled.map((s) => startOf(s, head)));
  const brokenSound = await findBrokenSound(source, head);

  const trackOf = (stream: ProbedStream): Track => {
    const startUs = startOf(stream, head);
    // An MP4's edit list can end inside its last packet of sound. A picture's stated length leaves out reordered frames.
    const editEndUs =
      stream.codec_type === 'audio' && editCount(stream, head) > 0
        ? startUs + (timeUs(stream.duration) || Infinity)
        : Infinity;
    return {
      index: stream.index,
      codec: stream.codec_name ?? stream.codec_tag_string ?? 'unknown',
      startUs: startUs - originUs,
      endUs: Math.min(ends.get(stream.index) ?? 0, editEndUs) - originUs,
      bitsPerSecond: Number(stream.bit_rate ?? 0) || sampledBitrate(stream, head),
      decodes: hasDecoder(stream, head) && !brokenSound.has(stream.index),
      spliced: editCount(stream, head) > 1,
      packets: matchPacketTrack(stream, streams, packetTracks),
    };
  };

  const audio = filled.filter((s) => s.codec_type === 'audio').map((s) => describeAudio(s, trackOf(s)));
  const pictures = filled.filter((s) => s.codec_type === 'video');
  const picture = pictures.find((s) => s.disposition?.default) ?? pictures[0];
  const video = picture ? describeVideo(picture, trackOf(picture), packetsOf(picture, head)) : null;
  const tracks = video ? [video, ...audio] : audio;
  const isGarbage = (track: Track) => brokenSound.has(track.index) || (track === video && isGarbled(picture, head));
  if (tracks.every(isGarbage)) throw unreadable('damaged');

  const durationUs = Math.max(...tracks.map((track) => track.endUs));
  if (durationUs <= 0) throw unreadable('damaged');
  if (durationUs > LIMITS.durationUs) throw new FailureError({ code: 'limit', limit: 'durationUs' });
  if (video && Math.max(video.width, video.height) > LIMITS.sidePx)
    throw new FailureError({ code: 'limit', limit: 'sidePx' });

  const soundBits = audio.reduce((sum, track) => sum + track.bitsPerSecond, 0);
  const tags = { ...(video ? {} : filled[0]?.tags), ...head.format.tags }; // Ogg keeps its tags on the stream.
  const subtitles = head.streams.filter((s) => s.codec_type === 'subtitle');
  return {
    container: containerName(demuxer, head),
    sizeBytes: source.size,
    originUs,
    containerStartUs,
    durationUs,
    cutShort: subtitles.length === 0 && !isEstimate(head) && declaredEndUs > originUs + durationUs + SECOND_US,
    video: video && {
      ...video,
      // Only MP4 measures the picture's bitrate; other headers repeat what the encoder was asked for.
      bitsPerSecond:
        demuxer === 'mov'
          ? video.bitsPerSecond
          : Math.max(1, Math.round((source.size * 8) / toSeconds(durationUs) - soundBits)),
    },
    otherVideoTracks: Math.max(0, pictures.length - 1),
    audio,
    subtitles: subtitles.map((s) => ({ index: s.index, codec: s.codec_name ?? 'unknown', language: languageOf(s) })),
    coverIndex: cover?.index ?? null,
    tags: { title: tagOf(tags, 'title') ?? '', artist: tagOf(tags, 'artist') ?? '', album: tagOf(tags, 'album') ?? '' },
    recordedAt: recordingDate(tags),
  };
}

/** Audio streams whose header is sound but whose packets are not. Looked for only when a decoder has complained. */
async function findBrokenSound(source: ByteSource, head: ProbedHead): Promise<Set<number>> {
  const suspects = head.streams.filter(
    (s) => s.codec_type === 'audio' && hasDecoder(s, head) && packetsOf(s, head).length > 0,
  );
  if (suspects.length === 0 || !head.log.some((line) => line.includes('[error]'))) return new Set();
  const decoding = await streamsThatDecode(source);
  return new Set(suspects.map((s) => s.index).filter((index) => !decoding.has(index)));
}
