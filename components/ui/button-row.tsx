import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => (
        <View className="min-w-[45%] max-w-full grow">{child}</View>
      ))}
    </View>
  );
}
