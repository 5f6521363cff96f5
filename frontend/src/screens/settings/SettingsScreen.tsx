import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { LEGAL_DOCUMENTS } from '../../hooks/legal/useLegalText';
import { useAccount } from '../../hooks/session/useAccount';
import { useAccountActions } from '../../hooks/session/useAccountActions';
import { useNavigate } from '../../hooks/useNavigate';
import { usePurchase } from '../../hooks/usePremium';
import { ConsentSetting } from '../assistant/ConsentSetting';
import { LanguagePicker } from './LanguagePicker';
import { PrivacySettings } from './PrivacySettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { displayName, email, isPremium } = useAccount();
  const { signOutOthers, deleteAccount } = useAccountActions();
  const { restore } = usePurchase();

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
        <LanguagePicker />
      </Section>
      <PrivacySettings />
      <ConsentSetting />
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
            icon="share"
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
      <RowsCard>
        {LEGAL_DOCUMENTS.map(document => (
          <MenuRow
            key={document}
            icon={document === 'Privacy' ? 'shield-checkmark' : 'document-text'}
            title={t(`legal.titles.${document}`)}
            onPress={() => navigate(document)}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}
