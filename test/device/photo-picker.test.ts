import { createDeviceServices } from './support';
import { describeOnPlatform } from '../support/platform';
import {
  createCacheFile,
  fileSystem,
  listFileUris,
  Paths,
  readValidFile,
} from './mocks/expo-file-system';
import { imageManipulator } from './mocks/expo-image-manipulator';
import { imagePicker } from './mocks/expo-image-picker';

let photoPicker;

beforeEach(() => {
  photoPicker = createDeviceServices().photoPicker;
});

function pickPhoto(fields = {}) {
  imagePicker.photo = { ...imagePicker.photo, ...fields };
  return photoPicker.pickPhoto();
}

describe('permissions', () => {
  test('the library opens without a permission request', async () => {
    await pickPhoto();

    expect(imagePicker.requestedPermissions).toEqual([]);
  });

  test('the camera asks for permission on first use, then takes the photo', async () => {
    expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
  });

  test('a denied camera prompt is reported as denied', async () => {
    imagePicker.cameraPromptAnswer = 'denied';

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('a permission error from the library is reported as denied', async () => {
    imagePicker.errorCode = 'ERR_USER_REJECTED_PERMISSIONS';

    expect(await pickPhoto()).toEqual({ status: 'denied' });
  });
});

describe('encoding', () => {
  test('the picker offers still images only', async () => {
    await pickPhoto();

    expect(imagePicker.launchOptions.mediaTypes).toEqual(['images']);
  });

  test.each([1, 2, 3, 4])('EXIF orientation %d stays landscape', async (orientation) => {
    const photo = await pickPhoto({ width: 4032, height: 3024, orientation });

    expect(photo).toMatchObject({ width: 1024, height: 768 });
  });

  test.each([5, 6, 7, 8])('EXIF orientation %d becomes portrait', async (orientation) => {
    const photo = await pickPhoto({ width: 4032, height: 3024, orientation });

    expect(photo).toMatchObject({ width: 768, height: 1024 });
  });

  test.each([
    [100, 50, 100, 50],
    [1024, 700, 1024, 700],
    [1025, 1025, 1024, 1024],
    [600, 2048, 300, 1024],
  ])('%d x %d becomes %d x %d', async (width, height, expectedWidth, expectedHeight) => {
    const photo = await pickPhoto({ width, height });

    expect(photo).toMatchObject({ width: expectedWidth, height: expectedHeight });
  });

  test.each(['heic', 'png', 'jpeg'])('a small %s becomes a JPEG of quality 0.8', async (format) => {
    const { uri } = await pickPhoto({ format, width: 100, height: 50 });

    expect(readValidFile(uri)).toMatchObject({ format: 'jpeg', compress: 0.8 });
  });

  test('a photo that needs no resizing has its location removed', async () => {
    const { uri } = await pickPhoto({ width: 100, height: 50, location: [10.8, 106.7] });

    expect(readValidFile(uri)).not.toHaveProperty('location');
  });
});

describe('failures', () => {
  test('a cancelled picker is reported as cancelled', async () => {
    imagePicker.photo = null;

    expect(await photoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  test('an image that cannot be decoded is reported as unreadable', async () => {
    expect(await pickPhoto({ isCorrupt: true })).toEqual({ status: 'unreadable' });
  });

  test('a full disk is reported as no space', async () => {
    fileSystem.freeBytes = 1000;

    expect(await pickPhoto()).toEqual({ status: 'no-space' });
  });

  test('a failed JPEG write is reported as no space', async () => {
    imageManipulator.failsToWrite = true;

    expect(await pickPhoto()).toEqual({ status: 'no-space' });
  });

  test('an unexpected picker error on a full disk is reported as no space', async () => {
    fileSystem.freeBytes = 0;
    imagePicker.errorCode = 'ERR_UNEXPECTED';

    expect(await pickPhoto()).toEqual({ status: 'no-space' });
  });

  test.each([
    ['ERR_FAILED_TO_READ_IMAGE', 'unreadable'],
    ['ERR_FAILED_TO_READ_IMAGE_DATA', 'unreadable'],
    ['ERR_FAILED_CREATING_UI_IMAGE', 'unreadable'],
    ['ERR_FAILED_TO_READ_FILE', 'unreadable'],
    ['ERR_FAILED_TO_WRITE_FILE', 'unreadable'],
    ['ERR_FAILED_TO_WRITE_IMAGE', 'no-space'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
  ])('the picker error %s is reported as %s', async (errorCode, expectedStatus) => {
    imagePicker.errorCode = errorCode;

    expect(await photoPicker.takePhoto()).toEqual({ status: expectedStatus });
  });
});

describe('clean-up', () => {
  test('a picked photo leaves only its JPEG in the cache', async () => {
    const { uri } = await pickPhoto();

    expect(listFileUris(Paths.cache)).toEqual([uri]);
  });

  test('an unreadable photo leaves nothing in the cache', async () => {
    await pickPhoto({ isCorrupt: true });

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('a failed JPEG write leaves nothing in the cache', async () => {
    imageManipulator.failsToWrite = true;

    await pickPhoto();

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test.each([
    ['a large photo', {}, false],
    ['a small photo', { width: 100, height: 50 }, false],
    ['an unreadable photo', { isCorrupt: true }, false],
    ['a failed write', {}, true],
  ])('%s releases every native context and image', async (_case, fields, failsToWrite) => {
    imageManipulator.failsToWrite = failsToWrite;

    await pickPhoto(fields);

    expect(imageManipulator.sharedObjects.filter(({ isReleased }) => !isReleased)).toEqual([]);
  });
});

test('canDecode is true for a valid image', async () => {
  expect(await photoPicker.canDecode(createCacheFile({ width: 100, height: 50 }))).toBe(true);
});

test('canDecode is false for a corrupt image', async () => {
  expect(await photoPicker.canDecode(createCacheFile({ isCorrupt: true }))).toBe(false);
});

test('recovery without a pending result is reported as cancelled', async () => {
  expect(await photoPicker.recoverPhoto()).toEqual({ status: 'cancelled' });
});

describeOnPlatform('android', () => {
  test('a photo picked while the activity was destroyed is recovered and resized', async () => {
    imagePicker.pendingPhoto = { width: 4032, height: 3024 };

    expect(await photoPicker.recoverPhoto()).toMatchObject({ status: 'picked', width: 1024 });
  });

  test("the user's original is not deleted when the picker returns it without a copy", async () => {
    imagePicker.contentUri = 'content://com.android.providers.downloads.documents/document/7';
    fileSystem.files.set(imagePicker.contentUri, imagePicker.photo);

    await pickPhoto();

    expect(fileSystem.files.has(imagePicker.contentUri)).toBe(true);
  });
});
