import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useMemo } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { createSetNameSchema, type SetNameError } from '@/lib/sets/set-name';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSets } from '@/lib/store/selectors';

export type SetNameControl = Control<{ name: string }>;

/** The form for the name of the set `setId`, which does not clash with itself. */
export function useSetNameForm(setId: string, initialName: string) {
  const sets = useAppSelector(selectSets);
  const resolver = useMemo(() => {
    const usedNames = sets.filter((set) => set.id !== setId).map((set) => set.name);
    return standardSchemaResolver(createSetNameSchema(usedNames));
  }, [sets, setId]);
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { name: initialName } });

  // Validates the initial name, so that the screen can say why Save is disabled.
  useEffect(() => void form.trigger(), [form]);
  return form;
}

export function SetNameField({ control, ...props }: TextInputProps & { control: SetNameControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  // A new form is not greeted with an error.
  const error = fieldState.isDirty
    ? (fieldState.error?.message as SetNameError | undefined)
    : undefined;
  const errorMessage = error && t(`setEditor.${error}`);
  useAnnouncement(errorMessage);

  return (
    <View className="gap-1.5">
      <Text className="px-1 font-semibold text-sm">{t('setEditor.name')}</Text>
      <Input
        aria-label={t('setEditor.name')}
        placeholder={t('setEditor.namePlaceholder')}
        enterKeyHint="done"
        isInvalid={error !== undefined}
        value={field.value}
        onChangeText={field.onChange}
        {...props}
      />
      {error && (
        <Text role="alert" className="px-1 text-sm text-destructive">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
