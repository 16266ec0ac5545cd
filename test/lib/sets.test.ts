import { cards } from '@/lib/content/library';
import { selectActiveSet, selectSets, selectVisibleCards } from '@/lib/store/selectors';
import { deleteSet, duplicateSet, saveSet } from '@/lib/store/thunks/sets';
import { createServicesWithRecords, createSetRecord, createSettingsRecord } from '../fakes/records';
import { advanceTime } from '../support/clock';
import { launchStore } from '../support/store';

const CARD_IDS = ['want-water', 'card-of-another-release'];

function launchStoreWithSets(setCount, activeSetId = null) {
  const sets = Array.from({ length: setCount }, (_, index) =>
    createSetRecord(`set-${index + 1}`, `Lesson ${index + 1}`, CARD_IDS),
  );
  return launchStore(createServicesWithRecords([...sets, createSettingsRecord({ activeSetId })]));
}

function getSets({ store }) {
  return selectSets(store.getState());
}

function getSetNames(app) {
  return getSets(app).map(({ name }) => name);
}

test('an edited set keeps its position and its creation time', async () => {
  const app = await launchStore();
  const createdAt = new Date().toISOString();
  for (const [id, name] of [
    ['z', 'First'],
    ['a', 'Second'],
    ['z', 'Renamed'],
  ]) {
    await advanceTime(getSets(app).length * 1000);
    await app.dispatch(saveSet({ id, name, cardIds: CARD_IDS }));
  }

  expect(getSets(await app.restart())).toMatchObject([
    { name: 'Renamed', createdAt, updatedAt: new Date().toISOString() },
    { name: 'Second' },
  ]);
});

test('a duplicate has the same cards, including unknown ones, under a copy name', async () => {
  const app = await launchStoreWithSets(1);
  await app.dispatch(duplicateSet(getSets(app)[0], 'copy'));

  expect(app.getRecords().sets['uuid-1']).toMatchObject({
    name: 'Lesson 1 (copy)',
    cardIds: CARD_IDS,
  });
});

test('a double tap on Duplicate never stores one name twice', async () => {
  const app = await launchStoreWithSets(1);
  const dispatchDuplicate = () =>
    app.store.dispatch(duplicateSet(app.getRecords().sets['set-1'], 'copy'));
  await Promise.all([dispatchDuplicate(), dispatchDuplicate()]);

  expect(getSetNames(app).sort()).toEqual(['Lesson 1', 'Lesson 1 (copy 2)', 'Lesson 1 (copy)']);
});

test('deleting the active set returns to all cards', async () => {
  const app = await launchStoreWithSets(2, 'set-1');
  await app.dispatch(deleteSet(getSets(app)[0]));

  expect(selectVisibleCards(app.store.getState())).toEqual(cards);
  expect((await app.restart()).getSettings().activeSetId).toBeNull();
});

test('deleting another set keeps the active one', async () => {
  const app = await launchStoreWithSets(2, 'set-1');
  await app.dispatch(deleteSet(getSets(app)[1]));

  expect(selectActiveSet(app.store.getState()).id).toBe('set-1');
});

test('a failed delete keeps the set active, with a notice', async () => {
  const app = await launchStoreWithSets(1, 'set-1');
  app.keyValueStore.failsToWrite = true;
  await app.dispatch(deleteSet(getSets(app)[0]));

  expect(selectActiveSet(app.store.getState()).id).toBe('set-1');
  expect(app.getNoticeId()).toBe('deleteFailed');
});

test('an active set id without a set shows all cards', async () => {
  const app = await launchStoreWithSets(1, 'deleted-set');

  expect(selectVisibleCards(app.store.getState())).toEqual(cards);
});

describe('the limit of 200 sets', () => {
  const draft = { id: 'new', name: 'New', cardIds: CARD_IDS };

  test('allows the 200th', async () => {
    const app = await launchStoreWithSets(199);

    expect(await app.store.dispatch(saveSet(draft))).toBe(true);
  });

  test.each([
    ['a new set', () => saveSet(draft)],
    ['a duplicate', (app) => duplicateSet(getSets(app)[0], 'copy')],
  ])('rejects %s as the 201st, with a notice', async (_title, createAction) => {
    const app = await launchStoreWithSets(200);

    expect(await app.store.dispatch(createAction(app))).toBe(false);
    expect(app.getNoticeId()).toBe('setLimit');
    expect(getSets(await app.restart())).toHaveLength(200);
  });

  test('holds when two sets are saved at the same time', async () => {
    const app = await launchStoreWithSets(199);
    await Promise.all(
      ['a', 'b'].map((id) => app.store.dispatch(saveSet({ ...draft, id, name: id }))),
    );

    expect(getSets(await app.restart())).toHaveLength(200);
  });

  test('still allows editing a set', async () => {
    const app = await launchStoreWithSets(200);
    await app.dispatch(saveSet({ ...draft, id: 'set-1' }));

    expect(getSetNames(app)).toContain('New');
  });
});
