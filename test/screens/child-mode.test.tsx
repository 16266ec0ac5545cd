import { fireEvent, screen, within } from 'expo-router/testing-library';
import SoundManager from 'react-native/Libraries/Components/Sound/SoundManager';
import { cards } from '@/lib/content/library';
import { createSetRecord } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { advanceTime, renderApp, renderAppWithSettings, restartApp } from '../support/app';
import { WATER_TEXT } from '../support/constants';
import { chooseOption, pressControl } from '../support/input';
import { openSettings, returnToChildMode } from '../support/navigation';
import { describeOnPlatform } from '../support/platform';
import { getButton, getTexts } from '../support/queries';
import { cancelTouch, endTouch, holdTouch, startTouch, tapElement } from '../support/touch';

const HELP_TEXT = 'Please help me.';

const mockRenderedCardIds = new Set();

// The real card, in a profiler that reports each commit of the card or of anything inside it.
jest.mock('@/components/card-grid/picture-card', () => {
  const { Profiler } = jest.requireActual('react');
  const { PictureCard } = jest.requireActual('@/components/card-grid/picture-card');
  return {
    PictureCard: (props) => (
      <Profiler id={props.card.id} onRender={(cardId) => mockRenderedCardIds.add(cardId)}>
        <PictureCard {...props} />
      </Profiler>
    ),
  };
});

const queryHighlight = (id) => screen.queryByTestId(`highlight-${id}`);

async function renderGrid(partTitle, services = createFakeServices()) {
  await renderApp(services);
  await pressControl(partTitle);
  return services;
}

test('acceptance check 1: the water card shows and speaks its Northern sentence on first launch', async () => {
  const { speaker } = await renderGrid('Con muốn', createFakeServices({ deviceLanguage: 'vi' }));
  await pressControl('Con muốn uống nước.');

  expect(screen.getByText('Con muốn uống nước.')).toBeOnTheScreen();
  expect(speaker.calls.at(-1)).toMatchObject({ text: 'Con muốn uống nước.', locale: 'vi-N' });
});

test('acceptance check 2: after a switch to Southern, the bowl card shows and speaks "chén"', async () => {
  const { speaker } = await renderGrid('Con biết', createFakeServices({ deviceLanguage: 'vi' }));
  expect(screen.getByText('Đây là cái bát.')).toBeOnTheScreen();
  await pressControl('Quay lại');
  await openSettings();
  await chooseOption('Vùng miền', 'Miền Nam');
  await returnToChildMode();
  await pressControl('Con biết');
  await pressControl('Đây là cái chén.');

  expect(screen.getByText('Đây là cái chén.')).toBeOnTheScreen();
  expect(speaker.calls.at(-1)).toMatchObject({ text: 'Đây là cái chén.', locale: 'vi-S' });
});

test('acceptance check 5: with sound off a card highlights without sound, also after a restart', async () => {
  const services = await renderGrid('I want');
  await pressControl('Sound on');
  await pressControl(WATER_TEXT);
  expect(queryHighlight('want-water')).toBeOnTheScreen();

  await restartApp(services);
  await pressControl('I want');
  await pressControl(WATER_TEXT);

  expect(getButton('Sound off')).toBeOnTheScreen();
  expect(services.speaker.getSpokenTexts()).toEqual([]);
});

test('acceptance check 12: each of 20 quick taps restarts the sentence, and nothing counts them', async () => {
  const { speaker } = await renderGrid('I want');
  const textsBeforeTaps = getTexts();
  const card = getButton(WATER_TEXT);
  for (let index = 0; index < 20; index += 1) await holdTouch(card, 160);

  expect(speaker.calls.map(({ type }) => type)).toEqual(Array(20).fill(['stop', 'speak']).flat());
  expect(textsBeforeTaps).toContain(WATER_TEXT);
  expect(getTexts()).toEqual(textsBeforeTaps);
});

