import { createFakeServices } from '../fakes/services';
import { createAndroidKeyValueStore, createIosKeyValueStore } from './platform-key-value-stores';

export const PLATFORMS = ['ios', 'android'];
export const FAULT_TYPES = ['failure', 'full-disk', 'kill'];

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

/** Fake services whose storage behaves as `platform` does, and the `injector` that injects its faults. */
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
