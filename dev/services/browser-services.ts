import { deviceKeyValueStore } from '@/lib/device/key-value-store';
import { createDevicePhotoPicker } from '@/lib/device/photo-picker';
import { ANDROID_BACKUP_LIMIT_BYTES, deviceSystem } from '@/lib/device/system';
import type { Services } from '@/lib/services/types';
import { version } from '@/package.json';
import { createBrowserMediaStore } from './media-store';
import { createBrowserRecorder } from './recorder';
import { createBrowserSpeaker } from './speaker';

/** The phone's services where they work in a browser, and stand-ins for the rest. */
export async function createBrowserServices(): Promise<Services> {
  const mediaStore = await createBrowserMediaStore();
  return {
    speaker: createBrowserSpeaker(),
    recorder: createBrowserRecorder(),
    // In a browser, expo-image-picker opens a file input and the manipulator uses a canvas.
    photoPicker: createDevicePhotoPicker(mediaStore),
    mediaStore,
    keyValueStore: deviceKeyValueStore,
    system: {
      ...deviceSystem,
      appVersion: version,
      // The preview shows Android's backup notice, so that it can be seen.
      backupLimitBytes: ANDROID_BACKUP_LIMIT_BYTES,
      openSettings: async () => window.alert("On a phone, this opens the app's system settings."),
      applyAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
  };
}
