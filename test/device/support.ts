import './mocks/register-mocks';
import { createDeviceServices } from '@/lib/device/device-services';
import { createAppStore } from '@/lib/store/store';
import { launchApp } from '@/lib/store/thunks/lifecycle';
import { startRecording, stopRecording } from '@/lib/store/thunks/recordings';
import { advanceTime } from '../support/clock';

const MAX_WAIT_MS = 20_000;

export { createDeviceServices };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

/** Advances the fake clock until `promise` settles, then settles as it does. */
export async function waitForResult(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  for (let elapsedMs = 0; !isSettled; elapsedMs += 10) {
    if (elapsedMs > MAX_WAIT_MS) throw new Error(`promise is pending after ${MAX_WAIT_MS} ms`);
    await advanceTime(10);
  }
  return promise;
}

/** Launches the app's store on the phone's services. A second call is a restart. */
export async function launchStore() {
  const store = createAppStore(createDeviceServices());
  await waitForResult(store.dispatch(launchApp()));
  return store;
}

export async function recordCard(store, cardId, durationMs = 3000) {
  store.dispatch(startRecording(cardId));
  await advanceTime(durationMs);
  await waitForResult(store.dispatch(stopRecording()));
}
