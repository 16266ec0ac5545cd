import { cva } from 'class-variance-authority';
import { memo } from 'react';
import { View } from 'react-native';
import { ChildPressable } from '@/components/child/child-pressable';
import { CardPicture } from '@/components/ui/card-picture';
import { Text } from '@/components/ui/text';
import { getCardText, getLanguage } from '@/lib/content/locale';
import type { Card } from '@/lib/content/types';
import { useAppDispatch, useLocale } from '@/lib/store/hooks';
import { playCard } from '@/lib/store/thunks/playback';
import type { GridLayout } from './grid-layout';
import { Highlight } from './highlight';

const getLabelClasses = cva('text-center font-semibold', {
  variants: { cardSize: { large: 'text-xl', medium: 'text-base', small: 'text-xs' } },
});

interface PictureCardProps {
  card: Card;
  layout: GridLayout;
}

export const PictureCard = memo(function PictureCard({ card, layout }: PictureCardProps) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const text = getCardText(card, locale);

  return (
    <ChildPressable
      testID={`card-${card.id}`}
      aria-label={text}
      accessibilityLanguage={getLanguage(locale)}
      className="grow rounded-card border border-b-4 border-part-border bg-card"
      onSelect={() => dispatch(playCard(card))}
    >
      <Highlight id={card.id} />
      <View
        className="mx-1.5 mt-1.5 overflow-hidden rounded-2xl bg-picture"
        style={{ height: layout.pictureHeight }}
      >
        <CardPicture card={card} />
      </View>
      <View className="min-h-14 grow justify-center px-1.5 py-1.5">
        <Text className={getLabelClasses({ cardSize: layout.cardSize })}>{text}</Text>
      </View>
    </ChildPressable>
  );
});
