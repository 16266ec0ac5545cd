import { useSyncExternalStore } from 'react';
import type { CardSelection } from '@/lib/sets/card-selection';

/** How many of `cardIds` are selected. The component re-renders only when that count changes. */
export function useSelectedCount(selection: CardSelection, cardIds: readonly string[]): number {
  return useSyncExternalStore(selection.subscribe, () => selection.countSelected(cardIds));
}
