import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, RowChevron, RowIcon } from './list-row';

interface DisclosureProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function Disclosure({ icon, isInitiallyExpanded, children, ...props }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded ?? false);

  return (
    <View>
      <ListRow
        {...props}
        aria-expanded={isExpanded}
        leading={icon && <RowIcon icon={icon} />}
        trailing={<RowChevron icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View className="gap-3 px-4 pb-4 pt-1">{children}</View>}
    </View>
  );
}