describe('a tap on a card', () => {
  test('calls the speaker synchronously, before any card renders', async () => {
    const { speaker } = await renderGrid('I want');
    const renderCountsAtSpeak = [];
    speaker.speak = async () => renderCountsAtSpeak.push(mockRenderedCardIds.size);
    mockRenderedCardIds.clear();
    fireEvent.press(getButton(WATER_TEXT));

    expect(renderCountsAtSpeak).toEqual([0]);
  });

  test('re-renders only that card and the one highlighted before', async () => {
    await renderGrid('I want');
    await pressControl(WATER_TEXT);
    mockRenderedCardIds.clear();
    await tapElement(getButton(HELP_TEXT));

    expect(mockRenderedCardIds).toEqual(new Set(['want-water', 'want-help']));
  });

  test('highlights it until one second after the latest tap', async () => {
    await renderGrid('I want');
    await pressControl(WATER_TEXT);
    await advanceTime(600);
    await pressControl(WATER_TEXT);
    await advanceTime(999);
    expect(queryHighlight('want-water')).toBeOnTheScreen();

    await advanceTime(1);
    expect(queryHighlight('want-water')).toBeNull();
  });

  test.each([
    ['is ignored 149 ms after a tap on the same card', 149, WATER_TEXT, [WATER_TEXT]],
    ['speaks 150 ms after a tap on the same card', 150, WATER_TEXT, [WATER_TEXT, WATER_TEXT]],
    ['speaks immediately after a tap on another card', 0, HELP_TEXT, [WATER_TEXT, HELP_TEXT]],
  ])('%s', async (_title, intervalMs, secondCardText, expectedTexts) => {
    const { speaker } = await renderGrid('I want');
    await pressControl(WATER_TEXT);
    await advanceTime(intervalMs);
    await pressControl(secondCardText);

    expect(speaker.getSpokenTexts()).toEqual(expectedTexts);
  });

  test('that is held speaks once, on release', async () => {
    const { speaker } = await renderGrid('I want');
    startTouch(getButton(WATER_TEXT));
    await advanceTime(3000);
    expect(speaker.getSpokenTexts()).toEqual([]);

    endTouch(getButton(WATER_TEXT));
    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test('that turns into a scroll speaks nothing', async () => {
    const { speaker } = await renderGrid('I want');
    startTouch(getButton(WATER_TEXT));
    cancelTouch(getButton(WATER_TEXT));
    await advanceTime(1000);

    expect(speaker.getSpokenTexts()).toEqual([]);
  });

  describeOnPlatform('android', () => {
    test("does not play the system's touch sound", async () => {
      const playTouchSound = jest.spyOn(SoundManager, 'playTouchSound');
      await renderGrid('I want');
      playTouchSound.mockClear();
      await tapElement(getButton(WATER_TEXT));

      expect(playTouchSound).not.toHaveBeenCalled();
    });
  });
});

test('Sound off stops the sentence immediately', async () => {
  const { speaker } = await renderGrid('I want');
  await pressControl(WATER_TEXT);
  fireEvent.press(getButton('Sound on'));

  expect(speaker.calls.at(-1)).toEqual({ type: 'stop' });
  await advanceTime();
});

test('a question is followed by its thing card and its purpose card', async () => {
  await renderGrid('I know');
  const buttons = within(screen.getByTestId('card-grid')).getAllByRole('button');

  expect(buttons[0]).toHaveTextContent('What do we drink water from?');
  expect(buttons[1]).toHaveTextContent('This is a cup.');
  expect(buttons[2]).toHaveTextContent('A cup is for drinking water.');
});

test('a tap on a question speaks it', async () => {
  const { speaker } = await renderGrid('I know');
  await pressControl('What do we drink water from?');

  expect(speaker.getSpokenTexts()).toEqual(['What do we drink water from?']);
});

test.each([
  ['I feel', ['Body', 'Mind']],
  ['I see', ['Things', 'Colours', 'Seeing', 'Hearing']],
])('"%s" has the sub-tabs %j, and opens on the first', async (partTitle, expectedTitles) => {
  await renderGrid(partTitle);
  const tabs = within(screen.getByLabelText(partTitle)).getAllByRole('tab');

  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual(expectedTitles);
  expect(tabs[0]).toBeSelected();
});

test('a sub-tab replaces the cards with its own', async () => {
  await renderGrid('I feel');
  await pressControl('Mind', 'tab');

  expect(getButton('I feel happy.')).toBeOnTheScreen();
  expect(screen.queryByText('It hurts here.')).toBeNull();
});

test.each([
  ['shows for 13 cards of two topics', { 'want-basics': 12, 'want-meals': 1 }, 1],
  ['is absent for 12 cards of two topics', { 'want-basics': 11, 'want-meals': 1 }, 0],
  ['is absent for 13 cards of one topic', { 'want-meals': 13 }, 0],
])('the topic bar %s', async (_title, cardCountsByTopicId, expectedBarCount) => {
  const setCards = Object.entries(cardCountsByTopicId).flatMap(([topicId, cardCount]) =>
    cards.filter((card) => card.topicId === topicId).slice(0, cardCount),
  );
  const cardIds = setCards.map(({ id }) => id);
  await renderAppWithSettings({ activeSetId: 'a' }, [createSetRecord('a', 'Lesson', cardIds)]);
  await pressControl('I want');

  expect(screen.queryAllByLabelText('Topics')).toHaveLength(expectedBarCount);
});

test.each([
  ['the second half of a double tap on a tile speaks nothing', 0, { pageX: 105, pageY: 305 }, []],
  ['a quick tap away from the tile speaks', 0, { pageX: 280, pageY: 300 }, [WATER_TEXT]],
  ['a later tap where the tile was speaks', 500, { pageX: 100, pageY: 300 }, [WATER_TEXT]],
])('%s', async (_title, intervalMs, secondPoint, expectedTexts) => {
  const { speaker } = await renderApp();
  // The previous test's touch must not count as the first half.
  await advanceTime(1000);
  await tapElement(getButton('I want'), { pageX: 100, pageY: 300 });
  await advanceTime(intervalMs);
  await tapElement(getButton(WATER_TEXT), secondPoint);

  expect(speaker.getSpokenTexts()).toEqual(expectedTexts);
});

test('two presses on a tile open one grid', async () => {
  await renderApp();
  const tile = getButton('I want');
  fireEvent.press(tile);
  fireEvent.press(tile);
  await advanceTime();

  expect(screen.getAllByTestId('card-grid', { includeHiddenElements: true })).toHaveLength(1);
});
