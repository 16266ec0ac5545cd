import { createCacheFile } from './expo-file-system';
import { createCodedError, createMockState, isIos } from './mock-state';

export const imagePicker = createMockState(() => ({
  /** The content of the photo that the user selects, or null to cancel. */
  photo: { format: 'jpeg', width: 4032, height: 3024, orientation: 1 },
  /** Android returns this URI, without a copy, for a file whose type it cannot determine. */
  contentUri: null,
  errorCode: null,
  cameraPermissionStatus: 'undetermined',
  cameraPromptAnswer: 'granted',
  /** The photo that Android kept for a destroyed activity. */
  pendingPhoto: null,
  /** A launch never settles when Android destroys the activity behind the picker. */
  destroysActivity: false,
  requestedPermissions: [],
  launchOptions: null,
}));

/** The copy keeps the format and the metadata, and its reported dimensions can be 0. */
function createResult(photo) {
  const extension = isIos ? `.${photo.format}` : '.jpeg';
  const uri = imagePicker.contentUri ?? createCacheFile(photo, extension);
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

export async function requestCameraPermissionsAsync() {
  imagePicker.requestedPermissions.push('camera');
  if (imagePicker.cameraPermissionStatus === 'undetermined') {
    imagePicker.cameraPermissionStatus = imagePicker.cameraPromptAnswer;
  }
  return { granted: imagePicker.cameraPermissionStatus === 'granted' };
}

export async function requestMediaLibraryPermissionsAsync() {
  imagePicker.requestedPermissions.push('library');
  return { granted: false };
}

export async function launchImageLibraryAsync(options) {
  imagePicker.launchOptions = options;
  if (imagePicker.destroysActivity) {
    imagePicker.pendingPhoto = imagePicker.photo;
    return new Promise(() => {});
  }
  if (imagePicker.errorCode) throw createCodedError(imagePicker.errorCode);
  return imagePicker.photo ? createResult(imagePicker.photo) : { canceled: true, assets: null };
}

/** Android asks for the permission itself; iOS only checks it. */
export async function launchCameraAsync(options) {
  if (!isIos) await requestCameraPermissionsAsync();
  if (imagePicker.cameraPermissionStatus === 'granted') return launchImageLibraryAsync(options);
  throw createCodedError(isIos ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS');
}

export async function getPendingResultAsync() {
  const photo = imagePicker.pendingPhoto;
  imagePicker.pendingPhoto = null;
  return photo && !isIos ? createResult(photo) : null;
}
