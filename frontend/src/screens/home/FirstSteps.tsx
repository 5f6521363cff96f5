import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useFirstSteps } from '../../hooks/ledger/useFirstSteps';
import { useNavigate } from '../../hooks/useNavigate';

export function FirstSteps() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { steps, dismiss } = useFirstSteps();
  if (steps.length === 0) return null;

  const ways = {
    income: { icon: 'cash', onPress: () => navigate('TransactionForm', { type: 'income' }) },
    template: { icon: 'repeat', onPress: () => navigate('TemplateForm') },
    property: { icon: 'home', onPress: () => navigate('PropertyForm') },
  } as const;

  return (
    <Section title={t('firstSteps.title')} link={{ label: t('firstSteps.skip'), onPress: dismiss }}>
      <RowsCard>
        {steps.map(step => (
          <MenuRow
            key={step}
            {...ways[step]}
            tone="warning"
            title={t(`firstSteps.${step}.title`)}
            detail={t(`firstSteps.${step}.text`)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
