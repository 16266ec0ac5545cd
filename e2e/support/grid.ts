import { cards, getPart, getSubcategory } from '@/lib/content/library';
import { groupBy } from '@/lib/group-by';

export const GRIDS = [...groupBy(cards, (card) => card.subcategoryId ?? card.partId)].map(
  ([id, gridCards]) => {
    const [{ partId, subcategoryId }] = gridCards;
    const subcategory = subcategoryId && getSubcategory(subcategoryId);
    return { id, part: getPart(partId), subcategory, cards: gridCards };
  },
);

/** Runs in the page: scrolls the grid to its end and describes what it saw on the way. */
async function inspectGrid(grid) {
  const loadedCardIds = new Set();
  const clippedTexts = new Set();
  let maxMountedCount = 0;
  const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

  async function inspectCard(card) {
    const image = card.querySelector('img');
    const isLoaded = await image?.decode().then(
      () => true,
      () => false,
    );
    if (isLoaded) loadedCardIds.add(card.dataset.testid.replace('card-', ''));

    const label = card.querySelector('[dir]');
    const [inner, outer] = [label, card].map((element) => element.getBoundingClientRect());
    const isOutside = inner.right > outer.right || inner.bottom > outer.bottom;
    const isCut = label.scrollWidth > label.clientWidth || label.scrollHeight > label.clientHeight;
    if (isOutside || isCut) clippedTexts.add(label.textContent);
  }

  let previousOffset;
  do {
    for (let frame = 0; frame < 4; frame += 1) await waitForFrame();
    const mountedCards = [...grid.querySelectorAll('[data-testid^="card-"]')];
    maxMountedCount = Math.max(maxMountedCount, mountedCards.length);
    await Promise.all(mountedCards.map(inspectCard));
    previousOffset = grid.scrollTop;
    grid.scrollTop += grid.clientHeight * 0.7;
  } while (grid.scrollTop > previousOffset);

  return { loadedCardIds: [...loadedCardIds], clippedTexts: [...clippedTexts], maxMountedCount };
}

export async function scrollThroughGrid(page, { part, subcategory }) {
  await page.goto(`/part/${part.id}`);
  if (subcategory) await page.getByRole('tab', { name: subcategory.titleEn }).first().click();
  return page.getByTestId('card-grid').evaluate(inspectGrid);
}
