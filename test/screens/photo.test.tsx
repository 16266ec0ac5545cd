import { fireEvent, screen } from 'expo-router/testing-library';
import {
  createPhotoRecord,
  createServicesWithRecords,
  createSettingsRecord,
} from '../fakes/records';
import { advanceTime, renderApp, renderAppWithRecords, restartApp } from '../support/app';
import { renderWaterEditor } from '../support/card-editor';
import { MEGABYTE, WATER_TEXT } from '../support/constants';
import { pressControl, pressInDialog } from '../support/input';
import { openRoute, renderRoute, returnToChildMode } from '../support/navigation';
import { getButton } from '../support/queries';
import { getFilePaths, getStoredRecords } from '../support/stored-data';

const STORED_PHOTO = createPhotoRecord('want-water');
const { filePath } = STORED_PHOTO.data;
const CAMERA_LABEL = 'Take a photo';
const LIBRARY_LABEL = 'Choose from library';
const RESET_TITLE = 'Use the original picture again?';

async function replacePhoto(sourceLabel) {
  await pressControl('Replace');
  await pressControl(sourceLabel);
}

function queryPhoto() {
  return screen.queryByTestId('photo-want-water');
}

async function failPhotoLoad() {
  fireEvent(queryPhoto(), 'error', { nativeEvent: { error: 'Failed to decode' } });
  await advanceTime();
}

function expectStoredPhotoKept(services) {
  expect(queryPhoto().props.source).toEqual([{ uri: services.mediaStore.resolveUri(filePath) }]);
  expect(getStoredRecords(services, 'photo')).toEqual([STORED_PHOTO.data]);
  expect(getFilePaths(services)).toContain(filePath);
}

test('acceptance check 6: the grid shows a library photo until Reset deletes its file', async () => {
  const services = await renderWaterEditor();
  await replacePhoto(LIBRARY_LABEL);
  await returnToChildMode();
  await pressControl('I want');
  const [savedFilePath] = getFilePaths(services);
  expect(queryPhoto().props.source).toEqual([
    { uri: services.mediaStore.resolveUri(savedFilePath) },
  ]);

  await pressControl('Back');
  await openRoute('/adult/cards/want-water');
  await pressControl('Reset to original');
  await pressInDialog(RESET_TITLE, 'Reset');
  await returnToChildMode();
  await pressControl('I want');
  expect(getButton(WATER_TEXT)).toBeOnTheScreen();
  expect(queryPhoto()).toBeNull();
  expect(getFilePaths(services)).toEqual([]);
});

test('a camera photo replaces the previous photo and its file', async () => {
  const services = await renderWaterEditor([STORED_PHOTO]);
  await replacePhoto(CAMERA_LABEL);

  const [photo] = getStoredRecords(services, 'photo');
  expect(services.photoPicker.takePhoto).toHaveBeenCalledTimes(1);
  expect(photo).toMatchObject({ cardId: 'want-water', width: 1024, height: 768 });
  expect(getFilePaths(services)).toEqual([photo.filePath]);
  expect(services.mediaStore.temporaryFiles.size).toBe(0);
});

test('a photo shows in every language', async () => {
  await renderAppWithRecords([STORED_PHOTO, createSettingsRecord({ language: 'vi' })]);
  await pressControl('Con muốn');

  expect(queryPhoto()).toBeOnTheScreen();
});

test('the editor says that a photo and a recording apply in every set', async () => {
  await renderWaterEditor();

  expect(screen.getByText(/apply in every set/)).toBeOnTheScreen();
});

test('the route of an unknown card says that the card does not exist', async () => {
  await renderRoute('/adult/cards/retired-card');

  expect(screen.getByText('This card does not exist')).toBeOnTheScreen();
});

test('Reset to original is disabled without a photo', async () => {
  await renderWaterEditor();

  expect(getButton('Reset to original')).toBeDisabled();
});

test('Reset keeps the photo when the confirmation is cancelled', async () => {
  const services = await renderWaterEditor([STORED_PHOTO]);
  await pressControl('Reset to original');
  await pressInDialog(RESET_TITLE, 'Cancel');

  expectStoredPhotoKept(services);
});

test('a photo taken while Android recreated the activity reaches its card', async () => {
  const services = await renderWaterEditor();
  services.photoPicker.nextStatus = new Promise(() => {});
  await replacePhoto(CAMERA_LABEL);
  services.photoPicker.pendingStatus = 'picked';
  await restartApp(services);
  await pressControl('I want');

  expect(queryPhoto()).toBeOnTheScreen();
});

