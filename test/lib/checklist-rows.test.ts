import { cards, findCards, topics } from '@/lib/content/library';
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
