import { screen } from 'expo-router/testing-library';
import { cards } from '@/lib/content/library';
import { createSetRecord } from '../fakes/records';
import { WATER_TEXT } from '../support/constants';
import { pressControl, typeText } from '../support/input';
import { renderRoute } from '../support/navigation';
import { getStoredRecords } from '../support/stored-data';

const BASIC_NEEDS = ['want-no', 'want-help', 'want-toilet', 'body-hurts-here'];
const ADD_BASIC_NEEDS = 'Add these four cards';

function renderSetEditor(cardIds) {
  return renderRoute('/adult/sets/lesson', [createSetRecord('lesson', 'Lesson 1', cardIds)]);
}

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

function getCardIds(predicate) {
  return cards.filter(predicate).map((card) => card.id);
}

async function expectSavedCardIds(services, expectedCardIds) {
  await pressControl('Save');
  const [{ cardIds }] = getStoredRecords(services, 'set');
  expect(new Set(cardIds)).toEqual(new Set(expectedCardIds));
}

describe('select-all', () => {
  test('shows a partial state for the part and the topic of a selected card', async () => {
    await renderSetEditor(['know-cup-thing']);

    expect(getCheckbox('I know, Select all')).toBePartiallyChecked();
    expect(getCheckbox('Eating, Select all')).toBePartiallyChecked();
    expect(getCheckbox('Washing, Select all')).not.toBePartiallyChecked();
  });

  test.each([
    ['part', 'I know', (card) => card.partId === 'know'],
    ['topic', 'Eating', (card) => card.topicId === 'know-eating'],
  ])('completes a partly selected %s', async (_level, title, isIncluded) => {
    const services = await renderSetEditor(['know-cup-thing']);
    await pressControl(`${title}, Select all`, 'checkbox');

    expect(getCheckbox(`${title}, Deselect all`)).toBeChecked();
    await expectSavedCardIds(services, getCardIds(isIncluded));
  });

  test('deselects a fully selected part and no other', async () => {
    const knowCardIds = getCardIds((card) => card.partId === 'know');
    const services = await renderSetEditor([...knowCardIds, 'want-water']);
    await pressControl('I know, Deselect all', 'checkbox');

    await expectSavedCardIds(services, ['want-water']);
  });

  test('during a search adds only the matches and keeps the hidden selection', async () => {
    const services = await renderSetEditor(['mind-sad']);
    await typeText('Search cards', 'milk');
    await pressControl('I want, Select all', 'checkbox');

    const matchIds = getCardIds((card) => card.partId === 'want' && /milk/.test(card.textEn));
    await expectSavedCardIds(services, ['mind-sad', ...matchIds]);
  });

  test('during a search removes only the matches', async () => {
    const services = await renderSetEditor(['want-milk', 'want-coconut-water']);
    await typeText('Search cards', 'coconut');
    await pressControl('I want, Deselect all', 'checkbox');

    await expectSavedCardIds(services, ['want-milk']);
  });
});

test('a search without a match shows the empty state', async () => {
  await renderSetEditor(['want-water']);
  await typeText('Search cards', 'zzz');

  expect(screen.getByText('No cards found')).toBeOnTheScreen();
});

describe('Only selected', () => {
  test('lists the selected cards and no other', async () => {
    await renderSetEditor(['want-water', 'mind-sad']);
    await pressControl('Only selected', 'checkbox');

    expect(screen.getAllByRole('checkbox', { name: /\.$/ })).toHaveLength(2);
    expect(getCheckbox(WATER_TEXT)).toBeChecked();
    expect(getCheckbox('I feel sad.')).toBeChecked();
  });

  test('keeps a card in view after it is unchecked', async () => {
    await renderSetEditor(['want-water', 'mind-sad']);
    await pressControl('Only selected', 'checkbox');
    await pressControl(WATER_TEXT, 'checkbox');

    expect(getCheckbox(WATER_TEXT)).not.toBeChecked();
  });

  test('says how to choose cards when none is selected', async () => {
    await renderRoute('/adult/sets/new');
    await pressControl('Only selected', 'checkbox');

    expect(screen.getByText(/Turn off Only selected/)).toBeOnTheScreen();
  });
});

describe('the basic needs', () => {
  test('are never added automatically', async () => {
    const services = await renderSetEditor(['want-water']);

    await expectSavedCardIds(services, ['want-water']);
  });

  test('are added by one button while any of the four is missing', async () => {
    const services = await renderSetEditor(['want-water', 'want-help']);
    await pressControl(ADD_BASIC_NEEDS);

    await expectSavedCardIds(services, ['want-water', ...BASIC_NEEDS]);
  });

  test('are not offered to a set that has all four', async () => {
    await renderSetEditor(BASIC_NEEDS);

    expect(screen.queryByText(ADD_BASIC_NEEDS)).toBeNull();
  });

  test('appear in Only selected when they are added', async () => {
    await renderSetEditor(['want-water']);
    await pressControl('Only selected', 'checkbox');
    await pressControl(ADD_BASIC_NEEDS);

    expect(getCheckbox('It hurts here.')).toBeChecked();
  });
});

test('an unknown card id is not counted, and is kept by a save', async () => {
  const services = await renderSetEditor(['want-water', 'retired-card']);
  await pressControl(ADD_BASIC_NEEDS);

  expect(screen.getByText('5 cards selected')).toBeOnTheScreen();
  await expectSavedCardIds(services, ['want-water', 'retired-card', ...BASIC_NEEDS]);
});

test('checking a card re-renders its row and its two headers, and no other row', async () => {
  await renderSetEditor(['want-water']);
  await pressControl('Eating');
  // An element receives a new props object whenever its row renders.
  const previousProps = new Map(screen.getAllByRole('checkbox').map((row) => [row, row.props]));
  await pressControl('This is a cup.', 'checkbox');

  const renderedRows = screen
    .getAllByRole('checkbox')
    .filter((row) => row.props !== previousProps.get(row));
  expect(renderedRows).toHaveLength(3);
  for (const name of ['I know, Select all', 'Eating, Select all', 'This is a cup.']) {
    expect(renderedRows.includes(getCheckbox(name))).toBe(true);
  }
});
