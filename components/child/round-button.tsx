import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/lib/theme/class-names';
import { ChildPressable } from './child-pressable';

interface RoundButtonProps extends Omit<ComponentProps<typeof ChildPressable>, 'children'> {
  icon: LucideIcon;
  isInverted?: boolean;
}

export function RoundButton({ icon, isInverted = false, className, ...props }: RoundButtonProps) {
  return (
    <ChildPressable
      className={mergeClasses(
        'size-14 items-center justify-center rounded-full border active:opacity-70',
        isInverted ? 'border-foreground bg-foreground' : 'border-part-border bg-card',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={isInverted ? 'card' : 'part-foreground'} size={26} />
    </ChildPressable>
  );
}
