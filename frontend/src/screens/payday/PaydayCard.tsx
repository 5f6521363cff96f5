import { type Period, periodOf } from '@evcek/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { Card, RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row, Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Tap } from '../../components/ui/Tap';
import { Detail, Text } from '../../components/ui/Text';
import { useAtHandActions, useAtHandOffered, useUntilPayday } from '../../hooks/payday/usePayday';
import { useDates, useToday } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { UntilPayday } from '../../services/payday/paydayService';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

export function Shortfall({ shortfall }: Pick<UntilPayday, 'shortfall'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  if (!shortfall) return null;
  const words = { date: dates.heading(shortfall.date), amount: money.lira(shortfall.amountMinor) };
  return <Notice tone="expense" text={t('payday.shortfall', words)} />;
}

function Offer() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { declineOffer } = useAtHandActions();
  if (!useAtHandOffered()) return null;
  return (
    <RowsCard>
      <ListRow
        icon="wallet"
        tone="warning"
        title={t('payday.offer')}
        detail={t('payday.offerText')}
        onPress={() => navigate('AtHandForm')}
        control={
          <IconButton kind="bare" icon="close" label={t('common.notNow')} onPress={declineOffer} />
        }
      />
    </RowsCard>
  );
}

const Figures = memo(function Figures({ outlook }: { outlook: UntilPayday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const money = useMoney();
  const navigate = useNavigate();
  const { inHousehold } = useScope();
  const [atHandId, dailyId] = [useFigureId('at-hand'), useFigureId('daily-allowance')];
  const { atHand, spendableMinor, laterDebtMinor } = outlook;
  const wait = t('payday.days', { count: outlook.days.length });

  return (
    <Card style={styles.card}>
      <Tap label={null} onPress={() => navigate('Payday')} style={styles.top}>
        <Row>
          <Stack grow>
            <Text look="heading">{t('payday.title')}</Text>
          </Stack>
          <Icon name="chevron-forward" colour="muted" size={18} />
        </Row>
        <Stack>
          <Row spread>
            <Detail>{t('payday.daily')}</Detail>
            <Pill tone="accent" label={joinDetails(dates.short(outlook.payday), wait)} />
          </Row>
          <Amount look="entry" minor={outlook.dailyMinor} testID={dailyId} />
        </Stack>
        <Shortfall shortfall={outlook.shortfall} />
        {laterDebtMinor > 0 && (
          <Detail>{t('payday.laterDebtLine', { amount: money.lira(laterDebtMinor) })}</Detail>
        )}
      </Tap>
      <View style={styles.halves}>
        <Tap label={null} onPress={() => navigate('AtHand')} style={styles.half}>
          <Detail>{t('more.AtHand')}</Detail>
          <Amount look="figure" minor={atHand.totalMinor} testID={atHandId} />
        </Tap>
        <Tap label={null} onPress={() => navigate('Payday')} style={[styles.half, styles.second]}>
          <Detail>{t('payday.spendable')}</Detail>
          <Amount
            look="figure"
            minor={spendableMinor}
            colour={spendableMinor < 0 ? 'expense' : 'income'}
          />
        </Tap>
      </View>
      {inHousehold && !atHand.whose && (
        <Notice
          icon="people"
          text={t('atHand.askWhose')}
          action={{ label: t('atHand.whose'), onPress: () => navigate('AtHand') }}
        />
      )}
    </Card>
  );
});

/** On Home in the current month: the daily sum, or once the offer of it. */
export function PaydayCard({ period }: { period: Period }) {
  const live = useUntilPayday();
  if (period !== periodOf(useToday())) return null;
  if (live.error) return <LoadFailure {...live} />;
  if (live.data === null) return <Offer />;
  return live.data && <Figures outlook={live.data} />;
}

const useStyles = themedStyles(palette => ({
  card: { gap: 0, padding: 0 },
  top: { gap: space.xs, paddingHorizontal: space.l + 2, paddingVertical: space.m },
  halves: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.divider },
  half: { flex: 1, paddingLeft: space.l + 2, paddingRight: space.s, paddingVertical: space.m },
  second: { borderLeftWidth: 1, borderColor: palette.divider },
}));
