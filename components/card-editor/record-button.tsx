import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectRecording } from '@/lib/store/selectors';
import { startRecording, stopRecording } from '@/lib/store/thunks/recordings';

const HOLD_THRESHOLD_MS = 300;
// A finger that drifts off the button while its owner speaks must not end the recording.
const PRESS_RETENTION_OFFSET = 120;

/** A tap starts or stops the recording; a hold records until it is released. */
export function RecordButton({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => state.playback.recordingPhase);
  const hasRecording = useAppSelector((state) => selectRecording(state, cardId) !== undefined);
  const isHeld = useRef(false);
  const isActive = phase === 'starting' || phase === 'recording';

  function toggleRecording() {
    if (isActive) void dispatch(stopRecording());
    else dispatch(startRecording(cardId));
  }

  function endHold() {
    if (isHeld.current) void dispatch(stopRecording());
    isHeld.current = false;
  }

  const labels = {
    idle: t(hasRecording ? 'editor.reRecord' : 'editor.record'),
    starting: t('editor.stop'),
    recording: t('editor.stop'),
    saving: t('common.saving'),
  };

  return (
    <Button
      variant={isActive ? 'destructive' : 'primary'}
      size="large"
      icon={isActive ? Square : Mic}
      label={labels[phase]}
      disabled={phase === 'saving'}
      className="flex-1 px-2"
      delayLongPress={HOLD_THRESHOLD_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={toggleRecording}
      onLongPress={() => {
        isHeld.current = true;
        toggleRecording();
      }}
      onPressOut={endHold}
    />
  );
}
