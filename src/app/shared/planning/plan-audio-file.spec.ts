import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AUDIO_FORMAT_IDS, BITRATES_KBPS } from '../formats/audio-formats';
import { singleClip } from '../model/composition';
import { planAudioFile } from './plan-audio-file';

const AAC = {
  index: 1,
  codec: 'aac',
  startUs: 0,
  endUs: 10e6,
  bitsPerSecond: 160_000,
  decodes: true,
  spliced: false,
  packets: { trackId: 2, codecString: 'mp4a.40.2' },
  sampleRate: 48_000,
  channels: 2,
  channelLayout: 'stereo',
  depth: null,
  isDefault: false,
};

function plan(format, { tracks = [{}], trim = null, chosen = null, packetCopy = true, media, ...output } = {}) {
  const audio = tracks.map((track) => ({ ...AAC, ...track }));
  const tags = { title: '', artist: '', album: '' };
  return planAudioFile(
    singleClip('source', { trim }, chosen).clips[0],
    { kind: 'audio', format, bitrateKbps: 192, ...output },
    { audio, durationUs: 10e6, video: null, coverIndex: null, recordedAt: null, tags, ...media },
    { cores: 4, packetCopy },
  );
}

test('refuses what has no sound to give, with the cause', () => {
  expect(() => plan('mp3', { tracks: [] })).toThrow('no-audio');
  expect(() => plan('mp3', { tracks: [{ decodes: false }] })).toThrow('no-decoder');
  expect(() => plan('mp3', { tracks: [{ endUs: 4e6 }], trim: { startUs: 5e6, endUs: 6e6 } })).toThrow('empty-range');
});

test('takes the chosen track, else the default, else the first that decodes', () => {
  const tracks = [{ index: 1, decodes: false, isDefault: true }, { index: 2 }, { index: 3 }];
  const taken = (options) => plan('mp3', options).sound.pieces[0].trackIndex;
  expect(taken({ tracks })).toBe(2);
  expect(taken({ tracks, chosen: 3 })).toBe(3);
  expect(taken({ tracks: [...tracks, { index: 4, isDefault: true }] })).toBe(4);
});

test.each([
  [{}, 'm4a', 'copy'],
  [{ codec: 'ac3' }, 'ac3', 'copy'],
  [{ codec: 'opus' }, 'opus', 'copy'],
  [{ spliced: true }, 'flac', 'encode'],
  [{ codec: 'pcm_s16be', depth: 16 }, 'wav', 'encode'],
  [{ codec: 'truehd', depth: 24 }, 'flac', 'encode'],
])('Original of %o is %s, by %s', (track, extension, action) => {
  expect(plan('original', { tracks: [track] })).toMatchObject({
    fileType: { extension },
    sound: { action },
    lossless: true,
  });
});

test('copies by packets only a whole track, and only while that route stands', () => {
  expect(plan('original').sound.engine).toBe('packets');
  expect(plan('original', { packetCopy: false }).sound.engine).toBe('ffmpeg');
  expect(plan('original', { trim: { startUs: 1e6, endUs: 2e6 } }).sound.engine).toBe('ffmpeg');
});

test('says when a format has no such bitrate', () => {
  const { sound, notes } = plan('ogg', { tracks: [{ channels: 1 }], bitrateKbps: 320 });
  expect(sound.bitrateKbps).toBe(240);
  expect(notes).toEqual([expect.stringContaining('240 kbps')]);
});

test('lossless formats get the track as it is, and lossy ones what they can hold', async () => {
  const track = fc.record({
    sampleRate: fc.constantFrom(8000, 11_025, 22_050, 32_000, 44_100, 48_000, 88_200, 192_000),
    channels: fc.integer({ min: 1, max: 8 }),
  });
  const cut = fc.tuple(fc.nat(9e6), fc.integer({ min: 50_000, max: 20e6 }));
  const choices = [fc.constantFrom(...AUDIO_FORMAT_IDS), fc.constantFrom(...BITRATES_KBPS)];
  await fc.assert(
    fc.property(track, cut, ...choices, (track, [startUs, lengthUs], format, bitrateKbps) => {
      const trim = { startUs, endUs: startUs + lengthUs };
      const { sound, expected, lossless } = plan(format, { tracks: [track], trim, bitrateKbps });
      expect(expected.durationUs).toBe(Math.min(lengthUs, 10e6 - startUs));
      expect(expected.sizeBytes).toBeGreaterThan(0);
      if (lossless) return void expect(sound).toMatchObject({ pcm: track, bitrateKbps: null });
      expect([44_100, 48_000]).toContain(sound.pcm.sampleRate);
      expect(sound.pcm.channels).toBe(Math.min(2, track.channels));
      expect(sound.bitrateKbps).toBeLessThanOrEqual(bitrateKbps);
    }),
  );
});
