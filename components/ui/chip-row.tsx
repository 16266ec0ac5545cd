import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

// On a shorter window, wrapped chips and the keyboard would leave no room for the results.
const MIN_HEIGHT_FOR_WRAPPING = 700;

/** Chips that wrap, or scroll sideways in one line on a short window. */
export function ChipRow({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();

  if (height >= MIN_HEIGHT_FOR_WRAPPING) {
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
