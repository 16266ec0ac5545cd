import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardThumbnail } from '@/components/ui/card-picture';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowChevron } from '@/components/ui/list-row';
import { getPart, getSubcategory, getTopic } from '@/lib/content/library';
import { getCardText, getTitle } from '@/lib/content/locale';
import type { Card } from '@/lib/content/types';
import { useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectPhoto, selectRecording } from '@/lib/store/selectors';

function MediaMark({ icon }: { icon: LucideIcon }) {
  return (
    <View className="size-7 items-center justify-center rounded-full bg-primary-muted">
      <Icon icon={icon} color="primary" size={16} />
    </View>
  );
}

export function CardRow({ card, onPress }: { card: Card; onPress: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasRecording = useAppSelector((state) => selectRecording(state, card.id) !== undefined);
  const hasPhoto = useAppSelector((state) => selectPhoto(state, card.id) !== undefined);

  const text = getCardText(card, locale);
  const section = card.subcategoryId ? getSubcategory(card.subcategoryId) : getTopic(card.topicId);
  const categoryPath = `${getTitle(getPart(card.partId), locale)} · ${getTitle(section, locale)}`;
  const marks = [hasRecording && t('browser.hasRecording'), hasPhoto && t('browser.hasPhoto')];

  return (
    <ListRow
      title={text}
      subtitle={categoryPath}
      aria-label={[`${text} ${categoryPath}`, ...marks.filter(Boolean)].join(', ')}
      className="px-3 py-2.5"
      leading={<CardThumbnail card={card} />}
      trailing={
        <View className="flex-row items-center gap-1">
          <View className="gap-0.5">
            {hasRecording && <MediaMark icon={Mic} />}
            {hasPhoto && <MediaMark icon={ImageIcon} />}
          </View>
          <RowChevron />
        </View>
      }
      onPress={onPress}
    />
  );
}
