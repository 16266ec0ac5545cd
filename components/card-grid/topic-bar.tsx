import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getTopic } from '@/lib/content/library';
import { PictureTab } from './picture-tab';

const BUTTON_PITCH = 68;

interface TopicBarProps {
  topicIds: string[];
  markedTopicId: string | undefined;
  onSelect: (topicId: string) => void;
}

export function TopicBar({ topicIds, markedTopicId, onSelect }: TopicBarProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, width: 0 });
  const markedIndex = topicIds.findIndex((topicId) => topicId === markedTopicId);

  // Scrolls only as far as needed, so that a visible button never moves from under a finger.
  useEffect(() => {
    const { offset, width } = viewport.current;
    const start = Math.max(0, markedIndex - 1) * BUTTON_PITCH;
    const x = Math.min(start, Math.max(offset, start + BUTTON_PITCH - width));
    if (x !== offset) scrollView.current?.scrollTo({ x, animated: false });
  }, [markedIndex]);

  const [pinnedTab, ...scrollingTabs] = topicIds.map((topicId) => (
    <PictureTab
      key={topicId}
      item={getTopic(topicId)}
      isSelected={topicId === markedTopicId}
      onSelect={() => onSelect(topicId)}
    />
  ));

  return (
    <View
      role="tablist"
      aria-label={t('grid.topics')}
      className="flex-row justify-center gap-3 py-2 pl-4"
    >
      {pinnedTab}
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        className="grow-0"
        contentContainerClassName="gap-3 pr-4"
        onLayout={({ nativeEvent }) => (viewport.current.width = nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.x)}
      >
        {scrollingTabs}
      </ScrollView>
    </View>
  );
}
