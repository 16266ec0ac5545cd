import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { RadioMark } from '@/components/ui/selection-marks';

interface ChoiceChipProps {
  label: string;
  /** The label of the choice that turns the filter off. */
  allLabel: string;
  options: { id: string; label: string }[];
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

export function ChoiceChip({ label, allLabel, options, selectedId, onChange }: ChoiceChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.id === selectedId)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={selectedLabel === undefined ? label : `${label}, ${selectedLabel}`}
        isActive={selectedLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="-mx-5 -my-2">
            {[{ id: null, label: allLabel }, ...options].map((option) => (
              <ListRow
                key={option.id}
                role="radio"
                aria-checked={option.id === selectedId}
                title={option.label}
                leading={<RadioMark checked={option.id === selectedId} />}
                className="min-h-12 px-5"
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.id);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
