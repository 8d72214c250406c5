import { Linking, Platform } from 'react-native';

import { installNativeStore, SKUS } from '../test/native/store';
import { createStorePurchases } from './purchases';

const DAY = 86_400_000;
let native;
let purchases;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-10T12:00:00Z') });
  native = installNativeStore();
  purchases = createStorePurchases({ skus: SKUS, androidPackage: 'uk.ullasay.jigsaw', clock: Date });
});
afterEach(() => jest.useRealTimers());

const holdings = async () => (await purchases.getEntitlements()).holdings;
const callsTo = (name) => native.calls.filter(([called]) => called === name).map(([, argument]) => argument);

async function openSheet(productId) {
  const ended = jest.fn();
  void purchases.purchase(productId).then(ended);
  await jest.advanceTimersByTimeAsync(0);
  return ended;
}

async function buy(productId, answer) {
  const ended = await openSheet(productId);
  native.answerSheet(answer);
  await jest.advanceTimersByTimeAsync(0);
  return ended.mock.calls[0][0];
}

const describeOn = (os, name, tests) => Platform.OS === os && describe(name, tests);

describe('either store', () => {
  test.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'already-owned'],
    ['network-error', 'unavailable'],
    ['service-error', 'unavailable'],
    ['service-timeout', 'unavailable'],
    ['service-disconnected', 'unavailable'],
    ['billing-unavailable', 'unavailable'],
    ['iap-not-available', 'unavailable'],
    ['init-connection', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['developer-error', 'failed'],
  ])('the error %s means %s', async (code, outcome) => {
    expect(await buy('monthly', code)).toBe(outcome);
  });

  test('the payment sheet has no time limit, but the wait for it has', async () => {
    const ended = await openSheet('annual');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(ended).not.toHaveBeenCalled();
    native.answerSheet('user-cancelled');

    native.faults = { fetchProducts: 'hangs' };
    const next = await openSheet('annual');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(next).toHaveBeenCalledWith('unavailable');
  });

  test('a purchase is finished only after it has been listed, and only once', async () => {
    await buy('season1', 'purchased');
    await purchases.acknowledge();
    await holdings();
    expect(native.finished.size).toBe(0);
    await purchases.acknowledge();
    await holdings();
    await purchases.acknowledge();
    expect([...callsTo('finishTransaction'), ...callsTo('acknowledgePurchaseAndroid')]).toHaveLength(1);
  });

  test('a purchase that a killed app never saw is granted and finished at the next launch', async () => {
    const { id } = native.own(SKUS.season1);
    expect((await holdings()).season1.isActive).toBe(true);
    await purchases.acknowledge();
    expect([...native.finished]).toEqual([id]);
  });

  test("a payment counts before the store's list catches up", async () => {
    await buy('monthly', 'purchased');
    native.receipts = [];
    expect((await holdings()).premium.isActive).toBe(true);
  });

  test('a failed connection is tried again', async () => {
    native.faults = { initConnection: 'init-connection' };
    expect(await purchases.loadOffers()).toEqual({ kind: 'unavailable' });
    native.faults = {};
    expect((await purchases.loadOffers()).kind).toBe('offers');
  });

  test('a product that the store does not know has no price, and no products is no answer', async () => {
    native.onSale = [SKUS.season1];
    expect((await purchases.loadOffers()).prices).toStrictEqual({ season1: '£7.99' });
    native.onSale = [];
    expect(await purchases.loadOffers()).toEqual({ kind: 'unavailable' });
  });
});

