import { localeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/ui/Segments';
import { setPreferences, usePreferences } from '../../stores/preferences';

export function LanguagePicker() {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('settings.language')}
      options={localeSchema.options.map(value => ({
        value,
        label: t(`settings.languages.${value}`),
      }))}
      value={usePreferences().locale}
      onChange={locale => setPreferences({ locale })}
    />
  );
}
