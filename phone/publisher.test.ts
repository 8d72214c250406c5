import eas from '../eas.json';
import { COMPLETE_PUBLISHER as complete } from '../test/publisher';
import { publisherFor } from './publisher';

test('a production build uses the values as supplied, and needs no telemetry address', () => {
  expect(publisherFor('production', complete)).toEqual(complete);
  expect(publisherFor('production', { ...complete, sentryDsn: null }).sentryDsn).toBeNull();
});

test.each(['development', 'preview'])(
  "a %s build shows Google's test ads even when real ids are supplied",
  (profile) => {
    expect(JSON.stringify(publisherFor(profile, complete).ads).match(/ca-app-pub-3940256099942544/g)).toHaveLength(4);
  },
);

test.each([
  ['iosBundleId', { iosBundleId: 'com.example.jigsaw' }],
  ['androidPackage', { androidPackage: 'com.example.jigsaw' }],
  ['ads', { ads: null }],
  ['ads.ios.appId', { ads: publisherFor('preview', complete).ads }],
  ['links.terms', { links: { ...complete.links, terms: 'https://publisher.example/terms' } }],
  ['links.privacy', { links: { ...complete.links, privacy: 'https://localhost/privacy' } }],
  ['sentryDsn', { sentryDsn: 'http://abc123@errors.ullasay.uk/7' }],
])('only a production build refuses a missing or test %s', (field, change) => {
  expect(() => publisherFor('production', { ...complete, ...change })).toThrow(`at ${field}`);
  expect(() => publisherFor('preview', { ...complete, ...change })).not.toThrow();
});

test.each([
  [
    'at ads.ios.appId',
    { ads: { ...complete.ads, ios: { ...complete.ads.ios, appId: complete.ads.ios.interstitialId } } },
  ],
  ['at androidPackage', { androidPackage: 'uk.ullasay.daily-jigsaw' }],
  ['three different products', { products: { ...complete.products, annual: 'monthly' } }],
  ['at links.privacy', { links: { terms: complete.links.terms } }],
  ['must be a Sentry DSN', { sentryDsn: 'https://errors.ullasay.uk' }],
  ['sentryDSN', { sentryDSN: null }],
])('every build refuses a malformed value: %s', (message, change) => {
  expect(() => publisherFor('development', { ...complete, ...change })).toThrow(message);
});

test('a misspelt profile is refused, not built with test ads', () => {
  expect(() => publisherFor('prod', complete)).toThrow('APP_PROFILE is "prod"');
});

test.each(['development', 'preview', 'production'])('the %s profile of eas.json names itself', (profile) => {
  expect(eas.build[profile].env.APP_PROFILE).toBe(profile);
});
