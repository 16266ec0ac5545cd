import fs from 'node:fs';
import path from 'node:path';
import englishStrings from '@/locales/en.json';
import vietnameseStrings from '@/locales/vi.json';
import { version } from '@/package.json';
import { listNativeModuleDirectories } from '@/scripts/bundles/native-modules';
import { introspectConfig } from './introspect-config';

const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const release = introspectConfig(undefined);
const development = introspectConfig('development');

/** Gradle merges these into the app's manifest; introspection does not show them. */
function listLibraryPermissions() {
  return listNativeModuleDirectories()
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1].replace('android.permission.', ''));
}

describe('the release configuration', () => {
  test("acceptance check 10: Android's INTERNET permission is blocked", () => {
    expect(release.blockedPermissions).toContain('INTERNET');
  });

  test('Android requests only the expected permissions, library manifests included', () => {
    const permissions = [...release.declaredPermissions, ...listLibraryPermissions()].filter(
      (permission) => !release.blockedPermissions.includes(permission),
    );

    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      // The camera needs it on Android 7 to 9.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['NSAppTransportSecurity', 'NSBonjourServices', 'NSLocalNetworkUsageDescription'])(
    'Info.plist has no %s key for reaching Metro',
    (key) => {
      expect(release.infoPlist).not.toHaveProperty(key);
    },
  );

  test('iOS has purpose strings only for the camera, the microphone and photos', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(PURPOSE_KEYS);
  });

  test("the development client's URL scheme is not registered", () => {
    expect(JSON.stringify([release.infoPlist, release.application])).not.toContain('exp+');
  });

  test('the app is named Líu Lo', () => {
    expect(release.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Líu Lo',
      CFBundleName: 'Líu Lo',
    });
  });

  test('the store identifiers never change', () => {
    expect(release.config.ios.bundleIdentifier).toBe('app.liulo.cards');
    expect(release.config.android.package).toBe('app.liulo.cards');
  });

  test('the version is the one in package.json', () => {
    expect(release.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('both platforms have the same build number', () => {
    expect(release.infoPlist.CFBundleVersion).toBe(String(release.config.android.versionCode));
  });
});

describe('the development configuration', () => {
  test("Android's INTERNET permission is kept for Metro", () => {
    expect(development.declaredPermissions).toContain('INTERNET');
  });

  test('iOS can discover Metro on the local network', () => {
    expect(development.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
  });

  test('its identifiers differ, so that it never replaces an installed release', () => {
    expect(development.config.ios.bundleIdentifier).not.toBe(release.config.ios.bundleIdentifier);
    expect(development.config.android.package).not.toBe(release.config.android.package);
  });
});

describe.each([
  ['release', release],
  ['development', development],
])('the %s variant', (_variant, { config, infoPlist, application, blockedPermissions }) => {
  test('blocks the overlay and vibration permissions', () => {
    expect(blockedPermissions).toEqual(expect.arrayContaining(['SYSTEM_ALERT_WINDOW', 'VIBRATE']));
  });

  test('has no Android service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  test('has no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('includes the records in the iOS backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('includes all its data in the Android backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
    expect(application.$).not.toHaveProperty(['android:fullBackupContent']);
    expect(application.$).not.toHaveProperty(['android:dataExtractionRules']);
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test('has no sitemap route', () => {
    expect(config.extra.router.sitemap).toBe(false);
  });

  test.each(['fontScale', 'locale'])('keeps the Android activity on a %s change', (change) => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain(change);
  });

  test('registers English and Vietnamese', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'vi']);
    expect(config.locales).toEqual({ en: './locales/en.json', vi: './locales/vi.json' });
  });
});

describe.each(PURPOSE_KEYS)('%s', (key) => {
  test("is the app's English text instead of a plugin's default", () => {
    expect(release.infoPlist[key]).toBe(englishStrings.ios[key]);
  });

  test('has a Vietnamese translation', () => {
    expect(vietnameseStrings.ios[key]).toMatch(/^Líu Lo dùng /);
  });
});
