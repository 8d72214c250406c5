const ids = (n) => ({
  appId: `ca-app-pub-1111222233334444~000000000${n}`,
  interstitialId: `ca-app-pub-1111222233334444/000000000${n}`,
});

/** Made-up values that a production build accepts. Nothing is ever sent to these addresses. */
export const COMPLETE_PUBLISHER = {
  iosBundleId: 'uk.ullasay.jigsaw',
  androidPackage: 'uk.ullasay.jigsaw',
  easProjectId: null,
  products: { monthly: 'monthly', annual: 'annual', season1: 'season_1' },
  ads: { ios: ids(1), android: ids(2) },
  links: { terms: 'https://ullasay.uk/terms', privacy: 'https://ullasay.uk/privacy' },
  sentryDsn: 'https://abc123@errors.ullasay.uk/7',
};
