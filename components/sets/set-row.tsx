import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/button';
import { CardThumbnail } from '@/components/ui/card-picture';
import { ListRow } from '@/components/ui/list-row';
import { RadioMark } from '@/components/ui/selection-marks';
import { findCards } from '@/lib/content/library';
import type { CardSet } from '@/lib/storage/schemas';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectActiveSet } from '@/lib/store/selectors';
import { updateSettings } from '@/lib/store/thunks/settings';

const MIN_WIDTH_FOR_THREE_THUMBNAILS = 380;

type SetRadioRowProps = ComponentProps<typeof ListRow> & { setId: string | null };

/** Makes the set `setId` active, or all cards when it is null. */
export function SetRadioRow({ setId, ...props }: SetRadioRowProps) {
  const dispatch = useAppDispatch();
  const isActive = useAppSelector((state) => (selectActiveSet(state)?.id ?? null) === setId);

  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      leading={<RadioMark checked={isActive} />}
      onPress={() => dispatch(updateSettings({ activeSetId: setId }))}
      {...props}
    />
  );
}

interface SetRowProps {
  set: CardSet;
  onOpenMenu: (setId: string) => void;
}

export const SetRow = memo(function SetRow({ set, onOpenMenu }: SetRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cards = useMemo(() => findCards(set.cardIds), [set.cardIds]);
  const thumbnailCount = width / fontScale >= MIN_WIDTH_FOR_THREE_THUMBNAILS ? 3 : 2;

  const longPress = Gesture.LongPress()
    .withTestId(`set-${set.id}`)
    .runOnJS(true)
    .onStart(() => onOpenMenu(set.id));

  return (
    <View className="flex-row items-center">
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <SetRadioRow
            setId={set.id}
            title={set.name}
            subtitle={t('common.cardCount', { count: cards.length })}
            className="pr-0"
            trailing={
              <View className="flex-row gap-0.5">
                {cards.slice(0, thumbnailCount).map((card, index) => (
                  <CardThumbnail key={index} card={card} className="size-9 rounded-lg" />
                ))}
              </View>
            }
          />
        </View>
      </GestureDetector>
      <Button
        variant="ghost"
        icon={EllipsisVertical}
        label={t('sets.actionsFor', { name: set.name })}
        isLabelHidden
        onPress={() => onOpenMenu(set.id)}
      />
    </View>
  );
});
