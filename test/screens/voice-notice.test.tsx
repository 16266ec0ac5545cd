import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { ENGLISH_VOICE, VIETNAMESE_VOICE } from '../fakes/speaker';
import { advanceTime, changeAppState, renderApp, restartApp } from '../support/app';
import { pressControl } from '../support/input';
import { openAdultMenu } from '../support/navigation';

const VOICE_HINT = 'Người lớn: giữ bánh răng để cài giọng đọc.';
const VOICE_NOTICE = 'Thiết bị chưa có giọng đọc tiếng Việt';

describe('without a Vietnamese voice', () => {
  function renderAppWithVoices(voices = [ENGLISH_VOICE]) {
    const services = createFakeServices({ deviceLanguage: 'vi' });
    services.speaker.voices = voices;
    return renderApp(services);
  }

  test('a card shows its text and highlights, without sound', async () => {
    const { speaker } = await renderAppWithVoices();
    await pressControl('Con muốn');
    await pressControl('Con muốn uống nước.');

    expect(screen.getByTestId('highlight-want-water')).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test("Home's hint points to the notice until the Adult menu has shown it", async () => {
    const services = await renderAppWithVoices();
    await restartApp(services);
    expect(screen.getByText(VOICE_HINT)).toBeOnTheScreen();

    await openAdultMenu();
    expect(screen.getByText(VOICE_NOTICE)).toBeOnTheScreen();

    await pressControl('Về màn hình của bé');
    expect(screen.queryByText(VOICE_HINT)).toBeNull();
  });

  test('the notice opens the steps to install a voice', async () => {
    await renderAppWithVoices();
    await openAdultMenu();
    await pressControl('Cách cài giọng đọc');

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

  test('the notice shows again after a voice was installed and removed', async () => {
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
