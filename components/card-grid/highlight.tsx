import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/components/ui/theme-scope';
import { useAppSelector } from '@/lib/store/hooks';
import { HIGHLIGHT_DURATION_MS } from '@/lib/store/thunks/playback';

const FADE_MS = 100;

const styles = StyleSheet.create({
  // The negative insets cover the card's own border.
  ring: {
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -5,
    left: -2,
    borderWidth: 4,
    borderRadius: 23,
  },
});

function HighlightRing({ id, startedAt }: { id: string; startedAt: number }) {
  const colors = useColors();
  const opacity = useSharedValue(1);

  useEffect(() => {
    // Only colour changes, so Reduce Motion must not skip the highlight.
    const fadeOut = withTiming(0, { duration: FADE_MS, reduceMotion: ReduceMotion.Never });
    opacity.set(1);
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS - FADE_MS, fadeOut, ReduceMotion.Never));
  }, [opacity, startedAt]);

  return (
    <Animated.View
      testID={`highlight-${id}`}
      style={[
        styles.ring,
        { opacity, borderColor: colors['part-foreground'], backgroundColor: colors.part },
      ]}
    />
  );
}

/** Drawn behind the content of the card or question `id` for one second after it is tapped. */
export function Highlight({ id }: { id: string }) {
  const startedAt = useAppSelector(({ playback: { highlight } }) =>
    highlight?.id === id ? highlight.startedAt : null,
  );
  return startedAt === null ? null : <HighlightRing id={id} startedAt={startedAt} />;
}
