import { loadAsync as loadFonts } from 'expo-font';
import { screen } from 'expo-router/testing-library';
import {
  createPhotoRecord,
  createRecordingRecord,
  createServicesWithRecords,
} from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { ENGLISH_VOICE, VIETNAMESE_VOICE } from '../fakes/speaker';
import {
  advanceTime,
  changeAppState,
  openAdultMenu,
  press,
  renderApp,
  restartApp,
} from '../support/app';
import { createServicesWithSettings, openSettings } from '../support/settings';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn() }));

const FIRST_LAUNCH_HINT = 'Adults: hold the gear to choose language and dialect.';
const VOICE_HINT = 'Người lớn: giữ bánh răng để cài giọng đọc.';
const VOICE_NOTICE = 'Thiết bị chưa có giọng đọc tiếng Việt';

const resolveAfter = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
const getTexts = () => screen.queryAllByText(/./).map(({ props }) => props.children);

function delayStorage({ keyValueStore }, delayMs) {
  const { listKeys } = keyValueStore;
  keyValueStore.listKeys = () => resolveAfter(delayMs).then(listKeys);
}

describe.each([
  { lastResource: 'settings', storageDelayMs: 2000, fontDelayMs: 1000 },
  { lastResource: 'fonts', storageDelayMs: 1000, fontDelayMs: 2000 },
])('when the $lastResource load last', ({ storageDelayMs, fontDelayMs }) => {
  function renderSlowApp() {
    const services = createServicesWithSettings({ language: 'vi' });
    delayStorage(services, storageDelayMs);
    loadFonts.mockImplementationOnce(() => resolveAfter(fontDelayMs));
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
  await press('I want');
  await press('I want some water.');

  expect(services.system.hideSplash).toHaveBeenCalled();
  expect(services.speaker.getSpokenTexts()).toEqual(['I want some water.']);
});

describe('unreadable stored data', () => {
  const storedValues = { settings: '{"version":1,"da', 'set:a': '{"version":2,"data":{}}' };

  test('is left as it is by a launch', async () => {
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

describe('without a Vietnamese voice', () => {
  function renderAppWithVoices(voices = [ENGLISH_VOICE]) {
    const services = createFakeServices({ deviceLanguage: 'vi' });
    services.speaker.voices = voices;
    return renderApp(services);
  }

  test('a card shows its text and highlights, in silence', async () => {
    const { speaker } = await renderAppWithVoices();
    await press('Con muốn');
    await press('Con muốn uống nước.');

    expect(screen.getByTestId('highlight-want-water')).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test("Home's hint points to the notice until the Adult menu has shown it", async () => {
    const services = await renderAppWithVoices();
    await restartApp(services);
    expect(screen.getByText(VOICE_HINT)).toBeOnTheScreen();

    await openAdultMenu();
    expect(screen.getByText(VOICE_NOTICE)).toBeOnTheScreen();

    await press('Về màn hình của bé');
    expect(screen.queryByText(VOICE_HINT)).toBeNull();
  });

  test('the notice opens the steps to install a voice', async () => {
    await renderAppWithVoices();
    await openAdultMenu();
    await press('Cách cài giọng đọc');

    expect(screen.getByText(/^Samsung:/)).toBeOnTheScreen();
  });

  test('the notice shows only once', async () => {
    const services = await renderAppWithVoices();
    await openAdultMenu();
    await restartApp(services);
    await openAdultMenu();

    expect(screen.queryByText(VOICE_NOTICE)).toBeNull();
  });

  test('the notice closes when the adult returns with a voice installed', async () => {
    const { speaker } = await renderAppWithVoices();
    await openAdultMenu();
    await changeAppState('background');
    speaker.voices = [VIETNAMESE_VOICE];
    await changeAppState('active');

    expect(screen.queryByText(VOICE_NOTICE)).toBeNull();
  });

  test('the notice shows again after a voice was found and lost', async () => {
    const services = await renderAppWithVoices();
    await openAdultMenu();
    services.speaker.voices = [VIETNAMESE_VOICE];
    await restartApp(services);
    services.speaker.voices = [ENGLISH_VOICE];
    await restartApp(services);
    await openAdultMenu();

    expect(screen.getByText(VOICE_NOTICE)).toBeOnTheScreen();
  });

  test('a voice list that never arrives shows no notice', async () => {
    await renderAppWithVoices(new Promise(() => {}));
    await advanceTime(10_000);
    await openAdultMenu();

    expect(screen.queryByText(VOICE_NOTICE)).toBeNull();
  });
});

test('child mode reports no failed recording, voice or save', async () => {
  const services = createServicesWithRecords([createRecordingRecord('want-water')]);
  services.mediaStore.files.clear();
  services.speaker.failingVoiceIds.add(ENGLISH_VOICE.id);
  services.keyValueStore.failsWrites = true;
  await renderApp(services);
  const homeTexts = getTexts();
  await press('I want');
  const gridTexts = getTexts();
  await press('I want some water.');
  await press('Sound on');
  expect(getTexts()).toEqual(gridTexts);

  await press('Back');
  expect(getTexts()).toEqual(homeTexts);
});

describe.each([
  ['in a grid', () => press('I want')],
  ['on an adult screen', openSettings],
])('a render error %s', (_title, openScreen) => {
  /** Both screens show the water card, whose photo throws on every render. */
  async function renderFailingScreen() {
    const services = createServicesWithRecords([createPhotoRecord('want-water')]);
    services.mediaStore.resolveUri = () => {
      throw new Error('Injected render error');
    };
    await renderApp(services);
    await openScreen();
    return services;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('shows a screen that names no fault, with the Sound toggle', async () => {
    await renderFailingScreen();

    expect(getTexts()).toEqual(["Let's start again", 'Home']);
    expect(screen.getByRole('button', { name: 'Sound on' })).toBeOnTheScreen();
  });

  test('is one tap away from a Home that works', async () => {
    const { speaker } = await renderFailingScreen();
    await press('Home');
    await press('I feel');
    await press('It hurts here.');

    expect(speaker.getSpokenTexts()).toEqual(['It hurts here.']);
  });
});
