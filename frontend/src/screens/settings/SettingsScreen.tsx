import { localeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Segments } from '../../components/ui/Segments';
import { useAccount } from '../../hooks/session/useAccount';
import { useAccountActions } from '../../hooks/session/useAccountActions';
import { useNavigate } from '../../hooks/useNavigate';
import { usePurchase } from '../../hooks/usePremium';
import { setPreferences, usePreferences } from '../../stores/preferences';
import { PrivacySettings } from './PrivacySettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { displayName, email, isPremium } = useAccount();
  const { signOutOthers, deleteAccount } = useAccountActions();
  const { restore } = usePurchase();
  const { locale } = usePreferences();

  return (
    <Screen title={t('more.Settings')} subtitle={email}>
      <RowsCard>
        <MenuRow
          icon="person"
          title={t('settings.displayName')}
          detail={displayName || t('settings.noName')}
          onPress={() => navigate('DisplayName')}
        />
      </RowsCard>
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={localeSchema.options.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={locale}
          onChange={chosen => setPreferences({ locale: chosen })}
        />
      </Section>
      <PrivacySettings />
      <Section title={t('premium.subscription')}>
        <RowsCard>
          <MenuRow
            icon="star"
            tone="warning"
            title={t(isPremium ? 'premium.title' : 'premium.upgrade')}
            detail={t(isPremium ? 'premium.active' : 'premium.freePlan')}
            onPress={() => navigate('Paywall')}
          />
          <ListRow icon="refresh" title={t('premium.restore')} onPress={restore} />
        </RowsCard>
      </Section>
      <Section title={t('settings.account')}>
        <RowsCard>
          <MenuRow
            icon="download"
            title={t('settings.export')}
            onPress={() => navigate('DataExport')}
          />
          <ListRow
            icon="phone-portrait"
            title={t('settings.signOutOthers')}
            onPress={signOutOthers}
          />
          <ListRow
            icon="trash"
            tone="expense"
            title={t('settings.deleteAccount')}
            onPress={deleteAccount}
          />
        </RowsCard>
      </Section>
    </Screen>
  );
}
