import type { Holdings } from '../progress/entitlement';

/** Two subscriptions with the same rights, and the first season as a non-consumable product. */
export const PRODUCT_IDS = ['monthly', 'annual', 'season1'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

/** Prices as the store writes them for this player. A product that the store does not sell has none. */
export type Prices = Readonly<Partial<Record<ProductId, string>>>;

export type Offers = { readonly kind: 'offers'; readonly prices: Prices } | { readonly kind: 'unavailable' };

export type Listing =
  /** `pending` awaits payment or a parent's approval, and grants nothing yet. */
  | { readonly kind: 'listed'; readonly holdings: Holdings; readonly pending: readonly ProductId[] }
  | { readonly kind: 'unavailable' };

export type PurchaseOutcome = 'purchased' | 'already-owned' | 'pending' | 'cancelled' | 'unavailable' | 'failed';

export type RestoreOutcome = 'restored' | 'cancelled' | 'unavailable';

/** The platform's store. No method rejects, and any may take as long as it likes: the caller sets the limits. */
export interface Purchases {
  loadOffers(): Promise<Offers>;
  /** Shows the payment sheet. The outcome grants nothing: rights come only from `getEntitlements`. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** May ask the player to sign in, so it is called only on a tap. */
  restore(): Promise<RestoreOutcome>;
  /** May answer from the store's own cache while offline. */
  getEntitlements(): Promise<Listing>;
  /** Tells the store that what it last listed has been saved. Play refunds a purchase after three days without this. */
  acknowledge(): Promise<void>;
  /** Fires for a renewal or an approval that arrives outside `purchase`. A refund may pass in silence. */
  onEntitlementsChanged(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. False if it could not be opened. */
  manageSubscription(): Promise<boolean>;
}
