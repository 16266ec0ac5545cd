import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppProviders } from '@/components/app-providers';
import { createFakeServices } from '../fakes/services';

const appStateListeners = new Set();

beforeEach(() => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Advances the fake clock, and lets promises and renders settle. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on fake services, and returns those services. */
export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter('./app', { wrapper, initialUrl });
  await advanceTime();
  return services;
}

/** Kills the app and launches it again with what reached the disk. */
export async function restartApp(services) {
  screen.unmount();
  services.keyValueStore.restart();
  await renderApp(services);
}

export async function changeAppState(status) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** The mock ignores a gesture's duration; Playwright covers the thresholds. */
export async function fireLongPress(gestureTestId) {
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId)));
  await advanceTime();
}

export function openAdultMenu() {
  return fireLongPress('adult-gate');
}
