import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl bg-screen p-1"
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            className={mergeClasses(
              'min-h-12 min-w-[30%] grow items-center justify-center rounded-xl px-1 active:opacity-70',
              isSelected ? 'bg-primary' : 'bg-transparent',
            )}
            onPress={() => onChange(value)}
          >
            <Text
              className={mergeClasses(
                'font-semibold text-sm',
                isSelected && 'text-primary-foreground',
              )}
            >
              {getLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
