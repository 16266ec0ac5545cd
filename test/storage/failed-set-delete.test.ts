import { deleteSet, saveSet } from '@/lib/store/thunks/sets';
import { launchStore } from '../support/store';
import { createFaultableServices, PLATFORMS } from './fault-injection';

describe.each(PLATFORMS)('after a set could not be deleted from full %s storage', (platform) => {
  async function failToDeleteSet() {
    const app = await launchStore(createFaultableServices(platform));
    await app.dispatch(saveSet({ id: 'a', name: 'Lesson 1', cardIds: ['want-water'] }));
    const set = app.getRecords().sets.a;
    app.injector.isDiskFull = true;
    await app.dispatch(deleteSet(set));
    return { app, set };
  }

  test('a retry is not reported as a success', async () => {
    const { app, set } = await failToDeleteSet();
    await app.dispatch(deleteSet(set));

    expect(app.getNoticeId()).toBe('deleteFailed');
  });

  test('a later save does not complete the deletion', async () => {
    const { app, set } = await failToDeleteSet();
    app.injector.isDiskFull = false;
    await app.setLocale('vi-S');

    expect((await app.restart()).getRecords().sets).toEqual({ a: set });
  });
});
