import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { AppProviders } from '@/components/app-providers';
import { createServicesWithRecords, createServicesWithSettings } from '../fakes/records';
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

/** Launches the app on a device that stores `records`, and returns its services. */
export function renderAppWithRecords(records = []) {
  return renderApp(createServicesWithRecords(records));
}

export function renderAppWithSettings(settings, otherRecords = []) {
  return renderApp(createServicesWithSettings(settings, otherRecords));
}

/** Unmounts the app and launches it again with the persisted values. */
export async function restartApp(services) {
  screen.unmount();
  services.keyValueStore.restart();
  await renderApp(services);
}

export async function changeAppState(status) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** Moves the app to the background for `durationMs`, then to the foreground. */
export async function suspendApp(durationMs) {
  await changeAppState('background');
  await advanceTime(durationMs);
  await changeAppState('active');
  await advanceTime();
}
