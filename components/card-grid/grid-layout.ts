import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { isTabletWindow } from '@/components/ui/window-size';
import type { CardSize } from '@/lib/storage/schemas';
import { useSetting } from '@/lib/store/hooks';

const SCREEN_PADDING = 16;
const GUTTER = 12;
const PICTURE_INSET = 14;
const TABLET_SCALE = 1.15;
const MAX_PICTURE_HEIGHT = 230;
// Keeps a whole card between the bars of a phone in landscape.
const MAX_PICTURE_TO_WINDOW_RATIO = 0.34;

/** `minWidth` fits the longest word of a label at the normal text size. */
const CARD_WIDTHS = {
  large: { targetWidth: 270, minWidth: 180 },
  medium: { targetWidth: 165, minWidth: 126 },
  small: { targetWidth: 112, minWidth: 100 },
} satisfies Record<CardSize, object>;

export interface GridLayout {
  cardSize: CardSize;
  columnCount: number;
  cardWidth: number;
  pictureHeight: number;
}

export function getGridLayout(
  cardSize: CardSize,
  { width, height, fontScale }: { width: number; height: number; fontScale: number },
): GridLayout {
  const { targetWidth, minWidth } = CARD_WIDTHS[cardSize];
  const deviceScale = isTabletWindow({ width, height }) ? TABLET_SCALE : 1;
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const rowWidth = width - 2 * SCREEN_PADDING + GUTTER;

  const targetCount = Math.round(rowWidth / (targetWidth * deviceScale + GUTTER));
  const maxCount = Math.floor(rowWidth / (minWidth * textScale + GUTTER));
  const columnCount = Math.max(1, Math.min(targetCount, maxCount));
  const cardWidth = rowWidth / columnCount - GUTTER;
  const pictureHeight = Math.min(
    Math.min(cardWidth, targetWidth * deviceScale * 1.1) - PICTURE_INSET,
    height * MAX_PICTURE_TO_WINDOW_RATIO,
    MAX_PICTURE_HEIGHT * deviceScale,
  );
  return { cardSize, columnCount, cardWidth, pictureHeight: Math.round(pictureHeight) };
}

export function useGridLayout(): GridLayout {
  const cardSize = useSetting('cardSize');
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();

  return useMemo(
    () => getGridLayout(cardSize, { width: width - left - right, height, fontScale }),
    [cardSize, width, left, right, height, fontScale],
  );
}
