import { currentShare, isWhole, type Milestone, milestonesOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { DateChart } from '../../components/DateChart/DateChart';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { Change } from './Change';

/** The purchase, the valuations and the sale: as a chart, and as rows that open for correcting. */
export function ValuationHistory({ property }: { property: ShownProperty }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const { id, scope } = property;
  const milestones = milestonesOf(property);

  function correct({ type, date }: Milestone) {
    if (type === 'valuation') navigate('ValuationForm', { id, date });
    else navigate(type === 'sale' ? 'SaleForm' : 'PropertyForm', { id });
  }

  const rows = milestones.map((milestone, index) => {
    const { type, date, valueMinor } = milestone;
    const before = milestones[index - 1];
    const row = {
      title: dates.long(date),
      detail: type === 'valuation' ? undefined : t(`property.milestones.${type}`),
      value: (
        <>
          <Amount minor={valueMinor} />
          {before && <Change from={before.valueMinor} to={valueMinor} />}
        </>
      ),
    };
    return scope === 'personal' ? (
      <MenuRow key={type + date} {...row} onPress={() => correct(milestone)} />
    ) : (
      <ListRow key={type + date} {...row} />
    );
  });

  return (
    <Section
      title={t('valuation.list')}
      aside={!isWhole(currentShare(property)) && <Detail>{t('property.ofWhole')}</Detail>}
    >
      {milestones.length > 1 && (
        <DateChart
          label={t('property.chart')}
          points={milestones.map(milestone => ({ ...milestone, dot: 'solid' }))}
        />
      )}
      <RowsCard>{rows.reverse()}</RowsCard>
    </Section>
  );
}
