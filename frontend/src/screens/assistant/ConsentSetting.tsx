import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useConsent } from '../../hooks/assistant/useConsent';

/** For Settings. It appears once the user has been asked, which never happens with no model. */
export function ConsentSetting() {
  const { t } = useTranslation();
  const { state, switchTo } = useConsent();
  if (state === 'unasked') return null;
  return (
    <Section title={t('more.Assistant')}>
      <RowsCard>
        <SwitchRow
          icon="sparkles"
          title={t('assistant.consent.setting')}
          detail={t(`assistant.consent.${state}`)}
          on={state === 'given'}
          onChange={switchTo}
        />
      </RowsCard>
    </Section>
  );
}
