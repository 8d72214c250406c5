import type { AdSlot } from './ads';
import type { Clock } from './clock';
import type { Cloud } from './cloud';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Purchases } from './purchases';
import { requiredContext } from './required-context';
import type { Sound } from './sound';
import type { Storage } from './storage';
import type { Telemetry } from './telemetry';

/** Everything outside the app. An entry point builds these and hands them to the root. */
export interface Services {
  readonly clock: Clock;
  readonly storage: Storage;
  readonly lifecycle: Lifecycle;
  readonly cloud: Cloud;
  readonly haptics: Haptics;
  readonly sound: Sound;
  readonly purchases: Purchases;
  readonly ads: AdSlot;
  readonly telemetry: Telemetry;
  readonly links: Links;
}

export const [ServicesContext, useServices] = requiredContext<Services>('ServicesContext');
