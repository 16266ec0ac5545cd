import type { Services } from '@/lib/services/types';
import { deviceKeyValueStore } from './key-value-store';
import { createDeviceMediaStore } from './media-store';
import { createDevicePhotoPicker } from './photo-picker';
import { createDeviceRecorder } from './recorder';
import { createDeviceSpeaker } from './speaker';
import { deviceSystem } from './system';

export function createDeviceServices(): Services {
  const mediaStore = createDeviceMediaStore();
  return {
    speaker: createDeviceSpeaker(),
    recorder: createDeviceRecorder(),
    photoPicker: createDevicePhotoPicker(mediaStore),
    mediaStore,
    keyValueStore: deviceKeyValueStore,
    system: deviceSystem,
  };
}
