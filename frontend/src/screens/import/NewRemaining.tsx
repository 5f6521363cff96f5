import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import type { Preview } from '../../services/import/importer';

const MONTHS_AT_FIRST = 2;
const MONTHS_A_TAP = 12;

/** What the file adds, and what Kalan becomes in each month that it touches. */
export function NewRemaining({ preview: { months, totals } }: { preview: Preview }) {
  const { t } = useTranslation();
  const { lira } = useMoney();
  const dates = useDates();
  const [shown, setShown] = useState(MONTHS_AT_FIRST);
  const [latest, ...earlier] = months;
  if (!latest) return null;
  const span = earlier.length > 0 ? 'allMonths' : 'oneMonth';
  const titleOf = (period: string) => joinDetails(t('importing.newRemaining'), dates.month(period));
  const nowOf = (minor: number) => `${t('importing.now')} ${lira(minor)}`;

  return (
    <>
      <HeroCard
        main={{ label: titleOf(latest.period), minor: latest.after, testID: 'import-remaining' }}
        note={<Text colour="onHero">{nowOf(latest.before)}</Text>}
        halves={[
          { label: t(`importing.${span}.income`), minor: totals.income.realised, colour: 'income' },
          {
            label: t(`importing.${span}.expense`),
            minor: totals.expense.realised,
            colour: 'expense',
          },
        ]}
      />
      {earlier.length > 0 && (
        <RowsCard>
          {earlier.slice(0, shown).map(({ period, before, after }) => (
            <ListRow
              key={period}
              title={titleOf(period)}
              detail={nowOf(before)}
              value={<Amount minor={after} />}
            />
          ))}
          {earlier.length > shown && (
            <Button
              kind="plain"
              label={t('importing.moreMonths', { count: earlier.length - shown })}
              onPress={() => setShown(shown + MONTHS_A_TAP)}
            />
          )}
        </RowsCard>
      )}
    </>
  );
}
