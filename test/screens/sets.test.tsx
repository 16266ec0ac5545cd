import { screen } from 'expo-router/testing-library';
import { cards } from '@/lib/content/library';
import { createPhotoRecord, createSetRecord, createSettingsRecord } from '../fakes/records';
import { restartApp } from '../support/app';
import { fireLongPress, pressControl, pressInDialog, typeText } from '../support/input';
import { renderRoute } from '../support/navigation';
import { getButton } from '../support/queries';
import { getStoredRecords } from '../support/stored-data';

const LESSON = createSetRecord('lesson', 'Lesson 1', ['want-water', 'mind-sad']);
const MEALS = createSetRecord('meals', 'Meals', ['want-milk']);
const LESSON_ACTIVE = createSettingsRecord({ activeSetId: 'lesson' });
const NO_SET_LABEL = 'All cards (no set)';

function renderSets(records = []) {
  return renderRoute('/adult/sets', records);
}

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

async function chooseAction(setName, actionLabel) {
  await pressControl(`Actions for ${setName}`);
  await pressControl(actionLabel);
}

async function deleteSet(setName) {
  await chooseAction(setName, 'Delete');
  await pressInDialog(`Delete the set "${setName}"?`, 'Delete');
}

function getStoredNames(services) {
  return getStoredRecords(services, 'set').map(({ name }) => name);
}

test('without sets, all cards are active and the screen says what sets are for', async () => {
  await renderSets();

  expect(getRadio(NO_SET_LABEL)).toBeChecked();
  expect(screen.getByText(/A set shows your child only the cards you choose/)).toBeOnTheScreen();
});

test('a row counts only the cards that exist', async () => {
  await renderSets([createSetRecord('old', 'Old', ['want-water', 'retired-card'])]);

  expect(getRadio('Old')).toHaveTextContent('Old1 card');
});

test('a row shows the pictures of its cards', async () => {
  await renderSets([LESSON, createPhotoRecord('mind-sad')]);

  expect(getRadio('Lesson 1')).toContainElement(screen.getByTestId('photo-mind-sad'));
});

test('one tap makes a set the only active entry', async () => {
  await renderSets([LESSON, MEALS, LESSON_ACTIVE]);
  await pressControl('Meals', 'radio');

  expect(screen.getByRole('radio', { checked: true })).toBe(getRadio('Meals'));
});

test('Return to child mode opens Home, which names the active set', async () => {
  await renderSets([LESSON]);
  await pressControl('Lesson 1', 'radio');
  await pressControl('Return to child mode');

  expect(screen.getByRole('heading', { name: 'Lesson 1' })).toBeOnTheScreen();
  expect(getButton('I want')).toBeEnabled();
});

test.each([
  ['a long press', () => fireLongPress('set-lesson')],
  ['the menu button', () => pressControl('Actions for Lesson 1')],
])('%s offers edit, rename, duplicate and delete', async (_trigger, openMenu) => {
  await renderSets([LESSON, MEALS]);
  await openMenu();

  expect(screen.getByRole('heading', { name: 'Lesson 1' })).toBeOnTheScreen();
  for (const name of ['Edit', 'Rename', 'Duplicate', 'Delete']) {
    expect(getButton(name)).toBeOnTheScreen();
  }
});

describe('Rename', () => {
  async function renameLesson(name) {
    await chooseAction('Lesson 1', 'Rename');
    await typeText('Set name', name);
    await pressControl('Save');
  }

  test('stores the trimmed name and keeps the cards', async () => {
    const services = await renderSets([LESSON]);
    await renameLesson('  Monday ');

    expect(getRadio('Monday')).toBeOnTheScreen();
    expect(getStoredRecords(services, 'set')).toMatchObject([
      { id: 'lesson', name: 'Monday', cardIds: LESSON.data.cardIds },
    ]);
  });

  test('rejects the name of another set', async () => {
    const services = await renderSets([LESSON, MEALS]);
    await renameLesson('MEALS');

    expect(screen.getByText('Name already used')).toBeOnTheScreen();
    expect(getStoredNames(services)).toEqual(['Lesson 1', 'Meals']);
  });

  test('keeps the stored name and the typed one when the save fails', async () => {
    const services = await renderSets([LESSON]);
    services.keyValueStore.failsToWrite = true;
    await renameLesson('Monday');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set name')).toHaveDisplayValue('Monday');
    expect(getStoredNames(services)).toEqual(['Lesson 1']);
  });
});

