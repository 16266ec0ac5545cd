import { createFakeServices } from '../fakes/services';

export const PLATFORMS = ['ios', 'android'];
export const FAULT_TYPES = ['failure', 'full-disk', 'kill'];

const IOS_INLINE_VALUE_LIMIT = 1024;

/**
 * Counts the read, write and delete steps of storage and files, and injects a fault at one of them.
 * A failure affects that step, a full disk every write from it on, and a kill every step from it on.
 */
function createFaultInjector() {
  let fault = null;

  const injector = {
    stepCount: 0,
    hasFailedStep: false,
    isDiskFull: false,
    isKilled: false,

    /** `nextFault` is `{ type, stepIndex }`, counted from this call, or null. */
    scheduleFault(nextFault) {
      fault = nextFault;
      injector.stepCount = 0;
      injector.hasFailedStep = false;
    },
    /** Throws when the step must have no effect. */
    runStep(stepType) {
      const faultType = fault?.stepIndex === injector.stepCount ? fault.type : null;
      injector.stepCount += 1;
      injector.isKilled ||= faultType === 'kill';
      injector.isDiskFull ||= faultType === 'full-disk';
      const lacksSpace = injector.isDiskFull && stepType === 'write';
      if (injector.isKilled || faultType === 'failure' || lacksSpace) {
        injector.hasFailedStep = true;
        throw new Error(`Injected fault at ${stepType} step ${injector.stepCount - 1}`);
      }
    },
  };
  return injector;
}

/** SQLite: each operation is one transaction, and a failed one changes nothing. */
function createAndroidKeyValueStore({ runStep }) {
  const rows = new Map();
  return {
    restart() {},
    async getItems(keys) {
      runStep('read');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async setItem(key, value) {
      runStep('write');
      rows.set(key, value);
    },
    async removeItem(key) {
      runStep('write');
      rows.delete(key);
    },
    async listKeys() {
      runStep('read');
      return [...rows.keys()];
    },
  };
}

/**
 * Follows RNCAsyncStorage.mm: a manifest in memory that is written whole after each change, with
 * null in place of a long value, which has its own file. A failed write stays in memory.
 */
function createIosKeyValueStore(injector) {
  const { runStep } = injector;
  const valueFiles = new Map();
  let diskManifest = new Map();
  let manifest = new Map();
  let cache = new Map();

  function writeManifest() {
    runStep('write');
    diskManifest = new Map(manifest);
  }

  function deleteValueFile(key) {
    if (manifest.get(key) !== null || injector.isKilled) return;
    valueFiles.delete(key);
    cache.delete(key);
  }

  function readValue(key) {
    if (manifest.get(key) !== null) return manifest.get(key) ?? null;
    const value = cache.get(key) ?? valueFiles.get(key) ?? null;
    if (value === null) manifest.delete(key);
    return value;
  }

  return {
    restart() {
      manifest = new Map(diskManifest);
      cache = new Map();
    },
    async getItems(keys) {
      runStep('read');
      return keys.map((key) => [key, readValue(key)]);
    },
    async setItem(key, value) {
      if (value.length <= IOS_INLINE_VALUE_LIMIT) {
        deleteValueFile(key);
        manifest.set(key, value);
        return writeManifest();
      }
      cache.set(key, value);
      runStep('write');
      valueFiles.set(key, value);
      if (manifest.get(key) === null) return;
      manifest.set(key, null);
      writeManifest();
    },
    async removeItem(key) {
      deleteValueFile(key);
      if (manifest.delete(key)) writeManifest();
    },
    async listKeys() {
      runStep('read');
      return [...manifest.keys()];
    },
  };
}

function injectFileFaults(mediaStore, injector) {
  const { saveFile, deleteFile } = mediaStore;
  mediaStore.saveFile = async (sourceUri, filePath) => {
    const wasKilled = injector.isKilled;
    try {
      injector.runStep('write');
    } catch (error) {
      // A copy is not atomic: an interrupted one leaves a partial file.
      if (!wasKilled) mediaStore.files.set(filePath, { isCorrupt: true });
      throw error;
    }
    await saveFile(sourceUri, filePath);
  };
  mediaStore.deleteFile = async (filePath) => {
    injector.runStep('delete');
    await deleteFile(filePath);
  };
}

/** Fake services whose storage behaves as `platform` does, and the `injector` that disturbs it. */
export function createFaultableServices(platform) {
  const injector = createFaultInjector();
  const services = createFakeServices();
  const createKeyValueStore =
    platform === 'ios' ? createIosKeyValueStore : createAndroidKeyValueStore;
  injectFileFaults(services.mediaStore, injector);
  return { ...services, keyValueStore: createKeyValueStore(injector), injector };
}

/** Restarts `app`, also after a kill, with an optional fault during the launch. */
export function restartWithFault(app, fault = null) {
  app.injector.isKilled = false;
  app.injector.scheduleFault(fault);
  return app.restart();
}
