import { encodeCloudValue } from '../src/progress/cloud-format';
import { createPhone } from '../test/phone';
import { type App, appIn, expect, test } from './support/app';
import { boardIn } from './support/board';
import { days, launchAfter } from './support/history';

test.use({ timezoneId: 'UTC' });

const newWindow = async (app: App) => appIn(await app.page.context().newPage());

/** Launches a phone that has solved yesterday's and today's puzzles, and has yet to reach the cloud. */
async function launchAfterTwoDays(app: App) {
  await launchAfter(app, days(2));
  await app.expectStreak(2);
}

async function expectSyncStatus(app: App, words: string) {
  await app.goTo('Settings');
  await expect(app.id('settings-sync')).toContainText(words, { timeout: 20_000 });
}

test('acceptance 12: a new device on the same account gets the opened chapters and the streak', async ({ app }) => {
  await launchAfterTwoDays(app);
  await expectSyncStatus(app, 'Last synced');
  const replacement = await newWindow(app);
  await app.page.close();

  await replacement.launch({ device: 'replacement' });
  await replacement.expectStreak(2);
  await replacement.expectChapter(2);
  await replacement.tap('today-read');
  await expect(replacement.id('reader-body')).toBeVisible();
});

test('a refused write never shows as synced, and a signed-out device merges when it signs in', async ({ app }) => {
  const tablet = await newWindow(app);
  await app.page.context().clock.setSystemTime('2027-03-02T09:00Z');
  await tablet.launch({ device: 'tablet' });
  await tablet.setInPanel('dev-cloud-signed-out');
  await expectSyncStatus(tablet, 'not signed in');

  await launchAfterTwoDays(app);
  await app.setInPanel('dev-cloud-over-quota');
  await expectSyncStatus(app, 'Not synced');
  await app.setInPanel('dev-cloud-over-quota');
  await expectSyncStatus(app, 'Last synced');

  await tablet.goTo('Today');
  await tablet.expectStreak(0);
  await tablet.setInPanel('dev-cloud-signed-out');
  await tablet.expectStreak(2);
});

test('damaged progress comes back from its copy, and the player is told', async ({ app }) => {
  await launchAfterTwoDays(app);
  await app.page.evaluate(() => localStorage.setItem('phone/progress/progress.v1', '{"history":'));
  await app.relaunch();
  await app.expectStreak(2);
  await expect(app.page.getByRole('alert')).toContainText('set aside');
});

test('a merge that arrives mid-drag leaves the piece in hand', async ({ app }) => {
  const tablet = await newWindow(app);
  await tablet.launch({ device: 'tablet' });
  await app.launch();
  await app.tap('today-play');
  const board = boardIn(app);
  const piece = await board.next();
  const carry = await board.lift(piece);

  const other = createPhone();
  other.open();
  const placed = Array.from({ length: 20 }, (_, i) => (piece + 1 + i) % 25);
  other.actions.saveMove('s1-001', { placed, table: [] }, { hint: false });
  const value = encodeCloudValue(other.state().history, [other.board()]);
  await tablet.page.evaluate((text) => localStorage.setItem('@cloud/progress_v1', text), value);
  await board.expectPlaced(20);

  await carry(await board.slot(piece));
  await board.fingers.up();
  await board.expectPlaced(21);
});
