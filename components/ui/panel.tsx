import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';

export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-card border border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}

interface PanelSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a panel whose rows are the cells of a virtualized list. */
export function PanelSegment({ isFirst, isLast, children }: PanelSegmentProps) {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden border-x border-t border-border bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
