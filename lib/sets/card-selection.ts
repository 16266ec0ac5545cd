export type CardSelection = ReturnType<typeof createCardSelection>;

/**
 * The checked cards of a set being edited. It lives outside React state so that each row can
 * subscribe to its own cards. Ids that name no card of this release are kept.
 */
export function createCardSelection(initialCardIds: readonly string[]) {
  const selectedIds = new Set(initialCardIds);
  const initialCount = selectedIds.size;
  const listeners = new Set<() => void>();

  return {
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getCardIds: () => [...selectedIds],
    countSelected: (cardIds: readonly string[]) =>
      cardIds.reduce((count, cardId) => count + Number(selectedIds.has(cardId)), 0),
    hasChanges: () =>
      selectedIds.size !== initialCount || initialCardIds.some((id) => !selectedIds.has(id)),
    setSelected(cardIds: readonly string[], isSelected: boolean) {
      for (const cardId of cardIds) {
        if (isSelected) selectedIds.add(cardId);
        else selectedIds.delete(cardId);
      }
      listeners.forEach((listener) => listener());
    },
  };
}
