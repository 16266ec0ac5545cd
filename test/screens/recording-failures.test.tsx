import { screen } from 'expo-router/testing-library';
import { createRecordingRecord } from '../fakes/records';
import { advanceTime, changeAppState, renderAppWithRecords, restartApp } from '../support/app';
import { recordAudio, renderWaterEditor } from '../support/card-editor';
import { WATER_TEXT } from '../support/constants';
import { pressControl } from '../support/input';
import { createDeferred } from '../support/promises';
import { getButton } from '../support/queries';
import { getFilePaths, getStoredRecords } from '../support/stored-data';

const STORED_RECORDING = createRecordingRecord('want-water');
const { filePath } = STORED_RECORDING.data;

function expectStoredRecordingKept(services) {
  expect(getStoredRecords(services, 'recording')).toEqual([STORED_RECORDING.data]);
  expect(getFilePaths(services)).toContain(filePath);
}

describe('the microphone permission', () => {
  /** Presses Record, and returns the function that answers the system prompt. */
  async function openPermissionPrompt({ recorder }) {
    const prompt = createDeferred();
    recorder.hasPermission = prompt.promise;
    await pressControl('Record');
    await changeAppState('inactive');

    return async (isGranted) => {
      prompt.resolve(isGranted);
      await changeAppState('active');
      await advanceTime();
    };
  }

  test('acceptance check 11: Record explains a denied microphone and offers Open settings', async () => {
    const { recorder, system } = await renderWaterEditor();
    recorder.hasPermission = false;
    await pressControl('Record');
    await pressControl('Open settings');

    expect(screen.getByText('The microphone is blocked')).toBeOnTheScreen();
    expect(system.openSettings).toHaveBeenCalledTimes(1);
    expect(recorder.isRecording).toBe(false);
  });

  test('works without a restart once it is granted in the system settings', async () => {
    const services = await renderWaterEditor();
    services.recorder.hasPermission = false;
    await pressControl('Record');
    await changeAppState('background');
    services.recorder.hasPermission = true;
    await changeAppState('active');
    await recordAudio(1000);

    expect(screen.queryByText('The microphone is blocked')).toBeNull();
    expect(getStoredRecords(services, 'recording')).toHaveLength(1);
  });

  test('starts the recording, from zero, when its prompt is accepted', async () => {
    const services = await renderWaterEditor();
    const answerPrompt = await openPermissionPrompt(services);
    await advanceTime(20000);
    await answerPrompt(true);
    await advanceTime(1000);

    expect(services.recorder.isRecording).toBe(true);
    expect(screen.getByText('0:01 / 0:15')).toBeOnTheScreen();
  });

  test('is explained when its prompt is denied', async () => {
    const answerPrompt = await openPermissionPrompt(await renderWaterEditor());
    await answerPrompt(false);

    expect(screen.getByText('The microphone is blocked')).toBeOnTheScreen();
    expect(getButton('Record')).toBeEnabled();
  });

  test('does not open the microphone when it is granted after the editor closed', async () => {
    const services = await renderWaterEditor();
    const startRecording = jest.spyOn(services.recorder, 'startRecording');
    const answerPrompt = await openPermissionPrompt(services);
    await pressControl('Back');
    await answerPrompt(true);

    expect(startRecording).not.toHaveBeenCalled();
  });
});

describe('the old recording is kept', () => {
  test('when the new one is cancelled', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await pressControl('Re-record');
    await advanceTime(3000);
    await pressControl('Cancel recording');

    expectStoredRecordingKept(services);
    expect(services.recorder.isRecording).toBe(false);
    expect(services.mediaStore.temporaryFiles.size).toBe(0);
  });

  test('when the new one is under 0.3 seconds, with a notice', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await recordAudio(299);

    expect(screen.getByText('Too short')).toBeOnTheScreen();
    expectStoredRecordingKept(services);
  });

  test('when the microphone does not start, with a notice', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    jest.spyOn(services.recorder, 'startRecording').mockRejectedValue(new Error('Input in use'));
    await pressControl('Re-record');

    expect(screen.getByText('The recording did not work')).toBeOnTheScreen();
    expectStoredRecordingKept(services);
  });

  test.each([
    ['the new file is corrupt', 'recorder', 'writesCorruptFile', 'The recording did not work'],
    ['the new file cannot be loaded', 'speaker', 'isInterrupted', 'The recording did not work'],
    ['the new file cannot be copied', 'mediaStore', 'isFull', 'Not enough space'],
    ['the new record cannot be written', 'keyValueStore', 'failsToWrite', 'Not enough space'],
  ])('when %s, with a notice', async (_cause, serviceName, failureFlag, expectedTitle) => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    services[serviceName][failureFlag] = true;
    await recordAudio(4000);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('0:02')).toBeOnTheScreen();
    expectStoredRecordingKept(services);
    expect(services.mediaStore.temporaryFiles.size).toBe(0);
  });

  test('when the app is left before the microphone has started', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    services.recorder.hasPermission = new Promise((resolve) => setTimeout(resolve, 200, true));
    await pressControl('Re-record');
    await changeAppState('background');
    await advanceTime(20000);

    expectStoredRecordingKept(services);
  });

  test('when the app is killed during the new one', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    services.recorder.stopRecording = () => new Promise(() => {});
    await pressControl('Re-record');
    await advanceTime(3000);
    await restartApp(services);

    expectStoredRecordingKept(services);
  });
});

test('a save that fails after Back is reported on the screen behind the editor', async () => {
  const { mediaStore } = await renderWaterEditor();
  mediaStore.isFull = true;
  await pressControl('Record');
  await advanceTime(2000);
  await pressControl('Back');

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});

describe('a tap on a recorded card', () => {
  async function tapWaterCard() {
    await pressControl('I want');
    await pressControl(WATER_TEXT);
  }

  test.each([
    ['missing', (files) => files.delete(filePath)],
    ['empty', (files) => files.set(filePath, { size: 0 })],
    ['corrupt', (files) => files.set(filePath, { isCorrupt: true })],
  ])('speaks and removes the record when the file is %s', async (_state, invalidateFile) => {
    const services = await renderAppWithRecords([STORED_RECORDING]);
    invalidateFile(services.mediaStore.files);
    await tapWaterCard();

    expect(services.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
    expect(getStoredRecords(services, 'recording')).toEqual([]);
    expect(getFilePaths(services)).toEqual([]);
  });

  test('speaks and keeps the recording during a phone call', async () => {
    const services = await renderAppWithRecords([STORED_RECORDING]);
    services.speaker.isInterrupted = true;
    await tapWaterCard();

    expect(services.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
    expectStoredRecordingKept(services);
  });

  test('speaks and keeps the recording when the file loads at the second attempt', async () => {
    const services = await renderAppWithRecords([STORED_RECORDING]);
    jest.spyOn(services.speaker, 'play').mockResolvedValueOnce('load-error');
    await tapWaterCard();

    expect(services.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
    expectStoredRecordingKept(services);
  });
});

test('Play on a missing file speaks the sentence and offers Record again', async () => {
  const { mediaStore, speaker } = await renderWaterEditor([STORED_RECORDING]);
  mediaStore.files.delete(filePath);
  await pressControl('Play');

  expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  expect(getButton('Record')).toBeOnTheScreen();
});
