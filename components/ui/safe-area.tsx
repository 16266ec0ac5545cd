import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/lib/theme/class-names';

/** Fills the screen with its background and keeps its children clear of the system bars. */
export function SafeArea({ className, ...props }: ViewProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      className={mergeClasses('flex-1', className)}
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      {...props}
    />
  );
}
