import { createStore } from 'zustand/vanilla';

import type { AdSlot } from '../../src/services/ads';
import type { KeyValueStore } from '../../src/services/storage';
import { storedValue } from './stored-value';

type AdSupply = 'fills' | 'no-ad' | 'hangs';

interface AdSettings {
  readonly supply: AdSupply;
  readonly privacyOptionsRequired: boolean;
}

export function createStandInAds({
  device,
  isOnline = () => true,
}: {
  device: KeyValueStore;
  isOnline?: () => boolean;
}) {
  const settings = storedValue<AdSettings>(device, 'ad-network', { supply: 'fills', privacyOptionsRequired: false });
  /** What the panel and the interstitial draw. `started` and `shown` count from this launch. */
  const view = createStore(() => ({
    ...settings.get(),
    started: false,
    shown: 0,
    askingPrivacy: false,
    close: null as (() => void) | null,
  }));
  let loaded = false;
  let presenting: Promise<void> | undefined;

  const ads: AdSlot = {
    async privacyOptionsRequired() {
      view.setState({ started: true });
      return settings.get().privacyOptionsRequired;
    },
    async load() {
      view.setState({ started: true });
      const { supply } = settings.get();
      loaded = supply === 'fills' && isOnline();
      if (supply === 'hangs') await new Promise(() => undefined);
    },
    async show() {
      if (!loaded) return presenting;
      loaded = false;
      presenting = new Promise<void>((close) => view.setState(({ shown }) => ({ shown: shown + 1, close })));
      await presenting;
      view.setState({ close: null });
    },
    showPrivacyOptions: async () => view.setState({ askingPrivacy: true }),
  };

  return {
    ...ads,
    view,
    configure(change: Partial<AdSettings>) {
      settings.change(change);
      view.setState(change);
      loaded = false;
    },
  };
}
