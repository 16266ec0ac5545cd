import AudioLines from 'lucide-react-native/icons/audio-lines';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdultScreen, ScrollingContent } from '@/components/adult/adult-screen';
import { BackupLimitWarning, UsedSpace } from '@/components/adult/media-usage';
import { Disclosure } from '@/components/ui/disclosure';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

const SECTIONS = [
  { id: 'using', icon: HeartHandshake },
  { id: 'voices', icon: AudioLines },
  { id: 'accent', icon: Mic },
  { id: 'locking', icon: Lock },
  { id: 'backup', icon: HardDrive },
] as const;

export function HelpScreen({ expandedSection }: { expandedSection?: string }) {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t('help.title')}>
      <ScrollingContent>
        {SECTIONS.map(({ id, icon }) => (
          <Panel key={id}>
            <Disclosure
              icon={icon}
              title={t(`help.${id}.title`)}
              isInitiallyExpanded={id === expandedSection}
            >
              {t(`help.${id}.body`)
                .split('\n')
                .map((paragraph) => (
                  <View key={paragraph} className="flex-row gap-3">
                    <View className="mt-2.5 size-1.5 rounded-full bg-primary" />
                    <Text className="flex-1">{paragraph}</Text>
                  </View>
                ))}
            </Disclosure>
          </Panel>
        ))}
        <BackupLimitWarning />
        <UsedSpace />
      </ScrollingContent>
    </AdultScreen>
  );
}
