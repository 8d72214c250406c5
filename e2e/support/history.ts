import catalogue from '../../content/compiled/catalogue.json';
import type { Catalogue } from '../../src/catalogue/schema';
import { createPhone } from '../../test/phone';
import type { App } from './app';

type Launch = Parameters<App['launch']>[0];
type Phone = ReturnType<typeof createPhone>;

/** Has the app's first launch find what this phone has saved. */
export const takeSave = (app: App, phone: Phone) =>
  app.page.addInitScript(
    (items) => {
      if (localStorage.getItem('seeded')) return;
      localStorage.setItem('seeded', 'yes');
      items.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...phone.disk.items],
  );

/** Plays a history on the real state code, from Monday 1 March 2027, and launches the app on that save and clock. */
export async function launchAfter(
  app: App,
  play: (phone: Phone) => void,
  launch: Launch = {},
  library = catalogue as Catalogue,
) {
  const phone = createPhone({ catalogue: library });
  play(phone);
  await app.page.context().clock.setSystemTime(phone.clock.now());
  await takeSave(app, phone);
  await app.launch(launch);
}

/** A history of this many days, each solved, ending on the last of them. */
export const days = (count: number) => (phone: Phone) => phone.playDays(count);
