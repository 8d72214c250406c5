import { AxeBuilder } from '@axe-core/playwright';
import catalogue from '../content/compiled/catalogue.json';
import { type App, appIn, expect, test } from './support/app';
import { boardIn } from './support/board';

const [season] = catalogue.seasons;

const says = (app: App, words: string) => expect(app.page.getByText(words).filter({ visible: true })).toBeVisible();

async function buy(app: App, productId: string, answer = 'dev-pay') {
  await app.goTo('Store');
  await app.tap(`buy-${productId}`);
  await app.tap(answer);
}

async function solveAndRead(app: App, action = 'today-play') {
  await app.goTo('Today');
  await app.tap(action);
  const board = boardIn(app);
  for (let placed = 1; placed <= 25; placed++) {
    await board.tapIntoPlace(await board.next());
    await board.expectPlaced(placed);
  }
  await app.tap('board-read');
  await expect(app.id('reader-body')).toBeVisible();
}

async function panelSays(app: App, words: string) {
  await app.tap('dev-open');
  await says(app, words);
  await app.press('Close');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** The Archive draws only the rows near the screen, so a later one has to be scrolled to. */
async function archiveRow(app: App, testID: string) {
  await expect(async () => {
    await app.id('archive-list').hover();
    if ((await app.id(testID).count()) === 0) await app.page.mouse.wheel(0, 400);
    await app.id(testID).scrollIntoViewIfNeeded({ timeout: 1000 });
  }).toPass({ intervals: [50] });
  return app.id(testID);
}

test('acceptance 9: a subscriber reads ahead three times, with no change of streak and no ad', async ({ app }) => {
  test.slow();
  await app.launch({ display: { seasons: 1 } });
  await buy(app, 'monthly');
  await solveAndRead(app);
  await app.tap('reader-close');
  for (let time = 0; time < 3; time++) {
    await solveAndRead(app, 'today-read-ahead');
    await app.tap('reader-close');
    await app.expectStreak(1);
  }
  await panelSays(app, 'The ad SDK has not been started');

  // A subscriber can read everything, so only a lapse shows which chapters were opened.
  await app.setInPanel('dev-lapse');
  await expect(app.id('today-read-ahead')).toBeHidden();
  await app.goTo('Archive');
  await expect(app.id('archive-act-1')).toContainText('4 of 10');
});

test('acceptance 10: the season purchase opens every chapter of the first season, with no ads', async ({ app }) => {
  await app.launch();
  await buy(app, 'season1');
  await says(app, 'All 130 letters');
  await app.goTo('Archive');
  for (let act = 1; act <= 13; act++)
    await expect(await archiveRow(app, `archive-act-${act}`)).toContainText('10 of 10');
  const last = season.chapters.at(-1)!;
  const lastAct = app.id(`archive-act-${season.acts.find(({ id }) => id === last.actId)!.number}`);
  if ((await lastAct.getAttribute('aria-expanded')) !== 'true') await lastAct.tap();
  await (await archiveRow(app, `archive-read-${last.index}`)).tap();
  await expect(app.page.getByRole('heading', { name: last.title })).toBeVisible();
  await app.tap('reader-close');
  await panelSays(app, 'The ad SDK has not been started');
  await app.goTo('Today');
  await app.expectChapter(1);
});

test('acceptance 10: for a season owner, later seasons stay daily', async ({ app }) => {
  await app.launch({ display: { seasons: 2 } });
  await buy(app, 'season1');
  await app.goTo('Archive');
  await expect(app.id('archive-act-1')).toContainText('10 of 10');
  await app.page
    .getByRole('tab', { name: /^Season/ })
    .nth(1)
    .tap();
  await expect(app.id('archive-locked-1')).toBeVisible();
  await app.goTo('Today');
  await expect(app.id('today-read-ahead')).toBeHidden();
});

test('acceptance 12: Restore Purchases reinstates both purchases on a new device', async ({ app }) => {
  await app.launch({ path: '/store' });
  await app.press('Restore Purchases');
  await says(app, 'no purchases to restore');
  await buy(app, 'annual');
  await buy(app, 'season1');
  await says(app, 'yours to keep');

  const replacement = appIn(await app.page.context().newPage());
  await replacement.launch({ device: 'replacement', path: '/store' });
  await expect(replacement.id('buy-season1')).toBeEnabled();
  await replacement.press('Restore Purchases');
  await says(replacement, 'You are subscribed');
  await says(replacement, 'yours to keep');
  await replacement.goTo('Today');
  await expect(replacement.id('today-read-ahead')).toBeVisible();
});

test('a free player sees one ad on closing a letter, none on Next, and none that fails to load', async ({ app }) => {
  await app.launch();
  await solveAndRead(app);
  await app.tap('reader-close');
  await panelSays(app, 'Ads shown since launch: 1.');

  for (const supply of ['no-ad', 'hangs']) {
    await app.setInPanel(`dev-ads-${supply}`);
    await app.tap('today-read');
    await app.tap('reader-close');
  }
  await app.setInPanel('dev-ads-fills');
  await app.nextDay();
  await app.goTo('Archive');
  await app.tap('archive-read-1');
  await app.tap('reader-next');
  await expect(app.page).toHaveURL(/\/board\//);
  await app.page.goBack();
  await panelSays(app, 'Ads shown since launch: 1.');
});

test('a cancel is silent, a refusal is explained, an approval unlocks by itself and a refund locks again', async ({
  app,
}) => {
  await app.launch({ path: '/store' });
  await expect(app.id('buy-monthly')).toHaveAccessibleName('Subscribe monthly, £2.99 a month');
  await app.tap('buy-monthly');
  await app.press('Close');
  await expect(app.id('buy-monthly')).toBeEnabled();
  await expect(app.page.getByRole('status')).toHaveCount(0);

  await buy(app, 'monthly', 'dev-card-refused');
  await says(app, 'did not go through');

  await buy(app, 'monthly', 'dev-ask-to-buy');
  await says(app, 'Awaiting approval');
  await expect(app.id('buy-annual')).toBeDisabled();
  await app.setInPanel('dev-approve');
  await says(app, 'Manage subscription');
  await expect(app.id('buy-annual')).toBeHidden();

  await app.setInPanel('dev-refund');
  await expect(app.id('buy-annual')).toBeEnabled();
});

test('offline, buying is disabled and what is owned stays owned', async ({ app }) => {
  await app.launch();
  await buy(app, 'season1');
  await app.goTo('Today');
  await app.page.context().setOffline(true);
  await app.goTo('Store');
  await says(app, 'Store unavailable offline');
  await says(app, 'yours to keep');
  await expect(app.id('buy-monthly')).toBeDisabled();

  await app.page.context().setOffline(false);
  await app.press('Try again');
  await expect(app.id('buy-monthly')).toBeEnabled();
});

test('a slow store is shown as unavailable until it answers', async ({ app }) => {
  await app.page.clock.install();
  await app.launch({ path: '/store' });
  await app.setInPanel('dev-store-slow');
  await app.page.clock.fastForward(7000);
  await says(app, 'Store unavailable offline');
  await app.page.clock.fastForward(5000);
  await expect(app.id('buy-monthly')).toBeEnabled();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the Store passes axe in the ${colorScheme} theme, for sale and offline`, async ({ app }) => {
    const violations = async () => (await new AxeBuilder({ page: app.page }).analyze()).violations;
    await app.page.emulateMedia({ colorScheme });
    await app.launch({ path: '/store' });
    await expect(app.id('buy-monthly')).toBeEnabled();
    expect(await violations()).toEqual([]);
    await app.setInPanel('dev-give-annual', 'dev-store-offline');
    expect(await violations()).toEqual([]);
  });
}

test('a crashed screen is reported with consent, and leads back to Today with progress intact', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.page.getByRole('switch', { name: /Share usage/ }).tap();
  await buy(app, 'monthly');
  await solveAndRead(app);
  await app.tap('reader-close');
  await panelSays(app, 'Sent since launch: purchase_completed, puzzle_solved, chapter_opened.');

  await app.tap('dev-open');
  await app.tap('dev-crash');
  await app.press('Back to Today');
  await app.expectStreak(1);
  await panelSays(app, 'Sent since launch: crash.');
});
