import { AxeBuilder } from '@axe-core/playwright';
import { markedClip } from '../support/marks.ts';
import { expect, test } from '../support/test.ts';
import { tour } from '../support/tour.ts';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';

/** Keys and fields that reach past the side of the screen, or whose text is cut. */
const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('.key, .field')]
      .filter((key) => key.checkVisibility())
      .filter((key) => key.getBoundingClientRect().right > innerWidth || key.scrollWidth > key.clientWidth + 1)
      .map((key) => key.dataset.testid ?? key.textContent),
  );

for (const [name, browserOptions, textSize] of [
  ['light, Material', { colorScheme: 'light' }, '100%'],
  [
    'dark, iOS, small, large text',
    { colorScheme: 'dark', userAgent: IPHONE, viewport: { width: 360, height: 640 } },
    '150%',
  ],
]) {
  test.describe(name, () => {
    test.use({ browserOptions });

    test('axe finds nothing serious on any screen, and every key fits', async ({ app }) => {
      const found = [];
      await tour(app, [markedClip('A.mp4'), markedClip('B.mkv')], async (screen) => {
        await app.page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
        const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
        for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'))
          found.push(`${screen}: ${id} at ${nodes.map(({ target }) => target).join(', ')}`);
        for (const key of await overflowing(app.page)) found.push(`${screen}: ${key} overflows`);
      });
      expect(found).toEqual([]);
    });
  });
}

test('Licences names the libraries, shows their texts, and says what the GPL asks', async ({ app }) => {
  await app.tap('settings', 'licences');
  await expect(app.page.getByText(/Whoever distributes the app.*complete source/)).toBeVisible();
  for (const [library, text] of [
    ['FFmpeg, as', 'GNU GENERAL PUBLIC LICENSE'],
    ['Mediabunny', 'Mozilla Public License'],
  ]) {
    await app.get('library').getByText(library).first().click();
    await expect(app.page.locator('details[open] pre').last()).toContainText(text);
  }
});
