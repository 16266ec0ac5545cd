import Slider from '@react-native-community/slider';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createRecordingRecord, createServicesWithSettings } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { createVoice, ENGLISH_VOICE, VIETNAMESE_VOICE } from '../fakes/speaker';
import { advanceTime, renderApp, restartApp } from '../support/app';
import { chooseOption, pressControl } from '../support/input';
import { openAdultMenu, openSettings, renderRoute, returnToChildMode } from '../support/navigation';
import { getButton } from '../support/queries';

const VOICES = [
  ENGLISH_VOICE,
  createVoice('Daniel', 'en'),
  ...['Linh', 'Mai', 'Nam'].map((id) => createVoice(id, 'vi')),
];

async function renderSettings(services = createFakeServices()) {
  await renderApp(services);
  await openSettings();
  return services;
}

function createServicesWithVoices(voices, settings = {}) {
  const services = createServicesWithSettings(settings);
  services.speaker.voices = voices;
  return services;
}

async function runVoiceTest({ speaker }) {
  await pressControl(/^(Test voice|Nghe thử giọng đọc)$/);
  return speaker.calls.at(-1);
}

test('a language applies to the interface immediately', async () => {
  await renderSettings();
  await chooseOption('Language', 'Tiếng Việt');

  expect(screen.getByRole('heading', { name: 'Cài đặt' })).toBeOnTheScreen();
});

test('the dialect is hidden in English', async () => {
  await renderSettings();
  expect(screen.queryByText('Dialect')).toBeNull();
});

test('the default dialect is Northern', async () => {
  await renderSettings();

  await chooseOption('Language', 'Tiếng Việt');
  expect(getButton('Vùng miền, Miền Bắc')).toBeOnTheScreen();
});

test("a switch of dialect says that the other dialect's recordings are kept", async () => {
  const recording = createRecordingRecord('want-water', 'vi-N');
  await renderSettings(createServicesWithSettings({ language: 'vi' }, [recording]));
  expect(screen.queryByText(/vẫn được giữ/)).toBeNull();

  await chooseOption('Vùng miền', 'Miền Nam');
  expect(screen.getByText(/vẫn được giữ/)).toBeOnTheScreen();
});

test('language, dialect and rate survive a restart', async () => {
  const services = await renderSettings();
  await pressControl('Faster');
  await chooseOption('Language', 'Tiếng Việt');
  await chooseOption('Vùng miền', 'Miền Nam');
  await restartApp(services);
  await pressControl('Con muốn');
  await pressControl('Con muốn uống nước.');

  expect(services.speaker.calls.at(-1)).toMatchObject({ locale: 'vi-S', rate: 0.5 });
});

