import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BannerAction } from '@/components/ui/banner';

export function useVoiceHelpAction(): BannerAction {
  const { t } = useTranslation();
  return {
    label: t('missingVoice.showSteps'),
    onPress: () => router.navigate('/adult/help?section=voices'),
  };
}
