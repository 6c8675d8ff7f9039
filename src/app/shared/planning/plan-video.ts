import { Container, CONTAINERS } from '../formats/containers';
import { displaySize, geometryOf } from '../geometry/geometry';
import { Size } from '../geometry/rect';
import { Composition, keepsTiming } from '../model/composition';
import { VideoOutput } from '../model/export-request';
import { valueOf } from '../time/rational';
import { frameUs } from '../time/sampling';
import { lengthUs, SECOND_US, toSeconds } from '../time/time-range';
import { durationOf, Timeline } from '../time/timeline';
import { pictureBitrate, QUALITIES } from './bitrate';
import { isHdr } from './colour';
import { hasFewPackets } from './packet-count';
import { framingOf, shownFps, videoOf } from './picture-pieces';
import { Capabilities, Expected } from './plan';
import { planPictureCopy } from './plan-picture-copy';
import { planPictureEncoding, reversalBytes } from './plan-picture-encoding';
import { encodedCodec, encodedSoundBytes } from './plan-sound';
import { planSubtitles } from './plan-subtitles';
import { planVideoSounds } from './plan-video-sounds';
import { Budget, sizeBudget, withOverhead } from './size-budget';
import { FIRST_FITTING } from './size-fitting';
import { heardTrack } from './sound-pieces';
import { CopyPart, SoundTrackPlan, VideoPlan } from './video-plan';

const CAPPED_FPS = 30;
const SOUND_SLACK_US = 300_000;
/** A short sound is mostly start-up time, which the picture can hide. A long one would add to the picture's memory. */
const LONGEST_BESIDE_US = 30 * SECOND_US;

/** The chosen quality if it fits the size limit, else the best that does. */
export function planVideo(
  composition: Composition,
  timeline: Timeline,
  output: VideoOutput,
  device: Capabilities,
): VideoPlan {
  const asChosen = planWithin(composition, timeline, output, device, null);
  const { maxBytes } = output;
  if (maxBytes === null || (device.fitting === null && asChosen.expected.sizeBytes <= maxBytes * 0.98)) return asChosen;

  const [first] = timeline;
  const framing = framingOf(timeline, composition.canvas, QUALITIES[output.quality].shortSide);
  const content = {
    durationUs: durationOf(timeline),
    size: geometryOf(videoOf(first), first.clip.edits, framing).output,
    fps: Math.max(...timeline.map(shownFps)),
    hasSound: first.clip.edits.audio === 'mute' || timeline.some(heardTrack),
    container: CONTAINERS[output.container],
  };
  return planWithin(
    composition,
    timeline,
    output,
    device,
    sizeBudget(maxBytes, content, device.fitting ?? FIRST_FITTING),
  );
}

function planWithin(
  { canvas }: Composition,
  timeline: Timeline,
  output: VideoOutput,
  device: Capabilities,
  budget: Budget | null,
): VideoPlan {
  const container: Container = CONTAINERS[output.container];
  const quality = QUALITIES[output.quality];
  const [first] = timeline;
  const videos = timeline.map(videoOf);
  const framing = framingOf(timeline, canvas, budget?.shortSide ?? quality.shortSide);
  const mostFps = Math.min(output.keepFps ? Infinity : CAPPED_FPS, budget?.mostFps ?? Infinity);
  const original = output.quality === 'original' && !budget;
  const mayCopy = original && videos.every((video) => valueOf(video.frameRate) <= mostFps * 1.002);
  const codec = container.pictureCodec;
  const bitrate = (size: Size, fps: number) =>
    budget?.pictureBitsPerSecond ?? pictureBitrate(videos, output.quality, codec, size, fps);
  const picture =
    (mayCopy && planPictureCopy(timeline, container, framing, output.keepsCodec, device)) ||
    planPictureEncoding(
      timeline,
      { codec, framing, mostFps, bitrate, bitrateIs: budget ? 'budget' : original ? 'guess' : 'ceiling' },
      device,
    );

  const asRecorded = timeline.length === 1 && keepsTiming(first.clip.edits);
  const kbps = budget?.soundKbps ?? quality.soundKbps;
  // Sound that is joined by copying has a faint seam, which is worth it only if the picture is copied too.
  const copyUpToKbps = timeline.length > 1 && picture.action === 'encode' ? -1 : original ? Infinity : kbps;
  const soundWish = { container, kbps, allTracks: asRecorded && !budget, copyUpToKbps };
  const soundsBeside = picture.action === 'encode' && durationOf(timeline) <= LONGEST_BESIDE_US;
  const soundDevice = soundsBeside ? { ...device, cores: 1 } : device;
  const { sounds, notes } = planVideoSounds(timeline, soundWish, soundDevice);
  const subtitles = asRecorded && device.streamCopy ? planSubtitles(first, container) : [];

  const lostSubtitles = timeline.reduce((sum, span) => sum + span.media.subtitles.length, 0) - subtitles.length;
  if (lostSubtitles > 0) notes.push(`Left out: ${lostSubtitles} subtitle ${lostSubtitles === 1 ? 'track' : 'tracks'}.`);
  if (timeline.some((span) => span.media.otherVideoTracks > 0)) notes.push('Left out: a second picture track.');
  if (picture.action === 'encode' && videos.some(isHdr)) notes.push('HDR becomes standard range.');

  const copies = [picture, ...sounds].flatMap<CopyPart>((track) => (track.action === 'copy' ? track.parts : []));
  const byPackets =
    device.packetCopy &&
    container.byPackets &&
    hasFewPackets(durationOf(timeline), shownFps(first), sounds.length) &&
    subtitles.length === 0 &&
    copies.every((part) => part.track.packets !== null) &&
    (picture.action === 'copy' ? !videoOf(first).interlaced : picture.encoder === 'device');

  const expected = expectedOf(timeline, picture, sounds, container);
  const staged = picture.action === 'encode' || (!byPackets && timeline.length > 1);
  const stagedSound = sounds.reduce((sum, sound) => sum + (sound.action === 'encode' ? stagedBytes(sound) : 0), 0);
  const reversed = picture.action === 'encode' ? reversalBytes(picture) : 0;
  return {
    kind: 'video',
    fileType: container,
    muxer: byPackets ? 'packets' : 'ffmpeg',
    picture,
    sounds,
    soundsBeside,
    subtitles,
    zeroUs: first.source.startUs,
    recordedAt: first.media.recordedAt,
    maxBytes: output.maxBytes,
    expected,
    peakBytes: Math.round(expected.sizeBytes * (staged ? 2.1 : 1) + stagedSound + reversed),
    notes,
  };
}

