import { useMemo } from 'react';
import { useCardSearch } from '@/components/adult/use-card-search';
import { filterCards, type CardFilters } from '@/lib/content/card-filters';
import { getSetCards } from '@/lib/content/grid-rows';
import type { Card } from '@/lib/content/types';
import { getRecordingId } from '@/lib/storage/record-format';
import { useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectSet } from '@/lib/store/selectors';

export function useFilteredCards(query: string, filters: CardFilters): Card[] {
  const locale = useLocale();
  const matches = useCardSearch(query);
  const { photos, recordings } = useAppSelector((state) => state.records);
  const set = useAppSelector((state) => selectSet(state, filters.setId));
  // What the child sees with the set, which includes both cards of a question group.
  const setCardIds = useMemo(
    () => new Set(set ? getSetCards(set.cardIds).map((card) => card.id) : []),
    [set],
  );

  return useMemo(
    () =>
      filterCards(matches, filters, {
        isInSet: (cardId) => setCardIds.has(cardId),
        hasRecording: (cardId) => getRecordingId(cardId, locale) in recordings,
        hasPhoto: (cardId) => cardId in photos,
      }),
    [matches, filters, setCardIds, locale, recordings, photos],
  );
}
