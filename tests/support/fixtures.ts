import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { extname, resolve } from 'node:path';
import { ffmpeg, words } from './native.ts';

/** Makes a file once for each recipe, however many tests ask for it at a time. */
export function cached(name, recipe, make) {
  const folder = resolve(
    'build/fixtures',
    createHash('sha1')
      .update(name + recipe)
      .digest('hex')
      .slice(0, 12),
  );
  const path = resolve(folder, name);
  if (existsSync(path)) return path;
  mkdirSync(folder, { recursive: true });
  const partial = resolve(folder, `part-${process.pid}${extname(name)}`);
  make(partial);
  // Replacing the file would pull it from under a test that has already picked it.
  if (existsSync(path)) rmSync(partial);
  else renameSync(partial, path);
  return path;
}

/** A file made by native FFmpeg. Strings are split into arguments; an array holds arguments as they are. */
export function fixture(name, ...parts) {
  const args = parts.flatMap((part) => (Array.isArray(part) ? part : words(part)));
  return cached(name, args.join(' '), (path) => ffmpeg(args, path));
}

export const bytesFixture = (name, bytes) =>
  cached(name, createHash('sha1').update(bytes).digest('hex'), (path) => writeFileSync(path, bytes));

export const from = (path) => ['-i', path];
export const pattern = (seconds, size = '160x120', rate = 30) =>
  `-f lavfi -i testsrc2=s=${size}:r=${rate}:d=${seconds}`;

/** A sound source from one expression a channel. */
export const sound = (seconds, channels, rate = 48000) =>
  `-f lavfi -i aevalsrc=${channels.join('|').replaceAll(',', '\\,')}:s=${rate}:d=${seconds}`;

export const tone = (hertz, level = 0.5) => `${level}*sin(2*PI*${hertz}*t)`;
/** A 20 ms beep at each half second past the second. */
export const BEEPS = '0.8*sin(2*PI*1000*t)*between(mod(t,1),0.5,0.52)';
/** Sliding tones, noise and attacks: enough to keep an encoder's bit reservoir and block switching busy. */
export const MUSIC = [
  '0.25*sin(2*PI*(220+60*sin(0.7*t))*t)+0.1*sin(2*PI*1870*t)+0.3*(random(0)-0.5)*exp(-9*mod(t,0.61))',
  '0.25*sin(2*PI*331*t)*sin(1.3*t)+0.1*sin(2*PI*(3000+40*sin(t))*t)+0.3*(random(1)-0.5)*exp(-14*mod(t,0.83))',
];

export const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';

/** An ordinary small video with beeps, in the container that its name says. */
export const video = (name, seconds = 4, codecs = `${H264} -c:a aac`) =>
  fixture(name, pattern(seconds), sound(seconds, [BEEPS, BEEPS]), codecs);

/** Codecs that are usual in each of the spec's input formats that can hold sound. */
export const INPUT_FORMATS = {
  mp4: `${H264} -c:a aac`,
  mov: `${H264} -c:a pcm_s16be`,
  m4v: `${H264} -c:a aac`,
  mkv: `${H264} -c:a ac3`,
  avi: '-c:v mpeg4 -q:v 3 -c:a libmp3lame',
  flv: '-c:v flv1 -q:v 3 -c:a libmp3lame -ar 44100',
  ts: `${H264} -c:a aac`,
  mpg: '-c:v mpeg2video -q:v 3 -bf 2 -c:a mp2',
  mpeg: '-c:v mpeg1video -q:v 3 -c:a mp2',
  '3gp': '-c:v h263 -s 176x144 -q:v 3 -c:a aac -ar 16000 -ac 1',
  '3g2': '-c:v mpeg4 -q:v 3 -c:a aac -ar 22050',
};
