import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { CardSet } from '@/lib/storage/schemas';
import { useAppDispatch } from '@/lib/store/hooks';
import { noticeChanged } from '@/lib/store/slices/session';
import { saveSet } from '@/lib/store/thunks/sets';
import { SetNameField, useSetNameForm } from './set-name-form';

export function RenameForm({ set, onClose }: { set: CardSet; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSetNameForm(set.id, set.name);
  const { errors, isSubmitting } = useFormState({ control });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const submitName = handleSubmit(async ({ name }) => {
    if (await dispatch(saveSet({ id: set.id, name, cardIds: set.cardIds }))) {
      onClose();
      return;
    }
    // The dialog covers the screen's notice, so the message moves here.
    dispatch(noticeChanged(null));
    setHasSaveFailed(true);
  });

  return (
    <>
      <SetNameField control={control} autoFocus onSubmitEditing={() => void submitName()} />
      {hasSaveFailed && (
        <Banner
          isError
          title={t('notices.notEnoughSpace.title')}
          body={t('notices.notEnoughSpace.body')}
        />
      )}
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('common.save')}
          disabled={errors.name !== undefined || isSubmitting}
          onPress={() => void submitName()}
        />
      </ButtonRow>
    </>
  );
}
