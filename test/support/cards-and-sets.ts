import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { createServicesWithRecords } from '../fakes/records';
import { advanceTime, openAdultMenu, press, renderApp } from './app';

export const WATER_TEXT = 'I want some water.';

/** Launches the app on a device that stores `records`, and returns its services. */
export function renderAppWithRecords(records = []) {
  return renderApp(createServicesWithRecords(records));
}

/** Passes the adult gate and opens `path`, without the taps that lead there. */
export async function openAdultRoute(path) {
  await openAdultMenu();
  act(() => router.navigate(path));
  await advanceTime();
}

export async function renderAdultRoute(path, records = []) {
  const services = await renderAppWithRecords(records);
  await openAdultRoute(path);
  return services;
}

export function renderWaterEditor(records = []) {
  return renderAdultRoute('/adult/cards/want-water', records);
}

/** Goes from a screen that the adult menu opened to Home. */
export async function returnToHome() {
  await press('Back');
  await press('Return to child mode');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressInDialog(title, name, role = 'button') {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole(role, { name }));
  await advanceTime();
}

/** Two taps: Record or Re-record, then Stop. */
export async function recordFor(durationMs) {
  await press(/^(Record|Re-record)$/);
  await advanceTime(durationMs);
  await press('Stop');
}

/** The data of the records of `type` that a restart would find. */
export function getStoredRecords({ keyValueStore }, type) {
  return [...keyValueStore.disk]
    .filter(([key]) => key.startsWith(`${type}:`))
    .map(([, value]) => JSON.parse(value).data);
}

export function getFilePaths({ mediaStore }) {
  return [...mediaStore.files.keys()];
}

/** The ids of the cards that the grid has rendered, in order. */
export function getGridCardIds() {
  return screen
    .getAllByTestId(/^card-(?!grid)/)
    .map((card) => card.props.testID.replace('card-', ''));
}
