import { createDeviceServices } from './support';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { getActiveRecorders, recorderModule } from './mocks/audio-recorder';
import { microphonePrompt } from './mocks/expo-audio';
import { readValidFile } from './mocks/expo-file-system';
import { isIos } from './mocks/mock-state';

const MAX_DURATION_MS = 15_000;

let recorder;
let onEnd;

beforeEach(() => {
  recorder = createDeviceServices().recorder;
  onEnd = jest.fn();
  // Drops the mode change that the speaker makes at launch.
  recorderModule.steps = [];
});

async function recordFile(durationMs = 3000) {
  await recorder.startRecording(MAX_DURATION_MS, onEnd);
  await advanceTime(durationMs);
  return recorder.stopRecording();
}

describe('permission', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('a prompt answered with %s resolves to %s', async (answer, expectedResult) => {
    recorderModule.permissionStatus = 'undetermined';
    microphonePrompt.answer = answer;

    expect(await recorder.requestPermission()).toBe(expectedResult);
  });

  test('a permission granted later in the system settings is seen', async () => {
    recorderModule.permissionStatus = 'denied';
    await recorder.requestPermission();

    recorderModule.permissionStatus = 'granted';

    expect(await recorder.requestPermission()).toBe(true);
  });

  test('a granted permission is not requested again', async () => {
    await recorder.requestPermission();

    expect(microphonePrompt.requestCount).toBe(0);
  });

  test('asking for permission prepares no recorder', async () => {
    await recorder.requestPermission();

    expect(recorderModule.recorders).toEqual([]);
  });
});

describe('recording', () => {
  test.each(['constructorOptions', 'options'])(
    "the recorder's %s specify AAC in m4a, mono, at 44.1 kHz",
    async (fieldName) => {
      await recordFile();

      expect(recorderModule.recorders[0][fieldName]).toMatchObject({
        extension: '.m4a',
        numberOfChannels: 1,
        sampleRate: 44100,
        bitRate: 64000,
        ...(isIos ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
      });
    },
  );

  test('stopping returns the finished file', async () => {
    expect(readValidFile(await recordFile(3000))).toMatchObject({ durationMs: 3000 });
  });

  test('a second recording leaves the first file intact', async () => {
    const firstUri = await recordFile(3000);

    await recordFile(1000);

    expect(readValidFile(firstUri)).toMatchObject({ durationMs: 3000 });
  });

  test('the file ends at the maximum duration', async () => {
    expect(readValidFile(await recordFile(20_000))).toMatchObject({ durationMs: MAX_DURATION_MS });
  });

  test('reaching the maximum duration calls onEnd', async () => {
    await recorder.startRecording(MAX_DURATION_MS, onEnd);

    await advanceTime(MAX_DURATION_MS + 10);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a requested stop does not call onEnd', async () => {
    await recordFile();
    await advanceTime(10);

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('stopping without a recording rejects', async () => {
    await expect(recorder.stopRecording()).rejects.toThrow('requires a started recording');
  });
});

describe('level', () => {
  test.each([
    [-160, 0],
    [-25, 0.5],
    [0, 1],
    [3, 1],
  ])('%d dB is the level %d', async (decibels, expectedLevel) => {
    await recorder.startRecording(MAX_DURATION_MS, onEnd);
    recorderModule.decibels = decibels;

    expect(recorder.getLevel()).toBe(expectedLevel);
  });

  test('the level is 0 after the recorder has been released', async () => {
    recorderModule.decibels = 0;

    await recordFile();

    expect(recorder.getLevel()).toBe(0);
  });
});

describe.each(['prepare', 'record', 'stop'])('after a failure to %s', (failingStep) => {
  beforeEach(async () => {
    recorderModule.failingStep = failingStep;
    await expect(recordFile()).rejects.toThrow(failingStep);
    recorderModule.failingStep = null;
  });

  test('the microphone is released', () => {
    expect(getActiveRecorders()).toEqual([]);
    expect(recorderModule.recorders).toMatchObject([{ isReleased: true }]);
  });

  test('the next recording works', async () => {
    expect(readValidFile(await recordFile(3000))).toMatchObject({ durationMs: 3000 });
  });
});

describeOnPlatform('ios', () => {
  test('the recording mode encloses the lifetime of the recorder', async () => {
    await recordFile();

    expect(recorderModule.steps).toEqual([
      'recording mode',
      'prepare',
      'record',
      'stop',
      'release',
      'playback mode',
    ]);
  });

  test.each(['recording mode', 'prepare', 'record', 'stop'])(
    'the playback mode is restored after the step "%s" fails',
    async (failingStep) => {
      recorderModule.failingStep = failingStep;

      await expect(recordFile()).rejects.toThrow(failingStep);

      expect(recorderModule.steps.at(-1)).toBe('playback mode');
    },
  );

  test('a failure to restore the playback mode does not lose the recording', async () => {
    recorderModule.failingStep = 'playback mode';

    expect(readValidFile(await recordFile(3000))).toMatchObject({ durationMs: 3000 });
  });
});

describeOnPlatform('android', () => {
  test('recording does not change the audio mode', async () => {
    await recordFile();

    expect(recorderModule.steps).toEqual(['prepare', 'record', 'stop', 'release']);
  });
});
