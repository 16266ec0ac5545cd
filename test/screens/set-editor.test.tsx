import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createSetRecord } from '../fakes/records';
import { advanceTime, suspendApp } from '../support/app';
import { ADULT_LOCK_TIMEOUT_MS } from '../support/constants';
import { pressControl, typeText } from '../support/input';
import { renderRoute } from '../support/navigation';
import { getButton } from '../support/queries';
import { getStoredRecords } from '../support/stored-data';

const LESSON = createSetRecord('lesson', 'Lesson 1', ['want-water']);
const UNSAVED_TITLE = 'Leave without saving?';

async function renderNewSetEditor(records = []) {
  const services = await renderRoute('/adult/sets', records);
  await pressControl('New set');
  return services;
}

async function renderLessonEditor() {
  const services = await renderRoute('/adult/sets', [LESSON]);
  await pressControl('Actions for Lesson 1');
  await pressControl('Edit');
  return services;
}

async function fillForm(name) {
  await typeText('Set name', name);
  await pressControl('Eating, Select all', 'checkbox');
}

function expectSetsScreen() {
  expect(screen.getByRole('heading', { name: 'Sets' })).toBeOnTheScreen();
}

describe('the name', () => {
  test.each(['', '   '])('acceptance check 8: Save is disabled for the name "%s"', async (name) => {
    await renderNewSetEditor();
    await fillForm(name);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getAllByText('Enter a name.')).not.toHaveLength(0);
  });

  test('acceptance check 8: a duplicate name shows "Name already used"', async () => {
    await renderNewSetEditor([LESSON]);
    await fillForm('Lesson 1');

    expect(screen.getByText('Name already used')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test.each([
    ['in another case with spaces around it', ' bài 1 '],
    ['in decomposed form', 'Bài 1'.normalize('NFD')],
  ])('conflicts with the same name %s', async (_variant, name) => {
    await renderNewSetEditor([createSetRecord('first', 'Bài 1', ['want-water'])]);
    await fillForm(name);

    expect(screen.getByText('Name already used')).toBeOnTheScreen();
  });

  test('does not conflict with one that differs in a tone mark', async () => {
    await renderNewSetEditor([createSetRecord('first', 'Bé', ['want-water'])]);
    await fillForm('Bè');
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Bè' })).toBeOnTheScreen();
  });

  test('does not conflict with the stored name of the same set', async () => {
    const services = await renderLessonEditor();
    await typeText('Set name', 'LESSON 1');
    await pressControl('Save');

    expect(getStoredRecords(services, 'set')).toMatchObject([{ id: 'lesson', name: 'LESSON 1' }]);
  });

  test('is counted and stored trimmed and composed, up to 40 characters', async () => {
    const name = 'ệ'.repeat(40);
    const services = await renderNewSetEditor();
    await fillForm(` ${name.normalize('NFD')} `);
    await pressControl('Save');

    expect(getStoredRecords(services, 'set')).toMatchObject([{ name }]);
  });

  test('is rejected at 41 characters', async () => {
    await renderNewSetEditor();
    await fillForm('a'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Save', () => {
  test('is disabled without a card, and the screen says only that', async () => {
    await renderNewSetEditor();
    await typeText('Set name', 'Monday');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Choose at least one card.')).toBeOnTheScreen();
    expect(screen.queryByText('Enter a name.')).toBeNull();
  });

  test('tapped twice makes one set and goes back once', async () => {
    const services = await renderNewSetEditor();
    await fillForm('Monday');
    const saveButton = getButton('Save');
    // One batch, so that the second tap arrives before the button is disabled.
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(getStoredRecords(services, 'set')).toHaveLength(1);
    expectSetsScreen();
  });

  test('that fails keeps the stored set and the form', async () => {
    const services = await renderLessonEditor();
    await typeText('Set name', 'Monday');
    await pressControl('Add these four cards');
    services.keyValueStore.failsToWrite = true;
    await pressControl('Save');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set name')).toHaveDisplayValue('Monday');
    expect(screen.getByText('5 cards selected')).toBeOnTheScreen();
    expect(getStoredRecords(services, 'set')).toEqual([LESSON.data]);
  });

  test('works at the second attempt once there is space', async () => {
    const { keyValueStore } = await renderNewSetEditor();
    await fillForm('Monday');
    keyValueStore.failsToWrite = true;
    await pressControl('Save');
    keyValueStore.failsToWrite = false;
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Monday' })).toBeOnTheScreen();
    expect(screen.queryByText('Not enough space')).toBeNull();
  });
});

describe('leaving', () => {
  test.each([
    ['name', () => typeText('Set name', 'Monday')],
    ['selection', () => pressControl('Eating, Select all', 'checkbox')],
  ])('asks for confirmation when the %s has changed', async (_field, changeField) => {
    await renderLessonEditor();
    await changeField();
    await pressControl('Back');

    expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
  });

  test('does not ask when the changes were undone', async () => {
    await renderLessonEditor();
    await fillForm('Monday');
    await typeText('Set name', 'Lesson 1');
    await pressControl('Eating, Deselect all', 'checkbox');
    await pressControl('Back');

    expectSetsScreen();
  });

  test('is cancelled by Keep editing, with the form intact', async () => {
    await renderLessonEditor();
    await typeText('Set name', 'Monday');
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
    expect(screen.getByLabelText('Set name')).toHaveDisplayValue('Monday');
  });

  test('by Discard keeps the stored set', async () => {
    const services = await renderLessonEditor();
    await fillForm('Monday');
    await pressControl('Back');
    await pressControl('Discard');

    expectSetsScreen();
    expect(getStoredRecords(services, 'set')).toEqual([LESSON.data]);
  });

  test('for five minutes locks adult mode even with unsaved changes', async () => {
    await renderLessonEditor();
    await fillForm('Monday');
    await suspendApp(ADULT_LOCK_TIMEOUT_MS);

    expect(getButton('For adults')).toBeOnTheScreen();
    expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
  });
});

test.each(['deleted-set', 'constructor'])(
  'the route of the unknown set "%s" says that the set does not exist',
  async (setId) => {
    await renderRoute(`/adult/sets/${setId}`);

    expect(screen.getByText('This set does not exist')).toBeOnTheScreen();
  },
);
