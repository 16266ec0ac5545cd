import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ADULT_LIST_PROPS } from '@/components/adult/adult-screen';
import { useCardSearch } from '@/components/adult/use-card-search';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PanelSegment } from '@/components/ui/panel';
import { SearchInput } from '@/components/ui/search-input';
import type { CardSelection } from '@/lib/sets/card-selection';
import { buildChecklistRows, type ChecklistRow } from '@/lib/sets/checklist-rows';
import { BasicNeedsOffer } from './basic-needs-offer';
import { ChecklistRowView } from './checklist-row';

const SEARCH_GAP = 12;

interface CardChecklistProps {
  selection: CardSelection;
  /** Scrolls away with the list, which leaves room for the rows above the keyboard. */
  header: ReactNode;
}

export function CardChecklist({ selection, header }: CardChecklistProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A snapshot, so that a card that is unchecked by mistake stays in view.
  const [onlyCardIds, setOnlyCardIds] = useState<Set<string> | null>(null);
  // Topics start collapsed in the whole library and expanded in a narrowed list.
  const [toggledTopicIds, setToggledTopicIds] = useState<string[]>([]);
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const heightAboveSearch = useRef(0);
  const matches = useCardSearch(query);
  const isNarrowed = query.trim() !== '' || onlyCardIds !== null;

  const rows = useMemo(
    () =>
      buildChecklistRows(
        onlyCardIds ? matches.filter((card) => onlyCardIds.has(card.id)) : matches,
        (topicId) => isNarrowed !== toggledTopicIds.includes(topicId),
      ),
    [matches, onlyCardIds, isNarrowed, toggledTopicIds],
  );

  const toggleTopic = useCallback((topicId: string) => {
    setToggledTopicIds((ids) =>
      ids.includes(topicId) ? ids.filter((id) => id !== topicId) : [...ids, topicId],
    );
  }, []);

  function changeQuery(newQuery: string) {
    setQuery(newQuery);
    setToggledTopicIds([]);
  }

  // Otherwise the keyboard covers the matches on a small phone.
  function scrollSearchToTop() {
    listRef.current?.scrollToOffset({
      offset: heightAboveSearch.current + SEARCH_GAP,
      animated: false,
    });
  }

  function toggleOnlySelected() {
    setOnlyCardIds(onlyCardIds ? null : new Set(selection.getCardIds()));
    setToggledTopicIds([]);
  }

  return (
    <FlashList
      {...ADULT_LIST_PROPS}
      ref={listRef}
      testID="card-checklist"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ChecklistRowView row={item} selection={selection} onToggleTopic={toggleTopic} />
        </PanelSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <View
            className="gap-3"
            onLayout={({ nativeEvent }) => (heightAboveSearch.current = nativeEvent.layout.height)}
          >
            {header}
            <BasicNeedsOffer
              selection={selection}
              onAdd={() => onlyCardIds && setOnlyCardIds(new Set(selection.getCardIds()))}
            />
          </View>
          <SearchInput query={query} onChange={changeQuery} onFocus={scrollSearchToTop} />
          <View className="flex-row">
            <Chip
              icon={ListChecks}
              label={t('setEditor.onlySelected')}
              isActive={onlyCardIds !== null}
              onPress={toggleOnlySelected}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          title={t('common.noCardsFound')}
          body={t(onlyCardIds ? 'setEditor.nothingSelected' : 'common.noSearchResults')}
        />
      }
    />
  );
}
