import { createStore } from 'zustand/vanilla';

import { DAY_MS } from '../../src/progress/dates';
import type { Holdings } from '../../src/progress/entitlement';
import type { Clock } from '../../src/services/clock';
import type { ProductId, PurchaseOutcome, Purchases } from '../../src/services/purchases';
import type { KeyValueStore } from '../../src/services/storage';
import { createListeners } from './listeners';
import { storedValue } from './stored-value';

export const PRODUCT_NAMES = { monthly: 'Monthly', annual: 'Annual', season1: 'Season One' } as const;
export const SAMPLE_PRICES = { monthly: '£2.99', annual: '£19.99', season1: '£7.99' } as const;

const SLOW_MS = 15_000;

type StoreConnection = 'online' | 'slow' | 'offline';
type SheetAnswer = Extract<PurchaseOutcome, 'purchased' | 'pending' | 'cancelled' | 'failed'>;

interface Account {
  readonly subscription: { readonly productId: ProductId; readonly since: number } | null;
  readonly season1: boolean;
  readonly pending: readonly ProductId[];
}

interface Backing {
  /** The store account, which every device shares. */
  readonly shared: KeyValueStore;
  readonly device: KeyValueStore;
  readonly clock: Pick<Clock, 'now'>;
  readonly isOnline?: () => boolean;
}

/** A store with one account. A device learns of the account's purchases when it first buys or restores. */
export function createStandInPurchases({ shared, device, clock, isOnline = () => true }: Backing) {
  const account = storedValue<Account>(shared, 'store-account', { subscription: null, season1: false, pending: [] });
  const link = storedValue(device, 'store-link', { connection: 'online' as StoreConnection, signedIn: false });
  const listeners = createListeners<void>();
  /** What the panel and the payment sheet draw. */
  const view = createStore(() => ({
    ...account.get(),
    ...link.get(),
    managing: false,
    sheet: null as { readonly productId: ProductId; answer(answer: SheetAnswer): void } | null,
  }));
  const redraw = () => view.setState({ ...account.get(), ...link.get() });

  function announce() {
    redraw();
    listeners.emit();
  }

  async function reach(): Promise<boolean> {
    const { connection } = link.get();
    if (connection === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return connection !== 'offline' && isOnline();
  }

  function grant(productId: ProductId) {
    account.change(productId === 'season1' ? { season1: true } : { subscription: { productId, since: clock.now() } });
    account.change({ pending: account.get().pending.filter((id) => id !== productId) });
    link.change({ signedIn: true });
  }

  /** A subscription renews until it is made to lapse. */
  function premiumOf(subscription: Account['subscription']): Holdings['premium'] {
    if (!subscription) return { isActive: false, expirationDate: null };
    const period = (subscription.productId === 'annual' ? 365 : 30) * DAY_MS;
    const periods = Math.max(Math.floor((clock.now() - subscription.since) / period), 0) + 1;
    return {
      isActive: true,
      expirationDate: new Date(subscription.since + periods * period).toISOString(),
      estimated: false,
    };
  }

  const purchases: Purchases = {
    loadOffers: async () => ((await reach()) ? { kind: 'offers', prices: SAMPLE_PRICES } : { kind: 'unavailable' }),

    async purchase(productId) {
      if (!(await reach())) return 'unavailable';
      link.change({ signedIn: true });
      const { season1, subscription } = account.get();
      if (productId === 'season1' ? season1 : subscription) return 'already-owned';
      const outcome = await new Promise<SheetAnswer>((answer) => view.setState({ sheet: { productId, answer } }));
      view.setState({ sheet: null });
      if (outcome === 'purchased') grant(productId);
      if (outcome === 'pending') account.change({ pending: [...account.get().pending, productId] });
      redraw();
      return outcome;
    },

    async restore() {
      if (!(await reach())) return 'unavailable';
      link.change({ signedIn: true });
      redraw();
      return 'restored';
    },

    async getEntitlements() {
      if (!(await reach())) return { kind: 'unavailable' };
      const { subscription = null, season1 = false, pending = [] } = link.get().signedIn ? account.get() : {};
      return {
        kind: 'listed',
        holdings: { premium: premiumOf(subscription), season1: { isActive: season1 } },
        pending,
      };
    },

    acknowledge: () => Promise.resolve(),

    onEntitlementsChanged: listeners.subscribe,

    async manageSubscription() {
      const managing = await reach();
      view.setState({ managing });
      return managing;
    },
  };

  return {
    ...purchases,
    view,
    /** As if bought outside the app, with a gift code. */
    give(productId: ProductId) {
      grant(productId);
      announce();
    },
    approvePending() {
      account.get().pending.forEach(grant);
      announce();
    },
    declinePending() {
      account.change({ pending: [] });
      announce();
    },
    lapse() {
      account.change({ subscription: null });
      announce();
    },
    refund() {
      account.change({ subscription: null, season1: false });
      announce();
    },
    setConnection(connection: StoreConnection) {
      link.change({ connection });
      announce();
    },
  };
}
