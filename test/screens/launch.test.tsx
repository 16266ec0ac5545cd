import { loadAsync as loadFonts } from 'expo-font';
import { screen } from 'expo-router/testing-library';
import { createServicesWithSettings } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { advanceTime, renderApp, restartApp } from '../support/app';
import { pressControl } from '../support/input';
import { openAdultMenu } from '../support/navigation';
import { getTexts } from '../support/queries';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn() }));

const FIRST_LAUNCH_HINT = 'Adults: hold the gear to choose language and dialect.';

const waitForTimeout = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

function delayStorage({ keyValueStore }, delayMs) {
  const { listKeys } = keyValueStore;
  keyValueStore.listKeys = () => waitForTimeout(delayMs).then(listKeys);
}

describe.each([
  { lastResource: 'settings', storageDelayMs: 2000, fontDelayMs: 1000 },
  { lastResource: 'fonts', storageDelayMs: 1000, fontDelayMs: 2000 },
])('when the $lastResource load last', ({ storageDelayMs, fontDelayMs }) => {
  function renderSlowApp() {
    const services = createServicesWithSettings({ language: 'vi' });
    delayStorage(services, storageDelayMs);
    loadFonts.mockImplementationOnce(() => waitForTimeout(fontDelayMs));
    return renderApp(services);
  }

  test('the splash stays, with nothing rendered behind it, until they have', async () => {
    const { system } = await renderSlowApp();
    await advanceTime(1999);
    expect(system.hideSplash).not.toHaveBeenCalled();
    expect(getTexts()).toEqual([]);

    await advanceTime(1);
    expect(system.hideSplash).toHaveBeenCalledTimes(1);
  });

  test("the splash reveals the stored language, not the device's", async () => {
    const { system } = await renderSlowApp();
    system.hideSplash.mockImplementation(getTexts);
    await advanceTime(1000);
    await advanceTime(1000);

    expect(system.hideSplash).toHaveReturnedWith(
      expect.arrayContaining(['Tất cả thẻ', 'Con muốn']),
    );
  });
});

test.each([
  ['the fonts fail', () => loadFonts.mockRejectedValueOnce(new Error('Font is unreadable')), 0],
  [
    'storage fails',
    ({ keyValueStore }) =>
      (keyValueStore.listKeys = jest.fn().mockRejectedValue(new Error('Database is locked'))),
    0,
  ],
  ['storage stalls for five seconds', (services) => delayStorage(services, 60_000), 5000],
])('the splash hides and cards speak when %s', async (_title, injectFault, delayMs) => {
  const services = createFakeServices();
  injectFault(services);
  await renderApp(services);
  await advanceTime(delayMs);
  await pressControl('I want');
  await pressControl('I want some water.');

  expect(services.system.hideSplash).toHaveBeenCalled();
  expect(services.speaker.getSpokenTexts()).toEqual(['I want some water.']);
});

describe('unreadable stored data', () => {
  const storedValues = { settings: '{"version":1,"da', 'set:a': '{"version":2,"data":{}}' };

  test('is not modified by a launch', async () => {
    const { keyValueStore } = await renderApp(createFakeServices({ storedValues }));
    await advanceTime(10_000);

    expect(Object.fromEntries(keyValueStore.disk)).toEqual(storedValues);
  });

  test('is reported in the Adult menu, and not on Home', async () => {
    await renderApp(createFakeServices({ storedValues }));
    expect(screen.queryByText('Some saved data could not be read')).toBeNull();

    await openAdultMenu();
    expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
  });
});

test('Home shows the hint for adults until the gate has been opened once', async () => {
  const services = await renderApp();
  expect(screen.getByText(FIRST_LAUNCH_HINT)).toBeOnTheScreen();

  await openAdultMenu();
  await restartApp(services);
  expect(screen.queryByText(FIRST_LAUNCH_HINT)).toBeNull();
});
