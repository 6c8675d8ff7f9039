import { ffmpeg, words } from './native.ts';

export const RATE = 48000;

/** A file's sound as native FFmpeg decodes it: mono floats at `RATE`. */
export function listen(path, { track = '0:a:0', filters = 'anull', channels = 1, rate = RATE } = {}) {
  const args = `-map ${track} -af ${filters},aresample=${rate}:rematrix_maxval=1:ochl=${channels}c -f f32le -`;
  const { stdout } = ffmpeg('-i', path, words(args));
  return new Float32Array(stdout.buffer.slice(stdout.byteOffset, stdout.byteOffset + stdout.length));
}

export const secondsOf = (samples) => samples.length / RATE;
export const peak = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
export const rms = (samples) => Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** The signal-to-noise ratio of `heard` against `reference`, in dB. */
export function snr(reference, heard, start = 0, end = Math.min(reference.length, heard.length)) {
  let signal = 0;
  let noise = 0;
  for (let i = start; i < end; i++) {
    signal += reference[i] ** 2;
    noise += (reference[i] - heard[i]) ** 2;
  }
  return 10 * Math.log10(signal / noise);
}

/** The times at which beeps start, in seconds. */
export function beepTimes(samples, threshold = peak(samples) / 2) {
  const times = [];
  for (let i = 0; i < samples.length; i++) {
    if (Math.abs(samples[i]) <= threshold) continue;
    times.push(i / RATE);
    i += RATE / 8;
  }
  return times;
}

/** The amplitude of one frequency. */
export function levelAt(samples, hertz) {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, i) => {
    real += sample * Math.cos((2 * Math.PI * hertz * i) / RATE);
    imaginary += sample * Math.sin((2 * Math.PI * hertz * i) / RATE);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** How far `heard` lags `reference`, in samples, and how alike they are there, near the sample `around`. */
export function align(reference, heard, around, mostLag) {
  const start = Math.max(0, Math.min(around, reference.length - 8192));
  const window = reference.subarray(start, start + 8192);
  let best = { lag: 0, likeness: -1 };
  for (let step = 0; step <= 2 * mostLag; step++) {
    const lag = step % 2 ? (step + 1) / 2 : -step / 2;
    let [both, ours, theirs] = [0, 0, 0];
    for (let i = 0; i < window.length; i++) {
      const sample = heard[start + lag + i] ?? 0;
      both += window[i] * sample;
      ours += sample * sample;
      theirs += window[i] * window[i];
    }
    const likeness = both / Math.sqrt(ours * theirs);
    if (likeness > best.likeness) best = { lag, likeness };
  }
  return best;
}
