import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTAINER_IDS, CONTAINERS } from '../formats/containers';
import { UPRIGHT } from '../geometry/orientation';
import { singleClip } from '../model/composition';
import { planExport } from './plan-export';
import { withCorrectedSize, withoutFailedRoutes } from './replan';

const DEVICE = { cores: 4, packetCopy: true, streamCopy: true, decoders: ['avc1'], encodesH264: true, fitting: null };

function request({ seconds = 60, video, audio, edits, ...output } = {}) {
  const track = { startUs: 0, endUs: seconds * 1e6, decodes: true, spliced: false };
  const media = {
    container: 'mp4',
    durationUs: track.endUs,
    subtitles: [],
    video: {
      ...track,
      index: 0,
      codec: 'h264',
      bitsPerSecond: 12e6,
      packets: { codecString: 'avc1' },
      width: 1920,
      height: 1080,
      pixelAspect: { num: 1, den: 1 },
      orientation: UPRIGHT,
      frameRate: { num: 30_000, den: 1001 },
      pixelFormat: 'yuv420p',
      colour: { matrix: 'bt709', fullRange: false },
      ...video,
    },
    audio: [
      {
        ...track,
        index: 1,
        codec: 'aac',
        bitsPerSecond: 128e3,
        packets: {},
        sampleRate: 48_000,
        channels: 2,
        ...audio,
      },
    ],
  };
  const spec = {
    kind: 'video',
    container: 'mp4',
    quality: 'original',
    keepFps: true,
    keepsCodec: false,
    maxBytes: null,
    ...output,
  };
  return (device = DEVICE) => planExport({ composition: singleClip('a', edits), output: spec }, { a: media }, device);
}

test('whatever the source, the output holds only what its container plays', async () => {
  const codecs = fc.record({
    video: fc.constantFrom('h264', 'hevc', 'vp9', 'mpeg4', 'mpeg2video', 'prores'),
    audio: fc.constantFrom('aac', 'ac3', 'mp3', 'opus', 'mp2'),
  });
  await fc.assert(
    fc.property(fc.constantFrom(...CONTAINER_IDS), codecs, (container, { video, audio }) => {
      const { picture, sounds, expected } = request({ container, video: { codec: video }, audio: { codec: audio } })();
      const { pictures, sounds: allowed } = CONTAINERS[container];
      expect(picture.action).toBe(!pictures || pictures.includes(video) ? 'copy' : 'encode');
      expect(sounds[0].action).toBe(!allowed || allowed.includes(audio) ? 'copy' : 'encode');
      expect(pictures ?? [video]).toContain(expected.picture.codec);
    }),
  );
});

test('an hour at 29.97 fps is cut into pieces that keep every frame at its time', () => {
  const { pieces, frameRate } = request({ seconds: 3603.6, quality: 'high' })().picture;
  expect(frameRate).toEqual({ num: 30_000, den: 1001 });
  let frame = 0;
  for (const { atUs, sampling } of pieces) {
    expect(atUs).toBeCloseTo((frame * 1001e6) / 30_000, 1);
    expect(sampling.firstUs - atUs).toBeCloseTo((3 / 8) * (1001e6 / 30_000), 1);
    frame += sampling.count;
  }
  expect(frame).toBe(108_000);
});

test('High never spends more than the source does', () => {
  expect(request({ quality: 'high' })().picture.bitsPerSecond / (1920 * 1080 * 29.97)).toBeCloseTo(0.1, 3);
  expect(request({ quality: 'high', video: { bitsPerSecond: 2e6 } })().picture.bitsPerSecond).toBe(2e6);
});

test('each failure strikes a route, until ffmpeg.wasm does everything', () => {
  const routes = [];
  for (let device = DEVICE; device;) {
    const plan = request()(device);
    routes.push(`${plan.picture.encoder ?? 'copy'}, ${plan.muxer}`);
    device = withoutFailedRoutes(plan, device);
  }
  expect(routes).toEqual(['copy, packets', 'copy, ffmpeg', 'device, ffmpeg', 'ffmpeg, ffmpeg']);
});

test('a size limit is reached from either side, with an encoder that misses or has a floor', async () => {
  const encoder = fc.record({ bias: fc.integer({ min: 70, max: 130 }), floor: fc.integer({ min: 0, max: 30 }) });
  await fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 200 }),
      fc.constantFrom(10e6, 16e6, 25e6),
      encoder,
      (seconds, maxBytes, { bias, floor }) => {
        let bytes;
        let attempts = 0;
        for (let device = DEVICE; device; attempts++) {
          const plan = request({ seconds, maxBytes })(device);
          const { bitsPerSecond, size } = plan.picture;
          const spent = Math.max((bitsPerSecond * bias) / 100, (floor / 100) * size.width * size.height * 30);
          bytes = plan.expected.sizeBytes + ((spent - bitsPerSecond) * seconds) / 8;
          device = withCorrectedSize(plan, bytes, device);
          expect(attempts).toBeLessThan(9);
        }
        expect(bytes).toBeLessThanOrEqual(maxBytes);
        expect(bytes).toBeGreaterThan(0.8 * maxBytes);
      },
    ),
  );
});

test('a limit that is too small is refused with one that is not', () => {
  const refusal = () => request({ seconds: 3600, maxBytes: 10e6 })();
  expect(refusal).toThrow('too-small');
  try {
    refusal();
  } catch ({ failure }) {
    expect(request({ seconds: 3600, maxBytes: failure.smallestBytes })().expected.sizeBytes).toBeLessThan(
      failure.smallestBytes,
    );
  }
});

test('a copy with too many packets for Mediabunny to hold is left to ffmpeg', () => {
  expect([3600, 7200].map((seconds) => request({ seconds })().muxer)).toEqual(['packets', 'ffmpeg']);
});

test('a reversal asks for the room that its frames take', () => {
  const [forwards, backwards] = [{ flipH: true }, { reverse: true }].map((edits) => request({ edits })().peakBytes);
  expect((backwards - forwards) / 1e6).toBeCloseTo(600, -1);
});
