import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChildPressable } from '@/components/child/child-pressable';
import { Text } from '@/components/ui/text';
import { getGroupsPerRow, type GridRow, type GroupCards } from '@/lib/content/grid-rows';
import { getLanguage, getQuestionText } from '@/lib/content/locale';
import type { Card } from '@/lib/content/types';
import { useAppDispatch, useLocale } from '@/lib/store/hooks';
import { playQuestion } from '@/lib/store/thunks/playback';
import type { GridLayout } from './grid-layout';
import { Highlight } from './highlight';
import { PictureCard } from './picture-card';

/** Equal columns. They are keyed by index so that a recycled row reuses its views. */
function Columns({ columnCount, children }: { columnCount: number; children: ReactNode[] }) {
  return (
    <View className="grow flex-row gap-3">
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} className="flex-1">
          {children[index]}
        </View>
      ))}
    </View>
  );
}

function renderCards(cards: Card[], layout: GridLayout): ReactNode[] {
  return cards.map((card, index) => <PictureCard key={index} card={card} layout={layout} />);
}

function QuestionGroupView({ group, cards, layout }: GroupCards & { layout: GridLayout }) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const pictureCards = renderCards(cards, layout);

  return (
    <>
      <ChildPressable
        accessibilityLanguage={getLanguage(locale)}
        className="mb-1.5 min-h-14 justify-center px-2.5"
        onSelect={() => dispatch(playQuestion(group))}
      >
        <Highlight id={group.id} />
        <Text className="font-bold text-lg text-part-foreground">
          {getQuestionText(group, locale)}
        </Text>
      </ChildPressable>
      {layout.columnCount === 1 ? (
        <View className="gap-3">{pictureCards}</View>
      ) : (
        <Columns columnCount={2}>{pictureCards}</Columns>
      )}
    </>
  );
}

interface GridRowViewProps {
  row: GridRow;
  layout: GridLayout;
}

export const GridRowView = memo(function GridRowView({ row, layout }: GridRowViewProps) {
  if (row.type === 'cards') {
    return (
      <View className="px-4 pt-3">
        <Columns columnCount={layout.columnCount}>{renderCards(row.cards, layout)}</Columns>
      </View>
    );
  }
  return (
    <View className="px-4 pt-1.5">
      <Columns columnCount={getGroupsPerRow(layout.columnCount)}>
        {row.groups.map((groupCards, index) => (
          <QuestionGroupView key={index} {...groupCards} layout={layout} />
        ))}
      </Columns>
    </View>
  );
});
