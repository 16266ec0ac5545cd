import { View } from 'react-native';
import { ChildPressable } from '@/components/child/child-pressable';
import { Picture } from '@/components/ui/picture';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/text';
import { getTitle } from '@/lib/content/locale';
import type { Subcategory, Topic } from '@/lib/content/types';
import { useLocale } from '@/lib/store/hooks';
import { mergeClasses } from '@/lib/theme/class-names';

interface PictureTabProps {
  item: Subcategory | Topic;
  isSelected: boolean;
  isDisabled?: boolean;
  isTitleVisible?: boolean;
  onSelect: () => void;
}

/** A sub-tab, with its title, or a square button of the topic bar, without. */
export function PictureTab(props: PictureTabProps) {
  const { item, isSelected, isDisabled = false, isTitleVisible = false, onSelect } = props;
  const title = getTitle(item, useLocale());

  return (
    <ChildPressable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={mergeClasses(
        'items-center justify-center rounded-2xl border-[3px] active:opacity-70',
        isTitleVisible ? 'min-h-14 min-w-[22%] shrink grow py-0.5' : 'size-14',
        isSelected ? 'border-part-foreground' : 'border-transparent',
        isDisabled ? 'bg-muted' : 'bg-card',
      )}
      onSelect={onSelect}
    >
      <View
        className={mergeClasses(
          'overflow-hidden rounded-xl bg-picture',
          isDisabled ? 'opacity-25' : 'opacity-100',
        )}
      >
        <Picture imageAsset={item.imageAsset} size={isTitleVisible ? 36 : 44} />
      </View>
      {isTitleVisible && (
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className={mergeClasses(
            'text-center font-semibold text-xs',
            isDisabled ? 'text-muted-foreground' : 'text-part-foreground',
          )}
        >
          {title}
        </Text>
      )}
    </ChildPressable>
  );
}
