import { cards, findCards, topics } from '@/lib/content/library';
import { createCardSelection } from '@/lib/sets/card-selection';
import { buildChecklistRows } from '@/lib/sets/checklist-rows';

describe('checklist rows', () => {
  const matches = findCards(['thing-bowl', 'want-water', 'thing-cow', 'want-no']);

  test('group interleaved search matches by part and topic, best match first', () => {
    const rows = buildChecklistRows(matches, () => true);

    expect(rows.map(({ key }) => key)).toEqual([
      'part:see',
      'topic:things-kitchen',
      'thing-bowl',
      'topic:things-farm-animals',
      'thing-cow',
      'part:want',
      'topic:want-basics',
      'want-water',
      'want-no',
    ]);
  });

  test('of a part or a collapsed topic act on its listed cards only', () => {
    const rows = buildChecklistRows(matches, () => false);

    expect(rows.map(({ key, cardIds }) => [key, cardIds])).toEqual([
      ['part:see', ['thing-bowl', 'thing-cow']],
      ['topic:things-kitchen', ['thing-bowl']],
      ['topic:things-farm-animals', ['thing-cow']],
      ['part:want', ['want-water', 'want-no']],
      ['topic:want-basics', ['want-water', 'want-no']],
    ]);
  });

  test('list cards for expanded topics only', () => {
    const rows = buildChecklistRows(matches, (topicId) => topicId === 'things-kitchen');

    expect(rows.filter(({ type }) => type === 'card').map(({ key }) => key)).toEqual([
      'thing-bowl',
    ]);
  });

  test('have a unique key for each part, topic and card of the library', () => {
    const keys = buildChecklistRows(cards, () => true).map(({ key }) => key);

    expect(new Set(keys).size).toBe(4 + topics.length + cards.length);
  });
});

describe('a card selection', () => {
  test('keeps cards that a change does not name', () => {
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