describe('the voice', () => {
  test('speaks a sample as soon as it is chosen', async () => {
    const { speaker } = await renderSettings(createServicesWithVoices(VOICES));
    await chooseOption('Voice', 'Daniel');

    expect(speaker.calls.at(-1)).toMatchObject({ text: 'I want some water.', voiceId: 'Daniel' });
  });

  test('is kept for each locale, across a restart', async () => {
    const services = await renderSettings(createServicesWithVoices(VOICES));
    await chooseOption('Voice', 'Daniel');
    await chooseOption('Language', 'Tiếng Việt');
    await chooseOption('Giọng đọc', 'Mai');
    await chooseOption('Vùng miền', 'Miền Nam');
    await chooseOption('Giọng đọc', 'Nam');
    await restartApp(services);
    await openSettings();

    expect(await runVoiceTest(services)).toMatchObject({ locale: 'vi-S', voiceId: 'Nam' });
    await chooseOption('Vùng miền', 'Miền Bắc');
    expect(await runVoiceTest(services)).toMatchObject({ locale: 'vi-N', voiceId: 'Mai' });
    await chooseOption('Ngôn ngữ', 'English');
    expect(await runVoiceTest(services)).toMatchObject({ locale: 'en', voiceId: 'Daniel' });
  });

  test.each([
    ['installed', [ENGLISH_VOICE], {}, /has a voice for this language/],
    ['missing', [VIETNAMESE_VOICE], {}, /No voice is installed/],
    ['not listed in time', new Promise(() => {}), {}, /did not list its voices/],
    [
      'uninstalled since it was chosen',
      VOICES,
      { voiceIds: { en: 'Karen' } },
      /another voice speaks/,
    ],
    ['shared by both dialects', [VIETNAMESE_VOICE], { language: 'vi' }, /dùng chung một giọng/],
  ])('has a status when it is %s', async (_title, voices, settings, expectedStatus) => {
    await renderSettings(createServicesWithVoices(voices, settings));
    await advanceTime(5000);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('the voice test', () => {
  test('uses the device voice, also when its sentence has a recording', async () => {
    const recording = createRecordingRecord('want-water');
    const services = await renderSettings(createServicesWithSettings({}, [recording]));

    expect(await runVoiceTest(services)).toMatchObject({ type: 'speak', locale: 'en', rate: 0.45 });
  });

  test('reports the fallback from a voice that fails', async () => {
    const services = createServicesWithVoices(VOICES, { voiceIds: { en: 'Daniel' } });
    services.speaker.failingVoiceIds.add('Daniel');
    await renderSettings(services);

    expect(await runVoiceTest(services)).toMatchObject({ voiceId: ENGLISH_VOICE.id });
    expect(screen.getByText(/another voice speaks/)).toBeOnTheScreen();
  });

  test('shows a notice when the voice is missing', async () => {
    const { speaker } = await renderSettings(createServicesWithVoices([VIETNAMESE_VOICE]));
    await pressControl('Test voice');

    expect(screen.getByText('This language has no voice on this device')).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('shows a notice and does not speak when sound is off', async () => {
    const { speaker } = await renderSettings(createServicesWithSettings({ soundOn: false }));
    await pressControl('Test voice');
    expect(screen.getByText('Sound is off')).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('has a sound-off notice that turns sound on', async () => {
    await renderSettings(createServicesWithSettings({ soundOn: false }));
    await pressControl('Test voice');

    await pressControl('Turn sound on');
    expect(getButton('Sound on')).toBeOnTheScreen();
    expect(screen.queryByText('Sound is off')).toBeNull();
  });
});

describe('the speech rate', () => {
  test("follows the slider, without the native value's rounding error", async () => {
    const services = await renderSettings();
    fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', Math.fround(0.3));

    expect(await runVoiceTest(services)).toMatchObject({ rate: 0.3 });
  });

  test.each([
    ['Slower', 0.35, '0.30'],
    ['Faster', 0.65, '0.70'],
  ])('%s goes from %d to the limit %s', async (buttonName, ttsRate, expectedText) => {
    await renderSettings(createServicesWithSettings({ ttsRate }));
    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton(buttonName)).toBeDisabled();
  });

  // Only React Native's own components translate aria-label; a native view ignores it.
  test('has a slider with a native accessibility label', async () => {
    await renderSettings();

    expect(screen.getByLabelText('Speech rate')).toHaveProp('accessibilityLabel', 'Speech rate');
  });
});

describe('a failed save', () => {
  async function changeRateOnFullDisk() {
    const services = await renderSettings();
    services.keyValueStore.failsToWrite = true;
    await pressControl('Faster');
    return services;
  }

  test('applies the change and shows "Not enough space"', async () => {
    await changeRateOnFullDisk();

    expect(screen.getByText('0.50')).toBeOnTheScreen();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  test('keeps the stored value', async () => {
    const services = await changeRateOnFullDisk();
    await restartApp(services);
    await openSettings();

    expect(screen.getByText('0.45')).toBeOnTheScreen();
  });

  test('is retried by the next change, which clears the message', async () => {
    const services = await changeRateOnFullDisk();
    services.keyValueStore.failsToWrite = false;
    await pressControl('Large', 'radio');
    expect(screen.queryByText('Not enough space')).toBeNull();

    await restartApp(services);
    await openSettings();
    expect(screen.getByText('0.50')).toBeOnTheScreen();
  });

  test('is shown again on the next visit, but not in child mode', async () => {
    await changeRateOnFullDisk();
    await returnToChildMode();
    expect(screen.queryByText('Not enough space')).toBeNull();

    await openAdultMenu();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });
});

test.each([
  '/',
  '/part/see',
  '/adult',
  '/adult/settings',
  '/adult/cards',
  '/adult/cards/want-water',
  '/adult/sets',
  '/adult/sets/new',
  '/adult/sets/unknown',
  '/adult/help',
  '/adult/about',
  '/adult/licences',
])('the screen at %s has a working Sound toggle', async (pathname) => {
  await renderRoute(pathname);
  await pressControl('Sound on');

  expect(screen).toHavePathname(pathname);
  expect(getButton('Sound off')).toBeOnTheScreen();
});
