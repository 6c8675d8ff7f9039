import { basename } from 'node:path';
import { corpusFiles, reportOn } from '../support/corpus.ts';
import { AUDIO_FORMATS, expectAligned, expectSameSound, soundAsPlayed } from '../support/judge-audio.ts';
import { listen, RATE } from '../support/listen.ts';
import { expect, ROUTES, test } from '../support/test.ts';

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Extract Audio ${route}`, () => {
    test.use({ webCodecs });
    for (const path of corpusFiles()) {
      test(basename(path), async ({ app }) => {
        await app.open('extract-audio', path);
        const report = reportOn(path);
        if (!report) return expect(app.get('failure')).toContainText("This file can't be read");
        if (report.audio.length === 0) return expect(app.get('failure')).toContainText('No audio in this video');

        const reference = soundAsPlayed(path);
        for (const format of Object.keys(AUDIO_FORMATS)) {
          expectSameSound(await app.exportAndReturn(`format-${format}`), format, reference);
        }
        // A copy can't be led in with silence, and some file types can't state a codec's delay.
        const copy = listen(await app.export('format-original'));
        expect(Math.abs(copy.length - reference.length) / RATE).toBeLessThan(0.15);
        expectAligned(reference, copy, 0.1 * RATE);
      });
    }
  });
}
