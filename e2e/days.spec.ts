import catalogue from '../content/compiled/catalogue.json';
import { expect, test } from './support/app';
import { boardIn } from './support/board';
import { days, launchAfter } from './support/history';

const [{ chapters, premise, acts }, secondSeason] = catalogue.seasons;
const screen = (app) => app.page.getByRole('main');

test('acceptance 1: a fresh install plays chapters 1 to 3 on three successive days', async ({ app }) => {
  test.slow();
  // A phone bundles what a browser has to fetch, so airplane mode here is no service and no other origin.
  await app.page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.launch();
  await expect(screen(app)).toContainText(premise);
  await app.expectStreak(0);

  for (const { index, title, letter } of chapters.slice(0, 3)) {
    await app.expectChapter(index);
    await expect(app.id('today-read')).toBeDisabled();
    await expect(screen(app).getByText(acts[0].question)).toHaveCount(index > acts[0].askedIn ? 1 : 0);
    await app.tap('today-play');
    await boardIn(app).solve();
    await app.tap('board-read');
    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
    await expect(app.id('reader-body')).toContainText(letter.signOff[0].text);
    await expect(app.id('reader-disclosure')).toHaveCount(index === 1 ? 1 : 0);
    await app.tap('reader-close');
    await app.expectStreak(index);
    await expect(app.id('today-state')).toHaveText('Solved');
    await app.nextDay();
  }
});

test('acceptance 7: after a missed day, solving makes the streak 1 and the best stays 5', async ({ app }) => {
  await launchAfter(app, (phone) => {
    phone.playDays(5);
    phone.returnInDays(2);
  });
  await app.expectStreak(0);
  await app.tap('today-play');
  await boardIn(app).solve();
  await app.relaunch();
  await app.expectStreak(1);
  await app.goTo('Settings');
  await expect(app.id('settings-streak')).toContainText('5 days');
});

test('acceptance 8: the next chapter is locked until tomorrow, and the Store is offered', async ({ app }) => {
  await launchAfter(app, days(1));
  await expect(app.id('today-note')).toContainText('tomorrow');
  await app.goTo('Archive');
  await app.tap('archive-locked-2');
  await app.tap('archive-store');
  await expect(app.id('buy-monthly')).toBeVisible();
  await app.goTo('Today');
  await app.expectChapter(1);
  await app.nextDay();
  await app.expectChapter(2);
});

test('acceptance 11: a clock set back two days unlocks nothing, and Today says why', async ({ app }) => {
  await launchAfter(app, days(2));
  await app.setInPanel('dev-day-back', 'dev-day-back');
  await expect(app.id('today-note')).toContainText('earlier than 2 March 2027');
  await expect(app.id('today-state')).toHaveText('Solved');
  await app.expectChapter(2);
  await app.expectStreak(2);
});

test('Today, left open, turns to the next chapter at midnight', async ({ app }) => {
  await launchAfter(app, days(1));
  await app.expectChapter(1);
  await app.page.clock.fastForward('15:00:01');
  await expect(app.page.getByRole('heading', { name: 'Tuesday 2 March' })).toBeVisible();
  await app.expectChapter(2);
});

test('after days away, the story so far tells only of opened letters', async ({ app }) => {
  await launchAfter(app, (phone) => {
    phone.playDays(2);
    phone.returnInDays(1);
    phone.open();
    phone.place(10);
    phone.returnInDays(6);
  });
  await expect(app.id('today-state')).toHaveText('40% done');
  await app.press(/story so far/);
  await expect(screen(app)).toContainText(chapters[1].recap);
  await expect(screen(app)).not.toContainText(chapters[2].recap);
  await app.goTo('Who is who');
  const met = catalogue.seasons[0].cast.filter(({ firstIn }) => firstIn <= 2);
  await expect(screen(app).getByRole('heading', { level: 2 })).toHaveText(met.map(({ name }) => name));
});

test('a finished season names the next, keeps a daily picture, and then asks for the update', async ({ app }) => {
  await launchAfter(app, (phone) => {
    phone.subscribe();
    phone.solve();
    chapters.slice(1).forEach(phone.readAhead);
    phone.returnInDays(91);
  });
  await expect(app.id('today-note')).toContainText(`${secondSeason.title}, begins on 1 June 2027`);
  await expect(app.id('today-state')).toHaveText('Not started');
  await app.nextDay();
  await expect(app.id('today-note')).toContainText('arrives with an app update');
});

test('a typed address opens only what is unlocked, and anything else leads home', async ({ app }) => {
  await launchAfter(app, days(1), { path: '/read/s1-001' });
  await expect(app.id('reader-next')).toBeDisabled();
  await app.tap('reader-close');
  await app.expectChapter(1);
  for (const path of ['/read/s1-002', '/board/s1-002', '/board/constructor', '/no/such/page', '/_sitemap']) {
    await app.page.goto(path);
    await app.expectChapter(1);
    await expect(app.page).toHaveURL('/');
  }
});

test('the dev panel clears the save', async ({ app }) => {
  await launchAfter(app, days(2));
  await app.tap('dev-open');
  await app.tap('dev-clear');
  await app.expectChapter(1);
  await app.expectStreak(0);
});
