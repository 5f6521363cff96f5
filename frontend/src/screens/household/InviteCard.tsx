import { type Household, INVITE_HOURS } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FitText } from '../../components/ui/FitText';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useHouseholdActions } from '../../hooks/household/useHousehold';
import { useDates } from '../../hooks/useDates';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

function Invite({ code, expiresAt }: { code: string; expiresAt: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareInvite } = useHouseholdActions();
  const time = useDates().moment(Date.parse(expiresAt));
  return (
    <>
      <View style={styles.ticket}>
        <FitText selectable look="entry" style={styles.code}>
          {code}
        </FitText>
        <Detail align="center">{t('household.inviteUntil', { time })}</Detail>
      </View>
      <Button icon="share-outline" label={t('household.share')} onPress={() => shareInvite(code)} />
    </>
  );
}

export function InviteCard({ inviteCode, inviteExpiresAt }: Household) {
  const { t } = useTranslation();
  const { renewInvite, busy } = useHouseholdActions();
  return (
    <Section title={t('household.inviteCode')}>
      <Card>
        {inviteCode && inviteExpiresAt ? (
          <Invite code={inviteCode} expiresAt={inviteExpiresAt} />
        ) : (
          <Detail align="center">{t('household.noInvite', { hours: INVITE_HOURS })}</Detail>
        )}
        <Button
          kind={inviteCode ? 'plain' : 'gold'}
          label={t('household.renew')}
          busy={busy}
          onPress={renewInvite}
        />
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  ticket: {
    alignItems: 'center',
    padding: space.m,
    marginBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.gold,
    backgroundColor: palette.warningTint,
  },
  code: { letterSpacing: space.xs },
}));
