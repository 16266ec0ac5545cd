import { screen } from 'expo-router/testing-library';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { getStyle } from 'react-native-css-interop/test';
import palette from '@/lib/theme/palette.json';
import { renderApp, renderAppWithSettings } from '../support/app';
import { findUsedClassNames } from '../support/class-names';
import { WATER_TEXT } from '../support/constants';
import { pressControl } from '../support/input';
import { enableNativeStyles } from '../support/native-styles';
import { openAdultMenu, openSettings, renderRoute } from '../support/navigation';
import { getButton } from '../support/queries';
import { startTouch } from '../support/touch';

enableNativeStyles();

const isHost = (element) => typeof element.type === 'string';
const getHost = (element) => element.find(isHost);

/** The colour that shows behind `element`. */
function getBackgroundColor(element) {
  const color = isHost(element) && StyleSheet.flatten(element.props.style)?.backgroundColor;
  return color || getBackgroundColor(element.parent);
}

// css-interop reports a remount through console.log.
beforeEach(() => jest.spyOn(console, 'log').mockClear());
afterEach(() => expect(console.log).not.toHaveBeenCalled());

describe.each(['light', 'dark'])('in the %s appearance', (appearance) => {
  const { base, parts } = palette[appearance];

  test("each Home tile has its part's colours", async () => {
    await renderAppWithSettings({ appearance });

    for (const [partId, colors] of Object.entries(parts)) {
      const title = `I ${partId}`;
      expect(getButton(title)).toHaveStyle({
        backgroundColor: colors.part,
        borderColor: colors['part-border'],
      });
      expect(screen.getByText(title)).toHaveStyle({ color: colors['part-foreground'] });
    }
    expect(getBackgroundColor(screen.getByText('All cards'))).toBe(base.screen);
  });

  test("a card has the base colours and its part's border", async () => {
    await renderAppWithSettings({ appearance });
    await pressControl('I want');

    expect(getButton(WATER_TEXT)).toHaveStyle({
      backgroundColor: base.card,
      borderColor: parts.want['part-border'],
    });
    expect(screen.getByText(WATER_TEXT)).toHaveStyle({ color: base.foreground });
    expect(getBackgroundColor(screen.getByTestId('card-grid'))).toBe(base.grid);
  });

  test('a dialog has the colours of the screen below it', async () => {
    await renderAppWithSettings({ appearance });
    await openSettings();
    await pressControl('Language, English');
    const title = screen.getByRole('heading', { name: 'Language' });

    expect(title).toHaveStyle({ color: base.foreground });
    expect(getBackgroundColor(title)).toBe(base.card);
    expect(getButton('Done')).toHaveStyle({ backgroundColor: base.primary });
    expect(screen.getByText('Done')).toHaveStyle({ color: base['primary-foreground'] });
  });
});

test('a change of appearance recolours mounted views, also in a nested scope', async () => {
  await renderApp();
  await openSettings();
  await pressControl('Dark', 'radio');
  const title = screen.getByRole('heading', { name: 'Settings' });

  expect(title).toHaveStyle({ color: palette.dark.base.foreground });
  expect(getBackgroundColor(title)).toBe(palette.dark.base.screen);
  expect(getButton(WATER_TEXT)).toHaveStyle({
    borderColor: palette.dark.parts.want['part-border'],
  });
});

test("the System appearance follows the device's", async () => {
  await useColorScheme.withImplementation(() => 'dark', renderApp);

  expect(getBackgroundColor(screen.getByText('All cards'))).toBe(palette.dark.base.screen);
});

test('a pressed button dims', async () => {
  await renderApp();
  startTouch(getButton('Sound on'));

  expect(StyleSheet.flatten(getButton('Sound on').props.style).opacity).toBeCloseTo(0.7);
});

test('child controls are 56 pt', async () => {
  await renderApp();
  expect(getButton('Sound on')).toHaveStyle({ width: 56, height: 56 });
  expect(getButton('For adults')).toHaveStyle({ width: 56, height: 56 });
});

test('adult controls are at least 48 pt', async () => {
  await renderApp();
  await openSettings();
  expect(getButton('Sound on')).toHaveStyle({ width: 48, height: 48 });
  expect(getButton('Back')).toHaveStyle({ width: 48, minHeight: 48 });
});

test.each([
  ['Large', 22],
  ['Small', 13],
])("the card size %s sets the sample's label to %d pt immediately", async (name, fontSize) => {
  await renderApp();
  await openSettings();
  await pressControl(name, 'radio');

  expect(screen.getByText(WATER_TEXT)).toHaveStyle({
    fontFamily: 'BeVietnamPro_600SemiBold',
    fontSize,
  });
});

// When it breaks lines, Yoga resolves a percentage against the row's owner, ignoring the padding.
test('three segments fit on one line of a 320 pt phone', async () => {
  const controlWidth = 254;
  const paddingWidth = 8;
  await renderApp();
  await openSettings();
  const { minWidth } = StyleSheet.flatten(screen.getByRole('radio', { name: 'Large' }).props.style);
  const segmentWidth = (controlWidth * parseFloat(minWidth)) / 100;

  expect(3 * segmentWidth).toBeLessThanOrEqual(controlWidth - paddingWidth);
});

test('classes reach a KeyboardAvoidingView and the content of a ScrollView', async () => {
  await renderApp();
  await openAdultMenu();

  expect(getHost(screen.UNSAFE_getByType(KeyboardAvoidingView))).toHaveStyle({ flexGrow: 1 });
  expect(getHost(screen.UNSAFE_getByType(ScrollView)).props.contentContainerStyle).toMatchObject({
    rowGap: 16,
    paddingLeft: 16,
  });
});

describe.each([
  '/',
  '/part/know',
  '/part/see',
  '/adult/settings',
  '/adult/cards',
  '/adult/cards/want-water',
  '/adult/sets',
  '/adult/sets/new',
  '/adult/help',
  '/adult/about',
])('on the screen at %s', (pathname) => {
  test('every text has a colour, the bundled font and a line height that fits tone marks', async () => {
    await renderRoute(pathname);

    for (const text of screen.getAllByText(/./)) {
      const { color, fontFamily, fontWeight, fontSize, lineHeight } = StyleSheet.flatten(
        text.props.style,
      );
      expect(color).toMatch(/^#[\dA-F]{6}$/);
      expect(fontFamily).toMatch(/^BeVietnamPro_/);
      expect(fontWeight).toBeUndefined();
      expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.35);
    }
  });
});

describe('every class in the source', () => {
  const classNames = findUsedClassNames();

  test('is found in props, variants and conditions', () => {
    expect(classNames).toEqual(expect.arrayContaining(['bg-scrim', 'min-h-14', 'opacity-40']));
  });

  test('produces a native style', () => {
    const hasDeclarations = (className) => getStyle(className)?.n?.some((rule) => rule.d?.length);

    expect(classNames.filter((className) => !hasDeclarations(className))).toEqual([]);
  });

  // Each of these makes css-interop wrap the view, which remounts it if the class is added later.
  test('can be toggled without a remount', () => {
    const remountingClassNames = classNames.filter((className) => {
      const { animation, variables, container } = getStyle(className) ?? {};
      return animation || variables || container;
    });

    expect(remountingClassNames).toEqual([]);
  });
});
