import { StatusBar } from 'expo-status-bar';
import { fireEvent, screen } from 'expo-router/testing-library';
import { getGridLayout } from '@/components/card-grid/grid-layout';
import { advanceTime, openAdultMenu, press, renderApp, restartApp } from '../support/app';
import { openSettings, renderAppWithSettings } from '../support/settings';
import { cancelTouch, endTouch, holdTouch, startTouch, tapElement } from '../support/touch';

const WATER = 'I want some water.';

const getButton = (name) => screen.getByRole('button', { name });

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
  await press(name, role);
  await restartApp(services);
  await openSettings();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('"Stronger adult gate" survives a restart', async () => {
  const services = await renderApp();
  await openSettings();
  await press('Stronger adult gate', 'switch');
  await restartApp(services);
  await openAdultMenu();

  expect(screen.getByText('Tap these three numbers in order.')).toBeOnTheScreen();
});

describe('card size', () => {
  const WINDOWS = {
    'a 320 pt phone': { width: 320, height: 568, fontScale: 1 },
    'a 390 pt phone': { width: 390, height: 844, fontScale: 1 },
    'a 320 pt phone with 200% text': { width: 320, height: 568, fontScale: 2 },
    'a tablet': { width: 820, height: 1180, fontScale: 1 },
    'a tablet with 200% text': { width: 820, height: 1180, fontScale: 2 },
    'a tablet in landscape': { width: 1180, height: 820, fontScale: 1 },
  };

  test.each([
    ['a 320 pt phone', [1, 2, 2]],
    ['a 390 pt phone', [1, 2, 3]],
    ['a 320 pt phone with 200% text', [1, 1, 1]],
    ['a tablet', [2, 4, 6]],
    ['a tablet with 200% text', [2, 3, 3]],
    ['a tablet in landscape', [4, 6, 8]],
  ])('large, medium and small on %s have %j columns', (windowName, expectedCounts) => {
    const columnCounts = ['large', 'medium', 'small'].map(
      (cardSize) => getGridLayout(cardSize, WINDOWS[windowName]).columnCount,
    );

    expect(columnCounts).toEqual(expectedCounts);
  });

  test.each([1, 2])(
    'a medium card is at least 126 pt wide per unit of font scale %d',
    (fontScale) => {
      for (let width = 320; width <= 1400; width += 1) {
        const { cardWidth } = getGridLayout('medium', { width, height: 800, fontScale });
        expect(cardWidth).toBeGreaterThanOrEqual(126 * fontScale);
      }
    },
  );

  test('each size has a smaller picture than the one before, on a 390 pt phone', () => {
    const [large, medium, small] = ['large', 'medium', 'small'].map(
      (cardSize) => getGridLayout(cardSize, WINDOWS['a 390 pt phone']).pictureHeight,
    );

    expect(medium).toBeLessThan(large);
    expect(small).toBeLessThan(medium);
  });

  test.each(['large', 'small'])(
    "a question's two cards stay together when %s",
    async (cardSize) => {
      await renderAppWithSettings({ cardSize });
      await press('I know');
      const cardIds = screen.getAllByTestId(/^card-know/).map(({ props }) => props.testID);

      expect(cardIds.slice(0, 4)).toEqual([
        'card-know-cup-thing',
        'card-know-cup-purpose',
        'card-know-bowl-thing',
        'card-know-bowl-purpose',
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
    startTouch(getButton(WATER));
    await advanceTime(holdMs - 1);
    expect(speaker.getSpokenTexts()).toEqual([]);

    await advanceTime(1);
    expect(speaker.getSpokenTexts()).toEqual([WATER]);

    await advanceTime(2000);
    endTouch(getButton(WATER));
    expect(speaker.getSpokenTexts()).toEqual([WATER]);
  });

  test('ignores brushes, however many', async () => {
    const { speaker } = await renderGrid();
    for (const durationMs of [50, 50, 499, 300]) await holdTouch(getButton(WATER), durationMs);
    await advanceTime(1000);

    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('ignores a touch that turns into a scroll', async () => {
    const { speaker } = await renderGrid();
    startTouch(getButton(WATER));
    cancelTouch(getButton(WATER));
    await advanceTime(1000);

    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  test('shows progress while the finger is down', async () => {
    await renderGrid();
    startTouch(getButton(WATER));
    await advanceTime(200);
    expect(screen.getByTestId('hold-progress')).toBeOnTheScreen();

    endTouch(getButton(WATER));
    expect(screen.queryByTestId('hold-progress')).toBeNull();
  });

  test.each([
    ['VoiceOver', 'accessibilityTap', {}],
    ['TalkBack or a keyboard', 'click', { nativeEvent: {} }],
  ])('lets %s select without holding', async (_title, eventName, event) => {
    const { speaker } = await renderGrid();
    fireEvent(getButton(WATER), eventName, event);

    expect(speaker.getSpokenTexts()).toEqual([WATER]);
  });

  test('lets a keyboard select a card whose last touch turned into a scroll', async () => {
    const { speaker } = await renderGrid();
    startTouch(getButton(WATER));
    cancelTouch(getButton(WATER));
    await advanceTime(1000);
    fireEvent(getButton(WATER), 'click', { nativeEvent: {} });

    expect(speaker.getSpokenTexts()).toEqual([WATER]);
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
    await press(name, 'radio');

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
