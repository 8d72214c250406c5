import Constants from 'expo-constants';
import { Platform } from 'react-native';

import supplied from '../publisher.json';
import type { Services } from '../src/services/services';
import { createGoogleAds } from './ads';
import { publisherFor } from './publisher';
import { createStorePurchases } from './purchases';
import { createSentryTelemetry, reportUncaughtErrors } from './telemetry';

/** The services that need the publisher's ids, as the profile that app.config.ts was built with chooses them. */
export function createShopServices({
  clock,
  storage,
}: Pick<Services, 'clock' | 'storage'>): Pick<Services, 'purchases' | 'ads' | 'telemetry' | 'links'> {
  const { version = 'unknown', extra } = Constants.expoConfig ?? {};
  const { products, androidPackage, ads, links, sentryDsn } = publisherFor(
    String(extra?.profile ?? 'development'),
    supplied,
  );
  const telemetry = createSentryTelemetry({ dsn: sentryDsn, release: version, store: storage.device, clock });
  reportUncaughtErrors(telemetry);
  return {
    purchases: createStorePurchases({ skus: products, androidPackage, clock }),
    ads: createGoogleAds({ unitId: ads[Platform.OS === 'ios' ? 'ios' : 'android'].interstitialId, clock }),
    telemetry,
    links,
  };
}
