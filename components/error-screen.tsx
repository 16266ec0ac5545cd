import type { ErrorBoundaryProps } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundToggle } from '@/components/child/sound-toggle';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SafeArea } from '@/components/ui/safe-area';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { useAppDispatch } from '@/lib/store/hooks';
import { adultModeLocked } from '@/lib/store/slices/session';

/** Shown after a render error. A child may see it, so it names no fault and has one action. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAndroidBack();

  function returnHome() {
    dispatch(adultModeLocked());
    void retry();
  }

  return (
    <SafeArea className="bg-screen">
      <View className="items-end px-4 py-2">
        <SoundToggle />
      </View>
      <View className="flex-1 justify-center pb-16">
        <EmptyState title={t('error.title')}>
          <Button
            size="large"
            icon={House}
            label={t('error.goHome')}
            className="min-w-56"
            onPress={returnHome}
          />
        </EmptyState>
      </View>
    </SafeArea>
  );
}
