import { z } from 'zod';

import { DAY_MS } from './dates';

/** How long a subscription outlives its expiry while the store cannot say whether it renewed. */
const GRACE_MS = 7 * DAY_MS;

/** The store's last word on what the player has paid for, kept on the device so that it holds offline. */
export const entitlementSchema = z.object({
  subscriptionActive: z.boolean(),
  subscriptionExpiresAt: z.iso.datetime().nullable(),
  seasonOneOwned: z.boolean(),
  /** Null until the store has answered once. */
  lastVerifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;

export const NO_ENTITLEMENT: Entitlement = {
  subscriptionActive: false,
  subscriptionExpiresAt: null,
  seasonOneOwned: false,
  lastVerifiedAt: null,
};

export interface Rights {
  readonly premium: boolean;
  readonly seasonOne: boolean;
  readonly adFree: boolean;
}

export function rightsOf(entitlement: Entitlement, nowMs: number): Rights {
  const paidUntil = entitlement.subscriptionExpiresAt ?? entitlement.lastVerifiedAt;
  const premium = entitlement.subscriptionActive && paidUntil !== null && nowMs <= Date.parse(paidUntil) + GRACE_MS;
  return { premium, seasonOne: entitlement.seasonOneOwned, adFree: premium || entitlement.seasonOneOwned };
}

/** What the store lists as the player's. */
export interface Holdings {
  readonly premium:
    | { readonly isActive: false; readonly expirationDate: null }
    /** Google Play names no expiry, so there the date is `estimated` from the billing period. */
    | { readonly isActive: true; readonly expirationDate: string; readonly estimated: boolean };
  readonly season1: { readonly isActive: boolean };
}

/** The store was reached, so its list is the whole truth: a refund or a lapse takes effect at once. */
export function confirmedEntitlement({ premium, season1 }: Holdings, nowMs: number): Entitlement {
  return {
    subscriptionActive: premium.isActive,
    subscriptionExpiresAt: premium.expirationDate,
    seasonOneOwned: season1.isActive,
    lastVerifiedAt: new Date(nowMs).toISOString(),
  };
}

/**
 * Offline, the store may answer from a cache that is stale or empty. Such a list can grant and never revokes.
 * Nor does its estimate renew a subscription, or staying offline would renew it for ever.
 */
export function withUnconfirmed(cached: Entitlement, { premium, season1 }: Holdings): Entitlement {
  const entitlement = { ...cached, seasonOneOwned: cached.seasonOneOwned || season1.isActive };
  if (!premium.isActive) return entitlement;
  const renewed = !premium.estimated && premium.expirationDate > (cached.subscriptionExpiresAt ?? '');
  if (cached.subscriptionActive && !renewed) return entitlement;
  return { ...entitlement, subscriptionActive: true, subscriptionExpiresAt: premium.expirationDate };
}
