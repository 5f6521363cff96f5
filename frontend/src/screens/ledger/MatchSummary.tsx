import { flowSchema, plannedOf, transactionStatusSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { TotalsStrip } from '../../components/TotalsStrip/TotalsStrip';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Detail, Text } from '../../components/ui/Text';
import { useTotals } from '../../hooks/ledger/useLedger';
import type { LedgerSearch } from '../../services/ledger/ledgerService';

/** The count and totals of everything that matches, not only of the rows read so far. */
export function MatchSummary({ filter }: { filter: LedgerSearch }) {
  const { t } = useTranslation();
  const totals = useTotals(filter).data;
  if (!totals?.count) return null;

  const types = flowSchema.options.filter(
    type => totals[type].realised !== 0 || totals[type].planned !== 0
  );
  const onlyType = types.length === 1 ? types[0] : undefined;
  const parts = types
    .flatMap(type =>
      transactionStatusSchema.options.map(status => ({ type, status, minor: totals[type][status] }))
    )
    .filter(
      ({ type, status, minor }) =>
        minor !== 0 && (onlyType ? minor !== plannedOf(totals, type) : status === 'planned')
    );
  // By themselves, refunds read as money back and not as spending below zero.
  const refunds = filter.type === 'refund';
  const shown = (minor: number) => (refunds ? -minor : minor);
  const wholeMonth = filter.from && filter.from === filter.to;

  return (
    <Card>
      <Row spread>
        <Text look="strong">{t('ledger.count', { count: totals.count })}</Text>
        {onlyType && (
          <Amount
            look="figure"
            colour={refunds ? 'income' : onlyType}
            minor={shown(plannedOf(totals, onlyType))}
          />
        )}
      </Row>
      {!onlyType && filter.status !== 'planned' && (
        <TotalsStrip totals={totals} netLabel={wholeMonth ? undefined : t('ledger.difference')} />
      )}
      {parts.map(({ type, status, minor }) => (
        <Row key={type + status} spread accessible>
          <Detail>{t(`figures.${refunds ? 'refund' : type}.${status}`)}</Detail>
          <Amount look="label" minor={shown(minor)} />
        </Row>
      ))}
    </Card>
  );
}
