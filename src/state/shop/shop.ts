import { createStore, type StoreApi } from 'zustand/vanilla';

import { confirmedEntitlement, withUnconfirmed, type Holdings } from '../../progress/entitlement';
import type { Offers, ProductId, PurchaseOutcome } from '../../services/purchases';
import type { Services } from '../../services/services';
import { STORE_LIMIT_MS, within } from '../../services/time-limit';
import type { Player } from '../player';

/** A purchase that has not ended in its rights. `unconfirmed` is paid for and not yet listed by the store. */
export interface Attempt {
  readonly productId: ProductId;
  readonly status: 'buying' | 'pending' | 'unconfirmed' | 'unavailable' | 'failed';
}

export interface ShopState {
  readonly offers: Offers | { readonly kind: 'loading' };
  /** False until the first check has ended, answered or not. Before that a paying player may look like a free one. */
  readonly checked: boolean;
  /** What the store lists as awaiting payment. */
  readonly pending: readonly ProductId[];
  readonly attempt: Attempt | null;
  readonly restoring: boolean;
}

export type RestoreResult = 'restored' | 'nothing-found' | 'cancelled' | 'unavailable';

export interface Shop {
  readonly store: StoreApi<ShopState>;
  /** Asks for prices and entitlements. True if the store gave both within the time limit. */
  refresh(): Promise<boolean>;
  buy(productId: ProductId): Promise<void>;
  restore(): Promise<RestoreResult>;
  /** False if the store's page could not be opened. */
  manageSubscription(): Promise<boolean>;
  start(): () => void;
}

const STATUS_AFTER: Record<PurchaseOutcome, Attempt['status'] | null> = {
  purchased: 'unconfirmed',
  'already-owned': 'unconfirmed',
  pending: 'pending',
  cancelled: null,
  unavailable: 'unavailable',
  failed: 'failed',
};

const includes = ({ premium, season1 }: Holdings, productId: ProductId) =>
  (productId === 'season1' ? season1 : premium).isActive;

export const isBusy = ({ attempt, restoring }: ShopState): boolean => restoring || attempt?.status === 'buying';

export function createShop(
  { purchases, telemetry, clock, lifecycle }: Pick<Services, 'purchases' | 'telemetry' | 'clock' | 'lifecycle'>,
  player: Player,
): Shop {
  const store = createStore<ShopState>(() => ({
    offers: { kind: 'loading' },
    checked: false,
    pending: [],
    attempt: null,
    restoring: false,
  }));
  const entitlement = () => player.store.getState().entitlement;
  const owns = (productId: ProductId) =>
    productId === 'season1' ? entitlement().seasonOneOwned : entitlement().subscriptionActive;

  /** Ends an attempt that was left waiting, once the store has approved or declined it. */
  function settleAttempt(holdings: Holdings, pending: readonly ProductId[]) {
    const { attempt, pending: wasPending } = store.getState();
    if (!attempt || attempt.status === 'buying') return;
    const { productId } = attempt;
    const approved = includes(holdings, productId);
    if (approved && attempt.status === 'pending') telemetry.record({ name: 'purchase_completed', productId });
    if (approved || (wasPending.includes(productId) && !pending.includes(productId))) store.setState({ attempt: null });
  }

  // Only the newest check may write: an answer from before a purchase would otherwise revoke it.
  let newestTurn = 0;
  let newestCheck = Promise.resolve(false);

  async function check(turn: number): Promise<boolean> {
    const loadingOffers = purchases.loadOffers();
    const listing = await purchases.getEntitlements();
    if (turn !== newestTurn) return newestCheck;
    if (listing.kind === 'listed') {
      player.actions.setEntitlement(withUnconfirmed(entitlement(), listing.holdings));
      void purchases.acknowledge();
      settleAttempt(listing.holdings, listing.pending);
      store.setState({ pending: listing.pending });
    }

    // Prices come only over the network, so they are the proof that the listing is current.
    const offers = await loadingOffers;
    if (turn !== newestTurn) return newestCheck;
    store.setState({ offers });
    if (listing.kind !== 'listed' || offers.kind !== 'offers') return false;
    player.actions.setEntitlement(confirmedEntitlement(listing.holdings, clock.now()));
    return true;
  }

  async function refresh(): Promise<boolean> {
    if (store.getState().offers.kind === 'unavailable') store.setState({ offers: { kind: 'loading' } });
    const turn = ++newestTurn;
    newestCheck = check(turn);
    const confirmed = await within<boolean | 'late'>(STORE_LIMIT_MS, newestCheck, 'late');
    if (confirmed === 'late' && turn === newestTurn) store.setState({ offers: { kind: 'unavailable' } });
    store.setState({ checked: true });
    return confirmed === true;
  }

  async function buy(productId: ProductId): Promise<void> {
    if (isBusy(store.getState())) return;
    store.setState({ attempt: { productId, status: 'buying' } });
    const outcome = await purchases.purchase(productId);
    if (outcome === 'purchased') telemetry.record({ name: 'purchase_completed', productId });
    let status = STATUS_AFTER[outcome];
    if (status === 'unconfirmed' || status === 'pending') {
      await refresh();
      if (owns(productId)) status = null;
      else if (store.getState().pending.includes(productId)) status = 'pending';
    }
    store.setState({ attempt: status && { productId, status } });
  }

  async function restore(): Promise<RestoreResult> {
    if (isBusy(store.getState())) return 'cancelled';
    store.setState({ restoring: true });
    const outcome = await purchases.restore();
    const confirmed = outcome === 'restored' && (await refresh());
    store.setState({ restoring: false });
    if (outcome === 'cancelled') return 'cancelled';
    if (!confirmed) return 'unavailable';
    return entitlement().subscriptionActive || entitlement().seasonOneOwned ? 'restored' : 'nothing-found';
  }

  function start(): () => void {
    const sharing = () => player.store.getState().settings.shareTelemetry;
    const catchUp = () => {
      void refresh();
      void telemetry.flush();
    };
    const stops = [
      purchases.onEntitlementsChanged(() => void refresh()),
      lifecycle.subscribe((phase) => {
        if (phase === 'foreground') catchUp();
      }),
      player.store.subscribe((_, before) => {
        if (sharing() !== before.settings.shareTelemetry) telemetry.setSharing(sharing());
      }),
    ];
    telemetry.setSharing(sharing());
    catchUp();
    return () => stops.forEach((stop) => stop());
  }

  return { store, refresh, buy, restore, manageSubscription: () => purchases.manageSubscription(), start };
}
