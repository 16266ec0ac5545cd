import { Image } from 'expo-image';
import { pictureLoaders } from '@/assets/cards';

interface PictureProps {
  imageAsset: string;
  /** The side of a square picture. Without it the picture fills its parent. */
  size?: number;
}

/** A built-in picture. It aligns to the bottom, where figures are cropped at the waist. */
export function Picture({ imageAsset, size }: PictureProps) {
  return (
    <Image
      source={pictureLoaders[imageAsset]?.()}
      recyclingKey={imageAsset}
      style={{ width: size ?? '100%', height: size ?? '100%' }}
      contentFit="contain"
      contentPosition="bottom"
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
    />
  );
}
