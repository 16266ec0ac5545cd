import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** Returns an object that takes the fields of `createFields()` again before each test. */
export function createMockState(createFields) {
  const state = createFields();
  beforeEach(() => {
    Object.assign(state, createFields());
  });
  return state;
}

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}
