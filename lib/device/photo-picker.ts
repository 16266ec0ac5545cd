import * as ImagePicker from 'expo-image-picker';
import { ignoreError } from '@/lib/ignore-error';
import type { MediaStore, PhotoPicker, PhotoResult } from '@/lib/services/types';
import { canDecode, encodePhoto } from './photo-encoder';

type PickerResult = Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const WRITE_ERROR_CODE = 'ERR_FAILED_TO_WRITE_IMAGE';
const READ_ERROR_CODES = [
  'ERR_FAILED_TO_READ_IMAGE',
  'ERR_FAILED_TO_READ_IMAGE_DATA',
  'ERR_FAILED_CREATING_UI_IMAGE',
  'ERR_FAILED_TO_READ_FILE',
  // Android's code for a source that cannot be opened, such as a cloud photo while offline.
  'ERR_FAILED_TO_WRITE_FILE',
];

export function createDevicePhotoPicker(mediaStore: MediaStore): PhotoPicker {
  function classifyError(error: unknown): PhotoResult {
    const code = error instanceof Object && 'code' in error ? String(error.code) : '';
    if (code.includes('PERMISSION')) return { status: 'denied' };
    if (code === WRITE_ERROR_CODE || !mediaStore.hasFreeSpace()) return { status: 'no-space' };
    return { status: READ_ERROR_CODES.includes(code) ? 'unreadable' : 'unavailable' };
  }

  async function encodeAndVerify(sourceUri: string): Promise<PhotoResult> {
    // Android ignores a failed JPEG write, so check the space before it and the output after it.
    if (!mediaStore.hasFreeSpace()) return { status: 'no-space' };
    const photo = await encodePhoto(sourceUri);
    if (photo.status !== 'picked' || (await canDecode(photo.uri))) return photo;
    await mediaStore.deleteTemporaryFile(photo.uri).catch(ignoreError);
    return { status: 'no-space' };
  }

  async function convertResult(result: PickerResult): Promise<PhotoResult> {
    if (result && 'code' in result) return classifyError(result);
    const sourceUri = result?.assets?.[0]?.uri;
    if (!sourceUri) return { status: 'cancelled' };
    try {
      return await encodeAndVerify(sourceUri);
    } finally {
      await mediaStore.deleteTemporaryFile(sourceUri).catch(ignoreError);
    }
  }

  async function launchCamera(): Promise<PhotoResult> {
    // The iOS camera rejects without permission instead of asking for it.
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  }

  return {
    takePhoto: () => launchCamera().catch(classifyError),
    // The system library picker needs no permission, so none is requested.
    pickPhoto: () =>
      ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(convertResult).catch(classifyError),
    recoverPhoto: () =>
      ImagePicker.getPendingResultAsync().then(convertResult).catch(classifyError),
    canDecode,
  };
}
