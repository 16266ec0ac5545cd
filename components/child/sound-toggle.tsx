import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useSetting } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/thunks/settings';
import { RoundButton } from './round-button';

const MUTE_HOLD_MS = 2000;

export function SoundToggle({ isAdultMode = false }: { isAdultMode?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const soundOn = useSetting('soundOn');
  const holdToMute = useSetting('holdToMute');
  const holdToSelectMs = useSetting('holdToSelectMs');
  const muteHoldMs = holdToMute ? MUTE_HOLD_MS : holdToSelectMs;
  const holdMs = soundOn && !isAdultMode ? muteHoldMs : 0;

  return (
    <RoundButton
      aria-label={t(soundOn ? 'common.soundOn' : 'common.soundOff')}
      icon={soundOn ? Volume2 : VolumeX}
      isInverted={!soundOn}
      holdMs={holdMs}
      className={isAdultMode ? 'size-12' : undefined}
      onSelect={() => dispatch(updateSettings({ soundOn: !soundOn }))}
    />
  );
}
