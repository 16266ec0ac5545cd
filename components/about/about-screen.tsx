import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licences from '@/assets/licences/assets.json';
import { AdultScreen, ScrollingContent } from '@/components/adult/adult-screen';
import { Disclosure } from '@/components/ui/disclosure';
import { ListRow, RowChevron, RowIcon } from '@/components/ui/list-row';
import { Divider, Panel } from '@/components/ui/panel';
import { Picture } from '@/components/ui/picture';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useServices } from '@/lib/services/context';
import { LicenceText } from './licence-text';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;

  return (
    <AdultScreen title={t('about.title')}>
      <ScrollingContent>
        <View className="items-center gap-1 pb-2">
          <Picture imageAsset="brand-bird" size={128} />
          <Text className="font-bold text-3xl text-primary">{t('common.appName')}</Text>
          <Text className="text-center">{t('about.tagline')}</Text>
          <Text className="text-sm text-muted-foreground">
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
        <Panel className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <RowIcon icon={ShieldCheck} />
            <Text role="heading" className="flex-1 font-semibold">
              {t('about.privacyTitle')}
            </Text>
          </View>
          <Text>{t('about.privacyBody')}</Text>
        </Panel>
        <SectionHeading title={t('about.licencesTitle')} />
        <Panel>
          <Disclosure title={t('about.picturesTitle')} subtitle={t('about.picturesCredit')}>
            <LicenceText text={licences.pictures} />
          </Disclosure>
          <Divider />
          <Disclosure
            title={t('about.fontTitle')}
            subtitle="Be Vietnam Pro, SIL Open Font License 1.1"
          >
            <LicenceText text={licences.font} />
          </Disclosure>
          <Divider />
          <ListRow
            title={t('about.librariesTitle')}
            trailing={<RowChevron />}
            onPress={() => router.navigate('/adult/licences')}
          />
        </Panel>
      </ScrollingContent>
    </AdultScreen>
  );
}
