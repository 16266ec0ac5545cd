import { enterBackground, unlockAdultMode } from '@/lib/store/thunks/lifecycle';
import { advanceTime } from '../support/clock';
import { ADULT_LOCK_TIMEOUT_MS } from '../support/constants';
import { launchStore, suspendStore } from '../support/store';

async function launchUnlockedStore() {
  const app = await launchStore();
  await app.dispatch(unlockAdultMode());
  return app;
}

function isUnlocked({ store }) {
  return store.getState().session.isAdultUnlocked;
}

test('five minutes in the background lock adult mode', async () => {
  const app = await launchUnlockedStore();
  await suspendStore(app, ADULT_LOCK_TIMEOUT_MS);

  expect(isUnlocked(app)).toBe(false);
});

test('shorter periods in the background do not accumulate', async () => {
  const app = await launchUnlockedStore();
  await suspendStore(app, ADULT_LOCK_TIMEOUT_MS - 1);
  await suspendStore(app, ADULT_LOCK_TIMEOUT_MS - 1);

  expect(isUnlocked(app)).toBe(true);
});

test('the inactive state that precedes the foreground on iOS does not restart the five minutes', async () => {
  const app = await launchUnlockedStore();
  await app.dispatch(enterBackground());
  await advanceTime(ADULT_LOCK_TIMEOUT_MS);
  await suspendStore(app);

  expect(isUnlocked(app)).toBe(false);
});

test('a restart locks adult mode', async () => {
  const app = await launchUnlockedStore();

  expect(isUnlocked(await app.restart())).toBe(false);
});
