import catalogue from '../../content/compiled/catalogue.json';
import { createPhone } from '../../test/phone';
import type { App } from './app';

type Launch = Parameters<App['launch']>[0];

/** Plays a history on the real state code, from Monday 1 March 2027, and launches the app on that save and clock. */
export async function launchAfter(app: App, play, launch: Launch = {}, library = catalogue) {
  const phone = createPhone({ catalogue: library });
  play(phone);
  await app.page.context().clock.setSystemTime(phone.clock.now());
  await app.page.addInitScript(
    (items) => {
      if (localStorage.getItem('seeded')) return;
      [['seeded', 'yes'], ...items].forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...phone.disk.items],
  );
  await app.launch(launch);
}

/** A history of this many days, each solved, ending on the last of them. */
export const days = (count: number) => (phone) => phone.playDays(count);
