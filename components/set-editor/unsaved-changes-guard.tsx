import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '@/components/ui/confirmation';

/** While enabled, asks before any navigation that would close the screen. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      title={t('setEditor.unsavedTitle')}
      body={t('setEditor.unsavedBody')}
      cancelLabel={t('setEditor.keepEditing')}
      confirmLabel={t('setEditor.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
