import { z } from 'zod';

import { DSN_PATTERN } from './sentry-envelope';

const TEST_AD_ACCOUNT = 'ca-app-pub-3940256099942544';

/** Google's sample ids. Tapping live ads in a test build can close the publisher's account. */
const TEST_ADS = {
  ios: { appId: `${TEST_AD_ACCOUNT}~1458002511`, interstitialId: `${TEST_AD_ACCOUNT}/4411468910` },
  android: { appId: `${TEST_AD_ACCOUNT}~3347511713`, interstitialId: `${TEST_AD_ACCOUNT}/1033173712` },
};

const TEST_VALUE = new RegExp(
  String.raw`^${TEST_AD_ACCOUNT}|^http:|\bexample\b|\.(test|invalid)([:/]|$)|[/@](localhost|127\.0\.0\.1)\b`,
);

function schemaFor(production: boolean) {
  const own = <Schema extends z.ZodType<string>>(schema: Schema) =>
    schema.refine((value) => !production || !TEST_VALUE.test(value), 'is a test value');
  const sku = z.string().regex(/^[a-z0-9][a-z0-9_.]*$/, 'must be lower-case letters, digits, dots and underscores');
  const link = own(z.url({ protocol: /^https$/, error: 'must be an https address' }));
  const adIds = z.strictObject({
    appId: own(z.string().regex(/^ca-app-pub-\d{16}~\d{10}$/, 'must be an AdMob app id, which has a ~')),
    interstitialId: own(z.string().regex(/^ca-app-pub-\d{16}\/\d{10}$/, 'must be an AdMob unit id, which has a /')),
  });
  return z.strictObject({
    iosBundleId: own(z.string().regex(/^[a-z][a-z0-9-]*(\.[a-z0-9-]+)+$/i, 'must be a reversed domain name')),
    androidPackage: own(z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a Java package name')),
    easProjectId: z.uuid().nullable(),
    products: z
      .strictObject({ monthly: sku, annual: sku, season1: sku })
      .refine((skus) => new Set(Object.values(skus)).size === 3, 'must be three different products'),
    ads: z
      .strictObject({ ios: adIds, android: adIds })
      .nullable()
      .refine((ads) => !production || ads !== null, 'is missing')
      .transform((ads) => (production && ads ? ads : TEST_ADS)),
    links: z.strictObject({ terms: link, privacy: link }),
    sentryDsn: own(z.string().regex(DSN_PATTERN, 'must be a Sentry DSN')).nullable(),
  });
}

type Publisher = z.infer<ReturnType<typeof schemaFor>>;

const PROFILES = ['development', 'preview', 'production'];

/** The values of `publisher.json` as a build of this profile uses them. Throws with every fault named. */
export function publisherFor(profile: string, supplied: unknown): Publisher {
  if (!PROFILES.includes(profile)) throw new Error(`APP_PROFILE is "${profile}". Use one of: ${PROFILES.join(', ')}.`);
  const parsed = schemaFor(profile === 'production').safeParse(supplied);
  if (parsed.success) return parsed.data;
  throw new Error(
    `publisher.json is not ready for a ${profile} build (see docs/releasing.md):\n${z.prettifyError(parsed.error)}`,
  );
}
