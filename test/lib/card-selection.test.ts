import { createCardSelection } from '@/lib/sets/card-selection';

describe('a card selection', () => {
  test('keeps cards that a change does not include', () => {
    const selection = createCardSelection(['unknown-card', 'want-no']);
    selection.setSelected(['want-no', 'want-water'], false);

    expect(selection.getCardIds()).toEqual(['unknown-card']);
  });

  test('counts the selected cards among the given ones', () => {
    const selection = createCardSelection(['want-no', 'thing-bowl']);

    expect(selection.countSelected(['want-no', 'want-water'])).toBe(1);
  });

  test('has changes when one card is swapped for another', () => {
    const selection = createCardSelection(['want-no']);
    selection.setSelected(['want-no'], false);
    selection.setSelected(['want-water'], true);

    expect(selection.hasChanges()).toBe(true);
  });

  test('has no changes once a change is undone', () => {
    const selection = createCardSelection(['want-no', 'want-water']);
    selection.setSelected(['want-no'], false);
    selection.setSelected(['want-no'], true);

    expect(selection.hasChanges()).toBe(false);
  });

  test('notifies a listener once per change, until it unsubscribes', () => {
    const selection = createCardSelection([]);
    const listener = jest.fn();
    const unsubscribe = selection.subscribe(listener);
    selection.setSelected(['want-no', 'want-water'], true);
    unsubscribe();
    selection.setSelected(['want-no'], false);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
