// Import this module before any module of lib/device.
import './async-storage';

jest.mock('expo-audio', () => jest.requireActual('./expo-audio'));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./expo-image-manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./expo-image-picker'));
jest.mock('expo-speech', () => jest.requireActual('./expo-speech'));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
