import fc from 'fast-check';
import { noticeChanged } from '@/lib/store/slices/session';
import { removeMediaIfBroken } from '@/lib/store/thunks/media';
import { launchStore } from '../support/store';
import {
  commandArgumentsArbitrary,
  COMMANDS,
  EMPTY_SNAPSHOT,
  listMedia,
  readFileValue,
  takeSnapshot,
} from './commands';
import {
  createFaultableServices,
  FAULT_TYPES,
  PLATFORMS,
  restartWithFault,
} from './fault-injection';

// For a longer search: FAULT_RUN_COUNT=20000 FAULT_SEED=2 npx jest random-faults --testTimeout 900000
const RUN_OPTIONS = {
  numRuns: Number(process.env.FAULT_RUN_COUNT ?? 100),
  seed: Number(process.env.FAULT_SEED ?? 1),
};

const faultArbitrary = fc.record({
  type: fc.constantFrom(...FAULT_TYPES),
  stepIndex: fc.oneof(fc.nat(5), fc.nat(14)),
});

// The short lists concentrate several faults on one record, which the full list rarely does.
const COMMAND_LISTS = [
  ['all commands', Object.keys(COMMANDS)],
  ['recordings', ['record', 'record', 'deleteRecording']],
  ['sets', ['saveSet', 'saveSet', 'deleteSet']],
];

function createStepsArbitrary(commandNames, stepFaultArbitrary) {
  const step = fc.record({
    name: fc.constantFrom(...commandNames, 'restart'),
    commandArguments: commandArgumentsArbitrary,
    fault: stepFaultArbitrary,
    launchFault: stepFaultArbitrary,
    freesSpace: fc.boolean(),
  });
  return fc.array(step, { minLength: 1, maxLength: 20, size: 'max' });
}

function getKeys(...snapshots) {
  return [...new Set(snapshots.flatMap(Object.keys))];
}

/** Runs steps on the app and compares each result with the reference model. */
async function createModelChecker(platform) {
  let app = await launchStore(createFaultableServices(platform));
  const { injector, mediaStore } = app;
  let snapshot = EMPTY_SNAPSHOT;
  /** By key, the values that a restart may find. */
  let storableValues = { settings: [snapshot.settings] };
  const interruptedDeleteKeys = new Set();

  function checkFiles() {
    for (const { key, value } of listMedia(app).filter(hasInvalidFile)) {
      expect([...interruptedDeleteKeys]).toContain(`${key}=${value}`);
    }
  }

  function hasInvalidFile({ value, record }) {
    return readFileValue(app, record) !== value;
  }

  async function restartApp(launchFault = null) {
    app = await restartWithFault(app, launchFault);
    if (injector.isKilled || app.getRecords().hasUnreadableData) app = await restartWithFault(app);

    snapshot = takeSnapshot(app);
    expect(app.getRecords().hasUnreadableData).toBe(false);
    for (const key of getKeys(snapshot, storableValues)) {
      expect(storableValues[key] ?? [undefined]).toContain(snapshot[key]);
    }
    // A value that a launch has loaded must not change without a command.
    storableValues = Object.fromEntries(getKeys(snapshot).map((key) => [key, [snapshot[key]]]));
    checkFiles();
  }

  function updateStorableValues(key, newValue, shownValue) {
    const isDeletion = newValue === undefined;
    if (isDeletion && snapshot[key] === undefined) return;
    const isApplied = !injector.isKilled && shownValue === newValue;
    const isConfirmed = isApplied && !isDeletion && key !== 'settings';
    // A save that fails once is rolled back, so its value must never appear.
    const isRolledBack = !isApplied && !isDeletion && !injector.isKilled && !injector.isDiskFull;

    if (!injector.hasFailedStep || isConfirmed) storableValues[key] = [newValue];
    else if (!isRolledBack) (storableValues[key] ??= [undefined]).push(newValue);
    if (isDeletion && injector.hasFailedStep) interruptedDeleteKeys.add(`${key}=${snapshot[key]}`);
  }

  function checkShownValues(shown, expected) {
    if (!injector.hasFailedStep) expect(shown).toEqual(expected);
    for (const key of getKeys(shown, expected)) {
      expect([snapshot[key], expected[key]]).toContain(shown[key]);
      if (shown[key] !== expected[key]) expect(app.getNoticeId()).not.toBeNull();
    }
    expect(mediaStore.temporaryFiles.size).toBe(0);
  }

  async function runStep({ name, commandArguments, fault, launchFault, freesSpace }, serial) {
    if (freesSpace) injector.isDiskFull = false;
    if (name === 'restart') return restartApp(launchFault);

    const changes = COMMANDS[name].getChanges(snapshot, { ...commandArguments, serial });
    app.store.dispatch(noticeChanged(null));
    injector.scheduleFault(fault);
    await COMMANDS[name].run(app, { ...commandArguments, serial });

    const shown = takeSnapshot(app);
    for (const key of getKeys(changes)) updateStorableValues(key, changes[key], shown[key]);
    if (injector.isKilled) return restartApp(launchFault);
    checkShownValues(shown, { ...snapshot, ...changes });
    snapshot = shown;
    checkFiles();
  }

  async function checkBrokenRecordRemoval() {
    for (const { key, record } of listMedia(app).filter(hasInvalidFile)) {
      await app.dispatch(removeMediaIfBroken(record));
      storableValues[key] = [undefined];
    }
    await restartApp();
  }

  return async (steps) => {
    for (const [index, step] of steps.entries()) await runStep(step, 1000 + index);
    injector.isDiskFull = false;
    await restartApp();
    await checkBrokenRecordRemoval();
    return app;
  };
}

describe.each(PLATFORMS)('random command sequences on %s storage', (platform) => {
  test.each(COMMAND_LISTS)('faults leave each record at its old or new value: %s', (_, names) =>
    fc.assert(
      fc.asyncProperty(createStepsArbitrary(names, fc.option(faultArbitrary)), async (steps) => {
        const checkSteps = await createModelChecker(platform);
        await checkSteps(steps);
      }),
      RUN_OPTIONS,
    ),
  );

  test('without faults, exactly the files of the current records remain', () =>
    fc.assert(
      fc.asyncProperty(
        createStepsArbitrary(Object.keys(COMMANDS), fc.constant(null)),
        async (steps) => {
          const checkSteps = await createModelChecker(platform);
          const app = await checkSteps(steps);

          const filePaths = listMedia(app).map(({ record }) => record.data.filePath);
          expect([...app.mediaStore.files.keys()].sort()).toEqual(filePaths.sort());
        },
      ),
      { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_OPTIONS.numRuns / 10) },
    ));
});
