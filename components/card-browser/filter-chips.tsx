import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import type { CardFilters } from '@/lib/content/card-filters';
import { getPartSubcategories, parts, topics } from '@/lib/content/library';
import { getTitle } from '@/lib/content/locale';
import type { Titled } from '@/lib/content/types';
import { useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectSets } from '@/lib/store/selectors';
import { ChoiceChip } from './choice-chip';

interface FilterChipsProps {
  filters: CardFilters;
  onChange: (filters: CardFilters) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const sets = useAppSelector(selectSets);
  const { partId, subcategoryId, hasRecording, hasPhoto } = filters;

  const changeFilters = (changes: Partial<CardFilters>) => onChange({ ...filters, ...changes });
  const createOptions = (items: (Titled & { id: string })[]) =>
    items.map((item) => ({ id: item.id, label: getTitle(item, locale) }));

  // Each choice narrows the next: part, then sub-category where the part has any, then topic.
  const partSubcategories = getPartSubcategories(partId);
  const gridTopics = topics.filter(
    (topic) => topic.partId === partId && topic.subcategoryId === subcategoryId,
  );

  return (
    <ChipRow>
      <ChoiceChip
        label={t('browser.part')}
        allLabel={t('browser.allParts')}
        options={createOptions(parts)}
        selectedId={partId}
        onChange={(id) => changeFilters({ partId: id, subcategoryId: null, topicId: null })}
      />
      {partSubcategories.length > 0 && (
        <ChoiceChip
          label={t('browser.subcategory')}
          allLabel={t('browser.allSubcategories')}
          options={createOptions(partSubcategories)}
          selectedId={subcategoryId}
          onChange={(id) => changeFilters({ subcategoryId: id, topicId: null })}
        />
      )}
      {gridTopics.length > 0 && (
        <ChoiceChip
          label={t('browser.topic')}
          allLabel={t('browser.allTopics')}
          options={createOptions(gridTopics)}
          selectedId={filters.topicId}
          onChange={(topicId) => changeFilters({ topicId })}
        />
      )}
      {sets.length > 0 && (
        <ChoiceChip
          label={t('browser.set')}
          allLabel={t('sets.noSet')}
          options={sets.map(({ id, name }) => ({ id, label: name }))}
          selectedId={filters.setId}
          onChange={(setId) => changeFilters({ setId })}
        />
      )}
      <Chip
        icon={Mic}
        label={t('browser.hasRecording')}
        isActive={hasRecording === true}
        onPress={() => changeFilters({ hasRecording: hasRecording === true ? null : true })}
      />
      <Chip
        icon={MicOff}
        label={t('browser.noRecording')}
        isActive={hasRecording === false}
        onPress={() => changeFilters({ hasRecording: hasRecording === false ? null : false })}
      />
      <Chip
        icon={ImageIcon}
        label={t('browser.hasPhoto')}
        isActive={hasPhoto}
        onPress={() => changeFilters({ hasPhoto: !hasPhoto })}
      />
    </ChipRow>
  );
});
