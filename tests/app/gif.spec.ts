import { readFileSync } from 'node:fs';
import { fixture, H264 } from '../support/fixtures.ts';
import { COLOURS, colourGap, marked, range, shownMarks, sizeOf, UPRIGHT, watch } from '../support/marks.ts';
import { ffprobe } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const delaysOf = (path) => ffprobe(path, '-show_packets').packets.map(({ duration }) => duration);
const sum = (numbers) => numbers.reduce((a, b) => a + b);

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Make GIF ${route}`, () => {
    test.use({ webCodecs });

    test('the end stops at 15 s, and the GIF loops at the chosen width and rate', async ({ app }) => {
      await app.open('gif', fixture('long.mp4', marked(25, { rate: 15 }), H264));
      await app.trim(2, 22);
      await expect(app.get('trim-end')).toHaveValue('0:17.000');
      await app.get('trim-handles').getByRole('slider').last().press('ArrowRight');
      await expect(app.get('trim-end')).toHaveValue('0:17.000');
      await app.tap('width-360', 'fps-15');
      await expect(app.get('summary')).toContainText(
        `360 × 270, about ${((360 * 270 * 0.75 * 15 * 15 * 0.1) / 1e6).toFixed(1)} MB`,
      );

      const gif = await app.export();
      expect(sizeOf(gif)).toBe('360x270');
      expect(readFileSync(gif, 'latin1')).toContain('NETSCAPE2.0\x03\x01\x00\x00');
      expect(sum(delaysOf(gif))).toBe(1500);
      const marks = watch(gif).marks();
      expect(marks.map(({ number }) => number)).toEqual(range(30, 255));
      marks[100].colours.forEach((colour, i) => expect(colourGap(colour, COLOURS[UPRIGHT[i]])).toBeLessThan(8));
    });

    test('the preview loops over the range, and non-square pixels keep their shape', async ({ app }) => {
      await app.open('gif', fixture('squeezed.mp4', marked(3), `${H264} -s 240x240 -aspect 4:3`));
      await app.trim(1, 1.74);
      await app.tap('width-240', 'fps-10');
      const seen = [];
      const loops = async () => {
        seen.push((await shownMarks(app)).number);
        return seen.filter((number, i) => number >= 30 && number < seen[i - 1] && seen[i - 1] <= 52).length;
      };
      await expect.poll(loops, { intervals: [50] }).toBeGreaterThan(1);

      const gif = await app.export();
      expect(sizeOf(gif)).toBe('240x180');
      expect(sum(delaysOf(gif))).toBe(74);
      expect(
        watch(gif)
          .marks()
          .map(({ number }) => number),
      ).toEqual(range(30, 51, 3));
    });
  });
}
