import { useTranslation } from 'react-i18next';
import { useHouseholdNews } from '../../hooks/household/useHouseholdNews';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const ICONS = { removed: 'exit', closed: 'exit', owner: 'key', premiumEnded: 'star' } as const;

/** Says why the figures or the user's rights have changed. It stays until it is dismissed. */
export function HouseholdNews() {
  const { t } = useTranslation();
  const { changes, erasures, dismiss } = useHouseholdNews();
  if (changes.length + erasures.length === 0) return null;
  return (
    <RowsCard>
      {erasures.map(({ userId, title, detail }) => (
        <ListRow key={userId} icon="person-remove" tone="warning" title={title} detail={detail} />
      ))}
      {changes.map(change => (
        <ListRow
          key={change}
          icon={ICONS[change]}
          tone="warning"
          title={t(`news.${change}.title`)}
          detail={t(`news.${change}.text`)}
        />
      ))}
      <Button kind="plain" label={t('news.dismiss')} onPress={dismiss} />
    </RowsCard>
  );
}
