import { useMemo } from 'react';
import { cards } from '@/lib/content/library';
import { createCardSearch } from '@/lib/content/search';
import type { Card } from '@/lib/content/types';
import { useSetting } from '@/lib/store/hooks';

/** The cards that match `query` in the current language, best match first. */
export function useCardSearch(query: string): readonly Card[] {
  const language = useSetting('language');
  const searchCards = useMemo(() => createCardSearch(cards, language), [language]);
  return useMemo(() => searchCards(query), [searchCards, query]);
}
