import { DeviceEventEmitter, NativeModules } from 'react-native';

const consentOf = (status, privacyOptionsRequirementStatus = 'REQUIRED') => ({
  status,
  canRequestAds: status === 'OBTAINED' || status === 'NOT_REQUIRED',
  privacyOptionsRequirementStatus,
  isConsentFormAvailable: status !== 'NOT_REQUIRED',
});

const fresh = () => ({
  consent: consentOf('NOT_REQUIRED', 'NOT_REQUIRED'),
  supply: 'fills',
  /** `rejects` or `hangs`, by native function. */
  faults: {} as Record<string, string>,
  calls: [] as [string, ...unknown[]][],
  onScreen: null as { requestId; adUnitId } | null,
});

function emit(request, type) {
  const error = type === 'error' ? { code: 'no-fill', message: 'No ad to show.' } : undefined;
  DeviceEventEmitter.emit('rnapp_google_mobile_ads_interstitial_event', { ...request, body: { type, error } });
}

/** Google's ad and consent SDKs, beneath the library's own JavaScript. Import this before the library. */
export const nativeAds = {
  ...fresh(),
  reset: () => void Object.assign(nativeAds, fresh()),
  setConsent: (status) => void (nativeAds.consent = consentOf(status)),
  callsTo: (name) => nativeAds.calls.filter(([called]) => called === name).map(([, ...args]) => args),
  /** Ends the ad on screen with `closed` or `error`. */
  end(type = 'closed') {
    emit(nativeAds.onScreen, type);
    nativeAds.onScreen = null;
  },
};

const recorded = (functions) =>
  Object.fromEntries(
    Object.keys(functions).map((name) => [
      name,
      async (...args) => {
        nativeAds.calls.push([name, ...args]);
        if (nativeAds.faults[name] === 'hangs') await new Promise(() => undefined);
        if (nativeAds.faults[name]) throw new Error(`${name} failed`);
        return functions[name](...args);
      },
    ]),
  );

const nothing = () => undefined;
const obtainConsent = () => (nativeAds.consent = consentOf('OBTAINED'));
const UNUSED = [
  'Rewarded',
  'RewardedInterstitial',
  'SwipeableInterstitialAd',
  'Pool',
  'AppOpen',
  'IconAd',
  'Native',
  'PictureInPicture',
];

Object.assign(NativeModules, Object.fromEntries(UNUSED.map((format) => [`RNGoogleMobileAds${format}Module`, {}])), {
  RNAppModule: {
    eventsNotifyReady: nothing,
    eventsAddListener: nothing,
    addListener: nothing,
    removeListeners: nothing,
  },
  RNGoogleMobileAdsModule: recorded({ initialize: () => [], setRequestConfiguration: nothing }),
  RNGoogleMobileAdsConsentModule: recorded({
    requestInfoUpdate: () => nativeAds.consent,
    getConsentInfo: () => nativeAds.consent,
    loadAndShowConsentFormIfRequired: obtainConsent,
    showPrivacyOptionsForm: obtainConsent,
  }),
  RNGoogleMobileAdsInterstitialModule: recorded({
    interstitialLoad(requestId, adUnitId) {
      if (nativeAds.supply !== 'hangs')
        emit({ requestId, adUnitId }, nativeAds.supply === 'fills' ? 'loaded' : 'error');
    },
    interstitialShow(requestId, adUnitId) {
      nativeAds.onScreen = { requestId, adUnitId };
      emit(nativeAds.onScreen, 'opened');
    },
    interstitialDestroy: nothing,
  }),
});
