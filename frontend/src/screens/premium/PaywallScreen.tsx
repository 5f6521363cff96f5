import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded/Loaded';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/session/useAccount';
import { useNavigate } from '../../hooks/useNavigate';
import { useLeaveOnPremium, usePlans, usePurchase } from '../../hooks/usePremium';
import type { RouteProps } from '../../navigation/routes';
import { LegalLinks } from '../legal/LegalLinks';

const BENEFITS = [
  ['household', 'people'],
  ['templates', 'repeat'],
  ['assistant', 'sparkles'],
  ['noAds', 'eye-off'],
] as const;

export function PaywallScreen({ route }: RouteProps<'Paywall'>) {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const navigate = useNavigate();
  const plans = usePlans();
  const { purchase, restore, busy, unconfirmed } = usePurchase();
  useLeaveOnPremium();
  const [pickedId, setPickedId] = useState<string>();
  const planId = pickedId ?? plans.data?.[0]?.id;
  const reason = route.params?.reason;

  const forSale = !isPremium && !unconfirmed;

  const footer = forSale && planId && (
    <>
      <Button label={t('premium.upgrade')} busy={busy} onPress={() => purchase(planId)} />
      <Button kind="plain" label={t('premium.restore')} onPress={restore} />
    </>
  );

  return (
    <Screen title={t('premium.title')} footer={footer}>
      {forSale ? (
        reason && <Notice tone="warning" text={t(`problems.${reason}`)} />
      ) : (
        <Notice tone="income" text={t(isPremium ? 'premium.active' : 'premium.unconfirmed')} />
      )}
      <RowsCard>
        {BENEFITS.map(([name, icon]) => (
          <ListRow key={name} icon={icon} tone="warning" title={t(`premium.benefits.${name}`)} />
        ))}
      </RowsCard>
      {forSale && (
        <Loaded live={plans}>
          {offered =>
            offered ? (
              <Section title={t('premium.subscription')}>
                <RowsCard>
                  {offered.map(({ id, term, price }) => (
                    <ListRow
                      key={id}
                      role="radio"
                      aria-checked={id === planId}
                      title={t(`premium.terms.${term}`)}
                      value={<Text look="strong">{price}</Text>}
                      mark={<Icon name={id === planId ? 'radio-button-on' : 'radio-button-off'} />}
                      onPress={() => setPickedId(id)}
                    />
                  ))}
                </RowsCard>
                <Detail>{t('premium.renewal')}</Detail>
              </Section>
            ) : (
              <Notice text={t('problems.purchasesUnavailable')} />
            )
          }
        </Loaded>
      )}
      <LegalLinks onOpen={navigate} />
    </Screen>
  );
}
