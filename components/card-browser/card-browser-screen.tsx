import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ADULT_LIST_PROPS, AdultScreen } from '@/components/adult/adult-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PanelSegment } from '@/components/ui/panel';
import { SearchInput } from '@/components/ui/search-input';
import { Text } from '@/components/ui/text';
import { NO_FILTERS } from '@/lib/content/card-filters';
import { useAppDispatch } from '@/lib/store/hooks';
import { cardEditorOpened } from '@/lib/store/slices/session';
import { CardRow } from './card-row';
import { FilterChips } from './filter-chips';
import { useFilteredCards } from './use-filtered-cards';

export function CardBrowserScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const cards = useFilteredCards(query, filters);
  const hasFilters = JSON.stringify(filters) !== JSON.stringify(NO_FILTERS);

  function openEditor(cardId: string) {
    Keyboard.dismiss();
    dispatch(cardEditorOpened(cards.map((card) => card.id)));
    router.navigate(`/adult/cards/${cardId}`);
  }

  const emptyState = hasFilters ? (
    <EmptyState title={t('common.noCardsFound')} body={t('browser.noFilterResults')}>
      <Button
        variant="outline"
        label={t('browser.clearFilters')}
        className="px-6"
        onPress={() => setFilters(NO_FILTERS)}
      />
    </EmptyState>
  ) : (
    <EmptyState title={t('common.noCardsFound')} body={t('common.noSearchResults')} />
  );

  return (
    <AdultScreen title={t('browser.title')}>
      <FlashList
        {...ADULT_LIST_PROPS}
        testID="card-list"
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === cards.length - 1}>
            <CardRow card={item} onPress={() => openEditor(item.id)} />
          </PanelSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <SearchInput query={query} onChange={setQuery} />
            <FilterChips filters={filters} onChange={setFilters} />
            {cards.length > 0 && (
              <Text accessibilityLiveRegion="polite" className="px-1 text-sm text-muted-foreground">
                {t('common.cardCount', { count: cards.length })}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={emptyState}
      />
    </AdultScreen>
  );
}
