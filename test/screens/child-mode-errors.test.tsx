import { screen } from 'expo-router/testing-library';
import {
  createPhotoRecord,
  createRecordingRecord,
  createServicesWithRecords,
} from '../fakes/records';
import { ENGLISH_VOICE } from '../fakes/speaker';
import { renderApp } from '../support/app';
import { pressControl } from '../support/input';
import { openSettings } from '../support/navigation';
import { getTexts } from '../support/queries';

test('child mode reports no failed recording, voice or save', async () => {
  const services = createServicesWithRecords([createRecordingRecord('want-water')]);
  services.mediaStore.files.clear();
  services.speaker.failingVoiceIds.add(ENGLISH_VOICE.id);
  services.keyValueStore.failsToWrite = true;
  await renderApp(services);
  const homeTexts = getTexts();
  await pressControl('I want');
  const gridTexts = getTexts();
  await pressControl('I want some water.');
  await pressControl('Sound on');
  expect(getTexts()).toEqual(gridTexts);

  await pressControl('Back');
  expect(getTexts()).toEqual(homeTexts);
});

describe.each([
  ['in a grid', () => pressControl('I want')],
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

  test('shows a screen that has no error details, with the Sound toggle', async () => {
    await renderFailingScreen();

    expect(getTexts()).toEqual(["Let's start again", 'Home']);
    expect(screen.getByRole('button', { name: 'Sound on' })).toBeOnTheScreen();
  });

  test('returns to a working Home with one tap', async () => {
    const { speaker } = await renderFailingScreen();
    await pressControl('Home');
    await pressControl('I feel');
    await pressControl('It hurts here.');

    expect(speaker.getSpokenTexts()).toEqual(['It hurts here.']);
  });
});
