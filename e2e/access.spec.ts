import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/app';
import { days, launchAfter } from './support/history';

/** Controls that are too small for a thumb, and words that run off the side of the window. */
const misfits = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-label="Developer tools"]'),
      );
    const small = shown('button, a, [role=tab], [role=switch], [role=radio]').filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 43.5;
    });
    const cut = shown('div[dir=auto], h1, h2').filter(
      (element) => !element.closest('[role=tablist]') && element.getBoundingClientRect().right > innerWidth + 1,
    );
    return [...small, ...cut].map((element) => element.ariaLabel ?? element.textContent);
  });

for (const [name, options, display] of [
  ['light', { colorScheme: 'light' }, { notch: true }],
  [
    'dark, at 320 points with 200% text and reduced motion',
    { colorScheme: 'dark', viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } },
    { fontScale: 2 },
  ],
]) {
  test.describe(name, () => {
    test.use(options);
    test('no screen has an axe finding, a small target or words cut off', async ({ app }) => {
      async function audit(screen) {
        await expect(async () => {
          const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
          expect(violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`)).toEqual([]);
          expect(await misfits(app.page), screen).toEqual([]);
        }).toPass({ timeout: 20_000 });
        await app.page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      }
      await launchAfter(app, days(2), { display });
      await audit('today');
      await app.goTo('Archive');
      await audit('archive');
      await app.tap('archive-locked-3');
      await audit('locked');
      await app.tap('archive-store');
      await expect(app.page.getByRole('dialog')).toBeHidden();
      await audit('store');
      await app.goTo('Settings');
      await audit('settings');
      await app.press('How to play');
      await audit('how-to-play');
      await app.press('Close');
      await app.goTo('Archive');
      await app.press('Story so far');
      await audit('story');
      await app.tap('story-close');
      await app.tap('archive-read-1');
      await app.tap('reader-postscript');
      await expect(app.id('reader-ring')).toBeInViewport({ ratio: 0.95 });
      await audit('reader');
      await app.press('Whole picture');
      await audit('picture');
    });
  });
}
