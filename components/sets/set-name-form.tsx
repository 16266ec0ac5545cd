import { useEffect, useMemo } from 'react';
import {
  useController,
  useForm,
  type Control,
  type Resolver,
  type ResolverResult,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { createSetNameSchema, type SetNameError } from '@/lib/sets/set-name';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSets } from '@/lib/store/selectors';

export type SetNameControl = Control<{ name: string }>;

// Not @hookform/resolvers: Metro resolves it to CommonJS, which bundles react-hook-form twice.
function createResolver(usedNames: string[]): Resolver<{ name: string }> {
  const schema = createSetNameSchema(usedNames);
  return (values): ResolverResult<{ name: string }> => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const message = result.error.issues[0]?.message;
    return { values: {}, errors: { name: { type: 'validate', message } } };
  };
}

/** The form for the name of the set `setId`, which does not clash with itself. */
export function useSetNameForm(setId: string, initialName: string) {
  const sets = useAppSelector(selectSets);
  const resolver = useMemo(
    () => createResolver(sets.filter((set) => set.id !== setId).map((set) => set.name)),
    [sets, setId],
  );
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { name: initialName } });

  // Validates the initial name, so that the screen can say why Save is disabled.
  useEffect(() => void form.trigger(), [form]);
  return form;
}

export function SetNameField({ control, ...props }: TextInputProps & { control: SetNameControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  // Hides the error until the field is dirty.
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
