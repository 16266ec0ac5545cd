import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/confirmation';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { CardSet } from '@/lib/storage/schemas';
import { useAppDispatch } from '@/lib/store/hooks';
import { deleteSet, duplicateSet } from '@/lib/store/thunks/sets';
import { RenameForm } from './rename-form';

export function SetActionsDialog({ set, onClose }: { set: CardSet; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  const titles = {
    menu: set.name,
    rename: t('sets.rename'),
    delete: t('sets.deleteTitle', { name: set.name }),
  };

  return (
    <Dialog title={titles[step]} isPersistent={step === 'rename'} onClose={onClose}>
      {step === 'menu' && (
        <>
          <View className="-mx-4 -my-2">
            <ListRow
              title={t('sets.edit')}
              leading={<Icon icon={ListChecks} color="primary" />}
              className="min-h-14"
              onPress={() => {
                onClose();
                router.navigate(`/adult/sets/${set.id}`);
              }}
            />
            <ListRow
              title={t('sets.rename')}
              leading={<Icon icon={Pencil} color="primary" />}
              className="min-h-14"
              onPress={() => setStep('rename')}
            />
            <ListRow
              title={t('sets.duplicate')}
              leading={<Icon icon={Copy} color="primary" />}
              className="min-h-14"
              onPress={() => {
                onClose();
                void dispatch(duplicateSet(set, t('sets.copyLabel')));
              }}
            />
            <ListRow
              title={t('common.delete')}
              leading={<Icon icon={Trash} color="destructive" />}
              className="min-h-14"
              onPress={() => setStep('delete')}
            />
          </View>
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
      {step === 'rename' && <RenameForm set={set} onClose={onClose} />}
      {step === 'delete' && (
        <Confirmation
          body={t('sets.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void dispatch(deleteSet(set))}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}
