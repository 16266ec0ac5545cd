import { StatusBar } from 'expo-status-bar';
import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, renderApp, renderAppWithSettings, restartApp } from '../support/app';
import { WATER_TEXT } from '../support/constants';
import { pressControl } from '../support/input';
import { openAdultMenu, openSettings } from '../support/navigation';
import { getButton, getGridCardIds } from '../support/queries';
import { cancelTouch, endTouch, holdTouch, startTouch, tapElement } from '../support/touch';

test('settings stored before these options existed load with their defaults', async () => {
  await renderAppWithSettings({ language: 'en', dialect: 'south', soundOn: false, ttsRate: 0.6 });
  await openSettings();

  expect(screen.getByText('0.60')).toBeOnTheScreen();
  for (const name of ['Medium', 'Off', 'System']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test.each([
  ['Large', 'radio'],
  ['0.5 s', 'radio'],
  ['Hold to turn sound off', 'switch'],
  ['Dark', 'radio'],
])('"%s" survives a restart', async (name, role) => {
  const services = await renderApp();
  await openSettings();
  await pressControl(name, role);
  await restartApp(services);
  await openSettings();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('"Stronger adult gate" survives a restart', async () => {
  const services = await renderApp();
  await openSettings();
  await pressControl('Stronger adult gate', 'switch');
  await restartApp(services);
  await openAdultMenu();

  expect(screen.getByText('Tap these three numbers in order.')).toBeOnTheScreen();
});

describe('card size', () => {
  test.each(['large', 'small'])(
    "a question's two cards stay together when %s",
    async (cardSize) => {
      await renderAppWithSettings({ cardSize });
      await pressControl('I know');
      expect(getGridCardIds().slice(0, 4)).toEqual([
        'know-cup-thing',
        'know-cup-purpose',
        'know-bowl-thing',
        'know-bowl-purpose',
      ]);
    },
  );
});

describe('hold to select', () => {
  async function renderGrid(holdToSelectMs = 500) {
    const services = await renderAppWithSettings({ holdToSelectMs });
    await holdTouch(getButton('I want'), holdToSelectMs);
    return services;
  }

  test.each([500, 1000])('speaks once, after %d ms and before the release', async (holdMs) => {
    const { speaker } = await renderGrid(holdMs);
    startTouch(getButton(WATER_TEXT));
    await advanceTime(holdMs - 1);
    expect(speaker.getSpokenTexts()).toEqual([]);

    await advanceTime(1);
    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);

    await advanceTime(2000);
    endTouch(getButton(WATER_TEXT));
    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test('ignores repeated touches shorter than the hold duration', async () => {
    const { speaker } = await renderGrid();
    for (const durationMs of [50, 50, 499, 300]) await holdTouch(getButton(WATER_TEXT), durationMs);
    await advanceTime(1000);

    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('ignores a touch that turns into a scroll', async () => {
    const { speaker } = await renderGrid();
    startTouch(getButton(WATER_TEXT));
    cancelTouch(getButton(WATER_TEXT));
    await advanceTime(1000);

    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('shows progress during the touch', async () => {
    await renderGrid();
    startTouch(getButton(WATER_TEXT));
    await advanceTime(200);
    expect(screen.getByTestId('hold-progress')).toBeOnTheScreen();

    endTouch(getButton(WATER_TEXT));
    expect(screen.queryByTestId('hold-progress')).toBeNull();
  });

  test.each([
    ['VoiceOver', 'accessibilityTap', {}],
    ['TalkBack or a keyboard', 'click', { nativeEvent: {} }],
  ])('lets %s select without holding', async (_title, eventName, event) => {
    const { speaker } = await renderGrid();
    fireEvent(getButton(WATER_TEXT), eventName, event);

    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test('lets a keyboard select a card whose last touch turned into a scroll', async () => {
    const { speaker } = await renderGrid();
    startTouch(getButton(WATER_TEXT));
    cancelTouch(getButton(WATER_TEXT));
    await advanceTime(1000);
    fireEvent(getButton(WATER_TEXT), 'click', { nativeEvent: {} });

    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });
});

describe('hold to turn sound off', () => {
  test('ignores a tap in child mode', async () => {
    await renderAppWithSettings({ holdToMute: true });
    await tapElement(getButton('Sound on'));
    await advanceTime(5000);

    expect(getButton('Sound on')).toBeOnTheScreen();
  });

  test('turns sound off after a hold, and the release does not turn it on again', async () => {
    await renderAppWithSettings({ holdToMute: true });
    await holdTouch(getButton('Sound on'), 3000);

    expect(getButton('Sound off')).toBeOnTheScreen();
  });

  test('turns sound on with one tap, also with hold to select', async () => {
    await renderAppWithSettings({ holdToMute: true, holdToSelectMs: 1000, soundOn: false });
    await tapElement(getButton('Sound off'));

    expect(getButton('Sound on')).toBeOnTheScreen();
  });

  test('needs no hold on an adult screen', async () => {
    await renderAppWithSettings({ holdToMute: true, holdToSelectMs: 1000 });
    await openAdultMenu();
    await tapElement(getButton('Sound on'));

    expect(getButton('Sound off')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test.each([
    ['Dark', 'dark', 'light'],
    ['Light', 'light', 'dark'],
  ])('%s reaches the native views and the status bar', async (name, appearance, barStyle) => {
    const { system } = await renderApp();
    await openSettings();
    await pressControl(name, 'radio');

    expect(system.applyAppearance).toHaveBeenLastCalledWith(appearance);
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(barStyle);
  });

  test('the stored choice is applied before the splash hides', async () => {
    const { system } = await renderAppWithSettings({ appearance: 'dark' });
    const { applyAppearance, hideSplash } = system;

    expect(applyAppearance).toHaveBeenLastCalledWith('dark');
    expect(applyAppearance.mock.invocationCallOrder.at(-1)).toBeLessThan(
      hideSplash.mock.invocationCallOrder[0],
    );
  });
});
