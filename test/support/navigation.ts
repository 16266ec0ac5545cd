import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { advanceTime, renderAppWithRecords } from './app';
import { fireLongPress, pressControl } from './input';

export function openAdultMenu() {
  return fireLongPress('adult-gate');
}

export async function openSettings() {
  await openAdultMenu();
  await pressControl(/^(Settings|Cài đặt)$/);
}

/** Leaves a screen that the Adult menu opened. */
export async function returnToChildMode() {
  await pressControl(/^(Back|Quay lại)$/);
  await pressControl(/^(Return to child mode|Về màn hình của bé)$/);
}

/** Navigates to `pathname` without taps, and passes the adult gate first for an adult route. */
export async function openRoute(pathname) {
  if (pathname.startsWith('/adult')) await openAdultMenu();
  act(() => router.navigate(pathname));
  await advanceTime();
}

/** Launches the app on a device that stores `records`, opens `pathname` and returns the services. */
export async function renderRoute(pathname, records = []) {
  const services = await renderAppWithRecords(records);
  await openRoute(pathname);
  return services;
}
