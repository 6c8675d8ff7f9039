import { expect } from '@playwright/test';
import { basename } from 'node:path';
import { align, beepTimes, listen, RATE, rms } from './listen.ts';
import { decodingErrors, ffprobe } from './native.ts';

export const AUDIO_FORMATS = {
  mp3: { codec: /^mp3$/, container: 'mp3' },
  aac: { codec: /^aac$/, container: 'aac' },
  m4a: { codec: /^aac$/, container: 'mov,mp4,m4a,3gp,3g2,mj2' },
  wav: { codec: /^pcm_/, container: 'wav' },
  flac: { codec: /^flac$/, container: 'flac' },
  ogg: { codec: /^vorbis$/, container: 'ogg' },
};

/** An MP3 frame at 44.1 kHz, the longest that we write. */
const FRAME = Math.ceil((1152 / 44100) * RATE);

/** The default track's sound as it plays beside the picture: silent until it starts, and in its gaps. */
export function soundAsPlayed(source) {
  const { audio, video } = ffprobe(source);
  const track = audio.find((stream) => stream.disposition.default) ?? audio[0];
  const start = (stream) => Number(stream.start_time ?? 0);
  const lead = start(track) - Math.min(...[...audio, ...video].map(start));
  const filters = `asetpts=PTS-STARTPTS,aresample=async=1:min_hard_comp=0.03,adelay=${(lead * 1000).toFixed(3)}:all=1`;
  return listen(source, { track: `0:${track.index}`, filters });
}

/** Checks that `path` is a good file of `format` that holds `reference`, starting and lasting as it does. */
export function expectSameSound(path, format, reference) {
  const report = ffprobe(path);
  expect(report.format.format_name).toBe(AUDIO_FORMATS[format].container);
  expect(report.audio.map((stream) => stream.codec_name)).toEqual([expect.stringMatching(AUDIO_FORMATS[format].codec)]);
  expect(report.video).toEqual([]);
  expect(decodingErrors(path)).toBe('');

  const heard = listen(path);
  // A bare AAC stream has nowhere to state the encoder's delay.
  const allowed = format === 'aac' ? 2 * FRAME : FRAME;
  expect(Math.abs(heard.length - reference.length), `${format}: length, in samples`).toBeLessThanOrEqual(allowed);
  expectAligned(reference, heard, allowed);
}

/** Checks the loudest moment of each third of the sound. */
export function expectAligned(reference, heard, allowedLag) {
  const step = Math.max(4096, Math.floor(reference.length / 60));
  const moments = Array.from({ length: Math.ceil(reference.length / step) }, (_, i) => i * step);
  const loudness = (start) => rms(reference.subarray(start, start + 8192));
  for (const third of Object.values(Object.groupBy(moments, (start) => Math.floor((3 * start) / reference.length)))) {
    const around = third.reduce((best, start) => (loudness(start) > loudness(best) ? start : best));
    if (loudness(around) < 0.002) continue;
    expect(align(reference, heard, around, allowedLag).likeness, `likeness at ${around / RATE} s`).toBeGreaterThan(0.9);
  }
}

/** Checks that the first channel's beeps start at `times`, in seconds, within `allowed` samples. */
export function expectBeeps(path, times, allowed = FRAME) {
  const heard = beepTimes(listen(path, { filters: 'pan=mono|c0=c0' }));
  const near = heard.map((time, i) => (Math.abs(time - times[i]) * RATE <= allowed ? times[i] : time));
  expect(near, `beeps in ${basename(path)}`).toEqual(times);
}

/** Checks that the sound lasts `seconds`, within `allowed` samples. */
export function expectLength(path, seconds, allowed = FRAME) {
  const excess = listen(path).length - Math.round(seconds * RATE);
  expect(Math.abs(excess), `${basename(path)} is ${excess} samples too long`).toBeLessThanOrEqual(allowed);
}
