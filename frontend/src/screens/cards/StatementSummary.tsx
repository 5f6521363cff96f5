import { hasClosed } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { SumLines } from '../../components/SumLines/SumLines';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useStatementActions } from '../../hooks/cards/useCards';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import type { StatementSheet } from '../../services/cards/statementService';
import { StatementPill } from './StatementPill';

/** A payment that was made but never marked would hide this month's unentered spending. */
export function UnpaidBefore({ book, unpaidBefore }: StatementSheet) {
  const { t } = useTranslation();
  const money = useMoney();
  const navigate = useNavigate();
  if (!unpaidBefore) return null;
  const key = { cardId: book.card.id, period: unpaidBefore.period };
  return (
    <Notice
      tone="warning"
      text={t('statements.unpaidBefore', { amount: money.lira(unpaidBefore.owedMinor) })}
      action={{
        label: t('statements.payBefore'),
        onPress: () => navigate('StatementPayment', key),
      }}
    />
  );
}

function Payments({ book: { card }, payments }: StatementSheet) {
  const { t } = useTranslation();
  const dates = useDates();
  const memberName = useMemberName();
  const { removePayment } = useStatementActions();
  if (payments.length === 0) return null;
  return (
    <Section title={t('statements.payments')}>
      <RowsCard>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            icon="checkmark"
            tone="income"
            title={dates.short(payment.date)}
            detail={card.scope === 'household' ? memberName(payment.realisedBy) : undefined}
            value={<Amount minor={payment.amountMinor} />}
            control={
              <IconButton
                kind="bare"
                icon="trash-outline"
                label={t('statements.deletePayment', { date: dates.short(payment.date) })}
                onPress={() => removePayment(payment, card.name)}
              />
            }
          />
        ))}
      </RowsCard>
    </Section>
  );
}

/** What a statement comes to, how, and what was paid of it. */
export function StatementSummary(sheet: StatementSheet) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  const navigate = useNavigate();
  const { book, statement } = sheet;
  const { period, carriedMinor, differenceMinor, bankTotalMinor, owedMinor, state } = statement;
  const total = {
    label: t(hasClosed(statement) ? 'statements.total' : 'statements.totalSoFar'),
    minor: statement.totalMinor,
  };
  const typable = bankTotalMinor === undefined && statement.closingDate <= dates.today;

  return (
    <>
      <HeroCard
        main={total}
        note={
          <>
            <Text colour="onHero">
              {t('statements.dueOn', { date: dates.long(statement.dueDate) })}
            </Text>
            <StatementPill statement={statement} />
          </>
        }
        halves={
          hasClosed(statement)
            ? [
                { label: t('statements.paidSoFar'), minor: statement.paidMinor, colour: 'income' },
                { label: t('statements.left'), minor: owedMinor },
              ]
            : undefined
        }
      />
      {(state === 'partPaid' || state === 'carried') && (
        <Notice
          icon="arrow-redo"
          text={t(`statements.rest.${state}`, { amount: money.lira(owedMinor) })}
        />
      )}
      <UnpaidBefore {...sheet} />
      <SumLines
        lines={[
          { label: t('statements.lines.carried'), minor: carriedMinor },
          { label: t('cards.opening'), minor: statement.openingMinor },
          {
            label: t('statements.lines.charges'),
            minor: statement.chargesMinor - statement.plannedMinor,
            always: true,
          },
          { label: t('statements.lines.planned'), minor: statement.plannedMinor },
          { label: t('statements.lines.prepaid'), minor: -statement.prepaidMinor },
          {
            label: t(differenceMinor > 0 ? 'statements.unentered' : 'statements.lines.difference'),
            minor: differenceMinor,
          },
        ]}
        total={total}
        note={differenceMinor > 0 ? t('statements.unenteredText') : undefined}
      />
      {differenceMinor < 0 && (
        <Notice
          tone="warning"
          text={t('statements.below', { amount: money.lira(-differenceMinor) })}
        />
      )}
      <RowsCard>
        <MenuRow
          icon={typable ? 'document-text' : 'create'}
          title={t(typable ? 'statements.typeTotal' : 'statements.edit')}
          detail={
            typable
              ? t('statements.typeTotalHint')
              : t('statements.closesOn', { date: dates.long(statement.closingDate) })
          }
          onPress={() => navigate('StatementForm', { cardId: book.card.id, period })}
        />
      </RowsCard>
      <Payments {...sheet} />
    </>
  );
}
