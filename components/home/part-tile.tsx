import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChildPressable } from '@/components/child/child-pressable';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { getTitle } from '@/lib/content/locale';
import type { Part } from '@/lib/content/types';
import { useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectVisiblePartIds } from '@/lib/store/selectors';
import { mergeClasses } from '@/lib/theme/class-names';

interface PartTileProps {
  part: Part;
  /** Puts the title above the picture instead of beside it. */
  isStacked: boolean;
}

export function PartTile({ part, isStacked }: PartTileProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasCards = useAppSelector((state) => selectVisiblePartIds(state).has(part.id));

  return (
    <ThemeScope partId={part.id} className="flex-1">
      <ChildPressable
        disabled={!hasCards}
        opensScreen
        className={mergeClasses(
          'min-h-24 grow overflow-hidden rounded-tile border-b-[5px] active:opacity-80',
          hasCards ? 'border-part-border bg-part' : 'border-border bg-muted',
          !isStacked && 'flex-row',
        )}
        onSelect={() => router.navigate(`/part/${part.id}`)}
      >
        <View className={isStacked ? 'items-center gap-1 p-6' : 'flex-1 justify-center py-2 pl-5'}>
          <Text
            className={mergeClasses(
              'font-bold',
              isStacked ? 'text-3xl' : 'text-xl min-[380px]:text-2xl',
              hasCards ? 'text-part-foreground' : 'text-muted-foreground',
            )}
          >
            {getTitle(part, locale)}
          </Text>
          {!hasCards && (
            <Text className="text-xs text-muted-foreground">{t('home.emptyPart')}</Text>
          )}
        </View>
        <View
          className={mergeClasses(
            isStacked ? 'mx-4 min-h-32 grow' : 'mr-3 mt-2 w-[33%] min-[380px]:w-[42%]',
            hasCards ? 'opacity-100' : 'opacity-25',
          )}
        >
          <View className="absolute inset-0">
            <Picture imageAsset={part.imageAsset} />
          </View>
        </View>
      </ChildPressable>
    </ThemeScope>
  );
}
