import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COMPLETE_PUBLISHER } from '../publisher';
import { expo, ROOT, scratchFolder } from './expo';

const project = scratchFolder();
const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/DailyJigsawStory/${name}`));
const linked = (...args) => JSON.parse(expo([...args, '--json'], { command: 'autolinking' }));
const libraries = (platform) => linked('react-native-config', '-p', platform).dependencies;

/** The folders of every native library that a build for `platform` links. */
const libraryFolders = (platform) => [
  join(ROOT, 'node_modules/react-native'),
  ...Object.values(libraries(platform)).map(({ root }) => root),
  ...Object.values(linked('search', '-p', platform === 'ios' ? 'apple' : platform)).map(({ path }) => path),
];

function prebuild(publisher) {
  writeFileSync(join(project, 'publisher.json'), JSON.stringify(publisher));
  expo(['prebuild', '--no-install'], { cwd: project, profile: 'production' });
}

beforeAll(() => {
  for (const path of ['package.json', 'tsconfig.json', 'app.config.ts', 'phone', 'src']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  prebuild(COMPLETE_PUBLISHER);
}, 600_000);

test('a production build refuses missing and test values, and names each', () => {
  expect(() => prebuild({ ...COMPLETE_PUBLISHER, iosBundleId: 'com.example.jigsaw', ads: null })).toThrow(
    /is a test value\s+→ at iosBundleId.*is missing\s+→ at ads/s,
  );
});

describe('the iOS project', () => {
  test("is entitled to iCloud's key-value store, and to nothing outside iCloud", () => {
    const entitlements = readPlist('DailyJigsawStory.entitlements');
    expect(entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toBe(
      '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    );
    expect(Object.keys(entitlements).filter((key) => !/icloud|ubiquity/.test(key))).toEqual([]);
  });

  test('asks for no permission and does not run in the background', () => {
    expect(Object.keys(readPlist('Info.plist')).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual(
      [],
    );
  });

  test("follows the system's theme, turns, runs on tablets and holds the ad SDK back", () => {
    expect(readPlist('Info.plist')).toMatchObject({
      UIUserInterfaceStyle: 'Automatic',
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
      ]),
      ITSAppUsesNonExemptEncryption: false,
      GADApplicationIdentifier: COMPLETE_PUBLISHER.ads.ios.appId,
      GADDelayAppMeasurementInit: true,
    });
    const xcodeProject = read('ios/DailyJigsawStory.xcodeproj/project.pbxproj');
    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(xcodeProject).toContain(COMPLETE_PUBLISHER.iosBundleId);
  });

  test('declares what telemetry collects, and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['DeviceID', 'ProductInteraction', 'PurchaseHistory', 'CrashData'].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    });
  });

  test('repeats every privacy reason that a linked library gives', () => {
    const reasonsIn = ({ NSPrivacyAccessedAPITypes: uses = [] }) =>
      uses.flatMap((use) =>
        use.NSPrivacyAccessedAPITypeReasons.map((reason) => `${use.NSPrivacyAccessedAPIType} ${reason}`),
      );
    const needed = libraryFolders('ios').flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.xcprivacy'))
        .flatMap((file) => reasonsIn(plist.parse(readFileSync(join(folder, file), 'utf8')))),
    );
    expect(new Set(reasonsIn(readPlist('PrivacyInfo.xcprivacy')))).toEqual(new Set(needed));
  });
});

describe('the Android project', () => {
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } = AndroidConfig.Manifest;
  const MANIFEST = join(project, 'android/app/src/main/AndroidManifest.xml');

  test("asks, with its libraries' manifests, for only the permissions needed", async () => {
    const files = libraryFolders('android').map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'));
    const manifests = await Promise.all([MANIFEST, ...files.filter(existsSync)].map(readAndroidManifestAsync));
    const uses = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const blocked = uses.filter((use) => use['tools:node'] === 'remove').map((use) => use['android:name']);
    expect(blocked).toContain('com.google.android.gms.permission.AD_ID');
    expect(new Set(uses.map((use) => use['android:name']).filter((name) => !blocked.includes(name)))).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.WAKE_LOCK',
        'android.permission.VIBRATE',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'com.android.vending.BILLING',
      ]),
    );
  });

  test.each([
    ['android:fullBackupContent', ['full-backup-content']],
    ['android:dataExtractionRules', ['cloud-backup', 'device-transfer']],
  ])('backs up progress alone, by %s', async (attribute, sections) => {
    const { $: application } = getMainApplicationOrThrow(await readAndroidManifestAsync(MANIFEST));
    expect(application['android:allowBackup']).toBe('true');
    const rules = read(`android/app/src/main/res/${application[attribute].slice(1)}.xml`);
    for (const section of sections) {
      expect(rules.split(section)[1].match(/(?<=<include domain="file" path=")[^"]+/g)).toEqual([
        'mmkv/progress',
        'mmkv/progress.crc',
      ]);
    }
  });

  test('turns, holds the ad SDK back and keeps the consent classes', async () => {
    const manifest = await readAndroidManifestAsync(MANIFEST);
    const adSetting = (name) =>
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, `com.google.android.gms.ads.${name}`);
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
    expect(adSetting('APPLICATION_ID')).toBe(COMPLETE_PUBLISHER.ads.android.appId);
    expect(adSetting('DELAY_APP_MEASUREMENT_INIT')).toBe('true');
    expect(read('android/app/proguard-rules.pro')).toContain('com.google.android.gms.internal.consent_sdk.**');
  });

  test('leaves out the iCloud library, which iOS links', () => {
    expect(libraries('android')).not.toHaveProperty('react-native-cloud-storage');
    expect(libraries('ios')).toHaveProperty('react-native-cloud-storage');
  });
});
