import { scopeFilterSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../hooks/useScope';
import { Segments } from '../ui/Segments';

/** Tümü, Kişisel or Ortak, for what is on show. It appears once there is a household. */
export function ScopePicker() {
  const { t } = useTranslation();
  const { inHousehold, scope, setScope } = useScope();
  const options = scopeFilterSchema.options.map(value => ({ value, label: t(`scope.${value}`) }));
  return (
    inHousehold && (
      <Segments label={t('scope.label')} options={options} value={scope} onChange={setScope} />
    )
  );
}
