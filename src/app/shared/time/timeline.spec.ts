import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gifDelays } from '../formats/gif';
import { NO_EDITS } from '../model/composition';
import { soundPiece } from '../planning/sound-pieces';
import { FrameGrid } from './frame-grid';
import { sampleSpan, split } from './sampling';
import { durationOf, outputTimeAt, sourceTimeAt, spanAt, spansFrom, timelineOf } from './timeline';

const video = { frameRate: { num: 30_000, den: 1001 }, startUs: 0, endUs: 3600e6 };
const media = { video, durationUs: 3600e6 };
const grid = new FrameGrid(video);
const clip = fc
  .record({
    first: fc.nat(100_000),
    frames: fc.integer({ min: 1, max: 3000 }),
    quarters: fc.integer({ min: 1, max: 16 }),
    reverse: fc.boolean(),
  })
  .map(({ first, frames, quarters, reverse }) => ({
    sourceId: 'a',
    edits: {
      ...NO_EDITS,
      trim: { startUs: grid.timeOf(first), endUs: grid.timeOf(first + frames) },
      speed: quarters / 4,
      reverse,
    },
  }));
const timeline = fc.array(clip, { minLength: 1, maxLength: 20 }).map((clips) => timelineOf({ clips }, () => media));
const framesOf = ({ firstUs, stepUs, count }) =>
  Array.from({ length: count }, (_, i) => grid.frameAt(firstUs + i * stepUs));

test('output time maps into the trim and back, and what is left to play starts there', async () => {
  await fc.assert(
    fc.property(timeline, fc.nat(999), (spans, thousandths) => {
      const us = Math.floor((durationOf(spans) * thousandths) / 1000);
      const span = spanAt(spans, us);
      expect(Math.abs(outputTimeAt(span, sourceTimeAt(span, us)) - us)).toBeLessThanOrEqual(1);
      const [rest] = spansFrom(spans, us);
      expect(Math.abs(sourceTimeAt(rest, us) - sourceTimeAt(span, us))).toBeLessThanOrEqual(1);
    }),
  );
});

test('over any number of clips, frames and samples add up to the length', async () => {
  await fc.assert(
    fc.property(timeline, (spans) => {
      const frames = spans.reduce((sum, span) => sum + sampleSpan(span, video, 30).sampling.count, 0);
      const samples = spans.reduce((sum, span) => sum + soundPiece(span, null, 44_100, true).samples, 0);
      expect(Math.abs(frames - (durationOf(spans) * 30) / 1e6)).toBeLessThanOrEqual(1.5);
      expect(Math.abs(samples - (durationOf(spans) * 44_100) / 1e6)).toBeLessThanOrEqual(0.5);
    }),
  );
});

test('no frame from outside the trim is taken, however the work is split', async () => {
  await fc.assert(
    fc.property(clip, fc.integer({ min: 1, max: 500 }), (one, most) => {
      const [span] = timelineOf({ clips: [one] }, () => media);
      const { sampling } = sampleSpan(span, video, (30_000 / 1001) * Math.min(1, one.edits.speed));
      const frames = framesOf(sampling);
      const [first, end] = [grid.frameAt(span.source.startUs), grid.frameAt(span.source.endUs)];
      expect(frames[0]).toBe(one.edits.reverse ? end - 1 : first);
      expect(frames.every((frame) => frame >= first && frame < end)).toBe(true);
      if (one.edits.speed <= 1) expect(new Set(frames).size).toBe(end - first);
      expect(split(sampling, most).flatMap(framesOf)).toEqual(frames);
    }),
  );
});

test('times snap to whole frames, or to the real ones of a variable rate', async () => {
  const thirty = new FrameGrid({ ...video, frameRate: { num: 30, den: 1 } });
  await fc.assert(
    fc.property(
      fc.nat(3_000_000),
      (ms) => ms % 100 === 50 || thirty.snap(ms * 1000) === Math.round((Math.round((ms * 30) / 1000) * 1e6) / 30),
    ),
  );
  const uneven = new FrameGrid({ ...video, endUs: 2e6 }, [0, 30_000, 900_000]);
  expect([uneven.step(0, 2), uneven.snap(500_000), uneven.frameAt(800_000), uneven.step(900_000, 5)]).toEqual([
    900_000, 900_000, 1, 2e6,
  ]);
});

test("a GIF's delays add up to its range", async () => {
  await fc.assert(
    fc.property(fc.constantFrom(10, 15, 20), fc.integer({ min: 10, max: 1500 }), (fps, hundredths) => {
      const delays = gifDelays(Math.round((hundredths * fps) / 100), fps, hundredths * 10_000);
      expect(delays.reduce((a, b) => a + b)).toBe(hundredths);
    }),
  );
});
