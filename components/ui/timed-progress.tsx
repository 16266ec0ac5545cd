import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useColors } from './theme-scope';

/** Runs from 0 to 1 after mount. It shows elapsed time, so Reduce Motion does not skip it. */
export function useTimedProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);
  return progress;
}

/** Fills its parent from left to right over `durationMs`. */
export function TimedProgressFill({ durationMs }: { durationMs: number }) {
  const progress = useTimedProgress(durationMs);
  const backgroundColor = useColors()['part-foreground'];
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return <Animated.View style={[{ height: '100%', backgroundColor }, widthStyle]} />;
}
