import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultScreen } from '@/components/adult/adult-screen';
import { MissingItemScreen } from '@/components/adult/missing-item-screen';
import { SetNameField, useSetNameForm } from '@/components/sets/set-name-form';
import { useServices } from '@/lib/services/context';
import { createCardSelection } from '@/lib/sets/card-selection';
import type { CardSet } from '@/lib/storage/schemas';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSet } from '@/lib/store/selectors';
import { CardChecklist } from './card-checklist';
import { SaveBar } from './save-bar';

function SetEditor({ set }: { set?: CardSet }) {
  const { t } = useTranslation();
  const { system } = useServices();
  // A new set's id is fixed when the editor opens, so a double tap on Save stores one set.
  const [setId] = useState(() => set?.id ?? system.createUuid());
  const [selection] = useState(() => createCardSelection(set?.cardIds ?? []));
  const form = useSetNameForm(setId, set?.name ?? '');

  return (
    <AdultScreen
      title={t(set ? 'setEditor.editTitle' : 'sets.newSet')}
      footer={<SaveBar setId={setId} form={form} selection={selection} />}
    >
      <CardChecklist selection={selection} header={<SetNameField control={form.control} />} />
    </AdultScreen>
  );
}

/** Edits the set `setId`, or creates one when it is null. */
export function SetEditorScreen({ setId }: { setId: string | null }) {
  const { t } = useTranslation();
  const set = useAppSelector((state) => selectSet(state, setId));

  if (setId !== null && !set) {
    return (
      <MissingItemScreen
        screenTitle={t('setEditor.editTitle')}
        title={t('setEditor.unknownTitle')}
        body={t('setEditor.unknownBody')}
      />
    );
  }
  return <SetEditor key={setId} set={set} />;
}
