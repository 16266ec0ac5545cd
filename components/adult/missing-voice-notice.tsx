import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/store/hooks';
import { selectIsVoiceMissing, selectIsVoiceNoticeDue } from '@/lib/store/selectors';
import { markVoiceNoticeSeen } from '@/lib/store/thunks/voices';
import { useVoiceHelpAction } from './use-voice-help-action';

/** The one-time notice. It counts as seen once it has been in front, and stays for that visit. */
export function MissingVoiceNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useSetting('language');
  const isDue = useAppSelector(selectIsVoiceNoticeDue);
  const isVoiceMissing = useAppSelector(selectIsVoiceMissing);
  const helpAction = useVoiceHelpAction();
  const [isOpen, setIsOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isDue) return;
      setIsOpen(true);
      dispatch(markVoiceNoticeSeen());
    }, [dispatch, isDue]),
  );

  if (!isOpen || !isVoiceMissing) return null;
  return (
    <Banner
      title={t(`missingVoice.title.${language}`)}
      body={t('missingVoice.body')}
      action={helpAction}
      onClose={() => setIsOpen(false)}
    />
  );
}
