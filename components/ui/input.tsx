import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { MAX_FONT_SCALE } from './text';
import { useColors } from './theme-scope';

interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ isInvalid = false, leading, trailing, ...props }: InputProps) {
  const colors = useColors();

  return (
    <View className="justify-center">
      <TextInput
        className={mergeClasses(
          // No line height: with one, iOS draws a single-line field's text off-centre.
          'min-h-12 rounded-2xl border bg-card py-2 font-normal text-[16px] text-foreground',
          isInvalid ? 'border-destructive' : 'border-control',
          leading ? 'px-12' : 'px-4',
        )}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        {...props}
      />
      {leading && (
        <View pointerEvents="none" className="absolute left-4">
          {leading}
        </View>
      )}
      {trailing && <View className="absolute right-0">{trailing}</View>}
    </View>
  );
}
