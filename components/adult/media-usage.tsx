import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useServices } from '@/lib/services/context';
import { useAppSelector } from '@/lib/store/hooks';

const BACKUP_WARNING_RATIO = 0.8;
const BYTES_PER_MEGABYTE = 1024 * 1024;
// Measuring walks the media directory, so it waits until the screen has been drawn.
const MEASURE_DELAY_MS = 100;

/** The size of all photos and recordings, or null until it is measured. */
function useUsedBytes(): number | null {
  const { mediaStore } = useServices();
  const records = useAppSelector((state) => state.records);
  const [usedBytes, setUsedBytes] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUsedBytes(mediaStore.getUsedBytes()), MEASURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mediaStore, records]);
  return usedBytes;
}

function formatMegabytes(bytes: number, language: string): string {
  const megabytes = Math.ceil((bytes / BYTES_PER_MEGABYTE) * 10) / 10;
  return new Intl.NumberFormat(language).format(megabytes);
}

export function UsedSpace() {
  const { t, i18n } = useTranslation();
  const usedBytes = useUsedBytes();

  if (usedBytes === null) return null;
  return (
    <Text className="text-center text-sm text-muted-foreground">
      {t('help.usedSpace', { megabytes: formatMegabytes(usedBytes, i18n.language) })}
    </Text>
  );
}

function LimitBanner({ limitBytes }: { limitBytes: number }) {
  const { t, i18n } = useTranslation();
  const usedBytes = useUsedBytes();

  if (usedBytes === null || usedBytes < limitBytes * BACKUP_WARNING_RATIO) return null;
  return (
    <Banner
      title={t(usedBytes > limitBytes ? 'help.backupLimitExceededTitle' : 'help.backupLimitTitle')}
      body={t('help.backupLimitBody', {
        used: formatMegabytes(usedBytes, i18n.language),
        limit: formatMegabytes(limitBytes, i18n.language),
      })}
    />
  );
}

/** Explains the platform's cloud backup limit once the media comes near it. */
export function BackupLimitWarning() {
  const { backupLimitBytes } = useServices().system;
  return backupLimitBytes === null ? null : <LimitBanner limitBytes={backupLimitBytes} />;
}
