import {
  currentShare,
  isWhole,
  leavingDay,
  LINKED_AMOUNTS,
  netYieldOf,
  periodFrom,
  sumOf,
  yearlyEarnings,
  YIELD_MONTHS,
} from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { NamedAmount } from '../../components/Amount/NamedAmount';
import { Card, RowsCard } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { FitText } from '../../components/ui/FitText';
import { Row } from '../../components/ui/Layout';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { usePropertyActions } from '../../hooks/property/usePropertyActions';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import type { LedgerFilter } from '../../services/ledger/ledgerFilter';
import type { PropertyBooks } from '../../services/property/propertyService';
import { colourOfChange } from '../portfolio/Change';

/** A tax return looks back one year. */
const YEARS_SHOWN = 3;

export interface BooksProps {
  property: ShownProperty;
  books: PropertyBooks;
}

function useOpenRows(propertyId: string) {
  const navigate = useNavigate();
  return (filter: LedgerFilter) =>
    navigate('Rows', { ...filter, propertyId, scope: 'all', status: 'realised' });
}

function ExtentQuestion({ property }: Pick<BooksProps, 'property'>) {
  const { t } = useTranslation();
  const { setLinkedAmounts } = usePropertyActions(property);
  if (property.scope !== 'personal' || property.linkedAmounts || isWhole(currentShare(property)))
    return null;
  return (
    <Card>
      <Text>{t('earnings.extent.question')}</Text>
      <Row wrap>
        {LINKED_AMOUNTS.map(answer => (
          <Chip
            key={answer}
            kind="button"
            label={t(`earnings.extent.${answer}`)}
            onPress={() => setLinkedAmounts(answer)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** The last twelve full months, and the rent that is late. Each figure leads to its rows. */
export function Earnings({ property, books: { months, bills, overdue } }: BooksProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const money = useMoney();
  const openRows = useOpenRows(property.id);
  const testID = useFigureId('net-yield');
  const isLet = bills.some(({ type }) => type === 'income');
  if (months.length + overdue.length === 0 && !isLet) return null;

  const { from, to, monthCount, valueMinor, ...sums } = netYieldOf(property, months, dates.today);
  const overdueMinor = sumOf(overdue, item => item.amountMinor ?? 0);
  const hasYield = !leavingDay(property);
  const record =
    monthCount === 0 ? t('earnings.noFullMonth') : t('earnings.onRecord', { count: monthCount });

  return (
    <Section
      title={t('earnings.title')}
      aside={<Detail>{`${dates.shortMonth(from)} – ${dates.shortMonth(to)}`}</Detail>}
    >
      {hasYield && <ExtentQuestion property={property} />}
      <RowsCard>
        {hasYield && (
          <MenuRow
            title={t('earnings.netYield')}
            detail={monthCount < YIELD_MONTHS ? record : t('earnings.lastYear')}
            value={
              <>
                <FitText look="figure" colour={colourOfChange(sums.netMinor)} testID={testID}>
                  {monthCount === 0 ? '—' : money.percent(sums.netMinor, valueMinor)}
                </FitText>
                <Amount look="detail" colour="muted" minor={sums.netMinor} />
              </>
            }
            onPress={() => openRows({ from, to })}
          />
        )}
        <MenuRow
          title={t('earnings.rent')}
          value={<Amount minor={sums.rentMinor} />}
          onPress={() => openRows({ from, to, type: 'income' })}
        />
        <MenuRow
          title={t('earnings.costs')}
          value={<Amount minor={sums.costsMinor} />}
          onPress={() => openRows({ from, to, type: 'expense' })}
        />
        {(isLet || overdue.length > 0) && (
          <MenuRow
            title={t('earnings.overdue')}
            detail={
              overdue.length > 0 ? t('earnings.overdueCount', { count: overdue.length }) : undefined
            }
            value={<Amount minor={overdueMinor} colour={overdueMinor > 0 ? 'expense' : 'muted'} />}
            onPress={() => navigate('OverdueRent', { id: property.id })}
          />
        )}
      </RowsCard>
      {property.scope === 'household' && <Detail>{t('earnings.visibleOnly')}</Detail>}
    </Section>
  );
}

/** Each calendar year's rent, costs and net, which the tax return asks for. */
export function EarningsByYear({ property, books }: BooksProps) {
  const { t } = useTranslation();
  const openRows = useOpenRows(property.id);
  const [shown, setShown] = useState(YEARS_SHOWN);
  const years = yearlyEarnings(books.months);
  if (years.length === 0) return null;
  const showAll = { label: t('earnings.allYears'), onPress: () => setShown(Infinity) };
  return (
    <Section title={t('earnings.years')} link={years.length > shown ? showAll : undefined}>
      <RowsCard>
        {years.slice(0, shown).map(({ year, rentMinor, costsMinor, netMinor }) => (
          <MenuRow
            key={year}
            title={String(year)}
            value={
              <>
                <Amount signed minor={netMinor} colour={colourOfChange(netMinor)} />
                <NamedAmount look="detail" label={t('earnings.yearRent')} minor={rentMinor} />
                <NamedAmount look="detail" label={t('earnings.yearCosts')} minor={costsMinor} />
              </>
            }
            onPress={() => openRows({ from: periodFrom(year, 1), to: periodFrom(year, 12) })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
