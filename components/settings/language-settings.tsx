import { useTranslation } from 'react-i18next';
import { Divider, Panel } from '@/components/ui/panel';
import { PickerRow } from '@/components/ui/picker-row';
import { Text } from '@/components/ui/text';
import { DIALECTS, LANGUAGES } from '@/lib/content/locale';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/store/hooks';
import { selectHasOtherDialectRecordings } from '@/lib/store/selectors';
import { updateSettings } from '@/lib/store/thunks/settings';

export function LanguageSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useSetting('language');
  const dialect = useSetting('dialect');
  const hasOtherDialectRecordings = useAppSelector(selectHasOtherDialectRecordings);

  return (
    <Panel>
      <PickerRow
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        selectedValue={language}
        onChange={(value) => dispatch(updateSettings({ language: value }))}
      />
      {language === 'vi' && (
        <>
          <Divider />
          <PickerRow
            label={t('settings.dialect')}
            options={DIALECTS.map((value) => ({ value, label: t(`settings.dialects.${value}`) }))}
            selectedValue={dialect}
            onChange={(value) => dispatch(updateSettings({ dialect: value }))}
          />
          {hasOtherDialectRecordings && (
            <Text className="px-4 pb-4 text-sm text-muted-foreground">
              {t('settings.recordingsKept')}
            </Text>
          )}
        </>
      )}
    </Panel>
  );
}
