import { Redirect, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/child/round-button';
import { SoundToggle } from '@/components/child/sound-toggle';
import { SafeArea } from '@/components/ui/safe-area';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { isShortWindow } from '@/components/ui/window-size';
import { getPartSubcategories } from '@/lib/content/library';
import { getTitle } from '@/lib/content/locale';
import type { Part } from '@/lib/content/types';
import { groupBy } from '@/lib/group-by';
import { useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectVisibleCards } from '@/lib/store/selectors';
import { CardGrid } from './card-grid';
import { PictureTab } from './picture-tab';

export function PartScreen({ part }: { part: Part }) {
  const { t } = useTranslation();
  const title = getTitle(part, useLocale());
  const windowSize = useWindowDimensions();
  const visibleCards = useAppSelector(selectVisibleCards);
  const cardsByTabId = useMemo(
    () =>
      groupBy(
        visibleCards.filter((card) => card.partId === part.id),
        (card) => card.subcategoryId,
      ),
    [visibleCards, part.id],
  );
  const [tabId, setTabId] = useState([...cardsByTabId.keys()][0] ?? null);

  const cards = cardsByTabId.get(tabId);
  if (!cards) return <Redirect href="/" />;

  const tabs = tabId !== null && (
    <View role="tablist" aria-label={title} className="max-w-content flex-1 flex-row gap-1.5">
      {getPartSubcategories(part.id).map((subcategory) => (
        <PictureTab
          key={subcategory.id}
          item={subcategory}
          isTitleVisible
          isSelected={subcategory.id === tabId}
          isDisabled={!cardsByTabId.has(subcategory.id)}
          onSelect={() => setTabId(subcategory.id)}
        />
      ))}
    </View>
  );
  // Replacing the title with the sub-tabs leaves room for a whole card.
  const areTabsInHeader = tabs && isShortWindow(windowSize);

  return (
    <ThemeScope partId={part.id} className="flex-1">
      <SafeArea className="bg-part">
        <View className="flex-row items-start justify-between gap-2 px-4 py-2">
          <RoundButton
            aria-label={t('common.back')}
            icon={ArrowLeft}
            onSelect={() => router.dismissTo('/')}
          />
          {areTabsInHeader ? (
            tabs
          ) : (
            <Text
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="flex-1 self-center text-center font-bold text-xl text-part-foreground"
            >
              {title}
            </Text>
          )}
          <SoundToggle />
        </View>
        {tabs && !areTabsInHeader && (
          <View className="flex-row justify-center px-4 pb-2">{tabs}</View>
        )}
        {/* The key opens each tab at the top, so that positions can be learned. */}
        <CardGrid key={tabId} cards={cards} />
      </SafeArea>
    </ThemeScope>
  );
}
