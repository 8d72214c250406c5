import mobileAds, {
  AdEventType,
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  AdsConsentStatus,
  InterstitialAd,
  MaxAdContentRating,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';

import type { AdSlot } from '../src/services/ads';
import type { Clock } from '../src/services/clock';
import { within } from '../src/services/time-limit';

/** Google stops honouring a loaded ad after about an hour. */
const FRESH_MS = 55 * 60 * 1000;
/** The longest that a player waits for a loaded ad to appear. */
const APPEAR_LIMIT_MS = 1500;

const ignore = () => undefined;

/** Resolves when the ad has closed, has failed, or has not opened in time. */
async function present(ad: InterstitialAd): Promise<void> {
  const next = (type: AdEventType) => new Promise((resolve) => ad.addAdEventListener(type, () => resolve(type)));
  const ended = Promise.race([next(AdEventType.CLOSED), next(AdEventType.ERROR)]);
  const first = Promise.race([next(AdEventType.OPENED), ended, ad.show().then(() => ended)]);
  if ((await within(APPEAR_LIMIT_MS, first, null)) === AdEventType.OPENED) await ended;
}

/** Google Mobile Ads: non-personalised, rated PG at most, and only with the consent that Google's form gathers. */
export function createGoogleAds({ unitId, clock }: { unitId: string; clock: Pick<Clock, 'now'> }): AdSlot {
  /** Set once this launch has reached Google, which wants consent refreshed at every launch. */
  let consent: AdsConsentInfo | undefined;
  let started = false;
  let presenting: Promise<void> | undefined;
  let waiting: { readonly ad: InterstitialAd; readonly requestedAt: number } | undefined;

  async function currentConsent(): Promise<AdsConsentInfo> {
    consent ??= await AdsConsent.requestInfoUpdate().catch(ignore);
    return consent ?? AdsConsent.getConsentInfo();
  }

  function discardAd() {
    waiting?.ad.destroy();
    waiting = undefined;
  }

  async function load() {
    if (!(await currentConsent()).canRequestAds) return;
    if (!started) {
      await mobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
      await mobileAds().initialize();
      started = true;
    }
    if (waiting && clock.now() - waiting.requestedAt > FRESH_MS) discardAd();
    waiting ??= {
      ad: InterstitialAd.createForAdRequest(unitId, { requestNonPersonalizedAdsOnly: true }),
      requestedAt: clock.now(),
    };
    // Does nothing while loading or loaded, and tries again after a failure.
    waiting.ad.load();
  }

  async function show() {
    // The form takes the place of the first ad, so that it never interrupts a board or a letter.
    if (consent?.status === AdsConsentStatus.REQUIRED) {
      // The form gives no sign of having opened, so it has no time limit. If it hangs, a second tap gets past it.
      consent = undefined;
      consent = await AdsConsent.loadAndShowConsentFormIfRequired();
      return;
    }
    if (!waiting?.ad.loaded) return presenting;
    const { ad, requestedAt } = waiting;
    waiting = undefined;
    if (clock.now() - requestedAt > FRESH_MS) return ad.destroy();
    presenting = present(ad).finally(() => ad.destroy());
    return presenting;
  }

  async function showPrivacyOptions() {
    consent = await AdsConsent.showPrivacyOptionsForm();
    discardAd();
  }

  return {
    load: () => load().catch(ignore),
    show: () => show().catch(ignore),
    showPrivacyOptions: () => showPrivacyOptions().catch(ignore),
    async privacyOptionsRequired() {
      const status = (await currentConsent().catch(ignore))?.privacyOptionsRequirementStatus;
      return status === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },
  };
}
