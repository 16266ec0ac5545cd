import { expect, test } from '@playwright/test';
import { getAudioEvents, getButton, getSpokenTexts, holdFor, openApp } from './support/app';
import { createFinger, getCenter } from './support/touch';

const WATER = 'I want some water.';

async function openWantGrid(page, options?) {
  await openApp(page, options);
  await getButton(page, 'I want').tap();
  await expect(getButton(page, WATER)).toBeVisible();
}

function getScrollOffset(page) {
  return page.getByTestId('card-grid').evaluate((grid) => grid.scrollTop);
}

test('tapping the water card speaks its sentence at the default rate', async ({ page }) => {
  await openWantGrid(page);
  await getButton(page, WATER).tap();

  await expect
    .poll(() => getAudioEvents(page))
    .toMatchObject([{ text: WATER, lang: 'en-US', rate: 0.9 }]);
});

test('the highlight shows with Reduce Motion on, then ends', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWantGrid(page);
  const highlightShown = page.waitForFunction(() => {
    const highlight = document.querySelector('[data-testid="highlight-want-water"]');
    window.opaqueFrameCount ??= 0;
    if (highlight && getComputedStyle(highlight).opacity === '1') window.opaqueFrameCount += 1;
    return window.opaqueFrameCount >= 4;
  });
  await getButton(page, WATER).tap();
  await highlightShown;

  await expect(page.getByTestId('highlight-want-water')).toBeHidden();
});

test('Sound off survives a reload', async ({ page }) => {
  await openWantGrid(page);
  await getButton(page, 'Sound on').tap();
  await expect(getButton(page, 'Sound off')).toBeVisible();
  await page.reload();
  await getButton(page, WATER).tap();

  await expect(getButton(page, 'Sound off')).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('a long press on a card speaks once, on release', async ({ page }) => {
  await openWantGrid(page);
  await getButton(page, WATER).hover();
  await page.mouse.down();
  await page.waitForTimeout(1200);
  expect(await getSpokenTexts(page)).toEqual([]);
  await page.mouse.up();

  await expect.poll(() => getSpokenTexts(page)).toEqual([WATER]);
});

test('a double tap on a tile does not speak the card under the finger', async ({ page }) => {
  await openApp(page);
  const finger = await createFinger(page);
  const point = { x: 100, y: (await getCenter(getButton(page, 'I want'))).y + 40 };
  const startTime = Date.now();
  await finger.tapAt(point, startTime);
  await expect(getButton(page, WATER)).toBeVisible();
  await finger.tapAt(point, startTime + 200);
  await getButton(page, WATER).tap();

  await expect.poll(() => getSpokenTexts(page)).toEqual([WATER]);
});

test('holding a tile opens one grid and speaks nothing', async ({ page }) => {
  await openApp(page);
  await holdFor(page, getButton(page, 'I want'), 1200);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'I feel')).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('a drag from a card scrolls and speaks nothing', async ({ page }) => {
  await openWantGrid(page);
  const finger = await createFinger(page);
  await finger.dragUp(await getCenter(getButton(page, 'Please help me.')), 200, 400);

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('a touch that stops a fling speaks nothing', async ({ page }) => {
  await openWantGrid(page);
  const finger = await createFinger(page);
  await finger.dragUp({ x: 100, y: 700 }, 550, 40);
  await finger.tapAt({ x: 100, y: 400 }, Date.now());
  await page.waitForTimeout(500);

  expect(await getScrollOffset(page)).toBeGreaterThan(400);
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('a grid opens at the top after it was scrolled', async ({ page }) => {
  await openWantGrid(page);
  await page.getByRole('tab', { name: 'Toys' }).tap();
  await expect(getButton(page, WATER)).toBeHidden();
  await getButton(page, 'Back').tap();
  await getButton(page, 'I want').tap();

  await expect(getButton(page, WATER)).toBeInViewport();
});

test.describe('the topic bar', () => {
  test('scrolls the grid to the tapped topic', async ({ page }) => {
    await openWantGrid(page);
    await page.getByRole('tab', { name: 'Drinks' }).tap();

    await expect(getButton(page, 'I want some milk.')).toBeInViewport({ ratio: 0.9 });
  });

  test('keeps a tapped topic marked although it cannot reach the top', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'I see').tap();
    await page.getByRole('tab', { name: 'Colours' }).tap();
    await page.getByRole('tab', { name: 'Grey' }).tap();
    await expect(getButton(page, 'This is grey.')).toBeInViewport();
    await page.waitForTimeout(600);

    await expect(page.getByRole('tab', { name: 'Grey', selected: true })).toBeVisible();
  });

  test('marks the topic in view once the user scrolls', async ({ page }) => {
    await openWantGrid(page);
    await page.getByRole('tab', { name: 'Drinks' }).tap();
    await page.waitForTimeout(600);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, -500);

    await expect(page.getByRole('tab', { name: 'Snacks', selected: true })).toBeVisible();
  });

  test('keeps its first button in view', async ({ page }) => {
    await openWantGrid(page);
    await page.getByRole('tab', { name: 'Greetings' }).tap();

    await expect(page.getByRole('tab', { name: 'Basics' })).toBeInViewport({ ratio: 1 });
  });
});
