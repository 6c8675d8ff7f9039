/** Just enough of the GIF format to put the frames of several files with one palette into one. */

const EXTENSION = 0x21;
const GRAPHIC_CONTROL = 0xf9;
const IMAGE = 0x2c;
export const GIF_END = Uint8Array.of(0x3b);

const paletteBytes = (flags = 0) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** Views of a GIF's opening (screen, palette, loop count) and of each frame, which starts with its control block. */
export function splitGif(gif: Uint8Array<ArrayBuffer>): {
  opening: Uint8Array<ArrayBuffer>;
  frames: Uint8Array<ArrayBuffer>[];
} {
  const starts: number[] = [];
  let at = 13 + paletteBytes(gif[10]);
  while (gif[at] === EXTENSION || gif[at] === IMAGE) {
    if (gif[at] === EXTENSION && gif[at + 1] === GRAPHIC_CONTROL) starts.push(at);
    at += gif[at] === EXTENSION ? 2 : 11 + paletteBytes(gif[at + 9]);
    for (let length = gif[at++]; length; length = gif[at++]) at += length;
  }
  return {
    opening: gif.subarray(0, starts[0]),
    frames: starts.map((start, index) => gif.subarray(start, starts[index + 1] ?? at)),
  };
}

export function setDelay(frame: Uint8Array, hundredths: number): void {
  frame.set([hundredths & 0xff, hundredths >> 8], 4);
}
