import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CardThumbnail } from '@/components/ui/card-picture';
import { ListRow, RowChevron } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { CheckboxMark } from '@/components/ui/selection-marks';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { getSubcategory } from '@/lib/content/library';
import { getCardText, getTitle } from '@/lib/content/locale';
import type { CardSelection } from '@/lib/sets/card-selection';
import type { ChecklistRow } from '@/lib/sets/checklist-rows';
import { useLocale } from '@/lib/store/hooks';
import { useSelectedCount } from './use-selected-count';

interface ChecklistRowViewProps {
  row: ChecklistRow;
  selection: CardSelection;
  onToggleTopic: (topicId: string) => void;
}

export const ChecklistRowView = memo(function ChecklistRowView(props: ChecklistRowViewProps) {
  const { row, selection, onToggleTopic } = props;
  const { t } = useTranslation();
  const locale = useLocale();
  const selectedCount = useSelectedCount(selection, row.cardIds);
  const isAllSelected = selectedCount === row.cardIds.length;
  const checked = isAllSelected || (selectedCount > 0 && 'mixed');
  const selectAllLabel = t(isAllSelected ? 'setEditor.deselectAll' : 'setEditor.selectAll');
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': checked,
    onPress: () => selection.setSelected(row.cardIds, !isAllSelected),
  } as const;

  if (row.type === 'card') {
    return (
      <ListRow
        {...checkboxProps}
        title={getCardText(row.card, locale)}
        className="py-2"
        leading={<CardThumbnail card={row.card} />}
        trailing={<CheckboxMark checked={checked} />}
      />
    );
  }

  if (row.type === 'part') {
    const title = getTitle(row.part, locale);
    return (
      <ThemeScope partId={row.part.id}>
        <Pressable
          {...checkboxProps}
          aria-label={`${title}, ${selectAllLabel}`}
          className="min-h-14 flex-row items-center gap-3 bg-part px-4 py-2 active:opacity-70"
        >
          <Text className="flex-1 font-bold text-part-foreground">{title}</Text>
          <Text className="max-w-[50%] text-right text-sm text-part-foreground">
            {selectAllLabel}
          </Text>
          <CheckboxMark checked={checked} />
        </Pressable>
      </ThemeScope>
    );
  }

  const { topic, isExpanded } = row;
  const titledItems = topic.subcategoryId ? [getSubcategory(topic.subcategoryId), topic] : [topic];
  const title = titledItems.map((item) => getTitle(item, locale)).join(' · ');
  return (
    <View className="flex-row bg-grid">
      <ListRow
        aria-expanded={isExpanded}
        title={title}
        subtitle={t('setEditor.topicCount', { selected: selectedCount, total: row.cardIds.length })}
        className="min-h-14 flex-1 py-2 pr-0"
        leading={
          <View className="overflow-hidden rounded-lg bg-picture">
            <Picture imageAsset={topic.imageAsset} size={36} />
          </View>
        }
        trailing={<RowChevron icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => onToggleTopic(topic.id)}
      />
      <Pressable
        {...checkboxProps}
        aria-label={`${title}, ${selectAllLabel}`}
        className="w-14 items-center justify-center active:bg-primary-muted"
      >
        <CheckboxMark checked={checked} />
      </Pressable>
    </View>
  );
});
