import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSample } from '@/components/card-grid/card-sample';
import { ListRow } from '@/components/ui/list-row';
import { Divider, Panel } from '@/components/ui/panel';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchMark } from '@/components/ui/selection-marks';
import { Text } from '@/components/ui/text';
import { getCard, SAMPLE_CARD_ID } from '@/lib/content/library';
import { APPEARANCES } from '@/lib/services/types';
import { CARD_SIZES, HOLD_TO_SELECT_DURATIONS_MS } from '@/lib/storage/schemas';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/store/hooks';
import { selectSettings } from '@/lib/store/selectors';
import { updateSettings } from '@/lib/store/thunks/settings';

interface ChoiceSettingProps {
  name: 'cardSize' | 'holdToSelect' | 'appearance';
  children: ReactNode;
}

function ChoiceSetting({ name, children }: ChoiceSettingProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-3 p-4">
      <View>
        <Text className="font-semibold">{t(`settings.${name}`)}</Text>
        <Text className="text-sm text-muted-foreground">{t(`settings.${name}Hint`)}</Text>
      </View>
      {children}
    </View>
  );
}

function SwitchSetting({ name }: { name: 'holdToMute' | 'gateChallenge' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useSetting(name);

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={t(`settings.${name}`)}
      subtitle={t(`settings.${name}Hint`)}
      trailing={<SwitchMark checked={isOn} />}
      className="py-4"
      onPress={() => dispatch(updateSettings({ [name]: !isOn }))}
    />
  );
}

export function AdaptingSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Panel>
      <ChoiceSetting name="cardSize">
        <SegmentedControl
          label={t('settings.cardSize')}
          values={CARD_SIZES}
          selectedValue={settings.cardSize}
          getLabel={(value) => t(`settings.cardSizes.${value}`)}
          onChange={(cardSize) => dispatch(updateSettings({ cardSize }))}
        />
        <CardSample card={getCard(SAMPLE_CARD_ID)} />
      </ChoiceSetting>
      <Divider />
      <ChoiceSetting name="holdToSelect">
        <SegmentedControl
          label={t('settings.holdToSelect')}
          values={HOLD_TO_SELECT_DURATIONS_MS}
          selectedValue={settings.holdToSelectMs}
          getLabel={(value) => t(`settings.holdDurations.${value}`)}
          onChange={(holdToSelectMs) => dispatch(updateSettings({ holdToSelectMs }))}
        />
      </ChoiceSetting>
      <Divider />
      <SwitchSetting name="holdToMute" />
      <Divider />
      <SwitchSetting name="gateChallenge" />
      <Divider />
      <ChoiceSetting name="appearance">
        <SegmentedControl
          label={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={settings.appearance}
          getLabel={(value) => t(`settings.appearances.${value}`)}
          onChange={(appearance) => dispatch(updateSettings({ appearance }))}
        />
      </ChoiceSetting>
    </Panel>
  );
}
