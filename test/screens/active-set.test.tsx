import { screen } from 'expo-router/testing-library';
import { cards } from '@/lib/content/library';
import { createSetRecord, createSettingsRecord } from '../fakes/records';
import { renderAppWithRecords, restartApp } from '../support/app';
import { pressControl, typeText } from '../support/input';
import { openAdultMenu } from '../support/navigation';
import { getButton, getGridCardIds } from '../support/queries';

const EMPTY_PART_TEXT = 'No cards from this part in this set';
const LESSON_ACTIVE = createSettingsRecord({ activeSetId: 'lesson' });

function renderAppWithActiveSet(cardIds, name = 'Lesson 1') {
  return renderAppWithRecords([createSetRecord('lesson', name, cardIds), LESSON_ACTIVE]);
}

function getTab(name) {
  return screen.getByRole('tab', { name });
}

test('acceptance check 7: a new set of five "I feel" cards shows only those cards', async () => {
  const feelings = ['happy', 'sad', 'scared', 'angry', 'worried'];
  await renderAppWithRecords();
  await openAdultMenu();
  await pressControl('Sets');
  await pressControl('New set');
  await typeText('Set name', 'Lesson 1');
  for (const feeling of feelings) {
    await typeText('Search cards', `feel ${feeling}`);
    await pressControl(`I feel ${feeling}.`, 'checkbox');
  }
  await pressControl('Save');
  await pressControl('Lesson 1', 'radio');
  await pressControl('Return to child mode');

  for (const name of ['I know', 'I want', 'I see']) expect(getButton(name)).toBeDisabled();
  await pressControl('I feel');
  expect(getGridCardIds()).toEqual(feelings.map((feeling) => `mind-${feeling}`));
  expect(getTab('Body')).toBeDisabled();
});

describe('Home', () => {
  test('shows a 40-character set name without a line limit', async () => {
    const name = 'Bài học buổi sáng thứ hai của lớp Lá 1/2';
    await renderAppWithActiveSet(['want-water'], name);

    expect(screen.getByRole('heading', { name })).not.toHaveProp('numberOfLines');
  });

  test('shows the reason on the disabled tile of a part without cards', async () => {
    await renderAppWithActiveSet(['want-water']);

    expect(getButton('I see')).toHaveTextContent(`I see${EMPTY_PART_TEXT}`);
    expect(getButton('I want')).toHaveTextContent('I want');
  });

  test('does not open a disabled tile', async () => {
    await renderAppWithActiveSet(['want-water']);
    await pressControl('I see');

    expect(screen).toHavePathname('/');
  });

  test('shows all cards when the active set no longer exists', async () => {
    await renderAppWithRecords([LESSON_ACTIVE]);

    expect(screen.getByRole('heading', { name: 'All cards' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_PART_TEXT)).toBeNull();
  });

  test('names a set that was left active, until one tap in Sets restores all cards', async () => {
    const services = await renderAppWithRecords([createSetRecord('old', 'Old', ['want-water'])]);
    await openAdultMenu();
    await pressControl('Sets');
    await pressControl('Old', 'radio');
    await restartApp(services);
    expect(screen.getByRole('heading', { name: 'Old' })).toBeOnTheScreen();

    await openAdultMenu();
    await pressControl('Sets');
    await pressControl('All cards (no set)', 'radio');
    await pressControl('Return to child mode');
    expect(screen.getByRole('heading', { name: 'All cards' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_PART_TEXT)).toBeNull();
  });
});

describe('the grid', () => {
  test('keeps the built-in order and ignores unknown card ids', async () => {
    await renderAppWithActiveSet(['want-milk', 'retired-card', 'want-help', 'want-water']);
    await pressControl('I want');

    expect(getGridCardIds()).toEqual(['want-water', 'want-help', 'want-milk']);
  });

  test.each(['know-bowl-thing', 'know-bowl-purpose'])(
    'shows the question and both cards of the group of %s',
    async (cardId) => {
      await renderAppWithActiveSet([cardId]);
      await pressControl('I know');

      expect(screen.getByText('What do we eat our rice from?')).toBeOnTheScreen();
      expect(getGridCardIds()).toEqual(['know-bowl-thing', 'know-bowl-purpose']);
    },
  );

  test('opens on the first sub-tab that has cards', async () => {
    await renderAppWithActiveSet(['hearing-dog', 'colour-red']);
    await pressControl('I see');

    expect(getTab('Colours')).toBeSelected();
    expect(getGridCardIds()).toEqual(['colour-red']);
  });

  test('disables an empty sub-tab and keeps its position', async () => {
    await renderAppWithActiveSet(['hearing-dog', 'colour-red']);
    await pressControl('I see');

    const [things, colours, seeing, hearing] = screen.getAllByRole('tab');
    expect(things).toBeDisabled();
    expect(colours).toBeEnabled();
    expect(seeing).toBeDisabled();
    expect(hearing).toBeEnabled();
  });

  test('has only the topics of the set in its topic bar', async () => {
    const topicCards = cards.filter(({ topicId }) => /^want-(drinks|toys)$/.test(topicId));
    await renderAppWithActiveSet(topicCards.map((card) => card.id));
    await pressControl('I want');

    const topicTitles = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(topicTitles).toEqual(['Drinks', 'Toys']);
  });
});
