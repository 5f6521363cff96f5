import { sumOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { SumLines } from '../../components/SumLines/SumLines';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { UntilPayday } from '../../services/payday/paydayService';
import { DayBars } from './DayBars';
import { Shortfall } from './PaydayCard';

export const COUNTED_LINES = ['overdue', 'due', 'statements', 'income'] as const;

/** From Eldeki para to the daily sum, line by line. */
export function PaydaySummary({ outlook }: { outlook: UntilPayday }) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  const navigate = useNavigate();
  const [atHandId, dailyId] = [useFigureId('at-hand'), useFigureId('daily-allowance')];
  const { days, items, tightestDate, longOverdueMinor, laterDebtMinor } = outlook;
  const atHand = { label: t('more.AtHand'), minor: outlook.atHand.totalMinor };
  const spendable = { label: t('payday.spendable'), minor: outlook.spendableMinor };

  function division() {
    if (outlook.shortfall) return t('payday.nothingDaily');
    const daily = money.lira(outlook.dailyMinor);
    return tightestDate
      ? t('payday.heldBack', { daily, date: dates.long(tightestDate) })
      : t('payday.divided', { daily, count: days.length });
  }

  return (
    <>
      <HeroCard
        main={{ label: t('payday.daily'), minor: outlook.dailyMinor, testID: dailyId }}
        note={
          <Text colour="onHero">
            {joinDetails(
              t('payday.on', { date: dates.short(outlook.payday) }),
              t('calendar.daysLeft', { count: days.length })
            )}
          </Text>
        }
        halves={[
          { ...atHand, testID: atHandId, onPress: () => navigate('AtHand') },
          { ...spendable, colour: spendable.minor < 0 ? 'expense' : 'income' },
        ]}
      />
      <Shortfall shortfall={outlook.shortfall} />
      {!outlook.pay && (
        <Notice
          text={t('payday.noPay')}
          action={{ label: t('templates.add'), onPress: () => navigate('TemplateForm') }}
        />
      )}
      <SumLines
        lines={[
          { ...atHand, always: true },
          { label: t('payday.longOverdue'), minor: -longOverdueMinor },
          ...COUNTED_LINES.map(line => ({
            label: t(`payday.lines.${line}`),
            minor: sumOf(items, item => (item.line === line ? item.amountMinor : 0)),
          })),
        ]}
        total={spendable}
        note={division()}
      />
      <DayBars days={days} />
      {laterDebtMinor + longOverdueMinor > 0 && (
        <RowsCard>
          {longOverdueMinor > 0 && (
            <MenuRow
              icon="time"
              tone="expense"
              title={t('payday.longOverdue')}
              value={<Amount minor={longOverdueMinor} />}
              onPress={() => navigate('DuePayments')}
            />
          )}
          {laterDebtMinor > 0 && (
            <MenuRow
              icon="card"
              title={t('payday.laterDebt')}
              value={<Amount minor={laterDebtMinor} />}
              onPress={() => navigate('Cards')}
            />
          )}
        </RowsCard>
      )}
    </>
  );
}
