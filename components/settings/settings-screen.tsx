import { useTranslation } from 'react-i18next';
import { AdultScreen, ScrollingContent } from '@/components/adult/adult-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { AdaptingSettings } from './adapting-settings';
import { LanguageSettings } from './language-settings';
import { VoiceSettings } from './voice-settings';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t('settings.title')}>
      <ScrollingContent>
        <SectionHeading title={t('settings.languageSection')} />
        <LanguageSettings />
        <VoiceSettings />
        <SectionHeading title={t('settings.adaptingSection')} />
        <AdaptingSettings />
      </ScrollingContent>
    </AdultScreen>
  );
}
