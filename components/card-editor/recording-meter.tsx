import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { MAX_RECORDING_MS } from '@/lib/playback/recording-session';
import { useServices } from '@/lib/services/context';
import { formatDuration } from './format-duration';

const SAMPLE_INTERVAL_MS = 100;
const BAR_COUNT = 16;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

/** Mounted while recording: the elapsed time, and the latest input levels as bars. */
export function RecordingMeter() {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const level = recorder.getLevel();
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
      setElapsedSeconds(Math.floor((Date.now() - startedAt) / 1000));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <Text accessibilityLiveRegion="polite" className="font-semibold text-sm text-destructive">
        {t('editor.recording')}
      </Text>
      <View role="img" aria-label={t('editor.level')} className="h-6 flex-row items-center gap-0.5">
        {levels.map((level, index) => (
          <View
            key={index}
            className="w-[3px] rounded-full bg-destructive"
            style={{ height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <Text className="min-w-20 text-right text-sm text-muted-foreground">
        {formatDuration(elapsedSeconds)} / {formatDuration(MAX_RECORDING_MS / 1000)}
      </Text>
    </View>
  );
}
