import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps extends Pick<PressableProps, 'onPress' | 'aria-label'> {
  label: string;
  isActive: boolean;
  /** A chip with an icon is a toggle; one without opens a choice. */
  icon?: LucideIcon;
}

export function Chip({ label, isActive, icon, ...props }: ChipProps) {
  const color = isActive ? 'primary' : 'foreground';

  return (
    <Pressable
      role={icon ? 'checkbox' : 'button'}
      aria-checked={icon ? isActive : undefined}
      className={mergeClasses(
        'min-h-12 max-w-full flex-row items-center gap-1.5 rounded-tile border px-3.5 py-1 active:opacity-70',
        isActive ? 'border-primary bg-primary-muted' : 'border-border bg-card',
      )}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text className={mergeClasses('shrink font-semibold text-sm', isActive && 'text-primary')}>
        {label}
      </Text>
      {!icon && <Icon icon={ChevronDown} color={color} size={16} />}
    </Pressable>
  );
}
