import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon } from './icon';
import { Text } from './text';
import { useColors, type ColorToken } from './theme-scope';

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-1.5 rounded-tile border py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'border-primary bg-primary',
        outline: 'border-border bg-card',
        ghost: 'border-transparent',
        destructive: 'border-destructive bg-destructive',
        destructiveOutline: 'border-border bg-card',
      },
      size: { default: 'min-h-12 px-3', large: 'min-h-14 px-5' },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  outline: 'foreground',
  ghost: 'primary',
  destructive: 'primary-foreground',
  destructiveOutline: 'destructive',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Shows a round button with the icon alone; `label` remains its accessible name. */
  isLabelHidden?: boolean;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'default' | 'large';
}

export function Button({
  label,
  icon,
  isLabelHidden = false,
  variant = 'primary',
  size = 'default',
  className,
  ...props
}: ButtonProps) {
  const colorToken = CONTENT_COLORS[variant];
  const color = useColors()[colorToken];

  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        isLabelHidden && (size === 'large' ? 'w-14 px-0' : 'w-12 px-0'),
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {icon && <Icon icon={icon} color={colorToken} size={isLabelHidden ? 24 : 20} />}
      {!isLabelHidden && (
        <Text className="shrink text-center font-semibold" style={{ color }}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
