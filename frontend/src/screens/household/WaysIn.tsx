import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/Form/TextField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useHouseholdActions, useJoinForm } from '../../hooks/household/useHousehold';
import { useAccount } from '../../hooks/session/useAccount';

export function JoinCard() {
  const { t } = useTranslation();
  const { control, failure, saving, submit } = useJoinForm();
  return (
    <Section title={t('household.joinTitle')}>
      <Card>
        <TextField
          control={control}
          name="code"
          label={t('household.inviteCode')}
          hint={t('household.joinHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        {failure ? <Notice tone="expense" text={failure} /> : null}
        <Button kind="outline" label={t('household.join')} busy={saving} onPress={submit} />
      </Card>
    </Section>
  );
}

export function CreateCard() {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const { create, busy } = useHouseholdActions();
  return (
    <Section title={t('household.createTitle')}>
      <Card>
        <Stack gap="m">
          <Row gap="m">
            <IconCircle name="people" />
            <Stack grow>
              <Text>{t('household.whoSeesWhat')}</Text>
            </Stack>
          </Row>
          <Button label={t('household.create')} busy={busy} onPress={create} />
          {!isPremium && <Detail align="center">{t('household.createNeedsPremium')}</Detail>}
        </Stack>
      </Card>
    </Section>
  );
}
