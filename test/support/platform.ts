import { Platform } from 'react-native';

/** Declares the tests of `declareTests` for one platform only. */
export function describeOnPlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
