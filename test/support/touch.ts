import { act } from 'expo-router/testing-library';
import { advanceTime } from './app';

const DEFAULT_POINT = { pageX: 0, pageY: 0 };

function createTouchEvent(point) {
  return {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: point,
    timeStamp: Date.now(),
  };
}

// Unlike fireEvent.press, these run Pressable's own state machine: press in, press out, press.

export function startTouch(element, point = DEFAULT_POINT) {
  act(() => void element.props.onResponderGrant(createTouchEvent(point)));
}

export function endTouch(element, point = DEFAULT_POINT) {
  act(() => element.props.onResponderRelease(createTouchEvent(point)));
}

/** Terminates the responder of `element`, as a scroll view does when it starts to scroll. */
export function cancelTouch(element) {
  act(() => element.props.onResponderTerminate(createTouchEvent(DEFAULT_POINT)));
}

export async function holdTouch(element, durationMs, point = DEFAULT_POINT) {
  startTouch(element, point);
  await advanceTime(durationMs);
  endTouch(element, point);
  await advanceTime();
}

export function tapElement(element, point = DEFAULT_POINT) {
  return holdTouch(element, 50, point);
}
