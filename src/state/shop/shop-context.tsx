import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { requiredContext } from '../../services/required-context';
import { useServices } from '../../services/services';
import { useRights } from '../player-context';
import { isBusy, type RestoreResult, type Shop } from './shop';

const [ShopContext, useShop] = requiredContext<Shop>('ShopProvider');
export { useShop };

export function ShopProvider({ shop, children }: { readonly shop: Shop; readonly children: ReactNode }) {
  return <ShopContext value={shop}>{children}</ShopContext>;
}

const RESTORE_MESSAGES: Record<RestoreResult, string | null> = {
  restored: 'Your purchases are restored.',
  'nothing-found': 'This store account has no purchases to restore.',
  unavailable: 'Store unavailable. Check your connection and try again.',
  cancelled: null,
};

export function useRestore(): { restore(): void; busy: boolean; message: string | null } {
  const shop = useShop();
  const [message, setMessage] = useState<string | null>(null);
  return {
    busy: useStore(shop.store, isBusy),
    message,
    restore() {
      setMessage('Asking the store…');
      void shop.restore().then((result) => setMessage(RESTORE_MESSAGES[result]));
    },
  };
}

/** The only door to the ad SDK. It stays shut for a paying player, and until the store has had its say. */
function useAdSlot() {
  const { ads } = useServices();
  const checked = useStore(useShop().store, (state) => state.checked);
  const { adFree } = useRights();
  return checked && !adFree ? ads : null;
}

/**
 * Loads an ad while the letter is read. Leave the Reader when `onClose` resolves: iOS presents the ad from the
 * Reader's own modal, and a player who has not left yet cannot be on a Board when it appears.
 */
export function useReaderAd(): { onClose(): Promise<void> } {
  const ads = useAdSlot();
  useEffect(() => void ads?.load(), [ads]);
  return { onClose: async () => ads?.show() };
}

export function useAdPrivacy(): { required: boolean; open(): void } {
  const ads = useAdSlot();
  const [required, setRequired] = useState(false);
  useEffect(() => void ads?.privacyOptionsRequired().then(setRequired), [ads]);
  return { required: required && ads !== null, open: () => void ads?.showPrivacyOptions() };
}
