import { readFileSync } from 'node:fs';
import { fixture, from, MUSIC, sound, tone } from '../support/fixtures.ts';
import { listen, snr } from '../support/listen.ts';
import { decodingErrors, ffprobe } from '../support/native.ts';
import { expect, test } from '../support/test.ts';

/** Enough for two joins or more in AAC, and four in the others, on any number of cores. */
const SECONDS = 29.3;
const WINDOW = 4096;
const ENCODERS = { mp3: 'libmp3lame', m4a: 'aac', ogg: 'libvorbis' };

const SOUNDS = [
  { name: 'stereo music', channels: MUSIC, rate: 48000, kbps: 192 },
  { name: 'mono music', channels: [MUSIC[0]], rate: 44100, kbps: 128 },
  { name: 'stereo music', channels: MUSIC, rate: 44100, kbps: 320 },
  { name: 'pure tones', channels: [tone(440), tone(1000)], rate: 44100, kbps: 192 },
  { name: 'silence between sounds', channels: [`(${MUSIC[0]})*not(between(t,2,27))`], rate: 48000, kbps: 192 },
];

/** The error's energy in each window, in dB. A bad join is a click, which stands far above its surroundings. */
function noise(reference, heard) {
  return Array.from({ length: Math.floor(reference.length / WINDOW) }, (_, window) => {
    let energy = 1e-6;
    for (let i = window * WINDOW; i < (window + 1) * WINDOW; i++) energy += (reference[i] - heard[i]) ** 2;
    return 10 * Math.log10(energy);
  });
}

for (const { name, channels, rate, kbps } of SOUNDS) {
  test(`${name} at ${rate} Hz and ${kbps} kbps is as good as from one encoder`, async ({ app }) => {
    const source = fixture('sound.wav', sound(SECONDS, channels, rate), '-c:a pcm_s16le');
    const hear = (path) => listen(path, { channels: channels.length, rate });
    const reference = hear(source);
    await app.open('extract-audio', source);
    await app.setRange('bitrate', kbps);

    for (const [format, encoder] of Object.entries(ENCODERS)) {
      await test.step(format, async () => {
        const output = await app.exportAndReturn(`format-${format}`);
        const single = hear(fixture(`single.${format}`, from(source), `-af aformat=flt -c:a ${encoder} -b:a ${kbps}k`));
        const spliced = hear(output);
        expect(decodingErrors(output)).toBe('');
        expect.soft(snr(reference, spliced), `${format}: SNR`).toBeGreaterThan(snr(reference, single) - 0.3);
        const usual = noise(reference, single);
        const excess = noise(reference, spliced).map(
          (dB, i) => dB - Math.max(...usual.slice(Math.max(0, i - 8), i + 9)),
        );
        expect.soft(Math.max(...excess), `${format}: the worst spot`).toBeLessThan(6);

        if (format === 'm4a') expect(Number(ffprobe(output).audio[0].duration)).toBeCloseTo(SECONDS, 2);
        else expect(spliced.length, `${format}: length`).toBe(reference.length);
        if (format === 'mp3') expect(statedSamples(output) * channels.length).toBe(reference.length);
      });
    }

    const flac = await app.export('format-flac');
    expect(decodingErrors(flac)).toBe('');
    expect(Buffer.from(hear(flac).buffer).equals(Buffer.from(reference.buffer))).toBe(true);
    expect(ffprobe(flac).audio[0].duration_ts * channels.length).toBe(reference.length);
  });
}

/** The length that an MP3's LAME header gives: its frames, less the delay and the padding. */
function statedSamples(path) {
  const bytes = readFileSync(path);
  const info = bytes.toString('latin1').search(/(Info|Xing)\0\0\0/);
  const flags = bytes.readUInt32BE(info + 4);
  const lame = info + 8 + [4, 4, 100, 4].reduce((sum, size, bit) => sum + ((flags >> bit) & 1) * size, 0);
  const trim = bytes.readUIntBE(lame + 21, 3);
  return bytes.readUInt32BE(info + 8) * 1152 - (trim >> 12) - (trim & 0xfff);
}
