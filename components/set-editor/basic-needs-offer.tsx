import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { BASIC_NEEDS_CARD_IDS } from '@/lib/content/library';
import type { CardSelection } from '@/lib/sets/card-selection';
import { useSelectedCount } from './use-selected-count';

interface BasicNeedsOfferProps {
  selection: CardSelection;
  onAdd: () => void;
}

export function BasicNeedsOffer({ selection, onAdd }: BasicNeedsOfferProps) {
  const { t } = useTranslation();
  const selectedCount = useSelectedCount(selection, BASIC_NEEDS_CARD_IDS);

  if (selectedCount === BASIC_NEEDS_CARD_IDS.length) return null;
  return (
    <View className="rounded-2xl bg-primary-muted px-3 pt-3">
      <Text className="text-sm">{t('setEditor.basicNeedsBody')}</Text>
      <Button
        variant="ghost"
        icon={Plus}
        label={t('setEditor.addBasicNeeds')}
        className="self-start px-0"
        onPress={() => {
          selection.setSelected(BASIC_NEEDS_CARD_IDS, true);
          onAdd();
        }}
      />
    </View>
  );
}
