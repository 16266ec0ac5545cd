import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import licences from '@/assets/licences/libraries.json';
import { ADULT_LIST_PROPS, AdultScreen } from '@/components/adult/adult-screen';
import { Disclosure } from '@/components/ui/disclosure';
import { PanelSegment } from '@/components/ui/panel';
import { LicenceText } from './licence-text';

const { libraries, paragraphs } = licences;

export function LicencesScreen() {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t('about.librariesTitle')}>
      <FlashList
        {...ADULT_LIST_PROPS}
        data={libraries}
        keyExtractor={(library) => library.name}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === libraries.length - 1}>
            {/* The key keeps a recycled cell from showing another library's expanded state. */}
            <Disclosure key={item.name} title={item.name} subtitle={item.licence}>
              {item.paragraphIndexes.map((paragraphIndex, textIndex) => (
                <LicenceText key={textIndex} text={paragraphs[paragraphIndex] ?? ''} />
              ))}
            </Disclosure>
          </PanelSegment>
        )}
      />
    </AdultScreen>
  );
}
