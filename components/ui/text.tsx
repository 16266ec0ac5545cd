import { Text as NativeText, type TextProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';

export const MAX_FONT_SCALE = 2;
/** For titles and tab labels in bars that must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export function Text({ className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('font-normal text-base text-foreground', className)}
      {...props}
    />
  );
}
