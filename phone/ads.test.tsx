import { nativeAds } from '../test/native/ads';

import { createGoogleAds } from './ads';

const MINUTE = 60_000;
let ads;

beforeEach(() => {
  jest.useFakeTimers();
  nativeAds.reset();
  ads = createGoogleAds({ unitId: 'unit', clock: Date });
});
afterEach(() => jest.useRealTimers());

test('consent comes first, then the rating, the SDK and a non-personalised request', async () => {
  expect(nativeAds.calls).toEqual([]);
  await ads.load();
  expect(nativeAds.calls).toEqual([
    ['requestInfoUpdate', {}],
    ['setRequestConfiguration', { maxAdContentRating: 'PG' }],
    ['initialize'],
    ['interstitialLoad', expect.any(Number), 'unit', expect.objectContaining({ requestNonPersonalizedAdsOnly: true })],
  ]);
});

test('where consent is needed, its form takes the place of the first ad and the SDK waits for it', async () => {
  nativeAds.setConsent('REQUIRED');
  await ads.load();
  expect(nativeAds.calls.map(([name]) => name)).toEqual(['requestInfoUpdate']);
  await ads.show();
  expect(nativeAds.calls.map(([name]) => name)).toEqual(['requestInfoUpdate', 'loadAndShowConsentFormIfRequired']);
  await ads.load();
  expect(nativeAds.callsTo('interstitialLoad')).toHaveLength(1);
});

test("when consent cannot be refreshed, the last launch's answer stands and no form is attempted", async () => {
  nativeAds.faults = { requestInfoUpdate: 'rejects' };
  nativeAds.setConsent('REQUIRED');
  await ads.load();
  await ads.show();
  expect(nativeAds.calls.map(([name]) => name)).toEqual(['requestInfoUpdate', 'getConsentInfo']);
  nativeAds.setConsent('OBTAINED');
  await ads.load();
  expect(nativeAds.callsTo('interstitialLoad')).toHaveLength(1);
});

test('a consent form that hangs does not hold up a second tap', async () => {
  nativeAds.setConsent('REQUIRED');
  nativeAds.faults = { loadAndShowConsentFormIfRequired: 'hangs' };
  await ads.load();
  void ads.show();
  await expect(ads.show()).resolves.toBeUndefined();
});

test('an ad over 55 minutes old is never shown, and the next load replaces it', async () => {
  await ads.load();
  jest.advanceTimersByTime(56 * MINUTE);
  await ads.load();
  expect(nativeAds.callsTo('interstitialLoad')).toHaveLength(2);
  jest.advanceTimersByTime(56 * MINUTE);
  await ads.show();
  expect(nativeAds.callsTo('interstitialShow')).toEqual([]);
  expect(nativeAds.callsTo('interstitialDestroy')).toHaveLength(2);
});

test.each(['rejects', 'hangs'])('if showing %s, the player goes on and the ad is destroyed', async (fault) => {
  await ads.load();
  nativeAds.faults = { interstitialShow: fault };
  const showing = ads.show();
  await jest.advanceTimersByTimeAsync(1500);
  await showing;
  expect(nativeAds.callsTo('interstitialDestroy')).toHaveLength(1);
});

test('an open ad may run for as long as it likes, and an error ends it', async () => {
  await ads.load();
  const showing = ads.show();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(nativeAds.callsTo('interstitialDestroy')).toEqual([]);
  nativeAds.end('error');
  await expect(showing).resolves.toBeUndefined();
});

test('an SDK that fails to start costs nothing', async () => {
  nativeAds.faults = { initialize: 'rejects' };
  await ads.load();
  await ads.show();
  expect(nativeAds.onScreen).toBeNull();
});

test('an ad fetched under the old privacy choices is dropped', async () => {
  await ads.load();
  await ads.showPrivacyOptions();
  await ads.show();
  expect(nativeAds.callsTo('interstitialShow')).toEqual([]);
});
