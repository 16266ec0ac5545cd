import { fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { createRecordingRecord, createSettingsRecord } from '../fakes/records';
import { advanceTime, changeAppState, press, restartApp } from '../support/app';
import {
  getButton,
  getFilePaths,
  getStoredRecords,
  pressInDialog,
  recordFor,
  renderWaterEditor,
  WATER_TEXT,
} from '../support/cards-and-sets';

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
    await press('Ghi âm');
    await advanceTime(3000);
    await press('Dừng');
    await press('Quay lại');
    return services;
  }

  async function tapWaterCard() {
    await press('Về màn hình của bé');
    await press('Con muốn');
    await press('Con muốn uống nước.');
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
    await press('Cài đặt');
    await press(/^Vùng miền/);
    fireEvent(screen.getAllByLabelText('Vùng miền').at(-1), 'valueChange', 'north');
    await press('Xong');
    await press('Quay lại');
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
    await press('Record');
    await advanceTime(3000);

    expect(screen.getByText('0:03 / 0:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
  });

  test('by holding lasts until the release', async () => {
    const services = await renderWaterEditor();
    await holdButton('Record', 2300);
    await advanceTime();

    expect(getStoredDurations(services)).toEqual([2000]);
    expect(services.recorder.isRecording).toBe(false);
  });

  test('stops and saves by itself at 15 seconds', async () => {
    const services = await renderWaterEditor();
    await press('Record');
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
    await recordFor(300);

    expect(getStoredDurations(services)).toEqual([300]);
  });

  test.each([
    ['the screen', () => press('Back')],
    ['the app', () => changeAppState('background')],
  ])('is saved and releases the microphone on leaving %s', async (_target, leave) => {
    const services = await renderWaterEditor();
    await press('Record');
    await advanceTime(2500);
    await leave();
    await advanceTime();

    expect(services.recorder.isRecording).toBe(false);
    expect(getStoredDurations(services)).toEqual([2500]);
  });

  test('again leaves only the new file', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await recordFor(4000);

    const [recording] = getStoredRecords(services, 'recording');
    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(getFilePaths(services)).toEqual([recording.filePath]);
    expect(services.mediaStore.temporaryFiles.size).toBe(0);
  });

  test('disables every control that would make a sound or change the card', async () => {
    await renderWaterEditor([STORED_RECORDING]);
    await press('Re-record');

    for (const name of ['Play', 'Preview', 'Replace', 'Delete']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('survives a restart with another documents directory', async () => {
    const services = await renderWaterEditor();
    await recordFor(1000);
    services.mediaStore.documentsUri = 'file:///container-2/Documents/';
    await restartApp(services);
    await press('I want');
    await press(WATER_TEXT);

    expect(services.speaker.getPlayedUris()).toEqual([expect.stringContaining('container-2')]);
    expect(services.speaker.getSpokenTexts()).toEqual([]);
  });
});

describe('Play and Preview', () => {
  test.each(['Play', 'Preview'])('%s plays the recording', async (name) => {
    const { speaker } = await renderWaterEditor([STORED_RECORDING]);
    await press(name);

    expect(speaker.getPlayedUris()).toEqual([expect.stringContaining('want-water.en.stored')]);
  });

  test('Play is offered again when the recording ends', async () => {
    await renderWaterEditor([STORED_RECORDING]);
    await press('Play');
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
    await advanceTime(STORED_RECORDING.data.durationMs);

    expect(getButton('Play')).toBeOnTheScreen();
  });

  test.each(['Stop', 'Re-record', 'Back'])('%s stops the playback', async (name) => {
    const { speaker } = await renderWaterEditor([STORED_RECORDING]);
    await press('Play');
    await press(name);

    expect(speaker.calls.at(-1)).toEqual({ type: 'stop' });
  });

  test('Preview shows and speaks a card without a recording', async () => {
    const { speaker } = await renderWaterEditor();
    await press('Preview');

    expect(getButton(WATER_TEXT)).toBeOnTheScreen();
    expect(speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test.each(['Play', 'Preview'])('%s is silent and says so when sound is off', async (name) => {
    const { speaker } = await renderWaterEditor([STORED_RECORDING, SOUND_OFF]);
    await press(name);

    expect(screen.getByText('Sound is off')).toBeOnTheScreen();
    expect(speaker.getPlayedUris()).toEqual([]);
  });

  test.each(['Play', 'Preview'])('the sound-off notice of %s turns sound on', async (name) => {
    await renderWaterEditor([STORED_RECORDING, SOUND_OFF]);
    await press(name);
    await press('Turn sound on');

    expect(getButton('Sound on')).toBeOnTheScreen();
    expect(screen.queryByText('Sound is off')).toBeNull();
  });
});

describe('Delete', () => {
  test('keeps the recording when the question is cancelled', async () => {
    const services = await renderWaterEditor([STORED_RECORDING]);
    await press('Delete');
    await pressInDialog('Delete this recording?', 'Cancel');

    expect(getFilePaths(services)).toEqual([STORED_RECORDING.data.filePath]);
    expect(getButton('Play')).toBeOnTheScreen();
  });

  test('removes only the recording of the current locale', async () => {
    const southernRecording = createRecordingRecord('want-water', 'vi-S');
    const services = await renderWaterEditor([STORED_RECORDING, southernRecording]);
    await press('Delete');
    await pressInDialog('Delete this recording?', 'Delete');

    expect(screen.getByText(/^No recording yet/)).toBeOnTheScreen();
    expect(getStoredRecords(services, 'recording')).toEqual([southernRecording.data]);
    expect(getFilePaths(services)).toEqual([southernRecording.data.filePath]);
  });
});
