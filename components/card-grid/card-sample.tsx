import { View } from 'react-native';
import { ThemeScope } from '@/components/ui/theme-scope';
import type { Card } from '@/lib/content/types';
import { useGridLayout } from './grid-layout';
import { PictureCard } from './picture-card';

/** One card on an adult screen, at the size and with the behaviour that the child gets. */
export function CardSample({ card }: { card: Card }) {
  const layout = useGridLayout();

  return (
    <ThemeScope partId={card.partId}>
      <View className="items-center rounded-2xl bg-part p-3">
        <View className="max-w-full" style={{ width: layout.cardWidth }}>
          <PictureCard card={card} layout={layout} />
        </View>
      </View>
    </ThemeScope>
  );
}
