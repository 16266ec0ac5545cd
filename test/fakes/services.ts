import { createFakeKeyValueStore } from './key-value-store';
import { createFakeMediaStore } from './media-store';
import { createFakeSpeaker } from './speaker';

function createFakeRecorder(mediaStore) {
  let startedAt = 0;

  const recorder = {
    /** A boolean, or a promise of one for a prompt that is still open. */
    hasPermission: true,
    isRecording: false,
    writesCorruptFile: false,

    requestPermission: async () => recorder.hasPermission,
    async startRecording() {
      recorder.isRecording = true;
      startedAt = Date.now();
    },
    getLevel: () => 0.5,
    async stopRecording() {
      recorder.isRecording = false;
      const durationMs = Date.now() - startedAt;
      return mediaStore.createTemporaryFile({ durationMs, isCorrupt: recorder.writesCorruptFile });
    },
  };
  return recorder;
}

function createFakePhotoPicker(mediaStore) {
  function createResult(status) {
    if (status !== 'picked') return { status };
    return { status, uri: mediaStore.createTemporaryFile({}), width: 1024, height: 768 };
  }

  const picker = {
    /** The status of the next pick; a promise holds the picker open. */
    nextStatus: 'picked',
    /** The status of the result that Android kept for a destroyed activity. */
    pendingStatus: 'cancelled',

    takePhoto: jest.fn(async () => createResult(await picker.nextStatus)),
    pickPhoto: jest.fn(async () => createResult(await picker.nextStatus)),
    recoverPhoto: async () => createResult(picker.pendingStatus),
    canDecode: async (uri) => mediaStore.readValidFile(uri) !== undefined,
  };
  return picker;
}

export function createFakeServices({ deviceLanguage = 'en', storedValues = {} } = {}) {
  const mediaStore = createFakeMediaStore();
  let uuidCount = 0;

  return {
    mediaStore,
    speaker: createFakeSpeaker(mediaStore),
    recorder: createFakeRecorder(mediaStore),
    photoPicker: createFakePhotoPicker(mediaStore),
    keyValueStore: createFakeKeyValueStore(storedValues),
    system: {
      appVersion: '1.2.3',
      backupLimitBytes: null,
      getDeviceLanguage: () => deviceLanguage,
      createUuid: () => `uuid-${(uuidCount += 1)}`,
      openSettings: jest.fn(async () => {}),
      applyAppearance: jest.fn(),
      hideSplash: jest.fn(),
    },
  };
}
