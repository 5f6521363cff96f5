import { type CardStatement, hasClosed } from '@evcek/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { Icon } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { Detail, Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { CardAccount } from '../../services/cards/statementService';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

interface CardFaceProps {
  account: CardAccount;
  onPress?: () => void;
  /** Lies along the foot. */
  children?: ReactNode;
}

function Plastic({ account: { card, debtMinor }, onPress }: CardFaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.plastic}>
      <View style={styles.sheen}>
        <View style={[styles.ring, styles.innerRing]} />
        <View style={styles.ring} />
      </View>
      <Row>
        <Stack grow>
          <Text look="heading" colour="onPlastic" numberOfLines={2}>
            {card.name}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" colour="onPlastic" size={18} />}
      </Row>
      <Row gap="m">
        <Stack grow>
          <Text look="detail" colour="onPlastic">
            {joinDetails(
              t(debtMinor < 0 ? 'cards.credit' : 'cards.debt'),
              card.scope === 'household' && t('scope.household')
            )}
          </Text>
          <Amount look="entry" colour="onPlastic" minor={Math.abs(debtMinor)} />
        </Stack>
        <View style={styles.chip}>
          <View style={styles.contacts} />
        </View>
      </Row>
    </View>
  );
}

/** A card, drawn as one, over what its last statement still asks and what is not billed yet. */
export function CardFace({ account, onPress, children }: CardFaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigate = useNavigate();
  const closed = account.statements.filter(hasClosed).pop();
  const open = account.statements.find(({ state }) => state === 'open');
  const overdue = closed?.state === 'due' && closed.dueDate < dates.today;
  const show = (statement?: CardStatement) => () =>
    statement && navigate('Statement', { cardId: account.card.id, period: statement.period });

  function standing() {
    if (!closed || closed.state === 'empty') return t('statements.nothingDue');
    if (closed.state === 'paid' || closed.state === 'carried')
      return t(`statements.state.${closed.state}`);
    const date = dates.relative(closed.dueDate);
    return t(overdue ? 'statements.lateSince' : 'statements.dueOn', { date });
  }

  return (
    <View role="group" aria-label={account.card.name} style={styles.shadow}>
      <View style={styles.card}>
        {onPress ? (
          <Tap label={null} onPress={onPress}>
            <Plastic account={account} onPress={onPress} />
          </Tap>
        ) : (
          <Plastic account={account} />
        )}
        <View style={styles.halves}>
          <Tap label={null} onPress={show(closed ?? open)} style={styles.half}>
            <Detail>{t('statements.owed')}</Detail>
            <Amount look="figure" minor={account.billedMinor} />
            <Detail colour={overdue ? 'expense' : 'muted'}>{standing()}</Detail>
          </Tap>
          <Tap label={null} onPress={show(open)} style={styles.half}>
            <Detail>{t('statements.state.open')}</Detail>
            <Amount look="figure" minor={account.unbilledMinor} />
            {open && (
              <Detail>
                {t('statements.closesOn', { date: dates.relative(open.closingDate) })}
              </Detail>
            )}
          </Tap>
        </View>
        {children ? <View style={styles.foot}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  shadow: { borderRadius: radius.hero, boxShadow: `0 4px 10px ${palette.shadow}` },
  card: { borderRadius: radius.hero, overflow: 'hidden', backgroundColor: palette.surface },
  plastic: { gap: space.m, padding: space.l + 2, backgroundColor: palette.plastic },
  sheen: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '45%' },
  ring: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    height: '100%',
    borderTopLeftRadius: radius.round,
    backgroundColor: palette.onPlastic,
    opacity: 0.06,
  },
  innerRing: { width: '68%', height: '68%' },
  chip: {
    width: 40,
    height: 30,
    justifyContent: 'center',
    borderRadius: space.s - 2,
    backgroundColor: palette.gold,
  },
  contacts: {
    height: 11,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.onGold,
    opacity: 0.35,
  },
  halves: { flexDirection: 'row', borderTopWidth: 3, borderColor: palette.gold },
  half: {
    flex: 1,
    justifyContent: 'flex-start',
    marginLeft: -1,
    borderLeftWidth: 1,
    borderColor: palette.divider,
    paddingLeft: space.l + 2,
    paddingRight: space.s,
    paddingVertical: space.m,
  },
  foot: { borderTopWidth: 1, borderColor: palette.divider },
}));
