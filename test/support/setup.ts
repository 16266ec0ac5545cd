// Hermes has no Intl.PluralRules, which changes the plural keys that i18next looks up.
Reflect.deleteProperty(Intl, 'PluralRules');

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// FlashList renders nothing until it has measured itself: here, as on a 390 x 844 phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});
