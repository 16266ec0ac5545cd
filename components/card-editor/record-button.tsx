import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { isTouchPress } from '@/components/ui/is-touch-press';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectRecording } from '@/lib/store/selectors';
import { startRecording, stopRecording } from '@/lib/store/thunks/recordings';

// Long enough that a slow tap does not replace a recording with a moment of silence.
const HOLD_THRESHOLD_MS = 800;
// Pointer drift within this offset does not end the press.
const PRESS_RETENTION_OFFSET = 120;

/**
 * A tap starts or stops the recording; a hold records until it is released. Both start when the
 * finger lands, so that the first word of a hold is not lost.
 */
export function RecordButton({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => state.playback.recordingPhase);
  const hasRecording = useAppSelector((state) => selectRecording(state, cardId) !== undefined);
  const pressedAt = useRef(0);
  const isActive = phase === 'starting' || phase === 'recording';

  function toggleRecording() {
    if (isActive) void dispatch(stopRecording());
    else dispatch(startRecording(cardId));
  }

  function handlePressIn() {
    pressedAt.current = Date.now();
    toggleRecording();
  }

  function handlePressOut() {
    if (Date.now() - pressedAt.current >= HOLD_THRESHOLD_MS) void dispatch(stopRecording());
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
      android_disableSound
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={(event) => !isTouchPress(event) && toggleRecording()}
    />
  );
}
