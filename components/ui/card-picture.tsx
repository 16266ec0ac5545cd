import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import type { Card } from '@/lib/content/types';
import { useServices } from '@/lib/services/context';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectPhoto } from '@/lib/store/selectors';
import { removeMediaIfBroken } from '@/lib/store/thunks/media';
import { mergeClasses } from '@/lib/theme/class-names';
import { Picture } from './picture';

/** Fills its parent with the card's photo, or its built-in picture without a readable one. */
export function CardPicture({ card }: { card: Card }) {
  const dispatch = useAppDispatch();
  const { mediaStore } = useServices();
  const photo = useAppSelector((state) => selectPhoto(state, card.id));
  // A path rather than a flag: a recycled list cell keeps its state for another card.
  const [failedFilePath, setFailedFilePath] = useState<string>();

  if (!photo || photo.filePath === failedFilePath) return <Picture imageAsset={card.imageAsset} />;
  return (
    <Image
      testID={`photo-${card.id}`}
      source={{ uri: mediaStore.resolveUri(photo.filePath) }}
      recyclingKey={photo.filePath}
      style={{ width: '100%', height: '100%' }}
      contentFit="contain"
      // A disk cache would keep a copy of a photo after it is deleted.
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
      onError={() => {
        setFailedFilePath(photo.filePath);
        void dispatch(removeMediaIfBroken({ type: 'photo', data: photo }));
      }}
    />
  );
}

export function CardThumbnail({ card, className }: { card: Card; className?: string }) {
  return (
    <View className={mergeClasses('size-14 overflow-hidden rounded-xl bg-picture', className)}>
      <CardPicture card={card} />
    </View>
  );
}