/** MP2 waits on disk as samples, for the muxer's run to encode. */
const stagedBytes = (sound: SoundTrackPlan & { action: 'encode' }) =>
  sound.codec === 'mp2'
    ? toSeconds(sound.durationUs) * sound.pcm.sampleRate * sound.pcm.channels * 4
    : encodedSoundBytes(sound);

const copiedBytes = (parts: readonly CopyPart[]) =>
  parts.reduce((sum, { track }) => sum + (track.bitsPerSecond / 8) * toSeconds(lengthUs(track)), 0);

const copiedEndUs = (parts: readonly CopyPart[]) =>
  Math.max(...parts.map(({ atUs, track, range }) => atUs + Math.min(track.endUs, range.endUs) - range.startUs));

export const soundBytes = (sounds: readonly SoundTrackPlan[]): number =>
  sounds.reduce(
    (sum, sound) => sum + (sound.action === 'copy' ? copiedBytes(sound.parts) : encodedSoundBytes(sound)),
    0,
  );

function expectedOf(
  timeline: Timeline,
  picture: VideoPlan['picture'],
  sounds: readonly SoundTrackPlan[],
  container: Container,
): Expected {
  const durationUs = durationOf(timeline);
  const videos = timeline.map(videoOf);
  const video = videoOf(timeline[0]);
  const copied = picture.action === 'copy';
  const pictureUs = copied
    ? copiedEndUs(picture.parts) - (video.startUs - timeline[0].source.startUs)
    : lengthUs(picture.range);
  const pictureBytes = copied ? copiedBytes(picture.parts) : (picture.bitsPerSecond / 8) * toSeconds(pictureUs);
  // Containers differ on how long the last frame lasts; when the rate varies, some can't say at all.
  const slackUs =
    2.2 * Math.max(frameUs(copied ? video : picture), 20_000) +
    (videos.some((v) => v.variableRate) ? 2 * SECOND_US : 0);
  // AVI starts every track at zero, so a picture that starts late is held for longer.
  const heldUs = container.muxer === 'avi' ? video.startUs : 0;
  return {
    durationUs,
    // Each track is checked for itself.
    shorterByUs: Infinity,
    // Sound that runs far past an encoded picture shows that the source was longer than it seemed.
    longerByUs: copied ? Infinity : Math.max(0, timeline[0].media.durationUs - durationUs) + 2 * SECOND_US,
    sizeBytes: withOverhead(pictureBytes + soundBytes(sounds), durationUs, container),
    sound: sounds.map((sound) =>
      sound.action === 'copy'
        ? {
            codec: sound.parts[0].track.codec,
            channels: sound.parts[0].track.channels,
            reachesUs: copiedEndUs(sound.parts) - SOUND_SLACK_US,
          }
        : { codec: encodedCodec(sound), channels: sound.pcm.channels, reachesUs: sound.durationUs - SOUND_SLACK_US },
    ),
    picture: {
      codec: copied ? video.codec : picture.codec,
      size: copied ? displaySize({ ...video, orientation: picture.orientation }) : picture.size,
      rotation: copied ? picture.orientation.rotation : 0,
      durationUs: pictureUs,
      shorterByUs: slackUs,
      // A recording whose clock restarts plays for longer than its last timestamp says.
      longerByUs: copied && /^(ts|mpg)$/.test(timeline[0].media.container) ? Infinity : slackUs + heldUs,
    },
  };
}
