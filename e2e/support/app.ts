import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** The app in one window, in a player's words. */
export function appIn(page: Page) {
  const id = (testID: string) => page.getByTestId(testID).filter({ visible: true });
  const firstNumber = (n: number) => new RegExp(`^\\D*${n}(\\D|$)`);
  const ready = () => expect(page.getByRole('main').first()).toBeVisible({ timeout: 60_000 });
  return {
    page,
    id,
    /** `display` is what the dev panel can set: `{ notch, fontScale, seasons }`. */
    async launch({ path = '/', device = 'phone', display = {} } = {}) {
      await page.addInitScript(([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value), [
        `${device}/panel/display`,
        JSON.stringify(display),
      ] as const);
      await page.goto(`${path}?device=${device}`);
      await ready();
    },
    async relaunch() {
      await page.goto('/');
      await ready();
    },
    tap: (testID: string) => id(testID).tap(),
    press: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).tap(),
    goTo: (tab: string) => page.getByRole('tab', { name: tab, exact: true }).tap(),
    nextDay: () => id('dev-next-day').tap(),
    /** Opens the dev panel, taps these keys in turn and closes it. */
    async setInPanel(...testIDs: string[]) {
      await id('dev-open').tap();
      for (const testID of testIDs) await id(testID).tap();
      await page.getByRole('button', { name: 'Close', exact: true }).tap();
      await expect(page.getByRole('dialog', { name: 'Dev panel' })).toBeHidden();
    },
    expectStreak: (days: number) => expect(id('today-streak')).toHaveText(firstNumber(days)),
    expectChapter: (index: number) => expect(id('today-chapter')).toHaveText(firstNumber(index)),
  };
}

export type App = ReturnType<typeof appIn>;

/** Every test also fails on an uncaught error, or on a request that leaves the app's own origin. */
export const test = base.extend<{ app: App }>({
  async app({ page, context, baseURL }, provide) {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${request.url()}`);
    });
    await provide(appIn(page));
    expect(faults).toEqual([]);
  },
});
