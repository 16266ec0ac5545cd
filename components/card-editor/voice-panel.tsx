import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmationDialog } from '@/components/ui/confirmation';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { TimedProgressFill } from '@/components/ui/timed-progress';
import type { Card } from '@/lib/content/types';
import type { CardRecording } from '@/lib/storage/schemas';
import { useAppDispatch, useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectIsRecorderBusy, selectRecording } from '@/lib/store/selectors';
import { deleteMedia } from '@/lib/store/thunks/media';
import { previewSentence, stopPlayback } from '@/lib/store/thunks/playback';
import { formatDuration } from './format-duration';

function RecordingPlayer({ card, recording }: { card: Card; recording: CardRecording }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRecorderBusy = useAppSelector(selectIsRecorderBusy);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function playRecording() {
    setIsPlaying(true);
    await dispatch(previewSentence(card, recording));
    setIsPlaying(false);
  }

  return (
    <View className="flex-row items-center gap-3">
      <Button
        icon={isPlaying ? Square : Play}
        label={t(isPlaying ? 'editor.stop' : 'editor.play')}
        isLabelHidden
        disabled={isRecorderBusy}
        onPress={() => (isPlaying ? dispatch(stopPlayback()) : void playRecording())}
      />
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-border">
        {isPlaying && <TimedProgressFill durationMs={recording.durationMs} />}
      </View>
      <Text className="text-sm text-muted-foreground">
        {formatDuration(Math.max(1, Math.round(recording.durationMs / 1000)))}
      </Text>
      <Button
        variant="destructiveOutline"
        icon={Trash}
        label={t('common.delete')}
        isLabelHidden
        disabled={isRecorderBusy}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmationDialog
          title={t('editor.deleteTitle')}
          body={t('editor.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void dispatch(deleteMedia({ type: 'recording', data: recording }))}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

export function VoicePanel({ card }: { card: Card }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const recording = useAppSelector((state) => selectRecording(state, card.id));

  return (
    <Panel className="gap-3 p-4">
      <View>
        <Text role="heading" className="font-semibold">
          {t('editor.voice')}
        </Text>
        <Text className="text-sm text-muted-foreground">
          {t('editor.recordingFor', { locale: t(`locales.${locale}`) })}
        </Text>
      </View>
      {recording ? (
        <RecordingPlayer card={card} recording={recording} />
      ) : (
        <Text className="text-sm">{t('editor.noRecording')}</Text>
      )}
    </Panel>
  );
}
