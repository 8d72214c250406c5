import { createListeners } from '../../../dev/stand-ins/listeners';
import { createStandInPurchases } from '../../../dev/stand-ins/purchases';
import { createStandInTelemetry } from '../../../dev/stand-ins/telemetry';
import { catalogueOf } from '../../../test/catalogue';
import { memoryStore } from '../../../test/memory-store';
import { DAY_MS } from '../../progress/dates';
import { afterTimeout } from '../../services/clock';
import { createPlayer } from '../player';
import { createShop } from './shop';

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T09:00Z') }));
afterEach(() => jest.useRealTimers());

async function launch({ account = memoryStore(), storage = { progress: memoryStore(), device: memoryStore() } } = {}) {
  const clock = { now: () => Date.now(), utcOffset: () => 0, after: afterTimeout };
  const lifecycle = createListeners();
  const telemetry = createStandInTelemetry();
  const purchases = createStandInPurchases({ shared: account, device: storage.device, clock });
  const services = { clock, lifecycle, telemetry, purchases, storage, cloud: { kind: 'backup' } };
  const player = createPlayer(services, catalogueOf({}));
  const shop = createShop(services, player);
  const stops = [player.start(), shop.start()];
  await wait();
  return {
    account,
    purchases,
    shop,
    rights: () => player.store.getState().rights,
    state: () => shop.store.getState(),
    share: (shareTelemetry) => player.actions.changeSettings({ shareTelemetry }),
    sent: () => telemetry.view.getState().sent,
    async buy(productId, answer = 'purchased', thinkingMs = 0) {
      void shop.buy(productId);
      await wait(thinkingMs);
      purchases.view.getState().sheet.answer(answer);
      await wait();
    },
    async returnInDays(days) {
      jest.setSystemTime(Date.now() + days * DAY_MS);
      lifecycle.emit('foreground');
      await wait();
    },
    relaunch() {
      stops.forEach((stop) => stop());
      return launch({ account, storage });
    },
  };
}

test('a purchase is saved before it is acknowledged, however long the sheet was open', async () => {
  const app = await launch();
  const atAcknowledgement = [];
  app.purchases.acknowledge = async () => void atAcknowledgement.push(app.rights().seasonOne);
  await app.buy('season1', 'purchased', 300_000);
  expect(atAcknowledgement).toEqual([true]);
  expect(app.state().attempt).toBeNull();
});

test('a cancel is silent and a failure is not', async () => {
  const app = await launch();
  await app.buy('monthly', 'failed');
  expect(app.state().attempt).toEqual({ productId: 'monthly', status: 'failed' });
  await app.buy('monthly', 'cancelled');
  expect([app.state().attempt, app.rights().premium]).toEqual([null, false]);
});

test('a second tap opens no second sheet', async () => {
  const app = await launch();
  void app.shop.buy('monthly');
  await app.buy('annual');
  expect(app.purchases.view.getState().subscription.productId).toBe('monthly');
});

test('a pending purchase unlocks by itself when approved, and is then reported once', async () => {
  const app = await launch();
  app.share(true);
  await app.buy('annual', 'pending');
  expect([app.state().attempt.status, app.rights().premium, app.sent()]).toEqual(['pending', false, []]);
  app.purchases.approvePending();
  await wait();
  expect([app.state().attempt, app.rights().premium]).toEqual([null, true]);
  await app.returnInDays(1);
  expect(app.sent()).toEqual([{ name: 'purchase_completed', productId: 'annual' }]);
});

test('a pending purchase that is declined stops waiting', async () => {
  const app = await launch();
  await app.buy('season1', 'pending');
  app.purchases.declinePending();
  await wait();
  expect(app.state()).toMatchObject({ attempt: null, pending: [] });
});

test('a refund that nobody announces takes effect on the next foreground', async () => {
  const app = await launch();
  await app.buy('annual');
  (await launch({ account: app.account })).purchases.refund();
  expect(app.rights().premium).toBe(true);
  await app.returnInDays(1);
  expect(app.rights().premium).toBe(false);
});

test('offline, a subscription holds until expiry plus seven days and the season holds, across launches', async () => {
  let app = await launch();
  await app.buy('monthly');
  await app.buy('season1');
  app.purchases.setConnection('offline');
  await app.returnInDays(37);
  app = await app.relaunch();
  expect([app.rights().premium, app.state().offers.kind]).toEqual([true, 'unavailable']);
  await app.returnInDays(1);
  expect(app.rights()).toEqual({ premium: false, seasonOne: true, adFree: true });
  app.purchases.setConnection('online');
  await wait();
  expect(app.rights().premium).toBe(true);
});

test('an empty list revokes nothing while prices cannot be fetched', async () => {
  const app = await launch();
  await app.buy('season1');
  app.purchases.loadOffers = async () => ({ kind: 'unavailable' });
  app.purchases.refund();
  await wait();
  expect(app.rights().seasonOne).toBe(true);
});

test('a payment unlocks at once even if prices then never arrive', async () => {
  const app = await launch();
  app.purchases.loadOffers = () => new Promise(() => undefined);
  await app.buy('monthly');
  expect(app.rights().premium).toBe(true);
});

test('a slow answer from before a purchase cannot revoke it', async () => {
  const app = await launch();
  const offers = await app.purchases.loadOffers();
  jest
    .spyOn(app.purchases, 'loadOffers')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, offers)));
  await app.returnInDays(0);
  await app.buy('season1');
  await wait(5000);
  expect(app.rights().seasonOne).toBe(true);
});

test('a slow store is unavailable after ten seconds, and its late answer still counts', async () => {
  let app = await launch();
  app.purchases.setConnection('slow');
  app = await app.relaunch();
  await wait(9999);
  expect(app.state()).toMatchObject({ checked: false, offers: { kind: 'loading' } });
  await wait(1);
  expect(app.state()).toMatchObject({ checked: true, offers: { kind: 'unavailable' } });
  await wait(5000);
  expect(app.state().offers.kind).toBe('offers');
});

test('Restore says what it found, and is no purchase', async () => {
  const old = await launch();
  expect(await old.shop.restore()).toBe('nothing-found');
  await old.buy('season1');
  const app = await launch({ account: old.account });
  app.share(true);
  app.purchases.setConnection('offline');
  expect(await app.shop.restore()).toBe('unavailable');
  app.purchases.setConnection('online');
  expect([await app.shop.restore(), app.rights().seasonOne, app.sent()]).toEqual(['restored', true, []]);
});

test('buying what the account already owns restores it', async () => {
  const old = await launch();
  await old.buy('season1');
  const app = await launch({ account: old.account });
  await app.shop.buy('season1');
  expect([app.rights().seasonOne, app.state().attempt]).toEqual([true, null]);
});

test('sharing is off until the player turns it on, and stays as they left it', async () => {
  let app = await launch();
  await app.buy('monthly');
  expect(app.sent()).toEqual([]);
  app.share(true);
  app = await app.relaunch();
  await app.buy('season1');
  expect(app.sent()).toEqual([{ name: 'purchase_completed', productId: 'season1' }]);
});
