import { createDeviceServices } from './support';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import appConfig from '@/app.config';
import { describeOnPlatform } from '../support/platform';

// A native build embeds the app config, which jest-expo leaves empty.
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.config').default }));

let system;

beforeEach(() => {
  system = createDeviceServices().system;
});

test.each([
  [['vi', 'en'], 'vi'],
  [['en', 'vi'], 'en'],
  [['fr', 'vi'], 'en'],
  [[null], 'en'],
])('the preferred languages %j give the language %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));

  expect(system.getDeviceLanguage()).toBe(expectedLanguage);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  system.applyAppearance(appearance);

  expect(setColorScheme.mock.calls).toEqual([[expectedScheme]]);
});

test('the app version is the version of the native build', () => {
  expect(system.appVersion).toBe(appConfig.version);
});

test('each UUID is new', () => {
  expect(system.createUuid()).not.toBe(system.createUuid());
});

test("openSettings opens the app's system settings", async () => {
  await system.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('hideSplash hides the native splash screen', () => {
  system.hideSplash();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  test('the backup has no size limit', () => {
    expect(system.backupLimitBytes).toBeNull();
  });
});

describeOnPlatform('android', () => {
  test('the backup is limited to 25 MB', () => {
    expect(system.backupLimitBytes).toBe(26_214_400);
  });
});
