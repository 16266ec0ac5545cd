import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import palette from './lib/theme/palette.json';
import englishStrings from './locales/en.json';
import { version } from './package.json';

// A development build loads its JavaScript from Metro, so it alone keeps the network permission.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentBuild ? 'app.liulo.cards.dev' : 'app.liulo.cards';
const name = isDevelopmentBuild ? 'Líu Lo Dev' : 'Líu Lo';
const buildNumber = 1;
const microphonePermission = englishStrings.ios.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name,
  slug: 'liu-lo',
  version,
  // expo-router requires a scheme. Every link opens Home.
  scheme: applicationId,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', vi: './locales/vi.json' },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The default is the Xcode product name, "LuLo", which has lost its non-ASCII letter.
      CFBundleName: name,
      // By default a restored iPhone would get the files back without their records.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palette.light.base.picture,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        // False would remove the microphone permission from the whole app.
        microphonePermission,
        cameraPermission: englishStrings.ios.NSCameraUsageDescription,
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: palette.light.base.screen,
        dark: { backgroundColor: palette.dark.base.screen },
      },
    ],
  ],
};

/** A font size change would recreate the activity, which shuts down expo-speech's engine. */
function withFontScaleHandling(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));
    attributes['android:configChanges'] = [...configChanges.add('fontScale')].join('|');
    return modConfig;
  });
}

/** Removes the Info.plist keys that let a development build reach Metro on the local network. */
function withoutLocalNetworkKeys(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults.NSAppTransportSecurity;
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
}

export default withFontScaleHandling(isDevelopmentBuild ? config : withoutLocalNetworkKeys(config));
