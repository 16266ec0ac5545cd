import { fireEvent, screen } from 'expo-router/testing-library';
import { cards } from '@/lib/content/library';
import {
  createPhotoRecord,
  createRecordingRecord,
  createSetRecord,
  createSettingsRecord,
} from '../fakes/records';
import { advanceTime, renderAppWithRecords } from '../support/app';
import { recordAudio } from '../support/card-editor';
import { WATER_TEXT } from '../support/constants';
import { pressControl, typeText } from '../support/input';
import { openAdultMenu, renderRoute } from '../support/navigation';
import { getButton } from '../support/queries';
import { getStoredRecords } from '../support/stored-data';

const ROW_HEIGHT = 80;
const VIETNAMESE = createSettingsRecord({ language: 'vi' });
const LESSON = createSetRecord('lesson', 'Lesson 1', ['want-water', 'want-milk', 'mind-sad']);

function renderBrowser(records = []) {
  return renderRoute('/adult/cards', records);
}

async function chooseFilter(filterLabel, optionLabel) {
  await pressControl(RegExp(`^${filterLabel}(,|$)`));
  await pressControl(optionLabel, 'radio');
}

function queryRows() {
  return screen.queryAllByLabelText(/ · /);
}

/** Ignores the order, because the list recycles its cells. */
function expectRows(...sentences) {
  expect(queryRows()).toHaveLength(sentences.length);
  for (const sentence of sentences) expect(getButton(sentence)).toBeOnTheScreen();
}

function expectCardCount(predicate) {
  expect(screen.getByText(`${cards.filter(predicate).length} cards`)).toBeOnTheScreen();
}

test('the adult menu opens a virtualized list of every card', async () => {
  await renderAppWithRecords();
  await openAdultMenu();
  await pressControl('Browse and edit cards');

  expect(screen.getByText(`${cards.length} cards`)).toBeOnTheScreen();
  expect(queryRows().length).toBeLessThan(40);
});

test('a row is marked for its recording and its photo', async () => {
  const cardId = 'know-cup-thing';
  await renderBrowser([createRecordingRecord(cardId), createPhotoRecord(cardId)]);

  expect(getButton('This is a cup. I know · Eating, Has recording, Has photo')).toBeOnTheScreen();
  expect(getButton('This is a bowl. I know · Eating')).toBeOnTheScreen();
});

test('the scroll position survives a visit to the editor', async () => {
  await renderBrowser();
  fireEvent.scroll(screen.getByTestId('card-list'), {
    nativeEvent: { contentOffset: { y: 100 * ROW_HEIGHT } },
  });
  await advanceTime(1000);
  await pressControl(cards[100].textEn);
  await pressControl('Back');

  expect(getButton(cards[100].textEn)).toBeOnTheScreen();
});

