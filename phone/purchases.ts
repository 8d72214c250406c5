import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Product,
  type ProductSubscription,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Clock } from '../src/services/clock';
import { PRODUCT_IDS, type ProductId, type PurchaseOutcome, type Purchases } from '../src/services/purchases';
import { STORE_LIMIT_MS, within } from '../src/services/time-limit';
import { holdingsOf, type Receipt, type Skus } from './holdings';

const OUTCOMES = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.AlreadyOwned, 'already-owned'],
  [ErrorCode.DuplicatePurchase, 'already-owned'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.NetworkError, 'unavailable'],
  [ErrorCode.ServiceDisconnected, 'unavailable'],
  [ErrorCode.ServiceError, 'unavailable'],
  [ErrorCode.ServiceTimeout, 'unavailable'],
  [ErrorCode.BillingUnavailable, 'unavailable'],
  [ErrorCode.IapNotAvailable, 'unavailable'],
  [ErrorCode.InitConnection, 'unavailable'],
  [ErrorCode.NotPrepared, 'unavailable'],
  [ErrorCode.SkuNotFound, 'unavailable'],
]);

function outcomeOf(error: unknown): PurchaseOutcome {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return OUTCOMES.get(code) ?? 'failed';
}

/** Left to choose, Play takes a subscription's first offer, which may be a promotion at another price. */
function basePlanOf(product: Product | ProductSubscription) {
  if (product.platform !== 'android' || product.type !== 'subs') return undefined;
  return product.subscriptionOffers.find((offer) => offer.id === offer.basePlanIdAndroid);
}

function openPaymentSheet(product: Product | ProductSubscription) {
  const sku = product.id;
  if (product.type === 'in-app') {
    return requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } });
  }
  const offerToken = basePlanOf(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({ type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } });
}

interface Options {
  readonly skus: Skus;
  readonly androidPackage: string;
  readonly clock: Pick<Clock, 'now'>;
}

/** StoreKit and Play Billing, through expo-iap. Its listeners last as long as the app. */
export function createStorePurchases({ skus, androidPackage, clock }: Options): Purchases {
  const isApple = Platform.OS === 'ios';
  const plans = [skus.monthly, skus.annual];
  const listeners = new Set<() => void>();
  /** Paid for and not yet finished, by transaction id. These count even before the store's own list shows them. */
  const delivered = new Map<string, Receipt>();
  let listedUnfinished: readonly Receipt[] = [];
  let subscribedSku: string | undefined;
  let attempt: { readonly sku: string; settle(outcome: PurchaseOutcome): void } | null = null;
  let connection: Promise<boolean> | null = null;

  function receive(receipt: Receipt) {
    if (receipt.purchaseState === 'purchased') delivered.set(receipt.id, receipt);
    if (attempt?.sku !== receipt.productId) listeners.forEach((listener) => listener());
    else attempt.settle(receipt.purchaseState === 'unknown' ? 'failed' : receipt.purchaseState);
  }

  // Attached before connecting, when the store delivers what a killed app left unfinished.
  purchaseUpdatedListener(receive);
  purchaseErrorListener((error) => attempt?.settle(outcomeOf(error)));

  /** Null if the store refuses. The next call then connects afresh. */
  async function ask<T>(question: () => Promise<T>): Promise<T | null> {
    try {
      connection ??= initConnection();
      await connection;
      return await question();
    } catch {
      connection = null;
      return null;
    }
  }

  async function productsOnSale(productIds: readonly ProductId[]) {
    const products = await ask(() => fetchProducts({ skus: productIds.map((id) => skus[id]), type: 'all' }));
    // Play answers for an unknown product too, with a status in place of a price.
    return (products ?? []).filter(
      (product) => product.platform === 'ios' || (product.productStatusAndroid ?? 'ok') === 'ok',
    );
  }

  return {
    async loadOffers() {
      const products = await productsOnSale(PRODUCT_IDS);
      if (products.length === 0) return { kind: 'unavailable' };
      const prices: Partial<Record<ProductId, string>> = {};
      for (const productId of PRODUCT_IDS) {
        const product = products.find(({ id }) => id === skus[productId]);
        if (product) prices[productId] = (basePlanOf(product) ?? product).displayPrice;
      }
      return { kind: 'offers', prices };
    },

    async purchase(productId) {
      // Fetched again because Play's offer tokens go stale.
      const [product] = await within(STORE_LIMIT_MS, productsOnSale([productId]), []);
      if (!product) return 'unavailable';
      return new Promise((resolve) => {
        // iOS both emits and returns its result. Android emits it, and may resolve with nothing whatever happened.
        const thisAttempt = {
          sku: product.id,
          settle(outcome: PurchaseOutcome) {
            if (attempt === thisAttempt) attempt = null;
            resolve(outcome);
          },
        };
        attempt = thisAttempt;
        openPaymentSheet(product).then(
          (result) => {
            // A transaction that was emitted earlier in this launch is returned and not emitted again.
            if (attempt === thisAttempt) [result ?? []].flat().forEach(receive);
          },
          (error: unknown) => thisAttempt.settle(outcomeOf(error)),
        );
      });
    },

    async restore() {
      // Play's list is always the account's, so there is nothing to do before asking for it.
      if (!isApple) return 'restored';
      const outcome = await ask(() => restorePurchases().then(() => 'restored' as const, outcomeOf));
      return outcome === 'restored' || outcome === 'cancelled' ? outcome : 'unavailable';
    },

    async getEntitlements() {
      const answer = await ask(() =>
        Promise.all([getAvailablePurchases(), isApple ? getActiveSubscriptions(plans) : []]),
      );
      if (!answer) return { kind: 'unavailable' };
      const [listed, appleSubscriptions] = answer;
      const receipts: Receipt[] = [...listed.filter(({ id }) => !delivered.has(id)), ...delivered.values()];
      listedUnfinished = receipts.filter(({ id, purchaseState, isAcknowledgedAndroid }) =>
        isApple ? delivered.has(id) : purchaseState === 'purchased' && !isAcknowledgedAndroid,
      );
      for (const receipt of receipts) if (receipt.isAcknowledgedAndroid) delivered.delete(receipt.id);
      subscribedSku = receipts.find(({ productId }) => plans.includes(productId))?.productId;
      return {
        kind: 'listed',
        holdings: holdingsOf(receipts, appleSubscriptions, skus, clock.now()),
        pending: PRODUCT_IDS.filter((id) =>
          receipts.some(({ productId, purchaseState }) => productId === skus[id] && purchaseState === 'pending'),
        ),
      };
    },

    async acknowledge() {
      const receipts = listedUnfinished;
      listedUnfinished = [];
      // One that fails comes back: Play lists it as unacknowledged, and StoreKit delivers it at the next launch.
      await Promise.all(
        receipts.map(async (purchase) => {
          await ask(() => finishTransaction({ purchase, isConsumable: false }));
          delivered.delete(purchase.id);
        }),
      );
    },

    onEntitlementsChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async manageSubscription() {
      const options = { skuAndroid: subscribedSku, packageNameAndroid: androidPackage };
      const opened = await ask(() => deepLinkToSubscriptions(options).then(() => true));
      return opened ?? false;
    },
  };
}
