import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVoiceHelpAction } from '@/components/adult/use-voice-help-action';
import { Button } from '@/components/ui/button';
import { Divider, Panel } from '@/components/ui/panel';
import { PickerRow } from '@/components/ui/picker-row';
import { Text } from '@/components/ui/text';
import { getCard, SAMPLE_CARD_ID } from '@/lib/content/library';
import { getLanguage } from '@/lib/content/locale';
import { findChosenVoiceId, getLanguageVoices } from '@/lib/playback/voice-selection';
import { useAppDispatch, useAppSelector, useLocale, useSetting } from '@/lib/store/hooks';
import { selectVoiceStatus } from '@/lib/store/selectors';
import { previewSentence } from '@/lib/store/thunks/playback';
import { updateSettings } from '@/lib/store/thunks/settings';
import { SpeechRateSlider } from './speech-rate-slider';

// A picker value cannot be null.
const AUTOMATIC_VALUE = 'automatic';

export function VoiceSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const voiceIds = useSetting('voiceIds');
  const voiceList = useAppSelector((state) => state.playback.voiceList);
  const voiceStatus = useAppSelector(selectVoiceStatus);
  const helpAction = useVoiceHelpAction();

  const options = [
    { value: AUTOMATIC_VALUE, label: t('settings.automaticVoice') },
    ...getLanguageVoices(voiceList, getLanguage(locale)).map((voice, index) => ({
      value: voice.id,
      label: voice.name ?? t('settings.numberedVoice', { number: index + 1 }),
    })),
  ];

  function testVoice() {
    void dispatch(previewSentence(getCard(SAMPLE_CARD_ID)));
  }

  function chooseVoice(value: string) {
    const voiceId = value === AUTOMATIC_VALUE ? null : value;
    dispatch(updateSettings({ voiceIds: { ...voiceIds, [locale]: voiceId } }));
    testVoice();
  }

  return (
    <Panel>
      <PickerRow
        label={t('settings.voice')}
        options={options}
        selectedValue={findChosenVoiceId(voiceList, voiceIds, locale) ?? AUTOMATIC_VALUE}
        onChange={chooseVoice}
      />
      <Text
        accessibilityLiveRegion="polite"
        className="-mt-2 px-4 pb-4 text-sm text-muted-foreground"
      >
        {t(`settings.voiceStatus.${voiceStatus}`)}
      </Text>
      <Divider />
      <View className="gap-2 p-4 pb-2">
        <SpeechRateSlider />
        <Button variant="outline" icon={Play} label={t('settings.testVoice')} onPress={testVoice} />
        <Button variant="ghost" {...helpAction} />
      </View>
    </Panel>
  );
}
