import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import type { SystemService } from '@/lib/services/types';

export const ANDROID_BACKUP_LIMIT_BYTES = 25 * 1024 * 1024;

export const deviceSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  backupLimitBytes: Platform.OS === 'android' ? ANDROID_BACKUP_LIMIT_BYTES : null,
  getDeviceLanguage: () => (getLocales()[0].languageCode === 'vi' ? 'vi' : 'en'),
  openSettings,
  createUuid: randomUUID,
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  hideSplash: SplashScreen.hide,
};
