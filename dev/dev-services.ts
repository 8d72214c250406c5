import { createPhoneSound } from '../phone/sound';
import type { Services } from '../src/services/services';
import { createStandInAds } from './stand-ins/ads';
import { createDevClock } from './stand-ins/clock';
import { createDevCloud } from './stand-ins/cloud';
import { createDevHaptics } from './stand-ins/haptics';
import { createDevLifecycle } from './stand-ins/lifecycle';
import { createStandInLinks } from './stand-ins/links';
import { createStandInPurchases } from './stand-ins/purchases';
import { createDevStorage, storeIn } from './stand-ins/storage';
import { createStandInTelemetry } from './stand-ins/telemetry';

// The router drops `?device=` from the address, so the window remembers which phone it is.
export const device = new URLSearchParams(location.search).get('device') ?? sessionStorage.getItem('device') ?? 'phone';
sessionStorage.setItem('device', device);

/** What the panel has set on this phone. Clearing the save leaves it alone. */
export const panelStore = storeIn(localStorage, `${device}/panel`);

const clock = createDevClock(panelStore);
const isOnline = () => navigator.onLine;

export const services = {
  clock,
  storage: createDevStorage(localStorage, device),
  lifecycle: createDevLifecycle(document),
  cloud: createDevCloud(localStorage, device, window),
  haptics: createDevHaptics(navigator),
  sound: createPhoneSound(),
  purchases: createStandInPurchases({ shared: storeIn(localStorage, '@store'), device: panelStore, clock, isOnline }),
  ads: createStandInAds({ device: panelStore, isOnline }),
  telemetry: createStandInTelemetry(),
  links: createStandInLinks(panelStore),
} satisfies Services;
