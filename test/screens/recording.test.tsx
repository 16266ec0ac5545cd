import { screen, userEvent } from 'expo-router/testing-library';
import { createRecordingRecord, createSettingsRecord } from '../fakes/records';
import { advanceTime, changeAppState, restartApp } from '../support/app';
import { recordAudio, renderWaterEditor } from '../support/card-editor';
import { WATER_TEXT } from '../support/constants';
import { chooseOption, pressControl, pressInDialog } from '../support/input';
import { getButton } from '../support/queries';
import { getFilePaths, getStoredRecords } from '../support/stored-data';

const STORED_RECORDING = createRecordingRecord('want-water');
const SOUND_OFF = createSettingsRecord({ soundOn: false });
const SOUTHERN = createSettingsRecord({ language: 'vi', dialect: 'south' });

function holdButton(name, duration) {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  return user.longPress(getButton(name), { duration });
}

function getStoredDurations(services) {
  return getStoredRecords(services, 'recording').map(({ durationMs }) => durationMs);
}

describe('in Southern Vietnamese', () => {
  async function recordWaterCard() {
    const services = await renderWaterEditor([SOUTHERN]);
    await pressControl('Ghi âm');
    await advanceTime(3000);
    await pressControl('Dừng');
    await pressControl('Quay lại');
    return services;
  }

  async function tapWaterCard() {
    await pressControl('Về màn hình của bé');
    await pressControl('Con muốn');
    await pressControl('Con muốn uống nước.');
  }

  test('acceptance check 3: a recorded card plays its recording and not speech', async () => {
    const services = await recordWaterCard();
    await tapWaterCard();

    const [recording] = getStoredRecords(services, 'recording');
    expect(recording).toMatchObject({ cardId: 'want-water', locale: 'vi-S', durationMs: 3000 });
    expect(services.speaker.getPlayedUris()).toEqual([
      services.mediaStore.resolveUri(recording.filePath),
    ]);
    expect(services.speaker.getSpokenTexts()).toEqual([]);
  });

  test('acceptance check 4: a Southern recording does not play in Northern', async () => {
    const services = await recordWaterCard();
    await pressControl('Cài đặt');
    await chooseOption('Vùng miền', 'Miền Bắc');
    await pressControl('Quay lại');
    await tapWaterCard();

    expect(services.speaker.calls.at(-1)).toMatchObject({ type: 'speak', locale: 'vi-N' });
    expect(services.speaker.getPlayedUris()).toEqual([]);
    expect(getStoredDurations(services)).toEqual([3000]);
  });

  test('the editor names the dialect and ignores a recording of the other one', async () => {
    await renderWaterEditor([SOUTHERN, createRecordingRecord('want-water', 'vi-N')]);

    expect(screen.getByText('Ghi âm cho: Tiếng Việt – miền Nam')).toBeOnTheScreen();
    expect(getButton('Ghi âm')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('shows the elapsed time and the input level', async () => {
    await renderWaterEditor();
    await pressControl('Record');
    await advanceTime(3000);

    expect(screen.getByText('0:03 / 0:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
  });

  test('by holding lasts from press-in to the release', async () => {
    const services = await renderWaterEditor();
    await holdButton('Record', 2300);
    await advanceTime();

    expect(getStoredDurations(services)).toEqual([2300]);
    expect(services.recorder.isRecording).toBe(false);
  });

  test('stops and saves by itself at 15 seconds', async () => {
    const services = await renderWaterEditor();
    await pressControl('Record');
    await advanceTime(20000);

    expect(getStoredDurations(services)).toEqual([15000]);
    expect(getButton('Re-record')).toBeEnabled();
  });

  test('does not start again when a hold is released after 15 seconds', async () => {
    const services = await renderWaterEditor();
    await holdButton('Record', 17000);
    await advanceTime();

    expect(getStoredDurations(services)).toEqual([15000]);
    expect(services.recorder.isRecording).toBe(false);
  });

  test('is saved at exactly 0.3 seconds', async () => {
    const services = await renderWaterEditor();
    await recordAudio(300);

    expect(getStoredDurations(services)).toEqual([300]);
  });

  test.each([
    ['the screen', () => pressControl('Back')],
    ['the app', () => changeAppState('background')],
  ])('is saved and releases the microphone on leaving %s', async (_target, leaveEditor) => {
    const services = await renderWaterEditor();
    await pressControl('Record');
    await advanceTime(2500);
    await leaveEditor();
    await advanceTime();

    expect(services.recorder.isRecording).toBe(false);
    expect(getStoredDurations(services)).toEqual([2500]);
  });

  test('again leaves only the new file', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await recordAudio(4000);

    const [recording] = getStoredRecords(services, 'recording');
    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(getFilePaths(services)).toEqual([recording.filePath]);
    expect(services.mediaStore.temporaryFiles.size).toBe(0);
  });

  test('disables every control that would make a sound or change the card', async () => {
    await renderWaterEditor([STORED_RECORDING]);
    await pressControl('Re-record');

    for (const name of ['Play', 'Preview', 'Replace', 'Delete']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('survives a restart with another documents directory', async () => {
    const services = await renderWaterEditor();
    await recordAudio(1000);
    services.mediaStore.documentsUri = 'file:///container-2/Documents/';
    await restartApp(services);
    await pressControl('I want');
    await pressControl(WATER_TEXT);

    expect(services.speaker.getPlayedUris()).toEqual([expect.stringContaining('container-2')]);
    expect(services.speaker.getSpokenTexts()).toEqual([]);
  });
});

describe('Play and Preview', () => {
  test.each(['Play', 'Preview'])('%s plays the recording', async (name) => {
    const { speaker } = await renderWaterEditor([STORED_RECORDING]);
    await pressControl(name);

    expect(speaker.getPlayedUris()).toEqual([expect.stringContaining('want-water.en.stored')]);
  });

  test('Play is offered again when the recording ends', async () => {
    await renderWaterEditor([STORED_RECORDING]);
    await pressControl('Play');
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
    await advanceTime(STORED_RECORDING.data.durationMs);

    expect(getButton('Play')).toBeOnTheScreen();
  });

  test.each(['Stop', 'Re-record', 'Back'])('%s stops the playback', async (name) => {
    const { speaker } = await renderWaterEditor([STORED_RECORDING]);
    await pressControl('Play');
    await pressControl(name);

    expect(speaker.calls.at(-1)).toEqual({ type: 'stop' });
  });

  test('Preview shows and speaks a card without a recording', async () => {
    const { speaker } = await renderWaterEditor();
    await pressControl('Preview');

    expect(getButton(WATER_TEXT)).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test.each(['Play', 'Preview'])(
    '%s is silent and shows a notice when sound is off',
    async (name) => {
      const { speaker } = await renderWaterEditor([STORED_RECORDING, SOUND_OFF]);
      await pressControl(name);

      expect(screen.getByText('Sound is off')).toBeOnTheScreen();
      expect(speaker.getPlayedUris()).toEqual([]);
    },
  );

  test.each(['Play', 'Preview'])('the sound-off notice of %s turns sound on', async (name) => {
    await renderWaterEditor([STORED_RECORDING, SOUND_OFF]);
    await pressControl(name);
    await pressControl('Turn sound on');

    expect(getButton('Sound on')).toBeOnTheScreen();
    expect(screen.queryByText('Sound is off')).toBeNull();
  });
});

describe('Delete', () => {
  test('keeps the recording when the confirmation is cancelled', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await pressControl('Delete');
    await pressInDialog('Delete this recording?', 'Cancel');

    expect(getFilePaths(services)).toEqual([STORED_RECORDING.data.filePath]);
    expect(getButton('Play')).toBeOnTheScreen();
  });

  test('removes only the recording of the current locale', async () => {
    const southernRecording = createRecordingRecord('want-water', 'vi-S');
    const services = await renderWaterEditor([STORED_RECORDING, southernRecording]);
    await pressControl('Delete');
    await pressInDialog('Delete this recording?', 'Delete');

    expect(screen.getByText(/^No recording yet/)).toBeOnTheScreen();
    expect(getStoredRecords(services, 'recording')).toEqual([southernRecording.data]);
    expect(getFilePaths(services)).toEqual([southernRecording.data.filePath]);
  });
});
