import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon } from './icon';
import { Text } from './text';

interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, leading, trailing, className, ...props }: ListRowProps) {
  return (
    <Pressable
      role="button"
      className={mergeClasses(
        'min-h-16 flex-row items-center gap-3 px-4 py-3 active:bg-primary-muted',
        className,
      )}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text className="font-semibold">{title}</Text>
        {subtitle !== undefined && (
          <Text className="text-sm text-muted-foreground">{subtitle}</Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

export function RowIcon({ icon }: { icon: LucideIcon }) {
  return (
    <View className="size-11 items-center justify-center rounded-xl bg-primary-muted">
      <Icon icon={icon} color="primary" size={22} />
    </View>
  );
}

export function RowChevron({ icon = ChevronRight }: { icon?: LucideIcon }) {
  return <Icon icon={icon} color="muted-foreground" />;
}
