import { launchStore } from '../support/store';
import { COMMANDS, listMedia, readFileValue, takeSnapshot } from './commands';
import { createFaultableServices, PLATFORMS, restartWithFault } from './fault-injection';

const OLD_ARGUMENTS = {
  cardId: 'want-water',
  setId: 'a',
  locale: 'vi-N',
  cardCount: 2,
  serial: 1000,
};
const NEW_ARGUMENTS = { ...OLD_ARGUMENTS, locale: 'vi-S', serial: 2000 };
const LARGE_SET_ARGUMENTS = { cardCount: 100 };

const RECORD_SAVES = [
  ['a first recording', 'record', null, NEW_ARGUMENTS],
  ['a replaced recording', 'record', OLD_ARGUMENTS, NEW_ARGUMENTS],
  ['a first photo', 'replacePhoto', null, NEW_ARGUMENTS],
  ['a replaced photo', 'replacePhoto', OLD_ARGUMENTS, NEW_ARGUMENTS],
  ['a new set', 'saveSet', null, NEW_ARGUMENTS],
  ['a growing set', 'saveSet', OLD_ARGUMENTS, { ...NEW_ARGUMENTS, ...LARGE_SET_ARGUMENTS }],
  ['a shrinking set', 'saveSet', { ...OLD_ARGUMENTS, ...LARGE_SET_ARGUMENTS }, NEW_ARGUMENTS],
  [
    'a large set',
    'saveSet',
    { ...OLD_ARGUMENTS, ...LARGE_SET_ARGUMENTS },
    { ...NEW_ARGUMENTS, ...LARGE_SET_ARGUMENTS },
  ],
];
const ALL_SAVES = [...RECORD_SAVES, ['settings', 'changeLocale', OLD_ARGUMENTS, NEW_ARGUMENTS]];

/** Yields one app for each step of the save, after running it with a `faultType` at that step. */
async function* saveWithFaultAtEachStep(platform, faultType, [name, oldArguments, newArguments]) {
  const { run, getChanges } = COMMANDS[name];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const app = await launchStore(createFaultableServices(platform));
    if (oldArguments) await run(app, oldArguments);
    const before = takeSnapshot(app);
    app.injector.scheduleFault({ type: faultType, stepIndex });
    await run(app, newArguments);
    if (app.injector.stepCount <= stepIndex) return;
    yield { app, before, after: { ...before, ...getChanges(before, newArguments) } };
  }
}

function expectIntactFiles(app) {
  for (const { value, record } of listMedia(app)) {
    expect(readFileValue(app, record)).toBe(value);
  }
}

describe.each(PLATFORMS)('on %s storage', (platform) => {
  test.each(ALL_SAVES)(
    'a kill at any step of saving %s leaves the old or the new value',
    async (_title, ...save) => {
      const outcomes = new Set();
      for await (const { app, before, after } of saveWithFaultAtEachStep(platform, 'kill', save)) {
        const restartedApp = await restartWithFault(app);

        expect([before, after]).toContainEqual(takeSnapshot(restartedApp));
        expectIntactFiles(restartedApp);
        outcomes.add(JSON.stringify(takeSnapshot(restartedApp)));
      }
      expect(outcomes.size).toBe(2);
    },
  );

  test.each(RECORD_SAVES)(
    'a failure at any step of saving %s is reported, or harmless',
    async (_title, ...save) => {
      const noticeIds = new Set();
      for await (const { app, before, after } of saveWithFaultAtEachStep(
        platform,
        'failure',
        save,
      )) {
        const expected = app.getNoticeId() === null ? after : before;
        noticeIds.add(app.getNoticeId());
        expect(takeSnapshot(app)).toEqual(expected);

        // On iOS, this later write would persist a failed one that was not rolled back.
        await app.keyValueStore.setItem('unrelated', '');
        const restartedApp = await restartWithFault(app);
        expect(takeSnapshot(restartedApp)).toEqual(expected);
        expectIntactFiles(restartedApp);
      }
      expect(noticeIds).toEqual(new Set(['notEnoughSpace', null]));
    },
  );

  test('a copy that fills the disk leaves no partial file', async () => {
    const app = await launchStore(createFaultableServices(platform));
    app.injector.isDiskFull = true;
    await app.recordCard('want-water');

    expect(app.getNoticeId()).toBe('notEnoughSpace');
    expect(app.mediaStore.files.size).toBe(0);
  });

  test('a recording recovered on a full disk survives a failed re-recording', async () => {
    const app = await launchStore(createFaultableServices(platform));
    await app.recordCard('want-water', 1000);
    const [[key, value]] = await app.keyValueStore.getItems(['recording:want-water:en']);
    await app.keyValueStore.setItem(`temporary:${key}`, value);
    await app.keyValueStore.removeItem(key);
    const recoveredApp = await restartWithFault(app, { type: 'full-disk', stepIndex: 0 });

    app.injector.isDiskFull = false;
    const { setItem } = app.keyValueStore;
    app.keyValueStore.setItem = (itemKey, itemValue) =>
      itemKey === key ? setItem(itemKey, itemValue) : Promise.reject(new Error('No space left'));
    await recoveredApp.recordCard('want-water', 2000);

    expect(takeSnapshot(await restartWithFault(recoveredApp))[key]).toBe(1000);
  });
});
