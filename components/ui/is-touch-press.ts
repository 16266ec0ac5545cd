import type { GestureResponderEvent } from 'react-native';

/** False for a press from TalkBack, a switch or a keyboard, which has no position and no press-in. */
export function isTouchPress(event?: GestureResponderEvent): boolean {
  return event?.nativeEvent.pageX !== undefined;
}
