import { replacePhoto } from '@/lib/store/thunks/photos';
import { createPhotoRecord, createServicesWithRecords } from '../fakes/records';
import { createDeferred } from '../support/promises';
import { launchStore } from '../support/store';

const OLD_PHOTO = createPhotoRecord('want-water').data;

function launchStoreWithPhoto() {
  return launchStore(createServicesWithRecords([createPhotoRecord('want-water')]));
}

test.each([
  ['camera', 'takePhoto'],
  ['library', 'pickPhoto'],
])(
  'a photo from the %s is stored under a relative path named for its card',
  async (source, method) => {
    const app = await launchStore();
    await app.dispatch(replacePhoto('want-water', source));

    expect(app.photoPicker[method]).toHaveBeenCalledTimes(1);
    expect((await app.restart()).getRecords().photos['want-water']).toEqual({
      cardId: 'want-water',
      filePath: expect.stringMatching(/^media\/want-water\..+\.jpg$/),
      width: 1024,
      height: 768,
      createdAt: new Date().toISOString(),
    });
  },
);

test('replacing a photo leaves only the new file', async () => {
  const app = await launchStoreWithPhoto();
  await app.dispatch(replacePhoto('want-water', 'library'));

  const { filePath } = app.getRecords().photos['want-water'];
  expect(filePath).not.toBe(OLD_PHOTO.filePath);
  expect([...app.mediaStore.files.keys()]).toEqual([filePath]);
  expect(app.mediaStore.temporaryFiles.size).toBe(0);
});

test.each([
  ['cancelled', 'library', null],
  ['denied', 'camera', 'cameraDenied'],
  ['denied', 'library', 'libraryDenied'],
  ['unreadable', 'library', 'photoUnreadable'],
  ['no-space', 'camera', 'notEnoughSpace'],
  ['unavailable', 'camera', 'pickerUnavailable'],
])(
  'the result %s from the %s stores nothing and gives the notice %s',
  async (status, source, noticeId) => {
    const app = await launchStoreWithPhoto();
    const storedValues = new Map(app.keyValueStore.disk);
    app.photoPicker.nextStatus = status;
    await app.dispatch(replacePhoto('want-water', source));

    expect(app.getNoticeId()).toBe(noticeId);
    expect(app.keyValueStore.disk).toEqual(storedValues);
  },
);

test('a failed save keeps the previous photo and deletes the temporary file', async () => {
  const app = await launchStoreWithPhoto();
  app.mediaStore.isFull = true;
  await app.dispatch(replacePhoto('want-water', 'library'));

  expect(app.getNoticeId()).toBe('notEnoughSpace');
  expect(app.getRecords().photos['want-water']).toEqual(OLD_PHOTO);
  expect([...app.mediaStore.files.keys()]).toEqual([OLD_PHOTO.filePath]);
  expect(app.mediaStore.temporaryFiles.size).toBe(0);
});

describe('after Android destroyed the activity behind the picker', () => {
  async function restartDuringPick(pendingStatus) {
    const app = await launchStoreWithPhoto();
    app.photoPicker.nextStatus = createDeferred().promise;
    await app.dispatch(replacePhoto('thing-bowl', 'camera'));
    app.photoPicker.pendingStatus = pendingStatus;
    return app.restart();
  }

  test('the recovered photo reaches its card', async () => {
    const app = await restartDuringPick('picked');

    expect(app.getRecords().photos).toEqual({
      'want-water': OLD_PHOTO,
      'thing-bowl': expect.objectContaining({ width: 1024 }),
    });
    expect(app.mediaStore.temporaryFiles.size).toBe(0);
  });

  test('no card changes when there is no result to recover', async () => {
    const app = await restartDuringPick('cancelled');

    expect(app.getRecords().photos).toEqual({ 'want-water': OLD_PHOTO });
  });

  test('only the first launch attempts the recovery', async () => {
    const app = await restartDuringPick('cancelled');
    app.photoPicker.pendingStatus = 'picked';

    expect((await app.restart()).getRecords().photos).toEqual({ 'want-water': OLD_PHOTO });
  });
});
