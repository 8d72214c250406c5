import type { ActiveSubscription, Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';

import type { Holdings } from '../src/progress/entitlement';
import type { ProductId } from '../src/services/purchases';

export type Skus = Readonly<Record<ProductId, string>>;

/** Either store's purchase. The other store's fields are absent. */
export type Receipt = Purchase & Partial<Omit<PurchaseAndroid & PurchaseIOS, 'transactionId'>>;

/** Play keeps the signup time for the life of a subscription, and bills on its anniversaries. */
function nextAnniversary(signupMs: number, periodMonths: number, nowMs: number): number {
  const signup = new Date(signupMs);
  for (let months = periodMonths; ; months += periodMonths) {
    const month = signup.getUTCMonth() + months;
    const lastDay = new Date(Date.UTC(signup.getUTCFullYear(), month + 1, 0)).getUTCDate();
    const anniversary = new Date(signupMs).setUTCMonth(month, Math.min(signup.getUTCDate(), lastDay));
    if (anniversary > nowMs) return anniversary;
  }
}

/** While Apple retries a failed payment the subscription has expired, and yet its rights last. */
const appleExpiry = ({ expirationDateIOS, renewalInfoIOS }: Receipt | ActiveSubscription) =>
  Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);

/** `appleSubscriptions` is Apple's list of current entitlements, which alone includes those in billing grace. */
export function holdingsOf(
  receipts: readonly Receipt[],
  appleSubscriptions: readonly ActiveSubscription[],
  skus: Skus,
  nowMs: number,
): Holdings {
  const paid = receipts.filter(
    (receipt) => receipt.purchaseState === 'purchased' && !receipt.isSuspendedAndroid && !receipt.revocationDateIOS,
  );
  const plans = paid.filter(({ productId }) => productId === skus.monthly || productId === skus.annual);
  const estimates = plans
    .filter(({ store }) => store !== 'apple')
    .map(({ productId, transactionDate }) =>
      nextAnniversary(transactionDate, productId === skus.annual ? 12 : 1, nowMs),
    );
  // StoreKit also delivers renewals that began and ended while the app was closed.
  const unexpired = plans.map(appleExpiry).filter((expiry) => expiry > nowMs);
  const expiries = [...estimates, ...unexpired, ...appleSubscriptions.map(appleExpiry)];
  return {
    premium:
      expiries.length > 0
        ? {
            isActive: true,
            expirationDate: new Date(Math.max(...expiries)).toISOString(),
            estimated: estimates.length > 0,
          }
        : { isActive: false, expirationDate: null },
    season1: { isActive: paid.some(({ productId }) => productId === skus.season1) },
  };
}
