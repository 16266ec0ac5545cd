import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { redirectSystemPath } from '@/app/+native-intent';
import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  renderApp,
  renderAppWithSettings,
  restartApp,
  suspendApp,
} from '../support/app';
import { ADULT_LOCK_TIMEOUT_MS } from '../support/constants';
import { pressControl } from '../support/input';
import { openAdultMenu, openSettings } from '../support/navigation';
import { describeOnPlatform } from '../support/platform';

const DIGIT_WORDS = {
  en: ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  vi: ['một', 'hai', 'ba', 'bốn', 'năm', 'sáu', 'bảy', 'tám', 'chín'],
};

const getGear = () => screen.getByRole('button', { name: 'For adults' });
const queryAdultMenu = () =>
  screen.queryByText(/^(Return to child mode|Về màn hình của bé)$/, {
    includeHiddenElements: true,
  });

function expectLockedHome() {
  expect(screen.getByRole('button', { name: 'I want' })).toBeOnTheScreen();
  expect(queryAdultMenu()).toBeNull();
}

async function fireGearAction() {
  fireEvent(getGear(), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await advanceTime();
}

test('a hold of three seconds on the gear opens the Adult menu', async () => {
  await renderApp();
  expect(getByGestureTestId('adult-gate').config.minDurationMs).toBe(3000);

  await openAdultMenu();
  expect(screen.getByRole('heading', { name: 'For adults' })).toBeOnTheScreen();
});

test('the gear has a named accessibility action', async () => {
  await renderApp();
  expect(getGear()).toHaveProp('accessibilityActions', [
    { name: 'longpress', label: 'Open the adult menu' },
  ]);
});

test('the accessibility action of the gear opens the Adult menu', async () => {
  await renderApp();

  await fireGearAction();
  expect(queryAdultMenu()).toBeOnTheScreen();
});

test('Return to child mode shows Home, with no screen to go back to', async () => {
  await renderApp();
  await openAdultMenu();
  await pressControl('Sets');
  await pressControl('Return to child mode');

  expectLockedHome();
  expect(router.canGoBack()).toBe(false);
});

test('the gate opens on the Adult menu, not on the screen of the previous visit', async () => {
  await renderApp();
  await openAdultMenu();
  await pressControl('Sets');
  await pressControl('Return to child mode');
  await openAdultMenu();

  expect(screen).toHavePathname('/adult');
});

test('a relaunch locks the gate', async () => {
  const services = await renderApp();
  await openSettings();
  await restartApp(services);

  expectLockedHome();
});

test('five minutes in the background lock the gate', async () => {
  await renderApp();
  await openSettings();
  await suspendApp(ADULT_LOCK_TIMEOUT_MS);

  expectLockedHome();
});

test('five minutes in the background lock the gate over an unsaved set', async () => {
  await renderApp();
  await openAdultMenu();
  await pressControl('Sets');
  await pressControl('New set');
  await pressControl('Add these four cards');
  await suspendApp(ADULT_LOCK_TIMEOUT_MS);

  expectLockedHome();
});

test('shorter periods in the background keep the adult screen, and do not accumulate', async () => {
  await renderApp();
  await openSettings();
  await suspendApp(ADULT_LOCK_TIMEOUT_MS - 1);
  await suspendApp(ADULT_LOCK_TIMEOUT_MS - 1);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('links', () => {
  test('every system link is redirected to Home', () => {
    const link = { path: 'app.liulo.cards://adult/settings', initial: false };

    expect(redirectSystemPath(link)).toBe('/');
  });

  test.each(['/adult', '/adult/cards/want-water', '/part/unknown', '/unknown'])(
    'a launch at %s shows Home',
    async (initialUrl) => {
      await renderApp(createFakeServices(), initialUrl);

      expectLockedHome();
    },
  );

  test('navigating to an adult route from child mode stays on Home', async () => {
    await renderApp();
    act(() => router.navigate('/adult'));
    await advanceTime();

    expectLockedHome();
  });
});

describe('the stronger gate', () => {
  function getExpectedDigits(language = 'en') {
    const words = screen.getByTestId('gate-words').props.children.split(', ');
    return words.map((word) => DIGIT_WORDS[language].indexOf(word) + 1);
  }

  async function enterDigits(digits) {
    for (const digit of digits) await pressControl(String(digit));
  }

  test.each(['en', 'vi'])(
    'opens for the three digits that it spells out in "%s"',
    async (language) => {
      await renderAppWithSettings({ gateChallenge: true, language });
      await openAdultMenu();
      const digits = getExpectedDigits(language);
      expect(digits).toHaveLength(3);
      expect(queryAdultMenu()).toBeNull();

      await enterDigits(digits);
      expect(queryAdultMenu()).toBeOnTheScreen();
    },
  );

  test('stays closed for the digits in another order, and allows another try', async () => {
    await renderAppWithSettings({ gateChallenge: true });
    await openAdultMenu();
    await enterDigits(getExpectedDigits().reverse());
    expect(screen.getByText('Not those. Here are three new numbers.')).toBeOnTheScreen();
    expect(queryAdultMenu()).toBeNull();

    await enterDigits(getExpectedDigits());
    expect(queryAdultMenu()).toBeOnTheScreen();
  });

  test('also follows the accessibility action', async () => {
    await renderAppWithSettings({ gateChallenge: true });
    await fireGearAction();

    expect(screen.getByText('Tap these three numbers in order.')).toBeOnTheScreen();
  });

  test('announces a retry to the screen reader', async () => {
    await renderAppWithSettings({ gateChallenge: true });
    await openAdultMenu();
    await enterDigits(getExpectedDigits().reverse());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Not those. Here are three new numbers. ${screen.getByTestId('gate-words').props.children}`,
    );
  });

  test('Cancel returns to Home', async () => {
    await renderAppWithSettings({ gateChallenge: true });
    await openAdultMenu();
    await pressControl('Cancel');

    expect(screen.queryByText('Tap these three numbers in order.')).toBeNull();
    expectLockedHome();
  });
});

describeOnPlatform('android', () => {
  describe('hardware Back', () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime();
    }

    beforeEach(() => jest.spyOn(BackHandler, 'exitApp').mockClear());

    test('goes from a grid to Home, and there keeps the app open', async () => {
      await renderApp();
      await pressControl('I want');
      await pressHardwareBack();
      await pressHardwareBack();

      expectLockedHome();
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });

    test('goes from Settings to the Adult menu', async () => {
      await renderApp();
      await openSettings();
      await pressHardwareBack();

      expect(screen).toHavePathname('/adult');
    });

    test('goes from the Adult menu to Home, and does not re-enter adult mode', async () => {
      await renderApp();
      await openAdultMenu();
      await pressHardwareBack();
      await pressHardwareBack();

      expectLockedHome();
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });
  });
});
