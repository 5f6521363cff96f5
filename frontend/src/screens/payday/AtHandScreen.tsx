import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Loaded } from '../../components/Loaded/Loaded';
import { TransactionRow } from '../../components/PaymentRow/TransactionRow';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { SumLines } from '../../components/SumLines/SumLines';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Segments } from '../../components/ui/Segments';
import { Detail, Text } from '../../components/ui/Text';
import { useCardName } from '../../hooks/cards/useCards';
import {
  useAtHand,
  useAtHandActions,
  useAtHandEntries,
  useWhoseOptions,
} from '../../hooks/payday/usePayday';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { Stored } from '../../services/database/records';
import type { AtHandSheet } from '../../services/payday/atHand';
import { space } from '../../styles/tokens';
import { AtHandForm } from './AtHandFormScreen';

const MOVES = ['income', 'refund', 'expense', 'cardPayment'] as const;

function Sheet({ sheet }: { sheet: AtHandSheet }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigate = useNavigate();
  const owners = useWhoseOptions();
  const { inHousehold } = useScope();
  const { setWhose } = useAtHandActions();
  const { lines, whose } = sheet;
  const total = { label: t('more.AtHand'), minor: sheet.totalMinor };
  return (
    <>
      <HeroCard
        main={{ ...total, testID: useFigureId('at-hand') }}
        note={<Text colour="onHero">{t('payday.title')}</Text>}
        onNotePress={() => navigate('Payday')}
      />
      <SumLines
        lines={[
          {
            label: joinDetails(t('atHand.broughtForward'), dates.short(sheet.since)),
            minor: lines.broughtForward,
            always: true,
          },
          ...MOVES.map(name => ({ label: t(`atHand.lines.${name}`), minor: lines[name] })),
        ]}
        total={total}
        note={t('atHand.meaning', { date: dates.long(sheet.typedOn) })}
      />
      {inHousehold && (
        <Section title={owners.label}>
          <Segments {...owners} value={whose} onChange={chosen => chosen && setWhose(chosen)} />
          <Detail>{t(whose ? `atHand.ownerText.${whose}` : 'atHand.askWhose')}</Detail>
        </Section>
      )}
    </>
  );
}

function StatementPaymentRow({ payment }: { payment: Stored<'cardPayment'> }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { cardId, period, amountMinor } = payment;
  return (
    <ListRow
      icon="card"
      title={useCardName(cardId) ?? ''}
      detail={t('statements.payment')}
      value={<Amount minor={-amountMinor} />}
      onPress={() => navigate('Statement', { cardId, period })}
    />
  );
}

export function AtHandScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useAtHand();
  const entries = useAtHandEntries().data ?? [];
  const [wasTyped, setWasTyped] = useState(false);
  if (live.data && !wasTyped) setWasTyped(true);
  useLeaveWhen(wasTyped && live.data === null);
  if (!wasTyped && live.data === null) return <AtHandForm inPlace sheet={null} />;

  return (
    <Screen
      ownScroll
      title={t('more.AtHand')}
      actions={<PrivacyButton />}
      footer={
        live.data && <Button label={t('atHand.update')} onPress={() => navigate('AtHandForm')} />
      }
    >
      <PageList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === entries.length - 1}>
            {item.row ? (
              <TransactionRow row={item.row} />
            ) : (
              <StatementPaymentRow payment={item.payment} />
            )}
          </CardSlice>
        )}
        ListHeaderComponent={
          <Stack gap="m" style={styles.top}>
            <Loaded live={live}>{sheet => sheet && <Sheet sheet={sheet} />}</Loaded>
            {entries.length > 0 && <Section title={t('atHand.entries')} />}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.s } });