describe('the previous photo is kept', () => {
  test('without a notice when the picker is cancelled', async () => {
    const services = await renderWaterEditor([STORED_PHOTO]);
    services.photoPicker.nextStatus = 'cancelled';
    await replacePhoto(LIBRARY_LABEL);

    expectStoredPhotoKept(services);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(getButton('Replace')).toBeEnabled();
  });

  test.each([
    [CAMERA_LABEL, 'denied', 'The camera is blocked'],
    [LIBRARY_LABEL, 'denied', 'The photo library is blocked'],
    [LIBRARY_LABEL, 'unreadable', 'This photo could not be read'],
    [LIBRARY_LABEL, 'no-space', 'Not enough space'],
    [CAMERA_LABEL, 'unavailable', 'No photo was added'],
  ])('when "%s" ends as %s, with the notice "%s"', async (sourceLabel, status, expectedTitle) => {
    const services = await renderWaterEditor([STORED_PHOTO]);
    services.photoPicker.nextStatus = status;
    await replacePhoto(sourceLabel);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expectStoredPhotoKept(services);
  });

  test.each([
    ['file cannot be copied', 'mediaStore', 'isFull'],
    ['record cannot be written', 'keyValueStore', 'failsToWrite'],
  ])('when the new %s, with a notice', async (_cause, serviceName, failureFlag) => {
    const services = await renderWaterEditor([STORED_PHOTO]);
    services[serviceName][failureFlag] = true;
    await replacePhoto(LIBRARY_LABEL);

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expectStoredPhotoKept(services);
    expect(services.mediaStore.temporaryFiles.size).toBe(0);
  });
});

test.each([CAMERA_LABEL, LIBRARY_LABEL])(
  'a denied "%s" offers Open settings',
  async (sourceLabel) => {
    const { photoPicker, system } = await renderWaterEditor();
    photoPicker.nextStatus = 'denied';
    await replacePhoto(sourceLabel);
    await pressControl('Open settings');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  },
);

describe('a photo that fails to load in the grid', () => {
  test.each([
    ['missing', (files) => files.delete(filePath)],
    ['corrupt', (files) => files.set(filePath, { isCorrupt: true })],
  ])(
    'falls back to the built-in picture and is removed when %s',
    async (_state, invalidateFile) => {
      const services = await renderAppWithRecords([STORED_PHOTO]);
      invalidateFile(services.mediaStore.files);
      await pressControl('I want');
      await failPhotoLoad();

      expect(queryPhoto()).toBeNull();
      expect(getStoredRecords(services, 'photo')).toEqual([]);
      expect(getFilePaths(services)).toEqual([]);
    },
  );

  test('shows again at the next visit when its file is intact', async () => {
    const services = await renderAppWithRecords([STORED_PHOTO]);
    await pressControl('I want');
    await failPhotoLoad();
    expect(queryPhoto()).toBeNull();
    await pressControl('Back');
    await pressControl('I want');

    expectStoredPhotoKept(services);
  });
});

describe('the backup limit notice', () => {
  async function renderEditorWithMedia(usedMegabytes, backupLimitBytes) {
    const services = createServicesWithRecords([STORED_PHOTO]);
    services.system.backupLimitBytes = backupLimitBytes;
    services.mediaStore.files.set(filePath, { size: usedMegabytes * MEGABYTE });
    await renderApp(services);
    await openRoute('/adult/cards/want-water');
    await advanceTime(1000);
  }

  test.each([
    [21, 'Near the backup limit'],
    [26, 'Over the backup limit'],
  ])('at %i of 25 MB reads "%s"', async (usedMegabytes, expectedTitle) => {
    await renderEditorWithMedia(usedMegabytes, 25 * MEGABYTE);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(RegExp(`use ${usedMegabytes} MB. Above 25 MB`))).toBeOnTheScreen();
  });

  test('is absent on a platform without a limit', async () => {
    await renderEditorWithMedia(26, null);

    expect(screen.queryByText(/backup limit/)).toBeNull();
  });

  test('disappears once the media is far below the limit', async () => {
    await renderEditorWithMedia(26, 25 * MEGABYTE);
    await replacePhoto(LIBRARY_LABEL);
    await advanceTime(1000);

    expect(screen.queryByText(/backup limit/)).toBeNull();
  });
});
