import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultScreen, ScrollingContent } from '@/components/adult/adult-screen';
import { BackupLimitWarning } from '@/components/adult/media-usage';
import { MissingItemScreen } from '@/components/adult/missing-item-screen';
import { Text } from '@/components/ui/text';
import { findCard } from '@/lib/content/library';
import { useAppDispatch } from '@/lib/store/hooks';
import { stopPlayback } from '@/lib/store/thunks/playback';
import { stopRecording } from '@/lib/store/thunks/recordings';
import { EditorControls } from './editor-controls';
import { PicturePanel } from './picture-panel';
import { VoicePanel } from './voice-panel';

export function CardEditorScreen({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const card = findCard(cardId);

  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(stopPlayback());
        void dispatch(stopRecording());
      },
      [dispatch],
    ),
  );

  if (!card) {
    return (
      <MissingItemScreen
        screenTitle={t('editor.title')}
        title={t('editor.unknownTitle')}
        body={t('editor.unknownBody')}
      />
    );
  }
  return (
    <AdultScreen title={t('editor.title')} footer={<EditorControls cardId={card.id} />}>
      <ScrollingContent>
        <PicturePanel key={`picture:${card.id}`} card={card} />
        <VoicePanel key={`voice:${card.id}`} card={card} />
        <BackupLimitWarning />
        <Text className="px-1 text-sm text-muted-foreground">{t('editor.scope')}</Text>
      </ScrollingContent>
    </AdultScreen>
  );
}
