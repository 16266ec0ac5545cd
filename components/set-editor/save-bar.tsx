import { router } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { cards } from '@/lib/content/library';
import type { CardSelection } from '@/lib/sets/card-selection';
import type { SetNameError } from '@/lib/sets/set-name';
import { useAppDispatch } from '@/lib/store/hooks';
import { saveSet } from '@/lib/store/thunks/sets';
import { UnsavedChangesGuard } from './unsaved-changes-guard';
import { useSelectedCount } from './use-selected-count';

const ALL_CARD_IDS = cards.map((card) => card.id);

interface SaveBarProps {
  setId: string;
  form: UseFormReturn<{ name: string }>;
  selection: CardSelection;
}

export function SaveBar({ setId, form, selection }: SaveBarProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const selectedCount = useSelectedCount(selection, ALL_CARD_IDS);
  const hasSelectionChanges = useSyncExternalStore(selection.subscribe, selection.hasChanges);
  const [isSaved, setIsSaved] = useState(false);

  // Leaves in an effect, once the guard has been disabled.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  const submitSet = form.handleSubmit(async ({ name }) => {
    const cardIds = selection.getCardIds();
    if (await dispatch(saveSet({ id: setId, name, cardIds }))) setIsSaved(true);
  });

  const nameError = errors.name?.message as SetNameError | undefined;
  const cardStatus =
    selectedCount === 0
      ? t('setEditor.cardRequired')
      : t('setEditor.selectedCount', { count: selectedCount });

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1" aria-live="polite">
        {nameError && (
          <Text className="text-sm text-muted-foreground">
            {t(nameError === 'nameRequired' ? 'setEditor.nameRequired' : 'setEditor.nameInvalid')}
          </Text>
        )}
        <Text className="text-sm text-muted-foreground">{cardStatus}</Text>
      </View>
      <Button
        size="large"
        label={t(isSubmitting ? 'common.saving' : 'common.save')}
        disabled={nameError !== undefined || selectedCount === 0 || isSubmitting || isSaved}
        className="min-w-32"
        onPress={() => void submitSet()}
      />
      <UnsavedChangesGuard isEnabled={(isDirty || hasSelectionChanges) && !isSaved} />
    </View>
  );
}
