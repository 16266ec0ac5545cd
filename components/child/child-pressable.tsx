import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isTouchPress } from '@/components/ui/is-touch-press';
import { TimedProgressFill } from '@/components/ui/timed-progress';
import { useSetting } from '@/lib/store/hooks';
import { isRepeatedTouch, recordOpeningTouch } from './repeated-touch';

interface ChildPressableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  onSelect: () => void;
  /** Overrides the Hold to select setting. */
  holdMs?: number;
  /** Set when selecting opens a screen, so that a double tap does not act on that screen. */
  opensScreen?: boolean;
  children: ReactNode;
}

/** Every child-mode control: it selects on release, or after a hold when the setting asks for one. */
export function ChildPressable(props: ChildPressableProps) {
  const { onSelect, holdMs: holdOverrideMs, opensScreen = false, children, ...rest } = props;
  const holdToSelectMs = useSetting('holdToSelectMs');
  const holdMs = holdOverrideMs ?? holdToSelectMs;
  const [isHolding, setIsHolding] = useState(false);
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // Decided when the touch starts, because selecting can change `holdMs` before the release.
  const ignoresRelease = useRef(false);

  useEffect(() => () => clearTimeout(holdTimer.current), []);

  function endHold() {
    clearTimeout(holdTimer.current);
    setIsHolding(false);
  }

  function handlePressIn(event: GestureResponderEvent) {
    ignoresRelease.current = holdMs > 0 || isRepeatedTouch(event);
    if (holdMs === 0) return;
    clearTimeout(holdTimer.current);
    setIsHolding(true);
    // Pressable's own long press fails after 10 pt of drift, which an unsteady finger exceeds.
    holdTimer.current = setTimeout(() => {
      onSelect();
      endHold();
    }, holdMs);
  }

  function handlePress(event?: GestureResponderEvent) {
    const isIgnored = ignoresRelease.current && isTouchPress(event);
    ignoresRelease.current = false;
    if (isIgnored) return;
    if (opensScreen && event) recordOpeningTouch(event);
    onSelect();
  }

  return (
    <Pressable
      role="button"
      android_disableSound
      onPressIn={handlePressIn}
      onPressOut={holdMs > 0 ? endHold : undefined}
      onPress={handlePress}
      // Without this, VoiceOver and Switch Control simulate a touch, which is too short for a hold.
      onAccessibilityTap={rest.disabled ? undefined : onSelect}
      {...rest}
    >
      {children}
      {isHolding && (
        <View
          testID="hold-progress"
          className="absolute inset-x-3 top-2 h-2.5 overflow-hidden rounded-full bg-part-border"
        >
          <TimedProgressFill durationMs={holdMs} />
        </View>
      )}
    </Pressable>
  );
}
