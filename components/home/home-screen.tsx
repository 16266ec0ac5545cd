import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SoundToggle } from '@/components/child/sound-toggle';
import { Icon } from '@/components/ui/icon';
import { SafeArea } from '@/components/ui/safe-area';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/text';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { isTabletWindow } from '@/components/ui/window-size';
import { parts } from '@/lib/content/library';
import { useAppSelector, useSetting } from '@/lib/store/hooks';
import { selectActiveSet, selectIsVoiceNoticeDue } from '@/lib/store/selectors';
import { AdultGate } from './adult-gate';
import { PartTile } from './part-tile';

function AdultHint() {
  const { t } = useTranslation();
  const hasOpenedGate = useSetting('hasOpenedGate');
  const isVoiceNoticeDue = useAppSelector(selectIsVoiceNoticeDue);

  if (hasOpenedGate && !isVoiceNoticeDue) return null;
  return (
    <Text
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className="px-4 pb-2 text-center text-xs text-muted-foreground"
    >
      {t(isVoiceNoticeDue ? 'home.voiceHint' : 'home.firstLaunchHint')}
    </Text>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const setName = useAppSelector((state) => selectActiveSet(state)?.name);
  useAndroidBack();

  const isTablet = isTabletWindow({ width, height });
  const hasTwoColumns = isTablet || width > height;
  const tileRows = hasTwoColumns
    ? [parts.slice(0, 2), parts.slice(2)]
    : parts.map((part) => [part]);

  return (
    <SafeArea className="bg-screen">
      <View className="flex-row items-start gap-2 px-4 py-2">
        <View className="min-h-14 flex-1 flex-row items-center gap-2 pl-1">
          <Icon icon={Layers} />
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1 font-semibold text-sm min-[380px]:text-base"
          >
            {setName ?? t('home.allCards')}
          </Text>
        </View>
        <AdultGate />
        <SoundToggle />
      </View>
      <AdultHint />
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4 pt-1" bounces={false}>
        {tileRows.map((rowParts, index) => (
          <View key={index} className="grow flex-row gap-3">
            {rowParts.map((part) => (
              <PartTile key={part.id} part={part} isStacked={isTablet} />
            ))}
          </View>
        ))}
      </ScrollView>
    </SafeArea>
  );
}
