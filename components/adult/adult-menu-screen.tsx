import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListRow, RowChevron, RowIcon } from '@/components/ui/list-row';
import { Divider, Panel } from '@/components/ui/panel';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { useAppDispatch, useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectActiveSet } from '@/lib/store/selectors';
import { adultModeLocked } from '@/lib/store/slices/session';
import { AdultScreen, ScrollingContent } from './adult-screen';
import { MissingVoiceNotice } from './missing-voice-notice';
import { ReturnToChildButton } from './return-to-child-button';

interface MenuLinkProps {
  href: string;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function MenuLink({ href, icon, ...props }: MenuLinkProps) {
  return (
    <ListRow
      {...props}
      leading={<RowIcon icon={icon} />}
      trailing={<RowChevron />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function AdultMenuScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const setName = useAppSelector((state) => selectActiveSet(state)?.name);
  const hasUnreadableData = useAppSelector((state) => state.records.hasUnreadableData);
  useAndroidBack(useCallback(() => dispatch(adultModeLocked()), [dispatch]));

  return (
    <AdultScreen
      title={t('menu.title')}
      hasBackButton={false}
      footer={<ReturnToChildButton variant="primary" />}
    >
      <ScrollingContent>
        <MissingVoiceNotice />
        {hasUnreadableData && (
          <Banner title={t('menu.unreadableTitle')} body={t('menu.unreadableBody')} />
        )}
        <Panel>
          <MenuLink
            href="/adult/sets"
            icon={Layers}
            title={t('sets.title')}
            subtitle={t('menu.activeSet', { name: setName ?? t('home.allCards') })}
          />
          <Divider />
          <MenuLink
            href="/adult/cards"
            icon={Images}
            title={t('menu.cards')}
            subtitle={t('menu.cardsSummary')}
          />
          <Divider />
          <MenuLink
            href="/adult/settings"
            icon={Settings}
            title={t('settings.title')}
            subtitle={t(`locales.${locale}`)}
          />
        </Panel>
        <Panel>
          <MenuLink
            href="/adult/help"
            icon={LifeBuoy}
            title={t('help.title')}
            subtitle={t('menu.helpSummary')}
          />
          <Divider />
          <MenuLink
            href="/adult/about"
            icon={Info}
            title={t('about.title')}
            subtitle={t('menu.aboutSummary')}
          />
        </Panel>
      </ScrollingContent>
    </AdultScreen>
  );
}
