import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Dialog } from './dialog';
import { ListRow, RowChevron } from './list-row';
import { Text } from './text';
import { useColors } from './theme-scope';

interface PickerRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** The picker opens in a dialog because iOS draws it as a 216 pt wheel. */
export function PickerRow<Value extends string>(props: PickerRowProps<Value>) {
  const { label, options, selectedValue, onChange } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === selectedValue)?.label;

  return (
    <>
      <ListRow
        title={label}
        aria-label={`${label}, ${selectedLabel}`}
        trailing={
          <>
            <Text className="max-w-[50%] text-right text-muted-foreground">{selectedLabel}</Text>
            <RowChevron />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View className="overflow-hidden rounded-2xl border border-control px-2">
            <Picker
              accessibilityLabel={label}
              mode="dropdown"
              selectedValue={selectedValue}
              onValueChange={(value) => onChange(value)}
              style={{
                minHeight: 56,
                fontSize: 16,
                color: colors.foreground,
                backgroundColor: colors.card,
              }}
              itemStyle={{ color: colors.foreground }}
              dropdownIconColor={colors.foreground}
            >
              {options.map((option) => (
                <Picker.Item key={option.value} {...option} />
              ))}
            </Picker>
          </View>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
