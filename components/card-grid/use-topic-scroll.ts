import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { GridRow } from '@/lib/content/grid-rows';

// Smaller changes of the offset come from the list measuring its rows, not from a finger.
const MIN_SCROLL_DISTANCE = 8;

/**
 * Tracks the topic in view. A tapped topic stays marked until the user scrolls, because the last
 * topics of a grid cannot reach the top.
 */
export function useTopicScroll(rows: GridRow[]) {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [markedTopicId, setMarkedTopicId] = useState(rows[0]?.topicId);
  const programmaticScroll = useRef<{ endOffset: number | null } | null>(null);

  const handleScroll = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    if (programmaticScroll.current) {
      const { endOffset } = programmaticScroll.current;
      if (endOffset === null) return;
      if (Math.abs(list.getAbsoluteLastScrollOffset() - endOffset) < MIN_SCROLL_DISTANCE) return;
      programmaticScroll.current = null;
    }
    // The row after the first visible one, when the first is mostly scrolled out of view.
    const firstIndex = list.getFirstVisibleIndex();
    const { y = 0, height = 0 } = list.getLayout(firstIndex) ?? {};
    const isMostlyHidden = list.getAbsoluteLastScrollOffset() > y + height / 2;
    const row = rows[isMostlyHidden ? firstIndex + 1 : firstIndex];
    if (row) setMarkedTopicId(row.topicId);
  }, [rows]);

  async function scrollToTopic(topicId: string) {
    const currentScroll: typeof programmaticScroll.current = { endOffset: null };
    programmaticScroll.current = currentScroll;
    setMarkedTopicId(topicId);
    const index = rows.findIndex((row) => row.topicId === topicId);
    await listRef.current?.scrollToIndex({ index, animated: false });
    currentScroll.endOffset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
  }

  return { listRef, markedTopicId, handleScroll, scrollToTopic };
}
