import Slider from '@react-native-community/slider';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { SPEECH_RATE } from '@/lib/storage/schemas';
import { useAppDispatch, useSetting } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/thunks/settings';

export function SpeechRateSlider() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const rate = useSetting('ttsRate');

  function changeRate(value: number) {
    // The native slider reports single-precision values, such as 0.699999988 and 0.700000048.
    const ttsRate = Math.round(value * 100) / 100;
    if (ttsRate !== rate) dispatch(updateSettings({ ttsRate }));
  }

  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <Text className="shrink font-semibold">{t('settings.speechRate')}</Text>
        <Text className="text-muted-foreground">
          {new Intl.NumberFormat(i18n.language, { minimumFractionDigits: 2 }).format(rate)}
        </Text>
      </View>
      <View className="-mx-2 flex-row items-center gap-1">
        <Button
          variant="ghost"
          icon={Turtle}
          label={t('settings.slower')}
          isLabelHidden
          disabled={rate <= SPEECH_RATE.min}
          onPress={() => changeRate(Math.max(SPEECH_RATE.min, rate - SPEECH_RATE.step))}
        />
        <Slider
          accessibilityLabel={t('settings.speechRate')}
          aria-valuemin={SPEECH_RATE.min * 100}
          aria-valuemax={SPEECH_RATE.max * 100}
          aria-valuenow={Math.round(rate * 100)}
          style={{ flex: 1, height: 48 }}
          minimumValue={SPEECH_RATE.min}
          maximumValue={SPEECH_RATE.max}
          step={SPEECH_RATE.step}
          value={rate}
          onValueChange={changeRate}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.control}
          thumbTintColor={colors.primary}
        />
        <Button
          variant="ghost"
          icon={Rabbit}
          label={t('settings.faster')}
          isLabelHidden
          disabled={rate >= SPEECH_RATE.max}
          onPress={() => changeRate(Math.min(SPEECH_RATE.max, rate + SPEECH_RATE.step))}
        />
      </View>
    </View>
  );
}
