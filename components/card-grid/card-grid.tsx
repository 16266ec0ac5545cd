import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { buildGridRows, type GridRow } from '@/lib/content/grid-rows';
import type { Card } from '@/lib/content/types';
import { useGridLayout } from './grid-layout';
import { GridRowView } from './grid-row';
import { TopicBar } from './topic-bar';
import { useTopicScroll } from './use-topic-scroll';

const MAX_CARDS_WITHOUT_TOPIC_BAR = 12;
const CONTENT_STYLE = { paddingTop: 4, paddingBottom: 16 };

const getRowKey = (row: GridRow) => row.key;
const getRowType = (row: GridRow) => row.type;

export function CardGrid({ cards }: { cards: readonly Card[] }) {
  const layout = useGridLayout();
  const rows = useMemo(() => buildGridRows(cards, layout.columnCount), [cards, layout.columnCount]);
  const topicIds = useMemo(() => [...new Set(rows.map((row) => row.topicId))], [rows]);
  const { listRef, markedTopicId, handleScroll, scrollToTopic } = useTopicScroll(rows);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<GridRow>) => <GridRowView row={item} layout={layout} />,
    [layout],
  );

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-tile bg-grid">
        <FlashList
          ref={listRef}
          testID="card-grid"
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          contentContainerStyle={CONTENT_STYLE}
          onScroll={handleScroll}
        />
      </View>
      {topicIds.length > 1 && cards.length > MAX_CARDS_WITHOUT_TOPIC_BAR && (
        <TopicBar
          topicIds={topicIds}
          markedTopicId={markedTopicId}
          onSelect={(topicId) => void scrollToTopic(topicId)}
        />
      )}
    </>
  );
}