test('Duplicate gives each copy an unused name and the same cards', async () => {
  await renderSets([LESSON]);
  await chooseAction('Lesson 1', 'Duplicate');
  await chooseAction('Lesson 1', 'Duplicate');

  expect(getRadio('Lesson 1 (copy)')).toHaveTextContent(/2 cards/);
  expect(getRadio('Lesson 1 (copy 2)')).toHaveTextContent(/2 cards/);
});

describe('Delete', () => {
  test('acceptance check 9: deleting the active set restores all cards', async () => {
    const services = await renderSets([LESSON, LESSON_ACTIVE]);
    await deleteSet('Lesson 1');
    await pressControl('Return to child mode');

    expect(screen.getByRole('heading', { name: 'All cards' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { disabled: true })).toBeNull();
    expect(JSON.parse(services.keyValueStore.disk.get('settings')).data.activeSetId).toBeNull();
    await pressControl('I want');
    expect(getButton('Please help me.')).toBeOnTheScreen();
  });

  test('of another set leaves the active set active', async () => {
    const services = await renderSets([LESSON, MEALS, LESSON_ACTIVE]);
    await deleteSet('Meals');

    expect(getRadio('Lesson 1')).toBeChecked();
    expect(getStoredNames(services)).toEqual(['Lesson 1']);
  });

  test('keeps the set when the confirmation is cancelled', async () => {
    const services = await renderSets([LESSON]);
    await chooseAction('Lesson 1', 'Delete');
    await pressControl('Cancel');

    expect(getStoredNames(services)).toEqual(['Lesson 1']);
  });

  test('keeps the set and shows a notice when storage fails', async () => {
    const { keyValueStore } = await renderSets([LESSON, LESSON_ACTIVE]);
    keyValueStore.failsToWrite = true;
    await deleteSet('Lesson 1');

    expect(screen.getByText('It could not be deleted')).toBeOnTheScreen();
    expect(getRadio('Lesson 1')).toBeChecked();
  });
});

describe('with many sets of every card', () => {
  function createFullSets(setCount) {
    const cardIds = cards.map((card) => card.id);
    return Array.from({ length: setCount }, (_, index) =>
      createSetRecord(`set-${index}`, `Set ${index}`, cardIds),
    );
  }

  test('the 200th set is accepted', async () => {
    const services = await renderSets(createFullSets(199));
    await chooseAction('Set 0', 'Duplicate');

    expect(getStoredNames(services)).toHaveLength(200);
  });

  test.each([
    ['New set', () => pressControl('New set')],
    ['Duplicate', () => chooseAction('Set 0', 'Duplicate')],
  ])('%s rejects the 201st set with a message', async (_label, addSet) => {
    const services = await renderSets(createFullSets(200));
    await addSet();

    expect(screen.getByText(/holds 200 sets\. Delete one/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Set name')).toBeNull();
    expect(getStoredNames(services)).toHaveLength(200);
  });
});

describe.each(['<b>{{count}}</b> $t(home)', '{{name}} $& $t(common.save)'])(
  'the name %s shows exactly as typed',
  (name) => {
    const records = [createSetRecord('lesson', name, ['want-water']), LESSON_ACTIVE];

    test('in the list, its menu and the delete confirmation', async () => {
      await renderSets(records);
      expect(getRadio(name)).toBeOnTheScreen();
      await pressControl(`Actions for ${name}`);
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      await pressControl('Delete');
      expect(screen.getByText(`Delete the set "${name}"?`)).toBeOnTheScreen();
    });

    test('in the adult menu and in the set filter of the card list', async () => {
      await renderSets(records);
      await pressControl('Back');
      expect(screen.getByText(`Active: ${name}`)).toBeOnTheScreen();
      await pressControl('Browse and edit cards');
      await pressControl('Set');
      await pressControl(name, 'radio');
      expect(getButton(`Set, ${name}`)).toHaveTextContent(name);
    });

    test('on Home after a rename and a restart', async () => {
      const services = await renderSets([LESSON, LESSON_ACTIVE]);
      await chooseAction('Lesson 1', 'Rename');
      await typeText('Set name', name);
      await pressControl('Save');
      await restartApp(services);

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    });
  },
);
