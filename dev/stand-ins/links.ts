import type { Links } from '../../src/services/links';
import type { KeyValueStore } from '../../src/services/storage';

const BROKEN_KEY = 'links-broken';

/** Can be broken for one launch, which crashes a screen that shows the links with no help from the app's own code. */
export function createStandInLinks(device: KeyValueStore): Links & { breakNextLaunch(): void } {
  const broken = device.get(BROKEN_KEY) !== undefined;
  if (broken) device.remove(BROKEN_KEY);
  return {
    get terms() {
      if (broken) throw new Error('Crashed from the dev panel');
      return 'https://publisher.example/terms';
    },
    privacy: 'https://publisher.example/privacy',
    breakNextLaunch: () => device.set(BROKEN_KEY, 'once'),
  };
}
