import { enterBackground, enterForeground, unlockAdultMode } from '@/lib/store/thunks/lifecycle';
import { advanceTime, launchStore } from '../support/store';

const MINUTE_MS = 60_000;

async function launchUnlocked() {
  const app = await launchStore();
  await app.dispatch(unlockAdultMode());
  return app;
}

function isUnlocked({ store }) {
  return store.getState().session.isAdultUnlocked;
}

async function leaveAndReturn(app, durationMs) {
  await app.dispatch(enterBackground());
  await advanceTime(durationMs);
  await app.dispatch(enterForeground());
}

test('five minutes in the background lock adult mode', async () => {
  const app = await launchUnlocked();
  await leaveAndReturn(app, 5 * MINUTE_MS);

  expect(isUnlocked(app)).toBe(false);
});

test('shorter periods in the background do not add up', async () => {
  const app = await launchUnlocked();
  await leaveAndReturn(app, 5 * MINUTE_MS - 1);
  await leaveAndReturn(app, 5 * MINUTE_MS - 1);

  expect(isUnlocked(app)).toBe(true);
});

test("the inactive state on iOS's way back does not restart the five minutes", async () => {
  const app = await launchUnlocked();
  await app.dispatch(enterBackground());
  await advanceTime(5 * MINUTE_MS);
  await leaveAndReturn(app, 0);

  expect(isUnlocked(app)).toBe(false);
});

test('a restart locks adult mode', async () => {
  const app = await launchUnlocked();

  expect(isUnlocked(await app.restart())).toBe(false);
});
