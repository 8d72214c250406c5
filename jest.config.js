const transformOnly = (packages) => [
  `/node_modules/(?!(${packages.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const shared = { modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/art/out'] };

/** `*.test.ts` needs no React Native, and runs in plain Node. */
const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
  transformIgnorePatterns: transformOnly([
    'mdast-',
    'micromark',
    'unist-',
    'decode-named-character-reference',
    'character-entities',
    'devlop',
  ]),
};

/** `*.test.tsx` runs under each phone's preset, and `*.android.test.tsx` under Android's alone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', ...(platform === 'android' ? [] : ['!**/*.android.test.tsx'])],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
  transformIgnorePatterns: transformOnly([
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify',
    'nitro-core',
    'phosphor-react-native',
  ]),
});

module.exports = { testTimeout: 60_000, projects: [node, phone('ios'), phone('android')] };
