import { useTranslation } from 'react-i18next';
import { CardSample } from '@/components/card-grid/card-sample';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Card } from '@/lib/content/types';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectRecording, selectSilenceReason } from '@/lib/store/selectors';
import { previewSentence } from '@/lib/store/thunks/playback';
import { updateSettings } from '@/lib/store/thunks/settings';

export function PreviewDialog({ card, onClose }: { card: Card; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recording = useAppSelector((state) => selectRecording(state, card.id));
  const silenceReason = useAppSelector((state) => selectSilenceReason(state, recording));

  const turnSoundOn = {
    label: t('notices.turnSoundOn'),
    onPress: () => {
      dispatch(updateSettings({ soundOn: true }));
      void dispatch(previewSentence(card, recording));
    },
  };

  return (
    <Dialog title={t('editor.preview')} onClose={onClose}>
      {silenceReason && (
        <Banner
          title={t(`notices.${silenceReason}.title`)}
          body={t(`notices.${silenceReason}.body`)}
          action={silenceReason === 'soundOff' ? turnSoundOn : undefined}
        />
      )}
      <CardSample card={card} />
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
