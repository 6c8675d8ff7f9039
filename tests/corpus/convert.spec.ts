import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { corpusFiles, reportOn } from '../support/corpus.ts';
import { expectAligned, soundAsPlayed } from '../support/judge-audio.ts';
import { expectPlayable } from '../support/judge-video.ts';
import { RATE } from '../support/listen.ts';
import { watch } from '../support/marks.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const SMALL = { longSide: 96 };

/** From the start of the first decoded frame to the start of the last. FFmpeg has no times for an AVI's last H.264 frames. */
function spanOf({ frames }) {
  const [first, second, last] = [frames[0], frames[1], frames.at(-1)];
  return last.time === frames.at(-2)?.time ? (frames.length - 1) * (second.time - first.time) : last.time - first.time;
}
const meanGap = (a, b) => a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length;

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Convert to MP4 ${route}`, () => {
    test.use({ webCodecs });
    for (const path of corpusFiles()) {
      test(basename(path), async ({ app }) => {
        await app.open('convert', path);
        const report = reportOn(path);
        if (!report) return expect(app.get('failure')).toContainText("This file can't be read");
        if (report.video.length === 0) return expect(app.get('failure')).toContainText('This file has no picture');

        const [picture] = report.video;
        // What is transparent has no colour to compare, and HDR's values change when it is encoded.
        const comparable =
          !/a/.test(picture.pix_fmt.replace('gray', '')) && !/arib|2084/.test(picture.color_transfer ?? '');
        const source = watch(path, SMALL);
        for (const quality of ['original', 'medium']) {
          const output = await app.exportAndReturn(`quality-${quality}`);
          const { audio } = expectPlayable(output, 'mp4');
          expect(readFileSync(output, 'latin1')).not.toMatch(/location\.ISO6709|\xa9xyz/);
          const converted = watch(output, SMALL);
          const frame = spanOf(source) / Math.max(1, source.frames.length - 1);
          expect(Math.abs(spanOf(converted) - spanOf(source)), `${quality}: length`).toBeLessThanOrEqual(
            frame * 1.05 + 0.001,
          );
          expect(
            Math.abs(converted.width - source.width) + Math.abs(converted.height - source.height),
          ).toBeLessThanOrEqual(1);
          for (const end of comparable && converted.width === source.width && converted.height === source.height
            ? [0, -1]
            : []) {
            expect(
              meanGap(converted.frames.at(end).pixels, source.frames.at(end).pixels),
              `${quality}: pixels`,
            ).toBeLessThan(8);
          }
          expect(audio).toHaveLength(report.audio.length);
          if (audio.length > 0) expectAligned(soundAsPlayed(path), soundAsPlayed(output), 0.1 * RATE);
        }
      });
    }
  });
}
