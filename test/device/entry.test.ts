import './support';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/components/app-root';
import { deviceSystem } from '@/lib/device/system';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
// The real module calls require.context, which only Metro provides.
jest.mock('@/components/app-root', () => ({ App: () => null }));

// The entry runs once, so its calls are copied before the mocks are cleared for each test.
jest.requireActual('@/index');
const [holdCallIndex] = preventAutoHideAsync.mock.invocationCallOrder;
const [registerCallIndex] = registerRootComponent.mock.invocationCallOrder;
const hideCallCount = hide.mock.calls.length;
const [[renderRoot]] = registerRootComponent.mock.calls;

test('the splash screen is held before the root component is registered', () => {
  expect(holdCallIndex).toBeLessThan(registerCallIndex);
});

test('the entry leaves hiding the splash screen to the app', () => {
  expect(hideCallCount).toBe(0);
});

test("the root component is the app with the phone's services", () => {
  const { type, props } = renderRoot();

  expect(type).toBe(App);
  expect(props.services.system).toBe(deviceSystem);
});

// The speaker remembers that its engine once worked, which a recreated Android activity needs.
test('a root component that is mounted again gets the same services', () => {
  expect(renderRoot().props.services).toBe(renderRoot().props.services);
});
