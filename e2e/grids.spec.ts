import { expect, test } from '@playwright/test';
import { cards } from '@/lib/content/library';
import { createSet, prepareApp } from './support/app';
import { GRIDS, scrollThroughGrid } from './support/grid';
import { doubleTextSize } from './support/text-size';

test.slow();

for (const grid of GRIDS) {
  test(`every picture of the ${grid.id} grid loads`, async ({ page }) => {
    await prepareApp(page);
    const { loadedCardIds } = await scrollThroughGrid(page, grid);

    expect(loadedCardIds.sort()).toEqual(grid.cards.map((card) => card.id).sort());
  });
}

test('at most 40 cards are mounted at once, at the smallest card size', async ({ page }) => {
  await prepareApp(page, { settings: { cardSize: 'small' } });
  const { maxMountedCount } = await scrollThroughGrid(
    page,
    GRIDS.find(({ id }) => id === 'things'),
  );

  expect(maxMountedCount).toBeLessThanOrEqual(40);
});

for (const [language, textField] of [
  ['en', 'textEn'],
  ['vi', 'textViNorth'],
]) {
  test(`the longest ${language} sentences are whole at 320 pt and 200% text`, async ({ page }) => {
    const longestIds = cards
      .filter((card) => card.partId === 'want')
      .sort((first, second) => second[textField].length - first[textField].length)
      .slice(0, 8)
      .map((card) => card.id);
    await page.setViewportSize({ width: 320, height: 568 });
    await doubleTextSize(page);
    await prepareApp(page, {
      sets: [createSet('longest', 'Longest', longestIds)],
      settings: { language, activeSetId: 'longest' },
    });
    const result = await scrollThroughGrid(page, { part: { id: 'want' } });

    expect(result.loadedCardIds).toHaveLength(8);
    expect(result.clippedTexts).toEqual([]);
  });
}
