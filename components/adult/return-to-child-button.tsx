import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAppDispatch } from '@/lib/store/hooks';
import { adultModeLocked } from '@/lib/store/slices/session';

export function ReturnToChildButton({ variant }: { variant: 'primary' | 'outline' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Button
      variant={variant}
      size="large"
      icon={Baby}
      label={t('menu.returnToChild')}
      onPress={() => dispatch(adultModeLocked())}
    />
  );
}
