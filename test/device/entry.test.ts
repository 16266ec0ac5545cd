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
const [preventAutoHideCallIndex] = preventAutoHideAsync.mock.invocationCallOrder;
const [registerCallIndex] = registerRootComponent.mock.invocationCallOrder;
const hideCallCount = hide.mock.calls.length;
const [[renderRoot]] = registerRootComponent.mock.calls;

test('auto-hide of the splash screen is prevented before the root component is registered', () => {
  expect(preventAutoHideCallIndex).toBeLessThan(registerCallIndex);
});

test('the entry leaves hiding the splash screen to the app', () => {
  expect(hideCallCount).toBe(0);
});

test("the root component is the app with the phone's services", () => {
  const { type, props } = renderRoot();

  expect(type).toBe(App);
  expect(props.services.system).toBe(deviceSystem);
});

// The speaker records that its engine has started, which a recreated Android activity needs.
test('a root component that is mounted again gets the same services', () => {
  expect(renderRoot().props.services).toBe(renderRoot().props.services);
});
