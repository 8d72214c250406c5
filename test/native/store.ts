import { Platform } from 'react-native';

import supplied from '../../publisher.json';

export const SKUS = supplied.products;
const PRICES = { [SKUS.monthly]: '£2.99', [SKUS.annual]: '£19.99', [SKUS.season1]: '£7.99' };
const PERIOD_DAYS = { [SKUS.monthly]: 30, [SKUS.annual]: 365 };
const DAY_MS = 86_400_000;

/** Never reset, as expo-iap drops an event for any id that it has seen. */
let transactions = 0;

const isApple = () => Platform.OS === 'ios';
const errorOf = (code) => Object.assign(new Error(code), { code });

function productOf(id, fetchNumber) {
  const product = { id, platform: Platform.OS, type: PERIOD_DAYS[id] ? 'subs' : 'in-app', displayPrice: PRICES[id] };
  if (isApple() || !PERIOD_DAYS[id]) return product;
  const offer = (name, displayPrice) => ({
    id: name,
    basePlanIdAndroid: 'base',
    displayPrice,
    offerTokenAndroid: `${name}-${fetchNumber}`,
  });
  return { ...product, displayPrice: 'Free', subscriptionOffers: [offer('trial', 'Free'), offer('base', PRICES[id])] };
}

function createNativeStore(now) {
  const listeners = new Set<{ event; listener }>();
  const emit = (name, payload) => listeners.forEach(({ event, listener }) => event === name && listener(payload));
  let fetches = 0;
  let connected = false;

  const store = {
    /** What the account owns or awaits. A test changes these as the store's servers would, in silence. */
    receipts: [] as Record<string, unknown>[],
    finished: new Set(),
    onSale: Object.values(SKUS),
    /** An error code, or `hangs`, by native function. */
    faults: {} as Record<string, string>,
    calls: [] as [string, ...unknown[]][],
    sheet: null as { sku; resolve; reject } | null,

    own(sku, fields = {}) {
      const id = `transaction-${++transactions}`;
      const receipt = {
        id,
        transactionId: id,
        purchaseToken: id,
        productId: sku,
        purchaseState: 'purchased',
        transactionDate: now(),
        quantity: 1,
        isAutoRenewing: sku in PERIOD_DAYS,
        ...(isApple()
          ? { store: 'apple', expirationDateIOS: PERIOD_DAYS[sku] ? now() + PERIOD_DAYS[sku] * DAY_MS : null }
          : { store: 'google' }),
        ...fields,
      };
      store.receipts = [...store.receipts.filter(({ productId }) => productId !== sku), receipt];
      return receipt;
    },

    deliver: (receipt) => emit('purchase-updated', receipt),

    /** Ends the payment sheet with `purchased`, `pending` or an error code, as each platform reports it. */
    answerSheet(answer) {
      const { sku, resolve, reject } = store.sheet!;
      store.sheet = null;
      if (answer === 'purchased' || (answer === 'pending' && !isApple())) {
        const receipt = store.own(sku, { purchaseState: answer });
        store.deliver(receipt);
        return resolve(isApple() ? receipt : [receipt]);
      }
      const code = answer === 'pending' ? 'deferred-payment' : answer;
      emit('purchase-error', { code });
      return isApple() ? reject(errorOf(code)) : resolve([]);
    },
  };

  const unfinished = () => store.receipts.filter(({ id }) => !store.finished.has(id));
  const functions = {
    initConnection() {
      if (isApple() && !connected) unfinished().forEach(store.deliver);
      connected = true;
      return true;
    },
    fetchProducts(request, skus = request.skus) {
      fetches += 1;
      const unknown = (id) => (isApple() ? [] : [{ id, platform: 'android', productStatusAndroid: 'not-found' }]);
      return skus.flatMap((id) => (store.onSale.includes(id) ? [productOf(id, fetches)] : unknown(id)));
    },
    getAvailableItems: () =>
      isApple()
        ? store.receipts.filter(({ expirationDateIOS }) => !expirationDateIOS || Number(expirationDateIOS) > now())
        : store.receipts.map((receipt) => ({ ...receipt, isAcknowledgedAndroid: store.finished.has(receipt.id) })),
    getActiveSubscriptions: (skus) =>
      store.receipts
        .filter(({ productId }) => skus.includes(productId))
        .map((receipt) => ({ ...receipt, isActive: Number(receipt.expirationDateIOS) > now() })),
    requestPurchase: ({ request, skus }) =>
      new Promise((resolve, reject) => (store.sheet = { sku: request?.apple.sku ?? skus[0], resolve, reject })),
    finishTransaction: ({ id }) => store.finished.add(id),
    acknowledgePurchaseAndroid: (token) => store.finished.add(token),
    syncIOS: () => true,
    deepLinkToSubscriptionsAndroid: () => undefined,
  };

  async function call(name, args) {
    store.calls.push([name, ...args]);
    if (store.faults[name] === 'hangs') await new Promise(() => undefined);
    if (store.faults[name]) throw errorOf(store.faults[name]);
    if (!connected && name !== 'initConnection') throw errorOf('not-prepared');
    return functions[name](...args);
  }

  return { store, listeners, call, names: Object.keys(functions) };
}

let installed;

/** Puts a fresh StoreKit or Play Billing, by `Platform.OS`, beneath expo-iap's own JavaScript. */
export function installNativeStore(now = Date.now) {
  const native = createNativeStore(now);
  installed = native;
  // expo-iap keeps the first module that it finds, so this one forwards to whichever store is newest.
  globalThis.expo.modules.ExpoIap ??= {
    ...Object.fromEntries(native.names.map((name) => [name, (...args) => installed.call(name, args)])),
    addListener: (event, listener) => void installed.listeners.add({ event, listener }),
  };
  return native.store;
}
