import catalogue from '../content/compiled/catalogue.json';
import { catalogueOf } from '../test/catalogue';
import { expect, test } from './support/app';
import { days, launchAfter } from './support/history';

const [{ chapters, acts }] = catalogue.seasons;

test('locked rows in the Archive show a number and nothing else', async ({ app }) => {
  await launchAfter(app, days(1), { path: '/archive' });
  await expect(app.id('archive-read-1')).toContainText(`Unread${chapters[0].title}`);
  await expect(app.id('archive-locked-2')).toHaveAccessibleName('Letter 2, locked');
  await expect(app.id('archive-list').locator('img')).toHaveCount(1);
  const page = await app.id('archive-list').innerHTML();
  const secrets = [...chapters.slice(1), ...acts.slice(1)].map(({ title }) => title).concat(acts[0].question);
  // One title is a single letter, which any markup holds: it must not stand as a word.
  const words = page.split(/\W+/);
  expect(secrets.filter((secret) => (secret.length === 1 ? words : page).includes(secret))).toEqual([]);
});

test('with ten seasons, the Archive opens at the player’s place', async ({ app }) => {
  const tenSeasons = catalogueOf(...Array(10).fill({}));
  await launchAfter(app, days(130 * 8 + 117), { path: '/archive', display: { seasons: 10 } }, tenSeasons);
  await expect(app.page.getByRole('tab', { name: 'Season 9', selected: true })).toBeInViewport();
  await expect(app.id('archive-read-117')).toBeInViewport();
  await app.tap('archive-read-117');
  await expect(app.id('reader-close')).toHaveText('Archive');
});

test('changing the text size keeps the reading place, and is remembered', async ({ app }) => {
  await launchAfter(app, days(1), { path: '/read/s1-001' });
  const paragraph = app.id('reader-body').locator('> div').nth(6);
  await paragraph.evaluate((element) => element.scrollIntoView());
  const { y } = await paragraph.boundingBox();
  for (const size of [21, 24, 28]) {
    await app.press('Larger text');
    await expect(paragraph.locator('div').first()).toHaveCSS('font-size', `${size}px`);
    await expect.poll(async () => Math.abs((await paragraph.boundingBox()).y - y)).toBeLessThan(8);
  }
  await app.page.reload();
  await expect(paragraph.locator('div').first()).toHaveCSS('font-size', '28px');
});

test('a postscript lights its details, in earlier pictures too, and the picture zooms', async ({ app }) => {
  const detailsOf = ({ letter }) => letter.postscript.flat().flatMap(({ detail }) => detail ?? []);
  const answer = chapters.find((chapter) => detailsOf(chapter).some(({ chapterId }) => chapterId !== chapter.id));
  await launchAfter(app, days(answer.index), { path: `/read/${answer.id}` });
  await expect(app.id('reader-ring')).toHaveCount(0);
  await app.id('reader-postscript').tap({ position: { x: 8, y: 12 } });
  for (const { chapterId } of detailsOf(answer)) {
    const { pictureDescription } = chapters.find(({ id }) => id === chapterId);
    await expect(app.id('reader-ring')).toBeInViewport();
    await expect(app.page.getByRole('img', { name: pictureDescription }).last()).toBeVisible();
    await app.press('Next detail');
  }

  await app.press('Whole picture');
  const width = async () => Math.round((await app.id('whole-picture').boundingBox()).width);
  await expect.poll(width).toBe(390);
  await app.press('Zoom in or out');
  await expect.poll(width).toBe(975);
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 2000);
  await expect.poll(width).toBe(390);
});

test('About claims a human review only if the manifest records one', async ({ app }) => {
  await app.launch({ path: '/settings' });
  const ending = catalogue.seasons[0].humanReview ? 'edited by a human.' : 'made with generative AI.';
  await expect(app.id('settings-disclosure')).toContainText(ending);
  await app.press('Licences');
  await expect(app.page.getByRole('main')).toContainText('SIL OPEN FONT LICENSE');
});
