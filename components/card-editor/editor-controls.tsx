import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { noticeChanged } from '@/lib/store/slices/session';
import { stopPlayback } from '@/lib/store/thunks/playback';
import { cancelRecording, stopRecording } from '@/lib/store/thunks/recordings';
import { RecordButton } from './record-button';
import { RecordingMeter } from './recording-meter';

const ROUND_BUTTON_PROPS = { variant: 'outline', size: 'large', isLabelHidden: true } as const;

/** Previous, Record and Next stay under the thumb, so that a run of cards needs no scrolling. */
export function EditorControls({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cardIds = useAppSelector((state) => state.session.editorCardIds);
  const isRecording = useAppSelector((state) => state.playback.recordingPhase === 'recording');
  const index = cardIds.indexOf(cardId);

  async function moveBy(offset: number) {
    // A recording that was not saved keeps its card on the screen, with the reason.
    if (!(await dispatch(stopRecording()))) return;
    dispatch(stopPlayback());
    dispatch(noticeChanged(null));
    router.setParams({ cardId: cardIds[index + offset] });
  }

  return (
    <>
      {isRecording ? (
        <RecordingMeter />
      ) : (
        <Text className="min-h-6 text-center text-sm text-muted-foreground">
          {index >= 0 && t('editor.position', { position: index + 1, total: cardIds.length })}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        {isRecording ? (
          <Button
            {...ROUND_BUTTON_PROPS}
            icon={X}
            label={t('editor.discardRecording')}
            onPress={() => dispatch(cancelRecording())}
          />
        ) : (
          <Button
            {...ROUND_BUTTON_PROPS}
            icon={ChevronLeft}
            label={t('editor.previous')}
            disabled={index <= 0}
            onPress={() => void moveBy(-1)}
          />
        )}
        <RecordButton cardId={cardId} />
        <Button
          {...ROUND_BUTTON_PROPS}
          icon={ChevronRight}
          label={t('editor.next')}
          disabled={index < 0 || index === cardIds.length - 1}
          onPress={() => void moveBy(1)}
        />
      </View>
    </>
  );
}