describe('search', () => {
  test.each(['nuoc dua', ' NƯỚC  DỪA ', 'nước dừa'.normalize('NFD')])(
    'for "%s" finds "nước dừa"',
    async (query) => {
      await renderBrowser([VIETNAMESE]);
      await typeText('Tìm thẻ', query);

      expect(getButton('Con muốn uống nước dừa.')).toBeOnTheScreen();
    },
  );

  test('matches the wording of the other dialect and shows the current one', async () => {
    await renderBrowser([VIETNAMESE]);
    await typeText('Tìm thẻ', 'muỗng xúc');

    expect(getButton('Cái thìa dùng để xúc cơm.')).toBeOnTheScreen();
  });

  test('lists a match with the typed tone marks first', async () => {
    await renderBrowser([VIETNAMESE]);
    await typeText('Tìm thẻ', 'bơ');
    await pressControl('Đây là quả bơ.');

    expect(screen.getByText(/^1\D+\d+$/)).toBeOnTheScreen();
  });

  test('without a match shows the empty state until it is cleared', async () => {
    await renderBrowser();
    await typeText('Search cards', '.*[zzz');
    expect(screen.getByText('No cards found')).toBeOnTheScreen();
    await pressControl('Clear search');

    expect(screen.getByText(`${cards.length} cards`)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('narrow by part, then sub-category, then topic', async () => {
    await renderBrowser();
    await chooseFilter('Part', 'I feel');
    expectCardCount((card) => card.partId === 'feel');
    await chooseFilter('Sub-category', 'Mind');
    expectCardCount((card) => card.subcategoryId === 'mind');
    await chooseFilter('Topic', 'Likes');
    expectCardCount((card) => card.topicId === 'mind-likes');
  });

  test('drop the topic when the part changes', async () => {
    await renderBrowser();
    await chooseFilter('Part', 'I want');
    await chooseFilter('Topic', 'Drinks');
    await chooseFilter('Part', 'I know');

    expectCardCount((card) => card.partId === 'know');
  });

  test('count a recording only in the current locale', async () => {
    const southernRecording = createRecordingRecord('want-milk', 'vi-S');
    await renderBrowser([createRecordingRecord('want-water', 'en'), southernRecording]);
    await pressControl('Has recording', 'checkbox');

    expectRows(WATER_TEXT);
  });

  test('combine with each other and with the search', async () => {
    const photos = ['want-no', 'want-milk', 'want-soy-milk', 'thing-milk'].map(createPhotoRecord);
    await renderBrowser([...photos, createRecordingRecord('want-soy-milk')]);
    await chooseFilter('Part', 'I want');
    await pressControl('Has photo', 'checkbox');
    await pressControl('No recording yet', 'checkbox');
    await typeText('Search cards', 'milk');

    expectRows('I want some milk.');
  });

  test('show the cards of one set, including both cards of a question group', async () => {
    await renderBrowser([LESSON, createSetRecord('cup', 'Cup', ['know-cup-thing', 'want-water'])]);
    await chooseFilter('Set', 'Cup');

    expectRows('This is a cup.', 'A cup is for drinking water.', WATER_TEXT);
  });

  test('without a match offer Clear filters', async () => {
    await renderBrowser();
    await pressControl('Has photo', 'checkbox');
    await pressControl('Clear filters');

    expect(screen.getByText(`${cards.length} cards`)).toBeOnTheScreen();
  });

  test('and the search survive a visit to the editor', async () => {
    await renderBrowser([LESSON]);
    await chooseFilter('Set', 'Lesson 1');
    await typeText('Search cards', 'want');
    await pressControl(WATER_TEXT);
    await pressControl('Next');
    await pressControl('Back');

    expect(screen.getByLabelText('Search cards')).toHaveDisplayValue('want');
    expectRows(WATER_TEXT, 'I want some milk.');
  });
});

describe('Previous and Next', () => {
  async function openUnrecordedLessonCards() {
    const services = await renderBrowser([LESSON]);
    await chooseFilter('Set', 'Lesson 1');
    await pressControl('No recording yet', 'checkbox');
    await pressControl(WATER_TEXT);
    return services;
  }

  function getRecordedCardIds(services) {
    return getStoredRecords(services, 'recording').map(({ cardId }) => cardId);
  }

  test('skip no card of "No recording yet", at three taps a card', async () => {
    const services = await openUnrecordedLessonCards();
    await recordAudio(1000);
    await pressControl('Next');
    await recordAudio(1000);
    await pressControl('Next');
    await recordAudio(1000);

    expect(getRecordedCardIds(services)).toEqual(LESSON.data.cardIds);
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  test('return to a card that no longer matches the filter', async () => {
    await openUnrecordedLessonCards();
    await recordAudio(1000);
    await pressControl('Next');
    await pressControl('Previous');

    expect(screen.getByRole('heading', { name: WATER_TEXT })).toBeOnTheScreen();
  });

  test('are disabled at the ends of the list', async () => {
    await openUnrecordedLessonCards();
    expect(getButton('Previous')).toBeDisabled();
    await pressControl('Next');
    await pressControl('Next');

    expect(getButton('Next')).toBeDisabled();
  });

  test('save a running recording to the card that it was started on', async () => {
    const services = await openUnrecordedLessonCards();
    await pressControl('Record');
    await advanceTime(1000);
    await pressControl('Next');

    expect(getRecordedCardIds(services)).toEqual(['want-water']);
    expect(screen.getByRole('heading', { name: 'I want some milk.' })).toBeOnTheScreen();
  });

  test('stay on a card whose running recording cannot be saved', async () => {
    const { mediaStore } = await openUnrecordedLessonCards();
    mediaStore.isFull = true;
    await pressControl('Record');
    await advanceTime(1000);
    await pressControl('Next');

    expect(screen.getByRole('heading', { name: WATER_TEXT })).toBeOnTheScreen();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  test('leave the list up to date after Back', async () => {
    await openUnrecordedLessonCards();
    await recordAudio(1000);
    await pressControl('Back');

    expectRows('I want some milk.', 'I feel sad.');
  });
});
