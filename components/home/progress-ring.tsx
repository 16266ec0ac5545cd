import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/components/ui/theme-scope';
import { useTimedProgress } from '@/components/ui/timed-progress';

const STROKE_WIDTH = 4;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring over its parent that fills clockwise from the top over `durationMs`. */
export function ProgressRing({ size, durationMs }: { size: number; durationMs: number }) {
  const colors = useColors();
  const progress = useTimedProgress(durationMs);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        <AnimatedCircle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
