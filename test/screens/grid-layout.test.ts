import { getGridLayout } from '@/components/card-grid/grid-layout';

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
