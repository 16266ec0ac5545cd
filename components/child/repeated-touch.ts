import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 40;

let openingTouch: { x: number; y: number; timestamp: number } | null = null;

export function recordOpeningTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  openingTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, timestamp: timeStamp };
}

/**
 * Whether `event` is the second half of a double tap whose first half opened this screen. A quick
 * tap elsewhere on the screen is deliberate, and is not ignored.
 */
export function isRepeatedTouch({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  if (!openingTouch) return false;
  const { x, y, timestamp } = openingTouch;
  return (
    timeStamp - timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y) < DOUBLE_TAP_DISTANCE
  );
}
