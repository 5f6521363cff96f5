import { type Period, periodOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { SumLines } from '../../components/SumLines/SumLines';
import { Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useUsualSpending } from '../../hooks/payday/usePayday';
import { useDates } from '../../hooks/useDates';

interface UsualSpendingProps {
  period: Period;
  estimateMinor: number;
}

/** The second figure, for the hero card under Ay sonu tahmini. */
export function WithUsualSpending({ period, estimateMinor }: UsualSpendingProps) {
  const { t } = useTranslation();
  const usual = useUsualSpending(period);
  if (!usual) return null;
  return (
    <Row gap="xs" wrap>
      <Text look="detail" colour="onHero">
        {t('usualSpending.title')}
      </Text>
      <Amount look="label" colour="onHero" minor={estimateMinor - usual.amountMinor} />
    </Row>
  );
}

/** The same figure explained, for the estimate's screen. */
export function UsualSpendingLines({ period, estimateMinor }: UsualSpendingProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const usual = useUsualSpending(period);
  if (!usual) return null;
  const begun = period === periodOf(dates.today);
  return (
    <Section title={t('usualSpending.heading')}>
      <SumLines
        lines={[
          { label: t('estimate.title'), minor: estimateMinor, always: true },
          { label: t('usualSpending.line'), minor: -usual.amountMinor, always: true },
        ]}
        total={{ label: t('usualSpending.title'), minor: estimateMinor - usual.amountMinor }}
        note={t(begun ? 'usualSpending.restOfMonth' : 'usualSpending.wholeMonth')}
      >
        {usual.months.map(month => (
          <Row key={month.period} accessible spread>
            <Detail>{dates.month(month.period)}</Detail>
            <Amount look="detail" colour="muted" minor={month.amountMinor} />
          </Row>
        ))}
      </SumLines>
    </Section>
  );
}
