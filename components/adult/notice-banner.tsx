import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner, type BannerAction } from '@/components/ui/banner';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { ignoreError } from '@/lib/ignore-error';
import { useServices } from '@/lib/services/context';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectNoticeId } from '@/lib/store/selectors';
import { noticeChanged, type NoticeId } from '@/lib/store/slices/session';
import { settingsSaveEnded } from '@/lib/store/slices/settings';
import { MAX_SET_COUNT } from '@/lib/store/thunks/sets';
import { updateSettings } from '@/lib/store/thunks/settings';
import { useVoiceHelpAction } from './use-voice-help-action';

const INFORMATION_NOTICE_IDS: NoticeId[] = ['soundOff', 'recordingNotStarted'];

function Notice({ noticeId }: { noticeId: NoticeId }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const title = t(`notices.${noticeId}.title`);
  const body = t(`notices.${noticeId}.body`, { maxSetCount: MAX_SET_COUNT });

  useAnnouncement(`${title}. ${body}`);

  const openSettings = {
    label: t('notices.openSettings'),
    onPress: () => void system.openSettings().catch(ignoreError),
  };
  const actions: Partial<Record<NoticeId, BannerAction>> = {
    microphoneDenied: openSettings,
    cameraDenied: openSettings,
    libraryDenied: openSettings,
    voiceMissing: useVoiceHelpAction(),
    soundOff: {
      label: t('notices.turnSoundOn'),
      onPress: () => dispatch(updateSettings({ soundOn: true })),
    },
  };
  const closeAction =
    noticeId === 'settingsNotSaved' ? settingsSaveEnded({ hasFailed: false }) : noticeChanged(null);

  return (
    <ScrollView className="max-h-[45%] shrink-0 grow-0" contentContainerClassName="px-4 py-2">
      <Banner
        title={title}
        body={body}
        isError={!INFORMATION_NOTICE_IDS.includes(noticeId)}
        action={actions[noticeId]}
        onClose={() => dispatch(closeAction)}
      />
    </ScrollView>
  );
}

/** Shows the current notice on whichever adult screen is in front. */
export function NoticeBanner() {
  const noticeId = useAppSelector(selectNoticeId);
  const isFocused = useIsFocused();

  return noticeId !== null && isFocused ? <Notice noticeId={noticeId} /> : null;
}
