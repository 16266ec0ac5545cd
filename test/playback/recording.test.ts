import { enterBackground, enterForeground } from '@/lib/store/thunks/lifecycle';
import { cancelRecording, startRecording, stopRecording } from '@/lib/store/thunks/recordings';
import { createRecordingRecord } from '../fakes/records';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore, launchStoreWithRecording } from '../support/store';

const OLD_RECORDING = createRecordingRecord('want-water').data;

function getRecording(app) {
  return app.getRecords().recordings['want-water:en'];
}

function getPhase({ store }) {
  return store.getState().playback.recordingPhase;
}

/** Checks that the session has ended and has left only the file of the card's recording. */
function expectSessionEnded(app) {
  expect(getPhase(app)).toBe('idle');
  expect(app.recorder.isRecording).toBe(false);
  expect(app.mediaStore.temporaryFiles.size).toBe(0);
  expect([...app.mediaStore.files.keys()]).toEqual([getRecording(app).filePath]);
}

test('a session passes through starting, recording and saving', async () => {
  const app = await launchStore();
  const phases = new Set();
  app.store.subscribe(() => phases.add(getPhase(app)));
  await app.recordCard('want-water');

  expect([...phases]).toEqual(['idle', 'starting', 'recording', 'saving']);
});

test('starting a recording stops playback', async () => {
  const app = await launchStoreWithRecording();
  await app.tapCard('want-water');
  await app.dispatch(startRecording('want-water'));

  expect(app.speaker.calls.at(-1)).toEqual({ type: 'stop' });
});

test('a recording is stored for the locale in which it started', async () => {
  const app = await launchStore();
  await app.setLocale('vi-S');
  await app.dispatch(startRecording('want-water'));
  await advanceTime(3000);
  await app.setLocale('en');
  await app.dispatch(stopRecording());

  expect(Object.values((await app.restart()).getRecords().recordings)).toEqual([
    {
      cardId: 'want-water',
      locale: 'vi-S',
      filePath: expect.stringMatching(/^media\/want-water\.vi-S\..+\.m4a$/),
      durationMs: 3000,
      createdAt: new Date().toISOString(),
    },
  ]);
});

test.each([
  ['Stop after exactly 0.3 s', 300, (app) => app.dispatch(stopRecording())],
  ['the 15 s limit', 15000, () => {}],
  ['leaving the app', 4000, (app) => app.dispatch(enterBackground())],
  ['the platform', 4000, (app) => app.recorder.startRecording.mock.lastCall[1]()],
])('a recording ended by %s replaces the old one', async (_title, durationMs, endRecording) => {
  const app = await launchStoreWithRecording();
  jest.spyOn(app.recorder, 'startRecording');
  await app.dispatch(startRecording('want-water'));
  await advanceTime(durationMs);
  await endRecording(app);
  await advanceTime();

  expect(getRecording(app).durationMs).toBe(durationMs);
  expect(app.getNoticeId()).toBeNull();
  expectSessionEnded(app);
});

test.each([
  ['a recording under 0.3 s', 299, () => {}, 'recordingTooShort'],
  [
    'a brief invalid file',
    500,
    ({ recorder }) => (recorder.writesCorruptFile = true),
    'recordingTooShort',
  ],
  [
    'a long invalid file',
    3000,
    ({ recorder }) => (recorder.writesCorruptFile = true),
    'recordingFailed',
  ],
  [
    'a denied permission',
    3000,
    ({ recorder }) => (recorder.hasPermission = false),
    'microphoneDenied',
  ],
  [
    'a file that never loads',
    3000,
    ({ speaker }) => (speaker.isInterrupted = true),
    'recordingFailed',
  ],
  ['a failed copy', 3000, ({ mediaStore }) => (mediaStore.isFull = true), 'notEnoughSpace'],
  [
    'an invalid file on a full disk',
    3000,
    ({ recorder, mediaStore }) => {
      recorder.writesCorruptFile = true;
      mediaStore.isFull = true;
    },
    'notEnoughSpace',
  ],
  [
    'a microphone that is in use',
    3000,
    ({ recorder }) => jest.spyOn(recorder, 'startRecording').mockRejectedValue(new Error('Busy')),
    'recordingFailed',
  ],
])(
  '%s keeps the old recording, with a notice',
  async (_title, durationMs, injectFault, noticeId) => {
    const app = await launchStoreWithRecording();
    injectFault(app);
    await app.recordCard('want-water', durationMs);

    expect(getRecording(app)).toEqual(OLD_RECORDING);
    expect(app.getNoticeId()).toBe(noticeId);
    expectSessionEnded(app);
  },
);

test('cancelling keeps the old recording, without a notice', async () => {
  const app = await launchStoreWithRecording();
  await app.dispatch(startRecording('want-water'));
  await advanceTime(3000);
  await app.dispatch(cancelRecording());

  expect(getRecording(app)).toEqual(OLD_RECORDING);
  expect(app.getNoticeId()).toBeNull();
  expectSessionEnded(app);
});

test('a recording is saved when its first load times out while the app is suspended', async () => {
  const app = await launchStoreWithRecording();
  jest.spyOn(app.speaker, 'loadAudio').mockResolvedValueOnce({ status: 'unavailable' });
  await app.recordCard('want-water', 3000);

  expect(getRecording(app).durationMs).toBe(3000);
});

test('a second start and a second stop do not affect the recording', async () => {
  const app = await launchStoreWithRecording();
  await app.dispatch(startRecording('want-water'));
  await advanceTime(1000);
  await app.dispatch(startRecording('thing-bowl'));
  await advanceTime(2000);
  await Promise.all([app.store.dispatch(stopRecording()), app.store.dispatch(stopRecording())]);

  expect(getRecording(app).durationMs).toBe(3000);
  expectSessionEnded(app);
});

test.each([
  [3000, true],
  [100, false],
])('stopping after %i ms resolves to %s', async (durationMs, expectedResult) => {
  const app = await launchStore();
  await app.dispatch(startRecording('want-water'));
  await advanceTime(durationMs);

  expect(await app.store.dispatch(stopRecording())).toBe(expectedResult);
});

test('recording works after the permission is granted in system settings', async () => {
  const app = await launchStore();
  app.recorder.hasPermission = false;
  await app.recordCard('want-water');
  app.recorder.hasPermission = true;
  await app.recordCard('want-water', 3000);

  expect(getRecording(app).durationMs).toBe(3000);
  expect(app.getNoticeId()).toBeNull();
});

describe('while the permission prompt is open', () => {
  async function openPrompt() {
    const app = await launchStoreWithRecording();
    const prompt = createDeferred();
    app.recorder.hasPermission = prompt.promise;
    jest.spyOn(app.recorder, 'startRecording');
    await app.dispatch(startRecording('want-water'));
    await app.dispatch(enterBackground());

    function grantPermission() {
      prompt.resolve(true);
      return advanceTime();
    }
    return { app, grantPermission };
  }

  test('the app being inactive does not end the session', async () => {
    const { app, grantPermission } = await openPrompt();
    await grantPermission();
    await app.dispatch(enterForeground());

    expect(getPhase(app)).toBe('recording');
  });

  test.each([
    ['Stop', stopRecording],
    ['Cancel', cancelRecording],
  ])('%s prevents the microphone from opening', async (_title, createAction) => {
    const { app, grantPermission } = await openPrompt();
    await app.dispatch(createAction());
    await grantPermission();

    expect(app.recorder.startRecording).not.toHaveBeenCalled();
    expectSessionEnded(app);
  });
});
