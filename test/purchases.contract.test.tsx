import { createStandInPurchases } from '../dev/stand-ins/purchases';
import { createStorePurchases } from '../phone/purchases';
import { settle } from './manual-clock';
import { memoryStore } from './memory-store';
import { installNativeStore, SKUS } from './native/store';

const clock = { now: () => Date.parse('2027-01-07T12:00:00Z') };

function onPhone() {
  const native = installNativeStore(clock.now);
  return {
    purchases: createStorePurchases({ skus: SKUS, androidPackage: 'uk.ullasay.jigsaw', clock }),
    answer: (answer) => native.answerSheet({ cancelled: 'user-cancelled', failed: 'purchase-error' }[answer] ?? answer),
    approve: (productId) => native.deliver(native.own(SKUS[productId])),
    buyElsewhere: (productId) => native.finished.add(native.own(SKUS[productId]).id),
    refund: () => (native.receipts = []),
    disconnect: () => (native.faults = { fetchProducts: 'network-error', getAvailableItems: 'service-error' }),
  };
}

function standIn() {
  const shared = memoryStore();
  const purchases = createStandInPurchases({ shared, device: memoryStore(), clock });
  return {
    purchases,
    answer: (answer) => purchases.view.getState().sheet!.answer(answer),
    approve: purchases.approvePending,
    buyElsewhere: createStandInPurchases({ shared, device: memoryStore(), clock }).give,
    refund: purchases.refund,
    disconnect: () => purchases.setConnection('offline'),
  };
}

describe.each([
  ["the phone's store", onPhone],
  ['the stand-in', standIn],
])('purchases from %s', (_, open) => {
  const NOTHING = { premium: { isActive: false, expirationDate: null }, season1: { isActive: false } };
  let store;
  beforeEach(() => void (store = open()));

  const holdings = async () => (await store.purchases.getEntitlements()).holdings;
  async function buy(productId, answer) {
    const outcome = store.purchases.purchase(productId);
    await settle();
    store.answer(answer);
    return outcome;
  }

  test('three products are on sale, and a new account holds none', async () => {
    expect(await store.purchases.loadOffers()).toEqual({
      kind: 'offers',
      prices: { monthly: '£2.99', annual: '£19.99', season1: '£7.99' },
    });
    expect(await store.purchases.getEntitlements()).toEqual({ kind: 'listed', holdings: NOTHING, pending: [] });
  });

  test.each([
    ['monthly', /^2027-02-0[67]T/],
    ['annual', /^2028-01-07T/],
  ])('the %s plan is premium for one period', async (productId, expiry) => {
    expect(await buy(productId, 'purchased')).toBe('purchased');
    expect(await holdings()).toMatchObject({
      premium: { isActive: true, expirationDate: expect.stringMatching(expiry) },
      season1: { isActive: false },
    });
  });

  test('the season is still owned once acknowledged, and gone once refunded', async () => {
    await buy('season1', 'purchased');
    await holdings();
    await store.purchases.acknowledge();
    expect(await holdings()).toEqual({ ...NOTHING, season1: { isActive: true } });
    store.refund();
    expect(await holdings()).toEqual(NOTHING);
  });

  test.each(['cancelled', 'failed'])('a %s payment grants nothing, and the next can succeed', async (answer) => {
    expect(await buy('monthly', answer)).toBe(answer);
    expect(await holdings()).toEqual(NOTHING);
    expect(await buy('monthly', 'purchased')).toBe('purchased');
  });

  test('a pending purchase grants nothing until its approval is announced', async () => {
    const changed = jest.fn();
    store.purchases.onEntitlementsChanged(changed);
    expect(await buy('season1', 'pending')).toBe('pending');
    expect(await holdings()).toEqual(NOTHING);
    store.approve('season1');
    expect(changed).toHaveBeenCalledTimes(1);
    expect((await holdings()).season1.isActive).toBe(true);
  });

  test("restoring brings back another device's purchase", async () => {
    store.buyElsewhere('annual');
    expect(await store.purchases.restore()).toBe('restored');
    expect((await holdings()).premium.isActive).toBe(true);
  });

  test('out of reach, everything is unavailable and nothing rejects', async () => {
    store.disconnect();
    expect(await store.purchases.loadOffers()).toEqual({ kind: 'unavailable' });
    expect(await store.purchases.getEntitlements()).toEqual({ kind: 'unavailable' });
    expect(await store.purchases.purchase('monthly')).toBe('unavailable');
  });
});
