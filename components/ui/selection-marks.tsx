import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon } from './icon';

// These only draw a state. The row around each one has the role and takes the press.

export function CheckboxMark({ checked }: { checked: boolean | 'mixed' }) {
  return (
    <View
      className={mergeClasses(
        'size-6 items-center justify-center rounded-md border-2',
        checked ? 'border-primary bg-primary' : 'border-control bg-card',
      )}
    >
      {checked && (
        <Icon icon={checked === 'mixed' ? Minus : Check} color="primary-foreground" size={16} />
      )}
    </View>
  );
}

export function RadioMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={mergeClasses(
        'size-6 rounded-full bg-card',
        checked ? 'border-[7px] border-primary' : 'border-2 border-control',
      )}
    />
  );
}

export function SwitchMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={mergeClasses(
        'h-8 w-14 justify-center rounded-full px-1',
        checked ? 'items-end bg-primary' : 'items-start bg-control',
      )}
    >
      <View className="size-6 rounded-full bg-card" />
    </View>
  );
}
