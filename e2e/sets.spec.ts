import { expect, test } from '@playwright/test';
import { createSet, getButton, holdUntil, openAdultScreen, openApp } from './support/app';
import { createFinger, getCenter } from './support/touch';

const LESSON = createSet('lesson', 'Lesson 1', ['want-water']);

test('a touch long press opens the menu of a set, and it stays open on release', async ({
  page,
}) => {
  await openApp(page, { sets: [LESSON] });
  await openAdultScreen(page, 'Sets');
  const finger = await createFinger(page);
  await finger.touchDown(await getCenter(page.getByRole('radio', { name: 'Lesson 1' })));
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await finger.touchUp();
  await page.waitForTimeout(300);

  await expect(getButton(page, 'Duplicate')).toBeVisible();
});

test('a long press does not make the set active', async ({ page }) => {
  await openApp(page, { sets: [LESSON] });
  await openAdultScreen(page, 'Sets');
  await holdUntil(page, page.getByRole('radio', { name: 'Lesson 1' }), () =>
    expect(getButton(page, 'Duplicate')).toBeVisible(),
  );
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('radio', { name: 'All cards (no set)' })).toBeChecked();
});

test('a new set is still active after a reload', async ({ page }) => {
  await openApp(page);
  await openAdultScreen(page, 'Sets');
  await getButton(page, 'New set').click();
  await page.getByRole('textbox', { name: 'Set name' }).pressSequentially('Bài 1');
  await page.getByRole('textbox', { name: 'Search cards' }).pressSequentially('hurts');
  await page.getByRole('checkbox', { name: 'I feel, Select all' }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Bài 1' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Bài 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'I see' })).toBeDisabled();
  await expect(getButton(page, 'I feel')).toBeEnabled();
});

test('a duplicate scrolls into view at the end of a long list', async ({ page }) => {
  const sets = Array.from({ length: 30 }, (_, index) =>
    createSet(`set-${index}`, `Lesson ${index + 1}`, ['want-water'], index),
  );
  await openApp(page, { sets });
  await openAdultScreen(page, 'Sets');
  await getButton(page, 'Actions for Lesson 1').click();
  await getButton(page, 'Duplicate').click();

  await expect(page.getByRole('radio', { name: 'Lesson 1 (copy)' })).toBeInViewport();
});

test('on a small phone, the first match is above where the keyboard opens', async ({ page }) => {
  const keyboardTop = 315;
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openAdultScreen(page, 'Sets');
  await getButton(page, 'New set').click();
  await page.getByRole('textbox', { name: 'Search cards' }).tap();
  await page.keyboard.type('hurts');
  const match = page.getByRole('checkbox', { name: 'It hurts here.' });

  await expect.poll(async () => (await match.boundingBox()).y).toBeLessThan(keyboardTop);
});
