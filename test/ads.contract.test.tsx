import { nativeAds } from './native/ads';

import { createStandInAds } from '../dev/stand-ins/ads';
import { createGoogleAds } from '../phone/ads';
import { settle } from './manual-clock';
import { memoryStore } from './memory-store';

function google() {
  nativeAds.reset();
  return {
    ads: createGoogleAds({ unitId: 'unit', clock: Date }),
    setSupply: (supply) => (nativeAds.supply = supply),
    isShowing: () => nativeAds.onScreen !== null,
    close: () => nativeAds.end(),
    enterEurope: () => nativeAds.setConsent('OBTAINED'),
  };
}

function standIn() {
  const ads = createStandInAds({ device: memoryStore() });
  return {
    ads,
    setSupply: (supply) => ads.configure({ supply }),
    isShowing: () => ads.view.getState().close !== null,
    close: () => ads.view.getState().close!(),
    enterEurope: () => ads.configure({ privacyOptionsRequired: true }),
  };
}

describe.each([
  ['Google', google],
  ['the stand-in', standIn],
])('ads from %s', (_, open) => {
  test('a loaded ad shows once, even on a double tap, and holds the player until it is closed', async () => {
    const { ads, isShowing, close } = open();
    await ads.load();
    await ads.load();
    expect(isShowing()).toBe(false);

    const gone = jest.fn();
    const showing = Promise.race([ads.show(), ads.show()]).then(gone);
    await settle();
    expect([isShowing(), gone.mock.calls.length]).toEqual([true, 0]);
    close();
    await showing;

    await ads.show();
    expect(isShowing()).toBe(false);
  });

  test.each(['no-ad', 'hangs'])('when the network answers "%s", nothing shows and nobody waits', async (supply) => {
    const { ads, setSupply, isShowing } = open();
    setSupply(supply);
    void ads.load();
    await settle();
    await ads.show();
    expect(isShowing()).toBe(false);
  });

  test('a failed load is tried again with the next letter', async () => {
    const { ads, setSupply, isShowing, close } = open();
    setSupply('no-ad');
    await ads.load();
    setSupply('fills');
    await ads.load();
    const showing = ads.show();
    expect(isShowing()).toBe(true);
    close();
    await showing;
  });

  test('privacy options are required only where the law asks for them', async () => {
    expect(await open().ads.privacyOptionsRequired()).toBe(false);
    const { ads, enterEurope } = open();
    enterEurope();
    expect(await ads.privacyOptionsRequired()).toBe(true);
  });
});