describeOn('ios', 'the App Store', () => {
  test('a subscription in billing grace lasts until the grace ends', async () => {
    native.own(SKUS.monthly, {
      expirationDateIOS: Date.now() - 10 * DAY,
      renewalInfoIOS: { gracePeriodExpirationDate: Date.now() + 6 * DAY },
    });
    expect((await holdings()).premium).toEqual({
      isActive: true,
      expirationDate: '2027-02-16T12:00:00.000Z',
      estimated: false,
    });
  });

  test('a delivered transaction that has expired or been revoked is finished and grants nothing', async () => {
    native.deliver(native.own(SKUS.monthly, { expirationDateIOS: Date.now() - DAY }));
    native.deliver(native.own(SKUS.season1, { revocationDateIOS: Date.now() }));
    native.receipts = [];
    expect(await holdings()).toMatchObject({ premium: { isActive: false }, season1: { isActive: false } });
    await purchases.acknowledge();
    expect(native.finished.size).toBe(2);
  });

  test('a purchase that is returned without an event still ends the attempt', async () => {
    const ended = await openSheet('season1');
    native.sheet.resolve(native.own(SKUS.season1));
    await jest.advanceTimersByTimeAsync(0);
    expect(ended).toHaveBeenCalledWith('purchased');
  });

  test('only Restore asks the player to sign in, and they may decline', async () => {
    await holdings();
    expect(callsTo('syncIOS')).toEqual([]);
    native.faults = { syncIOS: 'user-cancelled' };
    expect(await purchases.restore()).toBe('cancelled');
    native.faults = { syncIOS: 'sync-error' };
    expect(await purchases.restore()).toBe('unavailable');
  });

  test("Manage opens Apple's subscriptions page", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    expect(await purchases.manageSubscription()).toBe(true);
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('apple.com/account/subscriptions'));
  });
});

describeOn('android', 'Google Play', () => {
  test('a request that resolves with nothing is not a payment', async () => {
    const ended = await openSheet('monthly');
    native.sheet.resolve([]);
    await jest.advanceTimersByTimeAsync(0);
    expect(ended).not.toHaveBeenCalled();
  });

  test('a plan is bought with a fresh token for its base plan, and the season with none', async () => {
    await purchases.loadOffers();
    await buy('annual', 'purchased');
    await buy('season1', 'purchased');
    expect(callsTo('requestPurchase').map(({ type, subscriptionOffers }) => [type, subscriptionOffers])).toEqual([
      ['subs', [{ sku: SKUS.annual, offerToken: 'base-2' }]],
      ['in-app', undefined],
    ]);
  });

  test('a pending purchase is listed as pending and is not acknowledged', async () => {
    await buy('season1', 'pending');
    expect((await purchases.getEntitlements()).pending).toEqual(['season1']);
    await purchases.acknowledge();
    expect(native.finished.size).toBe(0);
  });

  test('an acknowledgement that fails is repeated at the next refresh', async () => {
    await buy('season1', 'purchased');
    native.faults = { acknowledgePurchaseAndroid: 'service-error' };
    await holdings();
    await purchases.acknowledge();
    native.faults = {};
    await holdings();
    await purchases.acknowledge();
    expect(native.finished.size).toBe(1);
  });

  test('a cancelled subscription keeps its paid period, and a suspended one grants nothing', async () => {
    native.own(SKUS.monthly, { isAutoRenewing: false });
    expect((await holdings()).premium.isActive).toBe(true);
    native.own(SKUS.monthly, { isSuspendedAndroid: true });
    expect((await holdings()).premium.isActive).toBe(false);
  });

  test.each([
    ['monthly', '2025-08-09', '2027-03-09'],
    ['monthly', '2026-10-31', '2027-02-28'],
    ['annual', '2024-02-29', '2027-02-28'],
    ['annual', '2026-02-01', '2028-02-01'],
  ])('a %s plan from %s is taken to expire on %s', async (plan, signup, expiry) => {
    native.own(SKUS[plan], { transactionDate: Date.parse(`${signup}T09:00:00Z`) });
    expect((await holdings()).premium).toEqual({
      isActive: true,
      expirationDate: `${expiry}T09:00:00.000Z`,
      estimated: true,
    });
  });

  test("Manage opens the player's own plan", async () => {
    native.own(SKUS.annual);
    await holdings();
    expect(await purchases.manageSubscription()).toBe(true);
    expect(callsTo('deepLinkToSubscriptionsAndroid')).toEqual([
      { skuAndroid: SKUS.annual, packageNameAndroid: 'uk.ullasay.jigsaw' },
    ]);
  });
});
