/**
 * A test picture whose every frame says which it is and which way up. Its quarters are red, green, blue and yellow.
 * In the middle, a white square holds nested squares, one for each bit of the frame's number.
 */
import { BEEPS, fixture, H264, sound } from './fixtures.ts';
import { ffmpeg, ffprobe, words } from './native.ts';

const BITS = 9;
const RING = 7;
export const COLOURS = { R: [200, 40, 40], G: [40, 180, 60], B: [40, 70, 210], Y: [210, 200, 40] };
/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT = 'RGBY';

/** The input arguments for 320 × 240 marked frames, numbered from `first`, with `then` applied. */
export function marked(seconds, { rate = 30, first = 0, then = 'null' } = {}) {
  const hex = (name) => `0x${Buffer.from(COLOURS[name]).toString('hex')}`;
  const quarters = [...UPRIGHT].map(
    (name, i) => `drawbox=${(i % 2) * 160}:${(i >> 1) * 120}:160:120:${hex(name)}:fill`,
  );
  const square = (rings, colour) =>
    `drawbox=${160 - rings * RING}:${120 - rings * RING}:${2 * rings * RING}:${2 * rings * RING}:${colour}:fill`;
  const bits = Array.from({ length: BITS }, (_, bit) => [
    square(BITS - bit, 'black'),
    `${square(BITS - bit, 'white')}:enable='mod(floor((n+${first})/${2 ** bit}),2)'`,
  ]);
  const graph = [
    `color=s=320x240:r=${rate}:d=${seconds},format=yuv444p`,
    ...quarters,
    square(BITS + 1, 'white'),
    ...bits.flat(),
    then,
  ];
  return ['-f', 'lavfi', '-i', graph.join()];
}

/** A marked clip with a beep at each half second past the second. */
export const markedClip = (name, seconds = 2, codecs = `${H264} -g 20 -crf 18 -c:a aac`, options = {}) =>
  fixture(name, marked(seconds, options), sound(seconds, [BEEPS, BEEPS]), codecs);

/** What a frame of `channels` bytes a pixel says. `shape` is the white square's width over its height. */
export function readMarks(pixels, width, height, channels = 3) {
  const at = (x, y) => [...pixels.subarray((Math.round(y) * width + Math.round(x)) * channels).subarray(0, 3)];
  let [left, right, top, bottom] = [width, 0, height, 0];
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i += channels) {
      if (Math.min(pixels[i], pixels[i + 1], pixels[i + 2]) < 170) continue;
      [left, right, top, bottom] = [Math.min(left, x), Math.max(right, x), Math.min(top, y), Math.max(bottom, y)];
    }
  }
  const [across, down] = [right + 1 - left, bottom + 1 - top];
  const point = (x, y) => at(left + x * across - 0.5, top + y * down - 0.5);
  let number = 0;
  for (let bit = 0; bit < BITS; bit++) if (point((bit + 1.5) / (2 * BITS + 2), 0.5)[1] > 128) number += 2 ** bit;
  const colours = [0, 1, 2, 3].map((i) => point(i % 2 ? 1.07 : -0.07, i >> 1 ? 0.9 : 0.1));
  const nearest = (colour) =>
    Object.keys(COLOURS).sort((a, b) => colourGap(colour, COLOURS[a]) - colourGap(colour, COLOURS[b]))[0];
  return {
    number,
    corners: colours.map(nearest).join(''),
    colours,
    shape: across / down,
    square: { left, top, across, down },
    edge: at(1, height / 2),
  };
}

export const colourGap = (a, b) => Math.max(...a.map((value, i) => Math.abs(value - b[i])));

/** Each frame of a file as a player shows it, upright and with square pixels, and when. */
export function watch(path, { longSide = 640, inputArgs = '' } = {}) {
  const filters = `showinfo,scale=round(iw*if(gt(sar\\,0)\\,sar\\,1)):ih:flags=accurate_rnd,scale='min(${longSide},iw)':'min(${longSide},ih)':force_original_aspect_ratio=decrease,format=rgb24,showinfo`;
  const { stdout, log } = ffmpeg(
    words(`-v info ${inputArgs} -i`),
    path,
    '-vf',
    filters,
    words('-map 0:v:0 -vsync passthrough -f rawvideo -'),
  );
  const shown = [...log.matchAll(/showinfo_4.* pts_time:(\S+).* s:(\d+)x(\d+)/g)];
  const [width, height] = shown[0].slice(2).map(Number);
  const bytes = width * height * 3;
  const frames = shown.map(([, time], i) => ({
    time: Number(time),
    pixels: stdout.subarray(i * bytes, (i + 1) * bytes),
  }));
  return {
    width,
    height,
    frames,
    marks: () => frames.map(({ time, pixels }) => ({ time, ...readMarks(pixels, width, height) })),
  };
}

export const numbersIn = (path, options) =>
  watch(path, options)
    .marks()
    .map(({ number }) => number);
export const range = (from, to, step = 1) =>
  Array.from({ length: Math.ceil((to - from) / step) }, (_, i) => from + i * step);

/** What the frame on the app's screen says. */
export async function shownMarks(app) {
  const { pixels, width, height } = await app.get('picture').evaluate((canvas) => {
    const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return { pixels: new Uint8Array(data.buffer).toBase64(), width, height };
  });
  return { width, height, ...readMarks(Buffer.from(pixels, 'base64'), width, height, 4) };
}

export const sizeOf = (path) =>
  ffprobe(path)
    .video.map(({ width, height }) => `${width}x${height}`)
    .join();
