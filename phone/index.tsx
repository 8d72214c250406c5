import { registerRootComponent } from 'expo';

import * as library from '../content/compiled/library';
import { Root } from '../src/root';
import type { Services } from '../src/services/services';
import { createPhoneClock } from './clock';
import { createPhoneCloud } from './cloud';
import { createPhoneHaptics } from './haptics';
import { createPhoneLifecycle } from './lifecycle';
import { createShopServices } from './shop-services';
import { createPhoneSound } from './sound';
import { createPhoneStorage } from './storage';

const clock = createPhoneClock();
const storage = createPhoneStorage();

const services: Services = {
  clock,
  storage,
  ...createShopServices({ clock, storage }),
  lifecycle: createPhoneLifecycle(),
  cloud: createPhoneCloud(),
  haptics: createPhoneHaptics(),
  sound: createPhoneSound(),
};

registerRootComponent(function PhoneApp() {
  return <Root services={services} library={library} />;
});
