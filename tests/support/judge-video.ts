import { expect } from '@playwright/test';
import { beepTimes, listen } from './listen.ts';
import { range, UPRIGHT, watch } from './marks.ts';
import { decodingErrors, ffprobe } from './native.ts';

const MP4 = { format: /^mov,mp4/, pictures: ['h264', 'hevc'], sounds: ['aac'] };
const MPEG = { format: /^mpeg$/, pictures: ['mpeg2video'], sounds: ['mp2'], delay: 0.011 };

/** What each container's usual players play, and the codec delay, in seconds, that it has no way to state. */
export const CONTAINERS = {
  mp4: MP4,
  mov: MP4,
  m4v: MP4,
  mkv: { format: /^matroska/, delay: 0.03 },
  avi: { format: /^avi$/, pictures: ['mpeg4'], sounds: ['mp3'], delay: 0.05 },
  flv: { format: /^flv$/, pictures: ['h264'], sounds: ['aac'] },
  ts: { format: /^mpegts$/, pictures: ['h264', 'hevc'], sounds: ['aac', 'ac3'] },
  mpg: MPEG,
  mpeg: MPEG,
  '3gp': { ...MP4, pictures: ['h264'] },
  '3g2': { ...MP4, pictures: ['h264'] },
};

/** Checks that a file is of the container, holds codecs that belong there, and decodes cleanly. */
export function expectPlayable(path, container) {
  const { format, pictures, sounds } = CONTAINERS[container];
  const report = ffprobe(path);
  expect(path.endsWith(`.${container}`)).toBe(true);
  expect(report.format.format_name).toMatch(format);
  expect(report.video).toHaveLength(1);
  const [video] = report.video;
  if (pictures) {
    expect(pictures).toContain(video.codec_name);
    expect(video.pix_fmt).toMatch(video.codec_name === 'hevc' ? /^yuvj?420p(10le)?$/ : /^yuvj?420p$/);
    expect([video.width % 2, video.height % 2]).toEqual([0, 0]);
    for (const { codec_name } of report.audio) expect(sounds).toContain(codec_name);
  }
  if (video.codec_name === 'hevc' && format === MP4.format) expect(video.codec_tag_string).toBe('hvc1');
  expect(decodingErrors(path)).toBe('');
  return report;
}

/** When the beeps are heard, by the file's own timestamps. */
export function beepsIn(path, threshold) {
  const lead = Number(ffprobe(path).audio[0].start_time);
  return beepTimes(
    listen(path, { filters: 'asetpts=PTS-STARTPTS,aresample=async=1:min_hard_comp=0.01' }),
    threshold,
  ).map((time) => time + lead);
}

/** How long after its frame each beep of a marked 30 fps clip is heard, for the beeps from `fromTime` on. */
export function soundLags(path, marks = watch(path, { inputArgs: '-copyts' }).marks(), fromTime = -Infinity) {
  const beeps = beepsIn(path).filter((time) => time >= fromTime);
  return beeps.map((time, second) => time - marks.find(({ number }) => number === 30 * second + 15).time);
}

/** Checks that a conversion of a marked clip has every frame, upright, at the right pace, and in sync. */
export function expectFaithful(
  path,
  container,
  { seconds, rate = 30, span = seconds - 1 / rate, lag = 0, hasSound = true },
) {
  const report = expectPlayable(path, container);
  const marks = watch(path, { inputArgs: '-copyts' }).marks();
  const numbers = marks.map(({ number }) => number);
  // MPEG-2 has few frame rates, and reaches them by repeating frames.
  expect(CONTAINERS[container] === MPEG ? [...new Set(numbers)] : numbers, container).toEqual(range(0, rate * seconds));
  expect(Math.abs(marks.at(-1).time - marks[0].time - span), `${container}: length`).toBeLessThan(1.01 / rate);
  expect(marks[0].corners).toBe(UPRIGHT);
  expect(marks[0].shape).toBeCloseTo(1, 1);
  expect(report.audio).toHaveLength(hasSound ? 1 : 0);
  if (!hasSound) return;
  const lags = soundLags(path, marks);
  expect(lags).toHaveLength(seconds);
  for (const heard of lags)
    expect(Math.abs(heard - lag), `${container}: sync`).toBeLessThan(1 / 60 + (CONTAINERS[container].delay ?? 0));
}
